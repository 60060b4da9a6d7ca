import { Logger, parseCronItems, run, type Runner, type Task } from 'graphile-worker';
import type { Dependencies } from '../dependencies';
import { TASKS } from '.';

const WORKER_CONCURRENCY = 6;
const LOG_METHODS = { error: 'error', warning: 'warn', info: 'debug', debug: 'trace' } as const;

export function startWorker(dependencies: Dependencies): Promise<Runner> {
  return run({
    pgPool: dependencies.database.pool,
    concurrency: WORKER_CONCURRENCY,
    noHandleSignals: true,
    logger: new Logger(() => (level, message) => dependencies.logger[LOG_METHODS[level]](message)),
    taskList: Object.fromEntries(
      TASKS.map((task): [string, Task] => [task.name, (payload, helpers) => task.run(dependencies, payload, helpers)]),
    ),
    parsedCronItems: parseCronItems(
      TASKS.flatMap(({ name, schedule }) => (schedule ? [{ task: name, match: schedule }] : [])),
    ),
  });
}
