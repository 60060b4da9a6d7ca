import { describe, expect, it } from 'vitest';
import { ROUTER_FACTORIES } from '../../src/routers';
import { createDealership } from '../support/createDealership';
import { callRoute, ROUTES } from './support/openApiRoutes';
import { createRouteScenario, setUpRouteServer } from './support/routeScenario';

/** For a process user whose scope excludes the vehicles, a manager, the only admin, and another workspace's admin. */
const EXPECTED_STATUSES = {
  'POST /sync/push': [200, 200, 200, 200],
  'GET /sync/pull': [200, 200, 200, 200],
  'GET /events': [200, 200, 200, 200],
  'GET /lookup/vehicle': [403, 200, 200, 200],
  'POST /account/password': [204, 204, 204, 204],
  'POST /account/delete': [204, 204, 409, 409],
  'POST /workspace/delete': [403, 403, 204, 204],
  'GET /vehicles/{vehicleId}/activity': [404, 200, 200, 404],
  'GET /archive/vehicles': [200, 200, 200, 200],
  'GET /archive/vehicles/{vehicleId}': [404, 200, 200, 404],
  'GET /archive/time-entries': [200, 200, 200, 200],
  'POST /damage/analyse': [404, 200, 200, 404],
  'GET /exports/{name}.csv': [403, 200, 200, 200],
  'GET /exports/workspace.json': [403, 403, 200, 200],
  'POST /imports/vehicles/preview': [403, 200, 200, 200],
  'POST /imports/vehicles': [403, 200, 200, 404],
  'POST /media': [404, 200, 200, 404],
  'GET /media/{id}': [404, 200, 200, 404],
  'GET /media/{id}/thumbnail': [404, 200, 200, 404],
  'GET /reports/speed': [403, 200, 200, 200],
  'GET /reports/people': [403, 200, 200, 200],
  'GET /reports/jobs': [403, 200, 200, 200],
  'GET /reports/costs': [403, 200, 200, 200],
  'GET /invites': [403, 403, 200, 200],
  'POST /invites': [403, 403, 204, 422],
  'POST /invites/{inviteId}/resend': [403, 403, 204, 404],
  'DELETE /invites/{inviteId}': [403, 403, 204, 404],
};

const server = await setUpRouteServer();
const owner = await createRouteScenario(server);
const PRIVATE_VALUES = ['AB12', 'YK71', owner.workspaceId, owner.admin.uid, owner.admin.email, owner.invite.email];

async function getOwnerRecords() {
  const { body } = await owner.admin.request('GET', '/exports/workspace.json');
  return { ...body, exportedAt: null, ...(await owner.admin.request('GET', '/invites')).body };
}

it('describes every mounted route in openapi.json', () => {
  const mountedNames = ROUTER_FACTORIES.flatMap((createRouter) => createRouter(server.dependencies).stack).map(
    ({ route }) => `${route.stack[0].method.toUpperCase()} ${route.path.replace(/:(\w+)/g, '{$1}')}`,
  );

  expect(ROUTES.map((route) => route.name).sort()).toEqual(mountedNames.sort());
});

it('has public routes only under /auth and /health', () => {
  const prefixes = ROUTES.filter((route) => route.isPublic).map((route) => route.path.split('/')[1]);

  expect(new Set(prefixes)).toEqual(new Set(['auth', 'health']));
});

describe.each(ROUTES.filter((route) => !route.isPublic))('$name', (route) => {
  it.each([
    ['no token', undefined],
    ['an unsigned token', owner.admin.accessToken.replace(/[^.]+$/, '')],
    ['a refresh token', owner.admin.refreshToken],
  ])('refuses a request with %s', async (_description, token) => {
    expect((await callRoute(server, route, token, owner.getInputs(route))).status).toBe(401);
  });

  it('answers each role as permitted', async () => {
    const { admin, addMember, getInputs } = await createRouteScenario(server);
    const members = await Promise.all([addMember('process_user', { processes: ['Workshop'] }), addMember('manager')]);
    const statuses = [];

    for (const { accessToken } of [...members, admin])
      statuses.push((await callRoute(server, route, accessToken, getInputs(route))).status);

    expect(statuses).toEqual(EXPECTED_STATUSES[route.name].slice(0, 3));
  });

  it("neither reveals nor changes another workspace's records", async () => {
    const { admin } = await createDealership(server);
    const records = await getOwnerRecords();

    const { status, text } = await callRoute(server, route, admin.accessToken, owner.getInputs(route));

    expect(status, text).toBe(EXPECTED_STATUSES[route.name][3]);
    expect(PRIVATE_VALUES.filter((value) => text.includes(value))).toEqual([]);
    expect(await getOwnerRecords()).toEqual(records);
  });
});
