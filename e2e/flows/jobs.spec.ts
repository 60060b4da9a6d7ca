import { actions } from '@prepline/domain';
import { expect, test } from '../support/fixtures';
import { fillField, getButton, getText, openVehicle, pressButton, selectTab, signIn } from '../support/steps';

test('the board shows who is working on what, and opens their job', async ({ page, dealership }) => {
  const vehicle = await dealership.checkIn({ processes: ['Valet'] });
  const valeter = await dealership.addMember('process_user', { processes: ['Valet'] });
  await signIn(page, dealership.admin);
  await selectTab(page, /^Jobs/);

  await valeter.performAction(actions.clockIn(dealership.siteId));
  await valeter.performAction(actions.startJob(vehicle.jobs[0]));

  await pressButton(page, /^Valet 1 car.*Vicky Shaw · AB12 CDE · Full valet/);
  await pressButton(page, /^Full valet/);
  await expect(page.getByRole('heading', { name: 'Full valet' })).toBeVisible();
});

test('one tap shows what is on hold, and why', async ({ page, dealership }) => {
  const vehicle = await dealership.checkIn({ processes: ['Workshop'] });
  await dealership.admin.performAction(
    actions.startHold(vehicle.id, { reason: 'parts', note: 'Wing mirror', chaseDate: null }),
  );
  await signIn(page, dealership.admin);

  await selectTab(page, /^Jobs/);

  await expect(getButton(page, /^AB12 CDE Parts · Wing mirror/)).toBeInViewport();
});

test('a job list has columns on a tablet', async ({ page, dealership }) => {
  await dealership.checkIn({ processes: ['MOT', 'Valet'] });
  await page.setViewportSize({ width: 1024, height: 768 });
  await signIn(page, dealership.admin);
  const getTop = async (name) => (await getButton(page, name).boundingBox())?.y;

  await selectTab(page, /^Jobs/);
  await selectTab(page, /^To do/);

  await expect
    .poll(async () => (await getTop(/^AB12 CDE.*MOT test/)) - (await getTop(/^AB12 CDE.*Full valet/)))
    .toBe(0);
});

test('the board has columns on a tablet', async ({ page, dealership }) => {
  await page.setViewportSize({ width: 1024, height: 768 });
  await signIn(page, dealership.admin);
  const getTop = async (name) => (await getButton(page, name).boundingBox()).y;

  await selectTab(page, /^Jobs/);

  await expect.poll(async () => (await getTop(/^Bodyshop/)) - (await getTop(/^Workshop/))).toBe(0);
});

test('an actual cost counts against the budget in Approvals', async ({ page, dealership }) => {
  const vehicle = await dealership.checkIn({ processes: ['Valet'] });
  await dealership.admin.performAction(actions.updateVehicle(vehicle.id, { budgetPence: 25_000 }));
  await dealership.addJob(vehicle.id, 'Bodyshop', { state: 'requested' });
  await signIn(page, dealership.admin);
  await openVehicle(page);

  await pressButton(page, /^Full valet/);
  await pressButton(page, 'Record actual cost');
  await fillField(page, 'Actual cost', '£95.5');
  await pressButton(page, 'Save');
  await pressButton(page, 'Back');
  await pressButton(page, 'Back');
  await selectTab(page, 'Approvals');

  await expect(getText(page, 'Approving makes it £275.50 · £25.50 over budget')).toBeVisible();
});

test('work that is sent back reaches the valeter with its reason', async ({ page, secondPage, dealership }) => {
  const vehicle = await dealership.checkIn({ processes: ['Valet'] });
  await dealership.admin.performAction(actions.completeJob(vehicle.jobs[0]));
  await signIn(secondPage, await dealership.addMember('process_user', { processes: ['Valet'] }));
  await signIn(page, dealership.admin);
  await openVehicle(page);

  await pressButton(page, /^Full valet/);
  await pressButton(page, 'Send back');
  await fillField(page, 'Reason', 'Smears on the windscreen');
  await pressButton(page, 'Send back');

  await selectTab(secondPage, 'My jobs');
  await pressButton(secondPage, /^AB12 CDE Rework: Full valet/);
  await expect(getText(secondPage, 'Smears on the windscreen')).toBeVisible();
});

test('a failed MOT keeps the car in MOT until its retest passes', async ({ page, dealership }) => {
  const vehicle = await dealership.checkIn({ processes: ['MOT', 'Valet'], mode: 'pending' });
  const getValetState = async () =>
    (await dealership.admin.getVehicle(vehicle.id)).processes.find(
      ({ processId }) => processId === dealership.getProcessId('Valet'),
    ).state;
  await signIn(page, await dealership.addMember('process_user', { processes: ['MOT'] }));
  await selectTab(page, 'My jobs');
  await pressButton(page, 'Start: MOT test');
  await pressButton(page, 'Clock in and start');

  await pressButton(page, 'Complete');
  await pressButton(page, 'Fail');
  await expect
    .poll(async () => (await dealership.admin.getVehicle(vehicle.id)).jobs.map((job) => job.title))
    .toContain('Retest: MOT test');
  expect(await getValetState()).toBe('pending');

  await pressButton(page, 'Start: Retest: MOT test');
  await pressButton(page, 'Complete');
  await pressButton(page, 'Pass');
  await expect.poll(getValetState).toBe('active');
});

test('two taps on the first Start, 200 ms apart, start one job', async ({ page, dealership }) => {
  await dealership.checkIn({ processes: ['Workshop', 'Valet'] });
  await dealership.admin.performAction(actions.clockIn(dealership.siteId));
  await signIn(page, dealership.admin);
  await selectTab(page, /^Jobs/);
  await selectTab(page, 'To do 2');
  await getButton(page, 'Start: Full valet').waitFor();

  await page.evaluate(async () => {
    const pressFirstStart = () => document.querySelector<HTMLElement>('[aria-label^="Start: "]').click();
    pressFirstStart();
    await new Promise((resolve) => setTimeout(resolve, 200));
    pressFirstStart();
  });

  await expect(getButton(page, 'Start: Full valet')).toBeEnabled();
  await expect.poll(async () => (await dealership.admin.pull()).vehicles[0].timeEntries).toHaveLength(1);
});
