import { actions, sumCommittedPence, type Vehicle } from '@prepline/domain';
import { z } from 'zod';
import { Button, MoneyField, Sheet } from '@/components/ui';
import { useForm } from '@/hooks/forms/useForm';
import { useSubmitAction } from '@/hooks/useSubmitAction';
import { commonStrings } from '@/i18n/common';
import { vehicleBudgetStrings as strings } from '@/i18n/vehicles';
import { moneyInputSchema } from '@/lib/vehicles/inputSchemas';
import { formatPence, formatPenceInput } from '@/lib/money';
import { formatRegistration } from '@/lib/vehicles/vehicleText';
import { closeSheet } from '@/stores/sheetStore';

const budgetFormSchema = z.object({ budgetPence: moneyInputSchema });

export function BudgetSheet({ vehicle }: { vehicle: Vehicle }) {
  const submitAction = useSubmitAction();
  const form = useForm({
    schema: budgetFormSchema,
    initialValues: { budgetPence: formatPenceInput(vehicle.budgetPence) },
    async onSubmit(fields) {
      const isSaved = await submitAction(actions.updateVehicle(vehicle.id, fields));
      if (isSaved) closeSheet();
      return isSaved;
    },
  });

  return (
    <Sheet
      title={strings.set}
      subtitle={formatRegistration(vehicle.registration)}
      hasUnsavedInput={form.isDirty}
      footer={<Button label={commonStrings.save} onPress={form.submit} />}
    >
      <MoneyField
        autoFocus
        label={strings.title}
        hint={strings.formatHint(formatPence(sumCommittedPence(vehicle)))}
        onSubmitEditing={form.submit}
        {...form.getTextProps('budgetPence')}
      />
    </Sheet>
  );
}
