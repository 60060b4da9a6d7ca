import {
  getClockHistoryStart,
  type ClockEntry,
  type Settings,
  type Vehicle,
  type Workspace,
  type WorkspaceState,
} from '@prepline/domain';
import type { PullResponse } from '@/types/api';
import type { JsonStorage } from '../storage/createJsonStorage';
import { mergeRecords } from './mergeRecords';

const CHECKPOINT_KEY = 'checkpoint';
const WORKSPACE_KEY = 'workspace';
const SETTINGS_KEY = 'settings';
// One key per record, because Android cannot read a row above about 2 MB.
const VEHICLE_PREFIX = 'vehicles/';
const CLOCK_ENTRY_PREFIX = 'clock-entries/';

interface Checkpoint {
  cursor: string;
  /** When a pull last reached its final page; null until the first one has. */
  syncedAt: string | null;
}

/** What the server has confirmed, without this phone's unsent operations. */
export interface ConfirmedState extends WorkspaceState {
  checkpoint: Checkpoint;
}

export async function loadConfirmedState(storage: JsonStorage): Promise<ConfirmedState | null> {
  const values = await storage.readAll<unknown>();
  // The checkpoint is written last, so records without one belong to an interrupted first pull.
  if (!values.has(CHECKPOINT_KEY)) return null;

  function collectRecords<T>(prefix: string): Map<string, T> {
    const records = new Map<string, T>();
    for (const [key, value] of values) {
      if (key.startsWith(prefix)) records.set(key.slice(prefix.length), value as T);
    }
    return records;
  }
  return {
    checkpoint: values.get(CHECKPOINT_KEY) as Checkpoint,
    workspace: values.get(WORKSPACE_KEY) as Workspace,
    settings: values.get(SETTINGS_KEY) as Settings,
    vehicles: collectRecords<Vehicle>(VEHICLE_PREFIX),
    clockEntries: collectRecords<ClockEntry>(CLOCK_ENTRY_PREFIX),
  };
}

function listExpiredClockEntryIds(base: ConfirmedState | null, page: PullResponse): string[] {
  if (page.clockEntries.length === 0) return [];
  const historyStart = getClockHistoryStart(page.serverTime);
  const entries = [...mergeRecords(base?.clockEntries, page.clockEntries, []).values()];
  return entries.filter((entry) => entry.outAt !== null && entry.outAt < historyStart).map((entry) => entry.id);
}

/** Stores a pulled page, then its cursor, and returns the resulting state. */
export async function storePulledPage(
  storage: JsonStorage,
  previous: ConfirmedState | null,
  page: PullResponse,
): Promise<ConfirmedState> {
  const base = page.isReset ? null : previous;
  const settings = page.settings ?? base?.settings;
  if (!settings) throw new Error('the first page of a pull must contain settings');
  if (!base) {
    await storage.remove([CHECKPOINT_KEY]);
    await storage.remove(await storage.listKeys());
  }

  const isWorkspaceUnchanged = base !== null && JSON.stringify(base.workspace) === JSON.stringify(page.workspace);
  const expiredClockEntryIds = listExpiredClockEntryIds(base, page);
  const checkpoint = {
    cursor: page.cursor,
    syncedAt: page.hasMore ? (base?.checkpoint.syncedAt ?? null) : page.serverTime,
  };

  const entries: [string, unknown][] = [];
  if (!isWorkspaceUnchanged) entries.push([WORKSPACE_KEY, page.workspace]);
  if (page.settings) entries.push([SETTINGS_KEY, page.settings]);
  for (const vehicle of page.vehicles) entries.push([VEHICLE_PREFIX + vehicle.id, vehicle]);
  for (const entry of page.clockEntries) entries.push([CLOCK_ENTRY_PREFIX + entry.id, entry]);
  await storage.write(entries);
  await storage.remove([
    ...page.removedVehicleIds.map((id) => VEHICLE_PREFIX + id),
    ...expiredClockEntryIds.map((id) => CLOCK_ENTRY_PREFIX + id),
  ]);
  await storage.write([[CHECKPOINT_KEY, checkpoint]]);

  return {
    checkpoint,
    settings,
    workspace: isWorkspaceUnchanged ? base.workspace : page.workspace,
    vehicles: mergeRecords(base?.vehicles, page.vehicles, page.removedVehicleIds),
    clockEntries: mergeRecords(base?.clockEntries, page.clockEntries, expiredClockEntryIds),
  };
}
