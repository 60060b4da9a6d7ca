function readSamples(buffer: Buffer, sampleCount: number): number[] {
  return Array.from({ length: sampleCount }, (_, index) => buffer.readInt16LE(2 * index));
}

function calculateEnergy(samples: number[]): number {
  return samples.reduce((sum, sample) => sum + sample ** 2, 0);
}

/** Adds `noise` to `speech`, both 16-bit samples, at a signal-to-noise ratio measured over the whole recording. */
export function mixNoise(speech: Buffer, noise: Buffer, ratioDecibels: number): Buffer {
  const speechSamples = readSamples(speech, speech.length / 2);
  const noiseSamples = readSamples(noise, speechSamples.length);
  const gain = Math.sqrt(calculateEnergy(speechSamples) / calculateEnergy(noiseSamples) / 10 ** (ratioDecibels / 10));
  const mixedSamples = Int16Array.from(speechSamples, (sample, index) =>
    Math.max(-32_768, Math.min(32_767, sample + gain * noiseSamples[index])),
  );
  return Buffer.from(mixedSamples.buffer);
}
