/** Keeps the identity of `records` when nothing changes, so that screens do not re-render. */
export function mergeRecords<T extends { id: string }>(
  records: ReadonlyMap<string, T> | undefined,
  changedRecords: T[],
  removedIds: string[],
): ReadonlyMap<string, T> {
  if (records && changedRecords.length + removedIds.length === 0) return records;
  const merged = new Map(records);
  for (const record of changedRecords) merged.set(record.id, record);
  for (const id of removedIds) merged.delete(id);
  return merged;
}
