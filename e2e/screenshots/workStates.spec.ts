import { randomUUID } from 'node:crypto';
import { actions, addMs, combineActions } from '@prepline/domain';
import { endTrial } from '../../server/tests/support/accountRequests';
import { PARKING, setPosition } from '../support/location';
import { captureScreen, test } from '../support/screenshots';
import { getText, pressButton, selectTab, signIn } from '../support/steps';

const MAX_AMOUNT_PENCE = 100_000_000;
const HOUR_MS = 3_600_000;

const createLongName = (text: string) => `${text} `.repeat(8).slice(0, 120).trim();
const getJobPath = (job) => `/vehicles/${job.vehicleId}/jobs/${job.id}`;

async function capturePath(page, path: string, expectedText: string | RegExp, screenName: string) {
  await page.goto(path);
  await getText(page, expectedText).first().waitFor();
  await captureScreen(page, screenName);
}

/** A parked vehicle with a running valet and a request, and a second vehicle on hold. */
async function createWork(dealership, { vehicleFields = {}, jobFields = {}, bayNote = PARKING.bayNote, displayName }) {
  const { admin, siteId } = dealership;
  const fields = { make: 'Ford', model: 'Focus', colour: 'Blue', keyTag: '117', ...vehicleFields };
  const vehicle = await dealership.checkIn({ ...fields, processes: ['Valet'] });
  const heldVehicle = await dealership.checkIn({ ...fields, registration: 'LM22HWP', processes: ['Valet'] });
  const valeter = await dealership.addMember('process_user', { processes: ['Valet'], displayName });
  const runningJob = await dealership.addJob(vehicle.id, 'Valet', { ...jobFields, state: 'requested' });
  await dealership.addJob(vehicle.id, 'Bodyshop', { ...jobFields, state: 'requested' });
  await admin.performAction(
    combineActions(
      actions.recordParking(vehicle.id, { ...PARKING, bayNote }),
      actions.recordParking(heldVehicle.id, { ...PARKING, bayNote }),
      actions.startHold(heldVehicle.id, { reason: 'supplier', note: jobFields.title, chaseDate: '2020-01-06' }),
    ),
  );
  await valeter.performAction(actions.clockIn(siteId), addMs(new Date().toISOString(), -HOUR_MS));
  await valeter.performAction(combineActions(actions.startJob(runningJob), actions.takeKeys(vehicle.id)));
  return { vehicle, valeter, runningJob };
}

test.describe('long names and large amounts', () => {
  const title = createLongName('Repair the crease above the nearside wheel arch,');
  let work;
  test.beforeEach(async ({ dealership }) => {
    const { admin, siteId, getProcessId } = dealership;
    const jobFields = { title, estimatePence: MAX_AMOUNT_PENCE, labourMinutes: 6000 };
    work = await createWork(dealership, {
      jobFields,
      vehicleFields: { make: 'Land Rover', model: createLongName('Range Rover Evoque Dynamic HSE') },
      bayNote: createLongName('Behind the paint shop by the fence,'),
      displayName: createLongName('Alexandria Featherstonehaugh-Cholmondeley'),
    });
    const vehicleId = work.vehicle.id;
    const completedJob = await dealership.addJob(vehicleId, 'Valet', { ...jobFields, state: 'requested' });
    await dealership.addJob(vehicleId, 'Valet', { ...jobFields, state: 'requested' });
    await dealership.addJob(vehicleId, 'Bodyshop', { ...jobFields, state: 'requested' });
    await admin.performAction(
      combineActions(
        actions.completeJob(completedJob),
        actions.updateVehicle(vehicleId, { budgetPence: MAX_AMOUNT_PENCE }),
        actions.updateSetting('sites', siteId, { name: createLongName('Leeds Kirkstall Road used car centre') }),
        actions.createSetting('sites', randomUUID(), { name: 'York', lat: null, lng: null }),
        actions.updateSetting('processes', getProcessId('Valet'), {
          name: createLongName('Valet and ceramic coating'),
          order: 0,
        }),
      ),
    );
  });

  test("in a manager's jobs", async ({ page, dealership }) => {
    await signIn(page, dealership.admin);
    await selectTab(page, /^Jobs/);
    await captureScreen(page, 'work-long-board', { includesTablet: true });
    await pressButton(page, /^Valet and/);
    await captureScreen(page, 'work-long-process');
    await capturePath(page, '/holds', 'On hold', 'work-long-holds');
    await capturePath(page, getJobPath(work.runningJob), title, 'work-long-job');
    await getText(page, 'Estimate').evaluate((element) => element.scrollIntoView());
    await captureScreen(page, 'work-long-job-facts');
    await capturePath(page, '/approvals', title, 'work-long-approvals');
    await capturePath(page, '/inbox', 'Time to chase', 'work-long-inbox');
  });

  test("in a manager's timesheets and reports", async ({ page, dealership }) => {
    await signIn(page, dealership.admin);
    await capturePath(page, '/timesheets', 'This week', 'work-long-timesheets');
    await selectTab(page, /^In now/);
    await captureScreen(page, 'work-long-in-now');
    await capturePath(page, `/timesheets/${work.valeter.uid}`, 'This week', 'work-long-person');
    await page.goto('/reports');
    await selectTab(page, 'Costs');
    await getText(page, 'Total spend').waitFor();
    await captureScreen(page, 'work-long-costs');
    await getText(page, 'Spend per process').evaluate((element) => element.scrollIntoView());
    await captureScreen(page, 'work-long-costs-bars');
  });

  test("in a process user's screens", async ({ page }) => {
    await setPosition(page);
    await signIn(page, work.valeter);
    await pressButton(page, 'Show map');
    await pressButton(page, '2 vehicles here');
    await captureScreen(page, 'work-long-cluster');
    await capturePath(page, '/jobs', 'Pause', 'work-long-mine');
    await page.getByRole('tab', { name: /^To do/ }).evaluate((tab) => tab.scrollIntoView());
    await captureScreen(page, 'work-long-mine-list');
    await capturePath(page, '/clock', 'Clock out', 'work-long-clock');
    await capturePath(page, `/vehicles/${work.vehicle.id}/find`, '38 m', 'work-long-find');
    await capturePath(page, `/vehicles/${work.vehicle.id}/park`, /^Accurate/, 'work-long-park');
  });
});

test('offline with an unsent change', async ({ page, dealership }) => {
  const { vehicle, runningJob } = await createWork(dealership, {});
  await signIn(page, dealership.admin);
  await page.route(/\/(sync\/|events|auth\/|exports\/)/, (route) => route.abort());
  await selectTab(page, 'Clock');
  await pressButton(page, 'Clock in');
  await getText(page, /1 change/).waitFor();
  await captureScreen(page, 'work-offline-clock');
  await capturePath(page, '/jobs', /1 change/, 'work-offline-board');
  await capturePath(page, '/approvals', /1 change/, 'work-offline-approvals');
  await capturePath(page, '/inbox', /1 change/, 'work-offline-inbox');
  await capturePath(page, `/processes/${runningJob.processId}`, /1 change/, 'work-offline-process');
  await capturePath(page, '/holds', /1 change/, 'work-offline-holds');
  await capturePath(page, getJobPath(runningJob), /1 change/, 'work-offline-job');
  await setPosition(page);
  await capturePath(page, `/vehicles/${vehicle.id}/find`, /1 change/, 'work-offline-find');
  await capturePath(page, `/vehicles/${vehicle.id}/park`, /1 change/, 'work-offline-park');
  await page.goto('/');
  await pressButton(page, 'Show map');
  await getText(page, /1 change/).waitFor();
  await captureScreen(page, 'work-offline-lot');
  await page.goto('/settings/export');
  await pressButton(page, /^Timesheets/);
  await getText(page, /^Not exported/).waitFor();
  await captureScreen(page, 'work-offline-export');
});

test('a read-only workspace', async ({ page, server, dealership }) => {
  const { vehicle, runningJob } = await createWork(dealership, {});
  await endTrial(server, dealership);
  await setPosition(page);
  await signIn(page, dealership.admin);
  await capturePath(page, '/approvals', /read-only/, 'work-read-only-approvals');
  await capturePath(page, getJobPath(runningJob), /read-only/, 'work-read-only-job');
  await capturePath(page, `/vehicles/${vehicle.id}/find`, '38 m', 'work-read-only-find');
});

test('a process user without work', async ({ page, dealership }) => {
  await signIn(page, await dealership.addMember('process_user', { processes: ['Valet'] }));
  await capturePath(page, '/jobs', 'Nothing to do right now', 'work-empty-mine');
  await capturePath(page, '/inbox', /^New work/, 'work-empty-inbox');
  await capturePath(page, '/approvals', 'Not available for your role', 'work-role-approvals');
});

test('a process user without a process', async ({ page, dealership }) => {
  await signIn(page, await dealership.addMember('process_user'));
  await selectTab(page, 'My jobs');
  await captureScreen(page, 'work-empty-no-process');
});

test('a timesheet search without results', async ({ page, dealership }) => {
  for (let index = 1; index < 10; index++)
    await dealership.addMember('process_user', { displayName: `Technician ${index}` });
  await signIn(page, dealership.admin);
  await page.goto('/timesheets');
  await page.getByRole('textbox').fill('Zoe');
  await captureScreen(page, 'work-no-results-timesheets');
});
