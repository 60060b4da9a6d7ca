import type { ReportPeriod } from '@prepline/domain';
import type { ApiSchemas } from './api';

export interface Reports {
  speed: ApiSchemas['SpeedReport'];
  people: ApiSchemas['PeopleReport'];
  jobs: ApiSchemas['JobsReport'];
  costs: ApiSchemas['CostsReport'];
}

export type ReportName = keyof Reports;
export type CsvExportName = ApiSchemas['CsvExportName'];

export interface ReportFilter extends ReportPeriod {
  /** Empty for every site. */
  siteIds: readonly string[];
}
