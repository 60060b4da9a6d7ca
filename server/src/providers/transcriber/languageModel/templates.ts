import { DAMAGE_VOCABULARY, SIDE_PARTS } from '@prepline/domain';

/** A rule is a list of groups. Groups are equally likely; within one, earlier alternatives are likelier. */
export type Rule = string[][];

const { sides, ends, abbreviations, parts, defects, severities, numbers, lengthUnits, connectors } = DAMAGE_VOCABULARY;

const sidedParts = parts.filter(({ areaNames }) => SIDE_PARTS.some((name) => name === areaNames.front));
const cornerParts = sidedParts.filter(({ areaNames }) => areaNames.front !== areaNames.rear);
const centreParts = parts.filter((part) => !sidedParts.includes(part));
const commonDefects = defects.slice(0, 6);

function defineRule(alternatives: string): Rule {
  return [alternatives.split('|').map((alternative) => alternative.trim())];
}

/** The grammar of the training sentences, starting at NOTE. An upper-case word names another rule. */
export const TEMPLATES: Record<string, Rule> = {
  NOTE: defineRule('OPENING ITEM | OPENING ITEM LINK ITEM | OPENING ITEM LINK ITEM LINK ITEM'),
  OPENING: defineRule(' | | | | okay | right | so | um | er | yeah | and | FILLER'),
  LINK: defineRule('and | | CONJUNCTION | SEPARATOR | um | FILLER'),
  ITEM: [
    ['DAMAGE PREPOSITION the AREA', 'DAMAGE PREPOSITION the AREA DETAIL', 'DAMAGE PREPOSITION the REGION of the AREA'],
    ['INTRODUCTION DAMAGE PREPOSITION the AREA', 'NEGATION NOUN on the AREA', 'ADJECTIVE the AREA'],
    ['AREA STATE', 'AREA STATE DETAIL', 'AREA STATE and ADJECTIVE', 'AREA BARE_DAMAGE'],
    ['SUBJECT COPULA STATE', 'SUBJECT COPULA STATE DETAIL', 'SEVERAL_PARTS are STATE'],
    ['SUBJECT POSSESSION DAMAGE', 'SUBJECT POSSESSION DAMAGE DETAIL', 'SUBJECT VERB DAMAGE'],
    [
      'BARE_DAMAGE AREA',
      'SEVERITY COMMON_NOUN AREA',
      'ADJECTIVE AREA',
      'BARE_DAMAGE PREPOSITION AREA',
      'SURFACE ADJECTIVE on the AREA',
    ],
  ],
  INTRODUCTION: defineRule("there's | there is | we've got | got | it's got | it has | i've got | there are"),
  SUBJECT: defineRule('the AREA | AREA'),
  COPULA: defineRule('is | is | are | has been | is a bit | looks | was'),
  POSSESSION: defineRule('has | has got | got | have'),
  STATE: defineRule('ADJECTIVE | ADJECTIVE | ADJECTIVE | DEGREE ADJECTIVE'),
  DEGREE: defineRule('badly | slightly | quite | lightly | heavily | very | all'),
  DAMAGE: defineRule('a BARE_DAMAGE | BARE_DAMAGE | AMOUNT BARE_DAMAGE'),
  AMOUNT: defineRule('some | a few | a couple of | a bit of | NUMBER | another | lots of'),
  BARE_DAMAGE: defineRule('NOUN | SEVERITY NOUN | NOUN | SEVERITY COMMON_NOUN | DEPTH scratch | LENGTH NOUN'),
  DEPTH: defineRule('deep | light | long'),
  SURFACE: defineRule('paint | lacquer | paint is | trim | leather'),
  REGION: defineRule('bottom | top | edge | corner | middle | side | front | back'),
  DETAIL: defineRule(`PREPOSITION the REGION | on the SIDE | about LENGTH | PROXIMITY the SIDED_PART | as well | in it |
    on it | quite SEVERITY | SEVERITY | about LENGTH long | too`),
  LENGTH: defineRule('NUMBER UNIT'),
  AREA: [
    ['SIDE END CORNER_PART'],
    ['SIDE END COMMON_PART', 'ABBREVIATION COMMON_PART', 'COMMON_PART POSITION'],
    ['SIDE SIDED_PART', 'OCCUPANT SIDED_PART', 'ABBREVIATION SIDED_PART'],
    ['CENTRE_PART'],
    ['END bumper', 'CENTRE_PART', 'SEVERAL_PARTS', 'OTHER_AREA'],
  ],
  SEVERAL_PARTS: defineRule('QUANTIFIER END PLURAL | QUANTIFIER PLURAL | END PLURAL | both SIDE PLURAL | PLURAL'),
  OTHER_AREA: defineRule('END CORNER_PART | END screen | END and END PLURAL | SIDE CORRECTION SIDE END COMMON_PART'),
  POSITION: defineRule('ABBREVIATION | SIDE END'),
  OCCUPANT: defineRule("driver's | passenger"),
  COMMON_PART: defineRule('door | wing | alloy | tyre | wheel | quarter'),
  NOUN: defineRule('ANY_NOUN | COMMON_NOUN'),
  ADJECTIVE: defineRule('ANY_ADJECTIVE | COMMON_ADJECTIVE'),

  SIDE: Object.values(sides),
  END: Object.values(ends),
  ABBREVIATION: abbreviations.map(({ letters }) => [letters.replaceAll(' ', '')]),
  SIDED_PART: sidedParts.map((part) => part.phrases),
  CORNER_PART: cornerParts.map((part) => part.phrases),
  CENTRE_PART: centreParts.map((part) => part.phrases),
  PLURAL: parts.map((part) => part.pluralPhrases),
  COMMON_NOUN: commonDefects.map((defect) => defect.nouns),
  ANY_NOUN: defects.map((defect) => defect.nouns),
  COMMON_ADJECTIVE: commonDefects.map((defect) => defect.adjectives),
  ANY_ADJECTIVE: defects.map((defect) => defect.adjectives),
  SEVERITY: Object.values(severities),
  NUMBER: [Object.keys(numbers)],
  UNIT: lengthUnits.map((unit) => unit.phrases),
  ...Object.fromEntries(Object.entries(connectors).map(([name, phrases]) => [name.toUpperCase(), [phrases]])),
};

export const TEMPLATE_WORDS = Object.values(TEMPLATES)
  .flat(2)
  .flatMap((alternative) => alternative.match(/[a-z']+/g) ?? []);
