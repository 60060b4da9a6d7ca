const SENTENCE_START = '<s>';
const SENTENCE_END = '</s>';

/**
 * For unigrams, bigrams and trigrams: the share of probability that comes from the order below,
 * which for unigrams is general English. The shares are large because real speech strays from the templates.
 */
const BACKOFF_WEIGHTS = [0.7, 0.3, 0.4];

/** Maps each history of `order - 1` words to the counts of the words that follow it. */
function countNgrams(sentences: string[][], order: number): Map<string, Map<string, number>> {
  const countsByHistory = new Map<string, Map<string, number>>();
  for (const words of sentences) {
    for (let index = order - 1; index < words.length; index += 1) {
      const history = words.slice(index - order + 1, index).join(' ');
      const word = words[index]!;
      const counts = countsByHistory.get(history) ?? new Map<string, number>();
      countsByHistory.set(history, counts.set(word, (counts.get(word) ?? 0) + 1));
    }
  }
  return countsByHistory;
}

/** Jelinek-Mercer smoothing: each n-gram's relative frequency, interpolated with the order below. */
function estimateProbabilities(sentences: string[][], order: number, lowerOrder: Map<string, number>) {
  const weight = BACKOFF_WEIGHTS[order - 1]!;
  const probabilities = new Map<string, number>();
  if (order === 1) lowerOrder.forEach((probability, word) => probabilities.set(word, weight * probability));

  for (const [history, counts] of countNgrams(sentences, order)) {
    const totalCount = [...counts.values()].reduce((sum, count) => sum + count);
    for (const [word, count] of counts) {
      const ngram = `${history} ${word}`.trim();
      const lowerProbability = lowerOrder.get(ngram.slice(ngram.indexOf(' ') + 1)) ?? 0;
      probabilities.set(ngram, ((1 - weight) * count) / totalCount + weight * lowerProbability);
    }
  }
  return probabilities;
}

function formatSection(order: number, probabilities: Map<string, number>, higherOrder = new Map<string, number>()) {
  const histories = new Set([...higherOrder.keys()].map((ngram) => ngram.slice(0, ngram.lastIndexOf(' '))));
  const lines = [...probabilities].map(([ngram, probability]) => {
    const backoff = histories.has(ngram) ? ` ${Math.log10(BACKOFF_WEIGHTS[order]!).toFixed(4)}` : '';
    return `${Math.log10(probability).toFixed(4)} ${ngram}${backoff}`;
  });
  return `\n\\${order}-grams:\n${lines.join('\n')}`;
}

/** Estimates a trigram model from `sentences` and returns it in the ARPA text format. */
export function formatArpaModel(sentences: string[][], generalUnigrams: Map<string, number>): string {
  const delimitedSentences = sentences.map((words) => [SENTENCE_START, ...words, SENTENCE_END]);
  const unigrams = estimateProbabilities(delimitedSentences, 1, generalUnigrams);
  const bigrams = estimateProbabilities(delimitedSentences, 2, unigrams);
  const orders = [unigrams, bigrams, estimateProbabilities(delimitedSentences, 3, bigrams)];
  return [
    '\\data\\',
    ...orders.map((probabilities, index) => `ngram ${index + 1}=${probabilities.size}`),
    ...orders.map((probabilities, index) => formatSection(index + 1, probabilities, orders[index + 1])),
    '\n\\end\\\n',
  ].join('\n');
}
