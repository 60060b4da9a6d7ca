import { suggestCorrectedPeriod } from '@/lib/clock/timeCorrections';
import { createClockRecord } from '@/lib/clock/timeRecords';
import { listMemberTimesheets, listWeekDays, listWeekStartDates, summariseWeek } from '@/lib/clock/timesheets';

const NOW = '2027-11-01T12:00:00.000Z';

const buildShift = (inAt, outAt) => createClockRecord({ inAt, outAt, needsCorrection: false, corrections: [] });
const summariseShifts = (...shifts) => summariseWeek(shifts, listWeekDays('2027-10-25', 'Europe/London'), NOW);
const listDayHours = (...shifts) => summariseShifts(...shifts).days.map((day) => day.clockedMs / 3_600_000);
const listRecordCounts = (...shifts) => summariseShifts(...shifts).days.map((day) => day.records.length);

it('gives 2 hours to each day for 22:00 to 02:00', () => {
  expect(listDayHours(buildShift('2027-10-25T21:00:00Z', '2027-10-26T01:00:00Z'))).toEqual([2, 2, 0, 0, 0, 0, 0]);
});

it('counts the extra hour when the clocks go back', () => {
  expect(listDayHours(buildShift('2027-10-31T00:30:00Z', '2027-10-31T06:00:00Z'))[6]).toBe(5.5);
});

it('counts overlapping shifts once', () => {
  const shifts = [
    buildShift('2027-10-25T08:00:00Z', '2027-10-25T12:00:00Z'),
    buildShift('2027-10-25T10:00:00Z', '2027-10-25T14:00:00Z'),
  ];
  expect(listDayHours(...shifts)[0]).toBe(6);
});

it('does not list a shift that ends at midnight on the next day', () => {
  expect(listRecordCounts(buildShift('2027-10-25T20:00:00Z', '2027-10-25T23:00:00Z'))).toEqual([1, 0, 0, 0, 0, 0, 0]);
});

it('does not list a shift that ends seconds after midnight on the next day', () => {
  expect(listRecordCounts(buildShift('2027-10-25T20:00:00Z', '2027-10-25T23:00:20Z'))).toEqual([1, 0, 0, 0, 0, 0, 0]);
});

describe('a shift left open from Friday to Monday', () => {
  const shift = buildShift('2027-10-29T07:00:00.000Z', null);

  it('adds no hours', () => expect(summariseShifts(shift).clockedMs).toBe(0));

  it('is listed on Friday only', () => expect(listRecordCounts(shift)).toEqual([0, 0, 0, 0, 1, 0, 0]));

  it('is offered an eight-hour correction', () =>
    expect(suggestCorrectedPeriod(shift, NOW).end).toBe('2027-10-29T15:00:00.000Z'));

  it('puts its owner first without counting them as in', () => {
    const members = ['Amy', 'Zoe'].map((name) => ({ uid: name, displayName: name, active: true }));
    const [first] = listMemberTimesheets(members, new Map([['Zoe', [shift]]]), NOW);
    expect(first).toMatchObject({ member: { uid: 'Zoe' }, currentShift: undefined });
  });
});

it('omits a deactivated member without records', () => {
  expect(listMemberTimesheets([{ uid: 'Amy', displayName: 'Amy', active: false }], new Map(), NOW)).toEqual([]);
});

it.each(['2027-11-01', '2027-11-07'])('offers only the weeks that a phone holds in full on %s', (today) => {
  expect(listWeekStartDates(today)).toEqual(['2027-11-01', '2027-10-25', '2027-10-18', '2027-10-11', '2027-10-04']);
});
