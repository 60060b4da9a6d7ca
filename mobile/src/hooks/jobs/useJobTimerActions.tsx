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
import { AddJobSheet } from '@/components/jobs/AddJobSheet';
import { TestResultSheet, type TestResult } from '@/components/jobs/TestResultSheet';
import { ConfirmSheet } from '@/components/ui';
import { commonStrings } from '@/i18n/common';
import { jobStrings, testResultStrings } from '@/i18n/jobs';
import { parkingStrings } from '@/i18n/parking';
import { vehicleDetailStrings } from '@/i18n/vehicles';
import { findRunningJob } from '@/lib/jobs/jobLists';
import { describeCompletedJob, describePausedJob } from '@/lib/jobs/jobText';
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
  const findTimedJob = () => findRunningJob(getView()?.vehicles.values() ?? [], identity.uid);
  const isTimedByMember = () => listWorkingUids(vehicle, job).includes(identity.uid);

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

  async function switchTimer(): Promise<void> {
    const previousJob = findTimedJob();
    if ((await submitAction(actions.startJob(job))) && previousJob)
      showToast({ message: describePausedJob(previousJob) });
  }

  function startJob(): void {
    const forgottenShift = findForgottenShift();
    if (forgottenShift) openSheet(<ForgottenShiftSheet entry={forgottenShift} onClosed={openClockInSheet} />);
    else if (findOpenShift()) void switchTimer();
    else openClockInSheet();
  }

  /** A timer left running overnight ends with its shift, at the finish time, rather than now. */
  function pauseJob(): void {
    const forgottenShift = findForgottenShift();
    if (forgottenShift) openSheet(<ForgottenShiftSheet entry={forgottenShift} />);
    else void submitAction(actions.pauseTimer(job.id));
  }

  function describeCompletion(testResult?: TestResult): string {
    return getView()?.vehicles.get(vehicle.id)?.status === 'ready'
      ? vehicleDetailStrings.formatReady(formatRegistration(vehicle.registration))
      : describeCompletedJob({ vehicle, job }, testResult);
  }

  /** Restarts the timer that the completion stopped, unless the member has since clocked out or started another. */
  function undoCompletion(): void {
    // `vehicle` is from the render before the completion, so it still holds the stopped timer as open.
    const restartsTimer = isTimedByMember() && findOpenShift() !== undefined && !findTimedJob();
    const undo = actions.undoCompletion(job);
    void submitAction(restartsTimer ? combineActions(undo, actions.startJob(job)) : undo);
  }

  async function submitCompletion(testResult?: TestResult): Promise<void> {
    const completion = actions.completeJob(job, testResult);
    // A planned job is offered for completion only where its request approves it.
    const action = job.state === 'planned' ? combineActions(actions.requestJob(job), completion) : completion;
    if (!(await submitAction(action))) return;
    const nextStep =
      testResult === 'fail'
        ? {
            label: testResultStrings.addRepair,
            onPress: () => openSheet(<AddJobSheet vehicleId={vehicle.id} title={testResultStrings.addRepair} />),
          }
        : { label: parkingStrings.title, onPress: () => router.navigate(`/vehicles/${vehicle.id}/park`) };
    showToast({
      message: describeCompletion(testResult),
      tone: testResult === 'fail' ? 'danger' : 'success',
      actions: [{ label: commonStrings.undo, onPress: undoCompletion }, nextStep],
    });
  }

  function beginCompletion(): void {
    if (job.asksTestResult) openSheet(<TestResultSheet vehicle={vehicle} job={job} onSelect={submitCompletion} />);
    else void submitCompletion();
  }

  function completeJob(): void {
    const forgottenShift = isTimedByMember() && findForgottenShift();
    if (forgottenShift) openSheet(<ForgottenShiftSheet entry={forgottenShift} onClosed={beginCompletion} />);
    else beginCompletion();
  }

  return { startJob, pauseJob, completeJob };
}
