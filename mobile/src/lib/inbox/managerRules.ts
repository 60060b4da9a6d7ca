import { findOpenHold, getLater, type Job } from '@prepline/domain';
import { activityStrings } from '@/i18n/activity';
import { inboxItemStrings as strings } from '@/i18n/inbox';
import { isDamageDraft } from '@/lib/damage/damageItems';
import { getJobPath } from '@/lib/jobs/getJobPath';
import { isAwaitingApproval } from '@/lib/jobs/jobLists';
import { formatEstimateTotal, formatJobEstimate } from '@/lib/jobs/jobText';
import { getMemberName } from '@/lib/settingNames';
import { joinDetails } from '@/lib/text';
import { formatMakeAndModel } from '@/lib/vehicles/vehicleText';
import { getActorName } from './getActorName';
import type { InboxRule } from './types';

/** The operations of one action share a timestamp, so the jobs of one request share `requestedAt`. */
function groupJobsByRequest(jobs: readonly Job[]): Map<string, Job[]> {
  const jobsByRequestKey = new Map<string, Job[]>();
  for (const job of jobs) {
    const requestKey = `${job.requestedBy}/${job.requestedAt}`;
    jobsByRequestKey.set(requestKey, [...(jobsByRequestKey.get(requestKey) ?? []), job]);
  }
  return jobsByRequestKey;
}

function describeRequestedJobs(jobs: readonly Job[]): string {
  return jobs.length === 1
    ? joinDetails(formatJobEstimate(jobs[0]!), jobs[0]!.title)
    : joinDetails(strings.formatJobCount(jobs.length), formatEstimateTotal(jobs));
}

const listApprovals: InboxRule = (vehicle, { member }) => {
  const requestedJobs = vehicle.jobs.filter((job) => isAwaitingApproval(job) && job.requestedBy !== member.uid);
  if (requestedJobs.length === 0) return [];
  return Array.from(groupJobsByRequest(requestedJobs), ([requestKey, jobs]) => {
    const { requestedAt, requestedBy, createdAt } = jobs[0]!;
    return {
      id: `request/${vehicle.id}/${requestKey}`,
      legacyIds: jobs.map((job) => `approval/${job.id}/${requestedAt}`),
      kind: 'approval_needed',
      occurredAt: requestedAt ?? createdAt,
      describe: (settings) => ({
        title: strings.approvalNeeded,
        detail: joinDetails(describeRequestedJobs(jobs), getMemberName(settings, requestedBy)),
        path: '/approvals',
      }),
    };
  });
};

const listFailedTests: InboxRule = (vehicle, { member, recentSince }) =>
  vehicle.jobs.flatMap((job) => {
    const { testResult, completedAt, completedBy } = job;
    if (testResult !== 'fail' || completedAt === null || completedAt < recentSince || completedBy === member.uid)
      return [];
    return {
      id: `test/${job.id}/${completedAt}`,
      kind: 'test_failed',
      occurredAt: completedAt,
      describe: (settings) => ({
        title: strings.testFailed,
        detail: joinDetails(job.title, strings.formatReportedBy(getMemberName(settings, completedBy))),
        path: getJobPath(job),
      }),
    };
  });

const listDamageDrafts: InboxRule = (vehicle, { member }) =>
  vehicle.damageItems
    .filter((item) => isDamageDraft(item) && (item.aiStatus === 'done' || item.aiStatus === 'failed'))
    .map((item) => ({
      id: `damage/${item.id}`,
      kind: 'damage_ready',
      occurredAt: item.createdAt,
      describe: (settings) => ({
        title: strings.damageReady,
        detail: joinDetails(strings.formatReportedBy(getActorName(settings, item.createdBy, member)), item.transcript),
        path: `/vehicles/${vehicle.id}/damage/${item.id}`,
      }),
    }));

const listChases: InboxRule = (vehicle, { today, getDayStart }) => {
  const hold = findOpenHold(vehicle);
  if (!hold?.chaseDate || hold.chaseDate > today) return [];
  return [
    {
      id: `chase/${hold.id}/${hold.chaseDate}`,
      kind: 'chase_due',
      occurredAt: getLater(hold.startedAt, getDayStart(hold.chaseDate)),
      describe: () => ({
        title: strings.chaseDue,
        detail: joinDetails(activityStrings.holdReasons[hold.reason], hold.note),
        path: `/vehicles/${vehicle.id}`,
      }),
    },
  ];
};

const listSoldReady: InboxRule = (vehicle, { member, recentSince }) => {
  if (!vehicle.isSold || vehicle.status !== 'ready') return [];
  const event = vehicle.activityEvents.findLast(({ type }) => type === 'vehicle_ready');
  if (!event || event.occurredAt < recentSince || event.actorUid === member.uid) return [];
  const isSoldSinceReady = vehicle.activityEvents.some(
    ({ type, sequence }) => type === 'marked_sold' && sequence > event.sequence,
  );
  if (isSoldSinceReady) return [];
  return [
    {
      id: `ready/${event.id}`,
      kind: 'sold_ready',
      occurredAt: event.occurredAt,
      describe: () => ({
        title: strings.soldReady,
        detail: formatMakeAndModel(vehicle),
        path: `/vehicles/${vehicle.id}`,
      }),
    },
  ];
};

/** The further rules for a manager of the vehicle's site. */
export const MANAGER_RULES = [listApprovals, listFailedTests, listDamageDrafts, listChases, listSoldReady];
