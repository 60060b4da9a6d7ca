import { inboxItemStrings as strings } from '@/i18n/inbox';
import { getJobPath } from '@/lib/jobs/getJobPath';
import { formatJobEstimate } from '@/lib/jobs/jobText';
import { getMemberName } from '@/lib/settingNames';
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
export const MEMBER_RULES = [listDecisions, listMentions];
