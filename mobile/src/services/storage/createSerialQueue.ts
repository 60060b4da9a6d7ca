/** Returns a function that runs tasks one at a time, in call order. A failed task does not stop later ones. */
export function createSerialQueue() {
  let tail: Promise<unknown> = Promise.resolve();
  return function enqueueTask<T>(task: () => Promise<T>): Promise<T> {
    const result = tail.then(task);
    tail = Promise.allSettled([result]);
    return result;
  };
}
