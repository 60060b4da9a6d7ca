import { addCalendarDays, getDayStart, type ReportPeriod, type Workspace } from '@prepline/domain';
import type { Identity } from '../../core/tokens';
import type { Dependencies } from '../../dependencies';
import { configureReportPlanner, type ReportScope } from '../../queries/reports/scope';
import type { ReportQuery } from '../../schemas/reports';
import { readAsMember, requireManager } from '../transactions';

export interface ReportContext extends ReportScope {
  workspace: Workspace;
  period: ReportPeriod;
}

/** Runs `buildReport` for a manager on one snapshot, with the period resolved in the workspace's time zone. */
export function readReport<T>(
  dependencies: Dependencies,
  identity: Identity,
  { siteIds, ...period }: ReportQuery,
  buildReport: (context: ReportContext) => Promise<T>,
): Promise<T> {
  return readAsMember(dependencies, identity, async (transaction, { member, workspace }) => {
    requireManager(member);
    await configureReportPlanner(transaction);
    return buildReport({
      transaction,
      workspace,
      period,
      start: getDayStart(period.startDate, workspace.timeZone),
      end: getDayStart(addCalendarDays(period.endDate, 1), workspace.timeZone),
      siteIds: siteIds ?? null,
      now: new Date().toISOString(),
    });
  });
}
