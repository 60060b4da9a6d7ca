import {
  canViewClockEntry,
  createPullPage,
  getClockHistoryStart,
  isPositionCurrent,
  redactSettings,
  resolveCursor,
} from '@prepline/domain';
import type { Identity } from '../core/tokens';
import type { Dependencies } from '../dependencies';
import { listChangedClockEntries } from '../queries/clockEntries';
import { getSettings } from '../queries/settings';
import { getVehiclesJson, listChangedVehicles } from '../queries/vehicles';
import type { PullResponse } from '../schemas/sync';
import { readAsMember } from './transactions';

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
      : await listChangedVehicles(transaction, position, pageSize + 1);
    const { vehicleIds, ...page } = createPullPage(changedVehicles, pageSize, position, head, member);
    const clockEntries =
      head.version > position.snapshotVersion
        ? await listChangedClockEntries(transaction, position, getClockHistoryStart(serverTime))
        : [];

    const envelope: Omit<PullResponse, 'vehicles'> = {
      ...page,
      isReset,
      serverTime,
      workspace: head.workspace,
      settings:
        head.settingsVersion > position.snapshotVersion
          ? redactSettings(member, await getSettings(transaction))
          : undefined,
      clockEntries: clockEntries.filter((entry) => canViewClockEntry(member, entry)),
    };
    return `${JSON.stringify(envelope).slice(0, -1)},"vehicles":${await getVehiclesJson(transaction, vehicleIds)}}`;
  });
}
