-- Up Migration

-- Every transaction switches to this role, which owns nothing and cannot bypass row-level security.
DO $$
BEGIN
  IF NOT EXISTS (SELECT FROM pg_roles WHERE rolname = 'prepline_app') THEN
    CREATE ROLE prepline_app NOLOGIN;
    GRANT prepline_app TO CURRENT_USER;
  ELSIF NOT pg_has_role('prepline_app', 'MEMBER') THEN
    GRANT prepline_app TO CURRENT_USER;
  END IF;
EXCEPTION WHEN unique_violation OR duplicate_object THEN
  NULL; -- Roles are cluster-wide, so another database's migration can create it concurrently.
END $$;

-- An expired local setting reads '' rather than NULL.
CREATE FUNCTION current_workspace_id() RETURNS uuid LANGUAGE sql STABLE
RETURN nullif(current_setting('prepline.workspace_id', true), '')::uuid;

-- The format of JavaScript's toISOString.
CREATE FUNCTION format_timestamp(value timestamptz) RETURNS text LANGUAGE sql STABLE
RETURN to_char(value AT TIME ZONE INTERVAL '0', 'YYYY-MM-DD"T"HH24:MI:SS.MS"Z"');

CREATE PROCEDURE isolate_by_workspace(target regclass) LANGUAGE plpgsql AS $$
BEGIN
  EXECUTE format('ALTER TABLE %s ENABLE ROW LEVEL SECURITY, FORCE ROW LEVEL SECURITY', target);
  EXECUTE format('CREATE POLICY workspace_isolation ON %s USING (workspace_id = (SELECT current_workspace_id()))', target);
  EXECUTE format('GRANT SELECT, INSERT, UPDATE, DELETE ON %s TO prepline_app', target);
END $$;

CREATE TABLE workspaces (
  workspace_id uuid PRIMARY KEY,
  name text NOT NULL,
  created_at timestamptz NOT NULL,
  trial_ends_at timestamptz NOT NULL,
  status text NOT NULL CHECK (status IN ('trial', 'active', 'expired')),
  time_zone text NOT NULL,
  target_days integer NOT NULL,
  auto_archive_days integer NOT NULL,
  default_prep_plan_id uuid,
  is_setup_dismissed boolean NOT NULL,
  field_updated_at json NOT NULL,
  epoch uuid NOT NULL DEFAULT gen_random_uuid(),
  version bigint NOT NULL DEFAULT 1,
  settings_version bigint NOT NULL DEFAULT 1
);
CALL isolate_by_workspace('workspaces');

CREATE TABLE members (
  workspace_id uuid NOT NULL REFERENCES workspaces ON DELETE CASCADE,
  uid uuid NOT NULL,
  -- The one key that spans workspaces: an email address belongs to a single workspace.
  email text CONSTRAINT members_email_key UNIQUE,
  display_name text NOT NULL,
  role text NOT NULL CHECK (role IN ('admin', 'manager', 'process_user')),
  site_ids uuid[] NOT NULL,
  process_ids uuid[] NOT NULL,
  active boolean NOT NULL,
  field_updated_at json NOT NULL,
  PRIMARY KEY (workspace_id, uid)
);
CALL isolate_by_workspace('members');

CREATE TABLE credentials (
  workspace_id uuid NOT NULL,
  uid uuid NOT NULL,
  password_hash text NOT NULL,
  PRIMARY KEY (workspace_id, uid),
  FOREIGN KEY (workspace_id, uid) REFERENCES members ON DELETE CASCADE
);
CALL isolate_by_workspace('credentials');

CREATE TABLE refresh_tokens (
  workspace_id uuid NOT NULL,
  token_hash text NOT NULL,
  predecessor_hash text,
  session_id uuid NOT NULL,
  uid uuid NOT NULL,
  expires_at timestamptz NOT NULL,
  PRIMARY KEY (workspace_id, token_hash),
  FOREIGN KEY (workspace_id, uid) REFERENCES members ON DELETE CASCADE
);
CREATE INDEX ON refresh_tokens (workspace_id, uid, session_id);
CALL isolate_by_workspace('refresh_tokens');

-- No foreign key: checking one for each operation would cost a tenth of a large push.
CREATE TABLE operation_results (
  workspace_id uuid NOT NULL,
  operation_id uuid NOT NULL,
  result json NOT NULL,
  created_at timestamptz NOT NULL DEFAULT now(),
  PRIMARY KEY (workspace_id, operation_id)
);
CALL isolate_by_workspace('operation_results');

-- Shared by all API processes. Keys are hashes; the table holds no workspace data.
CREATE UNLOGGED TABLE rate_limits (
  key text PRIMARY KEY,
  hit_count integer NOT NULL,
  resets_at timestamptz NOT NULL
);

-- Forced policies also bind the owner, so its SECURITY DEFINER look-ups need their own read policy.
CREATE POLICY owner_lookup ON members FOR SELECT TO CURRENT_USER USING (true);
CREATE POLICY owner_lookup ON workspaces FOR SELECT TO CURRENT_USER USING (true);

CREATE FUNCTION find_account(account_email text) RETURNS TABLE (workspace_id uuid, uid uuid)
LANGUAGE sql STABLE SECURITY DEFINER SET search_path = public
AS $$ SELECT workspace_id, uid FROM members WHERE email = account_email $$;

CREATE FUNCTION list_workspace_ids() RETURNS SETOF uuid
LANGUAGE sql STABLE SECURITY DEFINER SET search_path = public
AS $$ SELECT workspace_id FROM workspaces $$;

-- prepline_app has no access to the queue's schema. A lower priority value runs first.
CREATE FUNCTION enqueue_task(task_name text, task_payload json, task_key text, task_priority integer, task_run_at timestamptz)
RETURNS void LANGUAGE sql SECURITY DEFINER SET search_path = public
AS $$ SELECT graphile_worker.add_job(task_name, task_payload, job_key := task_key, priority := task_priority, run_at := task_run_at) $$;

REVOKE EXECUTE ON FUNCTION find_account, list_workspace_ids, enqueue_task FROM PUBLIC;
GRANT EXECUTE ON FUNCTION find_account, enqueue_task TO prepline_app;
