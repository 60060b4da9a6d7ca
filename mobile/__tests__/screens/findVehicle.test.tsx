import { actions } from '@prepline/domain';
import { router } from 'expo-router';
import { act, screen } from 'expo-router/testing-library';
import { getAnimatedStyle } from 'react-native-reanimated';
import { createLocationAdapters } from '../support/adapters/location';
import { createTestDealership } from '../support/createTestDealership';
import { advanceTime, renderApp } from '../support/renderApp';

// 38 m from the default test fix, on a bearing of 41°.
const PARKING = { lat: 53.77996, lng: -1.57212, accuracyM: 4, bayNote: 'Row C, 14' };

async function openScreen({ parking = PARKING, adapters = {} } = {}) {
  const dealership = createTestDealership();
  const { id } = dealership.checkIn();
  if (parking) dealership.performAction(actions.recordParking(id, parking));
  const { services } = await renderApp(dealership, { url: `/vehicles/${id}/find`, adapters });
  return services.adapters.location;
}

it('shows the offline banner', async () => {
  const dealership = createTestDealership();
  const { connection, returnToForeground } = await renderApp(dealership, {
    url: `/vehicles/${dealership.checkIn().id}/find`,
  });

  connection.isOnline = false;
  await returnToForeground();

  expect(screen.getByRole('button', { name: /^Offline/ })).toBeOnTheScreen();
});

it('gives a compass bearing while there is no heading', async () => {
  const location = await openScreen();

  location.emitFix();

  expect(screen.getByText('Head north-east (41°)')).toBeOnTheScreen();
});

it('gives the direction relative to the heading', async () => {
  const location = await openScreen();
  location.emitFix();

  location.emitHeading(350);

  expect(screen.getByText('Ahead, to your right')).toBeOnTheScreen();
});

it('turns the arrow the short way from 359° to 1°', async () => {
  const location = await openScreen({ parking: { lat: 53.7807, lng: -1.5725 } });
  location.emitFix({ lng: -1.57247 });
  await advanceTime();

  location.emitFix({ lng: -1.57253 });
  await advanceTime();

  const [{ rotate }] = getAnimatedStyle(screen.getByTestId('direction-arrow')).transform;
  expect(parseFloat(rotate)).toBeCloseTo(361, 1);
});

it('gives the distance in a build without a Maps key', async () => {
  const location = await openScreen({ adapters: { SatelliteMap: null } });

  location.emitFix();

  expect(screen.getByText('38 m')).toBeOnTheScreen();
});

it('announces arrival beside the vehicle', async () => {
  const location = await openScreen();

  location.emitFix({ lat: 53.77993, lng: PARKING.lng });

  expect(screen.getByText('You’re there')).toBeOnTheScreen();
});

it('plays one haptic when the fix crosses the arrival radius twice', async () => {
  const playHaptic = jest.fn();
  const location = await openScreen({ adapters: { playHaptic } });

  for (const lat of [53.77993, 53.7798, 53.77993]) location.emitFix({ lat, lng: PARKING.lng });

  expect(playHaptic).toHaveBeenCalledTimes(1);
});

it('does not announce arrival on a weak signal', async () => {
  const location = await openScreen();

  location.emitFix({ lat: 53.77993, lng: PARKING.lng, accuracyM: 80 });

  expect(screen.queryByText('You’re there')).toBeNull();
});

it('says who parked the vehicle and when, also without permission', async () => {
  await openScreen({ adapters: createLocationAdapters('denied') });

  expect(screen.getByText('Parked just now by Olivia Hart · ±4 m')).toBeOnTheScreen();
});

it('starts no sensor for a bay note alone', async () => {
  const location = await openScreen({ parking: { bayNote: 'Showroom' } });

  expect(screen.getByText('Showroom')).toBeOnTheScreen();
  expect(location.countWatches()).toBe(0);
});

it('explains that no parking has been recorded', async () => {
  await openScreen({ parking: null });

  expect(screen.getByText('No parking recorded')).toBeOnTheScreen();
});

it('stops the sensors when another screen covers it', async () => {
  const location = await openScreen();
  location.emitFix();
  expect(location.countWatches()).toBe(2);

  act(() => router.push('/inbox'));
  await advanceTime();

  expect(location.countWatches()).toBe(0);
});
