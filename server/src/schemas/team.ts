import { idSchema, newInviteSchema, timestampSchema } from '@prepline/domain';
import { z } from 'zod';
import { describeRoute } from './describeRoute';

export const inviteParamsSchema = z.object({ inviteId: idSchema });

const inviteSchema = newInviteSchema
  .extend({
    id: idSchema,
    /** `failed` is still being retried; `expired` includes a code with no attempts left. */
    status: z.enum(['queued', 'failed', 'sent', 'expired']),
    expiresAt: timestampSchema.nullable(),
  })
  .meta({ id: 'Invite' });

export type Invite = z.infer<typeof inviteSchema>;

export const teamRoutes = [
  describeRoute({
    method: 'get',
    path: '/invites',
    summary: 'List the invites that have not been accepted (admin)',
    response: z.object({ invites: z.array(inviteSchema) }).meta({ id: 'InviteList' }),
  }),
  describeRoute({
    method: 'post',
    path: '/invites',
    summary: 'Mail an invite code, replacing any invite for the same email (admin)',
    body: newInviteSchema.meta({ id: 'InviteRequest' }),
  }),
  describeRoute({
    method: 'post',
    path: '/invites/{inviteId}/resend',
    summary: 'Mail a new code and invalidate the previous one (admin)',
    params: inviteParamsSchema,
  }),
  describeRoute({
    method: 'delete',
    path: '/invites/{inviteId}',
    summary: 'Revoke an invite (admin)',
    params: inviteParamsSchema,
  }),
];
