import { randomUUID } from 'node:crypto';
import { actions, applyOperations, createOperations, findOpenHold } from '@prepline/domain';
import fc from 'fast-check';
import { ACTION_BUILDERS, selectTargets } from './simulationActions';

export const SEED = Number(process.env.SEED ?? 20_270_109);

/** The simulation's actions, and the others that an incremental derivation depends on. */
const EDIT_BUILDERS = {
  ...ACTION_BUILDERS,
  restore: ({ vehicle }) => vehicle && actions.restoreVehicle(vehicle.id),
  sell: ({ vehicle }) => vehicle && actions.updateVehicle(vehicle.id, { isSold: !vehicle.isSold }),
  setDueDate: ({ vehicle, pick }) =>
    vehicle && actions.updateVehicle(vehicle.id, { dueDate: pick([null, '2027-01-03', '2027-01-06']) }),
  changeRegistration: ({ vehicle, registration }) => vehicle && actions.updateVehicle(vehicle.id, { registration }),
  mention: ({ vehicle, worker }) =>
    vehicle && actions.addComment(vehicle.id, { text: 'Keys?', mentionedUids: [worker.uid] }),
  toggleHold({ vehicle }) {
    if (!vehicle) return undefined;
    const hold = findOpenHold(vehicle);
    return hold
      ? actions.releaseHold(vehicle.id, hold.id)
      : actions.startHold(vehicle.id, { reason: 'parts', chaseDate: '2027-01-05' });
  },
  toggleApprovalRule: ({ process }) =>
    actions.updateSetting('processes', process.id, { requiresApproval: !process.requiresApproval }),
  reorderProcess: ({ process, choice }) => actions.updateSetting('processes', process.id, { order: choice % 10 }),
  archiveProcess: ({ process }) => actions.updateSetting('processes', process.id, { archived: true }),
  toggleMember: ({ worker }) => actions.updateMember(worker.uid, { active: !worker.active }),
  toggleRole: ({ worker }) =>
    actions.updateMember(worker.uid, { role: worker.role === 'manager' ? 'process_user' : 'manager' }),
  setMemberProcess: ({ worker, process }) => actions.updateMember(worker.uid, { processIds: [process.id] }),
  setTargetDays: ({ choice }) => actions.updateWorkspace({ targetDays: 1 + (choice % 5) }),
};

export const editArbitrary = fc.record({
  name: fc.oneof(
    { weight: 4, arbitrary: fc.constantFrom(...Object.keys(EDIT_BUILDERS)) },
    { weight: 1, arbitrary: fc.constant('start') },
  ),
  choice: fc.nat(999),
});

/** Applies each edit that `state` accepts. Returns the resulting state and the accepted operations. */
export function applyEdits(initialState, edits, context) {
  let state = initialState;
  const acceptedOperations = [];
  for (const { name, choice } of edits) {
    const action = EDIT_BUILDERS[name](selectTargets(state, context.uid, choice));
    const operations = action ? createOperations(action, { ...context, state, createId: randomUUID }) : [];
    const result = applyOperations(state, operations, context);
    if (result.outcomes.some((outcome) => !outcome.ok)) continue;
    state = result.state;
    acceptedOperations.push(...operations);
  }
  return { state, operations: acceptedOperations };
}
