import { applyLookupResult, type Vehicle, type VehicleLookup, type WorkspaceState } from '@prepline/domain';
import type { Transaction } from '../core/database';
import { HttpError } from '../core/HttpError';
import { splitIntoChunks } from '../core/splitIntoChunks';
import type { Identity } from '../core/tokens';
import type { Dependencies } from '../dependencies';
import { countPendingLookups } from '../queries/lookups';
import { enqueueSerialTasks, enqueueTasks } from '../queries/tasks';
import { findVehicle, saveVehicles } from '../queries/vehicles';
import { notifyChange } from '../queries/workspaces';
import { getCaller, requireManager, writeAsSystem } from './transactions';

export const LOOKUP_TASK = 'look_up_vehicle';
export const IMPORT_LOOKUP_TASK = 'look_up_imported_vehicle';
const IMPORT_LOOKUP_PRIORITY = 100;
// A serial queue idles until the worker's next poll between tasks, so one task covers several vehicles.
const IMPORT_LOOKUPS_PER_TASK = 20;

export interface LookupTaskPayload {
  workspaceId: string;
  vehicleId: string;
}

interface ImportLookupTaskPayload {
  workspaceId: string;
  vehicleIds: string[];
}

export async function lookUpRegistration(
  dependencies: Dependencies,
  identity: Identity,
  registration: string,
): Promise<VehicleLookup> {
  requireManager((await getCaller(dependencies, identity)).member);
  if (!dependencies.vehicleRecords) throw new HttpError(503, 'lookup_not_configured', 'DVSA_CLIENT_ID is not set');

  const lookup = await dependencies.vehicleRecords.findVehicle(registration).catch((cause: unknown) => {
    throw new HttpError(503, 'lookup_unavailable', 'the vehicle records provider did not answer', { cause });
  });
  if (!lookup) throw new HttpError(404, 'vehicle_not_found', `registration ${registration} has no record`);
  return lookup;
}

export function listVehiclesNeedingLookup(previous: WorkspaceState, state: WorkspaceState): Vehicle[] {
  return [...state.vehicles.values()].filter(({ id, lookupPending, registration }) => {
    const previousVehicle = previous.vehicles.get(id);
    return lookupPending && (!previousVehicle?.lookupPending || previousVehicle.registration !== registration);
  });
}

export function enqueueLookups(transaction: Transaction, vehicles: readonly Vehicle[]): Promise<void> {
  const { workspaceId } = transaction;
  return enqueueTasks<LookupTaskPayload>(
    transaction,
    LOOKUP_TASK,
    vehicles.map(({ id }) => ({ payload: { workspaceId, vehicleId: id }, key: `${LOOKUP_TASK}/${workspaceId}/${id}` })),
  );
}

/**
 * Runs after every other task and in one worker slot, so that an import never delays a check-in. Priority follows a
 * task's position in its own workspace's backlog, so that a small import does not wait behind a large one.
 * `vehicles` must be saved already.
 */
export async function enqueueImportLookups(transaction: Transaction, vehicles: readonly Vehicle[]): Promise<void> {
  const payloads = splitIntoChunks(vehicles, IMPORT_LOOKUPS_PER_TASK).map((chunk): ImportLookupTaskPayload => ({
    workspaceId: transaction.workspaceId,
    vehicleIds: chunk.map(({ id }) => id),
  }));
  const backlogCount = (await countPendingLookups(transaction)) - vehicles.length;
  const firstPriority = IMPORT_LOOKUP_PRIORITY + Math.floor(backlogCount / IMPORT_LOOKUPS_PER_TASK);
  await enqueueSerialTasks(transaction, IMPORT_LOOKUP_TASK, payloads, firstPriority);
}

/** Throws during a provider outage, so that the queue retries. */
export async function completePendingLookup(
  dependencies: Dependencies,
  { workspaceId, vehicleId }: LookupTaskPayload,
): Promise<void> {
  const pendingVehicle = await dependencies.database.read(workspaceId, (transaction) =>
    findVehicle(transaction, vehicleId),
  );
  if (!pendingVehicle?.lookupPending) return;
  const lookup = (await dependencies.vehicleRecords?.findVehicle(pendingVehicle.registration)) ?? null;

  await writeAsSystem(dependencies, workspaceId, async (transaction) => {
    const vehicle = await findVehicle(transaction, vehicleId);
    // A registration corrected during the request has enqueued its own look-up.
    if (vehicle?.registration !== pendingVehicle.registration) return;
    await saveVehicles(transaction, [vehicle], [applyLookupResult(vehicle, lookup)]);
    notifyChange(transaction);
  });
}
