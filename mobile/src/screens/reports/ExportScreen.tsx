import { isAdmin } from '@prepline/domain';
import { ExportRow } from '@/components/exports/ExportRow';
import { ReportFilterFields } from '@/components/reports/ReportFilterFields';
import { RoleGate } from '@/components/shell/RoleGate';
import { StackScreen } from '@/components/shell/StackScreen';
import { SyncBanner } from '@/components/sync/SyncBanner';
import { AppText, ListGroup } from '@/components/ui';
import { useToday } from '@/hooks/useNow';
import { useReportFilter } from '@/hooks/reports/useReportFilter';
import { useMember } from '@/hooks/useWorkspaceState';
import { exportStrings } from '@/i18n/exports';
import { createCsvExportRequest, createWorkspaceExportRequest } from '@/services/api/exports';

const SPREADSHEETS = [
  { name: 'timesheets', icon: 'clock' },
  { name: 'vehicles', icon: 'vehicle' },
  { name: 'speed', icon: 'reports' },
  { name: 'people', icon: 'team' },
  { name: 'jobs', icon: 'jobs' },
  { name: 'costs', icon: 'money' },
] as const;

export function ExportScreen() {
  const today = useToday();
  const member = useMember();
  const { filter } = useReportFilter();

  return (
    <RoleGate minimumRole="manager">
      <StackScreen title={exportStrings.title} header={<SyncBanner />}>
        <ReportFilterFields />
        <ListGroup title={exportStrings.spreadsheets}>
          {SPREADSHEETS.map(({ name, icon }) => (
            <ExportRow
              key={name}
              {...exportStrings.files[name]}
              icon={icon}
              request={createCsvExportRequest(name, filter)}
            />
          ))}
        </ListGroup>
        <AppText variant="caption" tone="secondary">
          {exportStrings.spreadsheetsNote}
        </AppText>
        {isAdmin(member) && (
          <>
            <ListGroup title={exportStrings.workspace}>
              <ExportRow
                {...exportStrings.workspaceFile}
                icon="archive"
                request={createWorkspaceExportRequest(today)}
              />
            </ListGroup>
            <AppText variant="caption" tone="secondary">
              {exportStrings.workspaceNote}
            </AppText>
          </>
        )}
      </StackScreen>
    </RoleGate>
  );
}
