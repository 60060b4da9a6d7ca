import { expect, it } from 'vitest';
import {
  getBucketUnit,
  getPresetPeriod,
  listBucketStartDates,
  reportPeriodSchema,
  setPeriodEnd,
  setPeriodStart,
} from '../src';

const MARCH = { startDate: '2027-03-01', endDate: '2027-03-31' };

it.each([
  ['thisWeek', '2027-10-25', '2027-10-31'],
  ['lastWeek', '2027-10-18', '2027-10-24'],
  ['last8Weeks', '2027-09-06', '2027-10-31'],
  ['thisMonth', '2027-10-01', '2027-10-31'],
  ['lastMonth', '2027-09-01', '2027-09-30'],
  ['last12Months', '2026-11-01', '2027-10-31'],
])('resolves %s on Sunday 31 October 2027 to %s through %s', (preset, startDate, endDate) => {
  expect(getPresetPeriod(preset, '2027-10-31')).toEqual({ startDate, endDate });
});

it('accepts a whole leap year', () => {
  expect(reportPeriodSchema.safeParse({ startDate: '2028-01-01', endDate: '2028-12-31' }).success).toBe(true);
});

it('rejects a period of 367 days', () => {
  expect(reportPeriodSchema.safeParse({ startDate: '2028-01-01', endDate: '2029-01-01' }).success).toBe(false);
});

it.each([
  ['2027-03-10', '2027-03-31'],
  ['2027-05-01', '2027-05-01'],
  ['2025-01-01', '2026-01-01'],
])('setting the start of March 2027 to %s gives the end %s', (startDate, endDate) => {
  expect(setPeriodStart(MARCH, startDate)).toEqual({ startDate, endDate });
});

it.each([
  ['2027-03-10', '2027-03-01'],
  ['2027-02-01', '2027-02-01'],
  ['2030-01-01', '2029-01-01'],
])('setting the end of March 2027 to %s gives the start %s', (endDate, startDate) => {
  expect(setPeriodEnd(MARCH, endDate)).toEqual({ startDate, endDate });
});

it.each([
  ['2027-03-14', 'day'],
  ['2027-03-15', 'week'],
  ['2027-06-01', 'month'],
])('divides 1 March to %s by %s', (endDate, expectedUnit) => {
  expect(getBucketUnit({ ...MARCH, endDate })).toBe(expectedUnit);
});

it('starts weekly buckets on Monday after a partial first week', () => {
  const startDates = listBucketStartDates({ startDate: '2027-03-03', endDate: '2027-03-15' }, 'week');

  expect(startDates).toEqual(['2027-03-03', '2027-03-08', '2027-03-15']);
});

it('includes February in monthly buckets that start on 31 January', () => {
  const startDates = listBucketStartDates({ startDate: '2027-01-31', endDate: '2027-03-15' }, 'month');

  expect(startDates).toEqual(['2027-01-31', '2027-02-01', '2027-03-01']);
});
