import { findOpenHold, getLater, isJobOpen, type Job, type Vehicle } from '@prepline/domain';
import { activityStrings } from '@/i18n/activity';
import { inboxItemStrings as strings } from '@/i18n/inbox';
import { reworkStrings, testResultStrings } from '@/i18n/jobs';
import { isDamageDraft } from '@/lib/damage/damageItems';
import { isAwaitingApproval, sortVehicleJobs } from '@/lib/jobs/jobLists';
import { getJobPath } from '@/lib/jobs/getJobPath';
import { formatJobEstimate } from '@/lib/jobs/jobText';
import { getMemberName, getProcessName } from '@/lib/settingNames';
import { joinDetails } from '@/lib/text';
import { formatMakeAndModel } from '@/lib/vehicles/vehicleText';
import { getActorName } from './getActorName';
import { managesSite } from './managesSite';
import type { InboxContext, InboxEvent } from './types';

type InboxRule = (vehicle: Vehicle, context: InboxContext) => InboxEvent[];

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

const listApprovals: InboxRule = (vehicle, { member }) =>
  vehicle.jobs
    .filter((job) => isAwaitingApproval(job) && job.requestedBy !== member.uid)
    .map((job) => ({
      id: `approval/${job.id}/${job.requestedAt}`,
      kind: 'approval_needed',
      occurredAt: job.requestedAt ?? job.createdAt,
      describe: (settings) => ({
        title: strings.approvalNeeded,
        detail: joinDetails(formatJobEstimate(job), job.title, getMemberName(settings, job.requestedBy)),
        path: '/approvals',
      }),
    }));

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
        title: testResultStrings.formatFailed(job.title),
        detail: joinDetails(
          formatMakeAndModel(vehicle),
          strings.formatReportedBy(getMemberName(settings, completedBy)),
        ),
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

const MEMBER_RULES = [listDecisions, listRework, listArrivedWork, listMentions];
const MANAGER_RULES = [...MEMBER_RULES, listApprovals, listFailedTests, listDamageDrafts, listChases];

export function listVehicleEvents(vehicle: Vehicle, context: InboxContext): InboxEvent[] {
  const { siteId, registration, status } = vehicle;
  if (status === 'archived') return [];
  const rules = managesSite(context.member, siteId) ? MANAGER_RULES : MEMBER_RULES;
  return rules.flatMap((listEvents) => listEvents(vehicle, context)).map((event) => ({ ...event, registration }));
}
