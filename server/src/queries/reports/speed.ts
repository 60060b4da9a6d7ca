import { secondsInDay } from 'date-fns/constants';
import type { SpeedReport } from '../../schemas/reports';
import {
  createJsonRowSql,
  createJsonRowsSql,
  createMillisecondsSql,
  IS_AT_SITES,
  IS_VEHICLE_AT_SITES,
  queryScope,
  type ReportScope,
} from './scope';

interface Completions extends Pick<SpeedReport, 'total' | 'sites' | 'holds'> {
  /** Omits buckets in which no vehicle was completed. */
  buckets: (SpeedReport['total'] & { bucketIndex: number })[];
}

function createAverageDaysSql(intervalSql: string, countSql = 'count(*)'): string {
  return `date_part('epoch', sum(${intervalSql})) / ${countSql} / ${secondsInDay}`;
}

const COMPLETION_COLUMNS = `
  coalesce(sum(vehicle_count), 0) AS "vehicleCount",
  coalesce(sum(within_target_count), 0) AS "withinTargetCount",
  ${createAverageDaysSql('duration', 'sum(vehicle_count)')} AS "averageDays",
  ${createAverageDaysSql('held_duration', 'sum(vehicle_count)')} AS "averageHeldDays"`;

const COMPLETIONS_SQL = `
  WITH completed AS NOT MATERIALIZED (
    SELECT id AS vehicle_id, site_id, completed_at, completed_at - checked_in_at AS duration
      FROM vehicles
     WHERE workspace_id = $1 AND completed_at >= $2 AND completed_at < $3 AND NOT is_imported_ready AND ${IS_AT_SITES}
  ), held AS (
    SELECT vehicle_id, reason, sum(least(ended_at, completed_at) - started_at) AS held_duration
      FROM holds JOIN completed USING (vehicle_id)
     WHERE workspace_id = $1 AND started_at < completed_at
     GROUP BY vehicle_id, reason
  ), subtotals AS (
    SELECT site_id, width_bucket(completed_at, $5::timestamptz[]) - 1 AS "bucketIndex",
           count(*) AS vehicle_count,
           count(*) FILTER (WHERE duration <= make_interval(days => $6)) AS within_target_count,
           sum(duration) AS duration, coalesce(sum(held_duration), '0') AS held_duration
      FROM completed
      LEFT JOIN (SELECT vehicle_id, sum(held_duration) AS held_duration FROM held GROUP BY vehicle_id) vehicle_holds
           USING (vehicle_id)
     GROUP BY site_id, "bucketIndex"
  )
  SELECT ${createJsonRowSql(`SELECT ${COMPLETION_COLUMNS} FROM subtotals`)} AS total,
         ${createJsonRowsSql(`SELECT "bucketIndex", ${COMPLETION_COLUMNS} FROM subtotals GROUP BY "bucketIndex"`)} AS buckets,
         ${createJsonRowsSql(`
           SELECT site_id AS "siteId", name, ${COMPLETION_COLUMNS}
             FROM subtotals JOIN sites ON workspace_id = $1 AND id = site_id
            GROUP BY site_id, name ORDER BY "averageDays", name`)} AS sites,
         ${createJsonRowsSql(`
           SELECT reason, count(*) AS "vehicleCount", ${createAverageDaysSql('held_duration')} AS "averageDays"
             FROM held GROUP BY reason ORDER BY "averageDays" DESC, reason`)} AS holds`;

/** `bucketStarts` holds the ascending start timestamp of each bucket. */
export async function getCompletions(
  scope: ReportScope,
  bucketStarts: string[],
  targetDays: number,
): Promise<Completions> {
  const [completions] = await queryScope<Completions>(scope, COMPLETIONS_SQL, [bucketStarts, targetDays]);
  return completions!;
}

/** Omits processes that never started: marking a vehicle complete closes those with `done_at` equal to `started_at`. */
export function listProcessDurations(scope: ReportScope): Promise<SpeedReport['processes']> {
  return queryScope(
    scope,
    `SELECT name, colour, durations.*
       FROM (SELECT process_id AS "processId", count(*) AS "vehicleCount",
                    ${createAverageDaysSql('done_at - started_at')} AS "averageDays"
               FROM vehicle_processes
              WHERE workspace_id = $1 AND done_at >= $2 AND done_at < $3 AND done_at > started_at
                AND ${IS_VEHICLE_AT_SITES}
              GROUP BY process_id) durations
       JOIN processes ON workspace_id = $1 AND id = "processId"
      ORDER BY "averageDays" DESC, name`,
  );
}

/** Automatic approvals have no `decided_by` and involve no wait. */
export async function getApprovalWait(scope: ReportScope): Promise<SpeedReport['approvals']> {
  const [approvals] = await queryScope<SpeedReport['approvals']>(
    scope,
    `SELECT count(requested_at) AS "jobCount",
            ${createMillisecondsSql('avg(decided_at - requested_at)')} AS "averageWaitMs"
       FROM jobs
      WHERE workspace_id = $1 AND decided_at >= $2 AND decided_at < $3 AND decided_by IS NOT NULL
        AND ${IS_VEHICLE_AT_SITES}`,
  );
  return approvals!;
}
