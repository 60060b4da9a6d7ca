import { actions, type Job } from '@prepline/domain';
import { FormSheet } from '@/components/forms/FormSheet';
import { jobStrings } from '@/i18n/jobs';
import { createJobFormValues, jobFormSchema } from '@/lib/jobs/jobForm';
import { pickChangedFields } from '@/lib/pickChangedFields';
import { JobFormFields } from './JobFormFields';

export function EditJobSheet({ job }: { job: Job }) {
  const initialValues = createJobFormValues(job.processId, job);
  return (
    <FormSheet
      title={jobStrings.edit}
      schema={jobFormSchema}
      initialValues={initialValues}
      createSaveAction={(fields, values) => actions.editJob(job, pickChangedFields(fields, values, initialValues))}
    >
      {(form) => <JobFormFields form={form} />}
    </FormSheet>
  );
}
