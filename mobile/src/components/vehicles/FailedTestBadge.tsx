import type { Job } from '@prepline/domain';
import { Badge } from '@/components/ui';
import { useSettings } from '@/hooks/useWorkspaceState';
import { processStrings } from '@/i18n/vehicles';
import { getProcessName } from '@/lib/settingNames';

export function FailedTestBadge({ retest }: { retest: Job }) {
  const processName = getProcessName(useSettings(), retest.processId);
  return <Badge tone="danger" icon="error" label={processStrings.formatTestFailed(processName)} />;
}
