import { isJobOpen, type Job, type Vehicle } from '@prepline/domain';
import { inboxItemStrings as strings } from '@/i18n/inbox';
import { reworkStrings } from '@/i18n/jobs';
import { getJobPath } from '@/lib/jobs/getJobPath';
import { sortVehicleJobs } from '@/lib/jobs/jobLists';
import { formatJobEstimate } from '@/lib/jobs/jobText';
import { getMemberName, getProcessName } from '@/lib/settingNames';
import { joinDetails } from '@/lib/text';
import type { InboxRule } from './types';

const listDecisions: InboxRule = (vehicle, { member, recentSince }) =>
  vehicle.jobs.flatMap((job) => {
    const { requestedBy, decidedBy, decidedAt } = job;
    const isDecidedByColleague = requestedBy === member.uid && decidedBy !== null && decidedBy !== member.uid;
    if (!isDecidedByColleague || decidedAt === null || decidedAt < recentSince || job.cancelledAt !== null) return [];
    const isRejected = job.state === 'rejected';
    return {
      id: `decision/${job.id}/${decidedAt}`,
      kind: isRejected ? 'request_rejected' : 'request_approved',
      occurredAt: decidedAt,
      describe: (settings) => ({
        title: (isRejected ? strings.formatRejected : strings.formatApproved)(getMemberName(settings, decidedBy)),
        detail: joinDetails(job.title, isRejected ? job.rejectReason : formatJobEstimate(job)),
        path: getJobPath(job),
      }),
    };
  });

function findSendBackEvent(vehicle: Vehicle, job: Job) {
  if (job.sourceJobId === null) return undefined;
  return vehicle.activityEvents.find(({ type, details }) => type === 'job_sent_back' && details.jobId === job.id);
}

const listRework: InboxRule = (vehicle, { member }) =>
  vehicle.jobs.flatMap((job) => {
    const event = findSendBackEvent(vehicle, job);
    if (!event || event.actorUid === member.uid || !isJobOpen(job) || !member.processIds.includes(job.processId))
      return [];
    return {
      id: `rework/${job.id}`,
      kind: 'work_sent_back',
      occurredAt: event.occurredAt,
      describe: (settings) => ({
        title: reworkStrings.formatSentBackBy(getMemberName(settings, event.actorUid)),
        detail: joinDetails(event.details.text, event.details.title),
        path: getJobPath(job),
      }),
    };
  });

const listArrivedWork: InboxRule = (vehicle, { member }) =>
  vehicle.processes.flatMap(({ processId, state, startedAt }) => {
    if (state !== 'active' || startedAt === null || !member.processIds.includes(processId)) return [];
    const jobs = vehicle.jobs.filter(
      (job) => job.processId === processId && isJobOpen(job) && !findSendBackEvent(vehicle, job),
    );
    if (jobs.length === 0) return [];
    return {
      id: `work/${vehicle.id}/${processId}/${startedAt}`,
      kind: 'work_arrived',
      occurredAt: startedAt,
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

const listMentions: InboxRule = (vehicle, { member, recentSince }) =>
  vehicle.activityEvents
    .filter((event) => event.details.mentionedUids?.includes(member.uid) && event.occurredAt >= recentSince)
    .map((event) => ({
      id: `mention/${event.id}`,
      kind: 'mention',
      occurredAt: event.occurredAt,
      describe: (settings) => ({
        title: strings.formatMention(getMemberName(settings, event.actorUid)),
        detail: event.details.text ?? '',
        path: `/vehicles/${vehicle.id}?tab=activity`,
      }),
    }));

/** The rules for every member. */
export const MEMBER_RULES = [listDecisions, listRework, listArrivedWork, listMentions];
