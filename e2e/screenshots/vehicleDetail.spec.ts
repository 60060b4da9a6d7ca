import { actions, combineActions, MAX_AMOUNT_PENCE } from '@prepline/domain';
import { findSampleVehicle } from '../../dev/stand-ins/sampleVehicleRecords';
import { captureScreen, test } from '../support/screenshots';
import { fillField, getButton, openVehicle, pressButton, selectTab, signIn } from '../support/steps';
import { captureSheet, captureWithText, expireWorkspace, LONG_NAME, scrollToText } from '../support/vehicles';

test('vehicle detail', async ({ page, signInToDemo }) => {
  await signInToDemo('manager');
  await pressButton(page, /Sold · due today/);
  await captureScreen(page, 'vehicles-detail', { includesTablet: true });

  await scrollToText(page, /^Jobs \d/);
  await captureScreen(page, 'vehicles-detail-keys');
  await selectTab(page, 'Details');
  await captureScreen(page, 'vehicles-detail-facts');
  await captureSheet(page, 'More actions', 'vehicles-menu');
  for (const [menuItem, screenName] of [
    ['Assign processes', 'vehicles-assign'],
    ['Sale and due date', 'vehicles-priority'],
    ['Put on hold', 'vehicles-hold'],
    ['Move to site', 'vehicles-move'],
    ['Set budget', 'vehicles-budget'],
    ['Mark complete', 'vehicles-mark-complete'],
  ]) {
    await pressButton(page, 'More actions');
    await captureSheet(page, menuItem, screenName);
  }
  await pressButton(page, 'More actions');
  await pressButton(page, 'Edit vehicle');
  await captureScreen(page, 'vehicles-edit');
});

test('every warning, long names and the largest amount', async ({ page, dealership }) => {
  const { id } = await dealership.checkIn({
    ...findSampleVehicle('AB12CDE'),
    model: LONG_NAME,
    vin: 'WF0XXXGCDX1234567',
    mileage: 31_260,
    recallStatus: 'outstanding',
    budgetPence: MAX_AMOUNT_PENCE,
    processes: ['Workshop', 'MOT', 'Valet'],
  });
  await dealership.addJob(id, 'Bodyshop', { title: LONG_NAME, estimatePence: MAX_AMOUNT_PENCE });
  await dealership.admin.performAction(
    combineActions(
      actions.startHold(id, { reason: 'supplier', note: 'Ramp away for repair', chaseDate: '2026-03-14' }),
      actions.takeKeys(id),
    ),
  );
  await signIn(page, dealership.admin);
  await openVehicle(page);
  await captureScreen(page, 'vehicles-detail-warnings');
  await captureSheet(page, /^Recall outstanding/, 'vehicles-recall');
  await pressButton(page, /^Add job: Front Brake/);
  await scrollToText(page, 'Worked');
  await captureScreen(page, 'vehicles-detail-planned');
  await scrollToText(page, 'Budget');
  await captureScreen(page, 'vehicles-detail-advisories');
  await page.goto(`/vehicles/${id}?tab=details`);
  await captureWithText(page, 'vehicles-detail-long-facts', 'Look up again');
  await pressButton(page, 'Edit');
  await scrollToText(page, 'MOT status');
  await captureScreen(page, 'vehicles-edit-long-name');
});

test('a failed MOT', async ({ page, dealership }) => {
  const { jobs } = await dealership.checkIn({ ...findSampleVehicle('AB12CDE'), processes: ['MOT'] });
  await dealership.admin.performAction(actions.completeJob(jobs[0], 'fail'));
  await signIn(page, dealership.admin);
  await captureWithText(page, 'vehicles-failed-test', 'MOT failed');
  await openVehicle(page);
  await captureScreen(page, 'vehicles-detail-failed-test');
});

test('a passed MOT, a job without approval and a repeated stock number', async ({ page, dealership }) => {
  await dealership.checkIn({ registration: 'YK71RTO', stockNo: 'H101' });
  const { id, jobs } = await dealership.checkIn({
    ...findSampleVehicle('AB12CDE'),
    stockNo: 'H101',
    processes: ['MOT'],
  });
  await dealership.addJob(id, 'Workshop');
  await dealership.admin.performAction(actions.completeJob(jobs[0], 'pass'));
  await signIn(page, dealership.admin);
  await captureWithText(page, 'vehicles-unassigned', '1 car needs processes');
  await fillField(page, 'Registration or stock number', 'H101');
  await captureScreen(page, 'vehicles-stock-search');
  await openVehicle(page);
  await captureWithText(page, 'vehicles-detail-passed-test', /^MOT passed/);
  await pressButton(page, 'More actions');
  await pressButton(page, 'Edit vehicle');
  await captureWithText(page, 'vehicles-edit-repeated-stock', 'H101 is already on YK71 RTO');
});

test('a vehicle becomes ready', async ({ page, dealership }) => {
  const { jobs } = await dealership.checkIn({ ...findSampleVehicle('AB12CDE'), processes: ['Workshop', 'Valet'] });
  await signIn(page, dealership.admin);
  await openVehicle(page);
  await captureSheet(page, 'Valet: Active', 'vehicles-process-menu');
  await dealership.admin.performAction(combineActions(...jobs.map((job) => actions.completeJob(job))));
  await captureWithText(page, 'vehicles-detail-ready', 'AB12 CDE is ready');
  await pressButton(page, 'More actions');
  await captureSheet(page, 'Mark sold', 'vehicles-mark-sold');
  await pressButton(page, 'More actions');
  await pressButton(page, /^Archive/);
  await captureScreen(page, 'vehicles-archive-confirmation');
  await pressButton(page, 'Archive');
  await captureWithText(page, 'vehicles-archived', 'AB12 CDE archived');
});

test('activity and comments', async ({ page, context, dealership }) => {
  const { id } = await dealership.checkIn({ ...findSampleVehicle('AB12CDE'), processes: ['Valet'] });
  const colleague = await dealership.addMember('manager', { displayName: LONG_NAME });
  await dealership.addJob(id, 'Bodyshop', { estimatePence: MAX_AMOUNT_PENCE });
  await colleague.performAction(
    actions.addComment(id, { text: '@Olivia Hart the ramp is back', mentionedUids: [dealership.admin.uid] }),
  );
  await signIn(page, dealership.admin);
  await page.goto(`/vehicles/${id}?tab=activity`);
  await captureWithText(page, 'vehicles-activity', '@Olivia Hart');
  await context.setOffline(true);
  await fillField(page, 'Comment', 'Booked in for Tuesday');
  await pressButton(page, 'Send comment');
  await fillField(page, 'Comment', 'Thanks @');
  await captureScreen(page, 'vehicles-activity-unsent');
});

test('the activity of a check-in with a prep plan', async ({ page, dealership }) => {
  await signIn(page, dealership.admin);
  await pressButton(page, 'Check in');
  await fillField(page, 'Registration', 'AB12CDE');
  await page.getByRole('radio', { name: 'Used retail' }).click();
  await pressButton(page, 'Check in vehicle');
  await selectTab(page, 'Activity');
  await scrollToText(page, /checked it in/);
  await captureScreen(page, 'vehicles-activity-check-in');
});

test("a process user's vehicle", async ({ page, dealership }) => {
  const { id } = await dealership.checkIn({ ...findSampleVehicle('AB12CDE'), processes: ['Valet'] });
  await signIn(page, await dealership.addMember('process_user', { processes: ['Valet'] }));
  await openVehicle(page);
  await captureScreen(page, 'vehicles-process-user-detail');
  await captureSheet(page, 'More actions', 'vehicles-process-user-menu');
  await dealership.admin.performAction(actions.archiveVehicle(id));
  await captureWithText(page, 'vehicles-detail-missing', 'Vehicle not available');
});

test('a vehicle in a read-only workspace', async ({ page, server, dealership }) => {
  await dealership.checkIn({ ...findSampleVehicle('AB12CDE'), processes: ['Workshop', 'Valet'] });
  await expireWorkspace(server, dealership);
  await signIn(page, dealership.admin);
  await openVehicle(page);
  await captureScreen(page, 'vehicles-detail-read-only');
  await pressButton(page, 'More actions');
  await pressButton(page, 'Edit vehicle');
  await getButton(page, 'Save').waitFor();
  await captureScreen(page, 'vehicles-edit-read-only');
});
