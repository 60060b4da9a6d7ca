import { passwordChangeSchema, passwordConfirmationSchema } from '@prepline/domain';
import { Router } from 'express';
import type { Dependencies } from '../dependencies';
import { authenticateRequest } from '../middlewares/authenticateRequest';
import { createFailedConfirmationLimit } from '../middlewares/rateLimits';
import { deleteAccount, deleteWorkspace } from '../services/accountDeletion';
import { changePassword } from '../services/passwords';

export function createAccountRouter(dependencies: Dependencies): Router {
  const router = Router();
  const confirmationLimit = createFailedConfirmationLimit(dependencies);

  router.post('/account/password', confirmationLimit, async (request, response) => {
    const identity = await authenticateRequest(request, dependencies);
    await changePassword(dependencies, identity, passwordChangeSchema.parse(request.body));
    response.status(204).end();
  });

  router.post('/account/delete', confirmationLimit, async (request, response) => {
    const identity = await authenticateRequest(request, dependencies);
    await deleteAccount(dependencies, identity, passwordConfirmationSchema.parse(request.body).password);
    response.status(204).end();
  });

  router.post('/workspace/delete', confirmationLimit, async (request, response) => {
    const identity = await authenticateRequest(request, dependencies);
    await deleteWorkspace(dependencies, identity, passwordConfirmationSchema.parse(request.body).password);
    response.status(204).end();
  });

  return router;
}
