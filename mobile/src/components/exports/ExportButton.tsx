import { Button } from '@/components/ui';
import { useExport } from '@/hooks/exports/useExport';
import { exportStrings } from '@/i18n/exports';
import { createCsvExportRequest } from '@/services/api/exports';
import type { CsvExportName, ReportFilter } from '@/types/reports';

export function ExportButton({ label, name, filter }: { label: string; name: CsvExportName; filter: ReportFilter }) {
  const { isExporting, startExport } = useExport(createCsvExportRequest(name, filter));
  return (
    <Button
      label={isExporting ? exportStrings.preparing : label}
      variant="secondary"
      icon="share"
      isLoading={isExporting}
      onPress={startExport}
    />
  );
}
