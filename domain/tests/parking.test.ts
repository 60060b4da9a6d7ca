import { randomUUID } from 'node:crypto';
import { beforeEach, expect, it } from 'vitest';
import { actions, findCurrentParkingFix } from '../src';
import { buildRawAction, createScenario, START_TIME } from './support/createScenario';

const POSITION = { lat: 53.7797, lng: -1.5725, accuracyM: 4 };

let scenario, vehicle;
beforeEach(() => {
  scenario = createScenario();
  vehicle = scenario.checkIn({ processes: ['Valet'] });
});

const recordParking = (input, createdAt?) =>
  scenario.attemptAction(scenario.valeter, actions.recordParking(vehicle.id, input), createdAt);
const getCurrentFix = () => findCurrentParkingFix(scenario.getVehicle(vehicle));

it('records who parked the vehicle, where and when', () => {
  recordParking({ ...POSITION, bayNote: ' Row C, 14 ' });

  expect(getCurrentFix()).toMatchObject({
    ...POSITION,
    bayNote: 'Row C, 14',
    recordedBy: scenario.valeter.uid,
    recordedAt: START_TIME,
  });
});

it('accepts a bay note without a position', () => {
  recordParking({ bayNote: 'Showroom' });

  expect(getCurrentFix()).toMatchObject({ lat: null, lng: null, accuracyM: null, bayNote: 'Showroom' });
});

it('accepts a position on the Greenwich meridian', () => {
  recordParking({ lat: 51.4779, lng: 0 });

  expect(getCurrentFix()).toMatchObject({ lat: 51.4779, lng: 0 });
});

it.each([
  ['a blank bay note alone', { bayNote: '  ' }],
  ['a latitude without a longitude', { lat: 53.7, bayNote: 'Row A' }],
  ['a latitude beyond the pole', { lat: 91, lng: 0 }],
  ['a negative accuracy', { ...POSITION, accuracyM: -1 }],
  ['a client-supplied recordedBy', { ...POSITION, recordedBy: randomUUID() }],
])('rejects %s', (_description, input) => {
  expect(recordParking(input)).toMatchObject({ ok: false, code: 'invalid_operation' });
});

it('keeps the later fix when an earlier one syncs after it', () => {
  scenario.advanceMinutes(30);
  recordParking({ bayNote: 'Forecourt' });

  recordParking({ bayNote: 'Wash bay' }, START_TIME);

  expect(getCurrentFix().bayNote).toBe('Forecourt');
});

it('stores a replayed fix once', () => {
  const action = buildRawAction('set', `vehicles/${vehicle.id}/parking-fixes/${randomUUID()}`, POSITION);

  scenario.performAction(scenario.valeter, action);
  scenario.performAction(scenario.valeter, action);

  expect(scenario.getVehicle(vehicle).parkingFixes).toHaveLength(1);
});

it('has no current fix after a move to another site', () => {
  const siteId = randomUUID();
  recordParking(POSITION);
  scenario.performAction(
    scenario.admin,
    actions.createSetting('sites', siteId, { name: 'York', lat: null, lng: null }),
  );

  scenario.performAction(scenario.admin, actions.updateVehicle(vehicle.id, { siteId }));

  expect(getCurrentFix()).toBeUndefined();
});

it('rejects a fix from a member who cannot see the vehicle', () => {
  const result = scenario.attemptAction(scenario.bodyTechnician, actions.recordParking(vehicle.id, POSITION));

  expect(result).toMatchObject({ ok: false, code: 'forbidden' });
});

it('rejects a fix for an archived vehicle', () => {
  scenario.performAction(scenario.admin, actions.archiveVehicle(vehicle.id));

  expect(recordParking(POSITION)).toMatchObject({ ok: false, code: 'vehicle_archived' });
});
