import { describe, expect, it } from 'vitest';
import {
  compareStrings,
  createUrgencyKey,
  getDueDate,
  getPrepDayNumber,
  isVehicleLeavingToday,
  isVehicleOverdue,
} from '../src';

const POLICY = { timeZone: 'Europe/London', targetDays: 5 };
const TODAY = '2027-01-09';

function buildVehicle(fields = {}) {
  return {
    id: 'stock',
    status: 'in_prep',
    isSold: false,
    dueDate: null,
    checkedInAt: '2027-01-04T08:00:00.000Z',
    ...fields,
  };
}

function sortIds(...vehicles) {
  return vehicles
    .sort((first, second) =>
      compareStrings(
        createUrgencyKey(first, getDueDate(first, POLICY)),
        createUrgencyKey(second, getDueDate(second, POLICY)),
      ),
    )
    .map(({ id }) => id);
}

describe('due date', () => {
  it('counts the check-in date as day 1', () => {
    expect(getPrepDayNumber(buildVehicle(), POLICY, '2027-01-04')).toBe(1);
  });

  it('is the last of the target days by default', () => {
    expect(getDueDate(buildVehicle(), POLICY)).toBe('2027-01-08');
  });

  it('is the explicit date when one is set', () => {
    expect(getDueDate(buildVehicle({ dueDate: '2027-01-20' }), POLICY)).toBe('2027-01-20');
  });

  it('uses the workspace time zone for the check-in date', () => {
    expect(getDueDate(buildVehicle({ checkedInAt: '2027-06-30T23:30:00.000Z' }), POLICY)).toBe('2027-07-05');
  });
});

it.each([
  ['in_prep', '2027-01-08', true],
  ['checked_in', '2027-01-08', true],
  ['in_prep', TODAY, false],
  ['ready', '2027-01-08', false],
])('isVehicleOverdue with status %s and due date %s is %s', (status, dueDate, expected) => {
  expect(isVehicleOverdue({ status }, dueDate, TODAY)).toBe(expected);
});

it.each([
  ['a sold vehicle due today', { isSold: true }, TODAY, true],
  ['a ready sold vehicle due today', { isSold: true, status: 'ready' }, TODAY, true],
  ['a late sold vehicle', { isSold: true }, '2027-01-08', true],
  ['a stock vehicle dated today', { dueDate: TODAY }, TODAY, true],
  ['a sold vehicle due tomorrow', { isSold: true }, '2027-01-10', false],
  ['a ready vehicle past its date', { isSold: true, status: 'ready' }, '2027-01-08', false],
  ['a stock vehicle on its last target day', {}, TODAY, false],
])('decides whether %s is leaving today', (_description, fields, dueDate, expected) => {
  expect(isVehicleLeavingToday(buildVehicle(fields), dueDate, TODAY)).toBe(expected);
});

describe('urgency order', () => {
  it('puts a sold vehicle before overdue stock', () => {
    expect(sortIds(buildVehicle(), buildVehicle({ id: 'sold', isSold: true, dueDate: '2027-02-01' }))).toEqual([
      'sold',
      'stock',
    ]);
  });

  it('puts unfinished stock before a ready sold vehicle', () => {
    expect(sortIds(buildVehicle({ id: 'ready', status: 'ready', isSold: true }), buildVehicle())).toEqual([
      'stock',
      'ready',
    ]);
  });

  it('puts the earlier due date first', () => {
    expect(sortIds(buildVehicle(), buildVehicle({ id: 'urgent', dueDate: '2027-01-05' }))).toEqual(['urgent', 'stock']);
  });

  it('breaks a tie by check-in time', () => {
    expect(sortIds(buildVehicle({ id: 'later', checkedInAt: '2027-01-04T09:00:00.000Z' }), buildVehicle())).toEqual([
      'stock',
      'later',
    ]);
  });
});
