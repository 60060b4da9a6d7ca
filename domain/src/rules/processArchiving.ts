import type { Settings, Vehicle } from '../model';
import { isJobOpen } from './jobs';
import { findVehicleProcess, listAvailableProcesses } from './processes';

export interface ArchiveBlockers {
  isLastProcess: boolean;
  openJobCount: number;
  routedRepairTypes: string[];
}

/** The active vehicles on which the process is pending or active. */
export function listVehiclesInProcess(vehicles: Iterable<Vehicle>, processId: string): Vehicle[] {
  return Array.from(vehicles).filter((vehicle) => {
    const state = findVehicleProcess(vehicle, processId)?.state;
    return vehicle.status !== 'archived' && (state === 'pending' || state === 'active');
  });
}

/** What must change before the process can be archived, or null when nothing does. */
export function findArchiveBlockers(
  settings: Settings,
  vehicles: Iterable<Vehicle>,
  processId: string,
): ArchiveBlockers | null {
  const isLastProcess = listAvailableProcesses(settings).every((process) => process.id === processId);
  const openJobCount = listVehiclesInProcess(vehicles, processId)
    .flatMap((vehicle) => vehicle.jobs)
    .filter((job) => job.processId === processId && isJobOpen(job)).length;
  const routedRepairTypes = settings.routingRules
    .filter((rule) => rule.processId === processId)
    .map((rule) => rule.repairType);
  const isBlocked = isLastProcess || openJobCount > 0 || routedRepairTypes.length > 0;
  return isBlocked ? { isLastProcess, openJobCount, routedRepairTypes } : null;
}
