import { spawn } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { readFileSync } from 'node:fs';
import { availableParallelism, loadavg, tmpdir } from 'node:os';
import { fileURLToPath } from 'node:url';
import { MAX_MEDIA_BYTES } from '@prepline/domain';
import { withTemporaryDirectory } from '../src/core/withTemporaryDirectory';
import { buildMp4Header, buildRecording, createMediaScenario } from '../tests/support/media';
import { encodeSamples, synthesizeSpeech } from '../tests/support/synthesizeSpeech';
import { createTestDatabase } from '../tests/support/testDatabase';

const BUNDLE_PATH = fileURLToPath(new URL('../dist/main.js', import.meta.url));
const BYTES_PER_AUDIO_SECOND = 32_000;
const RUN_COUNT = 4;
const NOTE = `Starting at the front, there are stone chips on the bonnet and a scuff on the front bumper.
  The nearside front alloy is kerbed, and the nearside rear door has a small dent. Deep scratch on the rear bumper.
  No damage on the roof. The offside mirror is cracked, both front tyres are worn,
  and there's a cigarette burn on the driver's seat.`;

/** Linux only. */
function readResidentMegabytes(pid: number): number {
  return Number(readFileSync(`/proc/${pid}/status`, 'utf8').match(/VmRSS:\s+(\d+)/)[1]) / 1024;
}

async function measureNoteLatency(scenario) {
  const samples = await synthesizeSpeech(NOTE);
  const file = await encodeSamples(samples, 'm4a');
  console.log(`A note of ${(samples.length / BYTES_PER_AUDIO_SECOND).toFixed(1)} s, from upload start to result:`);
  for (let runIndex = 0; runIndex < RUN_COUNT; runIndex += 1) {
    const startMs = performance.now();
    const upload = await scenario.uploadFile('audio', file);
    const { body } = await scenario.analyseMedia(upload.body.id);
    console.log(`  ${Math.round(performance.now() - startMs)} ms, ${body.items.length} items`);
  }
}

async function measureUploadMemory(scenario, apiPid: number) {
  const file = buildRecording(MAX_MEDIA_BYTES.video - buildMp4Header(0).length);
  const samples = [readResidentMegabytes(apiPid)];
  const timer = setInterval(() => samples.push(readResidentMegabytes(apiPid)), 10);
  const { status } = await scenario.uploadFile('video', file).finally(() => clearInterval(timer));
  console.log(
    `A 300 MB upload (status ${status}) raised API memory by ${Math.round(Math.max(...samples) - samples[0])} MB`,
  );
}

/** Runs the production bundle, with the API and the worker in separate processes. */
async function measureBundle(databaseUrl: string, mediaDirectory: string) {
  const settings = { DATABASE_URL: databaseUrl, MEDIA_DIRECTORY: mediaDirectory, ACCESS_TOKEN_SECRET: randomUUID() };
  const startCommand = (command: string) =>
    spawn(process.execPath, [BUNDLE_PATH, command], {
      env: { ...process.env, ...settings, PORT: '0', LOG_LEVEL: 'info' },
      stdio: ['ignore', 'pipe', 'inherit'],
    });

  await once(startCommand('migrate'), 'exit');
  const [api, worker] = [startCommand('api'), startCommand('worker')];
  try {
    const [[startLog]] = await Promise.all([once(api.stdout, 'data'), once(worker.stdout, 'data')]);
    const scenario = await createMediaScenario({ url: `http://127.0.0.1:${JSON.parse(startLog).address.port}` });
    await measureUploadMemory(scenario, api.pid);
    await measureNoteLatency(scenario);
    console.log(`Load average ${loadavg()[0].toFixed(1)} on ${availableParallelism()} cores`);
  } finally {
    await Promise.all([api, worker].map((child) => child.kill() && once(child, 'exit')));
  }
}

const database = await createTestDatabase();
try {
  await withTemporaryDirectory(tmpdir(), (mediaDirectory) => measureBundle(database.url, mediaDirectory));
} finally {
  await database.drop();
}
