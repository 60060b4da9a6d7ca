import { loginSchema, signUpSchema } from '@prepline/domain';
import { Router } from 'express';
import type { Dependencies } from '../dependencies';
import { createAddressLimit, createFailedLoginLimit } from '../middlewares/rateLimits';
import { refreshRequestSchema } from '../schemas/auth';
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

  return router;
}
