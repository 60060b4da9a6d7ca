import type { JobHelpers } from 'graphile-worker';
import type { Dependencies } from '../dependencies';

export interface TaskDefinition {
  name: string;
  /** A five-field cron expression in UTC, for tasks that run on a schedule. */
  schedule?: string;
  /** Runs in a small pool of slots that other tasks do not share. */
  isCpuBound?: boolean;
  /** Must be idempotent: the queue retries a task that throws or whose worker dies. */
  run(dependencies: Dependencies, payload: unknown, helpers: JobHelpers): Promise<void>;
}
