import { AppText, EmptyState, ListGroup, Row, StatTile } from '@/components/ui';
import { useNow } from '@/hooks/useNow';
import { useMemberTimeRecords, useWeekDays } from '@/hooks/clock/useTimeRecords';
import { useWorkspace } from '@/hooks/useWorkspaceState';
import { timesheetStrings } from '@/i18n/clock';
import { joinDetails } from '@/lib/text';
import { formatDate, formatDuration } from '@/lib/time';
import { formatRecordRegistration, getRecordDurationMs, getRecordTitle, isRecordEmpty } from '@/lib/clock/timeRecords';
import { formatRecordTimes, summariseWeek, type DaySummary } from '@/lib/clock/timesheets';
import { ArchivedTimeNotice } from './ArchivedTimeNotice';
import { TimeRecordRow } from './TimeRecordRow';

function DayRecords({ day, now }: { day: DaySummary; now: string }) {
  const { timeZone } = useWorkspace();
  return (
    <ListGroup
      title={formatDate(day.date, 'EEEE d MMM')}
      trailing={<AppText variant="subheading">{formatDuration(day.clockedMs)}</AppText>}
    >
      {day.records
        .filter((record) => !isRecordEmpty(record, now))
        .map((record) => (
          <TimeRecordRow
            key={record.entry.id}
            record={record}
            icon={record.kind === 'clock' ? 'clockSelected' : 'jobs'}
            title={getRecordTitle(record)}
            subtitle={joinDetails(formatRecordTimes(record, day, timeZone, now), formatRecordRegistration(record))}
            durationMs={getRecordDurationMs(record, day, now)}
          />
        ))}
    </ListGroup>
  );
}

export function MemberWeek({ uid, weekStartDate }: { uid: string; weekStartDate: string }) {
  const now = useNow();
  const { records, isArchivedTimeUnavailable } = useMemberTimeRecords(uid, weekStartDate);
  const week = summariseWeek(records, useWeekDays(weekStartDate), now);

  if (week.days.every((day) => day.records.length === 0))
    return <EmptyState icon="calendar" title={timesheetStrings.noHours} message={timesheetStrings.noHoursMessage} />;
  return (
    <>
      <Row align="stretch" isWrapping>
        <StatTile label={timesheetStrings.clocked} value={formatDuration(week.clockedMs)} />
        <StatTile label={timesheetStrings.onJobs} value={formatDuration(week.jobMs)} />
      </Row>
      {isArchivedTimeUnavailable && <ArchivedTimeNotice />}
      {week.days.map((day) => <DayRecords key={day.date} day={day} now={now} />).reverse()}
    </>
  );
}
