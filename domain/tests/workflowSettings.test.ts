import { randomUUID } from 'node:crypto';
import { beforeEach, describe, expect, it } from 'vitest';
import { actions, countMissingPrices, findArchiveBlockers, findPriceEntry, findRoutingRule, routeRepair } from '../src';
import { createScenario } from './support/createScenario';

let scenario;
beforeEach(() => {
  scenario = createScenario();
});

const getSettings = () => scenario.getState().settings;
const getId = (collection, name) => getSettings()[collection].find((record) => record.name === name).id;
const attemptAction = (action) => scenario.attemptAction(scenario.admin, action);
const performAction = (action) => scenario.performAction(scenario.admin, action);
const updateProcess = (name, fields) => actions.updateSetting('processes', scenario.getProcessId(name), fields);

function copyFirstRecord(collection, overrides = {}) {
  const { id, workspaceId, fieldUpdatedAt, ...fields } = getSettings()[collection][0];
  return actions.createSetting(collection, randomUUID(), { ...fields, ...overrides });
}

const DELETABLE_COLLECTIONS = ['jobTemplates', 'repairTypes', 'routingRules', 'priceEntries', 'prepPlans'];
const COLLECTIONS = ['sites', 'processes', ...DELETABLE_COLLECTIONS];

describe('a manager', () => {
  const getCode = (action) => scenario.attemptAction(scenario.manager, action).code;

  it.each(COLLECTIONS)('cannot create %s', (collection) => {
    expect(getCode(copyFirstRecord(collection))).toBe('forbidden');
  });

  it.each(COLLECTIONS)('cannot update %s', (collection) => {
    expect(getCode(actions.updateSetting(collection, getSettings()[collection][0].id, {}))).toBe('forbidden');
  });

  it.each(DELETABLE_COLLECTIONS)('cannot delete %s', (collection) => {
    expect(getCode(actions.deleteSetting(collection, getSettings()[collection][0].id))).toBe('forbidden');
  });

  it('cannot choose the default prep plan', () => {
    expect(getCode(actions.updateWorkspace({ defaultPrepPlanId: getId('prepPlans', 'Trade') }))).toBe('forbidden');
  });

  it('cannot change a member', () => {
    expect(getCode(actions.updateMember(scenario.valeter.uid, { role: 'manager' }))).toBe('forbidden');
  });
});

it.each(COLLECTIONS)('refuses a duplicate in %s', (collection) => {
  expect(attemptAction(copyFirstRecord(collection)).code).toBe('duplicate_setting');
});

describe('archiving a process', () => {
  const archiveProcess = (name) => updateProcess(name, { archived: true });

  it('is refused while it has routing rules', () => {
    expect(attemptAction(archiveProcess('Valet')).code).toBe('process_in_use');
  });

  it('is refused while it has an open job', () => {
    scenario.checkIn({ processes: ['MOT'] });

    expect(attemptAction(archiveProcess('MOT')).code).toBe('process_in_use');
  });

  it('is refused for the last process', () => {
    for (const rule of getSettings().routingRules) performAction(actions.deleteSetting('routingRules', rule.id));
    for (const name of ['Workshop', 'MOT', 'Bodyshop', 'Smart repair']) performAction(archiveProcess(name));

    expect(attemptAction(archiveProcess('Valet')).code).toBe('last_process');
  });

  it('lists its blockers', () => {
    const vehicle = scenario.checkIn({ processes: ['MOT', 'Valet'] });

    expect(findArchiveBlockers(getSettings(), [vehicle], scenario.getProcessId('Valet'))).toEqual({
      isLastProcess: false,
      openJobCount: 1,
      routedRepairTypes: ['deep clean'],
    });
  });

  it('advances the vehicles that were in it', () => {
    const vehicle = scenario.checkIn({ processes: ['MOT', 'Valet'], mode: 'pending' });
    performAction(actions.cancelJob(vehicle.jobs[0]));

    performAction(archiveProcess('MOT'));

    expect(scenario.getProcessStates(vehicle)).toEqual({ Valet: 'active' });
  });

  it('cannot be reversed while another process has its name', () => {
    performAction(archiveProcess('MOT'));
    performAction(copyFirstRecord('processes', { name: 'mot' }));

    expect(attemptAction(updateProcess('MOT', { archived: false })).code).toBe('duplicate_setting');
  });

  it('stops new routing rules to it', () => {
    performAction(archiveProcess('MOT'));

    expect(
      attemptAction(copyFirstRecord('routingRules', { repairType: 'brakes', processId: scenario.getProcessId('MOT') }))
        .code,
    ).toBe('not_found');
  });
});

describe('prices', () => {
  const findScratchPrice = () => findPriceEntry(getSettings(), 'scratch', 'minor');

  it('clears isExample on an update', () => {
    performAction(actions.updateSetting('priceEntries', findScratchPrice().id, { amountPence: 5000 }));

    expect(findScratchPrice()).toMatchObject({ amountPence: 5000, isExample: false });
  });

  it.each([{ amountPence: -1 }, { amountPence: 45.5 }, { panelCount: 7 }])('refuses %o', (fields) => {
    expect(attemptAction(actions.updateSetting('priceEntries', findScratchPrice().id, fields)).code).toBe(
      'invalid_operation',
    );
  });

  it('counts three missing prices for a new repair type', () => {
    performAction(copyFirstRecord('repairTypes', { name: 'wrap removal' }));

    expect(countMissingPrices(getSettings())).toBe(3);
  });
});

describe('a renamed repair type', () => {
  beforeEach(() =>
    performAction(actions.updateSetting('repairTypes', getId('repairTypes', 'scratch'), { name: 'Polish' })),
  );

  it('keeps its prices', () => {
    expect(findPriceEntry(getSettings(), 'polish', 'minor').amountPence).toBe(4500);
  });

  it('keeps its routing', () => {
    expect(routeRepair(getSettings(), 'polish').process.name).toBe('Smart repair');
  });
});

describe('a deleted repair type', () => {
  beforeEach(() => performAction(actions.deleteSetting('repairTypes', getId('repairTypes', 'scratch'))));

  it('loses its prices', () => {
    expect(findPriceEntry(getSettings(), 'scratch', 'minor')).toBeUndefined();
  });

  it('loses its routing', () => {
    expect(findRoutingRule(getSettings(), 'scratch')).toBeUndefined();
  });
});

describe('prep plans', () => {
  it('clears the default when that plan is deleted', () => {
    performAction(actions.updateWorkspace({ defaultPrepPlanId: getId('prepPlans', 'Trade') }));

    performAction(actions.deleteSetting('prepPlans', getId('prepPlans', 'Trade')));

    expect(scenario.getState().workspace.defaultPrepPlanId).toBeNull();
  });

  it('refuses an unknown process', () => {
    expect(attemptAction(copyFirstRecord('prepPlans', { name: 'Auction', processIds: [randomUUID()] })).code).toBe(
      'not_found',
    );
  });
});
