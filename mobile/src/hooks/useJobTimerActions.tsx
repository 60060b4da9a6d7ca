import {
  actions,
  combineActions,
  findOpenClockEntry,
  isClockEntryFlagged,
  type Job,
  type Vehicle,
} from '@prepline/domain';
import { ForgottenShiftSheet } from '@/components/clock/ForgottenShiftSheet';
import { ConfirmSheet } from '@/components/ui';
import { commonStrings } from '@/i18n/common';
import { jobStrings } from '@/i18n/jobs';
import { vehicleDetailStrings } from '@/i18n/vehicles';
import { formatRegistration } from '@/lib/vehicleText';
import { openSheet } from '@/stores/sheetStore';
import { showToast } from '@/stores/showToast';
import { useMemberServices } from './useServices';
import { useSubmitAction } from './useSubmitAction';

export function useJobTimerActions(vehicle: Vehicle, job: Job) {
  const { replica, identity, clock } = useMemberServices();
  const submitAction = useSubmitAction();
  // Read on press rather than subscribed to, so that list rows do not re-render for other records.
  const getView = () => replica.store.getState().view;

  function offerClockIn(): void {
    const clockInAndStart = combineActions(actions.clockIn(vehicle.siteId), actions.startJob(job));
    openSheet(
      <ConfirmSheet
        title={jobStrings.clockInFirst}
        message={jobStrings.clockInFirstMessage}
        confirmLabel={jobStrings.clockInAndStart}
        onConfirm={() => submitAction(clockInAndStart)}
      />,
    );
  }

  function startJob(): void {
    const shift = findOpenClockEntry(getView()?.clockEntries.values() ?? [], identity.uid);
    if (!shift) offerClockIn();
    else if (isClockEntryFlagged(shift, clock.getNow()))
      openSheet(<ForgottenShiftSheet entry={shift} onClosed={offerClockIn} />);
    else void submitAction(actions.startJob(job));
  }

  async function completeJob(): Promise<void> {
    if (!(await submitAction(actions.completeJob(job)))) return;
    const isReady = getView()?.vehicles.get(vehicle.id)?.status === 'ready';
    showToast({
      message: isReady
        ? vehicleDetailStrings.formatReady(formatRegistration(vehicle.registration))
        : jobStrings.formatCompleted(job.title),
      actions: [{ label: commonStrings.undo, onPress: () => void submitAction(actions.undoCompletion(job)) }],
    });
  }

  return { startJob, completeJob, pauseJob: () => submitAction(actions.pauseTimer(job.id)) };
}
