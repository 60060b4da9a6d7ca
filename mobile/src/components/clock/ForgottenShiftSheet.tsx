import { actions, addMs, findOpenTimer, type ClockEntry } from '@prepline/domain';
import { formatInTimeZone } from 'date-fns-tz';
import { useState } from 'react';
import { AppText, Banner, Button, DateTimeField, Sheet } from '@/components/ui';
import { useRunningJob } from '@/hooks/clock/useClock';
import { useNow } from '@/hooks/useNow';
import { useSubmitAction } from '@/hooks/useSubmitAction';
import { useWorkspace } from '@/hooks/useWorkspaceState';
import { clockStrings } from '@/i18n/clock';
import { formatDateTime, formatTime } from '@/lib/time';
import { DEFAULT_SHIFT_MS, getFinishTimestamp } from '@/lib/clock/timeCorrections';
import { closeSheet } from '@/stores/sheetStore';

export function ForgottenShiftSheet({ entry, onClosed }: { entry: ClockEntry; onClosed?: () => void }) {
  const { timeZone } = useWorkspace();
  const now = useNow();
  const submitAction = useSubmitAction();
  const runningJob = useRunningJob();
  const timer = runningJob && findOpenTimer([runningJob.vehicle], entry.uid);
  const [time, setTime] = useState(() => formatInTimeZone(addMs(entry.inAt, DEFAULT_SHIFT_MS), timeZone, 'HH:mm'));
  const outAt = getFinishTimestamp(entry.inAt, time, timeZone);

  async function saveFinishTime(): Promise<void> {
    if (!(await submitAction(actions.clockOut(entry.id, outAt)))) return;
    closeSheet();
    onClosed?.();
  }

  return (
    <Sheet
      title={clockStrings.forgottenTitle}
      footer={<Button label={clockStrings.saveFinishTime} isDisabled={outAt > now} onPress={saveFinishTime} />}
    >
      <AppText tone="secondary">{clockStrings.formatForgottenMessage(formatDateTime(entry.inAt, timeZone))}</AppText>
      {runningJob && timer && (
        <Banner
          icon="timer"
          message={clockStrings.formatForgottenTimer(runningJob.job.title, formatTime(timer.entry.start, timeZone))}
        />
      )}
      <DateTimeField
        mode="time"
        label={clockStrings.finishTime}
        value={time}
        defaultValue={time}
        hint={formatDateTime(outAt, timeZone)}
        error={outAt > now ? clockStrings.futureFinishTime : undefined}
        onChange={setTime}
      />
    </Sheet>
  );
}
