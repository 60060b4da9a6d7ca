import { actions, combineActions } from '@prepline/domain';
import { captureScreen, test } from '../support/screenshots';
import { fillField, getButton, openVehicle, pressButton, selectTab, signIn } from '../support/steps';

test("a manager's inbox and a vehicle's activity", async ({ page, signInToDemo }) => {
  await signInToDemo('manager');
  await pressButton(page, /^Inbox/);
  await captureScreen(page, 'inbox-manager');
  await pressButton(page, /mentioned you/);
  await page.getByRole('tab', { name: 'Activity' }).evaluate((tab) => tab.scrollIntoView());
  await captureScreen(page, 'activity-history');
  await fillField(page, 'Comment', 'Spare ordered @');
  await captureScreen(page, 'activity-mention');
});

test("a process user's inbox", async ({ page, signInToDemo }) => {
  await signInToDemo('bodyTechnician');
  await pressButton(page, /^Inbox/);
  await pressButton(page, 'Mark all read');
  await captureScreen(page, 'inbox-read');
});

test('an empty inbox', async ({ page, dealership }) => {
  await page.context().grantPermissions([]);
  await signIn(page, dealership.admin);
  await pressButton(page, 'Inbox');
  await captureScreen(page, 'inbox-empty');
  await page.getByRole('switch', { name: 'Notify me' }).click();
  await getButton(page, /^Notifications are off/).waitFor();
  await captureScreen(page, 'inbox-notifications-denied');
});

test('earlier activity while offline', async ({ page, dealership }) => {
  const { id } = await dealership.checkIn();
  await dealership.admin.performAction(
    combineActions(...Array(30).fill(actions.addComment(id, { text: 'Chased the paint' }))),
  );
  await signIn(page, dealership.admin);
  await openVehicle(page);
  await selectTab(page, 'Activity');
  await page.context().setOffline(true);
  await pressButton(page, 'Show earlier activity');
  await getButton(page, 'Try again').scrollIntoViewIfNeeded();
  await captureScreen(page, 'activity-offline');
});
