import { compareStrings, sumWorkedMs } from '@prepline/domain';
import { AppText, ListGroup, ListRow } from '@/components/ui';
import { useNow } from '@/hooks/useNow';
import { useSettings, useWorkspace } from '@/hooks/useWorkspaceState';
import { jobStrings } from '@/i18n/jobs';
import type { VehicleJob } from '@/lib/jobLists';
import { listJobTimeEntries } from '@/lib/jobText';
import { getMemberName } from '@/lib/settingNames';
import { formatDateTime, formatDuration, formatTime } from '@/lib/time';

export function TimeEntryList({ vehicle, job }: VehicleJob) {
  const now = useNow();
  const settings = useSettings();
  const { timeZone } = useWorkspace();
  const entries = listJobTimeEntries(vehicle, job).sort((first, second) => compareStrings(second.start, first.start));

  return (
    <ListGroup
      title={jobStrings.timeEntries}
      trailing={<AppText variant="subheading">{formatDuration(sumWorkedMs(entries, now))}</AppText>}
    >
      {entries.map((entry) => (
        <ListRow
          key={entry.id}
          title={getMemberName(settings, entry.uid)}
          subtitle={`${formatDateTime(entry.start, timeZone)} – ${entry.end ? formatTime(entry.end, timeZone) : jobStrings.now}`}
          value={formatDuration(sumWorkedMs([entry], now))}
        />
      ))}
    </ListGroup>
  );
}
