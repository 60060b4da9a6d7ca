import { actions } from '@prepline/domain';
import { screen } from 'expo-router/testing-library';
import { createTestDealership } from '../support/createTestDealership';
import { createTimestamp, expireTrial, recordShift, SHIFT_TEST_TIME } from '../support/recordShift';
import { fillField, press, renderApp } from '../support/renderApp';

let dealership;
let valeter;

beforeEach(() => {
  jest.useFakeTimers({ now: SHIFT_TEST_TIME, advanceTimers: true });
  dealership = createTestDealership();
  valeter = dealership.addMember('process_user', { processes: ['Valet'] });
});

function startValet(start) {
  const now = createTimestamp(start);
  const [job] = dealership.checkIn({ processes: ['Valet'], now }).jobs;
  recordShift(dealership, valeter, start);
  dealership.performAction(actions.startJob(job), { member: valeter, now });
  return { vehicleId: job.vehicleId, url: `/vehicles/${job.vehicleId}/jobs/${job.id}` };
}

async function correctFinishTime(time, reason) {
  await press('button', /^Finish time/);
  await fillField('Finish time', time);
  await fillField('Reason', reason);
  await press('button', 'Save correction');
}

it('opens from Clock and shows who is in now, on which job', async () => {
  startValet('07T07:58');
  await renderApp(dealership, { url: '/clock' });

  await press('button', /^Timesheets/);
  await press('tab', 'In now 1');

  expect(screen.getByRole('button', { name: /Vicky Shaw/ })).toHaveTextContent(/In since 7:58.*Full valet · AB12 CDE/);
});

it('opens an earlier week of one person', async () => {
  recordShift(dealership, valeter, '01T08:00', '01T15:30');
  await renderApp(dealership, { url: '/timesheets' });

  await press('button', 'Previous week');
  await press('button', /Vicky Shaw/);

  expect(screen.getByText('8:00 – 15:30')).toBeOnTheScreen();
});

it('corrects a flagged shift offline and sends the audit record later', async () => {
  const getEntry = recordShift(dealership, valeter, '05T08:00');
  const { connection, returnToForeground } = await renderApp(dealership, { url: '/timesheets' });
  connection.isOnline = false;

  await press('button', /Shift · 5 Jan/);
  await correctFinishTime('17:15', 'Forgot to clock out');
  expect(screen.getByText('9h 15m')).toBeOnTheScreen();

  connection.isOnline = true;
  await returnToForeground();
  expect(getEntry().corrections).toMatchObject([
    { previousEnd: null, reason: 'Forgot to clock out', correctedBy: dealership.admin.uid },
  ]);
});

it.each([
  ['without a reason', '15:00', '', 'Choose or type a reason'],
  ['that ends before it starts', '07:00', 'Left early', 'The finish must be after the start'],
])('refuses a correction %s', async (_name, time, reason, message) => {
  const getEntry = recordShift(dealership, valeter, '05T08:00', '05T16:00');
  await renderApp(dealership, { url: `/timesheets/${valeter.uid}` });

  await press('button', /^Shift/);
  await correctFinishTime(time, reason);

  expect(screen.getAllByText(message)[0]).toBeOnTheScreen();
  expect(getEntry().corrections).toEqual([]);
});

it('keeps a shift in progress open when its start is corrected', async () => {
  const getEntry = recordShift(dealership, valeter, '07T09:00');
  await renderApp(dealership, { url: `/timesheets/${valeter.uid}` });

  await press('button', /^Shift/);
  await press('button', /^Start time/);
  await fillField('Start time', '08:00');
  await press('radio', 'Forgot to clock in');
  await press('button', 'Save correction');

  expect(getEntry()).toMatchObject({ inAt: '2027-01-07T08:00:00.000Z', outAt: null });
});

it('confirms a shift whose times are right as checked', async () => {
  recordShift(dealership, valeter, '05T08:00', '05T16:00');
  await renderApp(dealership, { url: `/timesheets/${valeter.uid}` });

  await press('button', /^Shift/);
  await press('radio', 'Times are right');
  await press('button', 'Confirm times');

  expect(screen.getByText('8:00 – 16:00 · Checked')).toBeOnTheScreen();
});

describe('job time of less than a minute', () => {
  let jobUrl;
  beforeEach(() => {
    const { vehicleId, url } = startValet('07T08:00');
    const [job] = dealership.getVehicle(vehicleId).jobs;
    dealership.performAction(actions.pauseTimer(job.id), { member: valeter, now: '2027-01-07T08:00:20.000Z' });
    dealership.performAction(actions.startJob(job), { member: valeter, now: createTimestamp('07T09:00') });
    jobUrl = url;
  });

  it('is omitted from the job', async () => {
    await renderApp(dealership, { url: jobUrl });
    expect(screen.getAllByText(/^7 Jan/)).toEqual([screen.getByText('7 Jan, 9:00 – now')]);
  });

  it("is omitted from the member's week", async () => {
    await renderApp(dealership, { url: `/timesheets/${valeter.uid}` });
    expect(screen.getAllByRole('button', { name: /^Full valet/ })).toHaveLength(1);
  });
});

it('omits a shift of less than a minute', async () => {
  recordShift(dealership, valeter, '05T08:00', '05T08:00');
  recordShift(dealership, valeter, '05T08:05', '05T16:00');
  await renderApp(dealership, { url: `/timesheets/${valeter.uid}` });
  expect(screen.getAllByRole('button', { name: /^Shift/ })).toHaveLength(1);
});

it('corrects flagged job time from the job', async () => {
  const { vehicleId, url } = startValet('05T08:00');
  await renderApp(dealership, { url });

  await press('button', /Flagged/);
  await correctFinishTime('10:30', 'Timer left running');

  expect(dealership.getVehicle(vehicleId).timeEntries).toMatchObject([{ end: '2027-01-05T10:30:00.000Z' }]);
});

it('labels a job whose timer was left running', async () => {
  await renderApp(dealership, { url: startValet('05T08:00').url });
  expect(screen.getByText('Timer left running')).toBeOnTheScreen();
});

it('shows a timer that was left running on the board', async () => {
  startValet('05T08:00');
  await renderApp(dealership, { url: '/jobs' });
  expect(screen.getByText(/Vicky Shaw · AB12 CDE · Timer left running/)).toBeOnTheScreen();
});

it('does not let a process user correct job time', async () => {
  await renderApp(dealership, { member: valeter, url: startValet('05T08:00').url });

  expect(screen.getByText('Flagged')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: /Flagged/ })).toBeNull();
});

it('offers no correction in a read-only workspace', async () => {
  recordShift(dealership, valeter, '05T08:00', '05T16:00');
  expireTrial(dealership);
  await renderApp(dealership, { url: `/timesheets/${valeter.uid}` });

  expect(screen.getByText('Shift')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: /^Shift/ })).toBeNull();
});

it('finds one of 200 people by name', async () => {
  for (let index = 0; index < 200; index++)
    dealership.addMember('process_user', { displayName: `Technician ${index}` });
  await renderApp(dealership, { url: '/timesheets' });
  expect(screen.queryByText('Vicky Shaw')).toBeNull();

  await fillField('Search by name', 'vick');

  expect(screen.getByText('Vicky Shaw')).toBeOnTheScreen();
});

it('is not available to a process user', async () => {
  await renderApp(dealership, { member: valeter, url: '/timesheets' });
  expect(screen.getByRole('heading', { name: /not available/i })).toBeOnTheScreen();
});

describe('adding a shift', () => {
  const listShifts = () => [...dealership.getState().clockEntries.values()];

  async function addShift(fields = {}) {
    await renderApp(dealership, { url: `/timesheets/${valeter.uid}` });
    await press('button', 'Add shift');
    for (const [label, value] of Object.entries(fields)) {
      await press('button', new RegExp(`^${label}`));
      await fillField(label, value);
    }
    await press('radio', 'No phone');
    await press('button', 'Save shift');
  }

  it('stores it for that person, on the day before by default', async () => {
    await addShift();

    expect(listShifts()).toMatchObject([
      { uid: valeter.uid, inAt: createTimestamp('06T08:00'), outAt: createTimestamp('06T16:00') },
    ]);
  });

  it('ends a night shift on the next day', async () => {
    await addShift({ 'Start time': '22:00', 'Finish time': '06:00' });

    expect(listShifts()).toMatchObject([{ outAt: createTimestamp('07T06:00') }]);
  });

  it('shows it as added, in its own week', async () => {
    await addShift({ Date: '2027-01-01' });

    expect(screen.getByText('8:00 – 16:00 · Added')).toBeOnTheScreen();
  });

  it('refuses one that has not ended', async () => {
    await addShift({ Date: '2027-01-07' });

    expect(listShifts()).toEqual([]);
  });
});

describe('job time on an archived vehicle', () => {
  let vehicleId, routes;
  beforeEach(() => {
    ({ vehicleId } = startValet('07T08:00'));
    dealership.performAction(actions.pauseTimer(), { member: valeter, now: createTimestamp('07T09:10') });
    routes = {
      'GET /archive/time-entries'() {
        const { status, registration, timeEntries } = dealership.getState().vehicles.get(vehicleId);
        const labelledEntries = timeEntries.map((entry) => ({ ...entry, registration, jobTitle: 'Full valet' }));
        return { status: 200, body: { timeEntries: status === 'archived' ? labelledEntries : [] } };
      },
    };
  });

  const archiveVehicle = () => dealership.performAction(actions.archiveVehicle(vehicleId));

  it("counts in the team's week", async () => {
    archiveVehicle();

    await renderApp(dealership, { url: '/timesheets', routes });

    expect(screen.getByRole('button', { name: /Vicky Shaw/ })).toHaveTextContent(/1h 10m on jobs/);
  });

  it("stays in today's total when the vehicle leaves the phone", async () => {
    const { returnToForeground } = await renderApp(dealership, { url: '/clock', member: valeter, routes });

    archiveVehicle();
    await returnToForeground();

    expect(screen.getByText(/1h 10m on jobs/)).toBeOnTheScreen();
  });

  it('counts once after the vehicle is restored', async () => {
    archiveVehicle();
    const { returnToForeground } = await renderApp(dealership, { url: `/timesheets/${valeter.uid}`, routes });
    routes['GET /archive/time-entries'] = () => 'offline';

    dealership.performAction(actions.restoreVehicle(vehicleId));
    await returnToForeground();

    expect(screen.getAllByText('Full valet')).toHaveLength(1);
  });

  it('is listed without a correction form', async () => {
    archiveVehicle();

    await renderApp(dealership, { url: `/timesheets/${valeter.uid}`, routes });

    expect(screen.getByText('Full valet')).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: /Full valet/ })).toBeNull();
  });

  it('is reported as possibly missing without a connection', async () => {
    await renderApp(dealership, { url: '/timesheets', routes: { 'GET /archive/time-entries': () => 'offline' } });

    expect(screen.getByText(/archived cars needs a connection/)).toBeOnTheScreen();
  });
});
