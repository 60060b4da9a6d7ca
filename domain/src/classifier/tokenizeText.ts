import type { Severity } from '../model';
import { DAMAGE_VOCABULARY } from './vocabulary';
import type { End, Part, Side } from './vocabulary/areas';
import type { Connector } from './vocabulary/connectors';
import type { Defect } from './vocabulary/damage';

type Meaning =
  | { kind: 'side'; side: Side }
  | { kind: 'end'; end: End }
  | { kind: 'part'; part: Part; isPlural: boolean }
  | { kind: 'defect'; defect: Defect }
  | { kind: 'severity'; severity: Severity }
  | { kind: 'number'; value: number }
  | { kind: 'unit'; millimetres: number }
  | { kind: Connector | 'comma' | 'fullStop' | 'unknown' };

export type Token = Meaning & { phrase: string };

const MAX_PHRASE_WORDS = 4;

/** Returns words, numbers and punctuation marks. Apostrophes are dropped, since people type with and without them. */
function splitWords(text: string): string[] {
  const normalizedText = text
    .toLowerCase()
    .replace(/['’]/g, '')
    .replace(/\b([nosfr])\./g, '$1 ')
    .replace(/[&+]/g, ' and ');
  return normalizedText.match(/[a-z]+|\d+(\.\d+)?|[,.;!?\n]/g) ?? [];
}

function listEntries<Key extends string, Value>(record: Record<Key, Value>): [Key, Value][] {
  return Object.entries(record) as [Key, Value][];
}

function buildLexicon(): Map<string, Meaning[]> {
  const { sides, ends, abbreviations, parts, defects, severities, numbers, lengthUnits, connectors } =
    DAMAGE_VOCABULARY;
  const lexicon = new Map<string, Meaning[]>();
  function addPhrases(phrases: string[], ...meanings: Meaning[]): void {
    for (const phrase of phrases) lexicon.set(phrase.replaceAll("'", ''), meanings);
  }

  for (const [kind, phrases] of listEntries(connectors)) addPhrases(phrases, { kind });
  for (const [side, phrases] of listEntries(sides)) addPhrases(phrases, { kind: 'side', side });
  for (const [end, phrases] of listEntries(ends)) addPhrases(phrases, { kind: 'end', end });
  for (const { letters, side, end } of abbreviations) {
    const endMeanings: Meaning[] = end ? [{ kind: 'end', end }] : [];
    addPhrases([letters, letters.replaceAll(' ', '')], { kind: 'side', side }, ...endMeanings);
  }
  for (const part of parts) {
    addPhrases(part.phrases, { kind: 'part', part, isPlural: false });
    addPhrases(part.pluralPhrases, { kind: 'part', part, isPlural: true });
  }
  for (const defect of defects) addPhrases([...defect.nouns, ...defect.adjectives], { kind: 'defect', defect });
  for (const [severity, phrases] of listEntries(severities)) addPhrases(phrases, { kind: 'severity', severity });
  for (const [phrase, value] of listEntries(numbers)) addPhrases([phrase], { kind: 'number', value });
  for (const { phrases, millimetres } of lengthUnits) addPhrases(phrases, { kind: 'unit', millimetres });
  return lexicon;
}

const LEXICON = buildLexicon();

/** "The door's dented" is one door, whereas "doors" is a plural. */
function expandContractions(text: string): string {
  return text.replace(/\b([a-z]+)['’]s\b/gi, (contraction, word: string) =>
    LEXICON.get(word.toLowerCase())?.[0]?.kind === 'part' ? `${word} is` : contraction,
  );
}

function getUnlistedMeaning(word: string): Meaning {
  if (word === ',') return { kind: 'comma' };
  if (/^\d/.test(word)) return { kind: 'number', value: Number(word) };
  return { kind: /^[a-z]/.test(word) ? 'unknown' : 'fullStop' };
}

/** Takes the longest known phrase at each word, so that "wing mirror" is not a wing. */
export function tokenizeText(text: string): Token[] {
  const words = splitWords(expandContractions(text));
  const tokens: Token[] = [];
  for (let index = 0; index < words.length;) {
    const phraseWords = words.slice(index, index + MAX_PHRASE_WORDS);
    while (phraseWords.length > 1 && !LEXICON.has(phraseWords.join(' '))) phraseWords.pop();
    const phrase = phraseWords.join(' ');
    for (const meaning of LEXICON.get(phrase) ?? [getUnlistedMeaning(phrase)]) tokens.push({ ...meaning, phrase });
    index += phraseWords.length;
  }
  return tokens;
}
