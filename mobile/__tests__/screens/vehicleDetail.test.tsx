import { randomUUID } from 'node:crypto';
import { actions } from '@prepline/domain';
import { fireEvent, screen } from 'expo-router/testing-library';
import { createTestDealership } from '../support/createTestDealership';
import { fillField, press, renderApp } from '../support/renderApp';

let dealership, vehicle;
beforeEach(() => {
  dealership = createTestDealership();
  vehicle = dealership.checkIn({ processes: ['Valet'] });
});

const getSavedVehicle = () => dealership.getVehicle(vehicle.id);
const updateVehicle = (fields) => dealership.performAction(actions.updateVehicle(vehicle.id, fields));
const addValeter = () => dealership.addMember('process_user', { processes: ['Valet'] });

function renderVehicle({ tab = 'jobs', ...options } = {}) {
  return renderApp(dealership, { url: `/vehicles/${vehicle.id}?tab=${tab}`, ...options });
}

async function selectMenuItem(name) {
  await press('button', 'More actions');
  await press('button', name);
}

describe('jobs', () => {
  it('assigns a process', async () => {
    await renderVehicle();

    await selectMenuItem('Assign processes');
    await press('checkbox', /^Workshop/);
    await press('button', 'Assign 1 process');

    expect(screen.getByLabelText('Workshop: Next')).toBeOnTheScreen();
  });

  it('shows the active process before one that was queued later', async () => {
    dealership.addJob(vehicle.id, 'Bodyshop');

    await renderVehicle();

    expect(screen.getAllByLabelText(/: (Active|Next)$/)[0]).toHaveTextContent(/Valet/);
  });

  it('selects only the unassigned processes of a prep plan', async () => {
    await renderVehicle();

    await selectMenuItem('Assign processes');
    await press('button', 'Used retail');

    expect(screen.getByRole('button', { name: 'Assign 2 processes' })).toBeEnabled();
  });

  it('requests every planned job at once', async () => {
    dealership.addJob(vehicle.id, 'Bodyshop');
    dealership.addJob(vehicle.id, 'Smart repair');
    await renderVehicle();

    await press('button', 'Request all');

    expect(getSavedVehicle().jobs.map(({ state }) => state)).toEqual(['approved', 'requested', 'requested']);
  });

  it('counts separately the requested jobs that need no approval', async () => {
    dealership.addJob(vehicle.id, 'Bodyshop');
    dealership.addJob(vehicle.id, 'Valet');
    await renderVehicle();

    await press('button', 'Request all');

    expect(screen.getByText('1 job requested, 1 job needs no approval')).toBeOnTheScreen();
  });

  it('offers a manager no approval where the process needs none', async () => {
    dealership.addJob(vehicle.id, 'Valet');

    await renderVehicle();

    expect(screen.getByText('No approval is needed.')).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Approve job' })).toBeNull();
  });

  it('lets a manager approve every planned job in one step', async () => {
    dealership.addJob(vehicle.id, 'Bodyshop');
    dealership.addJob(vehicle.id, 'Valet');
    await renderVehicle();

    await press('button', 'Approve all');

    expect(getSavedVehicle().jobs.map(({ state }) => state)).toEqual(['approved', 'approved', 'approved']);
  });

  it('offers a process user no approval of a planned job', async () => {
    dealership.addJob(vehicle.id, 'Bodyshop');

    await renderVehicle({ member: dealership.addMember('process_user', { processes: ['Bodyshop'] }) });

    expect(screen.getByRole('button', { name: 'Request job' })).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Approve job' })).toBeNull();
  });

  it('totals an actual cost in place of its estimate', async () => {
    dealership.addJob(vehicle.id, 'Bodyshop');
    dealership.performAction(actions.editJob(vehicle.jobs[0], { actualPence: 7250 }));

    await renderVehicle();

    expect(screen.getByText('£252.50')).toBeOnTheScreen();
  });

  it.each([
    ['card', () => '/'],
    ['page', (vehicleId) => `/vehicles/${vehicleId}`],
  ])("shows a failed test on the vehicle's %s", async (_, getUrl) => {
    const { id, jobs } = dealership.checkIn({ registration: 'YK71RTO', processes: ['MOT'] });
    dealership.performAction(actions.completeJob(jobs[0], 'fail'));

    await renderVehicle({ url: getUrl(id) });

    expect(screen.getByText('MOT failed')).toBeOnTheScreen();
  });

  it('collapses completed jobs until their summary is pressed', async () => {
    dealership.addJob(vehicle.id, 'Bodyshop');
    dealership.performAction(actions.completeJob(vehicle.jobs[0]));
    await renderVehicle();
    expect(screen.queryByText('Full valet')).toBeNull();

    await press('button', '1 completed');

    expect(screen.getByText('Full valet')).toBeOnTheScreen();
  });

  it('shows the Jobs tab for an unknown tab parameter', async () => {
    await renderVehicle({ tab: 'unknown' });

    expect(screen.getByRole('tab', { name: 'Jobs 1' })).toBeSelected();
  });

  it('turns an advisory into a Workshop job in one tap', async () => {
    updateVehicle({ advisories: ['Front Brake disc worn (1.1.14 (a) (ii))'] });
    await renderVehicle();

    await press('button', 'Add job: Front Brake disc worn');

    expect(screen.getByText('Job added')).toBeOnTheScreen();
    expect(getSavedVehicle().jobs[1].processId).toBe(dealership.getProcessId('Workshop'));
  });
});

describe('menu', () => {
  it('marks a vehicle sold with a quick due date', async () => {
    await renderVehicle();

    await selectMenuItem('Mark sold or set due date');
    fireEvent(screen.getByLabelText('Sold'), 'valueChange', true);
    await press('radio', 'Tomorrow');
    await press('button', 'Save');

    expect(screen.getByText('Sold · due tomorrow')).toBeOnTheScreen();
  });

  it('marks a ready vehicle sold without the switch being pressed', async () => {
    dealership.performAction(actions.completeJob(vehicle.jobs[0]));
    await renderVehicle();

    await selectMenuItem('Mark sold');
    await press('button', 'Save');

    expect(getSavedVehicle().isSold).toBe(true);
  });

  it('sets the due date of an unfinished vehicle without marking it sold', async () => {
    await renderVehicle();

    await selectMenuItem('Mark sold or set due date');
    await press('radio', 'Tomorrow');
    await press('button', 'Save');

    expect(screen.getByText('Due tomorrow')).toBeOnTheScreen();
  });

  it('moves a vehicle to another site', async () => {
    const siteId = randomUUID();
    dealership.performAction(actions.createSetting('sites', siteId, { name: 'York', lat: null, lng: null }));
    await renderVehicle();

    await selectMenuItem('Move to site');
    await press('radio', 'York');

    expect(getSavedVehicle().siteId).toBe(siteId);
  });

  it.each([
    ['100', '£40.00 left'],
    ['£45.5', '£14.50 over'],
  ])('shows the spend against a budget of %s', async (budget, expected) => {
    await renderVehicle();

    await selectMenuItem('Set budget');
    await fillField('Budget', budget);
    await press('button', 'Save');

    expect(screen.getByText(expected)).toBeOnTheScreen();
  });

  it('saves only the edited fields', async () => {
    await renderVehicle();
    await selectMenuItem('Edit vehicle');
    updateVehicle({ keyTag: '117' });

    await fillField('Stock number', 'U10482');
    await press('button', 'Save');

    expect(getSavedVehicle()).toMatchObject({ stockNo: 'U10482', keyTag: '117' });
  });

  it('warns of a stock number that another vehicle has', async () => {
    dealership.checkIn({ registration: 'YK71RTO', stockNo: 'H101' });
    await renderVehicle();
    await selectMenuItem('Edit vehicle');

    await fillField('Stock number', 'h101');

    expect(screen.getByText('H101 is already on YK71 RTO')).toBeOnTheScreen();
  });

  it("does not warn of the vehicle's own stock number", async () => {
    updateVehicle({ stockNo: 'H101' });
    await renderVehicle();

    await selectMenuItem('Edit vehicle');

    expect(screen.queryByText(/is already on/)).toBeNull();
  });

  it('marks a vehicle with open jobs complete after a reason', async () => {
    await renderVehicle();

    await selectMenuItem('Mark complete');
    await press('radio', 'Sold as seen');
    await press('button', 'Mark complete');

    expect(getSavedVehicle().status).toBe('ready');
  });

  it('archives a vehicle after confirmation', async () => {
    await renderVehicle();

    await selectMenuItem(/^Archive/);
    await press('button', 'Archive');

    expect(getSavedVehicle().status).toBe('archived');
  });

  it('omits Find vehicle until parking is recorded', async () => {
    await renderVehicle();

    await press('button', 'More actions');

    expect(screen.queryByRole('button', { name: 'Find vehicle' })).toBeNull();
  });

  it('opens Find vehicle', async () => {
    dealership.performAction(actions.recordParking(vehicle.id, { bayNote: 'Row C' }));
    await renderVehicle({ member: addValeter() });

    await selectMenuItem('Find vehicle');

    expect(screen).toHavePathname(`/vehicles/${vehicle.id}/find`);
  });

  it('offers a process user no manager actions', async () => {
    await renderVehicle({ member: addValeter() });

    await press('button', 'More actions');

    expect(screen.queryByRole('button', { name: /Mark sold|Put on hold|Edit vehicle|Archive/ })).toBeNull();
  });
});

describe('undoing an archive', () => {
  async function archiveVehicle() {
    await selectMenuItem(/^Archive/);
    await press('button', 'Archive');
  }

  it('restores a vehicle that has left the phone', async () => {
    await renderVehicle();
    await archiveVehicle();

    await press('button', 'Undo');

    expect(getSavedVehicle().status).toBe('in_prep');
  });

  it('lists the vehicle again while offline', async () => {
    const { connection } = await renderVehicle();
    connection.isOnline = false;
    await archiveVehicle();

    await press('button', 'Undo');

    expect(screen.getByRole('button', { name: /^AB12 CDE/ })).toBeOnTheScreen();
  });

  it('sends an offline undo after reconnecting', async () => {
    const { connection, returnToForeground } = await renderVehicle();
    connection.isOnline = false;
    await archiveVehicle();
    await press('button', 'Undo');

    connection.isOnline = true;
    await returnToForeground();

    expect(getSavedVehicle().activityEvents.slice(-2)).toMatchObject([{ type: 'archived' }, { type: 'restored' }]);
  });

  it('offers a retry when the connection is lost after the archive was confirmed', async () => {
    const { connection } = await renderVehicle();
    await archiveVehicle();
    connection.isOnline = false;
    await press('button', 'Undo');

    connection.isOnline = true;
    await press('button', 'Try again');

    expect(getSavedVehicle().status).toBe('in_prep');
  });

  it('starts the ended hold again', async () => {
    const hold = { reason: 'parts', note: 'Mirror', chaseDate: '2030-03-14' };
    dealership.performAction(actions.startHold(vehicle.id, hold));
    await renderVehicle();
    await archiveVehicle();

    await press('button', 'Undo');

    expect(getSavedVehicle().holds.at(-1)).toMatchObject({ ...hold, endedAt: null });
  });
});

describe('becoming ready', () => {
  async function markReady() {
    const { services } = await renderVehicle();
    await selectMenuItem('Mark complete');
    await press('radio', 'Sold as seen');
    await press('button', 'Mark complete');
    return services.adapters;
  }

  it('pulses the status badge and the last process', async () => {
    await markReady();

    expect(screen.getAllByTestId('change-pulse').length).toBeGreaterThanOrEqual(2);
  });

  it('plays the success haptic', async () => {
    const { playHaptic } = await markReady();

    expect(playHaptic).toHaveBeenLastCalledWith('success');
  });

  it("is announced when a colleague's completion arrives", async () => {
    const { returnToForeground } = await renderVehicle();
    dealership.performAction(actions.completeJob(vehicle.jobs[0]));

    await returnToForeground();

    expect(screen.getByText('AB12 CDE is ready')).toBeOnTheScreen();
  });
});

describe('holds', () => {
  const startHold = () => dealership.performAction(actions.startHold(vehicle.id, { reason: 'parts', note: 'Mirror' }));

  it('starts a hold', async () => {
    await renderVehicle();

    await selectMenuItem('Put on hold');
    await press('radio', 'Outside supplier');
    await fillField('Note', 'Wheels away');
    await press('button', 'Put on hold');

    expect(getSavedVehicle().holds).toMatchObject([{ reason: 'supplier', note: 'Wheels away', chaseDate: null }]);
  });

  it('edits the chase date with the date picker', async () => {
    startHold();
    await renderVehicle();

    await press('button', 'Edit hold');
    await press('button', 'Chase date: Not set');
    await fillField('Chase date', '2030-03-14');
    await press('button', 'Save');

    expect(getSavedVehicle().holds).toMatchObject([{ note: 'Mirror', chaseDate: '2030-03-14' }]);
  });

  it('releases a hold', async () => {
    startHold();
    await renderVehicle();

    await press('button', 'Release hold');

    expect(screen.queryByText('On hold · Parts')).toBeNull();
  });
});

describe('keys', () => {
  it('lets a process user take the keys', async () => {
    const valeter = addValeter();
    await renderVehicle({ member: valeter });

    await press('button', 'I have the keys');

    expect(getSavedVehicle().keyHolderUid).toBe(valeter.uid);
  });

  it('lets a process user record the return of a colleague’s keys', async () => {
    dealership.performAction(actions.takeKeys(vehicle.id));
    await renderVehicle({ member: addValeter() });

    await press('button', 'Keys returned');

    expect(getSavedVehicle().keyHolderUid).toBeNull();
  });
});

describe('recalls', () => {
  it('lets a manager record a recall as dealt with', async () => {
    updateVehicle({ recallStatus: 'outstanding' });
    await renderVehicle({ tab: 'details' });

    await press('button', /^Recall outstanding/);
    await press('button', 'Record as dealt with');

    expect(screen.getByText('Recall dealt with')).toBeOnTheScreen();
  });
});

describe('in a read-only workspace', () => {
  beforeEach(() => {
    const state = dealership.getState();
    dealership.workspace.commitState({ ...state, workspace: { ...state.workspace, status: 'expired' } });
  });

  it('hides the creation controls', async () => {
    await renderVehicle();

    expect(screen.getByText('Full valet')).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: /Add job|Add damage|Record parking|I have the keys/ })).toBeNull();
  });

  it('disables the edit form', async () => {
    await renderVehicle();

    await selectMenuItem('Edit vehicle');

    expect(screen.getByLabelText('Stock number')).toBeDisabled();
    expect(screen.getByRole('button', { name: 'Save' })).toBeDisabled();
  });
});
