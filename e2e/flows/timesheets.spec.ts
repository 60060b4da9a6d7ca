import { actions, addMs } from '@prepline/domain';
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
