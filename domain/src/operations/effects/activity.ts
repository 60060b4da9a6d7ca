import type { ActivityEvent, Job, Vehicle } from '../../model';
import type { ChangeSource } from '../types';

/** `id` defaults to one that is unique to the operation; a comment passes its own. */
export function appendActivity(
  vehicle: Vehicle,
  source: ChangeSource,
  type: ActivityEvent['type'],
  details: ActivityEvent['details'] = {},
  id?: string,
): Vehicle {
  const sequence = (vehicle.activityEvents.at(-1)?.sequence ?? 0) + 1;
  const event: ActivityEvent = {
    id: id ?? `${source.operationId}:${sequence}`,
    vehicleId: vehicle.id,
    sequence,
    type,
    actorUid: source.uid,
    occurredAt: source.timestamp,
    details,
  };
  return { ...vehicle, activityEvents: [...vehicle.activityEvents, event] };
}

/** Copies the job's title and estimate, so that the history is unaffected by later edits. */
export function describeJob(job: Job): ActivityEvent['details'] {
  return {
    jobId: job.id,
    processId: job.processId,
    title: job.title,
    amountPence: job.isPriceMissing ? null : job.estimatePence,
  };
}
