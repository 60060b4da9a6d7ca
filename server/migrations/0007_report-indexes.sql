-- Up Migration

-- Each report reads one time range of these indexes, so its cost does not depend on older history.
CREATE INDEX vehicles_report_completed ON vehicles (workspace_id, completed_at)
  INCLUDE (id, site_id, checked_in_at) WHERE completed_at IS NOT NULL AND NOT is_imported_ready;

CREATE INDEX vehicles_report_updated ON vehicles (workspace_id, updated_at) INCLUDE (id, site_id);

CREATE INDEX vehicle_processes_report_done ON vehicle_processes (workspace_id, done_at)
  INCLUDE (vehicle_id, process_id, started_at) WHERE done_at IS NOT NULL;

CREATE INDEX jobs_report_decided ON jobs (workspace_id, decided_at)
  INCLUDE (vehicle_id, requested_at) WHERE decided_by IS NOT NULL;

CREATE INDEX jobs_report_completed ON jobs (workspace_id, completed_at)
  INCLUDE (vehicle_id, id, process_id, created_at, labour_minutes, estimate_pence, actual_pence, is_price_missing, title)
  WHERE completed_at IS NOT NULL;

CREATE INDEX damage_items_report_confirmed ON damage_items (workspace_id, confirmed_at)
  INCLUDE (vehicle_id, id, repair_type) WHERE confirmed_at IS NOT NULL;

CREATE INDEX time_entries_report_started ON time_entries (workspace_id, start) INCLUDE (vehicle_id, job_id, uid, "end");

CREATE INDEX time_entries_report_corrected ON time_entries (workspace_id, start) INCLUDE (vehicle_id, job_id, uid, "end")
  WHERE json_array_length(corrections) > 0;

CREATE INDEX clock_entries_report_closed ON clock_entries (workspace_id, out_at);
