import { actions } from '@prepline/domain';
import { afterAll, beforeAll, beforeEach, expect, it, vi } from 'vitest';
import { COMMANDS } from '../src/commands';
import { endTrial, observeEventStream } from './support/accountRequests';
import { createDealership } from './support/createDealership';
import { startTestServer } from './support/startTestServer';

let server, dealership;
beforeAll(async () => {
  server = await startTestServer();
  vi.spyOn(console, 'log').mockReturnValue();
});
beforeEach(async () => {
  dealership = await createDealership(server);
});
afterAll(() => server.stop());

const runCommand = (name, ...commandArguments) => COMMANDS.get(name)(server.dependencies, commandArguments);
const attemptWrite = () => dealership.admin.attemptAction(actions.updateWorkspace({ targetDays: 7 }));
const getWorkspace = async () => (await dealership.admin.pull()).workspace;

it('blocks writes after the trial end moves to the past', async () => {
  await runCommand('set-trial-end', dealership.workspaceId, '2020-01-01');

  expect(await attemptWrite()).toMatchObject([{ status: 403, code: 'read_only' }]);
});

it.each([
  ['2037-07-14', '2037-07-14T23:00:00.000Z'],
  ['2037-07-14T09:30:00+02:00', '2037-07-14T07:30:00.000Z'],
])('extends an ended trial to %s', async (trialEnd, expectedTimestamp) => {
  await endTrial(server, dealership);

  await runCommand('set-trial-end', dealership.workspaceId, trialEnd);

  expect(await getWorkspace()).toMatchObject({ status: 'trial', trialEndsAt: expectedTimestamp });
});

it("activates a read-only workspace by its admin's email", async () => {
  await endTrial(server, dealership);

  await runCommand('activate', dealership.admin.email.toUpperCase());

  expect(await attemptWrite()).toMatchObject([{ status: 200 }]);
});

it('notifies connected phones of a trial change', async () => {
  const stream = await observeEventStream(server, dealership.admin);

  await runCommand('activate', dealership.workspaceId);

  await expect.poll(() => stream.text).toContain('event: change');
});

it.each(['', 'unknown@example.com', '00000000-0000-4000-8000-000000000000'])(
  'refuses the workspace "%s"',
  async (identifier) => {
    await expect(runCommand('activate', identifier)).rejects.toThrow(`received "${identifier}"`);
  },
);

it("refuses a manager's email", async () => {
  const manager = await dealership.addMember('manager');

  await expect(runCommand('activate', manager.email)).rejects.toThrow("an active admin's email");
});

it.each(['', 'tomorrow', '2027-02-30', '2027-03-01T09:00:00'])('refuses the trial end "%s"', async (trialEnd) => {
  await expect(runCommand('set-trial-end', dealership.workspaceId, trialEnd)).rejects.toThrow(
    'trial end must be YYYY-MM-DD',
  );
});

it('resets the cursors of every workspace when the sync epochs rotate', async () => {
  const admins = [dealership.admin, (await createDealership(server)).admin];
  const firstPages = await Promise.all(admins.map((admin) => admin.pull()));

  await runCommand('rotate-sync-epochs');

  const nextPages = await Promise.all(admins.map((admin, index) => admin.pull(firstPages[index].cursor)));
  expect(nextPages).toMatchObject([{ isReset: true }, { isReset: true }]);
});
