import { randomUUID } from 'node:crypto';
import { actions, combineActions, getCalendarDate } from '@prepline/domain';
import { createVehicleIndex } from '@/lib/vehicles/createVehicleIndex';
import { createInboxSelector } from '@/lib/inbox/createInboxSelector';
import { getUnreadIds, listInboxItems } from '@/lib/inbox/inboxItems';
import { createScenario } from '../../../domain/tests/support/createScenario';

const MINUTES_PER_DAY = 1440;

let scenario, vehicle, manager, bodyTechnician, valeter, listEntries;
beforeEach(() => {
  scenario = createScenario();
  ({ manager, bodyTechnician, valeter } = scenario);
  vehicle = scenario.checkIn();
  listEntries = createVehicleIndex(scenario.getState().workspace);
});

function buildSource() {
  const state = scenario.getState();
  const now = scenario.getNow();
  const { timeZone } = state.workspace;
  return { ...state, entries: listEntries(state.vehicles), timeZone, now, today: getCalendarDate(now, timeZone) };
}

function listItems(member, kind) {
  const events = createInboxSelector(member.uid)(buildSource());
  return listInboxItems(events, scenario.getState().settings).filter((item) => item.kind === kind);
}

function requestJob(member = bodyTechnician) {
  const job = scenario.addJob(vehicle, 'Bodyshop');
  scenario.performAction(member, actions.requestJob(job));
  return scenario.getJob(job);
}

describe('approvals', () => {
  it('asks a manager to decide a requested job', () => {
    requestJob();

    expect(listItems(manager, 'approval_needed')).toMatchObject([
      { detail: '£180.00 · Rear bumper scratch · Olivia Hart', path: '/approvals', registration: 'AB12CDE' },
    ]);
  });

  it('does not ask the manager who made the request', () => {
    requestJob(manager);

    expect(listItems(manager, 'approval_needed')).toEqual([]);
  });

  it('does not ask a process user', () => {
    requestJob();

    expect(listItems(bodyTechnician, 'approval_needed')).toEqual([]);
  });

  it('does not ask the manager of another site', () => {
    requestJob();
    manager.siteIds = [randomUUID()];

    expect(listItems(manager, 'approval_needed')).toEqual([]);
  });

  it('drops the item once a colleague decides', () => {
    scenario.performAction(scenario.admin, actions.approveJob(requestJob()));

    expect(listItems(manager, 'approval_needed')).toEqual([]);
  });
});

describe('a request for three jobs', () => {
  let jobs;
  beforeEach(() => {
    const plannedJobs = Array.from({ length: 3 }, () => scenario.addJob(vehicle, 'Bodyshop'));
    scenario.performAction(bodyTechnician, combineActions(...plannedJobs.map(actions.requestJob)));
    jobs = plannedJobs.map((job) => scenario.getJob(job));
  });
  const listDetails = () => listItems(manager, 'approval_needed').map((item) => item.detail);
  const countUnread = (readIds) => getUnreadIds(createInboxSelector(manager.uid)(buildSource()), new Set(readIds)).size;
  const getLegacyId = (job) => `approval/${job.id}/${job.requestedAt}`;

  it('is one item with the job count and total', () => {
    expect(listDetails()).toEqual(['3 jobs · £540.00 · Olivia Hart']);
  });

  it('omits a decided job from the count and total', () => {
    scenario.performAction(manager, actions.approveJob(jobs[0]));

    expect(listDetails()).toEqual(['2 jobs · £360.00 · Olivia Hart']);
  });

  it('is separate from a later request', () => {
    scenario.advanceMinutes(1);
    requestJob();

    expect(listDetails()).toHaveLength(2);
  });

  it("is separate from a colleague's simultaneous request", () => {
    requestJob(scenario.admin);

    expect(listDetails()).toHaveLength(2);
  });

  it('stays read when one job is decided', () => {
    const [{ id }] = listItems(manager, 'approval_needed');

    scenario.performAction(manager, actions.approveJob(jobs[0]));

    expect(countUnread([id])).toBe(0);
  });

  it("is read when every job's legacy id is stored", () => {
    expect(countUnread(jobs.map(getLegacyId))).toBe(0);
  });

  it("is unread when one job's legacy id is not stored", () => {
    expect(countUnread(jobs.slice(1).map(getLegacyId))).toBe(1);
  });
});

describe('decisions', () => {
  it('tells the requester of an approval', () => {
    const job = requestJob();
    scenario.performAction(manager, actions.approveJob(job));

    expect(listItems(bodyTechnician, 'request_approved')).toMatchObject([
      { path: `/vehicles/${vehicle.id}/jobs/${job.id}` },
    ]);
  });

  it('gives the reason for a rejection', () => {
    scenario.performAction(manager, actions.rejectJob(requestJob(), 'Going to auction'));

    expect(listItems(bodyTechnician, 'request_rejected')).toMatchObject([
      { detail: 'Rear bumper scratch · Going to auction' },
    ]);
  });

  it("omits a manager's decision on their own request", () => {
    scenario.performAction(manager, actions.approveJob(requestJob(manager)));

    expect(listItems(manager, 'request_approved')).toEqual([]);
  });

  it('expires a decision after 14 days', () => {
    scenario.performAction(manager, actions.approveJob(requestJob()));
    scenario.advanceMinutes(15 * MINUTES_PER_DAY);

    expect(listItems(bodyTechnician, 'request_approved')).toEqual([]);
  });
});

it("lists work that has reached the member's process", () => {
  const job = scenario.addJob(vehicle, 'Bodyshop');

  expect(listItems(bodyTechnician, 'work_arrived')).toMatchObject([
    { title: 'Ready for Bodyshop', path: `/vehicles/${vehicle.id}/jobs/${job.id}` },
  ]);
});

it('omits work that is queued behind another process', () => {
  scenario.addJob(vehicle, 'Bodyshop');
  scenario.addJob(vehicle, 'Valet');

  expect(listItems(valeter, 'work_arrived')).toEqual([]);
});

describe('work that is sent back', () => {
  beforeEach(() => {
    const [job] = scenario.checkIn({ registration: 'YK71RTO', processes: ['Valet'] }).jobs;
    scenario.performAction(manager, actions.completeJob(job));
    scenario.performAction(manager, actions.sendJobBack(job, 'Poor finish'));
  });

  it("gives the reason to the process's members", () => {
    expect(listItems(valeter, 'work_sent_back')).toMatchObject([
      { title: 'Sent back by Olivia Hart', detail: 'Poor finish · Full valet' },
    ]);
  });

  it('is not also listed as new work', () => {
    expect(listItems(valeter, 'work_arrived')).toEqual([]);
  });

  it('is omitted for the members of other processes', () => {
    expect(listItems(bodyTechnician, 'work_sent_back')).toEqual([]);
  });
});

it.each([
  ['manager', ['MOT test · Reported by Olivia Hart']],
  ['admin', []],
])('tells the %s of a test that the admin recorded as failed with %j', (memberName, expected) => {
  const [job] = scenario.checkIn({ registration: 'YK71RTO', processes: ['MOT'] }).jobs;
  scenario.performAction(scenario.admin, actions.completeJob(job, 'fail'));

  expect(listItems(scenario[memberName], 'test_failed').map((item) => item.detail)).toEqual(expected);
});

describe('a sold vehicle', () => {
  let soldVehicle;
  beforeEach(() => {
    soldVehicle = scenario.checkIn({ registration: 'YK71RTO', processes: ['Valet'] });
  });
  const markSold = () =>
    scenario.performAction(scenario.admin, actions.updateVehicle(soldVehicle.id, { isSold: true }));
  const finishWork = () => scenario.performAction(scenario.admin, actions.completeJob(soldVehicle.jobs[0]));

  it('is listed for a manager when it becomes ready', () => {
    markSold();
    finishWork();

    expect(listItems(manager, 'sold_ready')).toMatchObject([{ registration: 'YK71RTO' }]);
  });

  it('is omitted when it was ready before its sale', () => {
    finishWork();
    markSold();

    expect(listItems(manager, 'sold_ready')).toEqual([]);
  });
});

it('lists a mention for the mentioned member only', () => {
  scenario.performAction(
    scenario.admin,
    actions.addComment(vehicle.id, { text: 'Keys?', mentionedUids: [manager.uid] }),
  );

  expect(listItems(manager, 'mention')).toMatchObject([
    { detail: 'Keys?', path: `/vehicles/${vehicle.id}?tab=activity` },
  ]);
  expect(listItems(scenario.admin, 'mention')).toEqual([]);
});

it('lists a damage draft that a manager can review', () => {
  const itemId = randomUUID();
  scenario.performAction(scenario.admin, actions.reportDamage(vehicle.id, itemId, { source: 'photo' }));

  expect(listItems(manager, 'damage_ready')).toMatchObject([{ path: `/vehicles/${vehicle.id}/damage/${itemId}` }]);
});

it('addresses the reporter of a damage draft as "you"', () => {
  scenario.performAction(manager, actions.reportDamage(vehicle.id, randomUUID(), { source: 'photo' }));

  expect(listItems(manager, 'damage_ready')).toMatchObject([{ detail: 'Reported by you' }]);
});

it('omits a damage draft that awaits transcription', () => {
  scenario.performAction(
    manager,
    actions.reportDamage(vehicle.id, randomUUID(), { source: 'voice', mediaIds: [randomUUID()] }),
  );

  expect(listItems(manager, 'damage_ready')).toEqual([]);
});

it.each([
  [5, []],
  [6, ['Was due 8 Jan']],
])('on day %i of 5 lists the overdue items %j', (dayNumber, expected) => {
  scenario.advanceMinutes((dayNumber - 1) * MINUTES_PER_DAY);

  expect(listItems(manager, 'overdue').map((item) => item.detail)).toEqual(expected);
});

it.each([
  ['2027-01-05', []],
  ['2027-01-04', ['Waiting for parts · Mirror']],
])('on 4 January lists a chase date of %s as %j', (chaseDate, expected) => {
  scenario.performAction(manager, actions.startHold(vehicle.id, { reason: 'parts', note: 'Mirror', chaseDate }));

  expect(listItems(manager, 'chase_due').map((item) => item.detail)).toEqual(expected);
});

it.each([
  ['manager', 15, ['/timesheets']],
  ['valeter', 15, ['/clock']],
  ['bodyTechnician', 15, []],
  ['manager', 13, []],
])("leads the %s from a valeter's %i-hour open shift to %j", (memberName, hourCount, expected) => {
  scenario.performAction(valeter, actions.clockIn(scenario.siteId));
  scenario.advanceMinutes(hourCount * 60);

  expect(listItems(scenario[memberName], 'clock_flagged').map((item) => item.path)).toEqual(expected);
});

it('addresses the member of a forgotten shift as "You"', () => {
  scenario.performAction(valeter, actions.clockIn(scenario.siteId));
  scenario.advanceMinutes(15 * 60);

  expect(listItems(valeter, 'clock_flagged')).toMatchObject([{ detail: 'You clocked in 4 Jan, 8:00' }]);
});

it.each([
  ['valeter', 0],
  ['manager', 1],
])('leaves the %s %i items once a valeter closes a forgotten shift', (memberName, expected) => {
  scenario.performAction(valeter, actions.clockIn(scenario.siteId));
  scenario.advanceMinutes(15 * 60);
  scenario.performAction(valeter, actions.clockOut([...scenario.getState().clockEntries.keys()][0]));

  expect(listItems(scenario[memberName], 'clock_flagged')).toHaveLength(expected);
});

it("reuses a vehicle's events when another vehicle changes", () => {
  requestJob();
  const selectEvents = createInboxSelector(manager.uid);
  const [event] = selectEvents(buildSource());

  scenario.checkIn({ registration: 'YK71RTO' });

  expect(selectEvents(buildSource())).toContain(event);
});

it('keeps the events when a member is renamed', () => {
  requestJob();
  const selectEvents = createInboxSelector(manager.uid);
  const events = selectEvents(buildSource());

  scenario.performAction(scenario.admin, actions.updateMember(manager.uid, { displayName: 'Mark Reid' }));

  expect(selectEvents(buildSource())).toBe(events);
});

it("lists the work of a process that is added to the member's processIds", () => {
  const job = scenario.addJob(vehicle, 'Bodyshop');
  const selectEvents = createInboxSelector(manager.uid);
  selectEvents(buildSource());

  scenario.performAction(scenario.admin, actions.updateMember(manager.uid, { processIds: [job.processId] }));

  expect(selectEvents(buildSource())).toMatchObject([{ kind: 'work_arrived' }]);
});

it("reuses the other events when the member's processIds change", () => {
  const job = requestJob();
  const selectEvents = createInboxSelector(manager.uid);
  const [event] = selectEvents(buildSource());

  scenario.performAction(scenario.admin, actions.updateMember(manager.uid, { processIds: [job.processId] }));

  expect(selectEvents(buildSource())).toContain(event);
});

it('shows the new name of a renamed member', () => {
  requestJob();
  const events = createInboxSelector(manager.uid)(buildSource());
  listInboxItems(events, scenario.getState().settings);

  scenario.performAction(scenario.admin, actions.updateMember(bodyTechnician.uid, { displayName: 'Sam Lee' }));

  expect(listInboxItems(events, scenario.getState().settings)).toMatchObject([
    { detail: '£180.00 · Rear bumper scratch · Sam Lee' },
  ]);
});

it('lists the newest item first', () => {
  requestJob();
  scenario.advanceMinutes(1);
  scenario.performAction(
    scenario.admin,
    actions.addComment(vehicle.id, { text: 'Keys?', mentionedUids: [manager.uid] }),
  );
  scenario.advanceMinutes(1);
  requestJob();

  const events = createInboxSelector(manager.uid)(buildSource());

  expect(events.map((event) => event.kind)).toEqual(['approval_needed', 'mention', 'approval_needed']);
});
