-- Up Migration

-- Every policy calls this function, and the default marking would rule out parallel plans for a year's reports.
ALTER FUNCTION current_workspace_id PARALLEL SAFE;
