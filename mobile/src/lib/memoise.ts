/** Reuses the last result while every dependency keeps its identity. The dependencies default to the arguments. */
export function memoiseLast<Arguments extends unknown[], Result>(
  compute: (...args: Arguments) => Result,
  listDependencies: NoInfer<(...args: Arguments) => unknown[]> = (...args: Arguments) => args,
) {
  let last: { dependencies: unknown[]; result: Result } | undefined;
  return (...args: Arguments): Result => {
    const dependencies = listDependencies(...args);
    if (!last || last.dependencies.some((dependency, index) => dependency !== dependencies[index]))
      last = { dependencies, result: compute(...args) };
    return last.result;
  };
}

/** Computes each key's result once. */
export function memoiseByKey<Key, Result extends object | string>(
  cache: NoInfer<{ get(key: Key): Result | undefined; set(key: Key, result: Result): unknown }>,
  compute: (key: Key) => Result,
) {
  return (key: Key): Result => {
    let result = cache.get(key);
    if (result === undefined) {
      result = compute(key);
      cache.set(key, result);
    }
    return result;
  };
}

/** Computes once for each immutable record, so that a change to one record of a list recomputes only its result. */
export function memoiseByIdentity<Key extends object, Result extends object>(compute: (key: Key) => Result) {
  return memoiseByKey(new WeakMap<Key, Result>(), compute);
}
