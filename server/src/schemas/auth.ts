import {
  idSchema,
  inviteAcceptanceSchema,
  loginSchema,
  passwordResetSchema,
  resetCodeRequestSchema,
  signUpSchema,
} from '@prepline/domain';
import { z } from 'zod';
import { describeRoute } from './describeRoute';

export const refreshRequestSchema = z.object({ refreshToken: z.string().max(200) });

const sessionSchema = z
  .object({ uid: idSchema, workspaceId: idSchema, accessToken: z.string(), refreshToken: z.string() })
  .meta({ id: 'Session' });

export type Session = z.infer<typeof sessionSchema>;

export const authRoutes = [
  describeRoute({
    method: 'post',
    path: '/auth/signup',
    summary: 'Create a workspace and its first admin',
    isPublic: true,
    body: signUpSchema.meta({ id: 'SignUpRequest' }),
    response: sessionSchema,
  }),
  describeRoute({
    method: 'post',
    path: '/auth/login',
    summary: 'Start a session',
    isPublic: true,
    body: loginSchema.meta({ id: 'LoginRequest' }),
    response: sessionSchema,
  }),
  describeRoute({
    method: 'post',
    path: '/auth/refresh',
    summary: 'Rotate the tokens of a session',
    isPublic: true,
    body: refreshRequestSchema,
    response: sessionSchema,
  }),
  describeRoute({
    method: 'post',
    path: '/auth/logout',
    summary: 'Revoke a session',
    isPublic: true,
    body: refreshRequestSchema,
  }),
  describeRoute({
    method: 'post',
    path: '/auth/accept-invite',
    summary: 'Join a workspace with an invite code',
    isPublic: true,
    body: inviteAcceptanceSchema.meta({ id: 'AcceptInviteRequest' }),
    response: sessionSchema,
  }),
  describeRoute({
    method: 'post',
    path: '/auth/forgot-password',
    summary: 'Mail a reset code; the response is the same whether or not the account exists',
    isPublic: true,
    body: resetCodeRequestSchema.meta({ id: 'ResetCodeRequest' }),
  }),
  describeRoute({
    method: 'post',
    path: '/auth/reset-password',
    summary: 'Set a password with a reset code, revoke every session and start a new one',
    isPublic: true,
    body: passwordResetSchema.meta({ id: 'ResetPasswordRequest' }),
    response: sessionSchema,
  }),
];
