import {
  actions,
  combineActions,
  findOpenClockEntry,
  isClockEntryFlagged,
  type ClockEntry,
  type Job,
  type Vehicle,
} from '@prepline/domain';
import { router } from 'expo-router';
import { ForgottenShiftSheet } from '@/components/clock/ForgottenShiftSheet';
import { TestResultSheet, type TestResult } from '@/components/jobs/TestResultSheet';
import { ConfirmSheet } from '@/components/ui';
import { commonStrings } from '@/i18n/common';
import { jobStrings, testResultStrings } from '@/i18n/jobs';
import { vehicleDetailStrings } from '@/i18n/vehicles';
import { listWorkingUids } from '@/lib/jobs/jobTimers';
import { formatRegistration } from '@/lib/vehicles/vehicleText';
import { openSheet } from '@/stores/sheetStore';
import { showToast } from '@/stores/showToast';
import { useMemberServices } from '@/hooks/useServices';
import { useSubmitAction } from '@/hooks/useSubmitAction';

export function useJobTimerActions(vehicle: Vehicle, job: Job) {
  const { replica, identity, clock } = useMemberServices();
  const submitAction = useSubmitAction();
  // Read on press rather than subscribed to, so that list rows do not re-render for other records.
  const getView = () => replica.store.getState().view;
  const findOpenShift = () => findOpenClockEntry(getView()?.clockEntries.values() ?? [], identity.uid);

  function openClockInSheet(): void {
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

  function findForgottenShift(): ClockEntry | undefined {
    const shift = findOpenShift();
    return shift && isClockEntryFlagged(shift, clock.getNow()) ? shift : undefined;
  }

  function startJob(): void {
    const forgottenShift = findForgottenShift();
    if (forgottenShift) openSheet(<ForgottenShiftSheet entry={forgottenShift} onClosed={openClockInSheet} />);
    else if (findOpenShift()) void submitAction(actions.startJob(job));
    else openClockInSheet();
  }

  /** A timer left running overnight ends with its shift, at the finish time, rather than now. */
  function pauseJob(): void {
    const forgottenShift = findForgottenShift();
    if (forgottenShift) openSheet(<ForgottenShiftSheet entry={forgottenShift} />);
    else void submitAction(actions.pauseTimer(job.id));
  }

  function describeCompletion(testResult?: TestResult): string {
    if (testResult === 'fail') return testResultStrings.formatFailed(job.title);
    return getView()?.vehicles.get(vehicle.id)?.status === 'ready'
      ? vehicleDetailStrings.formatReady(formatRegistration(vehicle.registration))
      : jobStrings.formatCompleted(job.title);
  }

  async function submitCompletion(testResult?: TestResult): Promise<void> {
    if (!(await submitAction(actions.completeJob(job, testResult)))) return;
    showToast({
      message: describeCompletion(testResult),
      tone: testResult === 'fail' ? 'danger' : 'success',
      actions: [
        { label: commonStrings.undo, onPress: () => void submitAction(actions.undoCompletion(job)) },
        { label: jobStrings.recordParking, onPress: () => router.navigate(`/vehicles/${vehicle.id}/park`) },
      ],
    });
  }

  function beginCompletion(): void {
    if (job.asksTestResult) openSheet(<TestResultSheet vehicle={vehicle} job={job} onSelect={submitCompletion} />);
    else void submitCompletion();
  }

  function completeJob(): void {
    const forgottenShift = listWorkingUids(vehicle, job).includes(identity.uid) && findForgottenShift();
    if (forgottenShift) openSheet(<ForgottenShiftSheet entry={forgottenShift} onClosed={beginCompletion} />);
    else beginCompletion();
  }

  return { startJob, pauseJob, completeJob };
}
