import { run } from 'graphile-worker';
import { afterAll, afterEach, beforeEach, expect, it, onTestFinished, vi } from 'vitest';
import { enqueueTasks } from '../../src/queries/tasks';
import { WORKER_HEARTBEAT_INTERVAL_MS } from '../../src/tasks/startHeartbeat';
import { startWorker } from '../../src/tasks/startWorker';
import { createMediaScenario } from '../support/media';
import { startTestServer } from '../support/startTestServer';

vi.mock('graphile-worker', { spy: true });

const transcribeFile = vi.fn();
const server = await startTestServer({ providers: { transcriber: { transcribeFile } } });
afterAll(() => server.stop());
beforeEach(() => void vi.useFakeTimers({ toFake: ['setInterval', 'clearInterval'] }));
afterEach(() => void vi.useRealTimers());

const listTasks = async (taskName) =>
  (await server.executeSql('SELECT * FROM graphile_worker.jobs WHERE task_identifier = $1', [taskName])).rows;

/** Starts a worker whose transcription runs until the test ends, and returns its recording's workspace id. */
async function startBusyWorker() {
  const worker = await startWorker(server.dependencies);
  const scenario = await createMediaScenario(server);
  let finishTranscription;
  transcribeFile.mockReset().mockReturnValue(new Promise((resolve) => (finishTranscription = () => resolve(''))));
  const response = scenario.analyseMedia((await scenario.addVoiceDraft()).mediaId);
  onTestFinished(async () => {
    finishTranscription();
    await response;
    await worker.stop();
    await server.executeSql('DELETE FROM worker_heartbeats');
  });
  await expect.poll(() => transcribeFile.mock.calls).toHaveLength(1);
  return scenario.workspaceId;
}

/** Leaves a task locked by the worker's idle pool, as a claim does that commits just before its connection drops. */
async function addLostClaim(workspaceId) {
  const request = { payload: { workspaceId }, runAt: '2999-01-01T00:00:00Z' };
  await enqueueTasks(server.dependencies.database.pool, 'delete_workspace_media', [request]);
  const [transcription] = await listTasks('transcribe_media');
  await server.executeSql(
    `UPDATE graphile_worker._private_jobs
        SET run_at = now(), locked_at = now(), locked_by = (SELECT pool_id FROM worker_heartbeats WHERE pool_id <> $1)
      WHERE locked_by IS NULL`,
    [transcription.locked_by],
  );
}

async function sendHeartbeatAfterLostClaim() {
  await addLostClaim(await startBusyWorker());
  await server.executeSql(`UPDATE graphile_worker._private_jobs SET locked_at = locked_at - interval '1 minute'`);
  vi.advanceTimersByTime(WORKER_HEARTBEAT_INTERVAL_MS);
}

it('runs a task whose claim a live worker lost', async () => {
  await sendHeartbeatAfterLostClaim();

  await expect.poll(() => listTasks('delete_workspace_media')).toEqual([]);
});

it("leaves the worker's own long task locked", async () => {
  await sendHeartbeatAfterLostClaim();
  await expect.poll(() => listTasks('delete_workspace_media')).toEqual([]);

  expect(await listTasks('transcribe_media')).toMatchObject([{ attempts: 1, locked_by: expect.any(String) }]);
});

it('stops the first runner when the second fails to start', async () => {
  const firstRunner = { stop: vi.fn() };
  vi.mocked(run).mockResolvedValueOnce(firstRunner).mockRejectedValueOnce(new Error('connection refused'));

  await expect(startWorker(server.dependencies)).rejects.toThrow('connection refused');

  expect(firstRunner.stop).toHaveBeenCalledOnce();
});
