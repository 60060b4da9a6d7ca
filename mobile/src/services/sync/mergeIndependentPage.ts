import type { StateRequirements, Vehicle, WorkspaceState } from '@prepline/domain';
import type { PullResponse } from '@/types/api';
import { mergeRecords } from './confirmedState';

interface PageMerge {
  page: PullResponse;
  /** The confirmed state before `page`. */
  previous: WorkspaceState;
  /** The confirmed state after `page`. */
  confirmed: WorkspaceState;
  /** What the waiting operations read. */
  requirements: StateRequirements;
}

/**
 * Adds a page to `view` without a replay, so that the vehicles with waiting operations keep their identity. Returns
 * undefined when the page changes anything that those operations read.
 */
export function mergeIndependentPage(
  view: WorkspaceState,
  { page, previous, confirmed, requirements }: PageMerge,
): WorkspaceState | undefined {
  const changesOnlyVehicles =
    confirmed.workspace === previous.workspace &&
    confirmed.settings === previous.settings &&
    confirmed.clockEntries === previous.clockEntries;
  if (!changesOnlyVehicles) return undefined;

  const vehicleIds = new Set(requirements.vehicleIds);
  const registrations = new Set([
    ...requirements.registrations,
    ...requirements.vehicleIds.map((id) => previous.vehicles.get(id)?.registration),
  ]);
  const uids = new Set([
    ...requirements.uids,
    ...requirements.clockEntryIds.map((id) => previous.clockEntries.get(id)?.uid),
  ]);
  const isRequired = (vehicle: Vehicle | undefined) =>
    vehicle !== undefined &&
    (vehicleIds.has(vehicle.id) ||
      registrations.has(vehicle.registration) ||
      requirements.processIds.length > 0 ||
      vehicle.timeEntries.some(({ uid, end }) => end === null && uids.has(uid)));

  const changedIds = [...page.vehicles.map(({ id }) => id), ...page.removedVehicleIds];
  const needsReplay = changedIds.some(
    (id) =>
      view.vehicles.get(id) !== previous.vehicles.get(id) ||
      isRequired(previous.vehicles.get(id)) ||
      isRequired(confirmed.vehicles.get(id)),
  );
  if (needsReplay) return undefined;
  return { ...view, vehicles: mergeRecords(view.vehicles, page.vehicles, page.removedVehicleIds) };
}
