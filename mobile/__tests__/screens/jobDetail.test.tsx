import { randomUUID } from 'node:crypto';
import { actions } from '@prepline/domain';
import { screen } from 'expo-router/testing-library';
import { getJobPath } from '@/lib/jobs/getJobPath';
import { createTestDealership } from '../support/createTestDealership';
import { fillField, press, renderApp } from '../support/renderApp';

let dealership, vehicle, testJob, valetJob;
beforeEach(() => {
  dealership = createTestDealership();
  vehicle = dealership.checkIn({ processes: ['MOT', 'Valet'] });
  [testJob, valetJob] = vehicle.jobs;
});

const getJob = ({ id }) => dealership.getVehicle(vehicle.id).jobs.find((job) => job.id === id);
const renderJob = (job, member = dealership.admin) => renderApp(dealership, { member, url: getJobPath(job) });

async function chooseMenuItem(name) {
  await press('button', 'More actions');
  await press('button', name);
}

it('compares a recorded actual cost with the estimate', async () => {
  await renderJob(valetJob);

  await press('button', 'Record actual cost');
  await fillField('Actual cost', '75');
  await press('button', 'Save');

  expect(screen.getByText('£15.00 over')).toBeOnTheScreen();
});

it('clears an actual cost that is saved blank', async () => {
  dealership.performAction(actions.editJob(valetJob, { actualPence: 7500 }));
  await renderJob(valetJob);

  await press('button', /^Actual cost/);
  await fillField('Actual cost', '');
  await press('button', 'Save');

  expect(getJob(valetJob).actualPence).toBeNull();
});

it('offers a process user neither actual cost nor send back', async () => {
  dealership.performAction(actions.completeJob(valetJob));
  await renderJob(valetJob, dealership.addMember('process_user', { processes: ['Valet'] }));

  expect(screen.getByText('Completed')).toBeOnTheScreen();
  expect(screen.queryByText(/Record actual cost|Send back/)).toBeNull();
});

it('offers a repair job on the retest of a failed test', async () => {
  dealership.performAction(actions.completeJob(testJob, 'fail'));
  await renderJob(dealership.getVehicle(vehicle.id).jobs.find((job) => job.sourceJobId === testJob.id));

  await press('button', 'Add repair job');

  expect(screen.getByRole('heading', { name: 'Add repair job' })).toBeOnTheScreen();
});

describe('after a send back', () => {
  beforeEach(async () => {
    dealership.performAction(actions.completeJob(valetJob));
    await renderJob(valetJob);
    await press('button', 'Send back');
    await press('radio', 'Poor finish');
    await press('button', 'Send back');
  });

  it('shows the reason on the rework job', async () => {
    await press('button', /^Rework: Full valet/);

    expect(screen.getByText('Poor finish')).toBeOnTheScreen();
  });

  it('links the rework job to the original', async () => {
    await press('button', /^Rework: Full valet/);
    await press('button', /^Full valet/);

    expect(screen).toHavePathname(getJobPath(valetJob));
  });

  it('does not offer a second send back', () => {
    expect(screen.queryByLabelText('Send back')).toBeNull();
  });
});

it('asks pass or fail when a test is completed without a timer', async () => {
  await renderJob(testJob);

  await press('button', 'Complete');
  await press('button', 'Pass');

  expect(getJob(testJob).testResult).toBe('pass');
});

it('lets a manager complete a planned job that needs no approval', async () => {
  const job = dealership.addJob(vehicle.id, 'Valet', { state: 'planned' });
  await renderJob(job);

  await press('button', 'Complete');

  expect(getJob(job).state).toBe('completed');
});

it('does not offer a process user Complete before the job has started', async () => {
  await renderJob(valetJob, dealership.addMember('process_user', { processes: ['Valet'] }));

  expect(screen.getAllByLabelText(/^(Start|Complete)$/)).toEqual([screen.getByLabelText('Start')]);
});

it('lets a manager start the queued process that blocks a job', async () => {
  const job = dealership.addJob(vehicle.id, 'Workshop', { state: 'requested' });
  await renderJob(job);

  await press('button', 'Start Workshop now');

  expect(screen.getByLabelText('Start')).toBeEnabled();
});

it('opens the job form from the estimate', async () => {
  await renderJob(valetJob);

  await press('button', /^Estimate/);

  expect(screen.getByRole('heading', { name: 'Edit job' })).toBeOnTheScreen();
});

it('undoes a completion', async () => {
  dealership.performAction(actions.completeJob(valetJob));
  await renderJob(valetJob);

  await press('button', 'Undo completion');

  expect(getJob(valetJob).state).toBe('approved');
});

it('reopens a rejected job as planned', async () => {
  const job = dealership.addJob(vehicle.id, 'Bodyshop', { state: 'requested' });
  dealership.performAction(actions.rejectJob(job, 'Too expensive'));
  await renderJob(job);

  await press('button', 'Reopen');

  expect(getJob(job).state).toBe('planned');
});

it('cancels a job after a confirmation', async () => {
  await renderJob(valetJob);

  await chooseMenuItem('Cancel job');
  await press('button', 'Cancel job');

  expect(screen.getByText('Cancelled')).toBeOnTheScreen();
});

it('says why Start is disabled', async () => {
  const job = dealership.addJob(vehicle.id, 'Bodyshop', { state: 'requested' });
  await renderJob(job, dealership.addMember('process_user', { processes: ['Bodyshop'] }));

  expect(screen.getByLabelText('Start')).toBeDisabled();
  expect(screen.getByText('Waiting for approval')).toBeOnTheScreen();
});

it('opens Add damage for the job’s vehicle', async () => {
  await renderJob(valetJob);

  await press('button', 'Add damage');

  expect(screen).toHavePathname(`/vehicles/${vehicle.id}/damage/new`);
});

describe('routing review', () => {
  let job;
  beforeEach(async () => {
    job = { id: randomUUID(), vehicleId: vehicle.id };
    const damage = { source: 'manual', area: 'roof', damageType: 'tear', severity: 'minor', repairType: 'hood repair' };
    dealership.performAction(actions.reportDamage(vehicle.id, job.id, { ...damage, isConfirmed: true }));
    await renderJob(job);
  });

  it('is cleared by confirming the process', async () => {
    await press('button', 'Keep it here');

    expect(getJob(job)).toMatchObject({ needsRoutingReview: false, processId: dealership.getProcessId('Workshop') });
  });

  it('is cleared by moving the job', async () => {
    await press('button', 'Move it');
    await press('radio', 'Bodyshop');

    expect(getJob(job)).toMatchObject({ needsRoutingReview: false, processId: dealership.getProcessId('Bodyshop') });
  });
});

it('assigns a job from its Assigned to row', async () => {
  const { uid } = dealership.addMember('process_user', { processes: ['Valet'] });
  await renderJob(valetJob);

  await press('button', /^Assigned to/);
  await press('radio', /Vicky Shaw/);

  expect(getJob(valetJob).assigneeUid).toBe(uid);
});

it('names no requester for a job that needed no approval', async () => {
  await renderJob(valetJob);

  expect(screen.queryByText('Requested by')).toBeNull();
});
