import { runProgram } from '../../core/programs';

const FFMPEG_TIMEOUT_MS = 20_000;
const MAX_AUDIO_SECONDS = 130;

/** Allows only the containers that uploads may use, so that a file cannot make ffmpeg open anything else. */
function listInputArguments(mediaPath: string): string[] {
  return ['-v', 'error', '-protocol_whitelist', 'file', '-format_whitelist', 'mov,matroska,wav', '-i', mediaPath];
}

async function runFfmpeg(mediaPath: string, outputArguments: string[]): Promise<void> {
  await runProgram('ffmpeg', ['-nostdin', ...listInputArguments(mediaPath), ...outputArguments], FFMPEG_TIMEOUT_MS);
}

export async function hasAudioTrack(mediaPath: string): Promise<boolean> {
  const queryArguments = ['-select_streams', 'a', '-show_entries', 'stream=index', '-of', 'csv=p=0'];
  const output = await runProgram('ffprobe', [...listInputArguments(mediaPath), ...queryArguments], FFMPEG_TIMEOUT_MS);
  return output.trim() !== '';
}

/** Writes the first audio track as headerless 16 kHz mono 16-bit samples. */
export function extractAudio(mediaPath: string, outputPath: string): Promise<void> {
  const formatArguments = ['-ac', '1', '-ar', '16000', '-f', 's16le'];
  return runFfmpeg(mediaPath, ['-map', '0:a:0', '-t', String(MAX_AUDIO_SECONDS), ...formatArguments, outputPath]);
}

export function extractFirstFrame(mediaPath: string, outputPath: string): Promise<void> {
  return runFfmpeg(mediaPath, ['-map', '0:v:0', '-frames:v', '1', '-q:v', '2', '-update', '1', outputPath]);
}
