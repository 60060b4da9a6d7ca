import { ABBREVIATIONS, END_PHRASES, PARTS, SIDE_PHRASES } from './areas';
import { CONNECTOR_PHRASES } from './connectors';
import { DEFECTS, LENGTH_UNITS, NUMBER_WORDS, SEVERITY_PHRASES } from './damage';

/**
 * Every phrase that the classifier knows. The server generates its speech language model from it,
 * and takes the earlier phrases of each list as the more common.
 */
export const DAMAGE_VOCABULARY = {
  sides: SIDE_PHRASES,
  ends: END_PHRASES,
  abbreviations: ABBREVIATIONS,
  parts: PARTS,
  defects: DEFECTS,
  severities: SEVERITY_PHRASES,
  numbers: NUMBER_WORDS,
  lengthUnits: LENGTH_UNITS,
  connectors: CONNECTOR_PHRASES,
};
