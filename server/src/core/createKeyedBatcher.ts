import { setImmediate } from 'node:timers/promises';

type Task<Resource, T> = (resource: Resource) => Promise<T>;

/**
 * Returns a function that runs tasks with the same key in one call of `withResource`. A batch accepts tasks until its
 * resource is ready, so batches grow with the load, and no task uses a resource that was read before it was added.
 */
export function createKeyedBatcher<Resource>(
  withResource: (key: string, task: Task<Resource, unknown>) => Promise<unknown>,
) {
  const openBatches = new Map<string, { tasks: Task<Resource, void>[]; completion: Promise<unknown> }>();

  async function runBatch(key: string, tasks: Task<Resource, void>[]): Promise<void> {
    const closeBatch = () => openBatches.get(key)?.tasks === tasks && openBatches.delete(key);
    await setImmediate();
    await withResource(key, (resource) => {
      closeBatch();
      return Promise.all(tasks.map((task) => task(resource)));
    }).finally(closeBatch);
  }

  return function runBatched<T>(key: string, task: Task<Resource, T>): Promise<T> {
    if (!openBatches.has(key)) {
      const tasks: Task<Resource, void>[] = [];
      openBatches.set(key, { tasks, completion: runBatch(key, tasks) });
    }
    const { tasks, completion } = openBatches.get(key)!;
    return new Promise((resolve, reject) => {
      tasks.push((resource) => task(resource).then(resolve, reject));
      completion.catch(reject);
    });
  };
}
