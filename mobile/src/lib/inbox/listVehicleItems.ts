import { addCalendarDays, findOpenHold, getLater, isJobOpen, isVehicleOverdue } from '@prepline/domain';
import { activityStrings } from '@/i18n/activity';
import { inboxItemStrings as strings } from '@/i18n/inbox';
import type { IndexedVehicle } from '@/lib/vehicles/createVehicleIndex';
import { isDamageDraft } from '@/lib/damage/damageItems';
import { isAwaitingApproval, sortVehicleJobs } from '@/lib/jobs/jobLists';
import { getJobPath } from '@/lib/jobs/getJobPath';
import { formatJobEstimate } from '@/lib/jobs/jobText';
import { getMemberName, getProcessName } from '../settingNames';
import { joinDetails } from '../text';
import { formatMakeAndModel } from '@/lib/vehicles/vehicleText';
import { managesSite } from './managesSite';
import type { InboxContext, InboxItem } from './types';

type InboxRule = (entry: IndexedVehicle, context: InboxContext) => InboxItem[];

const listDecisions: InboxRule = ({ vehicle }, { member, settings, recentSince }) =>
  vehicle.jobs.flatMap((job) => {
    const { requestedBy, decidedBy, decidedAt } = job;
    const isDecidedByColleague = requestedBy === member.uid && decidedBy !== null && decidedBy !== member.uid;
    if (!isDecidedByColleague || decidedAt === null || decidedAt < recentSince || job.cancelledAt !== null) return [];
    const isRejected = job.state === 'rejected';
    return {
      id: `decision/${job.id}/${decidedAt}`,
      kind: isRejected ? 'request_rejected' : 'request_approved',
      occurredAt: decidedAt,
      title: (isRejected ? strings.formatRejected : strings.formatApproved)(getMemberName(settings, decidedBy)),
      detail: joinDetails(job.title, isRejected ? job.rejectReason : formatJobEstimate(job)),
      path: getJobPath(job),
    };
  });

const listArrivedWork: InboxRule = ({ vehicle }, { member, settings }) =>
  vehicle.processes.flatMap(({ processId, state, startedAt }) => {
    if (state !== 'active' || startedAt === null || !member.processIds.includes(processId)) return [];
    const jobs = sortVehicleJobs(
      vehicle.jobs.filter((job) => job.processId === processId && isJobOpen(job)),
      settings,
    );
    if (!jobs[0]) return [];
    return {
      id: `work/${vehicle.id}/${processId}/${startedAt}`,
      kind: 'work_arrived',
      occurredAt: startedAt,
      title: strings.formatWorkArrived(getProcessName(settings, processId)),
      detail: joinDetails(...jobs.map((job) => job.title)),
      path: getJobPath(jobs[0]),
    };
  });

const listMentions: InboxRule = ({ vehicle }, { member, settings, recentSince }) =>
  vehicle.activityEvents
    .filter((event) => event.details.mentionedUids?.includes(member.uid) && event.occurredAt >= recentSince)
    .map((event) => ({
      id: `mention/${event.id}`,
      kind: 'mention',
      occurredAt: event.occurredAt,
      title: strings.formatMention(getMemberName(settings, event.actorUid)),
      detail: event.details.text ?? '',
      path: `/vehicles/${vehicle.id}?tab=activity`,
    }));

const listApprovals: InboxRule = ({ vehicle }, { settings }) =>
  vehicle.jobs.filter(isAwaitingApproval).map((job) => ({
    id: `approval/${job.id}/${job.requestedAt}`,
    kind: 'approval_needed',
    occurredAt: job.requestedAt ?? job.createdAt,
    title: strings.approvalNeeded,
    detail: joinDetails(formatJobEstimate(job), job.title, getMemberName(settings, job.requestedBy)),
    path: '/approvals',
  }));

const listDamageDrafts: InboxRule = ({ vehicle }, { settings }) =>
  vehicle.damageItems
    .filter(isDamageDraft)
    .filter((item) => item.aiStatus === 'done' || item.aiStatus === 'failed')
    .map((item) => ({
      id: `damage/${item.id}`,
      kind: 'damage_ready',
      occurredAt: item.createdAt,
      title: strings.damageReady,
      detail: joinDetails(strings.formatReportedBy(getMemberName(settings, item.createdBy)), item.transcript),
      path: `/vehicles/${vehicle.id}/damage/${item.id}`,
    }));

const listOverdue: InboxRule = ({ vehicle, dueDate }, { today, getDayStart, formatDueDate }) => {
  if (!isVehicleOverdue(vehicle, dueDate, today)) return [];
  return [
    {
      id: `overdue/${vehicle.id}/${dueDate}`,
      kind: 'overdue',
      occurredAt: getDayStart(addCalendarDays(dueDate, 1)),
      title: vehicle.isSold ? strings.soldOverdue : strings.overdue,
      detail: joinDetails(formatMakeAndModel(vehicle), strings.formatWasDue(formatDueDate(dueDate))),
      path: `/vehicles/${vehicle.id}`,
    },
  ];
};

const listChases: InboxRule = ({ vehicle }, { today, getDayStart }) => {
  const hold = findOpenHold(vehicle);
  if (!hold?.chaseDate || hold.chaseDate > today) return [];
  return [
    {
      id: `chase/${hold.id}/${hold.chaseDate}`,
      kind: 'chase_due',
      occurredAt: getLater(hold.startedAt, getDayStart(hold.chaseDate)),
      title: strings.chaseDue,
      detail: joinDetails(activityStrings.holdReasons[hold.reason], hold.note),
      path: `/vehicles/${vehicle.id}`,
    },
  ];
};

const MEMBER_RULES = [listDecisions, listArrivedWork, listMentions];
const MANAGER_RULES = [...MEMBER_RULES, listApprovals, listDamageDrafts, listOverdue, listChases];

export function listVehicleItems(entry: IndexedVehicle, context: InboxContext): InboxItem[] {
  const { siteId, registration } = entry.vehicle;
  const rules = managesSite(context.member, siteId) ? MANAGER_RULES : MEMBER_RULES;
  return rules.flatMap((listItems) => listItems(entry, context)).map((item) => ({ ...item, registration }));
}
