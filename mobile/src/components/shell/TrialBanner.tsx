import { countTrialDaysLeft } from '@prepline/domain';
import { Banner } from '@/components/ui';
import { useNow } from '@/hooks/useNow';
import { useWorkspace } from '@/hooks/useWorkspaceState';
import { shellStrings } from '@/i18n/shell';

const WARNING_DAYS = 3;

export function TrialBanner() {
  const workspace = useWorkspace();
  const dayCount = countTrialDaysLeft(workspace, useNow());
  if (workspace.status !== 'trial' || dayCount === 0) return null;
  const isEnding = dayCount <= WARNING_DAYS;
  return (
    <Banner
      tone={isEnding ? 'warning' : 'action'}
      icon={isEnding ? 'warning' : 'trial'}
      message={shellStrings.formatTrialDays(dayCount)}
    />
  );
}
