import { countTrialDaysLeft, getTrialPhase, isAdmin } from '@prepline/domain';
import { router } from 'expo-router';
import { useNow } from '@/hooks/useNow';
import { useMember, useWorkspace } from '@/hooks/useWorkspaceState';
import { trialStrings } from '@/i18n/trial';

/** Re-renders the caller periodically, as `useNow` does. */
export function useTrial() {
  const workspace = useWorkspace();
  const now = useNow();
  const phase = getTrialPhase(workspace, now);
  const dayCount = countTrialDaysLeft(workspace, now);

  function getHeadline(): string {
    if (phase === 'activated') return trialStrings.activatedHeadline;
    return phase === 'ended' ? trialStrings.endedHeadline : trialStrings.formatDaysLeft(dayCount);
  }
  return { phase, dayCount, headline: getHeadline() };
}

/** The `Banner` props that tell the member how to continue after the trial. */
export function useTrialNextStep() {
  return isAdmin(useMember())
    ? { detail: trialStrings.adminNextStep, onPress: () => router.navigate('/settings/trial') }
    : { detail: trialStrings.memberNextStep };
}
