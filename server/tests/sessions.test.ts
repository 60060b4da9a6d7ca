import { afterAll, afterEach, beforeAll, beforeEach, expect, it, vi } from 'vitest';
import { sendRequest } from './support/apiClient';
import { buildSignUpInput, createDealership } from './support/createDealership';
import { startTestServer } from './support/startTestServer';

let server, admin;
beforeAll(async () => void (server = await startTestServer()));
afterAll(() => server.stop());
beforeEach(async () => void ({ admin } = await createDealership(server)));
afterEach(() => void vi.useRealTimers());

const postJson = (path, body) => sendRequest(server.url, 'POST', path, body);
const refreshSession = (refreshToken) => postJson('/auth/refresh', { refreshToken });
const failLogins = (email, count) =>
  Promise.all(Array.from({ length: count }, () => postJson('/auth/login', { email, password: 'wrong' })));

it('starts a 14-day trial at sign-up', async () => {
  const { createdAt, trialEndsAt } = (await admin.pull()).workspace;

  expect(Date.parse(trialEndsAt) - Date.parse(createdAt)).toBe(14 * 24 * 3_600_000);
});

it('refuses an email that another workspace uses, in any case', async () => {
  expect(await postJson('/auth/signup', { ...buildSignUpInput(), email: admin.email.toUpperCase() })).toMatchObject({
    status: 409,
    body: { code: 'email_in_use' },
  });
});

it('names the field of an invalid sign-up', async () => {
  expect(await postJson('/auth/signup', { ...buildSignUpInput(), password: 'short' })).toMatchObject({
    status: 422,
    body: { message: expect.stringMatching(/^password: /) },
  });
});

it('answers a wrong password and an unknown email alike', async () => {
  const [[wrongPassword], [unknownEmail]] = await Promise.all([
    failLogins(admin.email, 1),
    failLogins('nobody@example.com', 1),
  ]);

  expect(unknownEmail).toMatchObject({ status: 401, body: wrongPassword.body });
});

it('stores passwords as Argon2id hashes', async () => {
  const { rows } = await server.executeSql('SELECT password_hash FROM credentials WHERE uid = $1', [admin.uid]);

  expect(rows[0].password_hash).toMatch(/^\$argon2id\$/);
});

it('does not store the refresh token', async () => {
  const { rows } = await server.executeSql('SELECT refresh_tokens::text AS text FROM refresh_tokens WHERE uid = $1', [
    admin.uid,
  ]);

  expect(rows[0].text).not.toContain(admin.refreshToken.split('.')[1]);
});

it('expires an access token after 15 minutes', async () => {
  vi.useFakeTimers({ toFake: ['Date'], now: Date.now() + 16 * 60_000 });

  expect((await admin.request('GET', '/sync/pull')).status).toBe(401);
});

it('accepts a refresh token again while its successor is unused', async () => {
  await refreshSession(admin.refreshToken);

  expect((await refreshSession(admin.refreshToken)).status).toBe(200);
});

it('refuses a refresh token once its successor is used', async () => {
  await refreshSession((await refreshSession(admin.refreshToken)).body.refreshToken);

  expect((await refreshSession(admin.refreshToken)).status).toBe(401);
});

it('revokes both tokens at sign-out', async () => {
  await postJson('/auth/logout', { refreshToken: admin.refreshToken });

  expect([
    (await refreshSession(admin.refreshToken)).status,
    (await admin.request('GET', '/sync/pull')).status,
  ]).toEqual([401, 401]);
});

it('limits an account to 10 failed logins', async () => {
  await failLogins(admin.email, 10);

  expect(await failLogins(admin.email, 1)).toMatchObject([{ status: 429, body: { code: 'rate_limited' } }]);
});

it("lets a colleague behind the same address sign in after another's failed logins", async () => {
  await failLogins(buildSignUpInput().email, 30);

  expect((await postJson('/auth/login', admin)).status).toBe(200);
});

it('names the limit when a body exceeds 1 MB', async () => {
  const response = await admin.request('POST', '/sync/push', { operations: ['x'.repeat(1_100_000)] });

  expect(response).toMatchObject({ status: 413, body: { message: 'body must be at most 1048576 bytes' } });
});
