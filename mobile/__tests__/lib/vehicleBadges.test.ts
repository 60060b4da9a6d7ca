import {
  describePriority,
  describeRecall,
  getMileageWarning,
  listTestBadges,
  listWarningBadges,
} from '@/lib/vehicles/vehicleBadges';

const POLICY = { timeZone: 'Europe/London', targetDays: 5 };
const TODAY = '2027-01-09';
const VEHICLE = {
  status: 'in_prep',
  isSold: false,
  dueDate: null,
  checkedInAt: '2027-01-08T08:00:00.000Z',
  testExpiry: '2027-12-01',
  testStatus: 'PASS',
  mileage: 41_260,
  lastTestMileage: 38_412,
  recallStatus: 'none_found',
  jobs: [],
};

it.each([
  ['Day 2 of 5', 'neutral', {}],
  ['Day 5 of 5', 'neutral', { checkedInAt: '2027-01-05T08:00:00.000Z' }],
  ['1 day overdue', 'warning', { checkedInAt: '2027-01-04T08:00:00.000Z' }],
  ['3 days overdue', 'warning', { dueDate: '2027-01-06' }],
  ['Sold · due today', 'danger', { isSold: true, dueDate: TODAY }],
  ['Sold · 2 days overdue', 'danger', { isSold: true, dueDate: '2027-01-07' }],
  ['Sold · due Tue', 'action', { isSold: true, dueDate: '2027-01-12' }],
  ['Due tomorrow', 'neutral', { dueDate: '2027-01-10' }],
  ['Due 16 Jan', 'neutral', { dueDate: '2027-01-16' }],
  ['Sold · Ready', 'success', { isSold: true, status: 'ready' }],
])('describes a priority as "%s" in the %s tone', (label, tone, fields) => {
  expect(describePriority({ ...VEHICLE, ...fields }, POLICY, TODAY)).toMatchObject({ label, tone });
});

it.each([
  ['MOT until 1 Dec 2027', 'success', '2027-12-01', 'PASS'],
  ['Short MOT until 14 Mar 2027', 'warning', '2027-03-14', 'PASS'],
  ['MOT expired 8 Jan 2027', 'danger', '2027-01-08', 'PASS'],
  ['First MOT due 1 Mar 2029', 'success', '2029-03-01', 'NOT_DUE'],
  ['Last MOT failed', 'danger', null, 'FAIL'],
])('describes an MOT as "%s" in the %s tone', (label, tone, testExpiry, testStatus) => {
  expect(listTestBadges({ testExpiry, testStatus }, TODAY)).toMatchObject([{ label, tone }]);
});

it.each([
  ['unavailable', 'Recall check unavailable'],
  [null, 'Recalls not checked'],
])('shows recall status %s as a warning', (recallStatus, label) => {
  expect(describeRecall(recallStatus)).toMatchObject({ label, tone: 'warning' });
});

it('names the last test mileage in the mileage warning', () => {
  expect(getMileageWarning({ mileage: 30_000, lastTestMileage: 38_412 })).toBe(
    'Mileage is below the last MOT’s 38,412 miles',
  );
});

it('lists no warnings for a vehicle without problems', () => {
  expect(listWarningBadges(VEHICLE, TODAY, POLICY.timeZone)).toEqual([]);
});

describe('with a short MOT on record', () => {
  const buildTest = (testResult, date) => ({ testResult, completedAt: `${date}T10:00:00.000Z` });

  it.each([
    ['a pass that the record lacks', [buildTest('pass', '2027-01-08')], 'MOT passed 8 Jan 2027'],
    ['the pass that the record holds', [buildTest('pass', '2026-03-15')], 'Short MOT until 14 Mar 2027'],
    [
      'a failure after a pass',
      [buildTest('fail', '2027-01-08'), buildTest('pass', '2027-01-07')],
      'Short MOT until 14 Mar 2027',
    ],
  ])('labels %s', (_, jobs, label) => {
    const vehicle = { ...VEHICLE, testExpiry: '2027-03-14', jobs };

    expect(listWarningBadges(vehicle, TODAY, POLICY.timeZone)).toMatchObject([{ label }]);
  });
});
