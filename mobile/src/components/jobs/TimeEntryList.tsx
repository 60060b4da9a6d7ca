import { compareStrings, sumWorkedMs } from '@prepline/domain';
import { TimeRecordRow } from '@/components/clock/TimeRecordRow';
import { AppText, ListGroup } from '@/components/ui';
import { useNow } from '@/hooks/useNow';
import { useSettings, useWorkspace } from '@/hooks/useWorkspaceState';
import { jobStrings } from '@/i18n/jobs';
import type { VehicleJob } from '@/lib/jobs/jobLists';
import { listJobTimeEntries } from '@/lib/jobs/jobTimers';
import { getMemberName } from '@/lib/settingNames';
import { formatDuration } from '@/lib/time';
import { createJobRecord, formatPeriod, isRecordEmpty } from '@/lib/clock/timeRecords';

export function TimeEntryList({ vehicle, job }: VehicleJob) {
  const now = useNow();
  const settings = useSettings();
  const { timeZone } = useWorkspace();
  const entries = listJobTimeEntries(vehicle, job);
  const records = entries
    .map((entry) => createJobRecord(vehicle, entry))
    .filter((record) => !isRecordEmpty(record, now))
    .sort((first, second) => compareStrings(second.start, first.start));

  return (
    <ListGroup
      title={jobStrings.timeEntries}
      trailing={<AppText variant="subheading">{formatDuration(sumWorkedMs(entries, now))}</AppText>}
    >
      {records.map((record) => (
        <TimeRecordRow
          key={record.entry.id}
          record={record}
          title={getMemberName(settings, record.entry.uid)}
          subtitle={formatPeriod(record, timeZone)}
          durationMs={sumWorkedMs([record.entry], now)}
        />
      ))}
    </ListGroup>
  );
}
