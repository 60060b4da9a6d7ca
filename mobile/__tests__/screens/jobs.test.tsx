import { actions, addMs, getCalendarDate } from '@prepline/domain';
import { fireEvent, screen } from 'expo-router/testing-library';
import { createTestDealership } from '../support/createTestDealership';
import { advanceTime, press, renderApp } from '../support/renderApp';

let dealership, vehicle, member;
beforeEach(() => {
  dealership = createTestDealership();
  vehicle = dealership.checkIn({ processes: ['MOT', 'Valet'] });
  member = dealership.addMember('process_user', { processes: ['MOT', 'Valet'] });
  dealership.performAction(actions.clockIn(dealership.siteId), { member });
});

const getToday = () => getCalendarDate(new Date().toISOString(), 'Europe/London');
const findJob = (title) => dealership.getVehicle(vehicle.id).jobs.find((job) => job.title === title);
const startJob = (title) => dealership.performAction(actions.startJob(findJob(title)), { member });
const holdVehicle = ({ id }) =>
  dealership.performAction(actions.startHold(id, { reason: 'parts', note: 'Wing mirror', chaseDate: getToday() }));

describe('My jobs', () => {
  const renderMyJobs = () => renderApp(dealership, { member, url: '/jobs' });

  async function completeJob(title) {
    startJob(title);
    await renderMyJobs();
    await press('button', 'Complete');
  }

  it('ignores a second Start while the rows shift', async () => {
    await renderMyJobs();

    fireEvent.press(screen.getByLabelText('Start: MOT test'));
    await advanceTime(200);
    await press('button', 'Start: Full valet');

    expect(dealership.getVehicle(vehicle.id).timeEntries).toMatchObject([{ jobId: findJob('MOT test').id, end: null }]);
  });

  it('says which job a second Start paused', async () => {
    startJob('Full valet');
    await renderMyJobs();

    await press('button', 'Start: MOT test');

    expect(screen.getByText('AB12 CDE: Full valet paused')).toBeOnTheScreen();
  });

  it('offers Resume after a pause', async () => {
    startJob('Full valet');
    await renderMyJobs();

    await press('button', 'Pause');

    expect(screen.getByLabelText('Resume: Full valet')).toBeEnabled();
  });

  it('undoes a completion from the toast', async () => {
    await completeJob('Full valet');

    await press('button', 'Undo');

    expect(findJob('Full valet')).toMatchObject({ state: 'in_progress', revision: 1 });
  });

  it('restarts the timer when a completion is undone', async () => {
    await completeJob('Full valet');

    await press('button', 'Undo');

    expect(screen.getByLabelText('Pause')).toBeOnTheScreen();
  });

  it('keeps another job’s timer running when a completion is undone', async () => {
    await completeJob('Full valet');
    await press('button', 'Start: MOT test');

    await press('button', 'Undo');

    const openEntries = dealership.getVehicle(vehicle.id).timeEntries.filter(({ end }) => end === null);
    expect(openEntries).toMatchObject([{ jobId: findJob('MOT test').id }]);
  });

  it('names the vehicle in the completion toast', async () => {
    await completeJob('Full valet');

    expect(screen.getByText('AB12 CDE: Full valet completed')).toBeOnTheScreen();
  });

  it('opens the job form from the toast of a failed test', async () => {
    await completeJob('MOT test');
    await press('button', 'Fail');

    await press('button', 'Add repair job');

    expect(screen.getByRole('heading', { name: 'Add repair job' })).toBeOnTheScreen();
  });

  it('names the open repair on a retest', async () => {
    const { id, jobs } = dealership.checkIn({ registration: 'LM22HWP', processes: ['MOT'] });
    dealership.performAction(actions.completeJob(jobs[0], 'fail'));
    dealership.addJob(id, 'Workshop', { title: 'Front brake pipes', state: 'requested' });
    await renderMyJobs();

    expect(screen.getByText('Repair first: Front brake pipes')).toBeOnTheScreen();
  });

  it('gives the time worked on a paused job', async () => {
    const job = findJob('Full valet');
    startJob('Full valet');
    const [entry] = dealership.getVehicle(vehicle.id).timeEntries;
    const period = { start: addMs(entry.start, -80 * 60_000), end: entry.start };
    dealership.performAction(actions.pauseTimer(job.id), { member });
    dealership.performAction(actions.correctTimeEntry(entry, { ...period, reason: 'Timer started late' }));
    await renderMyJobs();

    expect(screen.getByText(/1h\s20m\sof\s1h\s30m/)).toBeOnTheScreen();
  });

  it('gives the colour and key tag of each job’s vehicle', async () => {
    dealership.performAction(actions.updateVehicle(vehicle.id, { colour: 'BLUE', make: 'FORD', keyTag: '12' }));
    await renderMyJobs();

    expect(screen.getAllByText('Blue Ford')).toHaveLength(2);
    expect(screen.getAllByText(/^Key 12/)).toHaveLength(2);
  });

  it('gives the reason for a rework job', async () => {
    dealership.performAction(actions.completeJob(findJob('Full valet')));
    dealership.performAction(actions.sendJobBack(findJob('Full valet'), 'Poor finish'));
    await renderMyJobs();

    await press('tab', 'Waiting 1');

    expect(screen.getByText('Poor finish')).toBeOnTheScreen();
  });

  it('tells a member without processes what to do', async () => {
    await renderApp(dealership, { member: dealership.addMember('process_user'), url: '/jobs' });

    expect(screen.getByText('You have no processes yet')).toBeOnTheScreen();
  });

  it('opens Record parking from the toast', async () => {
    await completeJob('Full valet');

    await press('button', 'Record parking');

    expect(screen).toHavePathname(`/vehicles/${vehicle.id}/park`);
  });

  it('offers the retest after a failed test', async () => {
    await completeJob('MOT test');

    await press('button', 'Fail');

    expect(screen.getByLabelText('Start: Retest: MOT test')).toBeOnTheScreen();
  });

  it('does not take a double tap on Complete as a pass', async () => {
    startJob('MOT test');
    await renderMyJobs();

    fireEvent.press(screen.getByLabelText('Complete'));
    await advanceTime(200);
    await press('button', 'Pass');

    expect(findJob('MOT test').state).toBe('in_progress');
  });

  it('gives the reason for a held vehicle’s jobs in Waiting', async () => {
    holdVehicle(vehicle);
    await renderMyJobs();

    await press('tab', 'Waiting 2');

    expect(screen.getAllByText('On hold · Parts')).toHaveLength(2);
  });

  it('marks the jobs of a sold vehicle', async () => {
    dealership.performAction(actions.updateVehicle(vehicle.id, { isSold: true, dueDate: getToday() }));
    await renderMyJobs();

    expect(screen.getAllByText('Sold · due today')).toHaveLength(2);
  });

  it('omits the Approved badge from a routine job', async () => {
    await renderMyJobs();

    expect(screen.queryByText('Approved')).toBeNull();
  });

  it('shows that the member’s own request was approved', async () => {
    dealership.performAction(
      actions.updateSetting('processes', dealership.getProcessId('Valet'), { requiresApproval: true }),
    );
    const job = dealership.addJob(vehicle.id, 'Valet', { state: 'planned' });
    dealership.performAction(actions.requestJob(job), { member });
    dealership.performAction(actions.approveJob(job));
    await renderMyJobs();

    expect(screen.getByText('Approved')).toBeOnTheScreen();
  });

  it.each([
    ['Full valet on AB12 CDE was cancelled', () => actions.cancelJob(findJob('Full valet'))],
    ['AB12 CDE is no longer in your list', () => actions.archiveVehicle(vehicle.id)],
  ])('explains an interrupted timer: %s', async (expectedMessage, createAction) => {
    startJob('Full valet');
    const { returnToForeground } = await renderMyJobs();

    dealership.performAction(createAction());
    await returnToForeground();

    expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
  });

  it('reports no interruption when a completed job’s vehicle is archived', async () => {
    startJob('Full valet');
    const { returnToForeground } = await renderMyJobs();
    await press('button', 'Complete');

    dealership.performAction(actions.archiveVehicle(vehicle.id));
    await returnToForeground();

    expect(screen.queryByText(/no longer in your list/)).toBeNull();
  });

  it('offers only Pause in a read-only workspace', async () => {
    startJob('Full valet');
    const state = dealership.getState();
    dealership.workspace.commitState({ ...state, workspace: { ...state.workspace, status: 'expired' } });
    await renderMyJobs();

    expect(screen.getAllByLabelText(/^(Pause|Complete|Start)/)).toEqual([screen.getByLabelText('Pause')]);
  });
});

describe('a timer left running overnight', () => {
  it.each([
    [/^Enter finish time/, () => '/jobs'],
    ['Pause', () => `/vehicles/${vehicle.id}/jobs/${findJob('Full valet').id}`],
    ['Complete', () => `/vehicles/${vehicle.id}/jobs/${findJob('Full valet').id}`],
  ])('ends at the finish time after pressing %s', async (buttonName, getUrl) => {
    startJob('Full valet');
    const [{ inAt }] = dealership.getState().clockEntries.values();
    jest.useFakeTimers({ now: Date.now() + 20 * 3_600_000 });
    await renderApp(dealership, { member, url: getUrl() });

    await press('button', buttonName);
    await press('button', 'Save finish time');

    const [{ end }] = dealership.getVehicle(vehicle.id).timeEntries;
    expect(end.slice(0, 16)).toBe(addMs(inAt, 8 * 3_600_000).slice(0, 16));
  });
});

describe('board', () => {
  const renderBoard = () => renderApp(dealership, { url: '/jobs' });

  it('shows who is working on what', async () => {
    startJob('Full valet');
    await renderBoard();

    expect(screen.getByText('Vicky Shaw · AB12 CDE · Full valet')).toBeOnTheScreen();
  });

  it('shows a held vehicle with its reason and chase date', async () => {
    holdVehicle(vehicle);
    await renderBoard();

    expect(screen.getByText('Parts · Wing mirror')).toBeOnTheScreen();
    expect(screen.getByText('Chase today')).toBeOnTheScreen();
  });

  it('opens every hold when there are more than it shows', async () => {
    for (const registration of ['CAR1', 'CAR2', 'CAR3', 'CAR4']) holdVehicle(dealership.checkIn({ registration }));
    await renderBoard();

    await press('button', 'All 4 cars on hold');

    expect(screen.getAllByText('Parts · Wing mirror')).toHaveLength(4);
  });

  it('opens a job through its process', async () => {
    await renderBoard();

    await press('button', /^Valet/);
    await press('button', /^Full valet/);

    expect(screen).toHavePathname(`/vehicles/${vehicle.id}/jobs/${findJob('Full valet').id}`);
  });

  it('lets a manager time a job from the staged list', async () => {
    await renderBoard();

    await press('tab', 'To do 2');
    await press('button', 'Start: Full valet');
    await press('button', 'Clock in and start');

    expect(dealership.getVehicle(vehicle.id).timeEntries).toMatchObject([{ uid: dealership.admin.uid, end: null }]);
  });

  it.each(['/holds', '/processes/any'])('refuses a process user %s', async (url) => {
    await renderApp(dealership, { member, url });

    expect(screen.getByText('Not available for your role')).toBeOnTheScreen();
  });
});

it('lists a vehicle without processes on the board', async () => {
  const { id } = dealership.checkIn({ registration: 'SK22HJD' });
  await renderApp(dealership, { url: '/jobs' });

  await press('button', /^SK22 HJD/);

  expect(screen).toHavePathname(`/vehicles/${id}`);
});
