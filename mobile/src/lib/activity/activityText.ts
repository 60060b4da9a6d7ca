import { addCalendarDays, getCalendarDate, type ActivityEvent, type Job, type Settings } from '@prepline/domain';
import { ACTIVITY_HEADLINES, activityStrings } from '@/i18n/activity';
import { commonStrings } from '@/i18n/common';
import { vehicleFieldStrings } from '@/i18n/vehicles';
import { formatPence } from '@/lib/money';
import { getMemberName, getProcessName, getSiteName } from '@/lib/settingNames';
import { joinDetails } from '@/lib/text';
import { formatDate } from '@/lib/time';

function getFieldLabel(field: string): string | undefined {
  const label = vehicleFieldStrings[field as keyof typeof vehicleFieldStrings];
  return typeof label === 'string' ? label : undefined;
}

export function getActorName({ actorUid }: ActivityEvent, settings: Settings): string {
  return actorUid === null ? commonStrings.appName : getMemberName(settings, actorUid);
}

export function describeActivityEvent(event: ActivityEvent, settings: Settings, jobs: readonly Job[]) {
  const { type, actorUid, details } = event;
  const { jobId, siteId, processId, amountPence, date, title, holdReason, text, fields = [] } = details;
  const headline = ACTIVITY_HEADLINES[type]({
    actor: getActorName(event, settings),
    site: siteId ? getSiteName(settings, siteId) : '',
    process: processId ? getProcessName(settings, processId) : '',
    amount: typeof amountPence === 'number' ? formatPence(amountPence) : '',
    date: date ? formatDate(date) : '',
  });
  const isAutomaticRelease = type === 'hold_ended' && actorUid === null;
  // A failed test writes `test_failed` instead, so a completed one has passed.
  const isPassedTest = type === 'job_completed' && jobs.some((job) => job.id === jobId && job.asksTestResult);
  const detail = joinDetails(
    title,
    isPassedTest && activityStrings.testPassed,
    holdReason && activityStrings.holdReasons[holdReason],
    text,
    ...fields.map(getFieldLabel),
  );
  return { headline: isAutomaticRelease ? activityStrings.holdEndedWhenReady : headline, detail };
}

/** Groups consecutive events. An event made offline keeps its own time, so a date can occur twice. */
export function groupEventsByDay<Event extends ActivityEvent>(events: readonly Event[], timeZone: string) {
  const days: { key: string; date: string; events: Event[] }[] = [];
  for (const event of events) {
    const date = getCalendarDate(event.occurredAt, timeZone);
    const lastDay = days.at(-1);
    if (lastDay?.date === date) lastDay.events.push(event);
    else days.push({ key: event.id, date, events: [event] });
  }
  return days;
}

export function formatActivityDay(date: string, today: string): string {
  if (date === today) return activityStrings.today;
  return date === addCalendarDays(today, -1) ? activityStrings.yesterday : formatDate(date, 'EEE d MMM yyyy');
}
