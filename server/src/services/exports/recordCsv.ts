import { getDayStart, getElapsedMs, listBucketStartDates, type VehicleStatus } from '@prepline/domain';
import { millisecondsInDay } from 'date-fns/constants';
import { listVehicleCosts, type VehicleCosts } from '../../queries/reports/costs';
import { listMemberTimesByBucket } from '../../queries/reports/memberTimes';
import type { ReportContext } from '../reports/readReport';
import { formatCsv, formatDecimal, formatPounds } from './formatCsv';
import { MEMBER_TIME_COLUMNS } from './reportCsv';

const STATUS_LABELS: Record<VehicleStatus, string> = {
  checked_in: 'Checked in',
  in_prep: 'In prep',
  ready: 'Ready',
  archived: 'Archived',
};

export async function buildTimesheetsCsv(context: ReportContext): Promise<string> {
  const dates = listBucketStartDates(context.period, 'day');
  const dayStarts = dates.map((date) => getDayStart(date, context.workspace.timeZone));
  return formatCsv(await listMemberTimesByBucket(context, dayStarts), {
    Person: (row) => row.name,
    Email: (row) => row.email,
    Date: (row) => dates[row.bucketIndex],
    ...MEMBER_TIME_COLUMNS,
  });
}

function getCompletionMs({ checkedInAt, completedAt, isImportedReady }: VehicleCosts): number | null {
  return completedAt === null || isImportedReady ? null : getElapsedMs(checkedInAt, completedAt);
}

export async function buildVehiclesCsv(context: ReportContext): Promise<string> {
  // The sv-SE date format is YYYY-MM-DD. One shared formatter is much faster than `getCalendarDate` on every row.
  const dateFormat = new Intl.DateTimeFormat('sv-SE', { timeZone: context.workspace.timeZone });
  return formatCsv(await listVehicleCosts(context), {
    Registration: (row) => row.registration,
    'Stock number': (row) => row.stockNo,
    VIN: (row) => row.vin,
    Make: (row) => row.make,
    Model: (row) => row.model,
    Year: (row) => row.year,
    Site: (row) => row.siteName,
    Status: (row) => STATUS_LABELS[row.status],
    Sold: (row) => (row.isSold ? 'Yes' : 'No'),
    'Checked in': (row) => dateFormat.format(new Date(row.checkedInAt)),
    Ready: (row) => row.completedAt && dateFormat.format(new Date(row.completedAt)),
    'Days to completion': (row) => formatDecimal(getCompletionMs(row), millisecondsInDay),
    Jobs: (row) => row.jobCount,
    'Unpriced jobs': (row) => row.unpricedCount,
    'Estimate (£)': (row) => formatPounds(row.estimatePence),
    'Cost (£)': (row) => formatPounds(row.spendPence),
    'Budget (£)': (row) => formatPounds(row.budgetPence),
  });
}
