import { randomUUID } from 'node:crypto';
import { beforeEach, expect, it } from 'vitest';
import { actions, applyLookupResult } from '../src';
import { createScenario, START_TIME } from './support/createScenario';

let scenario;
beforeEach(() => {
  scenario = createScenario();
});

const attemptCheckIn = (registration) =>
  scenario.attemptAction(
    scenario.manager,
    actions.checkInVehicle(randomUUID(), { registration, siteId: scenario.siteId }),
  );

it.for(['ab12 cde', 'AB12-CDE', ' ab.12.cde '])('normalises the registration "%s"', (registration) => {
  expect(scenario.checkIn({ registration }).registration).toBe('AB12CDE');
});

it.for(['A', 'ABCDEFGH1', 'AB12/CDE', ''])('rejects the registration "%s"', (registration) => {
  expect(attemptCheckIn(registration)).toMatchObject({ code: 'invalid_operation' });
});

it('rejects an active registration with the id of its vehicle', () => {
  const { id } = scenario.checkIn();

  expect(attemptCheckIn('AB12CDE')).toMatchObject({ code: 'duplicate_registration', existingId: id });
});

it('rejects an edit to a registration that another active vehicle has', () => {
  scenario.checkIn();
  const { id } = scenario.checkIn({ registration: 'YK71RTO' });

  expect(
    scenario.attemptAction(scenario.manager, actions.updateVehicle(id, { registration: 'AB12CDE' })),
  ).toMatchObject({
    code: 'duplicate_registration',
  });
});

it('checks a returning car in as a new record', () => {
  scenario.performAction(scenario.manager, actions.archiveVehicle(scenario.checkIn().id));

  expect(attemptCheckIn('AB12CDE')).toEqual({ ok: true });
});

it('refuses to edit an archived vehicle', () => {
  const { id } = scenario.checkIn();
  scenario.performAction(scenario.manager, actions.archiveVehicle(id));

  expect(scenario.attemptAction(scenario.manager, actions.updateVehicle(id, { stockNo: 'U1' }))).toMatchObject({
    code: 'vehicle_archived',
  });
});

it('restores a vehicle to its derived status', () => {
  const vehicle = scenario.checkIn({ processes: ['Valet'] });
  scenario.performAction(scenario.manager, actions.archiveVehicle(vehicle.id));

  scenario.performAction(scenario.manager, actions.restoreVehicle(vehicle.id));

  expect(scenario.getVehicle(vehicle).status).toBe('in_prep');
});

it('returns a ready vehicle to preparation when a job is added', () => {
  const vehicle = scenario.checkIn({ processes: ['Valet'] });
  scenario.performAction(scenario.manager, actions.completeJob(vehicle.jobs[0]));

  scenario.addJob(vehicle, 'Bodyshop');

  expect(scenario.getVehicle(vehicle).status).toBe('in_prep');
});

it('keeps the first time that a vehicle became ready', () => {
  const vehicle = scenario.checkIn({ processes: ['Valet'] });
  scenario.performAction(scenario.manager, actions.completeJob(vehicle.jobs[0]));
  scenario.advanceMinutes(60);

  scenario.performAction(
    scenario.manager,
    actions.completeJob(scenario.addJob(vehicle, 'Valet', { state: 'requested' })),
  );

  expect(scenario.getVehicle(vehicle)).toMatchObject({ status: 'ready', completedAt: START_TIME });
});

it('requires a reason to mark a vehicle with open jobs complete', () => {
  const { id } = scenario.checkIn({ processes: ['Valet'] });

  expect(scenario.attemptAction(scenario.manager, actions.markVehicleComplete(id))).toMatchObject({
    code: 'reason_required',
  });
});

it('closes all open work when a vehicle is marked complete', () => {
  const vehicle = scenario.checkIn({ processes: ['Valet'] });
  scenario.performAction(scenario.valeter, actions.clockIn(scenario.siteId));
  scenario.performAction(scenario.valeter, actions.startJob(vehicle.jobs[0]));
  const now = scenario.advanceMinutes(5);

  scenario.performAction(scenario.manager, actions.markVehicleComplete(vehicle.id, 'Sold as seen'));

  expect(scenario.getVehicle(vehicle)).toMatchObject({
    status: 'ready',
    processes: [{ state: 'done' }],
    jobs: [{ cancelledAt: now }],
    timeEntries: [{ end: now }],
  });
});

it('gives a tie between two edits to the one applied later', () => {
  const vehicle = scenario.checkIn();

  scenario.performAction(scenario.admin, actions.updateVehicle(vehicle.id, { stockNo: 'FIRST' }));
  scenario.performAction(scenario.manager, actions.updateVehicle(vehicle.id, { stockNo: 'SECOND' }));

  expect(scenario.getVehicle(vehicle).stockNo).toBe('SECOND');
});

it('caps an edit from the future at the present', () => {
  const vehicle = scenario.checkIn();
  scenario.performAction(
    scenario.admin,
    actions.updateVehicle(vehicle.id, { stockNo: 'FUTURE' }),
    '2030-01-01T00:00:00.000Z',
  );
  scenario.advanceMinutes(1);

  scenario.performAction(scenario.manager, actions.updateVehicle(vehicle.id, { stockNo: 'PRESENT' }));

  expect(scenario.getVehicle(vehicle).stockNo).toBe('PRESENT');
});

it('fills only empty fields from a look-up', () => {
  const vehicle = scenario.checkIn({ lookupPending: true, colour: 'Midnight blue' });

  expect(applyLookupResult(vehicle, { make: 'FORD', colour: 'BLUE' })).toMatchObject({
    make: 'FORD',
    colour: 'Midnight blue',
    lookupPending: false,
  });
});

it('leaves a field that a user cleared empty after a look-up', () => {
  const vehicle = scenario.checkIn({ lookupPending: true, colour: 'Red' });
  scenario.performAction(scenario.manager, actions.updateVehicle(vehicle.id, { colour: '' }));

  expect(applyLookupResult(scenario.getVehicle(vehicle), { colour: 'BLUE' }).colour).toBeNull();
});

it('clears lookupPending when the registration is unknown', () => {
  expect(applyLookupResult(scenario.checkIn({ lookupPending: true }), null).lookupPending).toBe(false);
});

it('warns again when the look-up after a test pass finds a new recall', () => {
  const vehicle = scenario.checkIn({ processes: ['MOT'], recallStatus: 'repaired', isRecallResolved: true });
  scenario.performAction(scenario.manager, actions.completeJob(vehicle.jobs[0], 'pass'));

  expect(applyLookupResult(scenario.getVehicle(vehicle), { recallStatus: 'outstanding' }).isRecallResolved).toBe(false);
});
