import { randomUUID } from 'node:crypto';
import { actions, addCalendarDays } from '@prepline/domain';
import { afterAll } from 'vitest';
import { parseDvsaVehicle } from '../../../src/providers/vehicleRecords/parseDvsaVehicle';
import { buildOperation } from '../../support/apiClient';
import { buildSignUpInput } from '../../support/createDealership';
import { buildPhoto, createMediaScenario } from '../../support/media';
import { startTestServer } from '../../support/startTestServer';
import { buildCheckIn, buildStockVehicle, inviteManager } from './requests';

const TODAY = new Date().toISOString().slice(0, 10);
const photo = await buildPhoto();

/** Every provider answers, so that no route has a reason to return a 5xx status. */
export async function setUpRouteServer() {
  const vehicleRecords = { findVehicle: async () => parseDvsaVehicle({ hasOutstandingRecall: 'No' }, TODAY) };
  const server = await startTestServer({ providers: { vehicleRecords, mailer: { sendMail: async () => {} } } });
  afterAll(() => server.stop());
  return server;
}

/** A dealership with one record of each kind that a route can address. `getInputs` returns well-formed inputs. */
export async function createRouteScenario(server) {
  const scenario = await createMediaScenario(server);
  const { admin, siteId, vehicleId } = scenario;
  const mediaId = (await scenario.uploadFile('photo', photo)).body.id;
  const archivedVehicleId = (await scenario.checkIn({ registration: 'YK71RTO' })).id;
  await admin.performAction(actions.archiveVehicle(archivedVehicleId));
  await inviteManager(admin);
  const [invite] = (await admin.request('GET', '/invites')).body.invites;

  const commonInputs = {
    ...buildSignUpInput(),
    refreshToken: admin.refreshToken,
    code: 'ABCD-EFGH',
    currentPassword: admin.password,
    newPassword: 'replacement-password',
    operations: [buildCheckIn(scenario, 'LM22HWP'), buildOperation('update', `vehicles/${vehicleId}`, { mileage: 7 })],
    since: (await admin.pull()).cursor,
    reg: 'LM22HWP',
    vehicleId,
    before: 1000,
    search: 'YK',
    cursor: `2100-01-01T00:00:00.000Z,${archivedVehicleId}`,
    id: mediaId,
    mediaIds: [mediaId],
    name: 'vehicles',
    startDate: addCalendarDays(TODAY, -7),
    endDate: addCalendarDays(TODAY, 1),
    siteIds: siteId,
    uid: admin.uid,
    inviteId: invite.id,
  };
  const inputsByRoute = {
    'POST /auth/login': { email: admin.email },
    'GET /archive/vehicles/{vehicleId}': { vehicleId: archivedVehicleId },
    'POST /imports/vehicles/preview': { file: Buffer.from('Registration\nWR68NDA'), mapping: { registration: 0 } },
    'POST /imports/vehicles': { siteId, prepPlanId: null, isReady: false, vehicles: [buildStockVehicle('WR68NDA')] },
    'POST /media': { id: randomUUID(), kind: 'photo', file: photo },
    'POST /invites': { role: 'process_user', siteIds: [siteId], processIds: [scenario.getProcessId('Workshop')] },
  };

  function getInputs(route) {
    const inputs = { ...commonInputs, ...inputsByRoute[route.name] };
    const missingName = route.inputNames.find((name) => !(name in inputs));
    if (missingName) throw new Error(`createRouteScenario has no value for ${missingName} of ${route.name}`);
    return Object.fromEntries(route.inputNames.map((name) => [name, inputs[name]]));
  }

  return { ...scenario, invite, getInputs };
}
