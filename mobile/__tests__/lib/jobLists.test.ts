import { actions } from '@prepline/domain';
import { countRequestedJobs, sortVehicleJobs } from '@/lib/jobs/jobLists';
import { groupJobsByStage } from '@/lib/jobs/jobStages';
import { createScenario, START_TIME } from '../../../domain/tests/support/createScenario';

let scenario, vehicle;
beforeEach(() => {
  scenario = createScenario();
  vehicle = scenario.checkIn({ processes: ['MOT', 'Valet'], mode: 'pending' });
});

function listTitles(stage, { member = scenario.manager, doneSince = START_TIME } = {}) {
  const stages = groupJobsByStage([scenario.getVehicle(vehicle)], member, scenario.getState().settings, doneSince);
  return stages[stage].map(({ job }) => job.title);
}

const performAction = (action) => scenario.performAction(scenario.manager, action);

it('lists the job of an active process in To do', () => {
  expect(listTitles('toDo')).toEqual(['MOT test']);
});

it('lists the job of a queued process in Waiting', () => {
  expect(listTitles('waiting')).toEqual(['Full valet']);
});

it('moves the jobs of a held vehicle to Waiting', () => {
  performAction(actions.startHold(vehicle.id, { reason: 'parts', note: null, chaseDate: null }));

  expect(listTitles('waiting')).toEqual(['MOT test', 'Full valet']);
});

it('omits jobs outside the member’s processes', () => {
  expect(listTitles('toDo', { member: scenario.valeter })).toEqual([]);
});

it('omits the job that the member is timing', () => {
  performAction(actions.clockIn(scenario.siteId));
  performAction(actions.startJob(vehicle.jobs[0]));

  expect(listTitles('toDo')).toEqual([]);
});

it('lists a job that the member paused before more urgent ones', () => {
  const laterVehicle = scenario.checkIn({ registration: 'YK71RTO', processes: ['Valet'] });
  performAction(actions.clockIn(scenario.siteId));
  performAction(actions.startJob(laterVehicle.jobs[0]));
  performAction(actions.pauseTimer());
  const { vehicles, settings } = scenario.getState();

  const { toDo } = groupJobsByStage([...vehicles.values()], scenario.manager, settings, START_TIME);

  expect(toDo.map(({ job }) => job.title)).toEqual(['Full valet', 'MOT test']);
});

it('lists the latest completion first', () => {
  performAction(actions.completeJob(vehicle.jobs[0], 'pass'));
  scenario.advanceMinutes(5);
  performAction(actions.completeJob(vehicle.jobs[1]));

  expect(listTitles('done')).toEqual(['Full valet', 'MOT test']);
});

it('omits jobs completed before doneSince', () => {
  performAction(actions.completeJob(vehicle.jobs[0], 'pass'));

  expect(listTitles('done', { doneSince: scenario.advanceMinutes(1) })).toEqual([]);
});

it('sorts a vehicle’s open jobs before its closed ones', () => {
  performAction(actions.cancelJob(vehicle.jobs[0]));

  expect(sortVehicleJobs(scenario.getVehicle(vehicle).jobs, scenario.getState().settings)).toMatchObject([
    { title: 'Full valet' },
    { title: 'MOT test' },
  ]);
});

it('does not count a cancelled request', () => {
  scenario.addJob(vehicle, 'Bodyshop', { state: 'requested' });
  performAction(actions.cancelJob(scenario.addJob(vehicle, 'Bodyshop', { state: 'requested' })));

  expect(countRequestedJobs([scenario.getVehicle(vehicle)])).toBe(1);
});
