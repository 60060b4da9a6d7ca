import type { Identity } from '../../core/tokens';
import type { Dependencies } from '../../dependencies';
import type { CsvExportName } from '../../schemas/exports';
import type { ReportQuery } from '../../schemas/reports';
import { readReport } from '../reports/readReport';
import { buildTimesheetsCsv, buildVehiclesCsv } from './recordCsv';
import { buildCostsCsv, buildJobsCsv, buildPeopleCsv, buildSpeedCsv } from './reportCsv';

const CSV_BUILDERS = {
  timesheets: buildTimesheetsCsv,
  vehicles: buildVehiclesCsv,
  speed: buildSpeedCsv,
  people: buildPeopleCsv,
  jobs: buildJobsCsv,
  costs: buildCostsCsv,
};

export function exportCsv(
  dependencies: Dependencies,
  identity: Identity,
  name: CsvExportName,
  query: ReportQuery,
): Promise<string> {
  return readReport(dependencies, identity, query, CSV_BUILDERS[name]);
}
