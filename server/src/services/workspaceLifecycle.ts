import { isAdmin, type Workspace } from '@prepline/domain';
import type { Dependencies } from '../dependencies';
import { findAccount } from '../queries/accounts';
import { getSettings } from '../queries/settings';
import { rotateEpoch, updateTrial } from '../queries/workspaceLifecycle';
import { listWorkspaceIds, notifyChange } from '../queries/workspaces';
import { writeAsSystem } from './transactions';

export type TrialChange = (workspace: Workspace) => Pick<Workspace, 'status' | 'trialEndsAt'>;

export async function findAdminWorkspaceId({ database }: Dependencies, email: string): Promise<string | undefined> {
  const account = await findAccount(database.pool, email);
  if (!account) return undefined;
  const { members } = await database.read(account.workspaceId, getSettings);
  const isActiveAdmin = members.some((member) => member.uid === account.uid && member.active && isAdmin(member));
  return isActiveAdmin ? account.workspaceId : undefined;
}

/** Returns the changed workspace, or undefined when `workspaceId` does not exist. */
export function changeTrial(
  dependencies: Dependencies,
  workspaceId: string,
  getChange: TrialChange,
): Promise<Workspace | undefined> {
  return writeAsSystem(dependencies, workspaceId, async (transaction, { workspace }) => {
    const changedWorkspace = { ...workspace, ...getChange(workspace) };
    await updateTrial(transaction, changedWorkspace);
    notifyChange(transaction);
    return changedWorkspace;
  });
}

/** Invalidates every cursor, so that phones drop state that a restored database lacks. Returns the workspace count. */
export async function rotateSyncEpochs(dependencies: Dependencies): Promise<number> {
  const workspaceIds = await listWorkspaceIds(dependencies.database.pool);
  for (const workspaceId of workspaceIds) {
    await writeAsSystem(dependencies, workspaceId, async (transaction) => {
      await rotateEpoch(transaction);
      notifyChange(transaction);
    });
  }
  return workspaceIds.length;
}
