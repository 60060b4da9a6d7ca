import { findPriceEntry, listAvailableProcesses } from '@prepline/domain';
import { expect, test } from '../support/fixtures';
import { fillField, getButton, pressButton, signIn } from '../support/steps';

test.beforeEach(({ page, dealership }) => signIn(page, dealership.admin));

const getSettings = async (dealership) => (await dealership.admin.getState()).settings;

test('dragging Valet to the top makes it the first process', async ({ page, dealership }) => {
  await page.goto('/settings/processes');
  const getHandle = (name) => page.getByTestId(`drag-handle-${dealership.getProcessId(name)}`);
  await getHandle('Valet').hover();
  const target = await getHandle('Workshop').boundingBox();

  await page.mouse.down();
  await page.waitForTimeout(400);
  await page.mouse.move(target.x + target.width / 2, target.y, { steps: 20 });
  await expect.poll(async () => (await getHandle('Workshop').boundingBox()).y).toBeGreaterThan(target.y + 30);
  await page.mouse.up();

  await expect
    .poll(async () => listAvailableProcesses(await getSettings(dealership)).map(({ name }) => name))
    .toEqual(['Valet', 'Workshop', 'MOT', 'Bodyshop', 'Smart repair']);
});

test('a price edited offline is stored in pence after reconnecting', async ({ page, context, dealership }) => {
  await page.goto('/settings/prices');
  await pressButton(page, /^Alloy refurb, major/);
  await context.setOffline(true);

  await fillField(page, 'Price per panel', '1,200.00');
  await pressButton(page, 'Save');
  await expect(getButton(page, 'Alloy refurb, major: £1,200.00 · 2h')).toBeVisible();
  await context.setOffline(false);

  await expect
    .poll(async () => findPriceEntry(await getSettings(dealership), 'alloy refurb', 'major'))
    .toMatchObject({ amountPence: 120_000, isExample: false });
});

test('the default prep plan is applied at check-in', async ({ page }) => {
  await page.goto('/settings/prep-plans');
  await pressButton(page, /^Default plan/);
  await page.getByRole('radio', { name: 'Trade' }).click();
  await pressButton(page, 'Back');

  await pressButton(page, 'Check in');
  await fillField(page, 'Registration', 'AB12CDE');
  await pressButton(page, 'Check in vehicle');

  await expect(getButton(page, 'Valet: Active')).toBeVisible();
});
