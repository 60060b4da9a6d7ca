import { actions, getDueDate, vehicleFieldsSchema, type Vehicle } from '@prepline/domain';
import { Button, ListGroup, Sheet, SwitchRow } from '@/components/ui';
import { useForm } from '@/hooks/forms/useForm';
import { useSubmitAction } from '@/hooks/useSubmitAction';
import { useWorkspace } from '@/hooks/useWorkspaceState';
import { commonStrings } from '@/i18n/common';
import { priorityStrings, vehicleStrings } from '@/i18n/vehicles';
import { pickChangedFields } from '@/lib/pickChangedFields';
import { formatDate } from '@/lib/time';
import { formatRegistration } from '@/lib/vehicles/vehicleText';
import { closeSheet } from '@/stores/sheetStore';
import { QuickDateField } from './QuickDateField';

const priorityFormSchema = vehicleFieldsSchema.pick({ isSold: true, dueDate: true });

export function PrioritySheet({ vehicle }: { vehicle: Vehicle }) {
  const workspace = useWorkspace();
  const submitAction = useSubmitAction();
  const initialValues = { isSold: vehicle.isSold, dueDate: vehicle.dueDate };
  const form = useForm({
    schema: priorityFormSchema,
    initialValues,
    async onSubmit(fields, { values }) {
      const changedFields = pickChangedFields(fields, values, initialValues);
      const isSaved = await submitAction(actions.updateVehicle(vehicle.id, changedFields));
      if (isSaved) closeSheet();
      return isSaved;
    },
  });
  const targetDate = formatDate(getDueDate({ ...vehicle, dueDate: null }, workspace), 'EEE d MMM');
  const defaultDateHint = priorityStrings.formatDefaultDueDate(targetDate, workspace.targetDays);

  return (
    <Sheet
      title={priorityStrings.title}
      subtitle={formatRegistration(vehicle.registration)}
      hasUnsavedInput={form.isDirty}
      footer={<Button label={commonStrings.save} onPress={form.submit} />}
    >
      <ListGroup>
        <SwitchRow
          icon="flag"
          title={vehicleStrings.sold}
          subtitle={priorityStrings.soldDescription}
          isOn={form.values.isSold}
          onChange={(isSold) => form.setValue('isSold', isSold)}
        />
      </ListGroup>
      <QuickDateField
        label={priorityStrings.dueDate}
        hint={form.values.dueDate === null ? defaultDateHint : undefined}
        error={form.getError('dueDate')}
        value={form.values.dueDate}
        onChange={(date) => form.setValue('dueDate', date)}
      />
    </Sheet>
  );
}
