import { addCalendarDays, dateSchema, getDayStart, idSchema, timestampSchema } from '@prepline/domain';
import { SetupError } from '../core/config';
import type { Dependencies } from '../dependencies';
import { changeTrial, findAdminWorkspaceId, rotateSyncEpochs, type TrialChange } from '../services/workspaceLifecycle';

/** A date means the end of that day in `timeZone`. */
function parseTrialEnd(text: string, timeZone: string): string {
  if (dateSchema.safeParse(text).success) return getDayStart(addCalendarDays(text, 1), timeZone);
  const timestamp = timestampSchema.safeParse(text).data;
  if (!timestamp)
    throw new SetupError(`trial end must be YYYY-MM-DD or an ISO timestamp with an offset, received "${text}"`);
  return timestamp;
}

async function applyTrialChange(dependencies: Dependencies, identifier: string, getChange: TrialChange) {
  const workspaceId =
    idSchema.safeParse(identifier).data ?? (await findAdminWorkspaceId(dependencies, identifier.toLowerCase()));
  const workspace = workspaceId && (await changeTrial(dependencies, workspaceId, getChange));
  if (!workspace)
    throw new SetupError(`workspace must be an existing id or an active admin's email, received "${identifier}"`);
  return workspace;
}

export async function runActivate(dependencies: Dependencies, [identifier = '']: string[]): Promise<void> {
  const { id, name } = await applyTrialChange(dependencies, identifier, ({ trialEndsAt }) => ({
    status: 'active',
    trialEndsAt,
  }));
  console.log(`Workspace ${id} ${JSON.stringify(name)} is active.`);
}

export async function runSetTrialEnd(
  dependencies: Dependencies,
  [identifier = '', trialEnd = '']: string[],
): Promise<void> {
  const { id, name, trialEndsAt } = await applyTrialChange(dependencies, identifier, ({ timeZone }) => ({
    status: 'trial',
    trialEndsAt: parseTrialEnd(trialEnd, timeZone),
  }));
  console.log(`Workspace ${id} ${JSON.stringify(name)} has the trial end ${trialEndsAt}.`);
}

export async function runRotateSyncEpochs(dependencies: Dependencies): Promise<void> {
  console.log(`Sync epochs rotated: ${await rotateSyncEpochs(dependencies)}.`);
}
