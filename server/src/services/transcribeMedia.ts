import { isDeepStrictEqual } from 'node:util';
import { applyTranscription, MAX_NOTE_LENGTH, type Media, type Transcription } from '@prepline/domain';
import type { Transaction } from '../core/database';
import type { Dependencies } from '../dependencies';
import { findMedia } from '../queries/media';
import type { VersionedTransaction } from '../queries/recordTable';
import { enqueueTasks } from '../queries/tasks';
import {
  claimTranscription,
  finishTranscription,
  listTranscriptions,
  upsertQueuedTranscription,
} from '../queries/transcriptions';
import { findVehicle, saveVehicles } from '../queries/vehicles';
import { notifyChange } from '../queries/workspaces';
import { writeAsSystem } from './transactions';

export const TRANSCRIBE_TASK = 'transcribe_media';

/** A recording that keeps killing its worker fails instead of being retried for ever. */
const MAX_ATTEMPT_COUNT = 3;
const FAILED_TRANSCRIPTION: Transcription = { status: 'failed', transcript: '' };

export interface TranscribeTaskPayload {
  workspaceId: string;
  mediaId: string;
}

function enqueueTranscription(transaction: Transaction, mediaId: string, runAt: string): Promise<void> {
  const { workspaceId } = transaction;
  return enqueueTasks<TranscribeTaskPayload>(transaction, TRANSCRIBE_TASK, [
    { payload: { workspaceId, mediaId }, key: `${TRANSCRIBE_TASK}/${workspaceId}/${mediaId}`, runAt },
  ]);
}

/** Copies the recording's transcription to the damage items that hold it, so that it reaches phones by sync. */
async function updateDamageItems(transaction: VersionedTransaction, media: Media): Promise<void> {
  const [transcription] = await listTranscriptions(transaction, [media.id]);
  const vehicle = await findVehicle(transaction, media.vehicleId);
  if (!transcription || !vehicle) return;
  const damageItems = vehicle.damageItems.map((item) =>
    item.mediaIds.includes(media.id) ? applyTranscription(item, transcription) : item,
  );
  if (isDeepStrictEqual(damageItems, vehicle.damageItems)) return;
  await saveVehicles(transaction, [vehicle], [{ ...vehicle, damageItems }]);
  notifyChange(transaction);
}

export async function requestTranscription(transaction: VersionedTransaction, media: Media): Promise<void> {
  await upsertQueuedTranscription(transaction, media.id);
  const [transcription] = await listTranscriptions(transaction, [media.id]);
  // A repeat replaces the task and keeps its position in the queue.
  if (transcription?.status === 'queued') await enqueueTranscription(transaction, media.id, transcription.requestedAt);
  await updateDamageItems(transaction, media);
}

async function startAttempt(transaction: VersionedTransaction, mediaId: string) {
  const transcription = await claimTranscription(transaction, mediaId);
  const media = await findMedia(transaction, mediaId);
  if (!transcription || !media) return undefined;
  await updateDamageItems(transaction, media);
  return { media, attemptCount: transcription.attemptCount };
}

async function runTranscriber({ transcriber, mediaStorage, logger }: Dependencies, media: Media, directory: string) {
  try {
    if (!transcriber) throw new Error('ffmpeg, pocketsphinx_batch or SPEECH_MODEL_DIRECTORY is missing');
    const transcript = await transcriber.transcribeFile(mediaStorage.getPath(media.storageKey), directory);
    return { status: 'done', transcript: transcript.slice(0, MAX_NOTE_LENGTH) } satisfies Transcription;
  } catch (error) {
    logger.error({ err: error, mediaId: media.id }, 'transcription failed');
    return FAILED_TRANSCRIPTION;
  }
}

async function runAttempt(
  dependencies: Dependencies,
  { workspaceId, mediaId }: TranscribeTaskPayload,
  directory: string,
): Promise<void> {
  const attempt = await writeAsSystem(dependencies, workspaceId, (transaction) => startAttempt(transaction, mediaId));
  if (!attempt) return;
  const { media, attemptCount } = attempt;
  const result =
    attemptCount > MAX_ATTEMPT_COUNT ? FAILED_TRANSCRIPTION : await runTranscriber(dependencies, media, directory);

  await writeAsSystem(dependencies, workspaceId, async (transaction) => {
    await finishTranscription(transaction, mediaId, result);
    await updateDamageItems(transaction, media);
    // Wakes the waiting request even when no damage item holds the recording.
    notifyChange(transaction);
  });
}

/** Throws before counting an attempt while media storage is unwritable, so that the queue retries. */
export function transcribeMedia(dependencies: Dependencies, payload: TranscribeTaskPayload): Promise<void> {
  return dependencies.mediaStorage.withTemporaryDirectory((directory) => runAttempt(dependencies, payload, directory));
}
