import { z } from 'zod';
import {
  fieldTimestampsSchema,
  idSchema,
  minutesSchema,
  nameSchema,
  optionalNoteSchema,
  penceSchema,
  timestampSchema,
} from './fields';

/** In conflict rank order: a later state wins over an earlier one. */
export const JOB_STATES = ['planned', 'requested', 'rejected', 'approved', 'in_progress', 'completed'] as const;

export const jobSchema = z.object({
  id: idSchema,
  vehicleId: idSchema,
  processId: idSchema,
  damageItemId: idSchema.nullable(),
  templateId: idSchema.nullable(),
  /** The completed job that this rework or retest repeats. */
  sourceJobId: idSchema.nullable(),
  title: nameSchema,
  note: optionalNoteSchema,
  state: z.enum(JOB_STATES),
  revision: z.int().min(0),
  estimatePence: penceSchema,
  actualPence: penceSchema.nullable(),
  labourMinutes: minutesSchema,
  isPriceMissing: z.boolean(),
  needsRoutingReview: z.boolean(),
  asksTestResult: z.boolean(),
  testResult: z.enum(['pass', 'fail']).nullable(),
  assigneeUid: idSchema.nullable(),
  rejectReason: optionalNoteSchema,
  createdAt: timestampSchema,
  requestedAt: timestampSchema.nullable(),
  requestedBy: idSchema.nullable(),
  decidedAt: timestampSchema.nullable(),
  /** Null when the process approves automatically. */
  decidedBy: idSchema.nullable(),
  completedAt: timestampSchema.nullable(),
  completedBy: idSchema.nullable(),
  cancelledAt: timestampSchema.nullable(),
  updatedAt: timestampSchema,
  updatedBy: idSchema,
  fieldUpdatedAt: fieldTimestampsSchema,
});

export const vehicleProcessSchema = z.object({
  id: idSchema,
  vehicleId: idSchema,
  processId: idSchema,
  state: z.enum(['pending', 'active', 'done']),
  startedAt: timestampSchema.nullable(),
  doneAt: timestampSchema.nullable(),
  /** The process whose completion started this one; undoing that completion reverses the start. */
  activatedByProcessId: idSchema.nullable(),
});

export type Job = z.infer<typeof jobSchema>;
export type VehicleProcess = z.infer<typeof vehicleProcessSchema>;
