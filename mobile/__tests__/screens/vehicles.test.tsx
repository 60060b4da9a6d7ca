import { randomUUID } from 'node:crypto';
import { actions, getCalendarDate } from '@prepline/domain';
import { screen } from 'expo-router/testing-library';
import { Dimensions } from 'react-native';
import { createTestDealership } from '../support/createTestDealership';
import { fillField, press, renderApp } from '../support/renderApp';

let dealership;
beforeEach(() => {
  dealership = createTestDealership();
});

const listPlates = () => screen.queryAllByText(/^[A-Z]{2}\d{2} [A-Z]{3}$/).map((plate) => plate.props.children);

describe('without vehicles', () => {
  it('offers a manager the stock import', async () => {
    await renderApp(dealership);

    expect(screen.getByText('No vehicles yet — check one in')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Import a stock list' })).toBeOnTheScreen();
  });

  it('does not ask for a check-in in a read-only workspace', async () => {
    const state = dealership.getState();
    dealership.workspace.commitState({ ...state, workspace: { ...state.workspace, status: 'expired' } });

    await renderApp(dealership);

    expect(screen.getByRole('heading', { name: 'No vehicles' })).toBeOnTheScreen();
  });

  it('offers a process user no check-in', async () => {
    await renderApp(dealership, { member: dealership.addMember('process_user') });

    expect(screen.getByText('No vehicles for you yet')).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Check in' })).toBeNull();
  });
});

describe('with vehicles', () => {
  let vehicle;
  beforeEach(() => {
    dealership.checkIn({ registration: 'YK71RTO', processes: ['Workshop'] });
    vehicle = dealership.checkIn({ processes: ['Valet'] });
  });

  it('shows the set-up checklist above the vehicles', async () => {
    await renderApp(dealership);

    const [firstButton] = screen.getAllByRole('button', { name: /AB12 CDE|YK71 RTO|\d of \d done/ });

    expect(firstButton).toHaveTextContent(/\d of \d done/);
  });

  it('searches by registration with O and 0 equal', async () => {
    await renderApp(dealership);

    await fillField('Registration or stock number', 'rt0');

    expect(listPlates()).toEqual(['YK71 RTO']);
  });

  it('clears a search without results', async () => {
    await renderApp(dealership);
    await fillField('Registration or stock number', 'ZZ99');

    await press('button', 'Clear search and filters');

    expect(listPlates()).toHaveLength(2);
  });

  it('filters by process', async () => {
    await renderApp(dealership);

    await press('button', 'Process: All processes');
    await press('radio', 'Valet');

    expect(listPlates()).toEqual(['AB12 CDE']);
  });

  it('filters with the Ready tile', async () => {
    dealership.performAction(actions.completeJob(vehicle.jobs[0]));
    await renderApp(dealership);

    await press('checkbox', 'Ready: 1');

    expect(listPlates()).toEqual(['AB12 CDE']);
  });

  it('counts and filters the vehicles without processes', async () => {
    dealership.checkIn({ registration: 'LM22HWP' });
    await renderApp(dealership);

    await press('button', /1 car needs processes/);

    expect(listPlates()).toEqual(['LM22 HWP']);
  });

  it('shows the stock number that a search matched', async () => {
    dealership.performAction(actions.updateVehicle(vehicle.id, { stockNo: 'H101' }));
    await renderApp(dealership);

    await fillField('Registration or stock number', 'H10');

    expect(screen.getByText('Stock H101')).toBeOnTheScreen();
  });

  it('shows what must leave today in two taps', async () => {
    const dueDate = getCalendarDate(new Date().toISOString(), 'Europe/London');
    dealership.performAction(actions.updateVehicle(vehicle.id, { isSold: true, dueDate }));
    await renderApp(dealership);

    await press('button', 'Status: All');
    await press('radio', 'Leaving today');

    expect(listPlates()).toEqual(['AB12 CDE']);
  });

  it('shows the reason and note of a hold on the card', async () => {
    dealership.performAction(actions.startHold(vehicle.id, { reason: 'parts', note: 'Mirror on order' }));

    await renderApp(dealership);

    expect(screen.getByRole('button', { name: /AB12 CDE/ })).toHaveTextContent(/On hold · Parts.*Mirror on order/);
  });

  it('shows an outstanding recall on the card of a ready vehicle', async () => {
    dealership.performAction(actions.updateVehicle(vehicle.id, { recallStatus: 'outstanding' }));
    dealership.performAction(actions.completeJob(vehicle.jobs[0]));

    await renderApp(dealership);

    expect(screen.getByText('Recall outstanding')).toBeOnTheScreen();
  });

  it('shows the key holder on the card', async () => {
    dealership.performAction(actions.takeKeys(vehicle.id), { member: dealership.addMember('manager') });

    await renderApp(dealership);

    expect(screen.getByText('Vicky Shaw has the keys')).toBeOnTheScreen();
  });

  it.each([
    [1, { lookupPending: false }],
    [0, { lookupPending: true }],
    [0, { make: 'FORD' }],
  ])('shows %d registration warnings for a vehicle with %j', async (warningCount, fields) => {
    dealership.performAction(actions.updateVehicle(vehicle.id, fields));
    await renderApp(dealership);

    await fillField('Registration or stock number', 'AB12');

    expect(screen.queryAllByText('Check the registration')).toHaveLength(warningCount);
  });

  it('points to the archive when a search has no results', async () => {
    await renderApp(dealership);

    await fillField('Registration or stock number', 'ZZ99');

    expect(screen.getByText(/A car that has left is in the archive/)).toBeOnTheScreen();
  });

  it('keeps the search when switching to the map', async () => {
    await renderApp(dealership);
    await fillField('Registration or stock number', 'AB12');

    await press('button', 'Show map');

    expect(screen.getByLabelText('Registration or stock number')).toHaveDisplayValue('AB12');
  });

  it('says on the map that a search has no results', async () => {
    await renderApp(dealership);
    await press('button', 'Show map');

    await fillField('Registration or stock number', 'ZZ99');

    expect(screen.getByText('No vehicles match')).toBeOnTheScreen();
  });

  it('names the site of a vehicle that a search finds elsewhere', async () => {
    const siteId = randomUUID();
    dealership.performAction(actions.createSetting('sites', siteId, { name: 'York', lat: null, lng: null }));
    await renderApp(dealership, { member: dealership.addMember('manager', { siteIds: [siteId] }) });

    await fillField('Registration or stock number', 'AB12');

    expect(screen.getByText('Leeds')).toBeOnTheScreen();
  });

  it('explains an empty site when other sites have vehicles', async () => {
    const siteId = randomUUID();
    dealership.performAction(actions.createSetting('sites', siteId, { name: 'York', lat: null, lng: null }));

    await renderApp(dealership, { member: dealership.addMember('manager', { siteIds: [siteId] }) });

    expect(screen.getByText('No vehicles at this site')).toBeOnTheScreen();
  });
});

describe('in a short window', () => {
  const defaultWindow = Dimensions.get('window');
  beforeEach(() => {
    Dimensions.set({ window: { width: 320, height: 568, scale: 2, fontScale: 1 } });
    dealership.checkIn({ registration: 'YK71RTO' });
    dealership.checkIn({ processes: ['Valet'] });
  });
  afterAll(() => Dimensions.set({ window: defaultWindow }));

  it('starts with the tiles and chips collapsed', async () => {
    await renderApp(dealership);

    expect(screen.queryByLabelText(/^(In prep|Status): /)).toBeNull();
  });

  it('filters with a tile after the filters are expanded', async () => {
    await renderApp(dealership);

    await press('button', 'Show filters');
    await press('checkbox', 'In prep: 1');

    expect(listPlates()).toEqual(['AB12 CDE']);
  });

  it('counts the active filters on the collapsed button', async () => {
    await renderApp(dealership);
    await press('button', 'Show filters');
    await press('checkbox', 'In prep: 1');

    await press('button', /^Hide filters/);

    expect(screen.getByRole('button', { name: 'Show filters · 1 on' })).toBeOnTheScreen();
  });
});
