import { afterEach, expect, it, vi } from 'vitest';
import {
  clipIntervals,
  createDaysInterval,
  isClockEntryFlagged,
  listClockedIntervals,
  sumIntervalsMs,
  sumWorkedMs,
} from '../src';

const HOUR_MS = 3_600_000;
const MONDAY_NOON = '2027-11-08T12:00:00.000Z';
const OPEN_FRIDAY_ENTRY = buildClockEntry('2027-11-05T08:00:00Z', null);

afterEach(() => vi.unstubAllEnvs());

function buildClockEntry(inAt, outAt) {
  return { inAt, outAt, needsCorrection: false };
}

function getClockedHours(entries, date, timeZone = 'Europe/London') {
  const dayInterval = createDaysInterval(date, 1, timeZone);
  return sumIntervalsMs(clipIntervals(listClockedIntervals(entries, MONDAY_NOON), dayInterval)) / HOUR_MS;
}

it.each(['2027-07-05', '2027-07-06'])('gives 2 hours of a 22:00 to 02:00 shift to %s', (date) => {
  const entry = buildClockEntry('2027-07-05T22:00:00+01:00', '2027-07-06T02:00:00+01:00');

  expect(getClockedHours([entry], date)).toBe(2);
});

it.each(['UTC', 'Europe/London', 'America/Los_Angeles', 'Pacific/Auckland'])(
  'counts 01:30 BST to 06:00 GMT as 5.5 hours when the process time zone is %s',
  (timeZone) => {
    vi.stubEnv('TZ', timeZone);
    const entry = buildClockEntry('2027-10-31T01:30:00+01:00', '2027-10-31T06:00:00Z');

    expect(getClockedHours([entry], '2027-10-31')).toBe(5.5);
  },
);

it("splits days at midnight in the workspace's time zone", () => {
  const entry = buildClockEntry('2027-11-01T20:00:00Z', '2027-11-02T00:00:00Z');

  expect(getClockedHours([entry], '2027-11-01', 'Europe/Paris')).toBe(3);
});

it('flags an entry that is open from Friday to Monday', () => {
  expect(isClockEntryFlagged(OPEN_FRIDAY_ENTRY, MONDAY_NOON)).toBe(true);
});

it('adds no hours for an entry that is open from Friday to Monday', () => {
  expect(getClockedHours([OPEN_FRIDAY_ENTRY], '2027-11-05')).toBe(0);
});

it('counts an open entry up to the present', () => {
  expect(getClockedHours([buildClockEntry('2027-11-08T08:00:00Z', null)], '2027-11-08')).toBe(4);
});

it('counts 08:00:50 to 16:30:10 as 8.5 hours', () => {
  const entry = buildClockEntry('2027-11-01T08:00:50Z', '2027-11-01T16:30:10Z');

  expect(getClockedHours([entry], '2027-11-01')).toBe(8.5);
});

it('counts overlapping clock entries once', () => {
  const entries = [
    buildClockEntry('2027-11-01T08:00:00Z', '2027-11-01T13:00:00Z'),
    buildClockEntry('2027-11-01T09:00:00Z', '2027-11-01T10:00:00Z'),
    buildClockEntry('2027-11-01T12:00:00Z', '2027-11-01T16:00:00Z'),
  ];

  expect(getClockedHours(entries, '2027-11-01')).toBe(8);
});

it.each([
  { rule: "adds two members' simultaneous job time", secondUid: 'ben', expectedHours: 4 },
  { rule: "counts one member's overlapping job time once", secondUid: 'vicky', expectedHours: 3 },
])('$rule', ({ secondUid, expectedHours }) => {
  const entries = [
    { uid: 'vicky', start: '2027-11-01T09:00:00Z', end: '2027-11-01T11:00:00Z' },
    { uid: secondUid, start: '2027-11-01T10:00:00Z', end: '2027-11-01T12:00:00Z' },
  ];

  expect(sumWorkedMs(entries, MONDAY_NOON) / HOUR_MS).toBe(expectedHours);
});

it('excludes a job timer that ran for more than 14 hours', () => {
  const entry = { uid: 'vicky', start: '2027-11-01T08:00:00Z', end: '2027-11-01T22:00:01Z' };

  expect(sumWorkedMs([entry], MONDAY_NOON)).toBe(0);
});
