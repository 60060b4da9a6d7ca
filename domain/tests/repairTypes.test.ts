import { expect, it } from 'vitest';
import {
  damageAreaSchema,
  damageTypeSchema,
  findPriceEntry,
  getAreaGroup,
  routeRepair,
  severitySchema,
  suggestRepairType,
} from '../src';
import { createScenario } from './support/createScenario';

it.each([
  ['bonnet', 'panel'],
  ['offside_mirror', 'panel'],
  ['rear_screen', 'glass'],
  ['nearside_headlight', 'light'],
  ['offside_rear_wheel', 'wheel'],
  ['nearside_front_tyre', 'tyre'],
  ['steering_wheel', 'interior'],
  ['headlining', 'interior'],
])('puts %s in the %s group', (area, expectedGroup) => {
  expect(getAreaGroup(area)).toBe(expectedGroup);
});

it.each([
  ['minor', 'scratch', 'rear_bumper', 'scratch'],
  ['major', 'scratch', 'rear_bumper', 'repaint'],
  ['moderate', 'dent', 'bonnet', 'dent removal'],
  ['major', 'dent', 'bonnet', 'panel repair'],
  ['minor', 'paint_damage', 'roof', 'repaint'],
  ['minor', 'rust', 'offside_sill', 'panel repair'],
  ['major', 'kerb_damage', 'nearside_front_wheel', 'alloy refurb'],
  ['minor', 'puncture', 'nearside_front_wheel', 'tyre'],
  ['minor', 'worn', 'offside_rear_tyre', 'tyre'],
  ['major', 'broken', 'windscreen', 'glass repair'],
  ['minor', 'crack', 'nearside_headlight', 'part replacement'],
  ['moderate', 'crack', 'offside_mirror', 'part replacement'],
  ['minor', 'missing', 'offside_mirror', 'part replacement'],
  ['minor', 'stain', 'rear_seats', 'deep clean'],
  ['minor', 'scuff', 'steering_wheel', 'interior repair'],
])('suggests for %s %s on %s the repair type %s', (severity, damageType, area, expectedRepairType) => {
  expect(suggestRepairType(area, damageType, severity)).toBe(expectedRepairType);
});

it('suggests only repair types that a new workspace prices and routes', () => {
  const { settings } = createScenario().getState();
  const combinations = damageAreaSchema.options.flatMap((area) =>
    damageTypeSchema.options.flatMap((damageType) =>
      severitySchema.options.map((severity) => ({ area, damageType, severity })),
    ),
  );

  const unmatchedCombinations = combinations.filter(({ area, damageType, severity }) => {
    const repairType = suggestRepairType(area, damageType, severity);
    return !findPriceEntry(settings, repairType, severity) || routeRepair(settings, repairType).needsRoutingReview;
  });

  expect(unmatchedCombinations).toEqual([]);
});
