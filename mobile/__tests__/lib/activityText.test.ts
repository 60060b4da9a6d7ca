import { describeActivityEvent, groupEventsByDay } from '@/lib/activity/activityText';

const SETTINGS = {
  members: [{ uid: 'marcus', displayName: 'Marcus Reid' }],
  sites: [{ id: 'york', name: 'York' }],
  processes: [{ id: 'valet', name: 'Valet' }],
};

it.each([
  ['job_approved', { amountPence: 90_000, title: 'Clutch' }, 'Marcus Reid approved £900.00', 'Clutch'],
  ['job_approved', { amountPence: null, title: 'Clutch' }, 'Marcus Reid approved an unpriced job', 'Clutch'],
  [
    'job_rejected',
    { amountPence: 0, title: 'Mats', text: 'Not needed' },
    'Marcus Reid rejected £0.00',
    'Mats · Not needed',
  ],
  [
    'vehicle_edited',
    { fields: ['stockNo', 'testExpiry'] },
    'Marcus Reid changed its details',
    'Stock number · MOT expiry',
  ],
  ['vehicle_moved', { siteId: 'york' }, 'Marcus Reid moved it to York', ''],
  ['due_date_changed', { date: '2027-03-14' }, 'Marcus Reid set the due date to 14 Mar 2027', ''],
  ['due_date_changed', { date: null }, 'Marcus Reid removed the due date', ''],
  ['hold_started', { holdReason: 'parts', text: 'Mirror' }, 'Marcus Reid put it on hold', 'Waiting for parts · Mirror'],
  ['process_started', { processId: 'valet' }, 'Reached Valet', ''],
])('describes %s with %j', (type, details, headline, detail) => {
  expect(describeActivityEvent({ type, details, actorUid: 'marcus' }, SETTINGS, [])).toEqual({ headline, detail });
});

it('attributes a scheduled change to the app', () => {
  expect(describeActivityEvent({ type: 'archived', details: {}, actorUid: null }, SETTINGS, []).headline).toBe(
    'Prepline archived it',
  );
});

it('explains a hold that ended without an actor', () => {
  expect(describeActivityEvent({ type: 'hold_ended', details: {}, actorUid: null }, SETTINGS, []).headline).toBe(
    'Hold ended: it is ready',
  );
});

it.each([
  [true, 'MOT test · Passed'],
  [false, 'MOT test'],
])('describes a completed job with asksTestResult %s as "%s"', (asksTestResult, detail) => {
  const event = { type: 'job_completed', actorUid: 'marcus', details: { jobId: 'mot', title: 'MOT test' } };

  expect(describeActivityEvent(event, SETTINGS, [{ id: 'mot', asksTestResult }]).detail).toBe(detail);
});

it("groups events by the date in the workspace's time zone", () => {
  const events = ['2027-06-02T08:00:00Z', '2027-06-01T23:30:00Z', '2027-06-01T22:30:00Z'].map((occurredAt) => ({
    occurredAt,
  }));

  const days = groupEventsByDay(events, 'Europe/London');

  expect(days.map((day) => [day.date, day.events.length])).toEqual([
    ['2027-06-02', 2],
    ['2027-06-01', 1],
  ]);
});
