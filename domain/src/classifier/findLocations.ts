import { SIDE_PARTS } from '../model';
import type { Token } from './tokenizeText';
import type { End, Part, Side } from './vocabulary/areas';

export interface Position {
  side?: Side;
  end?: End;
}

/** A phrase such as "both front wheels", or one with no part, such as "down the nearside". */
export interface Location {
  startIndex: number;
  /** Exclusive. */
  endIndex: number;
  /** At least one; several for "nearside front and offside rear alloys". */
  positions: Position[];
  isPlural: boolean;
  part?: Part;
}

function isModifier(token: Token | undefined): boolean {
  return token?.kind === 'side' || token?.kind === 'end' || token?.kind === 'quantifier';
}

function addToPositions(positions: Position[], addition: Position): void {
  const position = positions.at(-1)!;
  if ((addition.side && position.side) || (addition.end && position.end)) positions.push(addition);
  else Object.assign(position, addition);
}

function readModifiers(tokens: Token[], startIndex: number): Location {
  const location: Location = { startIndex, endIndex: startIndex, positions: [{}], isPlural: false };
  for (; ; location.endIndex += 1) {
    const token = tokens[location.endIndex];
    if (token?.kind === 'side') addToPositions(location.positions, { side: token.side });
    else if (token?.kind === 'end') addToPositions(location.positions, { end: token.end });
    else if (token?.kind === 'quantifier') location.isPlural = true;
    else if (token?.kind === 'conjunction' && isModifier(tokens[location.endIndex + 1])) location.positions.push({});
    else return location;
  }
}

/** Whether `position` states something that tells one such part from another, and that `known` lacks. */
function canNarrowPart({ areaNames }: Part, position: Position, known: Position = {}): boolean {
  const hasSides = SIDE_PARTS.some((name) => name === areaNames.front);
  const hasEnds = areaNames.front !== areaNames.rear;
  if (hasSides && known.side) return false;
  return Boolean((hasSides && position.side) || (hasEnds && position.end && !known.end));
}

/** True for "wing NSF" and "wing is scuffed on the nearside". */
function canModifyPrevious(tokens: Token[], previous: Location, modifiers: Location): boolean {
  const gap = tokens.slice(previous.endIndex, modifiers.startIndex);
  if (!previous.part || gap.some(({ kind }) => ['fullStop', 'separator', 'conjunction'].includes(kind))) return false;
  return canNarrowPart(previous.part, modifiers.positions[0]!, previous.positions[0]);
}

export function findLocations(tokens: Token[]): Location[] {
  const locations: Location[] = [];
  for (let index = 0; index < tokens.length; index += 1) {
    if (!isModifier(tokens[index]) && tokens[index]?.kind !== 'part') continue;
    const modifiers = readModifiers(tokens, index);
    const next = tokens[modifiers.endIndex];
    const previous = locations.at(-1);
    const modifiesNext = next?.kind === 'part' && canNarrowPart(next.part, modifiers.positions[0]!);
    index = modifiers.endIndex - 1;

    if (!modifiesNext && previous && canModifyPrevious(tokens, previous, modifiers)) {
      previous.positions = modifiers.positions.map((position) => ({ ...position, ...previous.positions[0] }));
    } else if (next?.kind === 'part') {
      const isPlural = modifiers.isPlural || next.isPlural;
      locations.push({ ...modifiers, endIndex: modifiers.endIndex + 1, part: next.part, isPlural });
      index += 1;
    } else {
      locations.push(modifiers);
    }
  }
  return locations;
}
