import { splitPhrases } from './splitPhrases';

/** The words that show which defect belongs to which area. */
export const CONNECTOR_PHRASES = {
  preposition: splitPhrases('on, to, in, along, across, down, at, over, all over, round, around'),
  verb: splitPhrases("is, has, has got, are, have, got, has been, had, was, looks, it's, with, shows"),
  conjunction: splitPhrases('and, also, plus, or, as well as, into'),
  separator: splitPhrases("then, and then, but, next, there's, there is, there are, we've got, i've got"),
  negation: splitPhrases("no, not, without, isn't, aren't, hasn't, can't see, don't see, free of, free from"),
  /** The part that follows only locates the damage, as in "door scratched under the mirror". */
  proximity: splitPhrases('near, by, under, below, above, behind, beside, next to, in front of'),
  correction: splitPhrases('sorry, i mean, no sorry, correction, make that'),
  quantifier: splitPhrases('both, all four, all, all 4, both sides, pair of, each, every'),
  filler: splitPhrases(`the, a, an, some, of, um, er, erm, uh, so, well, yeah, just, quite, very, really, pretty, like,
    bit, about, it, its, this, that, there, here, too, as well, you know, been, any, side, corner, edge, panel, paint,
    lacquer, long, another, apart from, except, all the way, right across, right down, right along, right through,
    right then, right so, right in, right on`),
};

export type Connector = keyof typeof CONNECTOR_PHRASES;
