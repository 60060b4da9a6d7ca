import { jobSchema, minutesSchema, type Job } from '@prepline/domain';
import { z } from 'zod';
import { moneyInputSchema, wholeNumberInputSchema } from '@/lib/vehicles/inputSchemas';
import { formatPenceInput } from '@/lib/money';

export const labourMinutesInputSchema = wholeNumberInputSchema.transform((minutes) => minutes ?? 0).pipe(minutesSchema);

export const jobFormSchema = jobSchema.pick({ title: true, note: true, processId: true }).extend({
  estimatePence: moneyInputSchema.transform((pence) => pence ?? undefined),
  labourMinutes: labourMinutesInputSchema,
});

export const actualCostFormSchema = z.object({ actualPence: moneyInputSchema });

export type JobFormValues = ReturnType<typeof createJobFormValues>;

/** Zero means no allowance, which the field shows as blank. */
export function formatLabourMinutesInput(labourMinutes = 0): string {
  return labourMinutes > 0 ? String(labourMinutes) : '';
}

export function createJobFormValues(processId: string, job?: Job) {
  return {
    processId,
    title: job?.title ?? '',
    note: job?.note ?? '',
    estimatePence: job && !job.isPriceMissing ? formatPenceInput(job.estimatePence) : '',
    labourMinutes: formatLabourMinutesInput(job?.labourMinutes),
  };
}
