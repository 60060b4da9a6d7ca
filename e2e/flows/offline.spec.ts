import { expect, test } from '../support/fixtures';
import { fillField, getButton, getText, pressButton, selectTab, signIn } from '../support/steps';

async function checkInOffline(page) {
  await page.context().setOffline(true);
  await pressButton(page, 'Check in');
  await fillField(page, 'Registration', 'AB12CDE');
  await expect(getText(page, 'Cannot look it up right now')).toBeVisible();
  await pressButton(page, 'Check in vehicle');
  await expect(getText(page, 'Details to follow')).toBeVisible();
}

test('acceptance check 3: an offline check-in gets its details after reconnecting', async ({
  page,
  context,
  dealership,
}) => {
  await signIn(page, dealership.admin);
  await checkInOffline(page);

  await context.setOffline(false);

  await expect(getText(page, '2019 Ford Focus')).toBeVisible({ timeout: 60_000 });
});

test('a cold start without the API shows stored vehicles', async ({ page, dealership }) => {
  await dealership.checkIn();
  await signIn(page, dealership.admin);

  await page.route(/\/(sync\/|events|auth\/)/, (route) => route.abort());
  await page.reload();

  await expect(getText(page, 'AB12 CDE')).toBeVisible();
  await expect(getText(page, /^Offline/)).toBeVisible();
});

test('two taps on Clock in, 200 ms apart, leave one open entry', async ({ page, dealership }) => {
  await signIn(page, dealership.admin);
  await selectTab(page, 'Clock');

  await getButton(page, 'Clock in').evaluate(async (button: HTMLElement) => {
    button.click();
    await new Promise((resolve) => setTimeout(resolve, 200));
    button.click();
  });

  await expect(getButton(page, 'Clock out')).toBeEnabled();
  await expect.poll(async () => (await dealership.admin.pull()).clockEntries).toMatchObject([{ outAt: null }]);
});

test('work on a duplicate offline check-in is added to the existing vehicle', async ({ page, context, dealership }) => {
  await signIn(page, dealership.admin);
  await checkInOffline(page);
  await pressButton(page, 'Add job');
  await fillField(page, 'What needs doing', 'Replace wiper blades');
  await pressButton(page, 'Add job');
  const existingVehicle = await dealership.checkIn();

  await context.setOffline(false);
  await pressButton(page, 'Review check-in');
  await pressButton(page, 'Add to existing vehicle');

  await expect(getText(page, 'Everything is sent')).toBeVisible();
  expect((await dealership.admin.pull()).vehicles).toMatchObject([
    { id: existingVehicle.id, jobs: [{ title: 'Replace wiper blades' }] },
  ]);
});

test('signing out with unsent work warns first', async ({ page, dealership }) => {
  await signIn(page, dealership.admin);
  await checkInOffline(page);
  await pressButton(page, 'Back');
  await pressButton(page, 'Settings');

  await pressButton(page, 'Sign out');

  await expect(getText(page, 'Sign out with unsent work?')).toBeVisible();
});
