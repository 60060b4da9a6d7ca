-- Up Migration

CREATE TABLE sites (
  workspace_id uuid NOT NULL REFERENCES workspaces ON DELETE CASCADE,
  id uuid NOT NULL,
  name text NOT NULL,
  lat double precision,
  lng double precision,
  field_updated_at json NOT NULL,
  PRIMARY KEY (workspace_id, id)
);
CALL isolate_by_workspace('sites');

CREATE TABLE processes (
  workspace_id uuid NOT NULL REFERENCES workspaces ON DELETE CASCADE,
  id uuid NOT NULL,
  name text NOT NULL,
  colour text NOT NULL,
  "order" integer NOT NULL,
  requires_approval boolean NOT NULL,
  waits_for_earlier_processes boolean NOT NULL,
  archived boolean NOT NULL,
  field_updated_at json NOT NULL,
  PRIMARY KEY (workspace_id, id)
);
CALL isolate_by_workspace('processes');

CREATE TABLE job_templates (
  workspace_id uuid NOT NULL REFERENCES workspaces ON DELETE CASCADE,
  id uuid NOT NULL,
  process_id uuid NOT NULL,
  title text NOT NULL,
  amount_pence integer NOT NULL,
  labour_minutes integer NOT NULL,
  asks_test_result boolean NOT NULL,
  field_updated_at json NOT NULL,
  PRIMARY KEY (workspace_id, id),
  FOREIGN KEY (workspace_id, process_id) REFERENCES processes DEFERRABLE INITIALLY DEFERRED
);
CALL isolate_by_workspace('job_templates');

CREATE TABLE repair_types (
  workspace_id uuid NOT NULL REFERENCES workspaces ON DELETE CASCADE,
  id uuid NOT NULL,
  name text NOT NULL,
  field_updated_at json NOT NULL,
  PRIMARY KEY (workspace_id, id)
);
CALL isolate_by_workspace('repair_types');

CREATE TABLE routing_rules (
  workspace_id uuid NOT NULL REFERENCES workspaces ON DELETE CASCADE,
  id uuid NOT NULL,
  repair_type text NOT NULL,
  process_id uuid NOT NULL,
  field_updated_at json NOT NULL,
  PRIMARY KEY (workspace_id, id),
  FOREIGN KEY (workspace_id, process_id) REFERENCES processes DEFERRABLE INITIALLY DEFERRED
);
CALL isolate_by_workspace('routing_rules');

CREATE TABLE price_entries (
  workspace_id uuid NOT NULL REFERENCES workspaces ON DELETE CASCADE,
  id uuid NOT NULL,
  repair_type text NOT NULL,
  severity text NOT NULL CHECK (severity IN ('minor', 'moderate', 'major')),
  panel_count integer NOT NULL CHECK (panel_count BETWEEN 1 AND 6),
  amount_pence integer NOT NULL,
  labour_minutes integer NOT NULL,
  is_example boolean NOT NULL,
  field_updated_at json NOT NULL,
  PRIMARY KEY (workspace_id, id)
);
CALL isolate_by_workspace('price_entries');

CREATE TABLE prep_plans (
  workspace_id uuid NOT NULL REFERENCES workspaces ON DELETE CASCADE,
  id uuid NOT NULL,
  name text NOT NULL,
  process_ids uuid[] NOT NULL,
  field_updated_at json NOT NULL,
  PRIMARY KEY (workspace_id, id)
);
CALL isolate_by_workspace('prep_plans');
