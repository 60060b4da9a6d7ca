import type { VehicleFields } from '@prepline/domain';
import type { CostsReport } from '../../schemas/reports';
import {
  createJsonRowSql,
  createJsonRowsSql,
  IS_AT_SITES,
  IS_JOB_IN_SCOPE,
  queryScope,
  RECENT_VEHICLES,
  type ReportScope,
} from './scope';

type Costs = Pick<CostsReport, 'total' | 'processes' | 'sites' | 'vehicles'>;
type CostField = Exclude<keyof CostsReport['total'], 'vehicleCount'>;

const IS_COMPARED = 'actual_pence IS NOT NULL AND NOT is_price_missing';

const COST_AGGREGATES: Record<CostField, string> = {
  jobCount: 'count(*)',
  spendPence: 'sum(coalesce(actual_pence, estimate_pence))',
  unpricedCount: 'count(*) FILTER (WHERE is_price_missing AND actual_pence IS NULL)',
  comparedJobCount: `count(*) FILTER (WHERE ${IS_COMPARED})`,
  comparedEstimatePence: `sum(estimate_pence) FILTER (WHERE ${IS_COMPARED})`,
  comparedActualPence: `sum(actual_pence) FILTER (WHERE ${IS_COMPARED})`,
};

const COST_COLUMNS = Object.entries(COST_AGGREGATES)
  .map(([field, aggregateSql]) => `coalesce(${aggregateSql}, 0) AS "${field}"`)
  .join(', ');

const COST_FIELDS = Object.keys(COST_AGGREGATES)
  .map((field) => `"${field}"`)
  .join(', ');

const SUMMED_COST_COLUMNS = Object.keys(COST_AGGREGATES)
  .map((field) => `coalesce(sum("${field}"), 0) AS "${field}"`)
  .join(', ');

const COSTS_SQL = `
  WITH subtotals AS (
    SELECT vehicle_id, process_id, ${COST_COLUMNS}
      FROM jobs WHERE ${IS_JOB_IN_SCOPE} GROUP BY GROUPING SETS (vehicle_id, process_id)
  ), vehicle_costs AS NOT MATERIALIZED (
    SELECT vehicle_id AS "vehicleId", ${COST_FIELDS} FROM subtotals WHERE vehicle_id IS NOT NULL
  )
  SELECT ${createJsonRowSql(`SELECT count(*) AS "vehicleCount", ${SUMMED_COST_COLUMNS} FROM vehicle_costs`)} AS total,
         ${createJsonRowsSql(`
           SELECT process_id AS "processId", name, colour, ${COST_FIELDS}
             FROM subtotals JOIN processes ON workspace_id = $1 AND id = process_id
            ORDER BY "spendPence" DESC, name`)} AS processes,
         ${createJsonRowsSql(`
           SELECT name, costs.*
             FROM (SELECT site_id AS "siteId", count(*) AS "vehicleCount", ${SUMMED_COST_COLUMNS}
                     FROM vehicle_costs JOIN (${RECENT_VEHICLES}) recent ON vehicle_id = "vehicleId"
                    GROUP BY site_id) costs
             JOIN sites ON workspace_id = $1 AND id = "siteId"
            ORDER BY "spendPence" / "vehicleCount" DESC, name`)} AS sites,
         ${createJsonRowsSql(`
           SELECT registration, make, model, costs.*
             FROM (SELECT * FROM vehicle_costs ORDER BY "spendPence" DESC, "vehicleId" LIMIT $5) costs
             JOIN vehicles ON workspace_id = $1 AND id = "vehicleId"
            ORDER BY "spendPence" DESC, registration`)} AS vehicles`;

/** `total` covers every vehicle. A null `rowLimit` lists them all. */
export async function getCosts(scope: ReportScope, rowLimit: number | null): Promise<Costs> {
  const [costs] = await queryScope<Costs>(scope, COSTS_SQL, [rowLimit]);
  return costs!;
}

export interface VehicleCosts
  extends
    Record<CostField, number>,
    Pick<VehicleFields, 'registration' | 'stockNo' | 'vin' | 'make' | 'model' | 'year' | 'status' | 'isSold'>,
    Pick<VehicleFields, 'checkedInAt' | 'completedAt' | 'isImportedReady' | 'budgetPence'> {
  siteName: string;
  estimatePence: number;
}

/** The vehicles in preparation at any time in the period, with all of their jobs that satisfy `isJobCosted`. */
export function listVehicleCosts(scope: ReportScope): Promise<VehicleCosts[]> {
  return queryScope(
    scope,
    `SELECT registration, stock_no AS "stockNo", vin, make, model, year, status, is_sold AS "isSold",
            checked_in_at AS "checkedInAt", completed_at AS "completedAt", is_imported_ready AS "isImportedReady",
            budget_pence AS "budgetPence", sites.name AS "siteName", costs.*
       FROM vehicles
       JOIN sites ON sites.workspace_id = $1 AND sites.id = site_id,
    LATERAL (SELECT coalesce(sum(estimate_pence), 0) AS "estimatePence", ${COST_COLUMNS}
               FROM jobs
              WHERE workspace_id = $1 AND vehicle_id = vehicles.id AND cancelled_at IS NULL AND state <> 'rejected') costs
      WHERE vehicles.workspace_id = $1 AND coalesce(completed_at, archived_at, 'infinity') >= $2 AND checked_in_at < $3
        AND ${IS_AT_SITES}
      ORDER BY checked_in_at, registration`,
  );
}
