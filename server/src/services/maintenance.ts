import { HttpError } from '../core/HttpError';
import type { Dependencies } from '../dependencies';
import {
  deleteExpiredCodes,
  deleteExpiredRateLimits,
  deleteExpiredRefreshTokens,
  deleteOldOperationResults,
  pingDatabase,
} from '../queries/maintenance';
import { deleteExpiredHeartbeats } from '../queries/workerHeartbeats';
import { listWorkspaceIds } from '../queries/workspaces';

// A result is needed until its phone has synced again; this outlasts a refresh token.
const OPERATION_RESULT_DAYS = 120;

export async function checkReadiness({ database }: Dependencies): Promise<void> {
  await pingDatabase(database.pool).catch((cause: unknown) => {
    throw new HttpError(503, 'not_ready', 'the database is unreachable or not migrated', { cause });
  });
}

export async function pruneExpiredRecords({ database }: Dependencies): Promise<void> {
  await deleteExpiredRateLimits(database.pool);
  await deleteExpiredHeartbeats(database.pool);
  for (const workspaceId of await listWorkspaceIds(database.pool)) {
    await database.write(workspaceId, async (transaction) => {
      await deleteExpiredRefreshTokens(transaction);
      await deleteExpiredCodes(transaction);
      await deleteOldOperationResults(transaction, OPERATION_RESULT_DAYS);
    });
  }
}
