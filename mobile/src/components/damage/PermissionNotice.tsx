import { Button, EmptyState } from '@/components/ui';
import type { CapturePermission } from '@/device/capture/types';
import { useAdapters } from '@/hooks/useServices';
import { captureStrings } from '@/i18n/damage';

export function PermissionNotice({ permission }: { permission: CapturePermission }) {
  const { openSystemSettings } = useAdapters();
  return (
    <EmptyState icon={permission} tone="warning" {...captureStrings.permissions[permission]}>
      <Button icon="settings" label={captureStrings.openSettings} onPress={openSystemSettings} />
    </EmptyState>
  );
}
