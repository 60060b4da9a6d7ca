import type { AreaMention } from './findAreaMentions';
import type { DefectMention } from './findDefectMentions';
import type { Token } from './tokenizeText';

export type Mention = AreaMention | DefectMention;

const MAX_CLAUSE_MENTIONS = 10;

/** A positive score is evidence that two neighbouring mentions share a clause. */
const SCORES = {
  /** "Dent on the roof", "roof is dented". */
  linked: 3,
  /** "Bonnet and roof". */
  listed: 1,
  /** "Bonnet roof". */
  juxtaposed: -1,
  /** "Roof and a dent", "roof, dent". */
  separated: -2,
  fullStop: -5,
  unknownWord: -1.5,
  /** "Dent on the roof with rust": defects on both sides of an area, or the reverse. */
  threePartClause: -1,
  /** An area with no defect, or a defect with no area. */
  unpaired: -4,
};

function scoreConnectors(kinds: Token['kind'][], left: Mention, right: Mention): number {
  if (kinds.includes('fullStop')) return SCORES.fullStop;
  if (kinds.includes('separator')) return SCORES.separated;
  if (left.kind === right.kind) return kinds.includes('conjunction') ? SCORES.listed : SCORES.juxtaposed;
  if (kinds.includes('conjunction') || kinds.includes('comma')) return SCORES.separated;
  return kinds.includes(left.kind === 'defect' ? 'preposition' : 'verb') ? SCORES.linked : 0;
}

function scoreGap(tokens: Token[], left: Mention, right: Mention): number {
  const kinds = tokens.slice(left.endIndex, right.startIndex).map((token) => token.kind);
  const unknownCount = kinds.filter((kind) => kind === 'unknown').length;
  return scoreConnectors(kinds, left, right) + unknownCount * SCORES.unknownWord;
}

/**
 * Dictation has no punctuation and either word order, so a defect between two areas could belong to either.
 * Dynamic programming finds the split into clauses with the highest total score.
 */
export function splitClauses(tokens: Token[], mentions: Mention[]): Mention[][] {
  const gapScores = mentions.slice(1).map((mention, index) => scoreGap(tokens, mentions[index]!, mention));
  /** The best split of the first `n` mentions, and where its last clause starts. */
  const bestSplits = [{ score: 0, clauseStart: 0 }];

  for (let end = 1; end <= mentions.length; end += 1) {
    let best = { score: bestSplits[end - 1]!.score + SCORES.unpaired, clauseStart: end - 1 };
    let clauseScore = 0;
    let runCount = 1;
    for (let start = end - 2; start >= Math.max(0, end - MAX_CLAUSE_MENTIONS); start -= 1) {
      clauseScore += gapScores[start]!;
      if (mentions[start]!.kind !== mentions[start + 1]!.kind) runCount += 1;
      if (runCount > 3) break;
      const score = bestSplits[start]!.score + clauseScore + (runCount === 3 ? SCORES.threePartClause : 0);
      if (runCount > 1 && score > best.score) best = { score, clauseStart: start };
    }
    bestSplits.push(best);
  }

  const clauses: Mention[][] = [];
  for (let end = mentions.length; end > 0; end = bestSplits[end]!.clauseStart) {
    clauses.push(mentions.slice(bestSplits[end]!.clauseStart, end));
  }
  return clauses.reverse();
}
