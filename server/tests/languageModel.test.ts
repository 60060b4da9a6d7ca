import { expect, it } from 'vitest';
import { createPocketSphinxTranscriber } from '../src/providers/transcriber/createPocketSphinxTranscriber';
import { formatArpaModel } from '../src/providers/transcriber/languageModel/formatArpaModel';
import { generateSentences } from '../src/providers/transcriber/languageModel/generateSentences';
import { formatDictionary } from '../src/providers/transcriber/languageModel/pronunciations';

it('generates the same sentences every time', () => {
  expect(generateSentences(20, () => true)).toEqual(generateSentences(20, () => true));
});

it('defines every rule that a template names', () => {
  const terminals = [];

  generateSentences(1, (word) => terminals.push(word) > 0);

  expect(terminals.filter((word) => /[A-Z]/.test(word))).toEqual([]);
});

it('leaves an unusable word out of the sentences', () => {
  expect(generateSentences(200, (word) => word !== 'scratch').flat()).not.toContain('scratch');
});

it('gives general words a share of the unigram probability', () => {
  expect(formatArpaModel([['dent']], new Map([['lunch', 1]]))).toContain('\n-0.1549 lunch\n');
});

it('adds a pronunciation without the final R', () => {
  expect(formatDictionary(new Map([['door', ['D AO R']]]))).toBe('door D AO R\ndoor(2) D AO\n');
});

it('has no transcriber when the acoustic model is missing', () => {
  expect(createPocketSphinxTranscriber({ SPEECH_MODEL_DIRECTORY: import.meta.dirname })).toBeNull();
});
