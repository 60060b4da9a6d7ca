import type { WorkspaceState } from '@prepline/domain';
import { diffRecords } from '@/lib/diffRecords';
import { groupRecordsByUid, type TimeRecord } from './timeRecords';

type TimeSource = Pick<WorkspaceState, 'clockEntries' | 'vehicles'>;

/**
 * Returns a function that groups shifts and timers by member, in no particular order. A member's list keeps its
 * identity until one of their records changes, and so does the map until anyone's does.
 */
export function createTimeRecordIndex() {
  let indexedSource: TimeSource = { clockEntries: new Map(), vehicles: new Map() };
  let recordsByUid = new Map<string, TimeRecord[]>();

  return function getRecordsByUid(source: TimeSource): ReadonlyMap<string, TimeRecord[]> {
    const clockDiff = diffRecords(indexedSource.clockEntries, source.clockEntries);
    const vehicleDiff = diffRecords(indexedSource.vehicles, source.vehicles);
    const addedRecords = groupRecordsByUid(clockDiff.added, vehicleDiff.added);
    const removedRecords = groupRecordsByUid(clockDiff.removed, vehicleDiff.removed);
    const changedUids = new Set([...addedRecords.keys(), ...removedRecords.keys()]);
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
