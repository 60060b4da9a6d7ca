import type { ClockEntry, Vehicle } from '../model';
import { getEarlier, isWriteAccepted } from '../rules';
import { updateDerivedFields } from './effects/vehicleStatus';
import { HANDLERS } from './handlers';
import { parsePath } from './parsePath';
import { RejectionError, type Rejection } from './rejections';
import type { HandlerContext, Operation, OperationContext, StateChanges, WorkspaceState } from './types';

export type OperationOutcome = { ok: true; changes: StateChanges } | ({ ok: false } & Rejection);

/** Closing a timer or a shift still works in a read-only workspace. */
function isClosingOperation({ op, payload }: Operation, pattern: string): boolean {
  const fields = Object.keys(payload).join();
  const closesTimer = pattern === 'vehicles/{id}/time-entries/{id}' && fields === 'end';
  const closesShift = pattern === 'clock-entries/{id}' && fields === 'outAt';
  return op === 'update' && (closesTimer || closesShift);
}

function runHandler(state: WorkspaceState, operation: Operation, { uid, now }: OperationContext): StateChanges {
  const member = state.settings.members.find((candidate) => candidate.uid === uid);
  if (!member?.active) throw new RejectionError('forbidden', `uid ${uid} is not an active member`);

  const path = parsePath(operation.path);
  const handler = path && HANDLERS.get(path.pattern)?.[operation.op];
  if (!path || !handler) {
    throw new RejectionError(
      'invalid_operation',
      `op ${operation.op} is not supported on path ${JSON.stringify(operation.path)}`,
    );
  }
  const timestamp = getEarlier(operation.createdAt, now);
  if (!isWriteAccepted(state.workspace, timestamp, now) && !isClosingOperation(operation, path.pattern)) {
    throw new RejectionError('read_only', `the trial ended at ${state.workspace.trialEndsAt}`);
  }

  const { workspace, settings, vehicles, clockEntries } = state;
  const context: HandlerContext = {
    workspace,
    settings,
    vehicles,
    clockEntries,
    rootId: path.rootId,
    recordId: path.recordId,
    operationId: operation.id,
    uid,
    member,
    timestamp,
    now,
  };
  const changes = handler(context, operation.payload);
  const changedVehicles = changes.vehicles?.filter((vehicle) => vehicle !== vehicles.get(vehicle.id));
  return { ...changes, vehicles: changedVehicles?.map((vehicle) => updateDerivedFields(vehicle, context)) };
}

/** Decides one operation without modifying `state`. The phone's prediction and the server's decision both call it. */
export function applyOperation(
  state: WorkspaceState,
  operation: Operation,
  context: OperationContext,
): OperationOutcome {
  try {
    return { ok: true, changes: runHandler(state, operation, context) };
  } catch (error) {
    if (!(error instanceof RejectionError)) throw error;
    return { ok: false, code: error.code, message: error.message, existingId: error.existingId };
  }
}

/** Applies operations in order, skipping rejected ones. Each map is copied once, however many operations there are. */
export function applyOperations(
  initialState: WorkspaceState,
  operations: readonly Operation[],
  context: OperationContext,
): { state: WorkspaceState; outcomes: OperationOutcome[] } {
  const state = { ...initialState };
  let vehicles: Map<string, Vehicle> | undefined;
  let clockEntries: Map<string, ClockEntry> | undefined;

  function mergeChanges(changes: StateChanges): void {
    state.workspace = changes.workspace ?? state.workspace;
    state.settings = changes.settings ?? state.settings;
    for (const vehicle of changes.vehicles ?? []) {
      vehicles ??= new Map(state.vehicles);
      state.vehicles = vehicles.set(vehicle.id, vehicle);
    }
    for (const entry of changes.clockEntries ?? []) {
      clockEntries ??= new Map(state.clockEntries);
      state.clockEntries = clockEntries.set(entry.id, entry);
    }
  }

  const outcomes = operations.map((operation) => {
    const outcome = applyOperation(state, operation, context);
    if (outcome.ok) mergeChanges(outcome.changes);
    return outcome;
  });
  return { state, outcomes };
}
