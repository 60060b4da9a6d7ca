import { actions, getDueDate, vehicleFieldsSchema, type Vehicle } from '@prepline/domain';
import { FormSheet } from '@/components/forms/FormSheet';
import { ListGroup, SwitchRow } from '@/components/ui';
import { useWorkspace } from '@/hooks/useWorkspaceState';
import { priorityStrings, vehicleStrings } from '@/i18n/vehicles';
import { pickChangedFields } from '@/lib/pickChangedFields';
import { formatDate } from '@/lib/time';
import { formatRegistration } from '@/lib/vehicles/vehicleText';
import { QuickDateField } from './QuickDateField';

const priorityFormSchema = vehicleFieldsSchema.pick({ isSold: true, dueDate: true });

export function PrioritySheet({ vehicle }: { vehicle: Vehicle }) {
  const workspace = useWorkspace();
  const isReady = vehicle.status === 'ready';
  const savedValues = { isSold: vehicle.isSold, dueDate: vehicle.dueDate };
  const targetDate = formatDate(getDueDate({ ...vehicle, dueDate: null }, workspace), 'EEE d MMM');
  const defaultDateHint = priorityStrings.formatDefaultDueDate(targetDate, workspace.targetDays);

  return (
    <FormSheet
      title={priorityStrings.title}
      subtitle={formatRegistration(vehicle.registration)}
      schema={priorityFormSchema}
      // A ready vehicle has no preparation to schedule, so its sheet is opened to record a sale.
      initialValues={{ ...savedValues, isSold: vehicle.isSold || isReady }}
      createSaveAction={(fields, values) =>
        actions.updateVehicle(vehicle.id, pickChangedFields(fields, values, savedValues))
      }
    >
      {(form) => (
        <>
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
            hint={form.values.dueDate === null && !isReady ? defaultDateHint : undefined}
            error={form.getError('dueDate')}
            value={form.values.dueDate}
            onChange={(date) => form.setValue('dueDate', date)}
          />
        </>
      )}
    </FormSheet>
  );
}
