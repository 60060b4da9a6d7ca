import { actions } from '@prepline/domain';
import { expect } from 'vitest';
import { it } from './support/fixtures';

async function expireSession(backend, phone) {
  backend.accessTokens.clear();
  backend.refreshTokens.clear();
  await phone.sync();
  await phone.services.restoreSession();
}

it('refreshes once when concurrent requests get 401', async ({ backend, phone }) => {
  const requestedUrls = [];
  phone.getFault = ({ url }) => void requestedUrls.push(url);
  backend.accessTokens.clear();

  await Promise.all([1, 2, 3].map(() => phone.getMemberServices().api.request({ url: '/sync/pull' })));

  expect(requestedUrls.filter((url) => url === '/auth/refresh')).toHaveLength(1);
});

it.for(['dropRequest', 'dropResponse', 500, 429])(
  'stays signed in when a refresh fails with %s',
  async (fault, { backend, phone }) => {
    backend.accessTokens.clear();

    await phone.syncWithFault('/auth/refresh', fault);
    await phone.restart();

    expect(await phone.sync()).toBe(true);
  },
);

it('stays signed in when the keychain cannot be read', async ({ phone }) => {
  phone.secureStorage.getItem = () => Promise.reject(new Error('keychain is locked'));

  await phone.restart();
  await phone.sync();

  expect(phone.getSessionStatus()).toBe('signed_in');
});

it('returns to sign-in when the refresh token is refused', async ({ backend, phone }) => {
  await expireSession(backend, phone);

  expect(phone.services.sessionStore.getState()).toEqual({ status: 'signed_out', wasExpired: true });
});

it('sends the outbox after a forced sign-out when its member signs in again', async ({
  backend,
  dealership,
  phone,
}) => {
  await phone.submit(actions.clockIn(dealership.siteId));
  await expireSession(backend, phone);

  await phone.signIn(dealership.admin);
  await phone.sync();

  expect(phone.getState().confirmed.clockEntries.size).toBe(1);
});

it("neither shows nor sends the previous member's outbox", async ({ backend, dealership, phone }) => {
  await phone.submit(actions.clockIn(dealership.siteId));
  await expireSession(backend, phone);

  await phone.signIn(await dealership.addMember('manager'));
  await phone.sync();

  expect(phone.getState().outbox).toEqual([]);
  expect(phone.getState().view.clockEntries.size).toBe(0);
});

it('deletes confirmed records at sign-out', async ({ dealership, phone }) => {
  await dealership.checkIn();
  await phone.sync();

  await phone.services.signOut();

  expect([...phone.storedValues.keys()]).toEqual(['prepline/format-version']);
});

it('stores nothing from a pull that finishes after sign-out', async ({ dealership, phone }) => {
  await dealership.checkIn();
  phone.getFault = ({ url }) => url === '/sync/pull' && phone.services.signOut();

  await phone.sync();

  expect([...phone.storedValues.keys()]).toEqual(['prepline/format-version']);
});
