import { z } from 'zod';
import { idSchema, noteSchema, timestampSchema, type ClockEntry } from '../../model';
import { findOpenClockEntry, getEarlier } from '../../rules';
import { closeShift } from '../effects/timers';
import { requireRecord } from '../guards';
import { parseInput } from '../parseInput';
import { RejectionError } from '../rejections';
import type { HandlerContext, Operation, StateChanges } from '../types';
import { createCorrection } from './corrections';

const clockInSchema = z.strictObject({ siteId: idSchema, inAt: timestampSchema });
const clockOutSchema = z.strictObject({ outAt: timestampSchema });
const correctionSchema = z.strictObject({
  inAt: timestampSchema,
  outAt: timestampSchema.optional(),
  reason: noteSchema,
});

export function clockIn(context: HandlerContext, payload: unknown): StateChanges {
  const { uid, recordId } = context;
  if (context.clockEntries.has(recordId)) return {};
  const { siteId, inAt } = parseInput(clockInSchema, payload);
  requireRecord(context.settings.sites, siteId, 'siteId');
  const openEntry = findOpenClockEntry(context.clockEntries.values(), uid);
  if (openEntry) throw new RejectionError('already_clocked_in', `uid ${uid} has an open clock entry`, openEntry.id);

  const entry: ClockEntry = {
    id: recordId,
    workspaceId: context.workspace.id,
    uid,
    siteId,
    inAt: getEarlier(inAt, context.now),
    outAt: null,
    needsCorrection: false,
    corrections: [],
  };
  return { clockEntries: [entry] };
}

function clockOut(context: HandlerContext, entry: ClockEntry, payload: unknown): StateChanges {
  if (entry.uid !== context.uid) throw new RejectionError('forbidden', `entryId ${entry.id} belongs to another member`);
  const { outAt } = parseInput(clockOutSchema, payload);
  return entry.outAt === null ? closeShift(context, entry, getEarlier(outAt, context.now)) : {};
}

function correctClockEntry(context: HandlerContext, entry: ClockEntry, payload: unknown): StateChanges {
  const { inAt, outAt = entry.outAt, reason } = parseInput(correctionSchema, payload);
  const correction = createCorrection(
    context,
    { start: entry.inAt, end: entry.outAt },
    { start: inAt, end: outAt },
    reason,
  );
  const shiftChanges = entry.outAt === null && outAt !== null ? closeShift(context, entry, outAt) : {};
  return {
    ...shiftChanges,
    clockEntries: [{ ...entry, inAt, outAt, needsCorrection: false, corrections: [...entry.corrections, correction] }],
  };
}

export function updateClockEntry(context: HandlerContext, payload: Operation['payload']): StateChanges {
  const entry = context.clockEntries.get(context.recordId);
  if (!entry) throw new RejectionError('not_found', `entryId ${context.recordId} does not exist`);
  return 'reason' in payload ? correctClockEntry(context, entry, payload) : clockOut(context, entry, payload);
}
