import { actions } from '@prepline/domain';
import { act, screen } from 'expo-router/testing-library';
import { AppText } from '@/components/ui/AppText';
import { NumberPlate } from '@/components/vehicles/NumberPlate';
import { createTestDealership } from '../support/createTestDealership';
import { advanceTime, fillField, renderApp } from '../support/renderApp';

// Neither component is memoised, so each renders whenever its parent does. Every row has one number plate.
jest.mock('@/components/vehicles/NumberPlate', () => {
  const actual = jest.requireActual('@/components/vehicles/NumberPlate');
  return { ...actual, NumberPlate: jest.fn(actual.NumberPlate) };
});
jest.mock('@/components/ui/AppText', () => {
  const actual = jest.requireActual('@/components/ui/AppText');
  return { ...actual, AppText: jest.fn(actual.AppText) };
});

let dealership, vehicle, valeter;
beforeEach(() => {
  dealership = createTestDealership();
  const vehicles = ['AB12CDE', 'AB34FGH', 'KL56MNP'].map((registration) =>
    dealership.checkIn({ registration, processes: ['Valet'] }),
  );
  for (const { id } of vehicles) dealership.addJob(id, 'Bodyshop', { state: 'requested' });
  [vehicle] = vehicles;
  valeter = dealership.addMember('process_user', { processes: ['Valet'] });
});

async function renderScreen(url) {
  const { services } = await renderApp(dealership, { url, member: url === '/jobs' ? valeter : dealership.admin });
  await advanceTime();
  NumberPlate.mockClear();
  AppText.mockClear();
  return services.sessionStore.getState().memberServices;
}

async function runUpdate(update) {
  await act(async () => void update());
  await advanceTime();
}

const listRenderedRows = () => [...new Set(NumberPlate.mock.calls.map(([props]) => props.registration))];

describe.each([
  ['Vehicles', '/'],
  ['My jobs', '/jobs'],
  ['Approvals', '/approvals'],
])('%s', (_name, url) => {
  it('re-renders only the row of a locally changed vehicle', async () => {
    const { replica } = await renderScreen(url);

    await runUpdate(() => replica.submit(actions.takeKeys(vehicle.id)));

    expect(listRenderedRows()).toEqual(['AB12CDE']);
  });

  it('re-renders only the row of a pulled vehicle', async () => {
    const { syncOnce } = await renderScreen(url);
    dealership.performAction(actions.updateVehicle(vehicle.id, { make: 'Ford' }));

    await runUpdate(syncOnce);

    expect(listRenderedRows()).toEqual(['AB12CDE']);
  });

  it('re-renders no row after an empty pull', async () => {
    const { syncOnce } = await renderScreen(url);

    await runUpdate(syncOnce);

    expect(listRenderedRows()).toEqual([]);
  });
});

it('re-renders no remaining row after a search keystroke', async () => {
  await renderScreen('/');

  await fillField('Registration or stock number', 'A');

  expect(screen.getAllByText(/^[A-Z]{2}\d{2} [A-Z]{3}$/)).toHaveLength(2);
  expect(listRenderedRows()).toEqual([]);
});

it('re-renders only the timer on a tick', async () => {
  dealership.performAction(actions.clockIn(dealership.siteId), { member: valeter });
  dealership.performAction(actions.startJob(vehicle.jobs[0]), { member: valeter });
  await renderScreen('/jobs');

  await advanceTime(1000);

  expect(AppText.mock.calls.flatMap(([props]) => props.children).filter((child) => typeof child === 'string')).toEqual([
    '0m',
    expect.stringMatching(/^ 0\ds$/),
    expect.stringMatching(/^of /),
  ]);
});

it('re-renders no remaining row after an approval', async () => {
  const { replica } = await renderScreen('/approvals');

  await runUpdate(() => replica.submit(actions.approveJob(dealership.getVehicle(vehicle.id).jobs[1])));

  expect(screen.queryByText('AB12 CDE')).toBeNull();
  expect(listRenderedRows()).toEqual([]);
});

it('re-renders no other row after a job starts', async () => {
  dealership.performAction(actions.clockIn(dealership.siteId), { member: valeter });
  const { replica } = await renderScreen('/jobs');

  await runUpdate(() => replica.submit(actions.startJob(vehicle.jobs[0])));

  expect(listRenderedRows()).toEqual(['AB12CDE']);
});
