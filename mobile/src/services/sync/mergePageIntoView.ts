import {
  applyOperations,
  findIsolatedVehicleId,
  listStateRequirements,
  type Operation,
  type OperationContext,
  type StateRequirements,
  type Vehicle,
  type WorkspaceState,
} from '@prepline/domain';
import { replaceEqualDeep } from '@tanstack/react-query';
import { diffRecords } from '@/lib/diffRecords';
import { memoiseByIdentity } from '@/lib/memoise';
import { mergeRecords } from './mergeRecords';

interface PageMerge {
  /** The vehicles that the page changed or removed. */
  changedVehicleIds: string[];
  /** The confirmed state before the page. */
  previous: WorkspaceState;
  /** The confirmed state after the page. */
  confirmed: WorkspaceState;
  /** The waiting operations, which `view` has applied over `previous`. */
  operations: readonly Operation[];
}

const getIsolation = memoiseByIdentity((operation: Operation) => ({ vehicleId: findIsolatedVehicleId(operation) }));

/** Returns a function that tells whether `requirements` include a vehicle in `state`. */
function createRequirementPredicate(requirements: StateRequirements, { vehicles, clockEntries }: WorkspaceState) {
  const vehicleIds = new Set(requirements.vehicleIds);
  const registrations = new Set([
    ...requirements.registrations,
    ...requirements.vehicleIds.map((id) => vehicles.get(id)?.registration),
  ]);
  const uids = new Set([...requirements.uids, ...requirements.clockEntryIds.map((id) => clockEntries.get(id)?.uid)]);
  const isRequired = (vehicle: Vehicle | undefined) =>
    vehicle !== undefined &&
    (registrations.has(vehicle.registration) ||
      requirements.processIds.length > 0 ||
      vehicle.timeEntries.some(({ uid, end }) => end === null && uids.has(uid)));
  return (vehicleId: string) => vehicleIds.has(vehicleId) || isRequired(vehicles.get(vehicleId));
}

/** `target` with the vehicles of `vehicleIds` as they are in `source`, which may be absent. */
function copyVehicles(target: WorkspaceState, source: WorkspaceState, vehicleIds: string[]): WorkspaceState {
  const vehicles = vehicleIds.flatMap((id) => source.vehicles.get(id) ?? []);
  const absentIds = vehicleIds.filter((id) => !source.vehicles.has(id));
  return { ...target, vehicles: mergeRecords(target.vehicles, vehicles, absentIds) };
}

/** A replay copies every vehicle that it edits. Keeping the equal ones from `view` spares their rows a re-render. */
function reuseEqualVehicles(replayed: WorkspaceState, view: WorkspaceState, pulledIds: string[]): WorkspaceState {
  const pulledIdSet = new Set(pulledIds);
  const vehicles = diffRecords(view.vehicles, replayed.vehicles)
    .added.filter(({ id }) => !pulledIdSet.has(id))
    .map((vehicle) => replaceEqualDeep(view.vehicles.get(vehicle.id), vehicle));
  return { ...replayed, vehicles: mergeRecords(replayed.vehicles, vehicles, []) };
}

/**
 * Equals a replay of `operations` over `confirmed`, but replays only those whose outcome the page can change. An
 * isolated operation reads one vehicle. The others, such as a check-in or a timer start, are shared: they are replayed
 * together with the isolated operations of every vehicle that they read.
 */
export function mergePageIntoView(
  view: WorkspaceState,
  { changedVehicleIds, previous, confirmed, operations }: PageMerge,
  context: OperationContext,
): WorkspaceState {
  const replayOperations = (subset: readonly Operation[]) => applyOperations(confirmed, subset, context).state;
  const haveSettingsChanged = (state: WorkspaceState) =>
    state.settings !== previous.settings || state.workspace !== previous.workspace;
  if (operations.length === 0) return replayOperations(operations);
  if (haveSettingsChanged(confirmed)) return reuseEqualVehicles(replayOperations(operations), view, changedVehicleIds);

  const sharedOperations = operations.filter((operation) => getIsolation(operation).vehicleId === undefined);
  const requirements = listStateRequirements(sharedOperations, context);
  const predicates = [previous, confirmed].map((state) => createRequirementPredicate(requirements, state));
  const isShared = (vehicleId: string) => predicates.some((isRequired) => isRequired(vehicleId));
  const changedIds = new Set<string | undefined>(changedVehicleIds);
  const changedVehicleOperations = operations.filter((operation) => changedIds.has(getIsolation(operation).vehicleId));
  const haveClockEntriesChanged = confirmed.clockEntries !== previous.clockEntries;

  const affectsSharedOperations =
    changedVehicleIds.some(isShared) ||
    (haveClockEntriesChanged && requirements.uids.length > 0) ||
    // Settings edits are shared operations, and an isolated one reads the settings as of its position.
    (changedVehicleOperations.length > 0 && haveSettingsChanged(view));
  if (!affectsSharedOperations) {
    const clockEntries = haveClockEntriesChanged ? confirmed.clockEntries : view.clockEntries;
    return copyVehicles({ ...view, clockEntries }, replayOperations(changedVehicleOperations), changedVehicleIds);
  }

  const isolatedIds = operations.flatMap((operation) => getIsolation(operation).vehicleId ?? []);
  const keptIds = isolatedIds.filter((id) => !changedIds.has(id) && !isShared(id));
  const keptIdSet = new Set<string | undefined>(keptIds);
  const affectedOperations = operations.filter((operation) => !keptIdSet.has(getIsolation(operation).vehicleId));
  return copyVehicles(replayOperations(affectedOperations), view, keptIds);
}
