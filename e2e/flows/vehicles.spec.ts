import { randomUUID } from 'node:crypto';
import { actions } from '@prepline/domain';
import { expect, test } from '../support/fixtures';
import { fillField, getButton, getText, openVehicle, pressButton, signIn } from '../support/steps';

const getCards = (page) => getButton(page, /^[A-Z]{2}\d{2} [A-Z]{3}/);
const selectOption = (page, name) => page.getByRole('radio', { name, exact: true }).click();

async function selectMenuItem(page, name) {
  await pressButton(page, 'More actions');
  await pressButton(page, name);
}

test('a vehicle sold for today sorts first and is listed as leaving today', async ({ page, dealership }) => {
  await dealership.checkIn();
  await dealership.checkIn({ registration: 'YK71RTO' });
  await signIn(page, dealership.admin);
  await openVehicle(page, 'YK71 RTO');

  await selectMenuItem(page, 'Mark sold or set due date');
  await page.getByRole('switch', { name: 'Sold' }).click();
  await selectOption(page, 'Today');
  await pressButton(page, 'Save');
  await pressButton(page, 'Back');

  // The list recycles its rows, so document order is not display order.
  const getCardTop = async (name) => (await getButton(page, name).boundingBox()).y;
  await expect
    .poll(async () => (await getCardTop(/Sold · due today/)) - (await getCardTop(/^AB12 CDE/)))
    .toBeLessThan(0);
  await pressButton(page, 'Status: All');
  await selectOption(page, 'Leaving today');
  await expect(getCards(page)).toHaveText([/YK71 RTO/]);
});

test('a transporter load is checked in with one prep plan', async ({ page, dealership }) => {
  await signIn(page, dealership.admin);
  await pressButton(page, 'Check in');
  await fillField(page, 'Registration', 'AB12CDE');
  await selectOption(page, 'New car');
  await pressButton(page, 'Save and add another');
  await expect(getText(page, 'AB12 CDE checked in')).toBeVisible();

  await fillField(page, 'Registration', 'YK71RTO');
  await pressButton(page, 'Check in vehicle');

  await expect(getButton(page, 'Workshop: Active')).toBeVisible();
  await expect(getButton(page, 'Valet: Next')).toBeVisible();
  await expect
    .poll(async () => (await dealership.admin.pull()).vehicles.map(({ jobs }) => jobs.length))
    .toEqual([2, 2]);
});

test('a hold started offline is listed with its reason and syncs later', async ({ page, context, dealership }) => {
  const vehicle = await dealership.checkIn({ processes: ['Workshop'] });
  await dealership.checkIn({ registration: 'YK71RTO' });
  await signIn(page, dealership.admin);
  await openVehicle(page);
  await context.setOffline(true);

  await selectMenuItem(page, 'Put on hold');
  await fillField(page, 'Note', 'Mirror on order');
  await selectOption(page, 'Tomorrow');
  await pressButton(page, 'Put on hold');
  await pressButton(page, 'Back');
  await pressButton(page, 'Status: All');
  await selectOption(page, 'On hold');

  await expect(getCards(page)).toHaveText([/AB12 CDE.*On hold · Parts.*Mirror on order/]);
  await context.setOffline(false);
  await expect
    .poll(async () => (await dealership.admin.getVehicle(vehicle.id)).holds)
    .toMatchObject([{ note: 'Mirror on order' }]);
});

test('a looked-up advisory becomes a job in one tap', async ({ page, dealership }) => {
  await signIn(page, dealership.admin);
  await pressButton(page, 'Check in');
  await fillField(page, 'Registration', 'AB12CDE');
  await expect(getText(page, '2 advisories')).toBeVisible();
  await pressButton(page, 'Check in vehicle');

  await pressButton(page, /^Add job: Front Brake disc/);

  await expect(getText(page, 'Job added')).toBeVisible();
  await expect
    .poll(async () => (await dealership.admin.pull()).vehicles)
    .toMatchObject([{ jobs: [{ title: 'Front Brake disc worn, pitted or scored, but not seriously weakened' }] }]);
});

test('a ready vehicle shows its recall until a manager records it as dealt with', async ({ page, dealership }) => {
  const vehicle = await dealership.checkIn({ recallStatus: 'outstanding' });
  await dealership.admin.performAction(actions.markVehicleComplete(vehicle.id));
  await signIn(page, dealership.admin);
  await getText(page, 'Recall outstanding').click();

  await pressButton(page, /^Recall outstanding/);
  await pressButton(page, 'Record as dealt with');
  await pressButton(page, 'Back');

  await expect(getCards(page)).toHaveCount(1);
  await expect(getText(page, 'Recall outstanding')).toHaveCount(0);
});

test('a manager sees who has the keys until they are returned', async ({ page, secondPage, dealership }) => {
  await dealership.checkIn({ processes: ['Valet'] });
  await signIn(secondPage, dealership.admin);
  await signIn(page, await dealership.addMember('process_user', { processes: ['Valet'] }));
  await openVehicle(page);

  await pressButton(page, 'I have the keys');
  await expect(getText(secondPage, 'Vicky Shaw has the keys')).toBeVisible();

  await pressButton(page, 'Keys returned');
  await expect(getText(secondPage, 'Vicky Shaw has the keys')).toHaveCount(0);
});

test('a vehicle moves to another site', async ({ page, dealership }) => {
  const siteId = randomUUID();
  await dealership.admin.performAction(actions.createSetting('sites', siteId, { name: 'York', lat: null, lng: null }));
  const vehicle = await dealership.checkIn();
  await signIn(page, dealership.admin);
  await openVehicle(page);

  await selectMenuItem(page, 'Move to site');
  await selectOption(page, 'York');

  await expect.poll(async () => (await dealership.admin.getVehicle(vehicle.id)).siteId).toBe(siteId);
});

test('an archived vehicle is found online and restored', async ({ page, dealership }) => {
  await dealership.checkIn({ processes: ['Valet'] });
  await signIn(page, dealership.admin);
  await openVehicle(page);
  await selectMenuItem(page, /^Archive/);
  await pressButton(page, 'Archive');
  await expect.poll(async () => (await dealership.admin.pull()).vehicles).toEqual([]);

  await fillField(page, 'Registration or stock number', 'abi2');
  await pressButton(page, 'Search archived');
  await openVehicle(page);
  await pressButton(page, 'Restore vehicle');

  await expect(getButton(page, 'Add damage')).toBeVisible();
  expect((await dealership.admin.pull()).vehicles).toMatchObject([{ status: 'in_prep' }]);
});

test('an archive is undone with its hold', async ({ page, dealership }) => {
  const { id } = await dealership.checkIn({ processes: ['Valet'] });
  await dealership.admin.performAction(actions.startHold(id, { reason: 'parts' }));
  await signIn(page, dealership.admin);
  await openVehicle(page);
  await selectMenuItem(page, /^Archive/);
  await pressButton(page, 'Archive');

  await pressButton(page, 'Undo');

  await expect(getCards(page)).toHaveText([/AB12 CDE.*On hold · Parts/]);
  await expect.poll(async () => (await dealership.admin.pull()).vehicles).toMatchObject([{ status: 'in_prep' }]);
});

test('a 320 by 568 phone shows two whole cards', async ({ page, dealership }) => {
  const fields = { year: 2019, make: 'FORD', model: 'FOCUS', colour: 'BLUE', processes: ['Valet'] };
  await dealership.checkIn(fields);
  await dealership.checkIn({ ...fields, registration: 'YK71RTO' });
  await page.setViewportSize({ width: 320, height: 568 });

  await signIn(page, await dealership.addMember('manager'));

  for (const name of [/^AB12 CDE/, /^YK71 RTO/])
    await expect(getButton(page, name).locator('..')).toBeInViewport({ ratio: 1 });
});

test('a link to the activity scrolls to it', async ({ page, dealership }) => {
  const vehicle = await dealership.checkIn({ recallStatus: 'outstanding', processes: ['Workshop', 'Valet'] });
  await dealership.admin.performAction(actions.startHold(vehicle.id, { reason: 'parts' }));
  await signIn(page, dealership.admin);

  await page.goto(`/vehicles/${vehicle.id}?tab=activity`);

  await expect(getText(page, 'Olivia Hart put it on hold')).toBeInViewport();
});

test('a card returns to its own height when a tablet grid becomes one column', async ({ page, dealership }) => {
  const { id } = await dealership.checkIn();
  await dealership.admin.performAction(actions.startHold(id, { reason: 'parts' }));
  await dealership.checkIn({ registration: 'YK71RTO' });
  await signIn(page, dealership.admin);
  const phoneViewport = page.viewportSize();
  const getCardBox = () =>
    getButton(page, /^YK71 RTO/)
      .locator('..')
      .boundingBox();
  const { height } = await getCardBox();

  await page.setViewportSize({ width: 1024, height: 768 });
  await expect.poll(async () => (await getCardBox())?.x).toBeGreaterThan(500);
  await page.setViewportSize(phoneViewport);

  await expect.poll(getCardBox).toMatchObject({ x: 16, height });
});
