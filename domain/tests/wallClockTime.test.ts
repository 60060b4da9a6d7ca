import { expect, it } from 'vitest';
import { getWallClockTime } from '../src';

it.each([
  ['2027-01-09T23:30:00.000Z', 'Europe/London', '2027-01-09T23:30'],
  ['2027-07-09T23:30:00.000Z', 'Europe/London', '2027-07-10T00:30'],
  ['2027-03-28T00:59:59.999Z', 'Europe/London', '2027-03-28T00:59'],
  ['2027-03-28T01:00:00.000Z', 'Europe/London', '2027-03-28T02:00'],
  ['2027-10-31T00:59:00.000Z', 'Europe/London', '2027-10-31T01:59'],
  ['2027-10-31T01:00:00.000Z', 'Europe/London', '2027-10-31T01:00'],
  ['2027-01-09T18:15:00.000Z', 'Asia/Kathmandu', '2027-01-10T00:00'],
  ['2027-01-09T04:59:00.000Z', 'America/New_York', '2027-01-08T23:59'],
])('converts %s to the wall clock of %s', (timestamp, timeZone, expected) => {
  expect(getWallClockTime(timestamp, timeZone)).toBe(expected);
});
