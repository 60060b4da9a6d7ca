import { z } from 'zod';
import { idSchema, noteSchema, timestampSchema, type ClockEntry } from '../../model';
import { findOpenClockEntry, getEarlier } from '../../rules';
import { closeShift } from '../effects/timers';
import { requireMember, requireRecord } from '../guards';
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
const addedShiftSchema = clockInSchema.extend({ uid: idSchema, outAt: timestampSchema, reason: noteSchema });

export type AddedShiftInput = z.input<typeof addedShiftSchema>;

function createClockEntry(context: HandlerContext, fields: Pick<ClockEntry, 'uid' | 'siteId' | 'inAt'>): ClockEntry {
  requireRecord(context.settings.sites, fields.siteId, 'siteId');
  const { recordId: id, workspace } = context;
  return { id, workspaceId: workspace.id, ...fields, outAt: null, needsCorrection: false, corrections: [] };
}

function clockIn(context: HandlerContext, payload: unknown): StateChanges {
  const { uid } = context;
  const { siteId, inAt } = parseInput(clockInSchema, payload);
  const entry = createClockEntry(context, { uid, siteId, inAt: getEarlier(inAt, context.now) });
  const openEntry = findOpenClockEntry(context.clockEntries.values(), uid);
  if (openEntry) throw new RejectionError('already_clocked_in', `uid ${uid} has an open clock entry`, openEntry.id);
  return { clockEntries: [entry] };
}

/** The audit record of an added shift is a correction whose previous period is empty. */
function addShift(context: HandlerContext, payload: unknown): StateChanges {
  const { outAt, reason, ...fields } = parseInput(addedShiftSchema, payload);
  const start = fields.inAt;
  const correction = createCorrection(context, { start, end: start }, { start, end: outAt }, reason);
  requireMember(context, fields.uid);
  return { clockEntries: [{ ...createClockEntry(context, fields), outAt, corrections: [correction] }] };
}

export function insertClockEntry(context: HandlerContext, payload: Operation['payload']): StateChanges {
  if (context.clockEntries.has(context.recordId)) return {};
  return 'reason' in payload ? addShift(context, payload) : clockIn(context, payload);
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
