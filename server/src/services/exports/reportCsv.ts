import type { BucketUnit, HoldReason } from '@prepline/domain';
import { millisecondsInDay, millisecondsInMinute } from 'date-fns/constants';
import type { CostsReport, PeopleReport, SpeedReport } from '../../schemas/reports';
import { buildCostsReport, buildJobsReport, buildPeopleReport, buildSpeedReport } from '../reports/buildReports';
import type { ReportContext } from '../reports/readReport';
import { formatCsv, formatDecimal, formatHours, formatPounds, type CsvColumns } from './formatCsv';

interface GroupedRow {
  group: string;
  name?: string;
}

type SpeedRow = GroupedRow & Partial<SpeedReport['total']> & { jobCount?: number };
type CostRow = GroupedRow & Omit<CostsReport['total'], 'vehicleCount'> & { vehicleCount?: number };

const BUCKET_LABELS: Record<BucketUnit, string> = { day: 'Day', week: 'Week from', month: 'Month from' };
const HOLD_LABELS: Record<HoldReason, string> = { parts: 'Parts', supplier: 'Outside supplier', decision: 'Decision' };

export const MEMBER_TIME_COLUMNS: CsvColumns<PeopleReport['total']> = {
  'Clocked hours': (row) => formatHours(row.clockedMs),
  'Hours on jobs': (row) => formatHours(row.workedMs),
  'Flagged entries left out': (row) => row.flaggedEntryCount,
};

export async function buildSpeedCsv(context: ReportContext): Promise<string> {
  const { total, bucketUnit, buckets, sites, processes, holds, approvals } = await buildSpeedReport(context);
  const { jobCount, averageWaitMs } = approvals;
  const rows: SpeedRow[] = [
    { ...total, group: 'Total' },
    ...buckets.map((bucket) => ({ ...bucket, group: BUCKET_LABELS[bucketUnit], name: bucket.startDate })),
    ...sites.map((site) => ({ ...site, group: 'Site' })),
    ...processes.map((process) => ({ ...process, group: 'Process' })),
    ...holds.map((hold) => ({ ...hold, group: 'On hold', name: HOLD_LABELS[hold.reason] })),
    { group: 'Waiting for approval', jobCount, averageDays: averageWaitMs && averageWaitMs / millisecondsInDay },
  ];
  return formatCsv(rows, {
    Group: (row) => row.group,
    Name: (row) => row.name,
    Vehicles: (row) => row.vehicleCount,
    Jobs: (row) => row.jobCount,
    'Average days': (row) => formatDecimal(row.averageDays),
    'Of which on hold': (row) => formatDecimal(row.averageHeldDays),
    'Vehicles within target': (row) => row.withinTargetCount,
  });
}

export async function buildPeopleCsv(context: ReportContext): Promise<string> {
  const { members } = await buildPeopleReport(context);
  return formatCsv(members, { Person: (row) => row.name, ...MEMBER_TIME_COLUMNS });
}

export async function buildJobsCsv(context: ReportContext): Promise<string> {
  const { jobTypes } = await buildJobsReport(context, null);
  return formatCsv(jobTypes, {
    'Job type': (row) => row.name,
    Process: (row) => row.processName,
    'Jobs completed': (row) => row.jobCount,
    'Jobs timed': (row) => row.timedJobCount,
    'Total hours': (row) => formatHours(row.workedMs),
    'Average minutes taken': (row) => formatDecimal(row.workedMs, row.timedJobCount * millisecondsInMinute),
    'Average minutes allowed': (row) => formatDecimal(row.comparedLabourMinutes, row.comparedJobCount),
    'Flagged entries left out': (row) => row.flaggedEntryCount,
  });
}

export async function buildCostsCsv(context: ReportContext): Promise<string> {
  const { total, sites, processes, vehicles } = await buildCostsReport(context, null);
  const rows: CostRow[] = [
    { ...total, group: 'Total' },
    ...sites.map((site) => ({ ...site, group: 'Site' })),
    ...processes.map((process) => ({ ...process, group: 'Process' })),
    ...vehicles.map((vehicle) => ({ ...vehicle, group: 'Vehicle', name: vehicle.registration })),
  ];
  return formatCsv(rows, {
    Group: (row) => row.group,
    Name: (row) => row.name,
    Vehicles: (row) => row.vehicleCount,
    'Jobs completed': (row) => row.jobCount,
    'Spend (£)': (row) => formatPounds(row.spendPence),
    'Unpriced jobs': (row) => row.unpricedCount,
    'Jobs with estimate and actual': (row) => row.comparedJobCount,
    'Their estimate (£)': (row) => formatPounds(row.comparedEstimatePence),
    'Their actual cost (£)': (row) => formatPounds(row.comparedActualPence),
  });
}
