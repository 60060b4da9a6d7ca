import { randomUUID } from 'node:crypto';
import { actions, combineActions } from '@prepline/domain';
import { expect, test } from '../support/fixtures';
import { denyLocation, PARKING, returnToForeground, setHeading, setPosition, USER_POSITION } from '../support/location';
import { getButton, getText, openVehicle, pressButton, signIn } from '../support/steps';

test('acceptance check 9: Record parking recovers when a denied permission is granted', async ({
  page,
  dealership,
}) => {
  await dealership.checkIn();
  await denyLocation(page);
  await signIn(page, dealership.admin);
  await openVehicle(page);

  await pressButton(page, 'Record parking');
  await expect(getText(page, 'Location permission needed')).toBeVisible();
  await pressButton(page, 'Open Settings');
  await setPosition(page);
  await returnToForeground(page);

  await expect(getText(page, 'Accurate to ±4 m')).toBeVisible();
  await expect(page.getByRole('img', { name: 'Vehicle position' })).toBeVisible();
});

test('a pin dragged up and right is saved north-east of the fix', async ({ page, dealership }) => {
  const { id } = await dealership.checkIn();
  await setPosition(page);
  await signIn(page, dealership.admin);
  await openVehicle(page);
  await pressButton(page, 'Record parking');

  const pin = page.getByRole('img', { name: 'Vehicle position' });
  await pin.hover();
  const { x, y } = await pin.boundingBox();
  await page.mouse.down();
  await page.mouse.move(x + 100, y - 60, { steps: 4 });
  await page.mouse.up();
  await pressButton(page, 'Save position');

  await expect(getButton(page, 'Find AB12 CDE: Parked')).toBeVisible();
  await expect(async () => {
    const [fix] = (await dealership.admin.getVehicle(id)).parkingFixes;
    expect(fix.lat).toBeGreaterThan(USER_POSITION.latitude);
    expect(fix.lng).toBeGreaterThan(USER_POSITION.longitude);
  }).toPass();
});

test('the bay on a card guides the user to the vehicle offline', async ({ page, dealership }) => {
  const { id } = await dealership.checkIn();
  await dealership.admin.performAction(actions.recordParking(id, PARKING));
  await setPosition(page);
  await signIn(page, dealership.admin);
  await page.context().setOffline(true);

  await pressButton(page, 'Find AB12 CDE: Row C, 14');
  await expect(getText(page, '38 m')).toBeVisible();
  // A compass reports continuously; a single event can precede the screen's subscription.
  await expect(async () => {
    await setHeading(page, 0);
    await expect(getText(page, 'Ahead, to your right')).toBeVisible({ timeout: 1000 });
  }).toPass();
  await setPosition(page, { latitude: PARKING.lat, longitude: PARKING.lng });

  await expect(getText(page, 'You’re there')).toBeVisible();
});

test.describe('a lot map of 500 vehicles', () => {
  test.beforeEach(async ({ page, dealership: { admin, siteId } }) => {
    const ids = Array.from({ length: 500 }, () => randomUUID());
    const getPosition = (index) => ({
      lat: 53.78 + Math.floor(index / 50) * 0.00014,
      lng: -1.57 + (index % 50) * 0.00005,
    });
    await admin.performAction(
      combineActions(
        ...ids.map((id, index) => actions.checkInVehicle(id, { registration: `LOT${100 + index}`, siteId })),
      ),
    );
    await admin.performAction(combineActions(...ids.map((id, index) => actions.recordParking(id, getPosition(index)))));
    await signIn(page, admin);
    await pressButton(page, 'Show map');
  });

  test('narrows to a searched vehicle, whose pin opens it', async ({ page }) => {
    await page.getByRole('textbox').fill('LOT321');
    await expect(getButton(page, /vehicles here/)).toHaveCount(0);

    await pressButton(page, 'LOT 321');

    await expect(getButton(page, 'Find LOT 321: Parked')).toBeVisible();
  });

  test('zooms through clusters to a list of vehicles', async ({ page }) => {
    await expect(async () => {
      const labels = await getButton(page, /vehicles here/).allTextContents();
      const singlePinCount = await getButton(page, /^LOT/).count();
      expect(labels.reduce((total, label) => total + Number(label), singlePinCount)).toBe(500);
    }).toPass();

    await expect(async () => {
      await getButton(page, /vehicles here/)
        .first()
        .dispatchEvent('click');
      await expect(page.getByRole('dialog')).toBeVisible({ timeout: 1000 });
    }).toPass();
    await getButton(page.getByRole('dialog'), /^LOT/).first().click();

    await expect(getButton(page, 'Record parking')).toBeVisible();
  });
});

test("an admin sets a site's position from the phone", async ({ page, dealership }) => {
  await setPosition(page);
  await signIn(page, dealership.admin);
  await page.goto(`/settings/sites/${dealership.siteId}`);

  await pressButton(page, 'Use my position');

  await expect(getText(page, '53.7797° N, 1.5725° W')).toBeVisible();
});
