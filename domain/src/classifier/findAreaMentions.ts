import { CENTRE_AREAS, VEHICLE_SIDES, type DamageArea } from '../model';
import { findLocations, type Location, type Position } from './findLocations';
import type { Token } from './tokenizeText';
import type { End, Part, Side } from './vocabulary/areas';

export interface AreaMention {
  kind: 'area';
  startIndex: number;
  endIndex: number;
  /** Empty when the note does not say which side or end the part is on. */
  areas: DamageArea[];
}

const ENDS: End[] = ['front', 'rear'];

function listAreas(part: Part, sides: readonly Side[], end: End): DamageArea[] {
  const name = part.areaNames[end];
  const centreArea = CENTRE_AREAS.find((area) => area === name);
  return centreArea ? [centreArea] : sides.map((side) => `${side}_${name}` as DamageArea);
}

function resolvePlural(part: Part, { side, end }: Position): DamageArea[] {
  // "Both wings" are the front pair; the rear ones are called quarters.
  const impliedEnds = part.areaNames.front === 'front_wing' ? ENDS.slice(0, 1) : ENDS;
  return (end ? [end] : impliedEnds).flatMap((each) => listAreas(part, side ? [side] : VEHICLE_SIDES, each));
}

function resolveSingular(part: Part, position: Position, context: Position): DamageArea[] {
  // With no side, "the back window" is the rear screen.
  if (!position.side && position.end && part.areaNames[position.end] === 'rear_window') return ['rear_screen'];
  const side = position.side ?? context.side;
  const end = position.end ?? part.defaultEnd ?? context.end;
  return end ? listAreas(part, side ? [side] : [], end) : [];
}

function resolveAreas(part: Part, { positions, isPlural }: Location, context: Position): DamageArea[] {
  // In "nearside front and rear doors" the side carries forward; in "left and right rear doors" the end carries back.
  const sharedPosition = { side: positions[0]?.side, end: positions.at(-1)?.end };
  return positions
    .map((position) => ({ ...sharedPosition, ...position }))
    .flatMap((position) => (isPlural ? resolvePlural(part, position) : resolveSingular(part, position, context)));
}

/** A part with no stated side takes the last one mentioned, because people describe a car one side at a time. */
export function findAreaMentions(tokens: Token[]): AreaMention[] {
  const mentions: AreaMention[] = [];
  let context: Position = {};
  for (const location of findLocations(tokens)) {
    const { part, startIndex, endIndex } = location;
    if (tokens[startIndex - 1]?.kind === 'proximity') continue;
    if (part) mentions.push({ kind: 'area', startIndex, endIndex, areas: resolveAreas(part, location, context) });
    context = { ...context, ...location.positions.at(-1) };
  }
  return mentions;
}
