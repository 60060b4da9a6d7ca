import type { Settings, StateRequirements, WorkspaceState } from '@prepline/domain';
import type { Transaction } from '../core/database';
import type { Dependencies } from '../dependencies';
import { CLOCK_ENTRIES_TABLE, listRequiredClockEntries } from '../queries/clockEntries';
import { upsertRecords, type VersionedTransaction } from '../queries/recordTable';
import { getSettings, saveSettings } from '../queries/settings';
import {
  listActiveVehiclesByRegistration,
  listVehicleIdsInProcesses,
  listVehicleIdsWithOpenTimers,
  listVehicles,
  saveVehicles,
} from '../queries/vehicles';
import { notifyChange, updateWorkspace, type WorkspaceHead } from '../queries/workspaces';
import { revokeAccess } from './passwords';
import { renameStoredMentions } from './renameStoredMentions';

function indexById<T extends { id: string }>(records: readonly T[]): Map<string, T> {
  return new Map(records.map((record) => [record.id, record]));
}

function listChangedRecords<T extends { id: string }>(
  previous: ReadonlyMap<string, T>,
  current: ReadonlyMap<string, T>,
): T[] {
  return [...current.values()].filter((record) => record !== previous.get(record.id));
}

/** Every push reads the settings and few change them, so they are cached by their version. */
export async function getCachedSettings(
  { caches }: Dependencies,
  transaction: Transaction,
  { epoch, settingsVersion }: WorkspaceHead,
): Promise<Settings> {
  const key = `${transaction.workspaceId}/${epoch}/${settingsVersion}`;
  const settings = caches.settings.get(key) ?? (await getSettings(transaction));
  caches.settings.set(key, settings);
  return settings;
}

/** Loads the vehicles and clock entries that `requirements` describes. */
export async function loadRecords(
  transaction: Transaction,
  requirements: StateRequirements,
): Promise<Pick<WorkspaceState, 'vehicles' | 'clockEntries'>> {
  const [addressedVehicles, clockEntries] = await Promise.all([
    listVehicles(
      transaction,
      requirements.vehicleIds,
      requirements.needsRecentActivity ? {} : { activityEventCount: 1 },
    ),
    listRequiredClockEntries(transaction, requirements),
  ]);
  const archivedRegistrations = addressedVehicles
    .filter((vehicle) => vehicle.status === 'archived')
    .map((vehicle) => vehicle.registration);
  const registrations = [...requirements.registrations, ...archivedRegistrations];
  const relatedVehicles = await listVehicles(transaction, [
    ...(await listActiveVehiclesByRegistration(transaction, registrations)).map(({ id }) => id),
    ...(await listVehicleIdsInProcesses(transaction, requirements.processIds)),
    // Correcting a colleague's open clock entry also closes that colleague's timer.
    ...(await listVehicleIdsWithOpenTimers(transaction, [
      ...requirements.uids,
      ...clockEntries.map((entry) => entry.uid),
    ])),
  ]);
  return { vehicles: indexById([...addressedVehicles, ...relatedVehicles]), clockEntries: indexById(clockEntries) };
}

/** Writes what differs between two states with bulk upserts, and notifies the workspace's phones. */
export async function saveState(
  transaction: VersionedTransaction,
  previous: WorkspaceState,
  state: WorkspaceState,
): Promise<void> {
  const vehicles = listChangedRecords(previous.vehicles, state.vehicles);
  const clockEntries = listChangedRecords(previous.clockEntries, state.clockEntries);
  const hasWorkspaceChanged = state.workspace !== previous.workspace;
  const hasSettingsChanged = state.settings !== previous.settings;
  if (!hasWorkspaceChanged && !hasSettingsChanged && vehicles.length + clockEntries.length === 0) return;

  if (hasWorkspaceChanged) await updateWorkspace(transaction, state.workspace);
  if (hasSettingsChanged) {
    await saveSettings(transaction, previous.settings, state.settings);
    const deactivatedMembers = state.settings.members.filter(
      (member) => !member.active && !previous.settings.members.includes(member),
    );
    for (const { uid } of deactivatedMembers) await revokeAccess(transaction, uid);
  }
  const previousVehicles = vehicles.flatMap(({ id }) => previous.vehicles.get(id) ?? []);
  await Promise.all([
    saveVehicles(transaction, previousVehicles, vehicles),
    upsertRecords(transaction, CLOCK_ENTRIES_TABLE, clockEntries),
  ]);
  if (hasSettingsChanged) await renameStoredMentions(transaction, previous.settings.members, state.settings.members);
  notifyChange(transaction);
}
