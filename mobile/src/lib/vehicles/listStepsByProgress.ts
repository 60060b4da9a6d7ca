import { listProcessSteps, type ProcessStep, type Settings, type Vehicle } from '@prepline/domain';

const STATE_ORDER = ['done', 'active', 'pending'] as const;

/** Done, then active, then queued: a process added later can precede the active one in process order. */
export function listStepsByProgress(vehicle: Vehicle, settings: Settings): ProcessStep[] {
  const steps = listProcessSteps(vehicle, settings);
  return STATE_ORDER.flatMap((state) => steps.filter(({ assignment }) => assignment.state === state));
}
