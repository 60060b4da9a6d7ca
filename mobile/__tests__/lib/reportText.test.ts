import {
  formatReportPeriod,
  formatTotalHours,
  formatWait,
  getCompletionTrend,
  getLabourTrend,
} from '@/lib/reports/reportText';

const HOUR_MS = 3_600_000;

it.each([
  [[4.9, 4.6], 'Last full week 0.3 days faster'],
  [[4.64, 4.66], 'Last full week 0.1 days slower'],
  [[4.61, 4.64], undefined],
  [[4.9, null], undefined],
  [[4.9], undefined],
])('describes the weekly averages %j as %s', (averages, expectedLabel) => {
  const buckets = averages.map((averageDays) => ({ averageDays }));

  expect(getCompletionTrend(buckets, 'week')?.label).toBe(expectedLabel);
});

it.each([
  [50, '20% over time allowed'],
  [80, '25% under time allowed'],
  [60, undefined],
  [0, undefined],
])('describes one worked hour against %i labour minutes as %s', (comparedLabourMinutes, expectedLabel) => {
  expect(getLabourTrend({ comparedWorkedMs: HOUR_MS, comparedLabourMinutes })?.label).toBe(expectedLabel);
});

it.each([
  [6.5, '6h 30m'],
  [36, '1.5 days'],
])('formats a wait of %d hours as %s', (hourCount, expectedText) => {
  expect(formatWait(hourCount * HOUR_MS)).toBe(expectedText);
});

it('omits the minutes of a large total', () => {
  expect(formatTotalHours(1204.25 * HOUR_MS)).toBe('1,204h');
});

it('names both years of a period that spans two', () => {
  expect(formatReportPeriod({ startDate: '2026-11-16', endDate: '2027-01-09' })).toBe('16 Nov 2026 – 9 Jan 2027');
});
