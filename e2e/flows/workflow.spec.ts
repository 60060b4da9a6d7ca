import { actions } from '@prepline/domain';
import { buildSignUpInput, createDealership } from '../../server/tests/support/createDealership';
import { expect, test } from '../support/fixtures';
import { fillField, getButton, getText, openVehicle, pressButton, selectTab, signIn } from '../support/steps';

test('acceptance check 1: a new workspace has an admin, 14 trial days and no vehicles', async ({ page }) => {
  const { email, password } = buildSignUpInput();
  await page.goto('/');
  await pressButton(page, 'Create a workspace');
  await fillField(page, 'Dealership name', 'North Motors');
  await fillField(page, 'First site', 'Leeds');
  await fillField(page, 'Your name', 'Olivia Hart');
  await fillField(page, 'Email', email);
  await fillField(page, 'Password', password);
  await pressButton(page, 'Create workspace');

  await expect(getText(page, 'No vehicles yet — check one in')).toBeInViewport();
  await expect(getText(page, /14 days left/)).toBeVisible();
  await pressButton(page, 'Settings');
  await expect(getText(page, 'Admin')).toBeVisible();
});

test('acceptance check 2: check-in normalises the registration and fills in the details', async ({
  page,
  dealership,
}) => {
  await signIn(page, dealership.admin);
  await pressButton(page, 'Check in');
  await fillField(page, 'Registration', 'ab12 cde');
  await expect(getText(page, '2019 Ford Focus')).toBeVisible();
  await pressButton(page, 'Check in vehicle');

  await expect(getText(page, 'AB12 CDE')).toBeVisible();
  await expect
    .poll(async () => (await dealership.admin.pull()).vehicles)
    .toMatchObject([
      {
        registration: 'AB12CDE',
        make: 'FORD',
        testExpiry: expect.stringMatching(/^\d{4}-\d\d-\d\d$/),
        lookupPending: false,
      },
    ]);
});

test('acceptance check 4: processes assigned together are both active', async ({ page, dealership }) => {
  await dealership.checkIn();
  await signIn(page, dealership.admin);
  await openVehicle(page);
  await pressButton(page, 'Assign processes');
  await page.getByRole('checkbox', { name: /^Valet/ }).click();
  await page.getByRole('checkbox', { name: /^Bodyshop/ }).click();
  await pressButton(page, 'Assign 2 processes');

  await expect(getButton(page, 'Valet: Active')).toBeVisible();
  await expect(getButton(page, 'Bodyshop: Active')).toBeVisible();
});

test('acceptance check 5: only a manager approves, and the approval appears live', async ({
  page,
  secondPage,
  dealership,
}) => {
  const vehicle = await dealership.checkIn();
  await dealership.addJob(vehicle.id, 'Bodyshop', { state: 'requested' });
  await signIn(page, await dealership.addMember('process_user', { processes: ['Bodyshop'] }));
  await page.goto('/approvals');
  await expect(getText(page, 'Not available for your role')).toBeVisible();
  await selectTab(page, 'Vehicles');
  await openVehicle(page);
  await expect(getText(page, 'Requested')).toBeVisible();

  await signIn(secondPage, await dealership.addMember('manager'));
  await selectTab(secondPage, 'Approvals');
  await pressButton(secondPage, /^Approve\b/);

  // Shorter than the 15-second polling fallback, so only the event stream can deliver it.
  await expect(getText(page, 'Approved')).toBeVisible({ timeout: 10_000 });
});

test('acceptance check 6: completing the only Valet job activates Bodyshop', async ({ page, dealership }) => {
  await dealership.admin.performAction(
    actions.updateSetting('processes', dealership.getProcessId('Bodyshop'), { order: 9 }),
  );
  await dealership.checkIn({ processes: ['Valet', 'Bodyshop'], mode: 'pending' });
  await dealership.admin.performAction(actions.clockIn(dealership.siteId));
  await signIn(page, dealership.admin);
  await openVehicle(page);
  await expect(getButton(page, 'Bodyshop: Next')).toBeVisible();

  await pressButton(page, /^Full valet/);
  await pressButton(page, 'Start');
  await pressButton(page, 'Complete');
  await pressButton(page, 'Back');

  await expect(getButton(page, 'Valet: Done')).toBeVisible();
  await expect(getButton(page, 'Bodyshop: Active')).toBeVisible();
});

test('acceptance check 10: a job needs a clock-in and records two minutes', async ({
  page,
  dealership,
  advanceClocks,
}) => {
  await dealership.checkIn({ processes: ['Valet'] });
  await signIn(page, await dealership.addMember('process_user', { processes: ['Valet'] }));
  await selectTab(page, 'My jobs');
  await pressButton(page, 'Start: Full valet');
  await expect(getText(page, 'Clock in first')).toBeVisible();
  await pressButton(page, 'Clock in and start');
  await expect.poll(async () => (await dealership.admin.pull()).vehicles[0].timeEntries).toHaveLength(1);

  await advanceClocks(2 * 60_000);
  await expect(page.getByRole('timer')).toHaveText(/^2m/);
  await pressButton(page, 'Complete');

  await expect(getText(page, 'AB12 CDE is ready')).toBeVisible();
  await expect.poll(async () => (await dealership.admin.pull()).vehicles[0].status).toBe('ready');
  const [{ start, end }] = (await dealership.admin.pull()).vehicles[0].timeEntries;
  expect((Date.parse(end) - Date.parse(start)) / 60_000).toBeCloseTo(2, 0);
});

test('acceptance check 11: a search finds nothing from another workspace', async ({ page, server, dealership }) => {
  await dealership.checkIn();
  await (await createDealership(server)).checkIn({ registration: 'ZZ99ZZZ' });
  await signIn(page, dealership.admin);
  await expect(getText(page, 'AB12 CDE')).toBeVisible();

  await fillField(page, 'Registration or stock number', 'ZZ99ZZZ');

  await expect(getText(page, 'No vehicles match')).toBeVisible();
});
