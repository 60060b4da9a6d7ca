import {
  inviteAcceptanceSchema,
  loginSchema,
  passwordResetSchema,
  resetCodeRequestSchema,
  signUpSchema,
} from '@prepline/domain';
import { Router } from 'express';
import type { Dependencies } from '../dependencies';
import { createAddressLimit, createFailedLoginLimit, createResetMailLimit } from '../middlewares/rateLimits';
import { refreshRequestSchema } from '../schemas/auth';
import { acceptInvite } from '../services/invites';
import { requestResetCode, resetPassword } from '../services/passwords';
import { endSession, logIn, refreshSession } from '../services/sessions';
import { signUp } from '../services/signUp';

export function createAuthRouter(dependencies: Dependencies): Router {
  const router = Router();
  const addressLimit = createAddressLimit(dependencies);

  router.post('/auth/signup', addressLimit, async (request, response) => {
    response.json(await signUp(dependencies, signUpSchema.parse(request.body)));
  });

  router.post('/auth/login', addressLimit, createFailedLoginLimit(dependencies), async (request, response) => {
    response.json(await logIn(dependencies, loginSchema.parse(request.body)));
  });

  router.post('/auth/refresh', async (request, response) => {
    response.json(await refreshSession(dependencies, refreshRequestSchema.parse(request.body).refreshToken));
  });

  router.post('/auth/logout', async (request, response) => {
    await endSession(dependencies, refreshRequestSchema.parse(request.body).refreshToken);
    response.status(204).end();
  });

  router.post('/auth/accept-invite', addressLimit, async (request, response) => {
    response.json(await acceptInvite(dependencies, inviteAcceptanceSchema.parse(request.body)));
  });

  router.post('/auth/forgot-password', addressLimit, createResetMailLimit(dependencies), async (request, response) => {
    await requestResetCode(dependencies, resetCodeRequestSchema.parse(request.body).email);
    response.status(204).end();
  });

  router.post('/auth/reset-password', addressLimit, async (request, response) => {
    response.json(await resetPassword(dependencies, passwordResetSchema.parse(request.body)));
  });

  return router;
}
