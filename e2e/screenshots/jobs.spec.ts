import { randomUUID } from 'node:crypto';
import { actions } from '@prepline/domain';
import { endTrial } from '../../server/tests/support/accountRequests';
import { captureScreen, test } from '../support/screenshots';
import { fillField, getButton, getText, pressButton, selectTab, signIn } from '../support/steps';

const FOCUS = { make: 'FORD', model: 'FOCUS' };
const LONG_TITLE =
  'Remove the nearside rear quarter trim, repair the crease above the wheel arch, blend the paint into the door and polish.';

async function openJob(page, account, job) {
  await signIn(page, account);
  await page.goto(`/vehicles/${job.vehicleId}/jobs/${job.id}`);
  await getButton(page, 'More actions').waitFor();
}

test('board and approval screens', async ({ page, signInToDemo }) => {
  await signInToDemo('manager');
  await selectTab(page, 'Approvals');
  await captureScreen(page, 'jobs-approvals', { includesTablet: true });
  await selectTab(page, /^Jobs/);
  await captureScreen(page, 'jobs-board', { includesTablet: true });
  await pressButton(page, /^Workshop/);
  await captureScreen(page, 'jobs-process', { includesTablet: true });
  await pressButton(page, 'Back');
  await selectTab(page, /^Waiting/);
  await captureScreen(page, 'jobs-waiting', { includesTablet: true });
  await selectTab(page, /^To do/);
  await captureScreen(page, 'jobs-to-do', { includesTablet: true });
  await page.goto('/holds');
  await page.getByRole('heading', { name: 'On hold' }).waitFor();
  await captureScreen(page, 'jobs-holds', { includesTablet: true });
});

test('job screens', async ({ page, signInToDemo }) => {
  await signInToDemo('bodyTechnician');
  await selectTab(page, 'My jobs');
  await captureScreen(page, 'jobs-mine', { includesTablet: true });
  await getButton(page, /about/i).first().click();
  await captureScreen(page, 'jobs-detail');
});

test('empty screens', async ({ page, dealership }) => {
  await signIn(page, dealership.admin);
  await selectTab(page, /^Jobs/);
  await captureScreen(page, 'jobs-board-empty');
  await selectTab(page, /^To do/);
  await captureScreen(page, 'jobs-list-empty');
  await selectTab(page, 'Approvals');
  await captureScreen(page, 'jobs-approvals-empty');
  await page.goto('/holds');
  await getText(page, 'No cars on hold').waitFor();
  await captureScreen(page, 'jobs-holds-empty');
  await page.goto(`/processes/${dealership.getProcessId('Valet')}`);
  await getText(page, 'No cars here now').waitFor();
  await captureScreen(page, 'jobs-process-empty');
});

test('interrupted timers', async ({ page, dealership, advanceClocks }) => {
  const [job] = (await dealership.checkIn({ ...FOCUS, processes: ['Valet'] })).jobs;
  await dealership.checkIn({ ...FOCUS, registration: 'LM22HWP', processes: ['Valet'] });
  const valeter = await dealership.addMember('process_user', { processes: ['Valet'] });
  await valeter.performAction(actions.clockIn(dealership.siteId));
  await valeter.performAction(actions.startJob(job));
  await signIn(page, valeter);
  await selectTab(page, 'My jobs');
  await getButton(page, 'Pause').waitFor();
  await dealership.admin.performAction(actions.cancelJob(job));
  await getText(page, /^You can stop work/).waitFor();
  await captureScreen(page, 'jobs-cancelled-while-running');
  await advanceClocks(20 * 3_600_000);
  await getButton(page, /^Enter finish time/).waitFor();
  await captureScreen(page, 'jobs-forgotten-shift');
});

test('a running job with a long title, and a failed test', async ({ page, dealership }) => {
  const vehicle = await dealership.checkIn({ ...FOCUS, processes: ['MOT'] });
  await dealership.admin.performAction(
    actions.recordParking(vehicle.id, { lat: null, lng: null, accuracyM: null, bayNote: 'Row C, 14' }),
  );
  await dealership.addJob(vehicle.id, 'MOT', { title: LONG_TITLE, labourMinutes: 90, state: 'requested' });
  await signIn(page, await dealership.addMember('process_user', { processes: ['MOT'] }));
  await selectTab(page, 'My jobs');
  await pressButton(page, /^Start: Remove/);
  await captureScreen(page, 'jobs-clock-in-first');
  await pressButton(page, 'Clock in and start');
  await captureScreen(page, 'jobs-running-long-title');
  await pressButton(page, 'Start: MOT test');
  await captureScreen(page, 'jobs-running', { includesTablet: true });
  await pressButton(page, 'Complete');
  await captureScreen(page, 'jobs-test-result');
  await pressButton(page, 'Fail');
  await captureScreen(page, 'jobs-test-failed');
  await selectTab(page, /^Done/);
  await captureScreen(page, 'jobs-done');
});

test('approvals over budget', async ({ page, dealership }) => {
  const vehicle = await dealership.checkIn({ ...FOCUS, processes: ['Workshop'] });
  await dealership.admin.performAction(actions.updateVehicle(vehicle.id, { budgetPence: 60_000 }));
  for (const title of [LONG_TITLE, 'Bonnet stone chips', 'Tailgate dent'])
    await dealership.addJob(vehicle.id, 'Bodyshop', { title, state: 'requested' });
  await signIn(page, dealership.admin);
  await selectTab(page, 'Approvals');
  await captureScreen(page, 'jobs-approvals-over-budget');
  await pressButton(page, /^Remove the nearside/);
  await pressButton(page, 'Reject');
  await page.getByRole('radio', { name: 'Get another quote' }).click();
  await captureScreen(page, 'jobs-reject');
  await pressButton(page, 'Reject job');
  await captureScreen(page, 'jobs-detail-rejected');
});

test('actual cost and send back', async ({ page, dealership }) => {
  const [job] = (await dealership.checkIn({ ...FOCUS, processes: ['Valet'] })).jobs;
  await dealership.admin.performAction(actions.completeJob(job));
  await openJob(page, dealership.admin, job);
  await pressButton(page, 'Record actual cost');
  await fillField(page, 'Actual cost', '75');
  await captureScreen(page, 'jobs-actual-cost');
  await pressButton(page, 'Save');
  await captureScreen(page, 'jobs-detail-completed');
  await pressButton(page, 'Send back');
  await fillField(page, 'Reason', 'Smears on the inside of the windscreen');
  await captureScreen(page, 'jobs-send-back');
  await pressButton(page, 'Send back');
  await pressButton(page, /^Rework: Full valet/);
  await captureScreen(page, 'jobs-detail-rework');
  await pressButton(page, 'More actions');
  await captureScreen(page, 'jobs-menu');
  await pressButton(page, 'Edit job');
  await captureScreen(page, 'jobs-edit');
});

test('work that has not reached approval, and a job in a queued process', async ({ page, dealership }) => {
  const { id } = await dealership.checkIn({ ...FOCUS, processes: ['MOT'] });
  const job = await dealership.addJob(id, 'Workshop', { title: 'Front brake pipes', state: 'requested' });
  await dealership.addJob(id, 'Bodyshop', { state: 'planned' });
  await dealership.admin.performAction(
    actions.reportDamage(id, randomUUID(), { source: 'manual', transcript: 'Dent' }),
  );
  await openJob(page, dealership.admin, job);
  await captureScreen(page, 'jobs-detail-queued');
  await page.goto('/approvals');
  await getText(page, '1 car to check').waitFor();
  await captureScreen(page, 'jobs-approvals-to-check');
});

test('stalled work, and a retest with its repair', async ({ page, dealership }) => {
  const { admin } = dealership;
  await dealership.checkIn({ ...FOCUS, registration: 'SK22HJD' });
  const stalledVehicle = await dealership.checkIn({ ...FOCUS, registration: 'LM22HWP', processes: ['Bodyshop'] });
  const rejectedJob = await dealership.addJob(stalledVehicle.id, 'Bodyshop', { state: 'requested' });
  await admin.performAction(actions.rejectJob(rejectedJob, 'Not needed'));
  const { id, jobs } = await dealership.checkIn({ ...FOCUS, processes: ['MOT'] });
  await admin.performAction(actions.completeJob(jobs[0], 'fail'));
  await dealership.addJob(id, 'Workshop', { title: 'Front brake pipes', state: 'requested' });
  await signIn(page, admin);
  await selectTab(page, 'Approvals');
  await getText(page, 'Bodyshop has no jobs to do').waitFor();
  await captureScreen(page, 'jobs-approvals-stalled');
  await selectTab(page, /^Jobs/);
  await getButton(page, /^SK22 HJD/).scrollIntoViewIfNeeded();
  await captureScreen(page, 'jobs-board-unassigned');
  await selectTab(page, /^To do/);
  await captureScreen(page, 'jobs-retest-card');
  await pressButton(page, /Retest: MOT test.*Repair first/);
  await captureScreen(page, 'jobs-detail-retest');
  await pressButton(page, 'Add repair job');
  await captureScreen(page, 'jobs-add-repair');
});

test('routing review', async ({ page, dealership }) => {
  const job = { id: randomUUID(), vehicleId: (await dealership.checkIn(FOCUS)).id };
  await dealership.admin.performAction(
    actions.reportDamage(job.vehicleId, job.id, {
      source: 'manual',
      area: 'roof',
      damageType: 'tear',
      severity: 'minor',
      repairType: 'hood repair',
      isConfirmed: true,
    }),
  );
  await openJob(page, dealership.admin, job);
  await captureScreen(page, 'jobs-routing-review');
});

test('a read-only workspace', async ({ page, server, dealership }) => {
  const { jobs } = await dealership.checkIn({ ...FOCUS, processes: ['Workshop', 'Valet'] });
  await dealership.admin.performAction(actions.clockIn(dealership.siteId));
  await dealership.admin.performAction(actions.startJob(jobs[0]));
  await endTrial(server, dealership);
  await signIn(page, dealership.admin);
  await selectTab(page, /^Jobs/);
  await selectTab(page, /^To do/);
  await captureScreen(page, 'jobs-read-only');
});
