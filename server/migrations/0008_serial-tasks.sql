-- Up Migration

-- Tasks that share a queue name run one at a time, across every worker process.
-- Priorities count up from first_priority, as far as the queue's smallint allows.
CREATE FUNCTION enqueue_serial_tasks(task_name text, task_payloads json, first_priority integer)
RETURNS void LANGUAGE sql SECURITY DEFINER SET search_path = public
AS $$
  SELECT count(*)
    FROM graphile_worker.add_jobs(ARRAY(
           SELECT (task_name, payload, task_name, NULL, NULL, NULL, least(first_priority + ordinal - 1, 32767), NULL)::graphile_worker.job_spec
             FROM json_array_elements(task_payloads) WITH ORDINALITY AS task (payload, ordinal)))
$$;

REVOKE EXECUTE ON FUNCTION enqueue_serial_tasks FROM PUBLIC;
GRANT EXECUTE ON FUNCTION enqueue_serial_tasks TO prepline_app;
