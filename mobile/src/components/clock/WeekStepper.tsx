import { addCalendarDays } from '@prepline/domain';
import { AppText, Column, IconButton, Row } from '@/components/ui';
import { useToday } from '@/hooks/useNow';
import { clockStrings, timesheetStrings } from '@/i18n/clock';
import { formatDate } from '@/lib/time';
import { listWeekStartDates } from '@/lib/clock/timesheets';

const RECENT_WEEK_NAMES = [clockStrings.thisWeek, timesheetStrings.lastWeek];

export function WeekStepper({ weekStartDate, onChange }: { weekStartDate: string; onChange: (date: string) => void }) {
  const weekStartDates = listWeekStartDates(useToday());
  const weekIndex = weekStartDates.filter((date) => date > weekStartDate).length;

  function getStepProps(indexOffset: number) {
    const date = weekStartDates[weekIndex + indexOffset];
    return { isDisabled: date === undefined, onPress: () => date && onChange(date) };
  }

  return (
    <Row>
      <IconButton icon="back" label={timesheetStrings.previousWeek} {...getStepProps(1)} />
      <Column gap="none" isFlexible accessible aria-live="polite">
        <AppText variant="subheading" isCentred>
          {RECENT_WEEK_NAMES[weekIndex] ?? timesheetStrings.formatWeeksAgo(weekIndex)}
        </AppText>
        <AppText variant="caption" tone="secondary" isCentred>
          {`${formatDate(weekStartDate, 'd MMM')} – ${formatDate(addCalendarDays(weekStartDate, 6))}`}
        </AppText>
      </Column>
      <IconButton icon="forward" label={timesheetStrings.nextWeek} {...getStepProps(-1)} />
    </Row>
  );
}
