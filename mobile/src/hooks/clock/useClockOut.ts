import { actions, combineActions } from '@prepline/domain';
import { useSubmitAction } from '@/hooks/useSubmitAction';
import { useMember, useVehicles } from '@/hooks/useWorkspaceState';
import { useIsReadOnly } from '@/hooks/useNow';
import { clockStrings } from '@/i18n/clock';
import { keyStrings } from '@/i18n/vehicles';
import { describePausedJob } from '@/lib/jobs/jobText';
import { formatRegistration } from '@/lib/vehicles/vehicleText';
import { showToast } from '@/stores/showToast';
import { useRunningJob } from './useClock';

/** Clocks out, then names the job that this paused and the keys that the member still holds. */
export function useClockOut() {
  const { uid } = useMember();
  const vehicles = useVehicles();
  const runningJob = useRunningJob();
  const isReadOnly = useIsReadOnly();
  const submitAction = useSubmitAction();

  return async function clockOut(entryId: string): Promise<void> {
    if (!(await submitAction(actions.clockOut(entryId)))) return;
    const pauseMessage = runningJob && describePausedJob(runningJob);
    const keyVehicles = Array.from(vehicles.values()).filter(({ keyHolderUid }) => keyHolderUid === uid);
    if (keyVehicles.length === 0 || isReadOnly) {
      if (pauseMessage) showToast({ message: pauseMessage });
      return;
    }
    const keyMessage = clockStrings.formatHeldKeys(
      keyVehicles.map(({ registration }) => formatRegistration(registration)),
    );
    const returnKeys = combineActions(...keyVehicles.map(({ id }) => actions.returnKeys(id)));
    showToast({
      message: pauseMessage ? `${pauseMessage}. ${keyMessage}` : keyMessage,
      actions: [{ label: keyStrings.return, onPress: () => submitAction(returnKeys) }],
    });
  };
}
