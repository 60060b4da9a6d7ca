import fc from 'fast-check';
import { expect, it, vi } from 'vitest';
import { callRoute, ROUTES } from './support/openApiRoutes';
import { createRouteScenario, setUpRouteServer } from './support/routeScenario';

const MALFORMED_VALUES = [
  ...[undefined, null, true, -1, 0.5, 2 ** 31, -1e300, [], [null], {}, { toString: null }],
  ...['', '\0', '\ud800', '%', "';--\\", '__proto__', 'x'.repeat(5000)],
  ...['0000-01-01', '9999-12-31', '0000-01-01T00:00:00Z', '9999-12-31T23:59:59-23:59'],
  ...fc.sample(fc.oneof(fc.jsonValue({ maxDepth: 2 }), fc.string({ unit: 'binary' })), { seed: 9, numRuns: 8 }),
];
const MALFORMED_BODIES = [
  ...['', '{', 'null', '[]', '\0', '['.repeat(50_000) + ']'.repeat(50_000)].map((text) => [text, 'application/json']),
  ['{}', 'application/json; charset=unknown'],
  ['text', 'text/plain'],
  ['', 'multipart/form-data'],
  ['--a--', 'multipart/form-data; boundary=a'],
  ['--a\r\nContent-Disposition: form-data; name="file"; filename="a"\r\n\r\n', 'multipart/form-data; boundary=a'],
];
const INTERNAL_DETAIL_PATTERN = /node_modules|\.ts:\d+|prepline-media|workspace_id|\$argon2/;

const server = await setUpRouteServer();
const sharedScenario = await createRouteScenario(server);

// A test sends up to several hundred requests.
vi.setConfig({ testTimeout: 180_000 });

/** Keeps most of a valid string, so that the variant passes a check of its prefix or format. */
function listStringVariants(text) {
  return [`${text}\0`, `${text}\ud800`, text.slice(0, -1), text.replace(/\d+/, '0000'), text.toUpperCase()].filter(
    (variant) => variant !== text,
  );
}

/** Copies of `value` that each have one malformed member, at any depth. */
function listMutations(value) {
  if (typeof value === 'string') return listStringVariants(value);
  if (Buffer.isBuffer(value)) return [Buffer.alloc(0), Buffer.alloc(64), value.subarray(0, value.length / 2)];
  return Object.entries(value ?? {}).flatMap(([key, member]) =>
    [...MALFORMED_VALUES, ...listMutations(member)].map((replacement) =>
      Array.isArray(value) ? value.with(key, replacement) : { ...value, [key]: replacement },
    ),
  );
}

async function expectHandled({ admin }, route, inputs, body) {
  // A rate limit or a revoked session would keep the input from reaching the route's code.
  await server.executeSql('DELETE FROM rate_limits');
  const { status, text } = await callRoute(server, route, admin.accessToken, inputs, body);
  const description = body?.type ?? JSON.stringify({ ...inputs, file: inputs.file?.length }).slice(0, 800);
  expect(text, description).not.toMatch(/"(unauthenticated|rate_limited)"/);

  expect.soft(status, description).toBeLessThan(500);
  expect.soft(text, description).not.toMatch(INTERNAL_DETAIL_PATTERN);
}

it.each(ROUTES.filter((route) => route.inputNames.length > 0))('$name handles each malformed input', async (route) => {
  // Some variants are valid passwords, so after a password change a later route could delete the workspace.
  const scenario = route.inputNames.includes('newPassword') ? await createRouteScenario(server) : sharedScenario;

  for (const inputs of listMutations(scenario.getInputs(route))) await expectHandled(scenario, route, inputs);
});

it.each(ROUTES.filter((route) => route.mediaType))('$name handles a malformed body', async (route) => {
  for (const [text, type] of MALFORMED_BODIES)
    await expectHandled(sharedScenario, route, sharedScenario.getInputs(route), new Blob([text], { type }));
});

it.each(ROUTES.filter((route) => route.queryNames.includes('endDate')))(
  '$name handles extreme periods',
  async (route) => {
    for (const date of ['0000-01-01', '0001-01-01', '9999-12-31'])
      await expectHandled(sharedScenario, route, {
        ...sharedScenario.getInputs(route),
        startDate: date,
        endDate: date,
      });
  },
);
