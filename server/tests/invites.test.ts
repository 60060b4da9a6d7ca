import { randomUUID } from 'node:crypto';
import { actions } from '@prepline/domain';
import { afterAll, beforeAll, beforeEach, expect, it } from 'vitest';
import { endTrial } from './support/accountRequests';
import { createApiClient, sendRequest } from './support/apiClient';
import { buildSignUpInput, createDealership, TEST_PASSWORD } from './support/createDealership';
import { startSmtpServer } from './support/startSmtpServer';
import { startTestServer } from './support/startTestServer';

const INVALID_CODE = { status: 403, body: { code: 'invalid_invite_code' } };

let smtp, server, dealership, email;
beforeAll(async () => {
  smtp = await startSmtpServer();
  server = await startTestServer({ environment: smtp.environment, hasWorker: true });
});
beforeEach(async () => {
  dealership = await createDealership(server);
  email = `${randomUUID()}@example.com`;
});
afterAll(async () => {
  await server.stop();
  await smtp.stop();
});

const buildInvite = (fields = {}) => ({ email, role: 'manager', siteIds: [], processIds: [], ...fields });
const createInvite = (fields = {}) => dealership.admin.request('POST', '/invites', buildInvite(fields));
const listInvites = async () => (await dealership.admin.request('GET', '/invites')).body.invites;
const getInvitePath = async () => `/invites/${(await listInvites())[0].id}`;
const acceptInvite = (code) =>
  sendRequest(server.url, 'POST', '/auth/accept-invite', {
    email,
    code,
    displayName: 'Sam Cole',
    password: TEST_PASSWORD,
  });
const submitWrongCodes = (count) => Promise.all(Array.from({ length: count }, () => acceptInvite('0000-0000')));

async function receiveInviteCode(fields = {}) {
  await createInvite(fields);
  return (await smtp.waitForMessage(email)).code;
}

it('signs the new member in with the invited role, sites and processes', async () => {
  const access = { role: 'process_user', siteIds: [dealership.siteId], processIds: [dealership.getProcessId('Valet')] };

  const { body: session } = await acceptInvite(await receiveInviteCode(access));

  const { settings } = await createApiClient(server.url, session).pull();
  expect(settings.members).toContainEqual(expect.objectContaining({ ...access, email, displayName: 'Sam Cole' }));
});

it('removes an accepted invite from the list', async () => {
  await acceptInvite(await receiveInviteCode());

  expect(await listInvites()).toEqual([]);
});

it('accepts a code typed in lower case with a space', async () => {
  const code = await receiveInviteCode();

  expect((await acceptInvite(code.toLowerCase().replace('-', ' '))).status).toBe(200);
});

it('accepts only one of two concurrent uses of a code', async () => {
  const code = await receiveInviteCode();

  const responses = await Promise.all([acceptInvite(code), acceptInvite(code)]);

  expect(responses.map(({ status }) => status).sort()).toEqual([200, 403]);
});

it.each([
  [4, 200],
  [5, 403],
])('answers the correct code after %i wrong attempts with %i', async (attemptCount, expectedStatus) => {
  const code = await receiveInviteCode();

  await submitWrongCodes(attemptCount);

  expect((await acceptInvite(code)).status).toBe(expectedStatus);
});

it('lists an invite with no attempts left as expired', async () => {
  await receiveInviteCode();

  await submitWrongCodes(5);

  await expect.poll(listInvites).toMatchObject([{ email, status: 'expired', expiresAt: null }]);
});

it('refuses a code after 7 days', async () => {
  const code = await receiveInviteCode();

  await server.executeSql(`UPDATE one_time_codes SET expires_at = expires_at - interval '168 hours'`);

  expect(await acceptInvite(code)).toMatchObject(INVALID_CODE);
});

it('stores no code in plain text', async () => {
  const code = await receiveInviteCode();

  const { rows } = await server.executeSql(
    'SELECT * FROM one_time_codes JOIN invites USING (workspace_id, email) WHERE email = $1',
    [email],
  );

  expect(rows).toHaveLength(1);
  expect(JSON.stringify(rows)).not.toMatch(new RegExp(code.replace('-', '-?')));
});

it('replaces the code when an invite is resent', async () => {
  const firstCode = await receiveInviteCode();

  await dealership.admin.request('POST', `${await getInvitePath()}/resend`);

  const secondMessage = await smtp.waitForMessage(email, 1);
  expect(await acceptInvite(firstCode)).toMatchObject(INVALID_CODE);
  expect((await acceptInvite(secondMessage.code)).status).toBe(200);
});

it('replaces a pending invite for the same email', async () => {
  await createInvite();

  await createInvite({ role: 'admin' });

  expect(await listInvites()).toMatchObject([{ email, role: 'admin' }]);
});

it('refuses the code of a revoked invite', async () => {
  const code = await receiveInviteCode();

  await dealership.admin.request('DELETE', await getInvitePath());

  expect(await acceptInvite(code)).toMatchObject(INVALID_CODE);
});

it('reports a failed first delivery, then retries with a working code', async () => {
  smtp.failNextDelivery(email);

  await createInvite();

  await expect.poll(listInvites).toMatchObject([{ status: 'failed' }]);
  expect((await acceptInvite((await smtp.waitForMessage(email)).code)).status).toBe(200);
});

it('joins the workspace whose code is used when two invite one email', async () => {
  await receiveInviteCode();
  const otherDealership = await createDealership(server);
  await otherDealership.admin.request('POST', '/invites', buildInvite());

  const { body } = await acceptInvite((await smtp.waitForMessage(email, 1)).code);

  expect(body.workspaceId).toBe(otherDealership.workspaceId);
});

it("reports another workspace's invite as not found", async () => {
  await createInvite();
  const otherDealership = await createDealership(server);

  expect((await otherDealership.admin.request('DELETE', await getInvitePath())).status).toBe(404);
});

it('refuses to invite an email that has an account', async () => {
  expect(await createInvite({ email: dealership.admin.email })).toMatchObject({ body: { code: 'email_in_use' } });
});

it('refuses a code whose email has since created its own workspace', async () => {
  const code = await receiveInviteCode();

  await sendRequest(server.url, 'POST', '/auth/signup', { ...buildSignUpInput(), email });

  expect(await acceptInvite(code)).toMatchObject({ status: 409, body: { code: 'email_in_use' } });
});

it.each(['siteIds', 'processIds'])('refuses an unknown id in %s', async (field) => {
  expect(await createInvite({ [field]: [randomUUID()] })).toMatchObject({
    status: 422,
    body: { code: 'unknown_setting' },
  });
});

it('adds no mail header for a line break in the dealership name', async () => {
  await dealership.admin.performAction(actions.updateWorkspace({ name: 'North\r\nBcc: other@example.com' }));

  await createInvite();

  const [headers] = (await smtp.waitForMessage(email)).source.split('\r\n\r\n');
  expect(headers).not.toMatch(/^Bcc:/m);
});

it('refuses a new invite in a read-only workspace', async () => {
  await endTrial(server, dealership);

  expect(await createInvite()).toMatchObject({ status: 403, body: { code: 'read_only' } });
});

it('refuses to join a read-only workspace without consuming the code', async () => {
  const code = await receiveInviteCode();
  await endTrial(server, dealership);

  expect(await acceptInvite(code)).toMatchObject({ status: 403, body: { code: 'invite_workspace_read_only' } });
  await expect.poll(listInvites).toMatchObject([{ status: 'sent' }]);
});

it.each([
  ['GET', '/invites'],
  ['POST', '/invites'],
  ['POST', '/invites/{id}/resend'],
  ['DELETE', '/invites/{id}'],
])('refuses a manager %s %s', async (method, path) => {
  const manager = await dealership.addMember('manager');
  await createInvite();
  const [{ id }] = await listInvites();

  const response = await manager.request(
    method,
    path.replace('{id}', id),
    method === 'POST' ? buildInvite() : undefined,
  );

  expect(response).toMatchObject({ status: 403, body: { code: 'forbidden' } });
});
