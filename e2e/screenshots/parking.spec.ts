import { actions, combineActions } from '@prepline/domain';
import { denyLocation, PARKING, returnToForeground, setHeading, setPosition } from '../support/location';
import { captureScreen, test } from '../support/screenshots';
import { getButton, getText, openVehicle, pressButton, signIn } from '../support/steps';

const BAY = { latitude: 53.77991, longitude: -1.5722 };

async function signInWithVehicle(
  page,
  dealership,
  parkings: object[] = [{ ...PARKING, lat: BAY.latitude, lng: BAY.longitude }],
) {
  const { id } = await dealership.checkIn({
    make: 'Ford',
    model: 'Focus',
    colour: 'Blue',
    keyTag: '117',
    processes: ['Valet'],
  });
  for (const parking of parkings) await dealership.admin.performAction(actions.recordParking(id, parking));
  await signIn(page, dealership.admin);
  return id;
}

async function captureState(page, text, name) {
  await getText(page, text).waitFor();
  await captureScreen(page, `parking-${name}`);
}

async function overrideAccess(page, access) {
  await page.evaluate((value) => localStorage.setItem('preview/location-access', value), access);
  await returnToForeground(page);
}

test('Record parking states', async ({ page, dealership }) => {
  await signInWithVehicle(
    page,
    dealership,
    ['Showroom', 'Wash bay', 'Back lot', 'Row C, 14'].map((bayNote) => ({ bayNote })),
  );
  await openVehicle(page);
  await pressButton(page, 'Record parking');
  await captureState(page, 'Use my location', 'record-not-asked');
  await denyLocation(page);
  await returnToForeground(page);
  await captureState(page, 'Location permission needed', 'record-denied');
  await page.context().setGeolocation(null);
  await page.context().grantPermissions(['geolocation']);
  await returnToForeground(page);
  await captureState(page, 'Finding your position…', 'record-searching');
  await captureState(page, 'Try again', 'record-timeout');
  await setPosition(page, { ...BAY, accuracy: 65 });
  await captureState(page, /^Weak GPS/, 'record-weak');
  await setPosition(page, BAY);
  await page.getByRole('radio', { name: 'Row C, 14' }).click();
  await captureState(page, /^Accurate/, 'record');
  await page.mouse.click(280, 200);
  await captureState(page, 'Pin placed by hand', 'record-moved');
  await pressButton(page, 'Move the pin back to my position');
  await overrideAccess(page, 'approximate');
  await captureState(page, 'Precise location needed', 'record-approximate');
  await overrideAccess(page, 'services_off');
  await captureState(page, 'Location is switched off', 'record-services-off');
});

test('Find vehicle states', async ({ page, dealership }) => {
  await denyLocation(page);
  await signInWithVehicle(page, dealership);
  await openVehicle(page);
  await getButton(page, /^Find AB12/).evaluate((card) => card.scrollIntoView());
  await captureScreen(page, 'parking-card');
  await pressButton(page, /^Find AB12/);
  await captureState(page, 'Location permission needed', 'find-denied');
  await setPosition(page);
  await returnToForeground(page);
  await captureState(page, /^Head north-east/, 'find-no-compass');
  await setHeading(page, 0);
  await captureState(page, 'Ahead, to your right', 'find');
  await setPosition(page, { latitude: 53.9862, longitude: -1.0935, accuracy: 80 });
  await captureState(page, '24 miles', 'find-far');
  await setPosition(page, { ...BAY, latitude: 53.77988 });
  await captureState(page, 'You’re there', 'find-arrived');
});

test('a vehicle without a position', async ({ page, dealership }) => {
  const vehicleId = await signInWithVehicle(page, dealership, []);
  await pressButton(page, 'Show map');
  await captureState(page, 'No positions to show', 'lot-empty');
  await page.goto(`/vehicles/${vehicleId}/find`);
  await captureState(page, 'No parking recorded', 'find-unparked');
  await dealership.admin.performAction(
    combineActions(actions.recordParking(vehicleId, { bayNote: 'Showroom' }), actions.takeKeys(vehicleId)),
  );
  await captureState(page, 'Showroom', 'find-bay-only');
});

test('a build without a Maps key', async ({ page, dealership }) => {
  await page.addInitScript(() => localStorage.setItem('preview/maps', 'off'));
  await setPosition(page);
  const vehicleId = await signInWithVehicle(page, dealership);
  await pressButton(page, 'Show map');
  await captureState(page, /map is not set up/, 'lot-no-key');
  await page.goto(`/vehicles/${vehicleId}/find`);
  await captureState(page, /^Head north-east/, 'find-no-key');
  await pressButton(page, 'I’ve moved it');
  await captureState(page, /^Accurate/, 'record-no-key');
});

test('lot map', async ({ page, signInToDemo }) => {
  await signInToDemo('admin');
  await pressButton(page, 'Show map');
  await captureScreen(page, 'parking-lot');
  await getButton(page, /^[234] vehicles here/)
    .first()
    .click();
  await captureScreen(page, 'parking-lot-cluster');
});
