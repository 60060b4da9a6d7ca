import { actions, sumCommittedPence, type Vehicle } from '@prepline/domain';
import { z } from 'zod';
import { FormSheet } from '@/components/forms/FormSheet';
import { MoneyField } from '@/components/ui';
import { vehicleBudgetStrings as strings } from '@/i18n/vehicles';
import { formatPence, formatPenceInput } from '@/lib/money';
import { moneyInputSchema } from '@/lib/vehicles/inputSchemas';
import { formatRegistration } from '@/lib/vehicles/vehicleText';

const budgetFormSchema = z.object({ budgetPence: moneyInputSchema });

export function BudgetSheet({ vehicle }: { vehicle: Vehicle }) {
  return (
    <FormSheet
      title={strings.set}
      subtitle={formatRegistration(vehicle.registration)}
      schema={budgetFormSchema}
      initialValues={{ budgetPence: formatPenceInput(vehicle.budgetPence) }}
      createSaveAction={(fields) => actions.updateVehicle(vehicle.id, fields)}
    >
      {(form) => (
        <MoneyField
          autoFocus
          label={strings.title}
          hint={strings.formatHint(formatPence(sumCommittedPence(vehicle)))}
          onSubmitEditing={form.submit}
          {...form.getTextProps('budgetPence')}
        />
      )}
    </FormSheet>
  );
}
