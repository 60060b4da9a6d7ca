import { randomUUID } from 'node:crypto';
import { actions } from '@prepline/domain';
import { afterAll, beforeAll, beforeEach, describe, expect, it } from 'vitest';
import { sendResetMail } from '../src/services/mail';
import { logIn, observeEventStream, startSecondSession } from './support/accountRequests';
import { sendRequest } from './support/apiClient';
import { createDealership } from './support/createDealership';
import { startSmtpServer } from './support/startSmtpServer';
import { startTestServer } from './support/startTestServer';

const NEW_PASSWORD = 'a-different-password';
const INVALID_CODE = { status: 403, body: { code: 'invalid_password_reset_code' } };

let smtp, server, dealership, member;
beforeAll(async () => {
  smtp = await startSmtpServer();
  server = await startTestServer({ environment: smtp.environment, hasWorker: true });
  dealership = await createDealership(server);
});
beforeEach(async () => {
  member = await dealership.addMember('manager');
});
afterAll(async () => {
  await server.stop();
  await smtp.stop();
});

const requestCode = (email) => sendRequest(server.url, 'POST', '/auth/forgot-password', { email });
const resetPassword = (code, email = member.email) =>
  sendRequest(server.url, 'POST', '/auth/reset-password', { email, code, password: NEW_PASSWORD });
const changePassword = (currentPassword = member.password) =>
  member.request('POST', '/account/password', { currentPassword, newPassword: NEW_PASSWORD });
const deactivateMember = () => dealership.admin.performAction(actions.updateMember(member.uid, { active: false }));

async function receiveResetCode() {
  await requestCode(member.email);
  return (await smtp.waitForMessage(member.email)).code;
}

async function getLoginStatuses() {
  return {
    oldPassword: (await logIn(server, member)).status,
    newPassword: (await logIn(server, { email: member.email, password: NEW_PASSWORD })).status,
  };
}

describe('password reset', () => {
  it('replaces the password', async () => {
    await resetPassword(await receiveResetCode());

    expect(await getLoginStatuses()).toEqual({ oldPassword: 401, newPassword: 200 });
  });

  it('revokes existing access and refresh tokens', async () => {
    await resetPassword(await receiveResetCode());

    expect((await member.request('GET', '/sync/pull')).status).toBe(401);
    expect((await member.request('POST', '/auth/refresh', { refreshToken: member.refreshToken })).status).toBe(401);
  });

  it('closes existing event streams', async () => {
    const stream = await observeEventStream(server, member);

    await resetPassword(await receiveResetCode());

    await expect.poll(() => stream.state).toBe('closed');
  });

  it('answers and rate limits known and unknown emails identically', async () => {
    for (const email of [member.email, 'unknown@example.com']) {
      const responses = await Promise.all(Array.from({ length: 4 }, () => requestCode(email)));

      expect(responses.map(({ status }) => status).sort()).toEqual([204, 204, 204, 429]);
    }
  });

  it('refuses a wrong code and an unknown email identically', async () => {
    await receiveResetCode();

    const { status, body } = await resetPassword('0000-0000');

    expect(status).toBe(403);
    expect(await resetPassword('0000-0000', 'unknown@example.com')).toMatchObject({ status, body });
  });

  it('refuses a used code', async () => {
    const code = await receiveResetCode();
    await resetPassword(code);

    expect(await resetPassword(code)).toMatchObject(INVALID_CODE);
  });

  it('issues a new code after the previous one was used', async () => {
    await resetPassword(await receiveResetCode());

    await requestCode(member.email);

    expect((await resetPassword((await smtp.waitForMessage(member.email, 1)).code)).status).toBe(200);
  });

  it('refuses a code after 30 minutes', async () => {
    const code = await receiveResetCode();

    await server.executeSql(`UPDATE one_time_codes SET expires_at = expires_at - interval '30 minutes'`);

    expect(await resetPassword(code)).toMatchObject(INVALID_CODE);
  });

  it('delivers a working code after a failed first delivery', async () => {
    smtp.failNextDelivery(member.email);

    expect((await resetPassword(await receiveResetCode())).status).toBe(200);
  });

  it('sends no mail to a deactivated member', async () => {
    await deactivateMember();

    await sendResetMail(server.dependencies, { email: member.email, requestId: randomUUID() });

    expect(smtp.listMessages(member.email)).toEqual([]);
  });

  it('refuses the code of a member who has since been deactivated', async () => {
    const code = await receiveResetCode();

    await deactivateMember();

    expect(await resetPassword(code)).toMatchObject(INVALID_CODE);
  });
});

describe('a repeated reset mail task', () => {
  let payload, code;
  const repeatTask = () => sendResetMail(server.dependencies, payload);

  beforeEach(async () => {
    payload = { email: member.email, requestId: randomUUID() };
    await sendResetMail(server.dependencies, payload);
    [{ code }] = smtp.listMessages(member.email);
  });

  it('sends nothing once the code is used', async () => {
    await resetPassword(code);

    await repeatTask();

    expect(smtp.listMessages(member.email)).toHaveLength(1);
  });

  it('does not restore a code that a password change revoked', async () => {
    await changePassword();

    await repeatTask();

    expect(await resetPassword(code)).toMatchObject(INVALID_CODE);
  });

  it('keeps the count of wrong attempts', async () => {
    await Promise.all(Array.from({ length: 4 }, () => resetPassword('0000-0000')));

    await repeatTask();

    await resetPassword('0000-0000');
    expect(await resetPassword(code)).toMatchObject(INVALID_CODE);
  });

  it('renews a code that expired while the task was waiting', async () => {
    await server.executeSql('UPDATE one_time_codes SET expires_at = now() WHERE email = $1', [member.email]);

    await repeatTask();

    expect((await resetPassword(code)).status).toBe(200);
  });
});

describe('password change', () => {
  it('replaces the password', async () => {
    await changePassword();

    expect(await getLoginStatuses()).toEqual({ oldPassword: 401, newPassword: 200 });
  });

  it("revokes every session except the caller's", async () => {
    const secondSession = await startSecondSession(server, member);

    await changePassword();

    expect((await member.request('GET', '/sync/pull')).status).toBe(200);
    expect((await secondSession.request('GET', '/sync/pull')).status).toBe(401);
  });

  it('invalidates a pending reset code', async () => {
    const code = await receiveResetCode();

    await changePassword();

    expect(await resetPassword(code)).toMatchObject(INVALID_CODE);
  });

  it('refuses a wrong current password with 403', async () => {
    expect(await changePassword('wrong-password')).toMatchObject({ status: 403, body: { code: 'wrong_password' } });
  });
});
