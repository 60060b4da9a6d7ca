-- Up Migration

CREATE TABLE invites (
  workspace_id uuid NOT NULL REFERENCES workspaces ON DELETE CASCADE,
  id uuid NOT NULL DEFAULT gen_random_uuid(),
  email text NOT NULL,
  role text NOT NULL CHECK (role IN ('admin', 'manager', 'process_user')),
  site_ids uuid[] NOT NULL,
  process_ids uuid[] NOT NULL,
  delivery_status text NOT NULL DEFAULT 'queued' CHECK (delivery_status IN ('queued', 'failed', 'sent')),
  PRIMARY KEY (workspace_id, id),
  UNIQUE (workspace_id, email)
);
CALL isolate_by_workspace('invites');

CREATE TABLE one_time_codes (
  workspace_id uuid NOT NULL REFERENCES workspaces ON DELETE CASCADE,
  purpose text NOT NULL CHECK (purpose IN ('invite', 'password_reset')),
  email text NOT NULL,
  code_hash text NOT NULL,
  remaining_attempt_count integer NOT NULL,
  expires_at timestamptz NOT NULL,
  PRIMARY KEY (workspace_id, purpose, email)
);
CREATE INDEX ON one_time_codes (email);
CALL isolate_by_workspace('one_time_codes');

CREATE POLICY owner_lookup ON one_time_codes FOR SELECT TO CURRENT_USER USING (true);

-- Several workspaces can invite the same email.
CREATE FUNCTION list_code_workspace_ids(code_purpose text, code_email text) RETURNS SETOF uuid
LANGUAGE sql STABLE SECURITY DEFINER SET search_path = public
AS $$ SELECT workspace_id FROM one_time_codes WHERE purpose = code_purpose AND email = code_email $$;

REVOKE EXECUTE ON FUNCTION list_code_workspace_ids FROM PUBLIC;
