import { actions } from '@prepline/domain';
import { screen } from 'expo-router/testing-library';
import { createTestDealership } from '../support/createTestDealership';
import { fillField, press, renderApp } from '../support/renderApp';

let dealership, vehicle, handleSearch;
beforeEach(() => {
  dealership = createTestDealership();
  const { id } = dealership.checkIn({ processes: ['Valet'] });
  dealership.performAction(actions.archiveVehicle(id));
  vehicle = dealership.getVehicle(id);
  handleSearch = jest.fn(() => buildPage([vehicle]));
});

function buildPage(vehicles, nextCursor = null) {
  return { status: 200, body: { vehicles, nextCursor } };
}

function renderWithArchive(url, options = {}) {
  const routes = {
    'GET /archive/vehicles': handleSearch,
    [`GET /archive/vehicles/${vehicle.id}`]: () => ({ status: 200, body: vehicle }),
  };
  return renderApp(dealership, { url, routes, ...options });
}

it('passes a search without results on to the archive', async () => {
  await renderWithArchive('/');
  await fillField('Registration or stock number', 'ab12');

  await press('button', 'Search archived');

  expect(handleSearch.mock.lastCall[0].query.search).toBe('ab12');
  expect(screen.getByText('AB12 CDE')).toBeOnTheScreen();
});

it('loads the next page at the end of the list', async () => {
  const olderVehicle = { ...vehicle, id: 'older', registration: 'YK71RTO' };
  handleSearch.mockImplementation(({ query }) =>
    query.cursor === 'second' ? buildPage([olderVehicle]) : buildPage([vehicle], 'second'),
  );

  await renderWithArchive('/archive');

  expect(await screen.findByText('YK71 RTO')).toBeOnTheScreen();
});

it('explains an empty archive', async () => {
  handleSearch.mockReturnValue(buildPage([]));

  await renderWithArchive('/archive');

  expect(screen.getByText('Nothing archived yet')).toBeOnTheScreen();
});

it('says that a search needs a connection', async () => {
  const { connection } = await renderWithArchive('/archive');
  connection.isOnline = false;

  await fillField('Registration or stock number', 'ab12');

  expect(await screen.findByText('The archive needs a connection')).toBeOnTheScreen();
});

it('retries a failed search', async () => {
  handleSearch.mockReturnValueOnce({ status: 500 });
  await renderWithArchive('/archive');

  await press('button', 'Try again');

  expect(screen.getByText('AB12 CDE')).toBeOnTheScreen();
});

it('shows an archived vehicle without editing controls', async () => {
  await renderWithArchive('/archive');

  await press('button', /AB12 CDE/);

  expect(screen.getByText('Full valet')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: /Add job|Add damage|I have the keys/ })).toBeNull();
});

it('opens the active vehicle after a restore', async () => {
  await renderWithArchive(`/archive/${vehicle.id}`);

  await press('button', 'Restore vehicle');

  expect(screen).toHavePathname(`/vehicles/${vehicle.id}`);
});

it("stays on the archived vehicle while the phone's copy predates the archiving", async () => {
  dealership.performAction(actions.restoreVehicle(vehicle.id));
  await renderWithArchive('/archive');
  dealership.performAction(actions.archiveVehicle(vehicle.id));
  vehicle = dealership.getVehicle(vehicle.id);

  await press('button', /AB12 CDE/);

  expect(screen).toHavePathname(`/archive/${vehicle.id}`);
});

it('opens the active vehicle when the archive no longer has it', async () => {
  dealership.performAction(actions.restoreVehicle(vehicle.id));
  const routes = { [`GET /archive/vehicles/${vehicle.id}`]: () => ({ status: 404 }) };

  await renderApp(dealership, { url: `/archive/${vehicle.id}`, routes });

  expect(screen).toHavePathname(`/vehicles/${vehicle.id}`);
});

it('explains a restore that would duplicate a registration', async () => {
  dealership.checkIn();
  await renderWithArchive(`/archive/${vehicle.id}`);

  await press('button', 'Restore vehicle');

  expect(screen.getByText('AB12 CDE is already checked in')).toBeOnTheScreen();
});

it('reports a restore without a connection', async () => {
  const { connection } = await renderWithArchive(`/archive/${vehicle.id}`);
  connection.isOnline = false;

  await press('button', 'Restore vehicle');

  expect(screen.getByText('No connection. Check your signal and try again.')).toBeOnTheScreen();
});

it('offers a process user no restore', async () => {
  await renderWithArchive(`/archive/${vehicle.id}`, {
    member: dealership.addMember('process_user', { processes: ['Valet'] }),
  });

  expect(screen.getByText('Full valet')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Restore vehicle' })).toBeNull();
});
