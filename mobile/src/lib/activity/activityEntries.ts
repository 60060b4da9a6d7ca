import type { ActivityEvent, Job, Settings } from '@prepline/domain';
import { activityStrings, BATCH_HEADLINES } from '@/i18n/activity';
import { formatPence } from '@/lib/money';
import { getProcessName } from '@/lib/settingNames';
import { joinDetails } from '@/lib/text';
import { describeActivityEvent, getActorName } from './activityText';

/** One row of the history: an event, and the later events of the same action that are shown with it. */
export interface ActivityEntry extends ActivityEvent {
  mergedEvents: ActivityEvent[];
}

const CHECK_IN_EVENT_TYPES = new Set<ActivityEvent['type']>([
  'checked_in',
  'process_started',
  'process_queued',
  'job_added',
]);

/** The events of one action share their actor and time. */
function getActionKey({ actorUid, occurredAt }: ActivityEvent): string {
  return `${actorUid} ${occurredAt}`;
}

function getEntryKey(event: ActivityEvent, checkInKey: string | undefined): string {
  const actionKey = getActionKey(event);
  if (actionKey === checkInKey && CHECK_IN_EVENT_TYPES.has(event.type)) return actionKey;
  return event.type in BATCH_HEADLINES ? `${actionKey} ${event.type}` : event.id;
}

/**
 * Merges a check-in with its processes and jobs, and the job events of one type that one action wrote. `events` and
 * the result are both newest first.
 */
export function listActivityEntries(events: readonly ActivityEvent[]): ActivityEntry[] {
  const checkIn = events.find(({ type }) => type === 'checked_in');
  const checkInKey = checkIn && getActionKey(checkIn);
  const entriesByKey = new Map<string, ActivityEntry>();
  for (const event of [...events].reverse()) {
    const key = getEntryKey(event, checkInKey);
    const entry = entriesByKey.get(key);
    if (entry) entry.mergedEvents.push(event);
    else entriesByKey.set(key, { ...event, mergedEvents: [] });
  }
  return [...entriesByKey.values()].reverse();
}

function formatJobLine({ details: { title, amountPence, text } }: ActivityEvent): string {
  return joinDetails(title, typeof amountPence === 'number' && formatPence(amountPence), text);
}

function listCheckInLines({ mergedEvents }: ActivityEntry, settings: Settings): string[] {
  const processIds = new Set(mergedEvents.flatMap(({ details }) => details.processId ?? []));
  const processNames = [...processIds].map((processId) => getProcessName(settings, processId));
  const jobLines = mergedEvents.filter(({ type }) => type === 'job_added').map(formatJobLine);
  return processNames.length > 0 ? [activityStrings.formatAssignedProcesses(processNames), ...jobLines] : [];
}

export function describeActivityEntry(entry: ActivityEntry, settings: Settings, jobs: readonly Job[]) {
  const { headline, detail } = describeActivityEvent(entry, settings, jobs);
  if (entry.type === 'checked_in') return { headline, detailLines: listCheckInLines(entry, settings) };

  const events = [entry, ...entry.mergedEvents];
  const formatBatchHeadline = BATCH_HEADLINES[entry.type];
  if (!formatBatchHeadline || events.length === 1) return { headline, detailLines: detail ? [detail] : [] };
  return {
    headline: formatBatchHeadline(getActorName(entry, settings), events.length),
    detailLines: events.map(formatJobLine),
  };
}
