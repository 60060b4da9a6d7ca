import express from 'express';
import { expect, onTestFinished, vi } from 'vitest';
import { listenOnLoopback } from '../../support/listenOnLoopback';

/** A DVSA stand-in for one test. Every registration is a Ford; `getStatus` decides each response's status. */
export async function startLookupProvider() {
  const getStatus = vi.fn(async (_registration) => 200);
  const { url, close } = await listenOnLoopback(
    express()
      .post('/token', (_request, response) => response.json({ access_token: 'dvsa-access-token', expires_in: 1199 }))
      .get('/v1/trade/vehicles/registration/:registration', async ({ params }, response) =>
        response.status(await getStatus(params.registration)).json({ make: 'FORD', hasOutstandingRecall: 'No' }),
      ),
  );
  onTestFinished(close);

  return {
    getStatus,
    environment: {
      DVSA_CLIENT_ID: 'dvsa-client-id',
      DVSA_CLIENT_SECRET: 'dvsa-client-secret',
      DVSA_API_KEY: 'dvsa-api-key',
      DVSA_TOKEN_URL: `${url}/token`,
      DVSA_BASE_URL: url,
    },
    waitForRequest: () => expect.poll(() => getStatus.mock.calls.length).toBeGreaterThan(0),
    /** Holds every response until the returned function is called. */
    blockResponses() {
      let unblock;
      getStatus.mockReturnValue(new Promise((resolve) => (unblock = () => resolve(200))));
      return unblock;
    },
  };
}
