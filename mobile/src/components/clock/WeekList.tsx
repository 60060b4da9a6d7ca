import {
  clipIntervals,
  compareStrings,
  createDaysInterval,
  getElapsedMs,
  isClockEntryFlagged,
  listClockedIntervals,
  sumIntervalsMs,
  type ClockEntry,
} from '@prepline/domain';
import { AppText, Badge, Banner, ListGroup, ListRow } from '@/components/ui';
import { useNow } from '@/hooks/useNow';
import { useWorkspace } from '@/hooks/useWorkspaceState';
import { clockStrings } from '@/i18n/clock';
import { formatDuration, formatTime, formatTimestampDate } from '@/lib/time';

export function WeekList({ entries, weekStartDate }: { entries: ClockEntry[]; weekStartDate: string }) {
  const now = useNow();
  const { timeZone } = useWorkspace();
  const week = createDaysInterval(weekStartDate, 7, timeZone);
  const weekEntries = entries
    .filter((entry) => Date.parse(entry.outAt ?? now) >= week.startMs && Date.parse(entry.inAt) < week.endMs)
    .sort((first, second) => compareStrings(second.inAt, first.inAt));
  const totalMs = sumIntervalsMs(clipIntervals(listClockedIntervals(entries, now), week));

  if (weekEntries.length === 0) return <Banner icon="calendar" message={clockStrings.emptyWeek} />;
  return (
    <ListGroup
      title={clockStrings.thisWeek}
      trailing={<AppText variant="subheading">{formatDuration(totalMs)}</AppText>}
    >
      {weekEntries.map((entry) => {
        const isFlagged = isClockEntryFlagged(entry, now);
        return (
          <ListRow
            key={entry.id}
            title={formatTimestampDate(entry.inAt, timeZone, 'EEE d')}
            subtitle={`${formatTime(entry.inAt, timeZone)} – ${entry.outAt ? formatTime(entry.outAt, timeZone) : clockStrings.now}`}
            value={isFlagged ? undefined : formatDuration(getElapsedMs(entry.inAt, entry.outAt ?? now))}
            trailing={isFlagged && <Badge tone="warning" icon="flag" label={clockStrings.flagged} />}
          />
        );
      })}
    </ListGroup>
  );
}
