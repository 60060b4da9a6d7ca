import { randomUUID } from 'node:crypto';
import { actions } from '@prepline/domain';
import { screen } from 'expo-router/testing-library';
import { getJobPath } from '@/lib/jobs/getJobPath';
import { createTestDealership } from '../support/createTestDealership';
import { press, renderApp } from '../support/renderApp';

let dealership, vehicle, dentJob;
beforeEach(() => {
  dealership = createTestDealership();
  vehicle = dealership.checkIn({ processes: ['Valet'] });
  dealership.addJob(vehicle.id, 'Bodyshop', { state: 'requested' });
  dentJob = dealership.addJob(vehicle.id, 'Bodyshop', { state: 'requested', title: 'Door dent', estimatePence: 6500 });
});

const renderApprovals = () => renderApp(dealership, { url: '/approvals' });
const listBodyshopJobs = () => dealership.getVehicle(vehicle.id).jobs.slice(1);
const setBudget = (budgetPence) => dealership.performAction(actions.updateVehicle(vehicle.id, { budgetPence }));

it('approves only the selected jobs', async () => {
  await renderApprovals();

  await press('checkbox', 'Door dent');
  await press('button', 'Approve 1 · £180.00');

  expect(listBodyshopJobs()).toMatchObject([{ state: 'approved' }, { state: 'requested' }]);
});

it('opens one job of several', async () => {
  await renderApprovals();

  await press('button', /^Door dent/);

  expect(screen).toHavePathname(getJobPath(dentJob));
});

it('rejects with a reason', async () => {
  await renderApprovals();

  await press('button', 'Reject 2');
  await press('radio', 'Not needed');
  await press('button', 'Reject 2 jobs');

  expect(listBodyshopJobs()).toMatchObject([{ rejectReason: 'Not needed' }, { rejectReason: 'Not needed' }]);
});

it('refuses a rejection without a reason', async () => {
  await renderApprovals();

  await press('button', 'Reject 2');
  await press('button', 'Reject 2 jobs');

  expect(screen.getByText('Choose or type a reason')).toBeOnTheScreen();
});

it('shows the running total against the budget', async () => {
  setBudget(25_000);
  await renderApprovals();

  expect(screen.getByText('£60.00 of the £250.00 budget approved')).toBeOnTheScreen();
  expect(screen.getByText('Approving makes it £305.00 · £55.00 over budget')).toBeOnTheScreen();
});

it('updates the forecast with the selection', async () => {
  setBudget(25_000);
  await renderApprovals();

  await press('checkbox', 'Door dent');

  expect(screen.getByText('Approving makes it £240.00 · £10.00 left')).toBeOnTheScreen();
});

it('states unpriced jobs in the forecast', async () => {
  dealership.addJob(vehicle.id, 'Bodyshop', { state: 'requested', estimatePence: undefined });
  await renderApprovals();

  expect(screen.getByText('Approving makes it £305.00 plus 1 unpriced')).toBeOnTheScreen();
});

it('opens a damage report that awaits checking', async () => {
  const { id: vehicleId } = dealership.checkIn({ registration: 'LM22HWP' });
  const itemId = randomUUID();
  dealership.performAction(actions.reportDamage(vehicleId, itemId, { source: 'manual', transcript: 'Door dent' }));
  await renderApprovals();

  await press('button', '1 damage report to check');

  expect(screen).toHavePathname(`/vehicles/${vehicleId}/damage/${itemId}`);
});

it('counts only the planned jobs that need approval as not requested', async () => {
  const { id: vehicleId } = dealership.checkIn({ registration: 'LM22HWP' });
  for (const processName of ['Bodyshop', 'Valet']) dealership.addJob(vehicleId, processName, { state: 'planned' });
  await renderApprovals();

  expect(screen.getByText('1 job not requested yet')).toBeOnTheScreen();
});

describe('an active process without open jobs', () => {
  const STALLED_LABEL = /^Bodyshop has no jobs to do/;
  let vehicleId;
  beforeEach(() => {
    vehicleId = dealership.checkIn({ registration: 'LM22HWP', processes: ['Bodyshop'] }).id;
  });

  function rejectOnlyJob() {
    const job = dealership.addJob(vehicleId, 'Bodyshop', { state: 'requested' });
    dealership.performAction(actions.rejectJob(job, 'Not needed'));
  }

  it('opens its vehicle when its only job was rejected', async () => {
    rejectOnlyJob();
    await renderApprovals();

    await press('button', STALLED_LABEL);

    expect(screen).toHavePathname(`/vehicles/${vehicleId}`);
  });

  it('is listed when another process is queued behind it', async () => {
    dealership.addJob(vehicleId, 'Valet', { state: 'requested' });
    await renderApprovals();

    expect(screen.getByText(STALLED_LABEL)).toBeOnTheScreen();
  });

  it('is not listed before its first job', async () => {
    await renderApprovals();
    expect(screen.queryByText(STALLED_LABEL)).toBeNull();
  });

  it('is not listed while its vehicle is on hold', async () => {
    rejectOnlyJob();
    dealership.performAction(actions.startHold(vehicleId, { reason: 'decision', note: null, chaseDate: null }));
    await renderApprovals();

    expect(screen.queryByText(STALLED_LABEL)).toBeNull();
  });
});

it('counts the vehicles to check on the tab while no job is requested', async () => {
  for (const job of listBodyshopJobs()) dealership.performAction(actions.approveJob(job));
  dealership.performAction(actions.reportDamage(vehicle.id, randomUUID(), { source: 'manual', transcript: 'Dent' }));
  await renderApp(dealership);

  expect(screen.getByRole('tab', { name: 'Approvals, 1 waiting' })).toBeOnTheScreen();
});
