import {
  canViewClockEntry,
  createPullPage,
  getClockHistoryStart,
  isManager,
  isPositionCurrent,
  redactSettings,
  resolveCursor,
  type ClockEntry,
  type PullPosition,
  type SyncHead,
} from '@prepline/domain';
import type { Transaction } from '../core/database';
import type { Identity } from '../core/tokens';
import type { Dependencies } from '../dependencies';
import { listChangedClockEntries, listRecentClockEntries } from '../queries/clockEntries';
import { getVehiclesJson, listChangedVehicles } from '../queries/vehicles';
import type { PullResponse } from '../schemas/sync';
import { readAsMember } from './transactions';
import { getCachedSettings } from './workspaceState';

async function listClockEntries(
  transaction: Transaction,
  { snapshotVersion }: PullPosition,
  head: SyncHead,
  now: string,
): Promise<ClockEntry[]> {
  if (snapshotVersion === 0) return listRecentClockEntries(transaction, getClockHistoryStart(now));
  return snapshotVersion < head.version ? listChangedClockEntries(transaction, snapshotVersion) : [];
}

/** Returns a `PullResponse` as JSON text: PostgreSQL serialises the vehicles, and they are not parsed again. */
export function pullChanges(
  dependencies: Dependencies,
  identity: Identity,
  cursor: string | undefined,
): Promise<string> {
  const pageSize = dependencies.config.PULL_PAGE_SIZE;

  return readAsMember(dependencies, identity, async (transaction, { member, ...head }) => {
    const serverTime = new Date().toISOString();
    const { position, isReset } = resolveCursor(cursor, head, member);
    const changedVehicles = isPositionCurrent(position, head)
      ? []
      : await listChangedVehicles(transaction, position, pageSize + 1, !isManager(member));
    const { vehicleIds, ...page } = createPullPage(changedVehicles, pageSize, position, head, member);
    const clockEntries = await listClockEntries(transaction, position, head, serverTime);
    const hasSettingsChanged = head.settingsVersion > position.snapshotVersion;

    const envelope: Omit<PullResponse, 'vehicles'> = {
      ...page,
      isReset,
      serverTime,
      workspace: head.workspace,
      settings: hasSettingsChanged
        ? redactSettings(member, await getCachedSettings(dependencies, transaction, head))
        : undefined,
      clockEntries: clockEntries.filter((entry) => canViewClockEntry(member, entry)),
    };
    return `${JSON.stringify(envelope).slice(0, -1)},"vehicles":${await getVehiclesJson(transaction, vehicleIds)}}`;
  });
}
