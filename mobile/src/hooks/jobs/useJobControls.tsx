import { actions, findStartBlocker } from '@prepline/domain';
import { SendBackSheet } from '@/components/jobs/SendBackSheet';
import { AppText, Button, Row, type ButtonProps } from '@/components/ui';
import { approvalStrings, jobStrings, reworkStrings } from '@/i18n/jobs';
import { listJobCommands, type JobCommand } from '@/lib/jobs/jobCommands';
import type { VehicleJob } from '@/lib/jobs/jobLists';
import { describeStartBlocker } from '@/lib/jobs/jobText';
import { getProcessName } from '@/lib/settingNames';
import { openSheet } from '@/stores/sheetStore';
import { useApprovalActions } from './useApprovalActions';
import { useJobTimerActions } from './useJobTimerActions';
import { useIsReadOnly, useNow } from '@/hooks/useNow';
import { useRepeatGuard } from '@/hooks/useRepeatGuard';
import { useSubmitAction } from '@/hooks/useSubmitAction';
import { useMember, useSettings } from '@/hooks/useWorkspaceState';

/** The next step for this job and member, as the content of a footer; null when there is none. */
export function useJobControls({ vehicle, job }: VehicleJob) {
  const member = useMember();
  const settings = useSettings();
  const submitAction = useSubmitAction();
  const { startJob, pauseJob, completeJob } = useJobTimerActions(vehicle, job);
  const { approveJobs, openRejectSheet } = useApprovalActions([job]);
  const commands = listJobCommands({ vehicle, job }, { member, settings, now: useNow(), isReadOnly: useIsReadOnly() });
  const isInert = useRepeatGuard(commands.join());
  if (commands.length === 0) return null;

  const hasStart = commands.some(
    (command) => command === 'start' || command === 'resume' || command === 'startProcess',
  );
  const blocker = hasStart ? findStartBlocker(member, settings, vehicle, job) : null;
  const startProps = { icon: 'play', isDisabled: blocker !== null, onPress: startJob } as const;
  const buttons: Record<JobCommand, ButtonProps> = {
    request: { label: jobStrings.requestApproval, onPress: () => submitAction(actions.requestJob(job)) },
    approve: { label: approvalStrings.approve, icon: 'check', onPress: approveJobs },
    reject: { label: approvalStrings.reject, onPress: openRejectSheet },
    reopen: { label: jobStrings.reopen, onPress: () => submitAction(actions.reopenJob(job)) },
    startProcess: {
      label: jobStrings.formatStartProcess(getProcessName(settings, job.processId)),
      onPress: () => submitAction(actions.startProcess(vehicle.id, job.processId)),
    },
    start: { label: jobStrings.start, ...startProps },
    resume: { label: jobStrings.resume, ...startProps },
    pause: { label: jobStrings.pause, icon: 'pause', onPress: pauseJob },
    complete: { label: jobStrings.complete, icon: 'check', onPress: completeJob },
    undo: {
      label: jobStrings.undoCompletion,
      variant: 'secondary',
      onPress: () => submitAction(actions.undoCompletion(job)),
    },
    sendBack: {
      label: reworkStrings.sendBack,
      variant: 'secondary',
      onPress: () => openSheet(<SendBackSheet job={job} />),
    },
  };

  return (
    <>
      {blocker && (
        <AppText variant="captionStrong" tone="warning" isCentred>
          {describeStartBlocker(blocker, vehicle, job, settings)}
        </AppText>
      )}
      <Row isWrapping>
        {commands.map((command) => (
          <Button
            key={command}
            isFlexible
            isInert={isInert}
            variant={command === commands.at(-1) ? 'primary' : 'secondary'}
            {...buttons[command]}
          />
        ))}
      </Row>
    </>
  );
}
