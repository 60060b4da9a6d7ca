import { randomUUID } from 'node:crypto';
import {
  actions,
  applyOperations,
  createOperations,
  DELETED_MEMBER_NAME,
  findOpenClockEntry,
  hasActiveAdmin,
  listStateRequirements,
  type Member,
  type OperationContext,
  type WorkspaceState,
} from '@prepline/domain';
import { HttpError } from '../core/HttpError';
import type { Identity } from '../core/tokens';
import type { Dependencies } from '../dependencies';
import { deleteCredential } from '../queries/accounts';
import { deleteMemberCodes } from '../queries/oneTimeCodes';
import { getSettings } from '../queries/settings';
import { enqueueTasks } from '../queries/tasks';
import { deleteWorkspaceRows } from '../queries/workspaceLifecycle';
import { notifyAccessRevoked } from '../queries/workspaces';
import { confirmPassword } from './passwords';
import { requireAdmin, writeAsMember } from './transactions';
import { loadRecords, saveState } from './workspaceState';

/** Uses the member's own closing operations, which a read-only workspace still accepts. */
function closeOpenEntries(state: WorkspaceState, context: OperationContext): WorkspaceState {
  const openEntry = findOpenClockEntry(state.clockEntries.values(), context.uid);
  const action = openEntry ? actions.clockOut(openEntry.id) : actions.pauseTimer();
  return applyOperations(state, createOperations(action, { ...context, state, createId: randomUUID }), context).state;
}

function anonymiseMember(member: Member): Member {
  return { ...member, email: null, displayName: DELETED_MEMBER_NAME, active: false };
}

/** The member row stays, anonymised, because the work history refers to its uid. */
export async function deleteAccount(dependencies: Dependencies, identity: Identity, password: string): Promise<void> {
  const { uid } = identity;
  await confirmPassword(dependencies, identity, password);

  await writeAsMember(dependencies, identity, async (transaction, { workspace }) => {
    const context = { uid, now: new Date().toISOString() };
    const records = await loadRecords(transaction, { ...listStateRequirements([], context), uids: [uid] });
    const state = { workspace, settings: await getSettings(transaction), ...records };
    const members = state.settings.members.map((member) => (member.uid === uid ? anonymiseMember(member) : member));
    if (!hasActiveAdmin(members)) throw new HttpError(409, 'last_admin', `uid ${uid} is the only active admin`);

    // Codes are found by the member's email, so they are deleted before `saveState` erases it and ends the sessions.
    await deleteMemberCodes(transaction, uid);
    await deleteCredential(transaction, uid);
    await saveState(transaction, state, {
      ...closeOpenEntries(state, context),
      settings: { ...state.settings, members },
    });
  });
}

export async function deleteWorkspace(dependencies: Dependencies, identity: Identity, password: string): Promise<void> {
  await confirmPassword(dependencies, identity, password);

  await writeAsMember(dependencies, identity, async (transaction, { member }) => {
    requireAdmin(member);
    const { members } = await getSettings(transaction);
    for (const { uid } of members) notifyAccessRevoked(transaction, uid);
    await deleteWorkspaceRows(transaction);
    await enqueueTasks(transaction, 'delete_workspace_media', [{ payload: { workspaceId: transaction.workspaceId } }]);
  });
}
