import { z } from 'zod';
import { idSchema, noteSchema, timestampSchema } from './fields';

const timeCorrectionSchema = z.object({
  previousStart: timestampSchema,
  previousEnd: timestampSchema.nullable(),
  reason: noteSchema,
  correctedBy: idSchema,
  correctedAt: timestampSchema,
});

export const timeEntrySchema = z.object({
  id: idSchema,
  vehicleId: idSchema,
  jobId: idSchema,
  uid: idSchema,
  start: timestampSchema,
  end: timestampSchema.nullable(),
  /** True when someone else's change closed the timer; its owner's offline pause then replaces `end`. */
  isEndProvisional: z.boolean(),
  corrections: z.array(timeCorrectionSchema),
});

export const clockEntrySchema = z.object({
  id: idSchema,
  workspaceId: idSchema,
  uid: idSchema,
  siteId: idSchema,
  inAt: timestampSchema,
  outAt: timestampSchema.nullable(),
  /** Set when the entry was closed after the shift limit. `isClockEntryFlagged` also covers open entries. */
  needsCorrection: z.boolean(),
  corrections: z.array(timeCorrectionSchema),
});

export type TimeCorrection = z.infer<typeof timeCorrectionSchema>;
export type TimeEntry = z.infer<typeof timeEntrySchema>;
export type ClockEntry = z.infer<typeof clockEntrySchema>;
