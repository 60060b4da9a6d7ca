import type { Transcription } from '@prepline/domain';
import type { Transaction } from '../core/database';

export interface StoredTranscription extends Transcription {
  attemptCount: number;
  requestedAt: string;
}

const COLUMNS = 'status, transcript, attempt_count AS "attemptCount", requested_at AS "requestedAt"';

/** In the order of `mediaIds`, omitting media whose analysis was never requested. */
export async function listTranscriptions(
  transaction: Transaction,
  mediaIds: readonly string[],
): Promise<StoredTranscription[]> {
  const { rows } = await transaction.query<StoredTranscription>(
    `SELECT ${COLUMNS} FROM transcriptions
      WHERE workspace_id = $1 AND media_id = ANY($2)
      ORDER BY array_position($2, media_id)`,
    [transaction.workspaceId, mediaIds],
  );
  return rows;
}

/** Adds a queued transcription or restarts a failed one, and leaves any other as it is. */
export async function upsertQueuedTranscription(transaction: Transaction, mediaId: string): Promise<void> {
  await transaction.query(
    `INSERT INTO transcriptions (workspace_id, media_id, status) VALUES ($1, $2, 'queued')
     ON CONFLICT (workspace_id, media_id) DO UPDATE SET status = 'queued', attempt_count = 0, requested_at = now()
     WHERE transcriptions.status = 'failed'`,
    [transaction.workspaceId, mediaId],
  );
}

/** Returns undefined when the transcription has finished or its media is gone. */
export async function claimTranscription(
  transaction: Transaction,
  mediaId: string,
): Promise<StoredTranscription | undefined> {
  const { rows } = await transaction.query<StoredTranscription>(
    `UPDATE transcriptions SET status = 'processing', attempt_count = attempt_count + 1
      WHERE workspace_id = $1 AND media_id = $2 AND status IN ('queued', 'processing')
     RETURNING ${COLUMNS}`,
    [transaction.workspaceId, mediaId],
  );
  return rows[0];
}

/** The first successful attempt stands. */
export async function finishTranscription(
  transaction: Transaction,
  mediaId: string,
  { status, transcript }: Transcription,
): Promise<void> {
  await transaction.query(
    `UPDATE transcriptions SET status = $3, transcript = $4
      WHERE workspace_id = $1 AND media_id = $2 AND status <> 'done'`,
    [transaction.workspaceId, mediaId, status, transcript],
  );
}
