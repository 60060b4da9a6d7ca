import { actions, type Job } from '@prepline/domain';
import { Button, Chip, MoneyField, Row, Sheet } from '@/components/ui';
import { useForm } from '@/hooks/useForm';
import { useSubmitAction } from '@/hooks/useSubmitAction';
import { commonStrings } from '@/i18n/common';
import { actualCostStrings } from '@/i18n/jobs';
import { actualCostFormSchema } from '@/lib/jobForm';
import { formatPence, formatPenceInput } from '@/lib/money';
import { closeSheet } from '@/stores/sheetStore';

export function ActualCostSheet({ job }: { job: Job }) {
  const submitAction = useSubmitAction();
  const form = useForm({
    schema: actualCostFormSchema,
    initialValues: { actualPence: formatPenceInput(job.actualPence) },
    async onSubmit(fields) {
      if (await submitAction(actions.editJob(job, fields))) closeSheet();
    },
  });

  return (
    <Sheet
      title={actualCostStrings.title}
      subtitle={job.title}
      hasUnsavedInput={form.isDirty}
      footer={<Button label={commonStrings.save} onPress={form.submit} />}
    >
      <MoneyField
        selectTextOnFocus
        label={actualCostStrings.title}
        hint={actualCostStrings.hint}
        onSubmitEditing={form.submit}
        {...form.getTextProps('actualPence')}
      />
      {!job.isPriceMissing && (
        <Row>
          <Chip
            kind="button"
            label={actualCostStrings.formatSameAsEstimate(formatPence(job.estimatePence))}
            onPress={() => form.setValue('actualPence', formatPenceInput(job.estimatePence))}
          />
        </Row>
      )}
    </Sheet>
  );
}
