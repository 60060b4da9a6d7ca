import type { Severity } from '../model';
import type { Token } from './tokenizeText';
import { LAMP } from './vocabulary/areas';

const MAX_MINOR_MILLIMETRES = 50;
const MAX_MODERATE_MILLIMETRES = 200;
const LAMP_DAMAGE_TYPES = ['crack', 'broken', 'missing'];

function isPosition(token: Token | undefined): boolean {
  return token?.kind === 'side' || token?.kind === 'end';
}

function isLocation(token: Token | undefined): boolean {
  return isPosition(token) || token?.kind === 'part';
}

function getLengthSeverity(millimetres: number): Severity {
  if (millimetres <= MAX_MINOR_MILLIMETRES) return 'minor';
  return millimetres <= MAX_MODERATE_MILLIMETRES ? 'moderate' : 'major';
}

/** "Light" is a lamp in "nearside rear light cracked", and a severity in "wing nearside rear light scuff". */
function isLamp(tokens: Token[], index: number): boolean {
  let startIndex = index;
  while (isPosition(tokens[startIndex - 1])) startIndex -= 1;
  if (startIndex === index) return false;
  const next = tokens[index + 1];
  if (tokens[startIndex - 1]?.kind !== 'part' || next?.kind !== 'defect') return true;
  return LAMP_DAMAGE_TYPES.includes(next.defect.damageType ?? '');
}

function resolveToken(token: Token, index: number, tokens: Token[]): Token {
  const { phrase } = token;
  const previous = tokens[index - 1];
  if (token.kind === 'unit') {
    const count = previous?.kind === 'number' ? previous.value : 1;
    return { kind: 'severity', severity: getLengthSeverity(count * token.millimetres), phrase };
  }
  if (phrase === 'light' && isLamp(tokens, index)) return { kind: 'part', part: LAMP, isPlural: false, phrase };

  // "Right, the bonnet" and "two mil left" name no side, and "okay" passes no judgement when it opens a sentence.
  const isBesideLocation = isLocation(previous) || isLocation(tokens[index + 1]) || previous?.phrase === 'the';
  if (['left', 'right'].includes(phrase) && !isBesideLocation) return { kind: 'filler', phrase };
  const hasSubject = isLocation(previous) || previous?.kind === 'verb' || previous?.kind === 'quantifier';
  if (['ok', 'okay', 'alright', 'all right'].includes(phrase) && !hasSubject) return { kind: 'filler', phrase };
  return token;
}

/** Removes the words that `replacement` corrects, as in "nearside front door, sorry, rear door". */
function removeCorrectedTokens(tokens: Token[], replacement: Token): void {
  while (tokens.at(-1)?.kind === 'comma') tokens.pop();
  let index = tokens.length - 1;
  while (isLocation(replacement) && isLocation(tokens[index]) && tokens[index]?.kind !== replacement.kind) index -= 1;
  if (tokens[index]?.kind === replacement.kind) tokens.length = index;
}

/** Settles the words whose meaning depends on their neighbours, and drops fillers and self-corrections. */
export function disambiguateTokens(tokens: Token[]): Token[] {
  const result: Token[] = [];
  let isCorrecting = false;
  for (const token of tokens.map(resolveToken)) {
    if (token.kind === 'filler' || token.kind === 'number' || (isCorrecting && token.kind === 'comma')) continue;
    if (isCorrecting) removeCorrectedTokens(result, token);
    isCorrecting = token.kind === 'correction';
    if (!isCorrecting) result.push(token);
  }
  return result;
}
