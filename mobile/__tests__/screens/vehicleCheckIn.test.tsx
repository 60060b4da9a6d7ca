import { randomUUID } from 'node:crypto';
import { actions } from '@prepline/domain';
import { screen } from 'expo-router/testing-library';
import { createTestDealership } from '../support/createTestDealership';
import { fillField, press, renderApp } from '../support/renderApp';

let dealership;
beforeEach(() => {
  dealership = createTestDealership();
});

const listVehicles = () => [...dealership.getState().vehicles.values()];

async function startCheckIn() {
  await renderApp(dealership, { url: '/check-in' });
  await fillField('Registration', 'ab12 cde');
}

it('links a duplicate registration to the existing vehicle', async () => {
  const vehicle = dealership.checkIn();
  await startCheckIn();

  await press('button', /AB12 CDE is already checked in/);

  expect(screen).toHavePathname(`/vehicles/${vehicle.id}`);
});

it('preselects no prep plan without a workspace default', async () => {
  await startCheckIn();

  expect(screen.getByRole('radio', { name: 'None' })).toBeChecked();
});

it('preselects the default prep plan', async () => {
  const plan = dealership.getState().settings.prepPlans.find(({ name }) => name === 'Trade');
  dealership.performAction(actions.updateWorkspace({ defaultPrepPlanId: plan.id }));

  await startCheckIn();

  expect(screen.getByRole('radio', { name: 'Trade' })).toBeChecked();
});

it('queues the processes of the selected prep plan', async () => {
  await startCheckIn();

  await press('radio', 'Used retail');
  await press('button', 'Check in vehicle');

  expect(listVehicles()[0].processes.map(({ state }) => state)).toEqual(['active', 'pending', 'pending']);
});

it('keeps the prep plan for the next vehicle', async () => {
  await startCheckIn();
  await press('radio', 'Trade');

  await press('button', 'Save and add another');

  expect(screen.getByText('AB12 CDE checked in')).toBeOnTheScreen();
  expect(screen.getByRole('radio', { name: 'Trade' })).toBeChecked();
});

it('offers Done after the last vehicle of a batch', async () => {
  await startCheckIn();
  await press('button', 'Save and add another');

  await press('button', 'Done');

  expect(screen.getByRole('button', { name: 'Check in' })).toBeOnTheScreen();
});

it('asks for no site when there is only one', async () => {
  await startCheckIn();

  expect(screen.queryByRole('button', { name: /^Site/ })).toBeNull();
});

it('keeps the site for the next vehicle', async () => {
  dealership.performAction(actions.createSetting('sites', randomUUID(), { name: 'York', lat: null, lng: null }));
  await startCheckIn();
  await press('button', 'Site: Leeds');
  await press('radio', 'York');

  await press('button', 'Save and add another');

  expect(screen.getByLabelText('Registration')).toHaveDisplayValue('');
  expect(screen.getByRole('button', { name: 'Site: York' })).toBeOnTheScreen();
});

it('does not carry a look-up or stock number over to the next vehicle', async () => {
  await startCheckIn();
  await fillField('Stock number', 'U10482');
  await press('button', 'Save and add another');

  await fillField('Registration', 'X1');
  await press('button', 'Check in vehicle');

  expect(listVehicles()[1]).toMatchObject({ make: null, stockNo: null, advisories: [], recallStatus: null });
});

it('discards the look-up and selected advisories when the registration changes', async () => {
  await startCheckIn();
  await press('checkbox', /^Nearside Front Tyre/);

  await fillField('Registration', 'X1');
  await press('button', 'Check in vehicle');

  expect(listVehicles()).toMatchObject([{ registration: 'X1', make: null, testExpiry: null, jobs: [] }]);
});

it('creates a job from a selected advisory', async () => {
  await startCheckIn();

  await press('checkbox', /^Nearside Front Tyre/);
  await press('button', 'Check in vehicle');

  expect(listVehicles()[0].jobs).toMatchObject([
    { title: 'Nearside Front Tyre worn close to legal limit/worn on edge' },
  ]);
});

it('warns about a mileage below the last test', async () => {
  await startCheckIn();

  await fillField('Mileage', '30,000');

  expect(screen.getByText('Mileage is below the last MOT’s 38,412 miles')).toBeOnTheScreen();
});

it('shows an error for an invalid registration', async () => {
  await startCheckIn();

  await fillField('Registration', 'A');
  await press('button', 'Check in vehicle');

  expect(screen.getByText('Enter 2 to 8 letters and numbers')).toBeOnTheScreen();
});

it('is not available to a process user', async () => {
  await renderApp(dealership, { url: '/check-in', member: dealership.addMember('process_user') });

  expect(screen.getByText('Not available for your role')).toBeOnTheScreen();
});
