import { z } from 'zod';
import { idListSchema, idSchema, nameSchema, noteSchema } from '../../model';
import { renameMentions } from '../../rules';
import { appendActivity } from '../effects/activity';
import { requireMember, requireWritableVehicle } from '../guards';
import { parseInput } from '../parseInput';
import { hasRecord } from '../records';
import type { HandlerContext, StateChanges } from '../types';

const commentSchema = z.strictObject({
  text: noteSchema,
  mentionedUids: idListSchema.default([]),
  /** The names in `text`, by uid. A member can be renamed or deleted before the comment reaches the server. */
  mentionedNames: z.record(idSchema, nameSchema).default({}),
});

export type CommentInput = z.input<typeof commentSchema>;

export function addComment(context: HandlerContext, payload: unknown): StateChanges {
  const vehicle = requireWritableVehicle(context);
  if (hasRecord(vehicle.activityEvents, context.recordId)) return {};
  const { text, mentionedUids, mentionedNames } = parseInput(commentSchema, payload);
  const renames = mentionedUids.map((uid) => {
    const name = requireMember(context, uid).displayName;
    return { previousName: mentionedNames[uid] ?? name, name };
  });
  const comment = { text: renameMentions(text, renames), mentionedUids };
  return { vehicles: [appendActivity(vehicle, context, 'comment', comment, context.recordId)] };
}
