import type { JobsReport } from '../../schemas/reports';
import {
  createJsonRowSql,
  createJsonRowsSql,
  createMillisecondsSql,
  IS_JOB_IN_SCOPE,
  IS_VEHICLE_AT_SITES,
  MAX_SHIFT,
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

// Completing a job closes its timers, so open entries are irrelevant here.
const CLOSED_ENTRIES = `
  SELECT vehicle_id, job_id, uid, start, CASE WHEN "end" - start <= ${MAX_SHIFT} THEN "end" END AS unflagged_end
    FROM time_entries
   WHERE workspace_id = $1 AND "end" > start AND ${IS_VEHICLE_AT_SITES}`;

// $5 precedes the creation of every job in scope, so only a correction can move one of their entries before it.
const JOB_TIMES_SQL = `
  WITH entries AS (
    ${CLOSED_ENTRIES} AND start >= $5
    UNION ALL
    ${CLOSED_ENTRIES} AND start < $5 AND json_array_length(corrections) > 0
  ), trimmed_entries AS (
    -- An entry counts from the end of the same member's earlier entries, so an overlap counts once.
    SELECT vehicle_id, job_id, unflagged_end, greatest(start, max(unflagged_end) OVER earlier_entries) AS start
      FROM entries
    WINDOW earlier_entries AS (
      PARTITION BY job_id, vehicle_id, uid ORDER BY start ROWS BETWEEN UNBOUNDED PRECEDING AND 1 PRECEDING)
  ), job_times AS (
    SELECT vehicle_id, job_id AS id, sum(unflagged_end - start) FILTER (WHERE unflagged_end > start) AS duration,
           count(*) FILTER (WHERE unflagged_end IS NULL)::integer AS flagged_count
      FROM trimmed_entries GROUP BY job_id, vehicle_id
  ), repairs AS (
    SELECT vehicle_id, id, repair_type FROM damage_items WHERE workspace_id = $1 AND confirmed_at >= $5
  ), subtotals AS (
    SELECT process_id, coalesce(repair_type, title) AS job_type, labour_minutes, count(*) AS job_count,
           count(duration) AS timed_count, sum(duration) AS duration, sum(flagged_count) AS flagged_count
      FROM jobs LEFT JOIN job_times USING (vehicle_id, id) LEFT JOIN repairs USING (vehicle_id, id)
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

/** A timestamp before the period and before the creation of each job in scope, with a margin for clock skew. */
async function getLookbackStart(scope: ReportScope): Promise<string> {
  const [row] = await queryScope<{ start: string }>(
    scope,
    `SELECT least($2::timestamptz, min(created_at)) - ${MAX_SHIFT} AS start FROM jobs WHERE ${IS_JOB_IN_SCOPE}`,
  );
  return row!.start;
}

/** `total` covers every job type. A null `rowLimit` lists them all. */
export async function getJobTimes(scope: ReportScope, rowLimit: number | null): Promise<JobTimes> {
  const [jobTimes] = await queryScope<JobTimes>(scope, JOB_TIMES_SQL, [await getLookbackStart(scope), rowLimit]);
  return jobTimes!;
}
