import { Logger, parseCronItems, run, type Runner, type Task } from 'graphile-worker';
import type { Dependencies } from '../dependencies';
import { TASKS } from '.';
import type { TaskDefinition } from './types';

const WORKER_CONCURRENCY = 6;
const LOG_METHODS = { error: 'error', warning: 'warn', info: 'debug', debug: 'trace' } as const;

function startRunner(dependencies: Dependencies, tasks: TaskDefinition[], concurrency: number): Promise<Runner> {
  return run({
    pgPool: dependencies.database.pool,
    concurrency,
    noHandleSignals: true,
    logger: new Logger(() => (level, message) => dependencies.logger[LOG_METHODS[level]](message)),
    taskList: Object.fromEntries(
      tasks.map((task): [string, Task] => [task.name, (payload, helpers) => task.run(dependencies, payload, helpers)]),
    ),
    parsedCronItems: parseCronItems(
      tasks.flatMap(({ name, schedule }) => (schedule ? [{ task: name, match: schedule }] : [])),
    ),
  });
}

/** CPU-bound tasks get a runner of their own, so that a backlog of recordings delays no mail or look-up. */
export async function startWorker(dependencies: Dependencies): Promise<{ stop(): Promise<void> }> {
  const ioBoundTasks = TASKS.filter((task) => !task.isCpuBound);
  const cpuBoundTasks = TASKS.filter((task) => task.isCpuBound);
  const runners = [
    await startRunner(dependencies, ioBoundTasks, WORKER_CONCURRENCY),
    await startRunner(dependencies, cpuBoundTasks, dependencies.config.TRANSCRIPTION_CONCURRENCY),
  ];
  return {
    async stop() {
      await Promise.all(runners.map((runner) => runner.stop()));
    },
  };
}
