import { existsSync } from 'node:fs';
import { readFile, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import type { Config } from '../../core/config';
import { isProgramInstalled, runProgram } from '../../core/programs';
import { extractAudio, hasAudioTrack } from '../mediaFiles/ffmpeg';
import { buildLanguageModel, type LanguageModel } from './languageModel/buildLanguageModel';
import type { Transcriber } from './types';

const REQUIRED_PROGRAMS = ['ffmpeg', 'ffprobe', 'pocketsphinx_batch'];
const DECODER_TIMEOUT_MS = 120_000;
const UTTERANCE_NAME = 'note';

/** A narrower search with no second pass halves the decoding time, and higher language weights favour trade phrases. */
const SEARCH_OPTIONS = { fwdflat: 'no', maxhmmpf: '2000', maxwpf: '10', lw: '9', bestpathlw: '13' };

/** The decoder exits with status 0 even when it reads no input, so the line `words (name score)` is required. */
function parseHypothesis(line: string): string {
  const words = line.match(/^(.*)\(\S+ -?\d+\)$/m)?.[1];
  if (words === undefined) throw new Error(`pocketsphinx_batch must write a hypothesis, received "${line}"`);
  return words.trim();
}

/** For example "near side" gives "nearside" and "nsf" gives "NSF". */
function applyTradeSpelling(words: string): string {
  return words.replace(/\b(near|off) side\b/g, '$1side').replace(/\b[no]s[fr]?\b/g, (letters) => letters.toUpperCase());
}

async function decodeUtterance(directory: string, acousticModelDirectory: string, model: LanguageModel) {
  const options = {
    hmm: acousticModelDirectory,
    lm: join(directory, 'trade.arpa'),
    dict: join(directory, 'trade.dict'),
    ctl: join(directory, 'utterances.txt'),
    hyp: join(directory, 'hypothesis.txt'),
    adcin: 'yes',
    cepdir: directory,
    cepext: '.raw',
    ...SEARCH_OPTIONS,
  };
  await writeFile(options.lm, model.arpa);
  await writeFile(options.dict, model.dictionary);
  await writeFile(options.ctl, `${UTTERANCE_NAME}\n`);
  const programArguments = Object.entries(options).flatMap(([name, value]) => [`-${name}`, value]);
  await runProgram('pocketsphinx_batch', programArguments, DECODER_TIMEOUT_MS);
  return parseHypothesis(await readFile(options.hyp, 'utf8'));
}

/** Returns null when a program or the acoustic model is not installed. */
export function createPocketSphinxTranscriber(config: Pick<Config, 'SPEECH_MODEL_DIRECTORY'>): Transcriber | null {
  const acousticModelDirectory = join(config.SPEECH_MODEL_DIRECTORY, 'en-us');
  if (!REQUIRED_PROGRAMS.every(isProgramInstalled) || !existsSync(acousticModelDirectory)) return null;
  let languageModel: LanguageModel | undefined;

  return {
    async transcribeFile(mediaPath, temporaryDirectory) {
      if (!(await hasAudioTrack(mediaPath))) return '';
      await extractAudio(mediaPath, join(temporaryDirectory, `${UTTERANCE_NAME}.raw`));
      languageModel ??= buildLanguageModel(config.SPEECH_MODEL_DIRECTORY);
      return applyTradeSpelling(await decodeUtterance(temporaryDirectory, acousticModelDirectory, languageModel));
    },
  };
}
