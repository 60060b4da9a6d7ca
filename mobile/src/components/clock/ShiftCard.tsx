import {
  actions,
  clipIntervals,
  createDaysInterval,
  isClockEntryFlagged,
  listClockedIntervals,
  listWorkedIntervals,
  sumIntervalsMs,
  type ClockEntry,
  type Interval,
} from '@prepline/domain';
import { useMemo } from 'react';
import { StyleSheet } from 'react-native';
import { AppText, Badge, Button, Card, Column } from '@/components/ui';
import { RADIUS, SPACING } from '@/constants/theme';
import { useOpenClockEntry, useShiftLabel } from '@/hooks/useClock';
import { useNow, useToday } from '@/hooks/useNow';
import { useRepeatGuard } from '@/hooks/useRepeatGuard';
import { useSubmitAction } from '@/hooks/useSubmitAction';
import { useMember, useVehicles, useWorkspace } from '@/hooks/useWorkspaceState';
import { clockStrings } from '@/i18n/clock';
import { joinDetails } from '@/lib/text';
import { formatDuration } from '@/lib/time';
import { openSheet } from '@/stores/sheetStore';
import { ForgottenShiftSheet } from './ForgottenShiftSheet';

export function ShiftCard({ entries, siteId }: { entries: ClockEntry[]; siteId: string }) {
  const now = useNow();
  const { uid } = useMember();
  const vehicles = useVehicles();
  const openEntry = useOpenClockEntry();
  const shiftLabel = useShiftLabel();
  const submitAction = useSubmitAction();
  const isInert = useRepeatGuard(openEntry?.id);
  const today = createDaysInterval(useToday(), 1, useWorkspace().timeZone);
  const timeEntries = useMemo(
    () => [...vehicles.values()].flatMap((vehicle) => vehicle.timeEntries.filter((entry) => entry.uid === uid)),
    [vehicles, uid],
  );
  const formatTodayTotal = (intervals: Interval[]) => formatDuration(sumIntervalsMs(clipIntervals(intervals, today)));

  function describeShift() {
    if (!openEntry)
      return {
        tone: 'neutral',
        icon: 'clockIn',
        label: clockStrings.clockIn,
        onPress: () => submitAction(actions.clockIn(siteId)),
      } as const;
    if (isClockEntryFlagged(openEntry, now))
      return {
        tone: 'warning',
        icon: 'edit',
        label: clockStrings.enterFinishTime,
        onPress: () => openSheet(<ForgottenShiftSheet entry={openEntry} />),
      } as const;
    return {
      tone: 'success',
      icon: 'clockOut',
      label: clockStrings.clockOut,
      onPress: () => submitAction(actions.clockOut(openEntry.id)),
    } as const;
  }
  const { tone, ...buttonProps } = describeShift();

  return (
    <Card style={styles.card}>
      <Column gap="xs" style={styles.totals}>
        <Badge label={shiftLabel} tone={tone} icon="clockSelected" />
        <AppText variant="display">{formatTodayTotal(listClockedIntervals(entries, now))}</AppText>
        <AppText tone="secondary" isCentred>
          {joinDetails(
            clockStrings.today,
            clockStrings.formatJobTime(formatTodayTotal(listWorkedIntervals(timeEntries, now))),
          )}
        </AppText>
      </Column>
      <Button {...buttonProps} isInert={isInert} style={styles.button} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.lg, padding: 20 },
  totals: { alignItems: 'center' },
  button: { minHeight: 76, borderRadius: RADIUS.card },
});
