import { actions, createDaysInterval, isClockEntryFlagged } from '@prepline/domain';
import { StyleSheet } from 'react-native';
import { AppText, Badge, Button, Card, Column } from '@/components/ui';
import { SPACING } from '@/constants/theme';
import { useOpenClockEntry, useShiftLabel } from '@/hooks/clock/useClock';
import { useClockOut } from '@/hooks/clock/useClockOut';
import { useIsReadOnly, useNow, useToday } from '@/hooks/useNow';
import { useRepeatGuard } from '@/hooks/useRepeatGuard';
import { useSubmitAction } from '@/hooks/useSubmitAction';
import { useWorkspace } from '@/hooks/useWorkspaceState';
import { clockStrings } from '@/i18n/clock';
import { joinDetails } from '@/lib/text';
import { formatDuration } from '@/lib/time';
import { sumRecordTimes, type TimeRecord } from '@/lib/clock/timeRecords';
import { openSheet } from '@/stores/sheetStore';
import { ForgottenShiftSheet } from './ForgottenShiftSheet';

export function ShiftCard({ records, siteId }: { records: TimeRecord[]; siteId: string }) {
  const now = useNow();
  const openEntry = useOpenClockEntry();
  const clockOut = useClockOut();
  const isReadOnly = useIsReadOnly();
  const shiftLabel = useShiftLabel();
  const submitAction = useSubmitAction();
  const isInert = useRepeatGuard(openEntry?.id);
  const today = createDaysInterval(useToday(), 1, useWorkspace().timeZone);
  const { clockedMs, jobMs } = sumRecordTimes(records, today, now);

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
      onPress: () => clockOut(openEntry.id),
    } as const;
  }
  const { tone, ...buttonProps } = describeShift();

  return (
    <Card style={styles.card}>
      <Column gap="xs" style={styles.totals}>
        <Badge label={shiftLabel} tone={tone} icon="clockSelected" />
        <AppText variant="display">{formatDuration(clockedMs)}</AppText>
        <AppText tone="secondary" isCentred>
          {joinDetails(clockStrings.today, clockStrings.formatJobTime(formatDuration(jobMs)))}
        </AppText>
      </Column>
      {(openEntry || !isReadOnly) && <Button {...buttonProps} size="large" isInert={isInert} />}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.lg, padding: SPACING.lg },
  totals: { alignItems: 'center' },
});
