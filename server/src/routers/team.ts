import { newInviteSchema } from '@prepline/domain';
import { Router } from 'express';
import type { Dependencies } from '../dependencies';
import { authenticateRequest } from '../middlewares/authenticateRequest';
import { createInviteMailLimit } from '../middlewares/rateLimits';
import { inviteParamsSchema } from '../schemas/team';
import { createInvite, getInvites, resendInvite, revokeInvite } from '../services/invites';

export function createTeamRouter(dependencies: Dependencies): Router {
  const router = Router();
  const mailLimit = createInviteMailLimit(dependencies);

  router.get('/invites', async (request, response) => {
    const identity = await authenticateRequest(request, dependencies);
    response.json({ invites: await getInvites(dependencies, identity) });
  });

  router.post('/invites', mailLimit, async (request, response) => {
    const identity = await authenticateRequest(request, dependencies);
    await createInvite(dependencies, identity, newInviteSchema.parse(request.body));
    response.status(204).end();
  });

  router.post('/invites/:inviteId/resend', mailLimit, async (request, response) => {
    const identity = await authenticateRequest(request, dependencies);
    await resendInvite(dependencies, identity, inviteParamsSchema.parse(request.params).inviteId);
    response.status(204).end();
  });

  router.delete('/invites/:inviteId', async (request, response) => {
    const identity = await authenticateRequest(request, dependencies);
    await revokeInvite(dependencies, identity, inviteParamsSchema.parse(request.params).inviteId);
    response.status(204).end();
  });

  return router;
}
