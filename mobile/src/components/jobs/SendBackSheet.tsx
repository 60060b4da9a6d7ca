import { actions, type Job } from '@prepline/domain';
import { AppText, ReasonSheet } from '@/components/ui';
import { useSubmitAction } from '@/hooks/useSubmitAction';
import { useSettings } from '@/hooks/useWorkspaceState';
import { reworkStrings } from '@/i18n/jobs';
import { getProcessName } from '@/lib/settingNames';
import { showToast } from '@/stores/showToast';

export function SendBackSheet({ job }: { job: Job }) {
  const submitAction = useSubmitAction();
  const processName = getProcessName(useSettings(), job.processId);

  async function sendJobBack(reason: string): Promise<boolean> {
    const isSaved = await submitAction(actions.sendJobBack(job, reason));
    if (isSaved) showToast({ message: reworkStrings.formatSentBack(processName) });
    return isSaved;
  }

  return (
    <ReasonSheet
      title={reworkStrings.sendBack}
      subtitle={job.title}
      confirmLabel={reworkStrings.sendBack}
      suggestions={reworkStrings.reasons}
      onSubmit={sendJobBack}
    >
      <AppText tone="secondary">{reworkStrings.explanation}</AppText>
    </ReasonSheet>
  );
}
