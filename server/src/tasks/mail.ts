import { emailSchema, idSchema } from '@prepline/domain';
import { z } from 'zod';
import { INVITE_MAIL_TASK, RESET_MAIL_TASK, sendInviteMail, sendResetMail } from '../services/mail';
import type { TaskDefinition } from './types';

const invitePayloadSchema = z.object({ workspaceId: idSchema, inviteId: idSchema });
const resetPayloadSchema = z.object({ email: emailSchema });

export const mailTasks: TaskDefinition[] = [
  {
    name: INVITE_MAIL_TASK,
    run: (dependencies, payload) => sendInviteMail(dependencies, invitePayloadSchema.parse(payload)),
  },
  {
    name: RESET_MAIL_TASK,
    run: (dependencies, payload) => sendResetMail(dependencies, resetPayloadSchema.parse(payload).email),
  },
];
