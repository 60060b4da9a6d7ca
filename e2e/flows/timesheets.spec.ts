import { actions, addMs, getCalendarDate, getWeekStartDate } from '@prepline/domain';
import { expect, test } from '../support/fixtures';
import { getButton, getText, pressButton, selectTab, signIn } from '../support/steps';

test('a correction made offline closes the forgotten shift on its owner’s phone', async ({
  page,
  secondPage,
  dealership,
}) => {
  const valeter = await dealership.addMember('process_user', { processes: ['Valet'] });
  await valeter.performAction(actions.clockIn(dealership.siteId), addMs(new Date().toISOString(), -20 * 3_600_000));
  await signIn(secondPage, valeter);
  await selectTab(secondPage, 'Clock');
  await expect(getText(secondPage, 'You did not clock out')).toBeVisible();

  await signIn(page, dealership.admin);
  await selectTab(page, 'Clock');
  await page.context().setOffline(true);
  await pressButton(page, /^Timesheets/);
  await pressButton(page, /^Vicky Shaw Shift/);
  await page.getByRole('radio', { name: 'Forgot to clock out' }).click();
  await pressButton(page, 'Save correction');
  await expect(getText(page, 'Correction saved')).toBeVisible();
  await page.context().setOffline(false);

  await expect(getButton(secondPage, 'Clock in')).toBeVisible();
});

test('a shift that a manager adds reaches its owner’s phone', async ({ page, secondPage, dealership }) => {
  const valeter = await dealership.addMember('process_user', { processes: ['Valet'] });
  await signIn(secondPage, valeter);
  await selectTab(secondPage, 'Clock');
  await signIn(page, dealership.admin);
  await page.goto(`/timesheets/${valeter.uid}`);

  await pressButton(page, 'Add shift');
  await page.getByRole('radio', { name: 'No phone' }).click();
  await pressButton(page, 'Save shift');

  await expect(getButton(secondPage, /8:00 – 16:00.*Added/)).toBeVisible();
});

test('a timesheet lists job time on an archived vehicle', async ({ page, dealership }) => {
  const { admin } = dealership;
  const vehicle = await dealership.checkIn({ processes: ['Valet'] });
  const start = addMs(new Date().toISOString(), -600_000);
  await admin.performAction(actions.clockIn(dealership.siteId), start);
  await admin.performAction(actions.startJob(vehicle.jobs[0]), start);
  await admin.performAction(actions.archiveVehicle(vehicle.id));
  await signIn(page, admin);

  await page.goto(`/timesheets/${admin.uid}?week=${getWeekStartDate(getCalendarDate(start, 'Europe/London'))}`);

  await expect(getText(page, 'Full valet').first()).toBeVisible();
});
