import { getBucketUnit, getDayStart, listBucketStartDates } from '@prepline/domain';
import { getCosts } from '../../queries/reports/costs';
import { getJobTimes } from '../../queries/reports/jobTimes';
import { listMemberTimes } from '../../queries/reports/memberTimes';
import { getApprovalWait, getCompletions, listProcessDurations } from '../../queries/reports/speed';
import type { CostsReport, JobsReport, PeopleReport, SpeedReport } from '../../schemas/reports';
import type { ReportContext } from './readReport';

const JOB_TYPE_LIMIT = 30;
const VEHICLE_LIMIT = 10;

const EMPTY_BUCKET = { vehicleCount: 0, withinTargetCount: 0, averageDays: null, averageHeldDays: null };

function createHeader({ period, now }: ReportContext) {
  return { ...period, generatedAt: now };
}

export async function buildSpeedReport(context: ReportContext): Promise<SpeedReport> {
  const { targetDays, timeZone } = context.workspace;
  const bucketUnit = getBucketUnit(context.period);
  const startDates = listBucketStartDates(context.period, bucketUnit);
  const bucketStarts = startDates.map((date) => getDayStart(date, timeZone));
  const { buckets, ...completions } = await getCompletions(context, bucketStarts, targetDays);
  const bucketsByIndex = new Map(buckets.map(({ bucketIndex, ...bucket }) => [bucketIndex, bucket]));

  return {
    ...createHeader(context),
    ...completions,
    targetDays,
    bucketUnit,
    buckets: startDates.map((startDate, index) => ({ startDate, ...(bucketsByIndex.get(index) ?? EMPTY_BUCKET) })),
    processes: await listProcessDurations(context),
    approvals: await getApprovalWait(context),
  };
}

export async function buildPeopleReport(context: ReportContext): Promise<PeopleReport> {
  const members = (await listMemberTimes(context))
    .map(({ email, bucketIndex, ...member }) => member)
    .sort((first, second) => second.clockedMs - first.clockedMs);
  const sumField = (field: keyof PeopleReport['total']) => members.reduce((total, member) => total + member[field], 0);

  return {
    ...createHeader(context),
    total: {
      clockedMs: sumField('clockedMs'),
      workedMs: sumField('workedMs'),
      flaggedEntryCount: sumField('flaggedEntryCount'),
    },
    members,
  };
}

export async function buildJobsReport(
  context: ReportContext,
  rowLimit: number | null = JOB_TYPE_LIMIT,
): Promise<JobsReport> {
  return { ...createHeader(context), ...(await getJobTimes(context, rowLimit)) };
}

export async function buildCostsReport(
  context: ReportContext,
  rowLimit: number | null = VEHICLE_LIMIT,
): Promise<CostsReport> {
  return { ...createHeader(context), ...(await getCosts(context, rowLimit)) };
}
