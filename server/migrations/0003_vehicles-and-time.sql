-- Up Migration

CREATE TABLE vehicles (
  workspace_id uuid NOT NULL REFERENCES workspaces ON DELETE CASCADE,
  id uuid NOT NULL,
  site_id uuid NOT NULL,
  registration text NOT NULL,
  vin text,
  make text,
  model text,
  colour text,
  fuel_type text,
  year integer,
  test_expiry date,
  test_status text,
  advisories text[] NOT NULL,
  last_test_mileage integer,
  recall_status text,
  is_recall_resolved boolean NOT NULL,
  stock_no text,
  mileage integer,
  key_tag text,
  key_holder_uid uuid,
  is_sold boolean NOT NULL,
  due_date date,
  budget_pence integer,
  is_imported_ready boolean NOT NULL,
  lookup_pending boolean NOT NULL,
  status text NOT NULL CHECK (status IN ('checked_in', 'in_prep', 'ready', 'archived')),
  checked_in_at timestamptz NOT NULL,
  completed_at timestamptz,
  archived_at timestamptz,
  updated_at timestamptz NOT NULL,
  field_updated_at json NOT NULL,
  -- The workspace version of the last change to the vehicle or any of its children.
  version bigint NOT NULL,
  PRIMARY KEY (workspace_id, id),
  FOREIGN KEY (workspace_id, site_id) REFERENCES sites DEFERRABLE INITIALLY DEFERRED,
  -- Deferred, because one batch may archive a vehicle and check its registration in again.
  EXCLUDE (workspace_id WITH =, registration WITH =) WHERE (status <> 'archived') DEFERRABLE INITIALLY DEFERRED
);
CREATE INDEX ON vehicles (workspace_id, version, id) WHERE status <> 'archived';
CREATE INDEX ON vehicles (workspace_id, version, id) WHERE status = 'archived';
CALL isolate_by_workspace('vehicles');

CREATE TABLE vehicle_processes (
  workspace_id uuid NOT NULL,
  vehicle_id uuid NOT NULL,
  id uuid NOT NULL,
  process_id uuid NOT NULL,
  state text NOT NULL CHECK (state IN ('pending', 'active', 'done')),
  started_at timestamptz,
  done_at timestamptz,
  activated_by_process_id uuid,
  PRIMARY KEY (workspace_id, vehicle_id, id),
  FOREIGN KEY (workspace_id, vehicle_id) REFERENCES vehicles ON DELETE CASCADE,
  FOREIGN KEY (workspace_id, process_id) REFERENCES processes DEFERRABLE INITIALLY DEFERRED
);
CALL isolate_by_workspace('vehicle_processes');

CREATE TABLE jobs (
  workspace_id uuid NOT NULL,
  vehicle_id uuid NOT NULL,
  id uuid NOT NULL,
  process_id uuid NOT NULL,
  damage_item_id uuid,
  template_id uuid,
  source_job_id uuid,
  title text NOT NULL,
  note text,
  state text NOT NULL CHECK (state IN ('planned', 'requested', 'rejected', 'approved', 'in_progress', 'completed')),
  revision integer NOT NULL,
  estimate_pence integer NOT NULL,
  actual_pence integer,
  labour_minutes integer NOT NULL,
  is_price_missing boolean NOT NULL,
  needs_routing_review boolean NOT NULL,
  asks_test_result boolean NOT NULL,
  test_result text,
  assignee_uid uuid,
  reject_reason text,
  created_at timestamptz NOT NULL,
  requested_at timestamptz,
  requested_by uuid,
  decided_at timestamptz,
  decided_by uuid,
  completed_at timestamptz,
  completed_by uuid,
  cancelled_at timestamptz,
  updated_at timestamptz NOT NULL,
  updated_by uuid NOT NULL,
  field_updated_at json NOT NULL,
  PRIMARY KEY (workspace_id, vehicle_id, id),
  FOREIGN KEY (workspace_id, vehicle_id) REFERENCES vehicles ON DELETE CASCADE,
  FOREIGN KEY (workspace_id, process_id) REFERENCES processes DEFERRABLE INITIALLY DEFERRED
);
CALL isolate_by_workspace('jobs');

CREATE TABLE time_entries (
  workspace_id uuid NOT NULL,
  vehicle_id uuid NOT NULL,
  id uuid NOT NULL,
  job_id uuid NOT NULL,
  uid uuid NOT NULL,
  start timestamptz NOT NULL,
  "end" timestamptz CHECK ("end" >= start),
  is_end_provisional boolean NOT NULL,
  corrections json NOT NULL,
  PRIMARY KEY (workspace_id, vehicle_id, id),
  FOREIGN KEY (workspace_id, vehicle_id) REFERENCES vehicles ON DELETE CASCADE,
  FOREIGN KEY (workspace_id, vehicle_id, job_id) REFERENCES jobs ON DELETE CASCADE
);
CREATE INDEX ON time_entries (workspace_id, uid) WHERE "end" IS NULL;
CALL isolate_by_workspace('time_entries');

CREATE TABLE damage_items (
  workspace_id uuid NOT NULL,
  vehicle_id uuid NOT NULL,
  id uuid NOT NULL,
  area text,
  damage_type text,
  severity text,
  repair_type text,
  panel_count integer NOT NULL CHECK (panel_count BETWEEN 1 AND 6),
  transcript text,
  media_ids uuid[] NOT NULL,
  source text NOT NULL,
  ai_status text NOT NULL,
  suggestions json NOT NULL,
  created_at timestamptz NOT NULL,
  created_by uuid NOT NULL,
  confirmed_at timestamptz,
  discarded_at timestamptz,
  field_updated_at json NOT NULL,
  PRIMARY KEY (workspace_id, vehicle_id, id),
  FOREIGN KEY (workspace_id, vehicle_id) REFERENCES vehicles ON DELETE CASCADE
);
CALL isolate_by_workspace('damage_items');

CREATE TABLE media (
  workspace_id uuid NOT NULL,
  vehicle_id uuid NOT NULL,
  id uuid NOT NULL,
  kind text NOT NULL CHECK (kind IN ('photo', 'audio', 'video')),
  storage_key text NOT NULL,
  content_type text NOT NULL,
  uploaded boolean NOT NULL,
  size_bytes integer NOT NULL,
  created_at timestamptz NOT NULL,
  PRIMARY KEY (workspace_id, vehicle_id, id),
  FOREIGN KEY (workspace_id, vehicle_id) REFERENCES vehicles ON DELETE CASCADE,
  UNIQUE (workspace_id, id)
);
CALL isolate_by_workspace('media');

CREATE TABLE parking_fixes (
  workspace_id uuid NOT NULL,
  vehicle_id uuid NOT NULL,
  id uuid NOT NULL,
  site_id uuid NOT NULL,
  lat double precision,
  lng double precision,
  accuracy_m double precision,
  bay_note text,
  recorded_by uuid NOT NULL,
  recorded_at timestamptz NOT NULL,
  PRIMARY KEY (workspace_id, vehicle_id, id),
  FOREIGN KEY (workspace_id, vehicle_id) REFERENCES vehicles ON DELETE CASCADE
);
CALL isolate_by_workspace('parking_fixes');

CREATE TABLE holds (
  workspace_id uuid NOT NULL,
  vehicle_id uuid NOT NULL,
  id uuid NOT NULL,
  reason text NOT NULL,
  note text,
  chase_date date,
  started_at timestamptz NOT NULL,
  started_by uuid NOT NULL,
  ended_at timestamptz,
  field_updated_at json NOT NULL,
  PRIMARY KEY (workspace_id, vehicle_id, id),
  FOREIGN KEY (workspace_id, vehicle_id) REFERENCES vehicles ON DELETE CASCADE
);
CALL isolate_by_workspace('holds');

CREATE TABLE activity_events (
  workspace_id uuid NOT NULL,
  vehicle_id uuid NOT NULL,
  sequence integer NOT NULL,
  id text NOT NULL,
  type text NOT NULL,
  actor_uid uuid,
  occurred_at timestamptz NOT NULL,
  details json NOT NULL,
  PRIMARY KEY (workspace_id, vehicle_id, sequence),
  FOREIGN KEY (workspace_id, vehicle_id) REFERENCES vehicles ON DELETE CASCADE
);
CALL isolate_by_workspace('activity_events');

CREATE TABLE clock_entries (
  workspace_id uuid NOT NULL REFERENCES workspaces ON DELETE CASCADE,
  id uuid NOT NULL,
  uid uuid NOT NULL,
  site_id uuid NOT NULL,
  in_at timestamptz NOT NULL,
  out_at timestamptz CHECK (out_at >= in_at),
  needs_correction boolean NOT NULL,
  corrections json NOT NULL,
  version bigint NOT NULL,
  PRIMARY KEY (workspace_id, id),
  FOREIGN KEY (workspace_id, uid) REFERENCES members DEFERRABLE INITIALLY DEFERRED,
  FOREIGN KEY (workspace_id, site_id) REFERENCES sites DEFERRABLE INITIALLY DEFERRED,
  EXCLUDE (workspace_id WITH =, uid WITH =) WHERE (out_at IS NULL) DEFERRABLE INITIALLY DEFERRED
);
CREATE INDEX ON clock_entries (workspace_id, version);
CREATE INDEX ON clock_entries (workspace_id, uid, out_at);
CALL isolate_by_workspace('clock_entries');
