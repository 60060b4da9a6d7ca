import { actions } from '@prepline/domain';
import { fireEvent, screen } from 'expo-router/testing-library';
import { createLocationAdapters } from '../support/adapters/location';
import { createTestDealership } from '../support/createTestDealership';
import { expireTrial } from '../support/recordShift';
import { advanceTime, fillField, press, renderApp } from '../support/renderApp';

const TIMEOUT_MESSAGE = 'GPS position not available — try outdoors';

let dealership, vehicle;
beforeEach(() => {
  dealership = createTestDealership();
  vehicle = dealership.checkIn();
});

async function openScreen(access = 'granted', adapters = {}) {
  const app = await renderApp(dealership, {
    url: `/vehicles/${vehicle.id}/park`,
    adapters: { ...createLocationAdapters(access), ...adapters },
  });
  return { ...app, ...app.services.adapters };
}

const listSavedFixes = () => dealership.getVehicle(vehicle.id).parkingFixes;

it('opens Find vehicle instead in a read-only workspace', async () => {
  expireTrial(dealership);

  await openScreen();

  expect(screen).toHavePathname(`/vehicles/${vehicle.id}/find`);
});

it('shows the offline banner', async () => {
  const { connection, returnToForeground } = await openScreen();

  connection.isOnline = false;
  await returnToForeground();

  expect(screen.getByRole('button', { name: /^Offline/ })).toBeOnTheScreen();
});

describe('permission', () => {
  it('starts searching after the user accepts the first prompt', async () => {
    await openScreen('undetermined');

    await press('button', 'Use my location');

    expect(screen.getByText('Finding your position…')).toBeOnTheScreen();
  });

  it('explains a refusal of the first prompt', async () => {
    const { location } = await openScreen('undetermined');
    location.promptResult = 'denied';

    await press('button', 'Use my location');

    expect(screen.getByText('Location permission needed')).toBeOnTheScreen();
  });

  it.each(['denied', 'approximate'])("opens the app's settings when access is %s", async (access) => {
    const { openSystemSettings } = await openScreen(access);

    await press('button', 'Open Settings');

    expect(openSystemSettings).toHaveBeenCalledTimes(1);
  });

  it('opens the location settings when services are off', async () => {
    const { location } = await openScreen('services_off');

    await press('button', 'Open Settings');

    expect(location.openServicesSettings).toHaveBeenCalledTimes(1);
  });

  it.each([
    ['denied', 'Location permission needed'],
    ['services_off', 'Location is switched off'],
    ['approximate', 'Precise location needed'],
  ])('recovers from %s on return from Settings', async (access, expectedMessage) => {
    const { location, returnToForeground } = await openScreen(access);
    expect(screen.getByText(expectedMessage)).toBeOnTheScreen();

    location.access = 'granted';
    await returnToForeground();
    location.emitFix();

    expect(screen.getByText('Accurate to ±4 m')).toBeOnTheScreen();
  });

  it('notices services switched on while the app stays in the foreground', async () => {
    const { location } = await openScreen('services_off');

    location.access = 'granted';
    await advanceTime(2000);

    expect(screen.getByText('Finding your position…')).toBeOnTheScreen();
  });
});

describe('fix', () => {
  it('saves the most accurate fix of those received', async () => {
    const { location } = await openScreen();
    for (const accuracyM of [30, 5, 12]) location.emitFix({ accuracyM });

    await press('button', 'Save position');

    expect(listSavedFixes()).toMatchObject([{ lat: 53.7797, lng: -1.5725, accuracyM: 5, bayNote: null }]);
  });

  it('follows a less accurate fix when the phone has moved', async () => {
    const { location } = await openScreen();
    location.emitFix({ accuracyM: 3 });
    location.emitFix({ lat: 53.7805, accuracyM: 9 });

    await press('button', 'Save position');

    expect(listSavedFixes()).toMatchObject([{ lat: 53.7805, accuracyM: 9 }]);
  });

  it('does not offer a cached fix', async () => {
    const { location } = await openScreen();

    location.emitFix({ timestampMs: Date.now() - 10_000 });

    expect(screen.queryByRole('button', { name: 'Save position' })).toBeNull();
  });

  it('discards the fix when the app has been in the background', async () => {
    const { location, returnToForeground } = await openScreen();
    location.emitFix();

    await returnToForeground();

    expect(screen.getByText('Finding your position…')).toBeOnTheScreen();
  });

  it('discards the fix after a minute without a reading', async () => {
    const { location } = await openScreen();
    location.emitFix();

    await advanceTime(60_000);

    expect(screen.getByText(TIMEOUT_MESSAGE)).toBeOnTheScreen();
  });

  it('warns about accuracy worse than 50 m and still saves', async () => {
    const { location } = await openScreen();
    location.emitFix({ accuracyM: 51 });
    expect(screen.getByText('Weak GPS signal: ±51 m')).toBeOnTheScreen();

    await press('button', 'Save position');

    expect(listSavedFixes()).toMatchObject([{ accuracyM: 51 }]);
  });

  it('times out after 15 seconds', async () => {
    await openScreen();
    await advanceTime(13_000);
    expect(screen.queryByText(TIMEOUT_MESSAGE)).toBeNull();

    await advanceTime(2000);

    expect(screen.getByText(TIMEOUT_MESSAGE)).toBeOnTheScreen();
  });

  it('restarts the watch on a retry', async () => {
    const { location } = await openScreen();
    await advanceTime(15_000);

    await press('button', 'Try again');

    expect(location.watchPosition).toHaveBeenCalledTimes(2);
    expect(screen.getByText('Finding your position…')).toBeOnTheScreen();
  });

  it('saves a dragged pin in place of later fixes', async () => {
    const { location } = await openScreen();
    location.emitFix({ accuracyM: 20 });

    fireEvent(screen.getByLabelText('Vehicle position'), 'dragEnd', { lat: 53.78, lng: -1.573 });
    location.emitFix({ accuracyM: 3 });
    await press('button', 'Save position');

    expect(listSavedFixes()).toMatchObject([{ lat: 53.78, lng: -1.573, accuracyM: null }]);
  });

  it('saves a position in a build without a Maps key', async () => {
    const { location } = await openScreen('granted', { SatelliteMap: null });
    location.emitFix();

    await press('button', 'Save position');

    expect(listSavedFixes()).toMatchObject([{ lat: 53.7797 }]);
  });
});

describe('bay note', () => {
  it("saves one of the site's recent notes without a position", async () => {
    dealership.performAction(
      actions.recordParking(dealership.checkIn({ registration: 'YK71RTO' }).id, { bayNote: 'Showroom' }),
    );
    await openScreen();

    await press('radio', 'Showroom');
    await press('button', 'Save bay note only');

    expect(listSavedFixes()).toMatchObject([{ lat: null, lng: null, bayNote: 'Showroom' }]);
  });

  it('is required only until there is a position', async () => {
    const { location } = await openScreen();
    await press('button', 'Save bay note only');
    expect(screen.getByText(/choose or type a bay note/)).toBeOnTheScreen();

    location.emitFix();

    expect(screen.queryByText(/choose or type a bay note/)).toBeNull();
  });

  it('is not discarded without a question', async () => {
    await renderApp(dealership, { url: `/vehicles/${vehicle.id}/find` });
    await press('button', 'Record parking');
    await fillField('Bay note', 'Row C');

    await press('button', 'Back');

    expect(screen.getByText('Discard your changes?')).toBeOnTheScreen();
  });
});
