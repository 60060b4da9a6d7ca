import { listCompleteBuckets } from '@/lib/reports/listCompleteBuckets';

const BUCKETS = [{ startDate: '2027-10-04' }, { startDate: '2027-10-11' }];

it.each([
  ['omits a week that is still running', '2027-10-17', '2027-10-17T12:00:00Z', 1],
  ['omits a week that the period cuts short', '2027-10-13', '2027-11-01T12:00:00Z', 1],
  ['keeps a week that ended at local midnight', '2027-10-17', '2027-10-17T23:30:00Z', 2],
])('%s', (_name, endDate, generatedAt, expectedCount) => {
  const report = { buckets: BUCKETS, bucketUnit: 'week', endDate, generatedAt };

  expect(listCompleteBuckets(report, 'Europe/London')).toHaveLength(expectedCount);
});
