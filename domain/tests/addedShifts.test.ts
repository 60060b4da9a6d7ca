import { randomUUID } from 'node:crypto';
import { beforeEach, expect, it } from 'vitest';
import { actions } from '../src';
import { createScenario } from './support/createScenario';

const PERIOD = { inAt: '2027-01-02T08:00:00.000Z', outAt: '2027-01-02T16:00:00.000Z' };

let scenario;
beforeEach(() => {
  scenario = createScenario();
});

const listShifts = () => [...scenario.getState().clockEntries.values()];

function addShift(fields = {}, member = scenario.manager) {
  const shift = { uid: scenario.valeter.uid, siteId: scenario.siteId, ...PERIOD, reason: 'No phone', ...fields };
  return scenario.attemptAction(member, actions.addShift(shift));
}

it('adds a closed shift for the named member, with its author and reason', () => {
  addShift();

  expect(listShifts()).toMatchObject([
    { uid: scenario.valeter.uid, ...PERIOD, corrections: [{ correctedBy: scenario.manager.uid, reason: 'No phone' }] },
  ]);
});

it('leaves the open shift of that member open', () => {
  scenario.performAction(scenario.valeter, actions.clockIn(scenario.siteId));

  addShift();

  expect(listShifts().map((shift) => shift.outAt)).toEqual([null, PERIOD.outAt]);
});

it('rejects a shift added by a process user', () => {
  expect(addShift({}, scenario.valeter)).toMatchObject({ code: 'forbidden' });
});

it.each([
  ['ends in the future', { outAt: '2027-02-01T16:00:00.000Z' }, 'invalid_operation'],
  ['ends before it starts', { outAt: '2027-01-02T07:00:00.000Z' }, 'invalid_operation'],
  ['names a uid outside the workspace', { uid: randomUUID() }, 'not_found'],
])('rejects a shift that %s', (_description, fields, code) => {
  expect(addShift(fields)).toMatchObject({ code });
});
