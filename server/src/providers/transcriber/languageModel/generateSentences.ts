import { TEMPLATES } from './templates';

/** The Park-Miller generator with a fixed seed, so that every worker builds the same model. */
function createRandomGenerator(): () => number {
  const modulus = 2 ** 31 - 1;
  let state = 1;
  return () => {
    state = (state * 48_271) % modulus;
    return state / modulus;
  };
}

/** Samples sentences from the templates, leaving out alternatives that hold a word which fails `isUsable`. */
export function generateSentences(sentenceCount: number, isUsable: (word: string) => boolean): string[][] {
  const getRandom = createRandomGenerator();
  const parseGroup = (group: string[]) =>
    group
      .map((alternative) => alternative.split(' ').filter(Boolean))
      .filter((symbols) => symbols.every((symbol) => symbol in TEMPLATES || isUsable(symbol)));
  const rules = new Map(
    Object.entries(TEMPLATES).map(([name, rule]) => [name, rule.map(parseGroup).filter((group) => group.length > 0)]),
  );

  function expandSymbol(symbol: string, words: string[]): string[] {
    const groups = rules.get(symbol);
    if (groups) {
      const group = groups[Math.floor(getRandom() * groups.length)]!;
      // A log-uniform index follows Zipf's law.
      const alternative = group[Math.floor((group.length + 1) ** getRandom()) - 1]!;
      for (const child of alternative) expandSymbol(child, words);
    } else {
      words.push(symbol);
    }
    return words;
  }

  return Array.from({ length: sentenceCount }, () => expandSymbol('NOTE', []));
}
