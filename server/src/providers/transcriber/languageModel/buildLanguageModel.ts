import { join } from 'node:path';
import { formatArpaModel } from './formatArpaModel';
import { generateSentences } from './generateSentences';
import { formatDictionary, readPronunciations } from './pronunciations';
import { readUnigrams } from './readUnigrams';
import { TEMPLATE_WORDS } from './templates';

export interface LanguageModel {
  arpa: string;
  dictionary: string;
}

const SENTENCE_COUNT = 8000;
const GENERAL_WORD_COUNT = 3000;

/** Alternative spellings of trade words, which would make transcripts inconsistent. */
const ALTERNATIVE_SPELLING = /^(curb|tires?$|grill$|centimeter|mm$|ok$)/;
/** A misheard word must not put an obscenity on a vehicle's record. */
const OBSCENITY = /fuck|shit|cunt|bitch|bastard|piss|porn|damn|^(ass|asshole|crap|dick|raped?)$|^sex/;

/** Mixes trade phrases with common words, so that unrelated speech is not forced into damage terms. */
export function buildLanguageModel(modelDirectory: string): LanguageModel {
  const commonUnigrams = readUnigrams(join(modelDirectory, 'en-us.lm.bin')).slice(0, GENERAL_WORD_COUNT);
  const words = [...TEMPLATE_WORDS, ...commonUnigrams.map(([word]) => word)].filter(
    (word) => !ALTERNATIVE_SPELLING.test(word) && !OBSCENITY.test(word),
  );
  const pronunciations = readPronunciations(join(modelDirectory, 'cmudict-en-us.dict'), new Set(words));
  const isUsable = (word: string) => pronunciations.has(word);

  const generalUnigrams = new Map(commonUnigrams.filter(([word]) => isUsable(word)));
  return {
    arpa: formatArpaModel(generateSentences(SENTENCE_COUNT, isUsable), generalUnigrams),
    dictionary: formatDictionary(pronunciations),
  };
}
