import { readFile, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { runProgram } from '../../src/core/programs';
import { withTemporaryDirectory } from '../../src/core/withTemporaryDirectory';

/** flite's general-purpose 16 kHz voices: three American and one Scottish (awb). */
export const VOICES = ['slt', 'rms', 'awb', 'kal16'];

const TIMEOUT_MS = 60_000;
const WAV_HEADER_BYTES = 44;
const RAW_FORMAT = ['-f', 's16le', '-ar', '16000', '-ac', '1'];

/** Runs a program whose last argument is its output file, and returns that file. */
function captureOutputFile(name: string, programArguments: string[], extension: string) {
  return withTemporaryDirectory(tmpdir(), async (directory) => {
    const outputPath = join(directory, `output.${extension}`);
    await runProgram(name, [...programArguments, outputPath], TIMEOUT_MS);
    return readFile(outputPath);
  });
}

export function encodeMedia(ffmpegArguments: string[], extension: string) {
  return captureOutputFile('ffmpeg', ['-nostdin', '-v', 'error', ...ffmpegArguments], extension);
}

/** Returns 16 kHz mono 16-bit samples. */
export async function synthesizeSpeech(text: string, voice = VOICES[0]) {
  // flite mispronounces "kerb" and would read the slashes of "N/S/F" aloud.
  const spokenText = text
    .replaceAll('kerb', 'curb')
    .replace(/\b[NO]\/?S\/?[FR]\b/g, (letters) => [...letters.replaceAll('/', '')].join(' '));
  const wav = await captureOutputFile('flite', ['-voice', voice, '-t', spokenText, '-o'], 'wav');
  return wav.subarray(WAV_HEADER_BYTES);
}

export function encodeSamples(samples: Buffer, extension: string, ffmpegArguments: string[] = []) {
  return withTemporaryDirectory(tmpdir(), async (directory) => {
    const inputPath = join(directory, 'input.raw');
    await writeFile(inputPath, samples);
    return encodeMedia([...RAW_FORMAT, '-i', inputPath, ...ffmpegArguments], extension);
  });
}

export function generatePinkNoise(seconds: number) {
  return encodeMedia(['-f', 'lavfi', '-i', `anoisesrc=color=pink:seed=1:r=16000:d=${seconds}`, ...RAW_FORMAT], 'raw');
}
