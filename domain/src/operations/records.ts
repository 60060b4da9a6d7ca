interface Identified {
  id: string;
}

interface FieldTimestamped {
  fieldUpdatedAt: Record<string, string>;
}

export function hasRecord(records: readonly Identified[], id: string): boolean {
  return records.some((record) => record.id === id);
}

export function upsertRecord<T extends Identified>(records: readonly T[], record: T): T[] {
  if (!hasRecord(records, record.id)) return [...records, record];
  return records.map((existing) => (existing.id === record.id ? record : existing));
}

/** Per-field last-writer-wins. A tie goes to the operation that is applied later. */
export function mergeFields<T extends FieldTimestamped>(record: T, fields: Partial<NoInfer<T>>, timestamp: string): T {
  const winningEntries = Object.entries(fields).filter(
    ([field, value]) => value !== undefined && timestamp >= (record.fieldUpdatedAt[field] ?? ''),
  );
  if (winningEntries.length === 0) return record;
  const fieldTimestamps = Object.fromEntries(winningEntries.map(([field]) => [field, timestamp]));
  return {
    ...record,
    ...Object.fromEntries(winningEntries),
    fieldUpdatedAt: { ...record.fieldUpdatedAt, ...fieldTimestamps },
  };
}
