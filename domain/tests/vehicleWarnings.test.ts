import { expect, it } from 'vitest';
import { actions, hasOutstandingRecall, isMileageBelowLastTest, isTestExpiringSoon } from '../src';
import { createScenario } from './support/createScenario';

it.each([
  ['2027-07-08', '2027-01-09', true],
  ['2027-07-09', '2027-01-09', false],
  ['2027-02-28', '2026-08-31', false],
])('isTestExpiringSoon for expiry %s on %s is %s', (testExpiry, today, expected) => {
  expect(isTestExpiringSoon(testExpiry, today)).toBe(expected);
});

it.each([
  [38_411, 38_412, true],
  [0, 38_412, true],
  [38_412, 38_412, false],
  [null, 38_412, false],
  [100, null, false],
])('isMileageBelowLastTest for %s against %s is %s', (mileage, lastTestMileage, expected) => {
  expect(isMileageBelowLastTest({ mileage, lastTestMileage })).toBe(expected);
});

it('keeps a recall outstanding when the vehicle becomes ready', () => {
  const scenario = createScenario();
  const vehicle = scenario.checkIn({ recallStatus: 'outstanding' });

  scenario.performAction(scenario.manager, actions.markVehicleComplete(vehicle.id));

  expect(hasOutstandingRecall(scenario.getVehicle(vehicle))).toBe(true);
});

it.each([
  ['manager', false],
  ['valeter', true],
])('after a %s attempts to resolve a recall, hasOutstandingRecall is %s', (memberName, expected) => {
  const scenario = createScenario();
  const vehicle = scenario.checkIn({ recallStatus: 'outstanding', processes: ['Valet'] });

  scenario.attemptAction(scenario[memberName], actions.updateVehicle(vehicle.id, { isRecallResolved: true }));

  expect(hasOutstandingRecall(scenario.getVehicle(vehicle))).toBe(expected);
});
