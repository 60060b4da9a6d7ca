import { useState } from 'react';
import { CostsReport } from '@/components/reports/CostsReport';
import { JobsReport } from '@/components/reports/JobsReport';
import { PeopleReport } from '@/components/reports/PeopleReport';
import { ReportFilterSheet } from '@/components/reports/ReportFilterSheet';
import { SpeedReport } from '@/components/reports/SpeedReport';
import { RoleGate } from '@/components/shell/RoleGate';
import { TabScreen } from '@/components/shell/TabScreen';
import { SegmentedControl } from '@/components/ui';
import { useReportRefresh } from '@/hooks/reports/useReportRefresh';
import { useReportFilter } from '@/hooks/reports/useReportFilter';
import { reportStrings } from '@/i18n/reports';
import { openSheet } from '@/stores/sheetStore';
import type { ReportName } from '@/types/reports';

const REPORT_COMPONENTS = { speed: SpeedReport, people: PeopleReport, jobs: JobsReport, costs: CostsReport };

const SEGMENTS = (['speed', 'people', 'jobs', 'costs'] as const).map((value) => ({
  value,
  label: reportStrings.names[value],
}));

function ReportsContent() {
  const [reportName, setReportName] = useState<ReportName>('speed');
  const { label } = useReportFilter();
  const refresh = useReportRefresh();
  const SelectedReport = REPORT_COMPONENTS[reportName];

  return (
    <TabScreen
      title={reportStrings.title}
      overline={label}
      onOverlinePress={() => openSheet(<ReportFilterSheet />)}
      refresh={refresh}
    >
      <SegmentedControl segments={SEGMENTS} value={reportName} onChange={setReportName} />
      <SelectedReport />
    </TabScreen>
  );
}

export function ReportsScreen() {
  return (
    <RoleGate minimumRole="manager">
      <ReportsContent />
    </RoleGate>
  );
}
