import { beforeEach, expect, it } from 'vitest';
import { actions } from '../src';
import { createScenario } from './support/createScenario';

let scenario, vehicle;
const getKeyHolderUid = () => scenario.getVehicle(vehicle).keyHolderUid;

beforeEach(() => {
  scenario = createScenario();
  vehicle = scenario.checkIn({ processes: ['Valet'] });
  scenario.performAction(scenario.valeter, actions.takeKeys(vehicle.id));
  scenario.advanceMinutes(10);
});

it('records the member who takes the keys', () => {
  expect(getKeyHolderUid()).toBe(scenario.valeter.uid);
});

it('transfers the keys without a return', () => {
  scenario.performAction(scenario.secondValeter, actions.takeKeys(vehicle.id));

  expect(getKeyHolderUid()).toBe(scenario.secondValeter.uid);
});

it('lets a colleague record the return', () => {
  scenario.performAction(scenario.secondValeter, actions.returnKeys(vehicle.id));

  expect(getKeyHolderUid()).toBeNull();
});

it('ignores an offline return that predates the current holder', () => {
  scenario.performAction(scenario.manager, actions.takeKeys(vehicle.id));

  scenario.performAction(scenario.valeter, actions.returnKeys(vehicle.id), '2027-01-04T08:05:00.000Z');

  expect(getKeyHolderUid()).toBe(scenario.manager.uid);
});

it('logs one event when the holder takes the keys twice', () => {
  scenario.performAction(scenario.valeter, actions.takeKeys(vehicle.id));

  expect(scenario.getVehicle(vehicle).activityEvents.filter(({ type }) => type === 'keys_taken')).toHaveLength(1);
});

it('forbids a member who cannot view the vehicle', () => {
  expect(scenario.attemptAction(scenario.bodyTechnician, actions.takeKeys(vehicle.id)).code).toBe('forbidden');
});
