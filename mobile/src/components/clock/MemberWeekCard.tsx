import { StyleSheet } from 'react-native';
import { AppText, Badge, Card, Column, Row } from '@/components/ui';
import { SPACING } from '@/constants/theme';
import { useNow } from '@/hooks/useNow';
import { useTheme } from '@/hooks/useTheme';
import { clockStrings, timesheetStrings } from '@/i18n/clock';
import { formatDate, formatDuration } from '@/lib/time';
import { summariseWeek, type Day, type DaySummary, type MemberTimesheet } from '@/lib/clock/timesheets';
import { FlaggedBadge } from './FlaggedBadge';

/** Seven cells share the card's width. */
const MAX_CELL_FONT_SCALE = 1.4;

function DayCell({ day, isFlagged }: { day: DaySummary; isFlagged: boolean }) {
  const theme = useTheme();
  const tone = isFlagged ? 'warning' : 'action';
  const isEmpty = day.records.length === 0;
  return (
    <Column
      gap="none"
      isFlexible
      style={[styles.day, { backgroundColor: isEmpty ? theme.background : theme.tones[tone].background }]}
    >
      <AppText variant="micro" tone={isEmpty ? 'secondary' : tone}>
        {formatDate(day.date, 'EEEEE')}
      </AppText>
      <AppText
        variant="captionStrong"
        tone={isEmpty ? 'secondary' : tone}
        isCentred
        numberOfLines={2}
        adjustsFontSizeToFit
        maxFontSizeMultiplier={MAX_CELL_FONT_SCALE}
      >
        {day.clockedMs > 0 ? formatDuration(day.clockedMs).replace(' ', '\n') : '–'}
      </AppText>
    </Column>
  );
}

interface MemberWeekCardProps {
  timesheet: MemberTimesheet;
  days: Day[];
  onPress: () => void;
}

export function MemberWeekCard({ timesheet: { member, records, flaggedRecords }, days, onPress }: MemberWeekCardProps) {
  const week = summariseWeek(records, days, useNow());
  const hasRecords = week.days.some((day) => day.records.length > 0);
  const isDayFlagged = (day: DaySummary) => day.records.some((record) => flaggedRecords.includes(record));

  return (
    <Card onPress={onPress}>
      <Row align="flex-start">
        <Column gap="none" isFlexible>
          <Row isWrapping>
            <AppText variant="subheading" numberOfLines={2}>
              {member.displayName}
            </AppText>
            {week.days.some(isDayFlagged) && <FlaggedBadge />}
            {!member.active && <Badge label={timesheetStrings.deactivated} />}
          </Row>
          <AppText variant="caption" tone="secondary">
            {hasRecords ? clockStrings.formatJobTime(formatDuration(week.jobMs)) : timesheetStrings.noHours}
          </AppText>
        </Column>
        {hasRecords && <AppText variant="subheading">{formatDuration(week.clockedMs)}</AppText>}
      </Row>
      {hasRecords && (
        <Row gap="xs" align="stretch" aria-hidden>
          {week.days.map((day) => (
            <DayCell key={day.date} day={day} isFlagged={isDayFlagged(day)} />
          ))}
        </Row>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  day: { alignItems: 'center', paddingVertical: SPACING.xs, borderRadius: SPACING.sm },
});
