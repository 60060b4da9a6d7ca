import { actions, findOpenHold, holdReasonSchema, holdSchema, type Vehicle } from '@prepline/domain';
import { Button, ChipField, Sheet, TextField } from '@/components/ui';
import { useForm } from '@/hooks/forms/useForm';
import { useSubmitAction } from '@/hooks/useSubmitAction';
import { commonStrings } from '@/i18n/common';
import { holdStrings } from '@/i18n/holds';
import { pickChangedFields } from '@/lib/pickChangedFields';
import { formatRegistration } from '@/lib/vehicles/vehicleText';
import { closeSheet } from '@/stores/sheetStore';
import { QuickDateField } from './QuickDateField';

const holdFormSchema = holdSchema.pick({ reason: true, note: true, chaseDate: true });
const REASON_OPTIONS = holdReasonSchema.options.map((value) => ({ value, label: holdStrings.reasons[value] }));

/** Edits the vehicle's open hold, or starts one. */
export function HoldSheet({ vehicle }: { vehicle: Vehicle }) {
  const submitAction = useSubmitAction();
  const hold = findOpenHold(vehicle);
  const initialValues = { reason: hold?.reason ?? 'parts', note: hold?.note ?? '', chaseDate: hold?.chaseDate ?? null };
  const form = useForm({
    schema: holdFormSchema,
    initialValues,
    async onSubmit(fields, { values }) {
      const action = hold
        ? actions.updateHold(vehicle.id, hold.id, pickChangedFields(fields, values, initialValues))
        : actions.startHold(vehicle.id, fields);
      const isSaved = await submitAction(action);
      if (isSaved) closeSheet();
      return isSaved;
    },
  });

  return (
    <Sheet
      title={hold ? holdStrings.edit : holdStrings.start}
      subtitle={formatRegistration(vehicle.registration)}
      hasUnsavedInput={form.isDirty}
      footer={<Button label={hold ? commonStrings.save : holdStrings.start} onPress={form.submit} />}
    >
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
    </Sheet>
  );
}
