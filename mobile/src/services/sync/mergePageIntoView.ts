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

function createRequirementPredicate(requirements: StateRequirements, { vehicles, clockEntries }: WorkspaceState) {
  const vehicleIds = new Set(requirements.vehicleIds);
  const registrations = new Set([
    ...requirements.registrations,
    ...requirements.vehicleIds.map((id) => vehicles.get(id)?.registration),
  ]);
  const uids = new Set([...requirements.uids, ...requirements.clockEntryIds.map((id) => clockEntries.get(id)?.uid)]);
  return (vehicle: Vehicle | undefined) =>
    vehicle !== undefined &&
    (vehicleIds.has(vehicle.id) ||
      registrations.has(vehicle.registration) ||
      requirements.processIds.length > 0 ||
      vehicle.timeEntries.some(({ uid, end }) => end === null && uids.has(uid)));
}

/**
 * Adds a pulled page to `view` by replaying only the operations of the changed vehicles, so that every other vehicle
 * keeps its identity. Returns undefined when the page can change the outcome of any other operation.
 */
export function mergePageIntoView(
  view: WorkspaceState,
  { changedVehicleIds, previous, confirmed, operations }: PageMerge,
  context: OperationContext,
): WorkspaceState | undefined {
  const sharedOperations = operations.filter((operation) => getIsolation(operation).vehicleId === undefined);
  const requirements = listStateRequirements(sharedOperations, context);
  const isRequired = createRequirementPredicate(requirements, previous);
  const haveClockEntriesChanged = confirmed.clockEntries !== previous.clockEntries;
  const affectsOtherOperations =
    confirmed.workspace !== previous.workspace ||
    confirmed.settings !== previous.settings ||
    (haveClockEntriesChanged && requirements.uids.length > 0) ||
    changedVehicleIds.some((id) => isRequired(previous.vehicles.get(id)) || isRequired(confirmed.vehicles.get(id)));
  if (affectsOtherOperations) return undefined;

  const changedIdSet = new Set<string | undefined>(changedVehicleIds);
  const replayedOperations = operations.filter((operation) => changedIdSet.has(getIsolation(operation).vehicleId));
  // A replayed operation reads the settings as they were at its position in the outbox.
  const haveSettingsEdits = view.settings !== previous.settings || view.workspace !== previous.workspace;
  if (replayedOperations.length > 0 && haveSettingsEdits) return undefined;

  const { vehicles } = applyOperations(confirmed, replayedOperations, context).state;
  return {
    ...view,
    clockEntries: haveClockEntriesChanged ? confirmed.clockEntries : view.clockEntries,
    vehicles: mergeRecords(
      view.vehicles,
      changedVehicleIds.flatMap((id) => vehicles.get(id) ?? []),
      changedVehicleIds.filter((id) => !vehicles.has(id)),
    ),
  };
}
