import { beforeEach, expect, it } from 'vitest';
import { actions, addMs, sumWorkedMs } from '../src';
import { createScenario, START_TIME } from './support/createScenario';

let scenario, valeter, vehicle, job;
beforeEach(() => {
  scenario = createScenario();
  valeter = scenario.valeter;
  vehicle = scenario.checkIn({ processes: ['Valet'] });
  [job] = vehicle.jobs;
  scenario.performAction(valeter, actions.clockIn(scenario.siteId));
});

const getShift = () => [...scenario.getState().clockEntries.values()][0];
const getEntries = () => scenario.getVehicle(vehicle).timeEntries;

function runTimer(minuteCount) {
  scenario.performAction(valeter, actions.startJob(job));
  return scenario.advanceMinutes(minuteCount);
}

it('rejects a start when the member is not clocked in', () => {
  expect(scenario.attemptAction(scenario.secondValeter, actions.startJob(job))).toMatchObject({
    code: 'not_clocked_in',
  });
});

it('rejects a start when the open clock entry is older than 14 hours', () => {
  scenario.advanceMinutes(14 * 60 + 1);

  expect(scenario.attemptAction(valeter, actions.startJob(job))).toMatchObject({ code: 'not_clocked_in' });
});

it('rejects a start in a pending process', () => {
  const { jobs } = scenario.checkIn({ registration: 'YK71RTO', processes: ['Workshop', 'Valet'], mode: 'pending' });

  expect(scenario.attemptAction(valeter, actions.startJob(jobs[1]))).toMatchObject({ code: 'process_not_active' });
});

it('requests a planned job on start when no approval is required', () => {
  const plannedJob = scenario.addJob(vehicle, 'Valet');

  scenario.performAction(valeter, actions.startJob(plannedJob));

  expect(scenario.getJob(plannedJob)).toMatchObject({
    state: 'in_progress',
    requestedBy: valeter.uid,
    assigneeUid: valeter.uid,
  });
});

it('sums the entries of a job without its pauses', () => {
  runTimer(20);
  scenario.performAction(valeter, actions.pauseTimer());
  scenario.advanceMinutes(30);
  runTimer(5);

  expect(sumWorkedMs(getEntries(), scenario.getNow())).toBe(25 * 60_000);
});

it('pauses the running job when another starts', () => {
  const secondJob = scenario.addJob(vehicle, 'Valet');
  const now = runTimer(10);

  scenario.performAction(valeter, actions.startJob(secondJob));

  expect(getEntries()).toMatchObject([{ end: now }, { start: now, end: null }]);
});

it("closes every member's timer on completion", () => {
  scenario.performAction(scenario.secondValeter, actions.clockIn(scenario.siteId));
  scenario.performAction(scenario.secondValeter, actions.startJob(job));
  const now = runTimer(10);

  scenario.performAction(valeter, actions.completeJob(job));

  expect(getEntries()).toMatchObject([{ end: now }, { end: now }]);
});

it('pauses the running job on clock-out', () => {
  const now = runTimer(10);

  scenario.performAction(valeter, actions.clockOut(getShift().id));

  expect(getEntries()).toMatchObject([{ end: now }]);
});

it('never ends a timer before its start', () => {
  runTimer(10);

  scenario.performAction(valeter, actions.pauseTimer(job.id, addMs(START_TIME, -60_000)));

  expect(getEntries()).toMatchObject([{ end: START_TIME }]);
});

it('stores offline time on an archived vehicle without changing the job', () => {
  const now = scenario.advanceMinutes(30);
  scenario.performAction(scenario.manager, actions.archiveVehicle(vehicle.id));

  scenario.performAction(valeter, actions.startJob(job), START_TIME);

  expect(scenario.getVehicle(vehicle)).toMatchObject({
    status: 'archived',
    jobs: [{ state: 'approved' }],
    timeEntries: [{ start: START_TIME, end: now }],
  });
});

it('rejects a second clock-in with the id of the open entry', () => {
  expect(scenario.attemptAction(valeter, actions.clockIn(scenario.siteId))).toMatchObject({
    code: 'already_clocked_in',
    existingId: getShift().id,
  });
});

it('keeps a forgotten entry flagged after its owner gives a finish time', () => {
  scenario.advanceMinutes(72 * 60);

  scenario.performAction(valeter, actions.clockOut(getShift().id, '2027-01-04T16:00:00.000Z'));

  expect(getShift()).toMatchObject({ outAt: '2027-01-04T16:00:00.000Z', needsCorrection: true });
});

it('keeps the original values, author and reason of a correction', () => {
  scenario.advanceMinutes(72 * 60);

  scenario.performAction(
    scenario.manager,
    actions.correctClockEntry(getShift().id, {
      inAt: '2027-01-04T08:30:00Z',
      outAt: '2027-01-04T16:00:00Z',
      reason: 'Forgot',
    }),
  );

  expect(getShift().corrections).toMatchObject([
    { previousStart: START_TIME, previousEnd: null, correctedBy: scenario.manager.uid, reason: 'Forgot' },
  ]);
});

it('rejects a correction that ends before it starts', () => {
  const now = runTimer(10);

  const correction = actions.correctTimeEntry(getEntries()[0], { start: now, end: START_TIME, reason: 'Typo' });

  expect(scenario.attemptAction(scenario.manager, correction)).toMatchObject({ code: 'invalid_operation' });
});
