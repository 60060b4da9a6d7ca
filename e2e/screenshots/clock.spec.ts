import { actions, addMs } from '@prepline/domain';
import { endTrial } from '../../server/tests/support/accountRequests';
import { captureScreen, test } from '../support/screenshots';
import { getButton, getText, pressButton, selectTab, signIn } from '../support/steps';

test('clock screen', async ({ page, signInToDemo }) => {
  await signInToDemo('bodyTechnician');
  await selectTab(page, 'Clock');
  await captureScreen(page, 'clock-week');
});

test('forgotten shift screens', async ({ page, dealership }) => {
  await dealership.admin.performAction(
    actions.clockIn(dealership.siteId),
    addMs(new Date().toISOString(), -38 * 3_600_000),
  );
  await signIn(page, dealership.admin);
  await selectTab(page, 'Clock');
  await captureScreen(page, 'clock-forgotten');
  await pressButton(page, 'Enter finish time');
  await captureScreen(page, 'clock-finish-time');
  await pressButton(page, 'Close');

  await pressButton(page, /^Timesheets/);
  await pressButton(page, /^Olivia Hart Shift/);
  await page.getByRole('radio', { name: 'Forgot to clock out' }).click();
  await captureScreen(page, 'timesheets-correction');
  await page.context().setOffline(true);
  await pressButton(page, 'Save correction');
  await getText(page, 'Correction saved').waitFor();
  if (await getText(page, 'No hours').isVisible()) await pressButton(page, 'Previous week');
  await captureScreen(page, 'timesheets-offline');
  await pressButton(page, /^Olivia Hart/);
  await getButton(page, /Corrected/)
    .first()
    .click();
  await captureScreen(page, 'timesheets-history');
});

test('empty and read-only clock screens', async ({ page, dealership, server }) => {
  await signIn(page, dealership.admin);
  await selectTab(page, 'Clock');
  await captureScreen(page, 'clock-empty');
  await pressButton(page, /^Timesheets/);
  await selectTab(page, /^In now/);
  await captureScreen(page, 'timesheets-nobody-in');

  await endTrial(server, dealership);
  await page.goto('/clock');
  await getText(page, /read-only/i).waitFor();
  await captureScreen(page, 'clock-read-only');
});

test('timesheet screens', async ({ page, signInToDemo }) => {
  await signInToDemo('manager');
  await selectTab(page, 'Clock');
  await pressButton(page, /^Timesheets/);
  await captureScreen(page, 'timesheets-week');
  await selectTab(page, /^In now/);
  await captureScreen(page, 'timesheets-in-now');
  await selectTab(page, 'Week');
  await getButton(page, /^Ben Okafor/)
    .last()
    .click();
  await captureScreen(page, 'timesheets-person');
  await pressButton(page, 'Add shift');
  await captureScreen(page, 'timesheets-add-shift');
});
