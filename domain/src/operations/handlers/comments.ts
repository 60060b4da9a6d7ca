import { z } from 'zod';
import { idListSchema, noteSchema } from '../../model';
import { appendActivity } from '../effects/activity';
import { requireMember, requireWritableVehicle } from '../guards';
import { parseInput } from '../parseInput';
import { hasRecord } from '../records';
import type { HandlerContext, StateChanges } from '../types';

const commentSchema = z.strictObject({ text: noteSchema, mentionedUids: idListSchema.default([]) });

export type CommentInput = z.input<typeof commentSchema>;

export function addComment(context: HandlerContext, payload: unknown): StateChanges {
  const vehicle = requireWritableVehicle(context);
  if (hasRecord(vehicle.activityEvents, context.recordId)) return {};
  const comment = parseInput(commentSchema, payload);
  for (const uid of comment.mentionedUids) requireMember(context, uid);
  return { vehicles: [appendActivity(vehicle, context, 'comment', comment, context.recordId)] };
}
