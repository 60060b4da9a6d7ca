import type { CENTRE_AREAS, SIDE_PARTS, VEHICLE_SIDES } from '../../model';
import { splitPhrases } from './splitPhrases';

export type Side = (typeof VEHICLE_SIDES)[number];
export type End = 'front' | 'rear';
type AreaName = (typeof CENTRE_AREAS)[number] | (typeof SIDE_PARTS)[number];

export interface Part {
  phrases: string[];
  /** A plural means every side and end that was not stated. */
  pluralPhrases: string[];
  /** The area at each end of the car, without its side. */
  areaNames: Record<End, AreaName>;
  /** Without a default, the end comes from earlier in the note. */
  defaultEnd?: End;
}

/** UK cars are right-hand drive. */
export const SIDE_PHRASES: Record<Side, string[]> = {
  nearside: splitPhrases(`nearside, near side, passenger side, passenger, passenger's, passenger's side, left,
    left hand, left side, left hand side`),
  offside: splitPhrases(`offside, off side, driver's side, driver's, driver, driver side, right, right hand,
    right side, right hand side`),
};

export const END_PHRASES: Record<End, string[]> = { front: ['front'], rear: ['rear', 'back'] };

/** Spelled as they are spoken; "N/S/F" and "NSF" match too. */
export const ABBREVIATIONS: { letters: string; side: Side; end?: End }[] = [
  { letters: 'n s', side: 'nearside' },
  { letters: 'n s f', side: 'nearside', end: 'front' },
  { letters: 'n s r', side: 'nearside', end: 'rear' },
  { letters: 'o s', side: 'offside' },
  { letters: 'o s f', side: 'offside', end: 'front' },
  { letters: 'o s r', side: 'offside', end: 'rear' },
];

function definePart(names: AreaName | [AreaName, AreaName], phrases: string, pluralPhrases?: string): Part {
  const [front, rear] = typeof names === 'string' ? [names, names] : names;
  return {
    phrases: splitPhrases(phrases),
    pluralPhrases: pluralPhrases ? splitPhrases(pluralPhrases) : [],
    areaNames: { front, rear },
    defaultEnd: 'front',
  };
}

function requireEnd(part: Part): Part {
  return { ...part, defaultEnd: undefined };
}

export const LAMP = definePart(
  ['headlight', 'rear_light'],
  'light, lamp, light cluster, light unit, light lens, indicator, fog light, fog lamp',
  'lights, lamps',
);

export const PARTS: Part[] = [
  requireEnd(definePart(['front_bumper', 'rear_bumper'], 'bumper, bumper corner, valance', 'bumpers')),
  definePart('front_bumper', 'splitter'),
  definePart('rear_bumper', 'diffuser'),
  definePart('grille', 'grille, grill'),
  definePart('bonnet', 'bonnet, hood'),
  definePart('roof', 'roof, sunroof'),
  definePart('tailgate', 'tailgate, boot lid, boot, tail gate, bootlid, boot door, hatch, spoiler'),
  definePart(['windscreen', 'rear_screen'], 'windscreen, screen, wind screen, windshield'),
  definePart(['front_wing', 'rear_quarter'], 'wing, arch, wheel arch, fender', 'wings, arches, wheel arches'),
  definePart('rear_quarter', 'quarter, quarter panel', 'quarters, quarter panels'),
  definePart(['front_door', 'rear_door'], 'door, door handle, door edge', 'doors'),
  definePart('sill', 'sill, side skirt, door sill, cill', 'sills, side skirts'),
  definePart(
    'mirror',
    'mirror, wing mirror, door mirror, mirror cover, mirror casing, mirror cap, mirror glass',
    'mirrors, wing mirrors, door mirrors',
  ),
  definePart('headlight', 'headlight, headlamp, head light, head lamp', 'headlights, headlamps, head lights'),
  definePart('rear_light', 'tail light, tail lamp, brake light, taillight', 'tail lights, taillights'),
  LAMP,
  definePart(['front_window', 'rear_window'], 'window, door glass, door window, quarter glass', 'windows'),
  requireEnd(
    definePart(
      ['front_wheel', 'rear_wheel'],
      'alloy, wheel, alloy wheel, rim, wheel trim, hub cap, hubcap',
      'alloys, wheels, alloy wheels, rims',
    ),
  ),
  requireEnd(definePart(['front_tyre', 'rear_tyre'], 'tyre, tire', 'tyres, tires')),
  definePart(['front_seat', 'rear_seats'], 'seat, seat bolster, seat base, bolster', 'seats'),
  definePart('rear_seats', 'bench'),
  definePart('dashboard', 'dashboard, dash, glovebox, glove box, centre console'),
  definePart('steering_wheel', 'steering wheel'),
  definePart('carpet', 'carpet, carpets, footwell, floor mat, floor mats, mats'),
  definePart('headlining', 'headlining, roof lining, headliner, head lining'),
  definePart(
    'boot_interior',
    'boot carpet, parcel shelf, boot liner, boot lining, boot floor, boot interior, load area, inside the boot',
  ),
  definePart(
    'interior',
    'interior, upholstery, cabin, door card, gear knob, armrest, seat belt, rear view mirror, interior mirror',
  ),
];
