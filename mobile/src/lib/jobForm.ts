import { jobSchema, minutesSchema, type Job } from '@prepline/domain';
import { moneyInputSchema, wholeNumberInputSchema } from './inputSchemas';
import { formatPenceInput } from './money';

export const jobFormSchema = jobSchema.pick({ title: true, note: true, processId: true }).extend({
  estimatePence: moneyInputSchema.transform((pence) => pence ?? undefined),
  labourMinutes: wholeNumberInputSchema.transform((minutes) => minutes ?? 0).pipe(minutesSchema),
});

export type JobFormValues = ReturnType<typeof createJobFormValues>;

export function createJobFormValues(processId: string, job?: Job) {
  return {
    processId,
    title: job?.title ?? '',
    note: job?.note ?? '',
    estimatePence: job && !job.isPriceMissing ? formatPenceInput(job.estimatePence) : '',
    labourMinutes: job?.labourMinutes ? String(job.labourMinutes) : '',
  };
}
