import { actions } from '@prepline/domain';
import { fireEvent, screen } from 'expo-router/testing-library';
import { createTestDealership } from '../support/createTestDealership';
import { createTimestamp, expireTrial, recordShift, SHIFT_TEST_TIME } from '../support/recordShift';
import { advanceTime, fillField, press, renderApp } from '../support/renderApp';

let dealership;
let valeter;

beforeEach(() => {
  jest.useFakeTimers({ now: SHIFT_TEST_TIME, advanceTimers: true });
  dealership = createTestDealership();
  valeter = dealership.addMember('process_user', { processes: ['Valet'] });
});

const renderClock = () => renderApp(dealership, { member: valeter, url: '/clock' });
const listClockEntries = () => [...dealership.getState().clockEntries.values()];

it('clocks in offline', async () => {
  (await renderClock()).connection.isOnline = false;
  await press('button', 'Clock in');
  expect(screen.getByText('Clocked in since 9:41')).toBeOnTheScreen();
});

it('counts a double tap once', async () => {
  await renderClock();

  fireEvent.press(screen.getByRole('button', { name: 'Clock in' }));
  await advanceTime(150);
  await press('button', 'Clock out');

  expect(listClockEntries()).toMatchObject([{ outAt: null }]);
});

it('totals the week', async () => {
  recordShift(dealership, valeter, '06T08:02', '06T16:31');
  recordShift(dealership, valeter, '07T07:58');
  await renderClock();
  expect(screen.getByText('10h 12m')).toBeOnTheScreen();
});

it('lists last week below this week', async () => {
  recordShift(dealership, valeter, '01T08:00', '01T15:30');
  await renderClock();
  expect(screen.getByText('8:00 – 15:30')).toBeOnTheScreen();
});

it('says which job a clock-out paused', async () => {
  recordShift(dealership, valeter, '07T07:58');
  dealership.performAction(actions.startJob(dealership.checkIn({ processes: ['Valet'] }).jobs[0]), { member: valeter });
  await renderClock();

  await press('button', 'Clock out');

  expect(screen.getByText('AB12 CDE: Full valet paused')).toBeOnTheScreen();
});

it('offers to return the keys still held at clock-out', async () => {
  const { id } = dealership.checkIn({ processes: ['Valet'] });
  recordShift(dealership, valeter, '07T07:58');
  dealership.performAction(actions.takeKeys(id), { member: valeter });
  await renderClock();

  await press('button', 'Clock out');
  expect(screen.getByText('You still have the keys to AB12 CDE')).toBeOnTheScreen();
  await press('button', 'Keys returned');

  expect(dealership.getVehicle(id).keyHolderUid).toBeNull();
});

it('names the timer that a forgotten shift left running', async () => {
  const now = createTimestamp('05T15:30');
  const [job] = dealership.checkIn({ processes: ['Valet'], now }).jobs;
  recordShift(dealership, valeter, '05T08:00');
  dealership.performAction(actions.startJob(job), { member: valeter, now });
  await renderClock();

  await press('button', 'Enter finish time');

  expect(screen.getByText(/^You started Full valet at 15:30/)).toBeOnTheScreen();
});

it('splits a shift across midnight between its days', async () => {
  recordShift(dealership, valeter, '04T22:00', '05T02:00');
  await renderClock();

  expect(screen.getByText('22:00 – 24:00')).toBeOnTheScreen();
  expect(screen.getByText('0:00 – 2:00')).toBeOnTheScreen();
  expect(screen.getAllByText('2h')).toHaveLength(2);
});

it('closes a forgotten shift as flagged and allows a new one', async () => {
  recordShift(dealership, valeter, '05T08:00');
  await renderClock();

  await press('button', 'Enter finish time');
  await press('button', 'Finish time: 16:00');
  await fillField('Finish time', '17:30');
  await press('button', 'Save finish time');
  await press('button', 'Clock in');

  expect(listClockEntries()).toMatchObject([
    { outAt: '2027-01-05T17:30:00.000Z', needsCorrection: true },
    { outAt: null },
  ]);
});

it('explains why a flagged shift adds no hours', async () => {
  recordShift(dealership, valeter, '05T08:00');
  await renderClock();
  expect(screen.getByText('A flagged shift counts once a manager has checked it.')).toBeOnTheScreen();
});

it('shows a member who corrected their shift and why', async () => {
  const { id, inAt } = recordShift(dealership, valeter, '05T08:00', '05T18:00')();
  dealership.performAction(
    actions.correctClockEntry(id, { inAt, outAt: createTimestamp('05T16:00'), reason: 'Left early' }),
  );
  await renderClock();

  await press('button', /Corrected/);

  expect(screen.getByText('Was 5 Jan, 8:00 – 18:00')).toBeOnTheScreen();
  expect(screen.getByText('Left early · Olivia Hart · 7 Jan, 9:41')).toBeOnTheScreen();
});

it('labels a shift that a manager confirmed without a change as checked', async () => {
  const { id, inAt, outAt } = recordShift(dealership, valeter, '05T08:00', '05T18:00')();
  dealership.performAction(actions.correctClockEntry(id, { inAt, outAt, reason: 'Times are right' }));
  await renderClock();

  await press('button', /Checked/);

  expect(screen.getByText('Times not changed')).toBeOnTheScreen();
});

it('omits a shift of less than a minute', async () => {
  recordShift(dealership, valeter, '05T08:00', '05T08:00');
  await renderClock();
  expect(screen.getByText('No hours yet this week')).toBeOnTheScreen();
});

it('offers only Clock out in a read-only workspace', async () => {
  recordShift(dealership, valeter, '07T07:58');
  expireTrial(dealership);
  await renderClock();

  await press('button', 'Clock out');

  expect(screen.getByText('Not clocked in')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Clock in' })).toBeNull();
});

it('does not offer Timesheets to a process user', async () => {
  await renderClock();
  expect(screen.queryByText('Timesheets')).toBeNull();
});
