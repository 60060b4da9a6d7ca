import { actions, type Job } from '@prepline/domain';
import { Button, Sheet } from '@/components/ui';
import { useForm } from '@/hooks/useForm';
import { useSubmitAction } from '@/hooks/useSubmitAction';
import { commonStrings } from '@/i18n/common';
import { jobStrings } from '@/i18n/jobs';
import { createJobFormValues, jobFormSchema } from '@/lib/jobForm';
import { pickChangedFields } from '@/lib/pickChangedFields';
import { closeSheet } from '@/stores/sheetStore';
import { JobFormFields } from './JobFormFields';

export function EditJobSheet({ job }: { job: Job }) {
  const submitAction = useSubmitAction();
  const initialValues = createJobFormValues(job.processId, job);
  const form = useForm({
    schema: jobFormSchema,
    initialValues,
    async onSubmit(fields, { values }) {
      if (await submitAction(actions.editJob(job, pickChangedFields(fields, values, initialValues)))) closeSheet();
    },
  });

  return (
    <Sheet
      title={jobStrings.edit}
      hasUnsavedInput={form.isDirty}
      footer={<Button label={commonStrings.save} onPress={form.submit} />}
    >
      <JobFormFields form={form} />
    </Sheet>
  );
}
