import { EventEmitter } from 'node:events';
import { millisecondsInDay } from 'date-fns/constants';
import { Logger, parseCronItems, run, type Runner, type Task, type WorkerEvents } from 'graphile-worker';
import type { Dependencies } from '../dependencies';
import { TASKS } from '.';
import { startHeartbeat, type WorkerActivity } from './startHeartbeat';
import type { TaskDefinition } from './types';

const WORKER_CONCURRENCY = 6;
const LISTEN_CONNECTION_COUNT = 1;
const LOG_METHODS = { error: 'error', warning: 'warn', info: 'debug', debug: 'trace' } as const;
/** A scheduled run that fell due while no worker was running is made up at the next start. */
const CRON_OPTIONS = { backfillPeriod: millisecondsInDay };

export interface Worker {
  /** Resolves when any runner has stopped, also by itself after a database error. */
  stopped: Promise<void>;
  /** Waits for the running tasks. */
  stop(): Promise<void>;
}

function startRunner(
  dependencies: Dependencies,
  events: WorkerEvents,
  tasks: TaskDefinition[],
  concurrency: number,
): Promise<Runner> {
  return run({
    // Not the shared pool, which parses timestamps as strings: the cron backfill compares them as dates.
    connectionString: dependencies.config.DATABASE_URL,
    maxPoolSize: concurrency + LISTEN_CONNECTION_COUNT,
    concurrency,
    events,
    noHandleSignals: true,
    // With batching, a failure to store a task's result stops the runner; without, it is an unhandled rejection.
    preset: { worker: { completeJobBatchDelay: 0, failJobBatchDelay: 0 } },
    logger: new Logger(() => (level, message) => dependencies.logger[LOG_METHODS[level]](message)),
    taskList: Object.fromEntries(
      tasks.map((task): [string, Task] => [task.name, (payload, helpers) => task.run(dependencies, payload, helpers)]),
    ),
    parsedCronItems: parseCronItems(
      tasks.flatMap(({ name, schedule }) => (schedule ? [{ task: name, match: schedule, options: CRON_OPTIONS }] : [])),
    ),
  });
}

function trackActivity(events: WorkerEvents): WorkerActivity {
  const activity: WorkerActivity = { poolIds: [], runningTaskIds: new Set() };
  events.on('pool:create', ({ workerPool }) => activity.poolIds.push(workerPool.id));
  events.on('job:start', ({ job }) => activity.runningTaskIds.add(job.id));
  events.on('job:complete', ({ job }) => activity.runningTaskIds.delete(job.id));
  return activity;
}

async function stopRunners(runners: Runner[]): Promise<void> {
  // `stop` rejects for a runner that has already stopped.
  await Promise.allSettled(runners.map((runner) => runner.stop()));
}

/** CPU-bound tasks get a runner of their own, so that a backlog of recordings delays no mail or look-up. */
export async function startWorker(dependencies: Dependencies): Promise<Worker> {
  const events: WorkerEvents = new EventEmitter();
  const activity = trackActivity(events);
  const ioBoundTasks = TASKS.filter((task) => !task.isCpuBound);
  const cpuBoundTasks = TASKS.filter((task) => task.isCpuBound);

  const runners: Runner[] = [];
  try {
    runners.push(await startRunner(dependencies, events, ioBoundTasks, WORKER_CONCURRENCY));
    runners.push(await startRunner(dependencies, events, cpuBoundTasks, dependencies.config.TRANSCRIPTION_CONCURRENCY));
  } catch (error) {
    await stopRunners(runners);
    throw error;
  }
  const stopHeartbeat = await startHeartbeat(dependencies, activity);

  return {
    stopped: Promise.race(runners.map((runner) => runner.promise)),
    async stop() {
      await stopRunners(runners);
      stopHeartbeat();
    },
  };
}
