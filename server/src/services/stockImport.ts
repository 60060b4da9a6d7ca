import { randomUUID } from 'node:crypto';
import {
  actions,
  applyOperations,
  combineActions,
  createOperations,
  REJECTION_STATUSES,
  type Action,
  type ColumnMapping,
  type Settings,
  type StockVehicle,
  type WorkspaceState,
} from '@prepline/domain';
import type { Transaction } from '../core/database';
import { HttpError } from '../core/HttpError';
import { splitIntoChunks } from '../core/splitIntoChunks';
import type { Identity } from '../core/tokens';
import type { Dependencies } from '../dependencies';
import { getSettings } from '../queries/settings';
import { listActiveVehiclesByRegistration } from '../queries/vehicles';
import type { ImportBatch, ImportPreview, ImportPreviewRow, ImportResult } from '../schemas/imports';
import { rowMessages } from './stockFile/messages';
import { parseStockFile } from './stockFile/parseStockFile';
import { readAsMember, requireManager, writeAsMember } from './transactions';
import { enqueueImportLookups, listVehiclesNeedingLookup } from './vehicleLookup';
import { saveState } from './workspaceState';

const VEHICLES_PER_CHUNK = 50;

function markDuplicates(rows: ImportPreviewRow[], activeVehicles: { registration: string }[]): ImportPreviewRow[] {
  const duplicateMessages = new Map(activeVehicles.map(({ registration }) => [registration, rowMessages.checkedIn]));
  return rows.map((row) => {
    const message = duplicateMessages.get(row.vehicle.registration);
    if (message) return { ...row, status: 'duplicate', message };
    if (row.status === 'new') duplicateMessages.set(row.vehicle.registration, rowMessages.formatRepeat(row.rowNumber));
    return row;
  });
}

export async function previewStockFile(
  dependencies: Dependencies,
  identity: Identity,
  bytes: Buffer,
  mapping?: ColumnMapping,
): Promise<ImportPreview> {
  const { columns, rows } = await parseStockFile(bytes, mapping);
  const registrations = rows.map((row) => row.vehicle.registration);
  const activeVehicles = await readAsMember(dependencies, identity, (transaction) =>
    listActiveVehiclesByRegistration(transaction, registrations),
  );
  return { columns, rows: markDuplicates(rows, activeVehicles) };
}

async function listNewVehicles(transaction: Transaction, vehicles: StockVehicle[]): Promise<StockVehicle[]> {
  const registrations = vehicles.map((vehicle) => vehicle.registration);
  const activeVehicles = await listActiveVehiclesByRegistration(transaction, registrations);
  return vehicles.filter(
    ({ registration }, index) =>
      registrations.indexOf(registration) === index &&
      !activeVehicles.some((active) => active.registration === registration),
  );
}

function listPlanProcessIds(settings: Settings, prepPlanId: string | null): string[] {
  if (prepPlanId === null) return [];
  const plan = settings.prepPlans.find(({ id }) => id === prepPlanId);
  if (!plan) throw new HttpError(404, 'not_found', `prepPlanId ${prepPlanId} does not exist`);
  return plan.processIds;
}

/** Throws on the first rejection, so that a batch is saved whole or not at all. */
function applyAction(initialState: WorkspaceState, action: Action, uid: string): WorkspaceState {
  const context = { uid, now: new Date().toISOString() };
  const operations = createOperations(action, { ...context, state: initialState, createId: randomUUID });
  const { state, outcomes } = applyOperations(initialState, operations, context);
  const rejection = outcomes.find((outcome) => !outcome.ok);
  if (rejection) throw new HttpError(REJECTION_STATUSES[rejection.code], rejection.code, rejection.message);
  return state;
}

export function importVehicles(
  dependencies: Dependencies,
  identity: Identity,
  { siteId, prepPlanId, isReady, vehicles }: ImportBatch,
): Promise<ImportResult> {
  const sharedFields = { siteId, isImportedReady: isReady, lookupPending: dependencies.vehicleRecords !== null };

  return writeAsMember(dependencies, identity, async (transaction, { member, workspace }) => {
    requireManager(member);
    const settings = await getSettings(transaction);
    const processIds = listPlanProcessIds(settings, prepPlanId);
    const checkIns = (await listNewVehicles(transaction, vehicles)).map((fields) => {
      const vehicleId = randomUUID();
      return combineActions(
        actions.checkInVehicle(vehicleId, { ...fields, ...sharedFields }),
        actions.assignProcesses(vehicleId, processIds, 'pending'),
      );
    });

    // With the duplicates removed, no existing vehicle affects the result.
    const initialState: WorkspaceState = { workspace, settings, vehicles: new Map(), clockEntries: new Map() };
    // PostgreSQL stores each chunk while the rules run on the next.
    const saves = splitIntoChunks(checkIns, VEHICLES_PER_CHUNK).map(async (chunk) => {
      const state = applyAction(initialState, combineActions(...chunk), identity.uid);
      await saveState(transaction, initialState, state);
      await enqueueImportLookups(transaction, listVehiclesNeedingLookup(initialState, state));
    });
    await Promise.all(saves);
    return { importedCount: checkIns.length, duplicateCount: vehicles.length - checkIns.length };
  });
}
