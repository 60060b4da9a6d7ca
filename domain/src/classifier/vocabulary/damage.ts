import type { DamageType, Severity } from '../../model';
import type { AreaGroup } from '../../rules';
import { splitPhrases } from './splitPhrases';

export interface Defect {
  nouns: string[];
  adjectives: string[];
  /** Null when the phrase reports no damage, except on the groups in `typeByGroup`. */
  damageType: DamageType | null;
  typeByGroup?: Partial<Record<AreaGroup, DamageType>>;
  /** Gives way to a specific defect on the same area, as in "scuff marks" or "burn hole". */
  isGeneric?: boolean;
}

function defineDefect(
  damageType: DamageType | null,
  nouns: string,
  adjectives: string,
  options?: Pick<Defect, 'typeByGroup' | 'isGeneric'>,
): Defect {
  return { damageType, nouns: splitPhrases(nouns), adjectives: splitPhrases(adjectives), ...options };
}

export const DEFECTS: Defect[] = [
  defineDefect(
    'scratch',
    'scratch, scratches, scratching, key mark, key marks, gouge, swirls, swirl marks',
    'scratched, keyed, gouged, scored',
  ),
  defineDefect('scuff', 'scuff, scuffs, scuffing, scrape, scrapes, graze, scuff marks', 'scuffed, scraped, grazed'),
  defineDefect(
    'dent',
    'dent, dents, ding, dings, crease, dink, dinks, dimple, bump, parking dent, door ding, hail damage',
    'dented, dinged, creased, pushed in, caved in, stoved in, crumpled',
  ),
  defineDefect('chip', 'chip, stone chips, chips, stone chip, chipping, stonechip, stonechips, nick', 'chipped'),
  defineDefect('crack', 'crack, cracks, cracking', 'cracked'),
  defineDefect(
    'kerb_damage',
    'kerb damage, kerbing, kerb rash, kerb marks, kerb mark, kerb scuff, curb damage, curbing, curb rash, curb marks',
    'kerbed, curbed',
  ),
  defineDefect('rust', 'rust, corrosion, rot', 'rusty, rusted, corroded, rusting, corroding, rotten'),
  defineDefect(
    'paint_damage',
    `paint damage, lacquer peel, paint peel, peeling paint, paint fade, bird lime, overspray, orange peel,
    paint run, paint transfer, sun damage, poor repair`,
    'peeling, faded, flaking, bubbling, bubbled, lifting, peeled, blistered, blistering, discoloured, paint missing',
    { typeByGroup: { interior: 'worn' } },
  ),
  defineDefect(
    'broken',
    'breakage',
    "broken, smashed, shattered, snapped, hanging off, knocked off, not working, doesn't work, bust, busted",
  ),
  defineDefect('missing', 'piece missing', 'missing, fallen off, come off'),
  defineDefect(
    'worn',
    'wear, low tread, no tread, wear and tear',
    'worn, bald, worn out, perished, on the limit, illegal, low on tread, threadbare',
  ),
  defineDefect('puncture', 'puncture, slow puncture, punctures', 'punctured'),
  defineDefect('tear', 'tear, rip, tears, rips', 'torn, ripped'),
  defineDefect('burn', 'burn, cigarette burn, burns, cigarette burns, scorch', 'burnt, burned, scorched, melted'),
  defineDefect('stain', 'stain, stains, staining, coffee stain, mould', 'stained, soiled, mouldy, filthy'),
  defineDefect('other', 'bulge', 'buckled, bent, loose, cloudy, misted'),
  defineDefect('crack', 'split, splits', 'split', { typeByGroup: { interior: 'tear', tyre: 'tear' } }),
  defineDefect(null, 'cut, cuts', 'cut, slashed', { typeByGroup: { interior: 'tear', tyre: 'tear' } }),
  defineDefect(null, 'nail, screw', 'flat', { typeByGroup: { tyre: 'puncture' } }),
  defineDefect('other', 'damage', 'damaged', { isGeneric: true }),
  defineDefect('other', 'hole, holes', 'holed', {
    typeByGroup: { interior: 'tear', tyre: 'puncture' },
    isGeneric: true,
  }),
  defineDefect('scuff', 'mark, marks', 'marked', { typeByGroup: { interior: 'stain' }, isGeneric: true }),
  defineDefect(
    null,
    'nothing, nothing wrong, no issues, no problems',
    'fine, okay, ok, clean, good, all good, all right, alright, perfect, mint, tidy, spotless, unmarked, undamaged',
  ),
];

export const SEVERITY_PHRASES: Record<Severity, string[]> = {
  minor: splitPhrases(`small, light, minor, slight, tiny, little, faint, surface, superficial, hairline, shallow,
    slightly, lightly, not deep, not too deep, not bad, not too bad, nothing major, nothing serious, polish out`),
  moderate: splitPhrases('moderate, medium, noticeable, fair sized, decent sized, good sized, moderately'),
  major: splitPhrases(`deep, big, large, bad, major, heavy, severe, nasty, serious, huge, massive, extensive, badly,
    heavily, deeply, severely, down to the metal, down to the primer, through the paint`),
};

export const NUMBER_WORDS = {
  one: 1,
  two: 2,
  three: 3,
  four: 4,
  five: 5,
  six: 6,
  seven: 7,
  eight: 8,
  nine: 9,
  ten: 10,
  twelve: 12,
  fifteen: 15,
  twenty: 20,
  thirty: 30,
  forty: 40,
  fifty: 50,
  'half an': 0.5,
  'couple of': 2,
  few: 3,
};

export const LENGTH_UNITS = [
  { millimetres: 1, phrases: splitPhrases('mil, millimetre, millimetres, mm') },
  { millimetres: 10, phrases: splitPhrases('centimetre, centimetres, centimeter, centimeters, cm') },
  { millimetres: 25, phrases: splitPhrases('inch, inches') },
  { millimetres: 300, phrases: splitPhrases('foot, feet, ft') },
];
