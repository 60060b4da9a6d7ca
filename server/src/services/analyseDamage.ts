import { PassThrough } from 'node:stream';
import { classifyTranscript, type ClassifiedDamage, type Transcription } from '@prepline/domain';
import { HttpError } from '../core/HttpError';
import type { Identity } from '../core/tokens';
import type { Dependencies } from '../dependencies';
import { listTranscriptions } from '../queries/transcriptions';
import { writeAsMember } from './transactions';
import { requestTranscription } from './transcribeMedia';
import { requireVisibleMedia } from './viewMedia';

/** Returns the ids of the recordings; photos are not analysed. */
function requestTranscriptions(dependencies: Dependencies, identity: Identity, mediaIds: string[]): Promise<string[]> {
  return writeAsMember(dependencies, identity, async (transaction, { member }) => {
    const recordingIds = [];
    for (const mediaId of mediaIds) {
      const media = await requireVisibleMedia(transaction, member, mediaId);
      if (media.kind === 'photo') continue;
      await requestTranscription(transaction, media);
      recordingIds.push(mediaId);
    }
    return recordingIds;
  });
}

/** The worker may be another process, so this rereads the rows at each of the workspace's change notifications. */
async function waitForTranscriptions(
  { config, database, changeFeed }: Dependencies,
  { workspaceId, uid }: Identity,
  mediaIds: string[],
): Promise<Transcription[]> {
  // Notifications that arrive during a read collect in the stream and cause one further read.
  const changes = new PassThrough();
  const signalChange = () => changes.writable && changes.write('change');
  const stopWaiting = () => changes.end();
  const timer = setTimeout(stopWaiting, config.ANALYSIS_WAIT_SECONDS * 1000);
  const unsubscribe = changeFeed.subscribe({ workspaceId, uid, onChange: signalChange, onClose: stopWaiting });
  const changeIterator = changes.iterator();
  try {
    do {
      const rows = await database.read(workspaceId, (transaction) => listTranscriptions(transaction, mediaIds));
      if (rows.every(({ status }) => status === 'done' || status === 'failed')) return rows;
    } while (!(await changeIterator.next()).done);
    throw new HttpError(504, 'analysis_timeout', 'analysis is still running; repeat the request to wait for it');
  } finally {
    clearTimeout(timer);
    unsubscribe();
  }
}

export async function analyseDamage(
  dependencies: Dependencies,
  identity: Identity,
  mediaIds: string[],
): Promise<{ transcript: string; items: ClassifiedDamage[] }> {
  const recordingIds = await requestTranscriptions(dependencies, identity, mediaIds);
  const transcriptions = await waitForTranscriptions(dependencies, identity, recordingIds);
  if (transcriptions.some(({ status }) => status === 'failed'))
    throw new HttpError(422, 'analysis_failed', 'a recording in mediaIds could not be transcribed');

  const transcripts = transcriptions.map((transcription) => transcription.transcript);
  const transcript = transcripts.filter(Boolean).join('\n');
  return { transcript, items: classifyTranscript(transcript) };
}
