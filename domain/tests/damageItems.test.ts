import { randomUUID } from 'node:crypto';
import { beforeEach, describe, expect, it } from 'vitest';
import { actions, combineActions } from '../src';
import { createScenario, START_TIME } from './support/createScenario';

const ITEM_ID = randomUUID();
const SCRATCH = { area: 'rear_bumper', damageType: 'scratch', severity: 'minor', repairType: 'scratch' };

let scenario;
let vehicle;
beforeEach(() => {
  scenario = createScenario();
  vehicle = scenario.checkIn({ processes: ['Valet'] });
});

const reportDraft = (fields = {}) => actions.reportDamage(vehicle.id, ITEM_ID, { source: 'manual', ...fields });
const updateItem = (fields) => actions.updateDamage(vehicle.id, ITEM_ID, fields);
const confirmDraft = (fields = {}) => updateItem({ ...SCRATCH, ...fields, isConfirmed: true });
const discardDraft = () => actions.discardDamageDraft(vehicle.id, ITEM_ID);
const getItem = () => scenario.getVehicle(vehicle).damageItems[0];
const listDamageJobs = () => scenario.getVehicle(vehicle).jobs.filter((job) => job.damageItemId !== null);

describe('reporting', () => {
  it.each([
    ['voice', 'queued'],
    ['video', 'queued'],
    ['photo', 'done'],
    ['manual', 'done'],
  ])('gives a %s draft the aiStatus %s', (source, expectedStatus) => {
    scenario.performAction(scenario.manager, reportDraft({ source }));

    expect(getItem().aiStatus).toBe(expectedStatus);
  });

  it("creates no job for a process user's report", () => {
    scenario.performAction(scenario.valeter, reportDraft(SCRATCH));

    expect(listDamageJobs()).toEqual([]);
  });

  it('creates the job at once for an item that is reported as confirmed', () => {
    scenario.performAction(scenario.manager, reportDraft({ ...SCRATCH, isConfirmed: true }));

    expect(listDamageJobs()).toMatchObject([{ id: ITEM_ID, state: 'planned' }]);
  });

  it('ignores a second report with the same id', () => {
    scenario.performAction(
      scenario.manager,
      combineActions(reportDraft({ transcript: 'first' }), reportDraft({ transcript: 'second' })),
    );

    expect(scenario.getVehicle(vehicle).damageItems).toMatchObject([{ transcript: 'first' }]);
  });

  it("rejects a report on a vehicle outside the member's scope", () => {
    expect(scenario.attemptAction(scenario.bodyTechnician, reportDraft())).toMatchObject({ code: 'forbidden' });
  });

  it.each([
    ['panelCount 7', { panelCount: 7 }],
    ['an unknown area', { area: 'sidecar' }],
    ['12 media ids', { mediaIds: Array.from({ length: 12 }, () => randomUUID()) }],
    ['a client-supplied aiStatus', { aiStatus: 'done' }],
  ])('rejects %s', (_description, fields) => {
    expect(scenario.attemptAction(scenario.manager, reportDraft(fields))).toMatchObject({ code: 'invalid_operation' });
  });
});

describe("a process user's draft", () => {
  beforeEach(() => scenario.performAction(scenario.valeter, reportDraft()));

  it("becomes a planned job with the item's id in the routed process", () => {
    scenario.performAction(scenario.manager, confirmDraft());

    expect(listDamageJobs()).toMatchObject([
      { id: ITEM_ID, title: 'Rear bumper scratch', state: 'planned', processId: scenario.getProcessId('Smart repair') },
    ]);
  });

  it('is priced per panel', () => {
    scenario.performAction(scenario.manager, confirmDraft({ panelCount: 2 }));

    expect(listDamageJobs()).toMatchObject([{ estimatePence: 9000, labourMinutes: 60 }]);
  });

  it('goes to the first process, flagged, when its repair type has no routing rule', () => {
    scenario.performAction(scenario.manager, confirmDraft({ repairType: 'vinyl wrap' }));

    expect(listDamageJobs()).toMatchObject([
      { processId: scenario.getProcessId('Workshop'), needsRoutingReview: true },
    ]);
  });

  it('is marked unpriced when its repair type has no price', () => {
    scenario.performAction(scenario.manager, confirmDraft({ repairType: 'vinyl wrap' }));

    expect(listDamageJobs()).toMatchObject([{ estimatePence: 0, isPriceMissing: true }]);
  });

  it('cannot be confirmed by its author', () => {
    expect(scenario.attemptAction(scenario.valeter, confirmDraft())).toMatchObject({ code: 'forbidden' });
  });

  it('cannot be confirmed without a severity', () => {
    expect(scenario.attemptAction(scenario.manager, confirmDraft({ severity: null }))).toMatchObject({
      code: 'invalid_operation',
    });
  });

  it('cannot be edited by another process user', () => {
    expect(scenario.attemptAction(scenario.secondValeter, updateItem({ transcript: 'dent' }))).toMatchObject({
      code: 'forbidden',
    });
  });

  it('keeps the later of two edits that arrive out of order', () => {
    scenario.advanceMinutes(5);
    scenario.performAction(scenario.manager, updateItem({ transcript: 'later' }));

    scenario.performAction(scenario.valeter, updateItem({ transcript: 'earlier' }), START_TIME);

    expect(getItem().transcript).toBe('later');
  });

  it('keeps the first job when two managers confirm it', () => {
    scenario.performAction(scenario.manager, confirmDraft());

    scenario.performAction(scenario.admin, confirmDraft({ panelCount: 3 }));

    expect(listDamageJobs()).toMatchObject([{ estimatePence: 4500 }]);
  });

  it('accepts only media changes once confirmed', () => {
    const addedMediaId = randomUUID();
    scenario.performAction(scenario.manager, confirmDraft());

    scenario.performAction(scenario.manager, updateItem({ area: 'roof', addedMediaId }));

    expect(getItem()).toMatchObject({ area: 'rear_bumper', mediaIds: [addedMediaId] });
  });

  it('keeps a photo that was added offline before a later one', () => {
    const [laterId, earlierId] = [randomUUID(), randomUUID()];
    scenario.advanceMinutes(5);
    scenario.performAction(scenario.manager, updateItem({ addedMediaId: laterId }));

    scenario.performAction(scenario.valeter, updateItem({ addedMediaId: earlierId }), START_TIME);

    expect(getItem().mediaIds).toEqual([laterId, earlierId]);
  });

  it('rejects a twelfth media id', () => {
    const outcomes = Array.from({ length: 12 }, () =>
      scenario.attemptAction(scenario.valeter, updateItem({ addedMediaId: randomUUID() })),
    );

    expect(outcomes.slice(-2)).toMatchObject([{ ok: true }, { code: 'invalid_operation' }]);
  });

  it('can be discarded by its author', () => {
    scenario.performAction(scenario.valeter, discardDraft());

    expect(getItem().discardedAt).toBe(START_TIME);
  });

  it('is confirmed even when a discard arrives first', () => {
    scenario.performAction(scenario.valeter, discardDraft());

    scenario.performAction(scenario.manager, confirmDraft());

    expect(getItem()).toMatchObject({ confirmedAt: START_TIME, discardedAt: null });
  });

  it('cannot be discarded once confirmed', () => {
    scenario.performAction(scenario.manager, confirmDraft());

    expect(scenario.attemptAction(scenario.valeter, discardDraft())).toMatchObject({ code: 'superseded' });
  });
});
