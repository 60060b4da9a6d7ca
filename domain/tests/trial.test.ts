import { expect, it } from 'vitest';
import { actions, countTrialDaysLeft, getTrialPhase, isWriteAccepted } from '../src';
import { createScenario } from './support/createScenario';

const TRIAL = { status: 'trial', trialEndsAt: '2027-01-18T08:00:00.000Z' };
const TRIAL_MINUTES = 14 * 24 * 60;

it.each([
  ['2027-01-04T08:00:00.001Z', 14],
  ['2027-01-18T07:59:59.999Z', 1],
  ['2027-01-18T08:00:00.000Z', 0],
  ['2027-03-01T08:00:00.000Z', 0],
])('rounds the days left at %s up to %i', (now, expectedDayCount) => {
  expect(countTrialDaysLeft(TRIAL, now)).toBe(expectedDayCount);
});

it.each([
  ['2027-01-15T07:59:59.999Z', 'running'],
  ['2027-01-15T08:00:00.000Z', 'ending'],
  ['2027-01-18T08:00:00.000Z', 'ended'],
])('reports the phase at %s as %s', (now, expectedPhase) => {
  expect(getTrialPhase(TRIAL, now)).toBe(expectedPhase);
});

it('never expires an activated workspace', () => {
  expect(isWriteAccepted({ ...TRIAL, status: 'active' }, '2030-01-01T00:00:00.000Z', '2030-01-01T00:00:00.000Z')).toBe(
    true,
  );
});

it.each([
  ['2027-01-25T08:00:00.000Z', true],
  ['2027-01-25T08:00:00.001Z', false],
])('decides on work created before expiry and received at %s: %s', (now, isExpectedAccepted) => {
  expect(isWriteAccepted(TRIAL, '2027-01-18T07:00:00.000Z', now)).toBe(isExpectedAccepted);
});

it('rejects an edit made after expiry', () => {
  const scenario = createScenario();
  const vehicle = scenario.checkIn();

  scenario.advanceMinutes(TRIAL_MINUTES);

  expect(scenario.attemptAction(scenario.admin, actions.updateVehicle(vehicle.id, { stockNo: 'U1' }))).toMatchObject({
    code: 'read_only',
  });
});

it('lets a member stop a timer and clock out after expiry', () => {
  const scenario = createScenario();
  scenario.advanceMinutes(TRIAL_MINUTES - 30);
  scenario.performAction(scenario.valeter, actions.clockIn(scenario.siteId));
  scenario.performAction(scenario.valeter, actions.startJob(scenario.checkIn({ processes: ['Valet'] }).jobs[0]));
  const [entryId] = scenario.getState().clockEntries.keys();

  scenario.advanceMinutes(60);

  expect(scenario.attemptAction(scenario.valeter, actions.clockOut(entryId))).toEqual({ ok: true });
});
