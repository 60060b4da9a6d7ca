import { randomUUID } from 'node:crypto';
import { beforeEach, expect, it } from 'vitest';
import { actions } from '../src';
import { buildRawAction, createScenario } from './support/createScenario';

let scenario;
beforeEach(() => {
  scenario = createScenario();
});

const addSite = (member, name) =>
  scenario.attemptAction(member, buildRawAction('set', `sites/${randomUUID()}`, { name }));
const updateSite = (fields) =>
  scenario.attemptAction(scenario.admin, actions.updateSetting('sites', scenario.siteId, fields));

it('adds a site without a position', () => {
  addSite(scenario.admin, 'York');

  expect(scenario.getState().settings.sites).toMatchObject([{ name: 'Leeds' }, { name: 'York', lat: null, lng: null }]);
});

it('refuses a name that differs only in case', () => {
  expect(addSite(scenario.admin, 'LEEDS')).toMatchObject({ code: 'duplicate_setting', existingId: scenario.siteId });
});

it('refuses a manager', () => {
  expect(addSite(scenario.manager, 'York')).toMatchObject({ code: 'forbidden' });
});

it('stores a position', () => {
  updateSite({ lat: 53.8, lng: -1.55 });

  expect(scenario.getState().settings.sites).toMatchObject([{ name: 'Leeds', lat: 53.8, lng: -1.55 }]);
});

it('refuses a latitude above 90', () => {
  expect(updateSite({ lat: 91, lng: 0 })).toMatchObject({ code: 'invalid_operation' });
});

it('refuses to delete a site', () => {
  const outcome = scenario.attemptAction(scenario.admin, buildRawAction('delete', `sites/${scenario.siteId}`));

  expect(outcome).toMatchObject({ code: 'invalid_operation' });
});
