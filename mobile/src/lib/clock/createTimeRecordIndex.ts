import type { WorkspaceState } from '@prepline/domain';
import { groupRecordsByUid, type TimeRecord } from './timeRecords';

type TimeSource = Pick<WorkspaceState, 'clockEntries' | 'vehicles'>;

function listDifference<T>(records: ReadonlyMap<string, T>, excludedRecords: ReadonlyMap<string, T>): T[] {
  const difference: T[] = [];
  if (records === excludedRecords) return difference;
  records.forEach((record, id) => {
    if (excludedRecords.get(id) !== record) difference.push(record);
  });
  return difference;
}

function groupDifferenceByUid(source: TimeSource, excludedSource: TimeSource) {
  return groupRecordsByUid(
    listDifference(source.clockEntries, excludedSource.clockEntries),
    listDifference(source.vehicles, excludedSource.vehicles),
  );
}

/**
 * Returns a function that groups shifts and timers by member, in no particular order. A member's list keeps its
 * identity until one of their records changes, and so does the map until anyone's does.
 */
export function createTimeRecordIndex() {
  let indexedSource: TimeSource = { clockEntries: new Map(), vehicles: new Map() };
  let recordsByUid = new Map<string, TimeRecord[]>();

  return function getRecordsByUid(source: TimeSource): ReadonlyMap<string, TimeRecord[]> {
    const addedRecords = groupDifferenceByUid(source, indexedSource);
    const changedUids = new Set([...addedRecords.keys(), ...groupDifferenceByUid(indexedSource, source).keys()]);
    indexedSource = source;
    if (changedUids.size === 0) return recordsByUid;

    const isCurrent = (record: TimeRecord) =>
      record.kind === 'clock'
        ? source.clockEntries.get(record.entry.id) === record.entry
        : source.vehicles.get(record.vehicle.id) === record.vehicle;
    recordsByUid = new Map(recordsByUid);
    for (const uid of changedUids) {
      const records = [...(recordsByUid.get(uid) ?? []).filter(isCurrent), ...(addedRecords.get(uid) ?? [])];
      if (records.length > 0) recordsByUid.set(uid, records);
      else recordsByUid.delete(uid);
    }
    return recordsByUid;
  };
}
