import type { DamageItem } from '@prepline/domain';
import { AppText } from '@/components/ui';
import { useSettings, useWorkspace } from '@/hooks/useWorkspaceState';
import { damageStrings } from '@/i18n/damage';
import { getMemberName } from '@/lib/settingNames';
import { formatDateTime } from '@/lib/time';

export function DamageReporter({ item }: { item: DamageItem }) {
  const name = getMemberName(useSettings(), item.createdBy);
  return (
    <AppText variant="caption" tone="secondary" isCentred>
      {damageStrings.formatReporter(name, formatDateTime(item.createdAt, useWorkspace().timeZone))}
    </AppText>
  );
}
