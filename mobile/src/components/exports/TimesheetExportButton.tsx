import type { ReportPeriod } from '@prepline/domain';
import { exportStrings } from '@/i18n/exports';
import { ExportButton } from './ExportButton';

/** Covers every site, because payroll needs all of a person's hours. */
export function TimesheetExportButton(period: ReportPeriod) {
  return <ExportButton label={exportStrings.exportTimesheets} name="timesheets" filter={{ ...period, siteIds: [] }} />;
}
