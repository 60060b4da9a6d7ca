import type { TimeCorrection } from '../../model';
import { requireManager } from '../guards';
import { RejectionError } from '../rejections';
import type { HandlerContext } from '../types';

interface Period {
  start: string;
  end: string | null;
}

/** Validates a manager's correction of a clock or time entry and returns its audit record. */
export function createCorrection(
  context: HandlerContext,
  previous: Period,
  corrected: Period,
  reason: string,
): TimeCorrection {
  requireManager(context);
  const end = corrected.end ?? context.now;
  if (end < corrected.start || end > context.now) {
    throw new RejectionError(
      'invalid_operation',
      `corrected period must be ordered and in the past, received ${corrected.start} to ${end}`,
    );
  }
  return {
    previousStart: previous.start,
    previousEnd: previous.end,
    reason,
    correctedBy: context.uid,
    correctedAt: context.timestamp,
  };
}
