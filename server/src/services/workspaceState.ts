import type { StateRequirements, Workspace, WorkspaceState } from '@prepline/domain';
import type { Transaction } from '../core/database';
import { CLOCK_ENTRIES_TABLE, listRequiredClockEntries } from '../queries/clockEntries';
import { upsertRecords, type VersionedTransaction } from '../queries/recordTable';
import { getSettings, saveSettings } from '../queries/settings';
import { listRelatedVehicleIds, listVehicles, saveVehicles } from '../queries/vehicles';
import { notifyAccessRevoked, notifyChange, updateWorkspace } from '../queries/workspaces';

function indexById<T extends { id: string }>(records: readonly T[]): Map<string, T> {
  return new Map(records.map((record) => [record.id, record]));
}

export function listChangedRecords<T extends { id: string }>(
  previous: ReadonlyMap<string, T>,
  current: ReadonlyMap<string, T>,
): T[] {
  return [...current.values()].filter((record) => record !== previous.get(record.id));
}

export async function loadState(
  transaction: Transaction,
  workspace: Workspace,
  requirements: StateRequirements,
): Promise<WorkspaceState> {
  const settings = await getSettings(transaction);
  const clockEntries = await listRequiredClockEntries(transaction, requirements);
  // Correcting a colleague's open clock entry also closes that colleague's timer.
  const uids = [...new Set([...requirements.uids, ...clockEntries.map((entry) => entry.uid)])];
  const relatedVehicleIds = await listRelatedVehicleIds(transaction, { ...requirements, uids });
  const vehicles = await listVehicles(transaction, [...requirements.vehicleIds, ...relatedVehicleIds]);
  return { workspace, settings, vehicles: indexById(vehicles), clockEntries: indexById(clockEntries) };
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
    for (const { uid } of deactivatedMembers) await notifyAccessRevoked(transaction, uid);
  }
  await saveVehicles(
    transaction,
    vehicles.flatMap(({ id }) => previous.vehicles.get(id) ?? []),
    vehicles,
  );
  await upsertRecords(transaction, CLOCK_ENTRIES_TABLE, clockEntries);
  await notifyChange(transaction);
}
