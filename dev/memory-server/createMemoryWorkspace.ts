import {
  canViewClockEntry,
  compareStrings,
  createDefaultSettings,
  createPullPage,
  createWorkspace,
  decidePush,
  getClockHistoryStart,
  parsePushItems,
  PULLED_ACTIVITY_EVENT_COUNT,
  PULLED_PARKING_FIX_COUNT,
  redactSettings,
  resolveCursor,
  type Member,
  type NewWorkspaceInput,
  type OperationResult,
  type PullPosition,
  type Vehicle,
  type WorkspaceState,
} from '@prepline/domain';
import type { PullResponse, PushResponse } from '@/types/api';

function truncateHistory(vehicle: Vehicle): Vehicle {
  const parkingFixes = [...vehicle.parkingFixes].sort((first, second) =>
    compareStrings(first.recordedAt, second.recordedAt),
  );
  return {
    ...vehicle,
    parkingFixes: parkingFixes.slice(-PULLED_PARKING_FIX_COUNT),
    activityEvents: vehicle.activityEvents.slice(-PULLED_ACTIVITY_EVENT_COUNT),
  };
}

export type MemoryWorkspace = ReturnType<typeof createMemoryWorkspace>;

/** Storage and version stamps for one workspace. Every decision comes from the domain package. */
export function createMemoryWorkspace(input: NewWorkspaceInput, pageSize: number) {
  let state: WorkspaceState = {
    workspace: createWorkspace(input),
    settings: createDefaultSettings(input),
    vehicles: new Map(),
    clockEntries: new Map(),
  };
  const head = { epoch: input.workspaceId, version: 1 };
  const storedResults: OperationResult[] = [];
  const listeners = new Set<() => void>();
  // Records are immutable, so each one is stamped with the version at which it first appeared.
  const versions = new WeakMap<object, number>([[state.settings, head.version]]);
  const getVersion = (record: object) => versions.get(record) ?? 0;

  function commitState(nextState: WorkspaceState): void {
    head.version++;
    state = nextState;
    for (const record of [state.settings, ...state.vehicles.values(), ...state.clockEntries.values()]) {
      if (!versions.has(record)) versions.set(record, head.version);
    }
    listeners.forEach((listener) => listener());
  }

  function listChangedVehicles({ vehicleVersion, vehicleId }: PullPosition) {
    return [...state.vehicles.values()]
      .map((vehicle) => ({ ...vehicle, version: getVersion(vehicle) }))
      .filter(({ version, id }) => version > vehicleVersion || (version === vehicleVersion && id > vehicleId))
      .sort((first, second) => first.version - second.version || compareStrings(first.id, second.id));
  }

  return {
    getState: () => state,
    commitState,

    subscribe(listener: () => void): () => void {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },

    push(uid: string, inputs: unknown[], now: string): PushResponse {
      const decision = decidePush(state, parsePushItems(inputs), storedResults, { uid, now });
      storedResults.push(...decision.newResults);
      commitState(decision.state);
      return { results: decision.results, serverTime: now };
    },

    pull(member: Member, cursor: string | undefined, now: string): PullResponse {
      const { position, isReset } = resolveCursor(cursor, head, member);
      const { vehicleIds, ...page } = createPullPage(listChangedVehicles(position), pageSize, position, head, member);
      const hasChanged = (record: object) => getVersion(record) > position.snapshotVersion;
      const historyStart = getClockHistoryStart(now);
      return {
        ...page,
        isReset,
        serverTime: now,
        workspace: state.workspace,
        settings: hasChanged(state.settings) ? redactSettings(member, state.settings) : undefined,
        vehicles: vehicleIds.map((id) => truncateHistory(state.vehicles.get(id)!)),
        clockEntries: [...state.clockEntries.values()]
          .filter((entry) => hasChanged(entry) && canViewClockEntry(member, entry))
          .filter((entry) => (entry.outAt ?? now) >= historyStart || getVersion(entry) > position.baseVersion),
      };
    },
  };
}
