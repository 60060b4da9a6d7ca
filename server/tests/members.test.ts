import { randomUUID } from 'node:crypto';
import { actions } from '@prepline/domain';
import { afterAll, beforeAll, beforeEach, expect, it } from 'vitest';
import { logIn, observeEventStream } from './support/accountRequests';
import { buildOperation } from './support/apiClient';
import { createDealership } from './support/createDealership';
import { startTestServer } from './support/startTestServer';

let server, dealership, manager;
beforeAll(async () => {
  server = await startTestServer();
});
beforeEach(async () => {
  dealership = await createDealership(server);
  manager = await dealership.addMember('manager');
});
afterAll(() => server.stop());

const setManagerActive = (active) => dealership.admin.performAction(actions.updateMember(manager.uid, { active }));

it('refuses the next request of a deactivated member', async () => {
  await setManagerActive(false);

  expect((await manager.request('GET', '/sync/pull')).status).toBe(401);
});

it('closes the event stream of the deactivated member only', async () => {
  const managerStream = await observeEventStream(server, manager);
  const adminStream = await observeEventStream(server, dealership.admin);

  await setManagerActive(false);

  await expect.poll(() => managerStream.state).toBe('closed');
  expect(adminStream.state).toBe('open');
});

it('tells a deactivated member why sign-in fails', async () => {
  await setManagerActive(false);

  expect((await logIn(server, manager)).body.code).toBe('account_deactivated');
});

it('lets a reactivated member sign in with the same password', async () => {
  await setManagerActive(false);

  await setManagerActive(true);

  expect((await logIn(server, manager)).status).toBe(200);
});

it('leaves one admin when two demote each other concurrently', async () => {
  const secondAdmin = await dealership.addMember('admin');
  const buildDemotion = ({ uid }) => buildOperation('update', `members/${uid}`, { role: 'manager' });

  await Promise.all([
    dealership.admin.push(buildDemotion(secondAdmin)),
    secondAdmin.push(buildDemotion(dealership.admin)),
  ]);

  const { members } = (await manager.pull()).settings;
  expect(members.map(({ role }) => role).sort()).toEqual(['admin', 'manager', 'manager']);
});

it.each([
  ['promoting themselves', () => actions.updateMember(manager.uid, { role: 'admin' })],
  ['editing the workspace', () => actions.updateWorkspace({ name: 'South Motors' })],
  ['adding a site', () => actions.createSetting('sites', randomUUID(), { name: 'York', lat: null, lng: null })],
])('refuses a manager %s', async (_description, buildAction) => {
  expect(await manager.attemptAction(buildAction())).toMatchObject([{ status: 403, code: 'forbidden' }]);
});

it.each(['/invites', '/auth/forgot-password'])('refuses POST %s when SMTP is unconfigured', async (path) => {
  const body = { email: 'sam@example.com', role: 'manager', siteIds: [], processIds: [] };

  expect(await dealership.admin.request('POST', path, body)).toMatchObject({
    status: 503,
    body: { code: 'mail_not_configured' },
  });
});
