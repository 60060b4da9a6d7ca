import { randomUUID } from 'node:crypto';
import {
  addCalendarDays,
  addMs,
  archiveVehicle,
  getDayStart,
  isManager,
  isWorkspaceReadOnly,
  type Vehicle,
} from '@prepline/domain';
import { daysInWeek, millisecondsInDay } from 'date-fns/constants';
import { HttpError } from '../core/HttpError';
import type { Identity } from '../core/tokens';
import type { Dependencies } from '../dependencies';
import { listArchivedTimeEntries, listArchivedVehicles, listIdleReadyVehicleIds } from '../queries/archive';
import { listVehicles, saveVehicles } from '../queries/vehicles';
import { listWorkspaceIds, notifyChange } from '../queries/workspaces';
import type { ArchivedTime, ArchivedTimeQuery, ArchivePage, ArchiveQuery } from '../schemas/archive';
import { requireVisibleVehicle } from './requireVisibleVehicle';
import { readAsMember, writeAsSystem } from './transactions';

const PAGE_SIZE = 50;
// Bounds how long automatic archiving holds a workspace's version lock.
const ARCHIVE_BATCH_SIZE = 100;

export function searchArchive(
  dependencies: Dependencies,
  identity: Identity,
  { search, cursor }: ArchiveQuery,
): Promise<ArchivePage> {
  return readAsMember(dependencies, identity, async (transaction, { member }) => {
    const rows = await listArchivedVehicles(transaction, member, { searchText: search, cursor, limit: PAGE_SIZE + 1 });
    const vehicles = rows.slice(0, PAGE_SIZE);
    const cursorRow = rows.length > PAGE_SIZE ? vehicles.at(-1) : undefined;
    return { vehicles, nextCursor: cursorRow ? `${cursorRow.archivedAt},${cursorRow.id}` : null };
  });
}

export function getArchivedVehicle(
  dependencies: Dependencies,
  identity: Identity,
  vehicleId: string,
): Promise<Vehicle> {
  return readAsMember(dependencies, identity, async (transaction, { member }) => {
    const vehicle = await requireVisibleVehicle(transaction, member, vehicleId);
    if (vehicle.status !== 'archived') throw new HttpError(404, 'not_found', `vehicleId ${vehicleId} is not archived`);
    return vehicle;
  });
}

/** Phones do not hold archived vehicles, so a timesheet reads their job time from here. */
export function getArchivedTime(
  dependencies: Dependencies,
  identity: Identity,
  { startDate, uid }: ArchivedTimeQuery,
): Promise<ArchivedTime> {
  return readAsMember(dependencies, identity, async (transaction, { member, workspace: { timeZone } }) => ({
    timeEntries: await listArchivedTimeEntries(transaction, {
      start: getDayStart(startDate, timeZone),
      end: getDayStart(addCalendarDays(startDate, daysInWeek), timeZone),
      uid: isManager(member) ? uid : member.uid,
    }),
  }));
}

/** Returns the number of vehicles archived. A read-only workspace is skipped, because it could not restore them. */
function archiveBatch(dependencies: Dependencies, workspaceId: string, now: string): Promise<number | undefined> {
  return writeAsSystem(dependencies, workspaceId, async (transaction, { workspace }) => {
    if (isWorkspaceReadOnly(workspace, now)) return 0;
    const unchangedSince = addMs(now, -workspace.autoArchiveDays * millisecondsInDay);
    const vehicleIds = await listIdleReadyVehicleIds(transaction, unchangedSince, ARCHIVE_BATCH_SIZE);
    if (vehicleIds.length === 0) return 0;

    const vehicles = await listVehicles(transaction, vehicleIds);
    const source = { operationId: randomUUID(), uid: null, timestamp: now };
    const archivedVehicles = vehicles.map((vehicle) => archiveVehicle(vehicle, source));
    await saveVehicles(transaction, vehicles, archivedVehicles);
    notifyChange(transaction);
    return vehicles.length;
  });
}

/** Archives every vehicle that has been ready and unchanged for its workspace's `autoArchiveDays`. */
export async function archiveIdleVehicles(dependencies: Dependencies, now: string): Promise<void> {
  for (const workspaceId of await listWorkspaceIds(dependencies.database.pool)) {
    let archivedCount;
    do {
      archivedCount = await archiveBatch(dependencies, workspaceId, now);
    } while (archivedCount === ARCHIVE_BATCH_SIZE);
  }
}
