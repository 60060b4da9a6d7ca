import type { Severity } from '../model';
import type { Token } from './tokenizeText';
import type { Defect } from './vocabulary/damage';

export interface DefectMention {
  kind: 'defect';
  startIndex: number;
  endIndex: number;
  defect: Defect;
  isNegated: boolean;
  severity?: Severity;
}

/** A negation reaches across these, as in "no sign of deep scratches or dents". */
const NEGATION_SCOPE_KINDS: Token['kind'][] = ['unknown', 'severity', 'defect'];
const NEGATION_SCOPE_PHRASES = ['or', 'got'];
/** These follow their defect ("about six inches"), whereas other severities precede it ("six inch scratch"). */
const TRAILING_SEVERITY = /inches|metres|meters|feet|^not|^down to|^through|polish out/;

/** Returns the index of the defect that the severity at `index` precedes, as in "deep rear bumper scratch". */
function findModifiedIndex(tokens: Token[], index: number): number | undefined {
  if (TRAILING_SEVERITY.test(tokens[index]!.phrase)) return undefined;
  const skippedKinds = [
    'severity',
    'unknown',
    ...(tokens[index - 1]?.kind === 'defect' ? [] : ['side', 'end', 'part']),
  ];
  let nextIndex = index + 1;
  while (skippedKinds.includes(tokens[nextIndex]?.kind ?? '')) nextIndex += 1;
  return tokens[nextIndex]?.kind === 'defect' ? nextIndex : undefined;
}

export function findDefectMentions(tokens: Token[]): DefectMention[] {
  const mentions: DefectMention[] = [];
  const severityByIndex = new Map<number, Severity>();
  let isNegated = false;

  tokens.forEach((token, index) => {
    if (token.kind === 'defect') {
      const { defect } = token;
      const severity = severityByIndex.get(index);
      mentions.push({ kind: 'defect', startIndex: index, endIndex: index + 1, defect, isNegated, severity });
    } else if (token.kind === 'severity') {
      const modifiedIndex = findModifiedIndex(tokens, index);
      const previousMention = mentions.at(-1);
      if (modifiedIndex === undefined && previousMention) previousMention.severity ??= token.severity;
      // The first of several wins, so that "deep two inch scratch" is major.
      if (modifiedIndex !== undefined && !severityByIndex.has(modifiedIndex))
        severityByIndex.set(modifiedIndex, token.severity);
    }
    const continuesNegation =
      NEGATION_SCOPE_KINDS.includes(token.kind) || NEGATION_SCOPE_PHRASES.includes(token.phrase);
    isNegated = token.kind === 'negation' || (isNegated && continuesNegation);
  });
  return mentions;
}
