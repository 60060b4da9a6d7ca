import { actions, canUndoCompletion, findStartBlocker, isManager } from '@prepline/domain';
import { AppText, Button, Row } from '@/components/ui';
import { useApprovalActions } from '@/hooks/useApprovalActions';
import { useJobTimerActions } from '@/hooks/useJobTimerActions';
import { useNow } from '@/hooks/useNow';
import { useRepeatGuard } from '@/hooks/useRepeatGuard';
import { useSubmitAction } from '@/hooks/useSubmitAction';
import { useMember, useSettings } from '@/hooks/useWorkspaceState';
import { approvalStrings, jobStrings } from '@/i18n/jobs';
import type { VehicleJob } from '@/lib/jobLists';
import { describeStartBlocker, getDisplayState, listJobTimeEntries } from '@/lib/jobText';

/** The next step for this job and member, as the content of a footer; null when there is none. */
export function useJobControls({ vehicle, job }: VehicleJob) {
  const member = useMember();
  const settings = useSettings();
  const now = useNow();
  const submitAction = useSubmitAction();
  const { startJob, pauseJob, completeJob } = useJobTimerActions(vehicle, job);
  const { approveJobs, askRejectReason } = useApprovalActions([job]);
  const isTiming = listJobTimeEntries(vehicle, job).some((entry) => entry.end === null && entry.uid === member.uid);
  const isInert = useRepeatGuard(`${job.state}/${isTiming}`);
  const blocker = findStartBlocker(member, settings, vehicle, job);

  if (job.cancelledAt !== null || blocker === 'forbidden') return null;
  if (job.state === 'completed') {
    if (!canUndoCompletion(member, job, now)) return null;
    return (
      <Button
        variant="secondary"
        icon="undo"
        label={jobStrings.undoCompletion}
        isInert={isInert}
        onPress={() => submitAction(actions.undoCompletion(job))}
      />
    );
  }
  if (job.state === 'rejected')
    return <Button label={jobStrings.reopen} isInert={isInert} onPress={() => submitAction(actions.reopenJob(job))} />;
  if (job.state === 'planned' && blocker === 'approval_required') {
    return (
      <Button
        label={jobStrings.requestApproval}
        isInert={isInert}
        onPress={() => submitAction(actions.requestJob(job))}
      />
    );
  }
  if (job.state === 'requested' && isManager(member)) {
    return (
      <Row isWrapping>
        <Button
          isFlexible
          variant="secondary"
          label={approvalStrings.reject}
          isInert={isInert}
          onPress={askRejectReason}
        />
        <Button isFlexible icon="check" label={approvalStrings.approve} isInert={isInert} onPress={approveJobs} />
      </Row>
    );
  }
  if (job.state === 'in_progress') {
    const startLabel = getDisplayState(vehicle, job) === 'paused' ? jobStrings.resume : jobStrings.start;
    return (
      <Row isWrapping>
        <Button
          isFlexible
          variant="secondary"
          icon={isTiming ? 'pause' : 'play'}
          label={isTiming ? jobStrings.pause : startLabel}
          isInert={isInert}
          onPress={isTiming ? pauseJob : startJob}
        />
        <Button isFlexible icon="check" label={jobStrings.complete} isInert={isInert} onPress={completeJob} />
      </Row>
    );
  }
  return (
    <>
      {blocker && (
        <AppText variant="captionStrong" tone="warning" isCentred>
          {describeStartBlocker(blocker, vehicle, job, settings)}
        </AppText>
      )}
      <Button icon="play" label={jobStrings.start} isDisabled={blocker !== null} isInert={isInert} onPress={startJob} />
    </>
  );
}
