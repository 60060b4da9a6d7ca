import { actions, type Job } from '@prepline/domain';
import { FormSheet } from '@/components/forms/FormSheet';
import { Chip, MoneyField, Row } from '@/components/ui';
import { actualCostStrings } from '@/i18n/jobs';
import { actualCostFormSchema } from '@/lib/jobs/jobForm';
import { formatPence, formatPenceInput } from '@/lib/money';

export function ActualCostSheet({ job }: { job: Job }) {
  return (
    <FormSheet
      title={actualCostStrings.title}
      subtitle={job.title}
      schema={actualCostFormSchema}
      initialValues={{ actualPence: formatPenceInput(job.actualPence) }}
      createSaveAction={(fields) => actions.editJob(job, fields)}
    >
      {(form) => (
        <>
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
        </>
      )}
    </FormSheet>
  );
}
