import { actions, combineActions } from '@prepline/domain';
import { expect, test } from '../support/fixtures';
import { fillField, getButton, getText, openVehicle, pressButton, selectTab, signIn } from '../support/steps';

test("a mention written offline reaches the colleague's inbox and opens the comment", async ({
  page,
  secondPage,
  dealership,
}) => {
  await dealership.checkIn({ processes: ['Valet'] });
  await signIn(page, await dealership.addMember('process_user', { processes: ['Valet'] }));
  await signIn(secondPage, dealership.admin);
  await page.context().setOffline(true);
  await openVehicle(page);
  await selectTab(page, 'Activity');

  await fillField(page, 'Comment', 'Only one key @oli');
  await pressButton(page, 'Mention Olivia Hart');
  await pressButton(page, 'Send comment');
  await page.context().setOffline(false);
  await pressButton(secondPage, 'Inbox, 1 unread');
  await pressButton(secondPage, /Vicky Shaw mentioned you/);

  await expect(secondPage.getByRole('tab', { name: 'Activity', selected: true })).toBeVisible();
  await expect(getText(secondPage, 'Only one key @Olivia Hart')).toBeVisible();
});

test("a request passes through the manager's inbox and back to the requester's", async ({
  page,
  secondPage,
  dealership,
}) => {
  const { id } = await dealership.checkIn();
  const job = await dealership.addJob(id, 'Bodyshop', { estimatePence: 90_000 });
  const technician = await dealership.addMember('process_user', { processes: ['Bodyshop'] });
  await technician.performAction(actions.requestJob(job));
  await signIn(page, dealership.admin);
  await signIn(secondPage, technician);

  await pressButton(page, 'Inbox, 1 unread');
  await pressButton(page, /Approval needed/);
  await getButton(page, /^Approve/)
    .first()
    .click();
  await pressButton(secondPage, /^Inbox/);
  await pressButton(secondPage, /Olivia Hart approved your request/);

  await expect(secondPage).toHaveURL(`/vehicles/${id}/jobs/${job.id}`);
});

test('the history says who approved £900 after the event has left the phone', async ({ page, dealership }) => {
  const { admin } = dealership;
  const { id } = await dealership.checkIn();
  const job = await dealership.addJob(id, 'Bodyshop', { estimatePence: 90_000 });
  await admin.performAction(actions.requestJob(job));
  await admin.performAction(actions.approveJob(job));
  await admin.performAction(combineActions(...Array(30).fill(actions.addComment(id, { text: 'Chased the paint' }))));
  await signIn(page, admin);
  await openVehicle(page);
  await selectTab(page, 'Activity');

  await pressButton(page, 'Show earlier activity');

  await expect(getText(page, 'Olivia Hart approved £900.00')).toBeVisible();
});
