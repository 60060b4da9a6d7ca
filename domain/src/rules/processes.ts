import type { Process, Settings, Vehicle, VehicleProcess } from '../model';
import { compareStrings } from './timestamps';

export type AssignMode = 'active' | 'pending';

export interface ProcessStep {
  process: Process;
  assignment: VehicleProcess;
}

function compareProcesses(first: Process, second: Process): number {
  return first.order - second.order || compareStrings(first.id, second.id);
}

export function findProcess(settings: Settings, processId: string): Process | undefined {
  return settings.processes.find((process) => process.id === processId);
}

/** The unarchived processes, in order. */
export function listAvailableProcesses(settings: Settings): Process[] {
  return settings.processes.filter((process) => !process.archived).sort(compareProcesses);
}

export function findVehicleProcess(vehicle: Vehicle, processId: string): VehicleProcess | undefined {
  return vehicle.processes.find((assignment) => assignment.processId === processId);
}

/** The vehicle's assigned processes with their definitions, in process order. */
export function listProcessSteps(vehicle: Vehicle, settings: Settings): ProcessStep[] {
  return vehicle.processes
    .flatMap((assignment) => {
      const process = findProcess(settings, assignment.processId);
      return process ? [{ process, assignment }] : [];
    })
    .sort((first, second) => compareProcesses(first.process, second.process));
}

export function hasActiveProcess(vehicle: Vehicle): boolean {
  return vehicle.processes.some((assignment) => assignment.state === 'active');
}

/** The pending process with the lowest order that may start automatically. */
export function findNextProcess(vehicle: Vehicle, settings: Settings): Process | undefined {
  const unfinishedSteps = listProcessSteps(vehicle, settings).filter((step) => step.assignment.state !== 'done');
  return unfinishedSteps.find(
    ({ process, assignment }, index) =>
      assignment.state === 'pending' && (index === 0 || !process.waitsForEarlierProcesses),
  )?.process;
}

export function getDefaultAssignMode(vehicle: Vehicle, selectedCount: number): AssignMode {
  return selectedCount === 1 && hasActiveProcess(vehicle) ? 'pending' : 'active';
}
