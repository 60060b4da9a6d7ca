import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { classifiedDamageSchema, classifyTranscript, createSuggestions, damageAreaSchema } from '../src';

const listLabels = (text) => classifyTranscript(text).map(({ area, damageType }) => `${area} ${damageType}`);

it('classifies "deep scratch rear bumper"', () => {
  expect(classifyTranscript('deep scratch rear bumper')).toEqual([
    { area: 'rear_bumper', damageType: 'scratch', severity: 'major', repairType: 'repaint', isSeverityAssumed: false },
  ]);
});

describe('areas', () => {
  it('recognises every area by its own name', () => {
    const areas = damageAreaSchema.options;

    expect(areas.flatMap((area) => listLabels(`${area} damaged`))).toEqual(areas.map((area) => `${area} other`));
  });

  it.each([
    ['N/S/F wing', ['nearside_front_wing']],
    ['n.s.r. door', ['nearside_rear_door']],
    ['OSR alloy', ['offside_rear_wheel']],
    ['wing NSF', ['nearside_front_wing']],
    ['driver’s door', ['offside_front_door']],
    ['back door on the passenger side', ['nearside_rear_door']],
    ['boot lid', ['tailgate']],
    ['offside rear wing', ['offside_rear_quarter']],
    ['offside wing mirror', ['offside_mirror']],
    ['nearside rear light', ['nearside_rear_light']],
    ['back window', ['rear_screen']],
    ['both front wheels', ['nearside_front_wheel', 'offside_front_wheel']],
    ['nearside doors', ['nearside_front_door', 'nearside_rear_door']],
    ["nearside door's", ['nearside_front_door']],
    ['front and rear bumpers', ['front_bumper', 'rear_bumper']],
    ['offside front and rear doors', ['offside_front_door', 'offside_rear_door']],
    ['NSF and OSR alloys', ['nearside_front_wheel', 'offside_rear_wheel']],
    ['nearside front door, sorry, rear door', ['nearside_rear_door']],
  ])('reads "%s"', (phrase, expectedAreas) => {
    expect(classifyTranscript(`${phrase} scuffed`).map((item) => item.area)).toEqual(expectedAreas);
  });

  it('takes an unstated side from earlier in the note', () => {
    expect(listLabels('offside mirror cracked and the sill is rusty')).toContain('offside_sill rust');
  });

  it('guesses no side when the note names none', () => {
    expect(listLabels('scratch on the door')).toEqual([]);
  });
});

describe('damage types', () => {
  it.each([
    ['NSF alloy kerbed', 'kerb_damage'],
    ['bonnet has been keyed', 'scratch'],
    ['ding in the roof', 'dent'],
    ['lacquer peeling on the roof', 'paint_damage'],
    ['nail in the OSR tyre', 'puncture'],
    ["driver's seat is split", 'tear'],
    ['front bumper is split', 'crack'],
    ['burn hole in the carpet', 'burn'],
  ])('reads "%s" as %s', (text, expectedType) => {
    expect(classifyTranscript(text).map((item) => item.damageType)).toEqual([expectedType]);
  });
});

describe('several items without punctuation', () => {
  it.each([
    'scratch bonnet dent roof',
    'bonnet scratched roof dented',
    'scratch on the bonnet roof dented',
    'bonnet scratched dent on the roof',
    'bonnet is scratched and the roof has a dent',
    'okay um so there is like a scratch on the er bonnet and then uh a dent on the roof',
  ])('splits "%s"', (text) => {
    expect(listLabels(text)).toEqual(['bonnet scratch', 'roof dent']);
  });

  it('applies one defect to a list of areas', () => {
    expect(listLabels('stone chips on the bonnet and roof')).toEqual(['bonnet chip', 'roof chip']);
  });

  it('applies a list of defects to one area', () => {
    expect(listLabels('tailgate dented and scratched')).toEqual(['tailgate dent', 'tailgate scratch']);
  });

  it('merges a repeated item', () => {
    expect(listLabels('dent on the roof yeah big dent on the roof')).toEqual(['roof dent']);
  });
});

describe('negation', () => {
  it.each([
    'no damage on the roof bonnet scratched',
    'roof is fine bonnet scratched',
    'no dents or chips on the roof but the bonnet is scratched',
    'bonnet is scratched not dented',
    'no damage on the bonnet apart from a scratch',
  ])('finds only the scratch in "%s"', (text) => {
    expect(listLabels(text)).toEqual(['bonnet scratch']);
  });
});

describe('severity', () => {
  it.each([
    ['light scratch on the bonnet', 'minor'],
    ['wing NSF light scuff', 'minor'],
    ['bonnet badly dented', 'major'],
    ['scratch on the bonnet, quite deep', 'major'],
    ['scratch on the bonnet not too deep', 'minor'],
    ['2.5cm scratch on the bonnet', 'minor'],
    ['scratch on the bonnet about six inches', 'moderate'],
    ['foot long scratch on the bonnet', 'major'],
  ])('reads "%s" as %s', (text, severity) => {
    expect(classifyTranscript(text)).toMatchObject([{ severity, isSeverityAssumed: false }]);
  });

  it('is marked as assumed on the item that states none', () => {
    expect(classifyTranscript('scratch bonnet big dent roof')).toMatchObject([
      { severity: 'moderate', isSeverityAssumed: true },
      { severity: 'major', isSeverityAssumed: false },
    ]);
  });
});

it.each([
  '',
  'can you ring the customer back before lunch',
  'the keys are on the dashboard',
  'we had to start from scratch because somebody moved my paperwork off the bonnet',
])('finds nothing in "%s"', (text) => {
  expect(classifyTranscript(text)).toEqual([]);
});

it('returns valid items for any sequence of words', () => {
  const words = 'no and both on sorry near light rear NSF door seats alloy dent deep 3 cm , . constructor'.split(' ');

  fc.assert(
    fc.property(fc.array(fc.constantFrom(...words), { size: 'medium' }), (sequence) => {
      expect(classifiedDamageSchema.array().safeParse(classifyTranscript(sequence.join(' '))).success).toBe(true);
    }),
    { seed: 1, numRuns: 300 },
  );
});

it("keeps a suggestion's id when the text around it is edited", () => {
  const [original] = createSuggestions('draft', 'dent on the roof');

  expect(createSuggestions('draft', 'bonnet chipped, big dent on the roof')[1].id).toBe(original.id);
});
