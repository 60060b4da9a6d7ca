import { memoiseByIdentity } from './memoise';

type RecordMap<T> = ReadonlyMap<string, T>;

/** A replaced record is in both lists. */
interface RecordDiff<T> {
  added: readonly T[];
  removed: readonly T[];
}

function computeDiff<T>(previous: RecordMap<T>, current: RecordMap<T>): RecordDiff<T> {
  const added: T[] = [];
  const removed: T[] = [];
  if (previous === current) return { added, removed };
  current.forEach((record, id) => {
    const previousRecord = previous.get(id);
    if (previousRecord === record) return;
    added.push(record);
    if (previousRecord) removed.push(previousRecord);
  });
  const hasDeletedIds = previous.size + added.length - removed.length > current.size;
  if (hasDeletedIds) previous.forEach((record, id) => current.has(id) || removed.push(record));
  return { added, removed };
}

const getDiffFunction = memoiseByIdentity((previous: RecordMap<object>) =>
  memoiseByIdentity((current: RecordMap<object>) => computeDiff(previous, current)),
);

/** Compares immutable records by identity. Every index that follows the same two maps shares one comparison. */
export function diffRecords<T extends object>(previous: RecordMap<T>, current: RecordMap<T>): RecordDiff<T> {
  return getDiffFunction(previous)(current) as RecordDiff<T>;
}
