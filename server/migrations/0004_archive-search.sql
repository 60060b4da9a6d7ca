-- Up Migration

-- The SQL form of the domain's createSearchKey: no spaces, dots or hyphens, with O folded to 0 and I to 1.
CREATE FUNCTION create_search_key(value text) RETURNS text LANGUAGE sql IMMUTABLE PARALLEL SAFE
RETURN translate(upper(regexp_replace(value, '[\s.-]', '', 'g')), 'OI', '01');

ALTER TABLE vehicles ADD COLUMN search_key text NOT NULL GENERATED ALWAYS AS (
  create_search_key(registration || '|' || coalesce(stock_no, '') || '|' || coalesce(make, '') || coalesce(model, ''))
) STORED;

-- Row-level security stops LIKE from using a trigram index, so a search filters this covering index in page order.
CREATE INDEX vehicles_archive_search_idx ON vehicles (workspace_id, archived_at, id) INCLUDE (search_key, site_id)
WHERE status = 'archived';

CREATE INDEX vehicles_auto_archive_idx ON vehicles (workspace_id, updated_at) WHERE status = 'ready';
