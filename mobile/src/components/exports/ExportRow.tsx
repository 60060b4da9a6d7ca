import { ActivityIndicator } from 'react-native';
import { Icon, ListRow } from '@/components/ui';
import type { IconName } from '@/constants/icons';
import { useExport } from '@/hooks/exports/useExport';
import { useTheme } from '@/hooks/useTheme';
import { exportStrings } from '@/i18n/exports';
import type { ExportRequest } from '@/services/api/exports';

interface ExportRowProps {
  title: string;
  subtitle: string;
  icon: IconName;
  request: ExportRequest;
}

export function ExportRow({ request, ...content }: ExportRowProps) {
  const theme = useTheme();
  const { isExporting, startExport } = useExport(request);
  const trailing = isExporting ? (
    <ActivityIndicator color={theme.textSecondary} aria-label={exportStrings.preparing} />
  ) : (
    <Icon name="share" size={20} tone="secondary" />
  );
  return <ListRow {...content} trailing={trailing} onPress={startExport} />;
}
