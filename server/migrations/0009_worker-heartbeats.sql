-- Up Migration

-- `pool_id` is the value that graphile-worker writes to `locked_by`. The table holds no workspace data.
CREATE TABLE worker_heartbeats (
  pool_id text PRIMARY KEY,
  expires_at timestamptz NOT NULL
);
