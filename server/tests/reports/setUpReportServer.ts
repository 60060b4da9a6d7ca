import { randomUUID } from 'node:crypto';
import { actions, combineActions } from '@prepline/domain';
import { afterAll, beforeAll, vi } from 'vitest';
import { buildOperation } from '../support/apiClient';
import { createDealership } from '../support/createDealership';
import { startTestServer } from '../support/startTestServer';

export const HOUR_MS = 3_600_000;
export const OCTOBER = { startDate: '2027-10-01', endDate: '2027-10-31' };
const MONDAY_NOON = '2027-11-08T12:00:00.000Z';

/** `dayAndTime` is British Summer Time in October 2027, such as "04 09:00". */
export function getOctoberTimestamp(dayAndTime: string) {
  return new Date(`2027-10-${dayAndTime.replace(' ', 'T')}:00+01:00`).toISOString();
}

/** Starts a server whose clock is fixed at noon on Monday 8 November 2027. */
export function setUpReportServer() {
  let server;
  beforeAll(async () => {
    server = await startTestServer();
    vi.useFakeTimers({ toFake: ['Date'], now: new Date(MONDAY_NOON) });
  });
  afterAll(async () => {
    vi.useRealTimers();
    await server.stop();
  });
  return { createReportDealership: () => createReportDealership(server) };
}

async function createReportDealership(server) {
  const dealership = await createDealership(server);
  const { admin, siteId, workspaceId, getProcessId } = dealership;
  const setStatus = (status) =>
    server.executeSql('UPDATE workspaces SET status = $2 WHERE workspace_id = $1', [workspaceId, status]);
  const getBody = async (path, query) => (await admin.request('GET', `${path}?${new URLSearchParams(query)}`)).body;
  await setStatus('active');

  return {
    ...dealership,
    setStatus,
    getReport: (name, query = OCTOBER) => getBody(`/reports/${name}`, query),
    getCsvLines: async (name, query = OCTOBER) =>
      (await getBody(`/exports/${name}.csv`, query)).split('\r\n').slice(0, -1),

    async checkInAt(dayAndTime, { processes = [], ...fields } = {}) {
      const vehicleId = randomUUID();
      const action = combineActions(
        actions.checkInVehicle(vehicleId, { registration: 'AB12CDE', siteId, ...fields }),
        actions.assignProcesses(vehicleId, processes.map(getProcessId), 'active'),
      );
      await admin.performAction(action, getOctoberTimestamp(dayAndTime));
      return admin.getVehicle(vehicleId);
    },

    async addShift(member, inAt, outAt, shiftSiteId = siteId) {
      const entryId = randomUUID();
      await member.push(buildOperation('set', `clock-entries/${entryId}`, { siteId: shiftSiteId, inAt }, inAt));
      if (outAt) await member.performAction(actions.clockOut(entryId), outAt);
      return entryId;
    },
  };
}
