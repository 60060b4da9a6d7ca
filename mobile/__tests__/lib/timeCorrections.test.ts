import { findPeriodProblem, listCorrectionOutcomes, suggestCorrectedPeriod } from '@/lib/clock/timeCorrections';
import { createClockRecord } from '@/lib/clock/timeRecords';

it('suggests the finish time that the member entered for a 15-hour shift', () => {
  const shift = createClockRecord({
    inAt: '2027-01-05T06:00:00.000Z',
    outAt: '2027-01-05T21:00:00.000Z',
    needsCorrection: true,
    corrections: [],
  });

  expect(suggestCorrectedPeriod(shift, '2027-01-06T09:00:00.000Z').end).toBe('2027-01-05T21:00:00.000Z');
});

it.each([
  ['clock', '2027-11-01T13:00:00.000Z', 'in_future'],
  ['clock', '2027-10-29T06:00:00.000Z', 'ends_before_start'],
  ['job', '2027-10-29T22:00:00.000Z', 'too_long'],
  ['clock', '2027-10-29T22:00:00.000Z', undefined],
])('finds that a %s period ending at %s has the problem %s', (kind, end, problem) => {
  expect(findPeriodProblem(kind, { start: '2027-10-29T07:00:00.000Z', end }, '2027-11-01T12:00:00.000Z')).toBe(problem);
});

describe('listCorrectionOutcomes', () => {
  const createTimestamp = (time) => time && `2027-01-05T${time}.000Z`;

  /** Each of `previousEnds` is the shift's end before one correction, made at 12:00. */
  function listChangeFlags(previousEnds, end) {
    const inAt = createTimestamp('08:00:00');
    const corrections = previousEnds.map((previousEnd) => ({
      previousStart: inAt,
      previousEnd: createTimestamp(previousEnd),
      correctedAt: createTimestamp('12:00:00'),
    }));
    const record = createClockRecord({ inAt, outAt: createTimestamp(end), corrections });
    return listCorrectionOutcomes(record).map((outcome) => outcome.hasChangedTimes);
  }

  it('compares each correction with the next', () =>
    expect(listChangeFlags(['11:00:00', '11:00:00'], '10:00:00')).toEqual([false, true]));

  it('ignores a difference in seconds', () => expect(listChangeFlags(['11:00:40'], '11:00:00')).toEqual([false]));

  it('counts closing an open shift as a change', () => expect(listChangeFlags([null], '11:00:00')).toEqual([true]));

  it('does not count a later clock-out as a change', () =>
    expect(listChangeFlags([null], '16:00:00')).toEqual([false]));
});
