import { z } from 'zod';
import { idSchema, timestampSchema } from './fields';

export const holdReasonSchema = z.enum(['parts', 'supplier', 'decision']);

export const activityEventSchema = z.object({
  id: z.string(),
  vehicleId: idSchema,
  /** Position in the vehicle's append-only history, from 1. */
  sequence: z.int(),
  type: z.enum([
    'checked_in',
    'vehicle_edited',
    'vehicle_moved',
    'vehicle_ready',
    'marked_complete',
    'archived',
    'restored',
    'marked_sold',
    'marked_unsold',
    'due_date_changed',
    'budget_changed',
    'recall_resolved',
    'keys_taken',
    'keys_returned',
    'hold_started',
    'hold_ended',
    'parked',
    'damage_reported',
    'comment',
    'process_queued',
    'process_started',
    'process_done',
    'process_removed',
    'job_added',
    'job_requested',
    'job_approved',
    'job_rejected',
    'job_reopened',
    'job_started',
    'job_completed',
    'job_undone',
    'job_cancelled',
    'job_moved',
    'job_sent_back',
    'test_failed',
    'estimate_changed',
    'actual_cost_changed',
    'time_corrected',
  ]),
  /** Null for automatic changes: scheduled archiving, and the end of a hold when the vehicle becomes ready. */
  actorUid: idSchema.nullable(),
  occurredAt: timestampSchema,
  details: z
    .object({
      jobId: idSchema,
      processId: idSchema,
      siteId: idSchema,
      title: z.string(),
      amountPence: z.int().nullable(),
      date: z.string().nullable(),
      text: z.string().nullable(),
      holdReason: holdReasonSchema,
      fields: z.array(z.string()),
      mentionedUids: z.array(idSchema),
    })
    .partial(),
});

export type HoldReason = z.infer<typeof holdReasonSchema>;
export type ActivityEvent = z.infer<typeof activityEventSchema>;
