import type { JobsReport } from '../../schemas/reports';
import {
  createJsonRowSql,
  createJsonRowsSql,
  createMillisecondsSql,
  IS_JOB_IN_SCOPE,
  queryScope,
  type ReportScope,
} from './scope';

type JobTimes = Pick<JobsReport, 'total' | 'jobTypes'>;

const JOB_TIME_COLUMNS = `
  coalesce(sum(job_count), 0) AS "jobCount",
  coalesce(sum(timed_count), 0) AS "timedJobCount",
  coalesce(${createMillisecondsSql('sum(duration)')}, 0) AS "workedMs",
  coalesce(sum(timed_count) FILTER (WHERE labour_minutes > 0), 0) AS "comparedJobCount",
  coalesce(${createMillisecondsSql('sum(duration) FILTER (WHERE labour_minutes > 0)')}, 0) AS "comparedWorkedMs",
  coalesce(sum(timed_count * labour_minutes), 0) AS "comparedLabourMinutes",
  coalesce(sum(flagged_count), 0) AS "flaggedEntryCount"`;

// A damage job shares its item's id, and is created at the item's `confirmed_at`.
const JOB_TIMES_SQL = `
  WITH repairs AS (
    SELECT vehicle_id, id, repair_type FROM damage_items WHERE workspace_id = $1 AND confirmed_at >= $5
  ), subtotals AS (
    SELECT process_id, coalesce(repair_type, title) AS job_type, labour_minutes, count(*) AS job_count,
           count(worked_duration) AS timed_count, sum(worked_duration) AS duration,
           sum(flagged_entry_count) AS flagged_count
      FROM jobs LEFT JOIN repairs USING (vehicle_id, id)
     WHERE ${IS_JOB_IN_SCOPE}
     GROUP BY process_id, job_type, labour_minutes
  )
  SELECT ${createJsonRowSql(`
           SELECT count(DISTINCT (process_id, lower(job_type))) AS "jobTypeCount", ${JOB_TIME_COLUMNS}
             FROM subtotals`)} AS total,
         ${createJsonRowsSql(`
           SELECT min(job_type) AS name, process_id AS "processId", processes.name AS "processName", colour,
                  ${JOB_TIME_COLUMNS}
             FROM subtotals JOIN processes ON workspace_id = $1 AND id = process_id
            GROUP BY lower(job_type), process_id, processes.name, colour
            ORDER BY "workedMs" DESC, "jobCount" DESC, lower(job_type), process_id
            LIMIT $6`)} AS "jobTypes"`;

/** The earliest creation time of the jobs completed in the period, at any site. */
async function findEarliestCreatedAt(scope: ReportScope): Promise<string | null> {
  const [row] = await queryScope<{ createdAt: string | null }>(
    { ...scope, siteIds: null },
    `SELECT min(created_at) AS "createdAt" FROM jobs WHERE ${IS_JOB_IN_SCOPE}`,
  );
  return row!.createdAt;
}

/** `total` covers every job type. A null `rowLimit` lists them all. */
export async function getJobTimes(scope: ReportScope, rowLimit: number | null): Promise<JobTimes> {
  const [jobTimes] = await queryScope<JobTimes>(scope, JOB_TIMES_SQL, [await findEarliestCreatedAt(scope), rowLimit]);
  return jobTimes!;
}
