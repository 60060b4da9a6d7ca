import { actions } from '@prepline/domain';
import type { ButtonProps } from '@/components/ui';
import { useJobTimerActions } from '@/hooks/jobs/useJobTimerActions';
import { useIsReadOnly, useNow } from '@/hooks/useNow';
import { useSubmitAction } from '@/hooks/useSubmitAction';
import { useMember, useSettings } from '@/hooks/useWorkspaceState';
import { jobStrings } from '@/i18n/jobs';
import { listJobCommands } from '@/lib/jobs/jobCommands';
import { type VehicleJob } from '@/lib/jobs/jobLists';
import { getJobStage } from '@/lib/jobs/jobStages';
import { CardButton } from './CardButton';

/** Start, Resume or Request, when one of them is the job's next step. */
export function JobCardButton({ vehicle, job }: VehicleJob) {
  const member = useMember();
  const settings = useSettings();
  const submitAction = useSubmitAction();
  const { startJob } = useJobTimerActions(vehicle, job);
  const commands = listJobCommands(
    { vehicle, job },
    { member, settings, now: useNow(null), isReadOnly: useIsReadOnly() },
  );
  const command = commands.find((name) => name === 'request' || name === 'start' || name === 'resume');
  const renderButton = (props: ButtonProps) => (
    <CardButton isFlexible variant="secondary" accessibilityLabel={`${props.label}: ${job.title}`} {...props} />
  );

  if (command === 'request')
    return renderButton({ label: jobStrings.request, onPress: () => submitAction(actions.requestJob(job)) });
  if (!command || getJobStage({ vehicle, job }, member, settings) !== 'toDo') return null;
  return renderButton({ label: jobStrings[command], icon: 'play', onPress: startJob });
}
