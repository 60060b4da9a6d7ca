-- Up Migration

-- Totals of each job's closed time entries. Merging a year of overlapping entries at read time is too slow.
ALTER TABLE jobs ADD worked_duration interval, ADD flagged_entry_count integer NOT NULL DEFAULT 0;

-- Mirrors sumWorkedMs and MAX_SHIFT_MS in the domain package.
CREATE FUNCTION update_job_time_totals() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  UPDATE jobs
     SET (worked_duration, flagged_entry_count) = (
           SELECT sum((SELECT sum(upper(span) - lower(span)) FROM unnest(spans) span)), sum(flagged_count)
             FROM (SELECT range_agg(tstzrange(start, "end")) FILTER (WHERE NOT is_flagged) AS spans,
                          count(*) FILTER (WHERE is_flagged) AS flagged_count
                     FROM time_entries, LATERAL (SELECT "end" - start > interval '14 hours' AS is_flagged) flag
                    WHERE workspace_id = jobs.workspace_id AND vehicle_id = jobs.vehicle_id AND job_id = jobs.id
                    GROUP BY uid) member_times)
   WHERE (workspace_id, vehicle_id, id) IN (
           SELECT workspace_id, vehicle_id, job_id FROM changed_entries WHERE "end" IS NOT NULL);
  RETURN NULL;
END $$;

CREATE TRIGGER update_job_time_totals_on_insert AFTER INSERT ON time_entries
  REFERENCING NEW TABLE AS changed_entries EXECUTE FUNCTION update_job_time_totals();
CREATE TRIGGER update_job_time_totals_on_update AFTER UPDATE ON time_entries
  REFERENCING NEW TABLE AS changed_entries EXECUTE FUNCTION update_job_time_totals();

-- Backfills through the trigger, one workspace at a time because row-level security also binds the owner.
DO $$
DECLARE
  target_id uuid;
BEGIN
  FOR target_id IN SELECT list_workspace_ids() LOOP
    PERFORM set_config('prepline.workspace_id', target_id::text, true);
    UPDATE time_entries SET start = start WHERE workspace_id = target_id;
  END LOOP;
END $$;

-- Each report reads one time range of these indexes, so its cost does not depend on older history.
CREATE INDEX vehicles_report_completed ON vehicles (workspace_id, completed_at)
  INCLUDE (id, site_id, checked_in_at) WHERE completed_at IS NOT NULL AND NOT is_imported_ready;

-- The predicate is always true. It stops a foreign-key check planned on a small table from scanning this index.
CREATE INDEX vehicles_report_updated ON vehicles (workspace_id, updated_at) INCLUDE (id, site_id)
  WHERE updated_at IS NOT NULL;

CREATE INDEX vehicle_processes_report_done ON vehicle_processes (workspace_id, done_at)
  INCLUDE (vehicle_id, process_id, started_at) WHERE done_at IS NOT NULL;

CREATE INDEX jobs_report_decided ON jobs (workspace_id, decided_at)
  INCLUDE (vehicle_id, requested_at) WHERE decided_by IS NOT NULL;

CREATE INDEX jobs_report_completed ON jobs (workspace_id, completed_at)
  INCLUDE (vehicle_id, id, process_id, created_at, worked_duration, flagged_entry_count, labour_minutes,
           estimate_pence, actual_pence, is_price_missing, title)
  WHERE completed_at IS NOT NULL;

CREATE INDEX damage_items_report_confirmed ON damage_items (workspace_id, confirmed_at)
  INCLUDE (vehicle_id, id, repair_type) WHERE confirmed_at IS NOT NULL;

CREATE INDEX time_entries_report_started ON time_entries (workspace_id, start) INCLUDE (vehicle_id, uid, "end");

CREATE INDEX clock_entries_report_closed ON clock_entries (workspace_id, out_at);
