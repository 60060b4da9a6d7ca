import { beforeEach, expect, it } from 'vitest';
import { actions } from '../src';
import { createScenario, START_TIME } from './support/createScenario';

let scenario;
beforeEach(() => {
  scenario = createScenario();
});

const updateWorkspace = (fields, createdAt?) =>
  scenario.attemptAction(scenario.admin, actions.updateWorkspace(fields), createdAt);

it('lets an admin edit the workspace', () => {
  const fields = { name: 'South Motors', timeZone: 'Europe/Dublin', targetDays: 7, autoArchiveDays: 30 };

  updateWorkspace(fields);

  expect(scenario.getState().workspace).toMatchObject(fields);
});

it('refuses a manager', () => {
  expect(scenario.attemptAction(scenario.manager, actions.updateWorkspace({ targetDays: 7 }))).toMatchObject({
    code: 'forbidden',
  });
});

it.each([
  { name: ' ' },
  { timeZone: 'Europe/Leeds' },
  { targetDays: 0 },
  { autoArchiveDays: 3651 },
  { status: 'active' },
  { trialEndsAt: '2099-01-01T00:00:00.000Z' },
])('refuses %o', (fields) => {
  expect(updateWorkspace(fields)).toMatchObject({ code: 'invalid_operation' });
});

it('merges an older offline edit field by field', () => {
  scenario.advanceMinutes(10);
  updateWorkspace({ name: 'Later name' });

  updateWorkspace({ name: 'Earlier name', targetDays: 9 }, START_TIME);

  expect(scenario.getState().workspace).toMatchObject({ name: 'Later name', targetDays: 9 });
});
