import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText, Column, ListGroup, Touchable } from '@/components/ui';
import { SPACING, TARGET_SIZE } from '@/constants/theme';
import { useNow } from '@/hooks/useNow';
import { useWeekDays } from '@/hooks/clock/useTimeRecords';
import { useWorkspace } from '@/hooks/useWorkspaceState';
import { clockStrings } from '@/i18n/clock';
import { formatDate, formatDuration } from '@/lib/time';
import { describeCorrections, listCorrectionOutcomes } from '@/lib/clock/timeCorrections';
import { isRecordEmpty, isRecordFlagged, type TimeRecord } from '@/lib/clock/timeRecords';
import { formatRecordTimes, summariseWeek, type DaySummary } from '@/lib/clock/timesheets';
import { openSheet } from '@/stores/sheetStore';
import { CorrectionHistorySheet } from './CorrectionHistory';
import { FlaggedBadge } from './FlaggedBadge';

function DayRow({ day, now }: { day: DaySummary; now: string }) {
  const { timeZone } = useWorkspace();
  const corrections = day.records.flatMap(listCorrectionOutcomes);
  const flaggedCount = day.records.filter((record) => isRecordFlagged(record, now)).length;

  const content = (
    <>
      <AppText variant="bodyStrong" style={styles.date}>
        {formatDate(day.date, 'EEE d')}
      </AppText>
      <Column gap="none">
        {day.records.map((record) => (
          <AppText key={record.entry.id} tone="secondary">
            {formatRecordTimes(record, day, timeZone, now)}
          </AppText>
        ))}
        {corrections.length > 0 && (
          <AppText variant="captionStrong" tone="action">
            {describeCorrections(corrections)}
          </AppText>
        )}
      </Column>
      <Column gap="xs" style={styles.total}>
        {flaggedCount < day.records.length && <AppText variant="bodyStrong">{formatDuration(day.clockedMs)}</AppText>}
        {flaggedCount > 0 && <FlaggedBadge />}
      </Column>
    </>
  );
  if (corrections.length === 0)
    return (
      <View accessible style={styles.row}>
        {content}
      </View>
    );
  return (
    <Touchable style={styles.row} onPress={() => openSheet(<CorrectionHistorySheet corrections={corrections} />)}>
      {content}
    </Touchable>
  );
}

interface WeekListProps {
  title: string;
  records: TimeRecord[];
  weekStartDate: string;
  /** Shown in place of a week without shifts. */
  emptyState?: ReactNode;
}

export function WeekList({ title, records, weekStartDate, emptyState }: WeekListProps) {
  const now = useNow();
  const shifts = records.filter((record) => record.kind === 'clock' && !isRecordEmpty(record, now));
  const week = summariseWeek(shifts, useWeekDays(weekStartDate), now);
  const workedDays = week.days.filter((day) => day.records.length > 0).reverse();
  const hasFlaggedShift = workedDays.some((day) => day.records.some((record) => isRecordFlagged(record, now)));

  if (workedDays.length === 0) return emptyState;
  return (
    <Column gap="sm">
      <ListGroup title={title} trailing={<AppText variant="subheading">{formatDuration(week.clockedMs)}</AppText>}>
        {workedDays.map((day) => (
          <DayRow key={day.date} day={day} now={now} />
        ))}
      </ListGroup>
      {hasFlaggedShift && (
        <AppText variant="caption" tone="secondary">
          {clockStrings.flaggedHint}
        </AppText>
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    alignContent: 'center',
    columnGap: SPACING.sm,
    minHeight: TARGET_SIZE.standard,
    paddingVertical: SPACING.sm,
  },
  date: { minWidth: '21%' },
  total: { flexGrow: 1, alignItems: 'flex-end' },
});
