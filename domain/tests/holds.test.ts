import { beforeEach, expect, it } from 'vitest';
import { actions, findOpenHold } from '../src';
import { createScenario, START_TIME } from './support/createScenario';

let scenario, vehicle, hold;
const getOpenHold = () => findOpenHold(scenario.getVehicle(vehicle));

beforeEach(() => {
  scenario = createScenario();
  vehicle = scenario.checkIn({ processes: ['Valet'] });
  scenario.performAction(
    scenario.manager,
    actions.startHold(vehicle.id, { reason: 'parts', note: 'Mirror on order', chaseDate: '2027-01-06' }),
  );
  hold = getOpenHold();
  scenario.advanceMinutes(30);
});

it('records the reason, note, chase date and author', () => {
  expect(hold).toMatchObject({
    reason: 'parts',
    note: 'Mirror on order',
    chaseDate: '2027-01-06',
    startedAt: START_TIME,
    startedBy: scenario.manager.uid,
  });
});

it('rejects a second open hold', () => {
  expect(scenario.attemptAction(scenario.admin, actions.startHold(vehicle.id, { reason: 'decision' }))).toMatchObject({
    code: 'already_on_hold',
    existingId: hold.id,
  });
});

it('edits only the given fields', () => {
  scenario.performAction(scenario.manager, actions.updateHold(vehicle.id, hold.id, { chaseDate: '2027-01-08' }));

  expect(getOpenHold()).toMatchObject({ note: 'Mirror on order', chaseDate: '2027-01-08' });
});

it('records the end time on release', () => {
  scenario.performAction(scenario.manager, actions.releaseHold(vehicle.id, hold.id));

  expect(scenario.getVehicle(vehicle).holds).toMatchObject([{ endedAt: '2027-01-04T08:30:00.000Z' }]);
});

it('keeps a newer hold open when an old release arrives again', () => {
  scenario.performAction(scenario.manager, actions.releaseHold(vehicle.id, hold.id));
  scenario.performAction(scenario.manager, actions.startHold(vehicle.id, { reason: 'decision' }));

  scenario.performAction(scenario.admin, actions.releaseHold(vehicle.id, hold.id));

  expect(getOpenHold().reason).toBe('decision');
});

it('ends the hold when the vehicle becomes ready', () => {
  scenario.performAction(scenario.manager, actions.completeJob(vehicle.jobs[0]));

  expect(getOpenHold()).toBeUndefined();
});

it('names no actor for a hold that ends because the vehicle is ready', () => {
  scenario.performAction(scenario.manager, actions.completeJob(vehicle.jobs[0]));

  expect(scenario.getVehicle(vehicle).activityEvents.find(({ type }) => type === 'hold_ended').actorUid).toBeNull();
});

it('ends the hold when the vehicle is archived', () => {
  scenario.performAction(scenario.manager, actions.archiveVehicle(vehicle.id));

  expect(getOpenHold()).toBeUndefined();
});

it.each([
  ['start', () => actions.startHold(vehicle.id, { reason: 'parts' })],
  ['edit', () => actions.updateHold(vehicle.id, hold.id, { note: null })],
  ['release', () => actions.releaseHold(vehicle.id, hold.id)],
])('forbids a process user to %s a hold', (_verb, createAction) => {
  expect(scenario.attemptAction(scenario.valeter, createAction()).code).toBe('forbidden');
});
