import { isJobOpen, type Job, type MemberScope, type Vehicle } from '@prepline/domain';
import { inboxItemStrings as strings } from '@/i18n/inbox';
import { reworkStrings } from '@/i18n/jobs';
import { getJobPath } from '@/lib/jobs/getJobPath';
import { sortVehicleJobs } from '@/lib/jobs/jobLists';
import { getMemberName, getProcessName } from '@/lib/settingNames';
import { joinDetails } from '@/lib/text';
import type { InboxEvent } from './types';

function findSendBackEvent(vehicle: Vehicle, job: Job) {
  if (job.sourceJobId === null) return undefined;
  return vehicle.activityEvents.find(({ type, details }) => type === 'job_sent_back' && details.jobId === job.id);
}

function listRework(vehicle: Vehicle, openJobs: readonly Job[], uid: string): InboxEvent[] {
  return openJobs.flatMap((job) => {
    const event = findSendBackEvent(vehicle, job);
    if (!event || event.actorUid === uid) return [];
    return {
      id: `rework/${job.id}`,
      kind: 'work_sent_back',
      occurredAt: event.occurredAt,
      registration: vehicle.registration,
      describe: (settings) => ({
        title: reworkStrings.formatSentBackBy(getMemberName(settings, event.actorUid)),
        detail: joinDetails(event.details.text, event.details.title),
        path: getJobPath(job),
      }),
    };
  });
}

function listArrivedWork(vehicle: Vehicle, openJobs: readonly Job[]): InboxEvent[] {
  return vehicle.processes.flatMap(({ processId, state, startedAt }) => {
    if (state !== 'active' || startedAt === null) return [];
    const jobs = openJobs.filter((job) => job.processId === processId && !findSendBackEvent(vehicle, job));
    if (jobs.length === 0) return [];
    return {
      id: `work/${vehicle.id}/${processId}/${startedAt}`,
      kind: 'work_arrived',
      occurredAt: startedAt,
      registration: vehicle.registration,
      describe(settings) {
        const sortedJobs = sortVehicleJobs(jobs, settings);
        return {
          title: strings.formatWorkArrived(getProcessName(settings, processId)),
          detail: joinDetails(...sortedJobs.map((job) => job.title)),
          path: getJobPath(sortedJobs[0]!),
        };
      },
    };
  });
}

/** Separate from `listVehicleEvents`, because only these events depend on the member's `processIds`. */
export function listProcessEvents(vehicle: Vehicle, { uid, processIds }: MemberScope): InboxEvent[] {
  const openJobs = vehicle.jobs.filter((job) => processIds.includes(job.processId) && isJobOpen(job));
  if (openJobs.length === 0 || vehicle.status === 'archived') return [];
  return [...listRework(vehicle, openJobs, uid), ...listArrivedWork(vehicle, openJobs)];
}
