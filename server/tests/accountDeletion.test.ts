import { randomUUID } from 'node:crypto';
import { actions, combineActions } from '@prepline/domain';
import { afterAll, beforeAll, beforeEach, describe, expect, it, vi } from 'vitest';
import { sendResetMail } from '../src/services/mail';
import { endTrial, observeEventStream } from './support/accountRequests';
import { sendRequest } from './support/apiClient';
import { buildSignUpInput, createDealership } from './support/createDealership';
import { startTestServer } from './support/startTestServer';

let server, dealership, valeter, vehicle;
beforeAll(async () => {
  server = await startTestServer({ providers: { mailer: { sendMail: vi.fn() } } });
});
beforeEach(async () => {
  dealership = await createDealership(server);
  valeter = await dealership.addMember('process_user', { processes: ['Valet'] });
  vehicle = await dealership.checkIn({ processes: ['Valet'] });
  await valeter.performAction(actions.clockIn(dealership.siteId));
  await valeter.performAction(actions.startJob(vehicle.jobs[0]));
  await sendResetMail(server.dependencies, { email: valeter.email, requestId: randomUUID() });
});
afterAll(() => server.stop());

const deleteAccount = (member, password = member.password) => member.request('POST', '/account/delete', { password });
const deleteWorkspace = (member, password = member.password) =>
  member.request('POST', '/workspace/delete', { password });

function mentionValeter(displayName) {
  const comment = {
    text: `Mats please @${displayName}`,
    mentionedUids: [valeter.uid],
    mentionedNames: { [valeter.uid]: displayName },
  };
  return dealership.admin.performAction(actions.addComment(vehicle.id, comment));
}

async function listTablesContaining(text) {
  const { rows } = await server.executeSql(`SELECT tablename AS name FROM pg_tables WHERE schemaname = 'public'`);
  const queries = rows.map(
    ({ name }) => `SELECT '${name}' AS name FROM ${name} record WHERE strpos(record::text, $1) > 0`,
  );
  return (await server.executeSql(queries.join(' UNION '), [text])).rows.map(({ name }) => name);
}

describe('account deletion', () => {
  it('anonymises the member', async () => {
    await deleteAccount(valeter);

    expect((await dealership.admin.pull()).settings.members).toContainEqual(
      expect.objectContaining({ uid: valeter.uid, email: null, displayName: 'Former team member', active: false }),
    );
  });

  it('keeps and closes the open clock and time entries', async () => {
    await deleteAccount(valeter);

    expect(await dealership.admin.pull()).toMatchObject({
      clockEntries: [{ uid: valeter.uid, outAt: expect.any(String) }],
      vehicles: [{ timeEntries: [{ uid: valeter.uid, end: expect.any(String) }] }],
    });
  });

  it('leaves the email in no table', async () => {
    await deleteAccount(valeter);

    expect(await listTablesContaining(valeter.email)).toEqual([]);
  });

  it('leaves the name in no table after a mention that is too old for a pull', async () => {
    await valeter.performAction(actions.updateMember(valeter.uid, { displayName: 'Priya Nair' }));
    await mentionValeter('Priya Nair');
    await dealership.admin.performAction(
      combineActions(...Array(30).fill(actions.addComment(vehicle.id, { text: 'Later' }))),
    );

    await deleteAccount(valeter);

    expect(await listTablesContaining('Priya Nair')).toEqual([]);
  });

  it('leaves an earlier name in no table', async () => {
    await valeter.performAction(actions.updateMember(valeter.uid, { displayName: 'Anita Rao' }));
    await mentionValeter('Anita Rao');
    await valeter.performAction(actions.updateMember(valeter.uid, { displayName: 'Anita Cole' }));

    await deleteAccount(valeter);

    expect(await listTablesContaining('Anita Rao')).toEqual([]);
  });

  it('leaves the name in no table when a mention arrives after the deletion', async () => {
    await valeter.performAction(actions.updateMember(valeter.uid, { displayName: 'Maya Osei' }));
    await deleteAccount(valeter);

    await mentionValeter('Maya Osei');

    expect(await listTablesContaining('Maya Osei')).toEqual([]);
  });

  it('sends an anonymised mention to phones that hold the comment', async () => {
    await valeter.performAction(actions.pauseTimer());
    await mentionValeter('Vicky Shaw');
    const { cursor } = await dealership.admin.pull();

    await deleteAccount(valeter);

    const [{ activityEvents }] = (await dealership.admin.pull(cursor)).vehicles;
    expect(activityEvents.at(-1).details.text).toBe('Mats please @Former team member');
  });

  it.each(['credentials', 'refresh_tokens'])("deletes the member's rows in %s", async (tableName) => {
    expect(await listTablesContaining(valeter.uid)).toContain(tableName);

    await deleteAccount(valeter);

    expect(await listTablesContaining(valeter.uid)).not.toContain(tableName);
  });

  it('frees the email for a new account', async () => {
    await deleteAccount(valeter);

    const response = await sendRequest(server.url, 'POST', '/auth/signup', {
      ...buildSignUpInput(),
      email: valeter.email,
    });

    expect(response.status).toBe(200);
  });

  it('works in a read-only workspace', async () => {
    await endTrial(server, dealership);

    expect((await deleteAccount(valeter)).status).toBe(204);
    expect((await dealership.admin.pull()).clockEntries).toMatchObject([{ outAt: expect.any(String) }]);
  });

  it('refuses the last admin', async () => {
    expect(await deleteAccount(dealership.admin)).toMatchObject({ status: 409, body: { code: 'last_admin' } });
  });

  it('refuses one of two admins who delete their accounts concurrently', async () => {
    const secondAdmin = await dealership.addMember('admin');

    const responses = await Promise.all([deleteAccount(dealership.admin), deleteAccount(secondAdmin)]);

    expect(responses.map(({ status }) => status).sort()).toEqual([204, 409]);
  });

  it('refuses a wrong password with 403', async () => {
    expect(await deleteAccount(valeter, 'wrong')).toMatchObject({ status: 403, body: { code: 'wrong_password' } });
  });

  it('rate limits the correct password after five wrong ones', async () => {
    await Promise.all(Array.from({ length: 5 }, () => deleteAccount(valeter, 'wrong')));

    expect(await deleteAccount(valeter)).toMatchObject({ status: 429, body: { code: 'rate_limited' } });
  });
});

describe('workspace deletion', () => {
  it('leaves no row of the workspace in any table', async () => {
    await dealership.admin.request('POST', '/invites', {
      email: 'sam@example.com',
      role: 'admin',
      siteIds: [],
      processIds: [],
    });

    await deleteWorkspace(dealership.admin);

    expect(await listTablesContaining(dealership.workspaceId)).toEqual([]);
  });

  it("keeps another workspace's rows", async () => {
    const otherDealership = await createDealership(server);

    await deleteWorkspace(otherDealership.admin);

    expect((await dealership.admin.pull()).vehicles).toHaveLength(1);
  });

  it('enqueues the deletion of its media', async () => {
    await deleteWorkspace(dealership.admin);

    const { rows } = await server.executeSql(
      `SELECT payload FROM graphile_worker.jobs JOIN graphile_worker._private_jobs USING (id)
        WHERE task_identifier = 'delete_workspace_media'`,
    );
    expect(rows).toContainEqual({ payload: { workspaceId: dealership.workspaceId } });
  });

  it("closes other members' event streams", async () => {
    const stream = await observeEventStream(server, valeter);

    await deleteWorkspace(dealership.admin);

    await expect.poll(() => stream.state).toBe('closed');
  });

  it('works in a read-only workspace', async () => {
    await endTrial(server, dealership);

    expect((await deleteWorkspace(dealership.admin)).status).toBe(204);
  });

  it('refuses a manager', async () => {
    expect(await deleteWorkspace(await dealership.addMember('manager'))).toMatchObject({
      status: 403,
      body: { code: 'forbidden' },
    });
  });

  it('refuses a wrong password with 403', async () => {
    expect(await deleteWorkspace(dealership.admin, 'wrong')).toMatchObject({
      status: 403,
      body: { code: 'wrong_password' },
    });
  });
});
