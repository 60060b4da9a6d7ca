import { randomUUID } from 'node:crypto';
import { emailSchema, idSchema } from '@prepline/domain';
import { z } from 'zod';
import { INVITE_MAIL_TASK, RESET_MAIL_TASK, sendInviteMail, sendResetMail } from '../services/mail';
import type { TaskDefinition } from './types';

// A task that an earlier version of the server queued has no requestId.
const mailPayloadSchema = z.object({ requestId: idSchema.default(() => randomUUID()) });
const invitePayloadSchema = mailPayloadSchema.extend({ workspaceId: idSchema, inviteId: idSchema });
const resetPayloadSchema = mailPayloadSchema.extend({ email: emailSchema });

export const mailTasks: TaskDefinition[] = [
  {
    name: INVITE_MAIL_TASK,
    run: (dependencies, payload) => sendInviteMail(dependencies, invitePayloadSchema.parse(payload)),
  },
  {
    name: RESET_MAIL_TASK,
    run: (dependencies, payload) => sendResetMail(dependencies, resetPayloadSchema.parse(payload)),
  },
];
