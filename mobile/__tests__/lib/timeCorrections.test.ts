import { suggestCorrectedPeriod } from '@/lib/clock/timeCorrections';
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
