-- Up Migration

-- Renaming or deleting a member searches comments for mentions while it holds the workspace's version lock.
CREATE INDEX activity_events_comments ON activity_events (workspace_id) WHERE type = 'comment';
