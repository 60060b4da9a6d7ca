import pLimit, { type LimitFunction } from 'p-limit';

/** Returns a function that runs at most `concurrency` tasks per key at a time, in call order. */
export function createKeyedLimit(concurrency: number) {
  const limits = new Map<string, { run: LimitFunction; taskCount: number }>();

  return async function runLimited<T>(key: string, task: () => Promise<T>): Promise<T> {
    const limit = limits.get(key) ?? { run: pLimit(concurrency), taskCount: 0 };
    limits.set(key, limit);
    limit.taskCount++;
    try {
      return await limit.run(task);
    } finally {
      if (--limit.taskCount === 0) limits.delete(key);
    }
  };
}
