import { randomUUID } from 'node:crypto';
import { actions, applyOperations, createOperations } from '@prepline/domain';
import fc from 'fast-check';
import { expect, it } from 'vitest';
import { diffRecords } from '@/lib/diffRecords';
import { mergePageIntoView } from '@/services/sync/mergePageIntoView';
import { createScenario } from '../../domain/tests/support/createScenario';
import { applyEdits, editArbitrary, SEED } from './support/randomEdits';

const RUN_COUNT = Number(process.env.MERGE_COUNT ?? 2000);

const caseArbitrary = fc.record({
  confirmedEdits: fc.array(editArbitrary, { maxLength: 15 }),
  waitingEdits: fc.array(editArbitrary, { minLength: 1, maxLength: 10, size: 'max' }),
  pulledEdits: fc.array(editArbitrary, { minLength: 1, maxLength: 2 }),
  isOwnAccount: fc.boolean(),
});

/** Archived vehicles leave the phone with the page that archives them. */
function omitArchivedVehicles(state) {
  return { ...state, vehicles: new Map([...state.vehicles].filter(([, { status }]) => status !== 'archived')) };
}

it('merges a page into the view exactly as a replay of every waiting operation would', () => {
  const scenario = createScenario();
  for (const registration of ['AB12CDE', 'YK71RTO', 'LM22HWP'])
    scenario.checkIn({ registration, processes: ['MOT', 'Valet'], mode: 'active' });
  const context = { uid: scenario.admin.uid, now: scenario.getNow() };

  const property = fc.property(caseArbitrary, ({ confirmedEdits, waitingEdits, pulledEdits, isOwnAccount }) => {
    const previous = omitArchivedVehicles(applyEdits(scenario.getState(), confirmedEdits, context).state);
    const { state: view, operations } = applyEdits(previous, waitingEdits, context);
    const pulledContext = isOwnAccount ? context : { ...context, uid: scenario.manager.uid };
    const confirmed = omitArchivedVehicles(applyEdits(previous, pulledEdits, pulledContext).state);
    const { added, removed } = diffRecords(previous.vehicles, confirmed.vehicles);
    const changedVehicleIds = [...added, ...removed].map(({ id }) => id);

    const mergedView = mergePageIntoView(view, { changedVehicleIds, previous, confirmed, operations }, context);

    expect(mergedView).toEqual(applyOperations(confirmed, operations, context).state);
  });
  fc.assert(property, { seed: SEED, numRuns: RUN_COUNT });
});

it('keeps the identity of an edited vehicle that pulled settings do not affect', () => {
  const scenario = createScenario();
  const { id } = scenario.checkIn();
  const context = { uid: scenario.admin.uid, now: scenario.getNow() };
  const previous = scenario.getState();
  const action = actions.updateVehicle(id, { mileage: 30_000 });
  const operations = createOperations(action, { ...context, state: previous, createId: randomUUID });
  const view = applyOperations(previous, operations, context).state;
  scenario.performAction(scenario.admin, actions.updateMember(scenario.manager.uid, { displayName: 'Mark Reid' }));
  const merge = { changedVehicleIds: [], previous, confirmed: scenario.getState(), operations };

  const mergedView = mergePageIntoView(view, merge, context);

  expect(mergedView.vehicles.get(id)).toBe(view.vehicles.get(id));
});
