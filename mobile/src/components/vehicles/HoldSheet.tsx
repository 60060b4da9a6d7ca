import { actions, findOpenHold, holdReasonSchema, holdSchema, type Vehicle } from '@prepline/domain';
import { FormSheet } from '@/components/forms/FormSheet';
import { ChipField, TextField } from '@/components/ui';
import { holdStrings } from '@/i18n/holds';
import { pickChangedFields } from '@/lib/pickChangedFields';
import { formatRegistration } from '@/lib/vehicles/vehicleText';
import { QuickDateField } from './QuickDateField';

const holdFormSchema = holdSchema.pick({ reason: true, note: true, chaseDate: true });
const REASON_OPTIONS = holdReasonSchema.options.map((value) => ({ value, label: holdStrings.reasons[value] }));

/** Edits the vehicle's open hold, or starts one. */
export function HoldSheet({ vehicle }: { vehicle: Vehicle }) {
  const hold = findOpenHold(vehicle);
  const initialValues = { reason: hold?.reason ?? 'parts', note: hold?.note ?? '', chaseDate: hold?.chaseDate ?? null };

  return (
    <FormSheet
      title={hold ? holdStrings.edit : holdStrings.start}
      subtitle={formatRegistration(vehicle.registration)}
      submitLabel={hold ? undefined : holdStrings.start}
      schema={holdFormSchema}
      initialValues={initialValues}
      createSaveAction={(fields, values) =>
        hold
          ? actions.updateHold(vehicle.id, hold.id, pickChangedFields(fields, values, initialValues))
          : actions.startHold(vehicle.id, fields)
      }
    >
      {(form) => (
        <>
          <ChipField
            label={holdStrings.reason}
            options={REASON_OPTIONS}
            value={form.values.reason}
            onChange={(reason) => form.setValue('reason', reason)}
          />
          <TextField
            label={holdStrings.note}
            placeholder={holdStrings.notePlaceholder}
            multiline
            {...form.getTextProps('note')}
          />
          <QuickDateField
            label={holdStrings.chaseDate}
            error={form.getError('chaseDate')}
            value={form.values.chaseDate}
            onChange={(date) => form.setValue('chaseDate', date)}
          />
        </>
      )}
    </FormSheet>
  );
}
