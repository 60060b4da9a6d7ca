import { readFile, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { parseArgs } from 'node:util';
import { classifyTranscript } from '@prepline/domain';
import { parse } from 'csv-parse/sync';
import pLimit from 'p-limit';
import { DEFAULT_SPEECH_MODEL_DIRECTORY } from '../src/core/config';
import { withTemporaryDirectory } from '../src/core/withTemporaryDirectory';
import { createPocketSphinxTranscriber } from '../src/providers/transcriber/createPocketSphinxTranscriber';
import { encodeSamples, generatePinkNoise, synthesizeSpeech, VOICES } from '../tests/support/synthesizeSpeech';
import { mixNoise } from './mixNoise';

const NOISE_RATIO_DECIBELS = 15;

const { values: options } = parseArgs({
  options: {
    set: { type: 'string', default: 'development' },
    condition: { type: 'string', multiple: true, default: ['text', 'clean', 'noisy'] },
    verbose: { type: 'boolean' },
  },
});
const examples = parse(await readFile(new URL(`${options.set}.csv`, import.meta.url)), { columns: true });
const transcriber = createPocketSphinxTranscriber({
  SPEECH_MODEL_DIRECTORY: process.env.SPEECH_MODEL_DIRECTORY ?? DEFAULT_SPEECH_MODEL_DIRECTORY,
});
if (!transcriber) throw new Error('the evaluation needs ffmpeg, PocketSphinx and its en-us model');
const noise = await generatePinkNoise(30);

async function getTranscript(sentence: string, condition: string, voice: string): Promise<string> {
  if (condition === 'text') return sentence;
  const speech = await synthesizeSpeech(sentence, voice);
  const samples = condition === 'noisy' ? mixNoise(speech, noise, NOISE_RATIO_DECIBELS) : speech;
  return withTemporaryDirectory(tmpdir(), async (directory) => {
    const mediaPath = join(directory, 'recording.m4a');
    await writeFile(mediaPath, await encodeSamples(samples, 'm4a'));
    return transcriber.transcribeFile(mediaPath, directory);
  });
}

async function scoreExample({ sentence, items }, condition: string, voice: string) {
  const transcript = await getTranscript(sentence, condition, voice);
  const expected = items.split(' ').filter(Boolean);
  const suggested = classifyTranscript(transcript).map(({ area, damageType }) => `${area}:${damageType}`);
  const correct = suggested.filter((label) => expected.includes(label));
  if (options.verbose && correct.length < Math.max(expected.length, suggested.length))
    console.log(`${sentence}\n  ${voice}: "${transcript}" gave [${suggested}]`);
  return { expected, suggested, correct };
}

function formatShare(count: number, totalCount: number): string {
  return `${((100 * count) / totalCount).toFixed(1)}% (${count}/${totalCount})`;
}

const limitConcurrency = pLimit(2);
for (const condition of options.condition) {
  const scores = await Promise.all(
    examples.map((example, index) => limitConcurrency(scoreExample, example, condition, VOICES[index % VOICES.length])),
  );
  const countItems = (name: string) => scores.flatMap((score) => score[name]).length;
  const recall = formatShare(countItems('correct'), countItems('expected'));
  const precision = formatShare(countItems('correct'), countItems('suggested'));
  console.log(`${options.set}, ${examples.length} sentences, ${condition}: recall ${recall}, precision ${precision}`);
}
