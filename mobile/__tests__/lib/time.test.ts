import { formatAge, formatElapsedParts, formatRecentTime } from '@/lib/time';

it.each([
  ['2027-01-07T11:59:50Z', '1m'],
  ['2027-01-07T11:25:00Z', '35m'],
  ['2027-01-06T20:20:00Z', '15h'],
  ['2027-01-04T09:00:00Z', '3 days'],
])('formats the age of %s at noon on 7 January as %s', (timestamp, expected) => {
  expect(formatAge(timestamp, '2027-01-07T12:00:00Z')).toBe(expected);
});

it.each([
  [-500, ['0m', '00s']],
  [1_762_000, ['29m', '22s']],
  [3_725_000, ['1h 02m', '05s']],
])('formats %i ms of job time as %j', (durationMs, expected) => {
  expect(formatElapsedParts(durationMs)).toEqual(expected);
});

it.each([
  ['2027-06-09T07:35:00.000Z', '25m ago'],
  ['2027-06-08T23:00:00.000Z', 'Today'],
  ['2027-06-08T13:05:00.000Z', 'Yesterday, 14:05'],
  ['2027-06-07T13:05:00.000Z', 'Monday, 14:05'],
  ['2027-06-06T23:00:00.000Z', 'Monday'],
  ['2027-06-02T13:05:00.000Z', '2 Jun'],
])('formats %s on Wednesday 9 June at 9:00 in London as %s', (timestamp, expected) => {
  expect(formatRecentTime(timestamp, '2027-06-09T08:00:00.000Z', 'Europe/London')).toBe(expected);
});
