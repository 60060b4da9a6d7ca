/** Reuses the last result while every argument keeps its identity. */
export function memoiseLast<Arguments extends unknown[], Result>(compute: (...args: Arguments) => Result) {
  let last: { args: Arguments; result: Result } | undefined;
  return (...args: Arguments): Result => {
    if (!last || last.args.some((arg, index) => arg !== args[index])) last = { args, result: compute(...args) };
    return last.result;
  };
}

/** Computes each key's result once. Pass a `WeakMap` when the keys are objects that get replaced. */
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
