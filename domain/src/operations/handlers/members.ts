import type { z } from 'zod';
import { memberSchema } from '../../model';
import { findOpenClockEntry, hasActiveAdmin } from '../../rules';
import { closeShift } from '../effects/timers';
import { requireAdmin, requireMember, requireRecord } from '../guards';
import { parseInput } from '../parseInput';
import { mergeFields } from '../records';
import { RejectionError } from '../rejections';
import type { HandlerContext, Operation, StateChanges } from '../types';

const memberUpdateSchema = memberSchema
  .pick({ displayName: true, role: true, siteIds: true, processIds: true, active: true })
  .partial()
  .strict();

export type MemberUpdate = z.input<typeof memberUpdateSchema>;

export function updateMember(context: HandlerContext, payload: Operation['payload']): StateChanges {
  const { settings } = context;
  const isOwnRename =
    context.recordId === context.uid && Object.keys(payload).every((field) => field === 'displayName');
  if (!isOwnRename) requireAdmin(context);
  const fields = parseInput(memberUpdateSchema, payload);
  const member = requireMember(context, context.recordId);
  if (member.email === null) throw new RejectionError('not_found', `uid ${member.uid} is a deleted account`);
  for (const siteId of fields.siteIds ?? []) requireRecord(settings.sites, siteId, 'siteId');
  for (const processId of fields.processIds ?? []) requireRecord(settings.processes, processId, 'processId');

  const editedMember = mergeFields(member, fields, context.timestamp);
  const members = settings.members.map((other) => (other === member ? editedMember : other));
  if (!hasActiveAdmin(members)) throw new RejectionError('last_admin', `uid ${member.uid} is the only active admin`);

  const openEntry = editedMember.active ? undefined : findOpenClockEntry(context.clockEntries.values(), member.uid);
  return { ...(openEntry && closeShift(context, openEntry, context.timestamp)), settings: { ...settings, members } };
}
