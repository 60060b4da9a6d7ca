import { readFileSync } from 'node:fs';

// A Sphinx binary trigram model holds a signature, the order, three n-gram counts, a quantisation type and
// three tables, the unigram records, the longer n-grams, and last a byte count and the NUL-terminated words.
const SIGNATURE_AND_ORDER = 'Trie Language Model\x03';
const QUANTISATION_TABLE_BYTES = 4 * 2 ** 16;
const UNIGRAMS_OFFSET = SIGNATURE_AND_ORDER.length + 3 * 4 + 4 + 3 * QUANTISATION_TABLE_BYTES;
const UNIGRAM_RECORD_BYTES = 12;
const LOG_BASE = 1.0001;

/** Returns the words of PocketSphinx's general English model with their probabilities, likeliest first. */
export function readUnigrams(modelPath: string): [word: string, probability: number][] {
  const model = readFileSync(modelPath);
  if (model.toString('latin1', 0, SIGNATURE_AND_ORDER.length) !== SIGNATURE_AND_ORDER)
    throw new Error(`modelPath must be a Sphinx binary trigram model, received ${modelPath}`);

  let wordsOffset = model.length - 1;
  while (model.readUInt32LE(wordsOffset - 4) !== model.length - wordsOffset) wordsOffset -= 1;
  return model
    .toString('utf8', wordsOffset, model.length - 1)
    .split('\0')
    .map((word, index): [string, number] => {
      const logProbability = model.readFloatLE(UNIGRAMS_OFFSET + index * UNIGRAM_RECORD_BYTES);
      return [word, LOG_BASE ** logProbability];
    })
    .sort((left, right) => right[1] - left[1]);
}
