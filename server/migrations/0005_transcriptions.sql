-- Up Migration

-- One row per analysed recording. API processes wait on it, and workers write it.
CREATE TABLE transcriptions (
  workspace_id uuid NOT NULL,
  media_id uuid NOT NULL,
  status text NOT NULL CHECK (status IN ('queued', 'processing', 'done', 'failed')),
  transcript text NOT NULL DEFAULT '',
  attempt_count integer NOT NULL DEFAULT 0,
  requested_at timestamptz NOT NULL DEFAULT now(),
  PRIMARY KEY (workspace_id, media_id),
  FOREIGN KEY (workspace_id, media_id) REFERENCES media (workspace_id, id) ON DELETE CASCADE
);
CALL isolate_by_workspace('transcriptions');
