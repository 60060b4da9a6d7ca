import { actions, findProcess } from '@prepline/domain';
import { listHeldVehicles, summariseProcess } from '@/lib/jobs/jobBoard';
import { createScenario } from '../../../domain/tests/support/createScenario';

let scenario;
beforeEach(() => {
  scenario = createScenario();
});

const listVehicles = () => [...scenario.getState().vehicles.values()];
const getSummary = (name) =>
  summariseProcess(findProcess(scenario.getState().settings, scenario.getProcessId(name)), listVehicles());

it('separates active vehicles from queued ones and omits finished ones', () => {
  scenario.checkIn({ registration: 'ACTIVE', processes: ['Valet'] });
  scenario.checkIn({ registration: 'QUEUED', processes: ['MOT', 'Valet'], mode: 'pending' });
  scenario.performAction(scenario.manager, actions.completeJob(scenario.checkIn({ processes: ['Valet'] }).jobs[0]));

  expect(getSummary('Valet').queues).toMatchObject({
    active: [{ registration: 'ACTIVE' }],
    pending: [{ registration: 'QUEUED' }],
  });
});

it('finds the oldest vehicle by process start, not by check-in', () => {
  const firstVehicle = scenario.checkIn({ processes: ['Workshop', 'Valet'], mode: 'pending' });
  scenario.advanceMinutes(10);
  scenario.checkIn({ registration: 'OLDEST', processes: ['Valet'] });
  scenario.advanceMinutes(10);
  scenario.performAction(scenario.manager, actions.completeJob(firstVehicle.jobs[0]));

  expect(getSummary('Valet').oldest.vehicle.registration).toBe('OLDEST');
});

it('lists each member who is timing one job', () => {
  const [job] = scenario.checkIn({ processes: ['Valet'] }).jobs;
  for (const member of [scenario.valeter, scenario.secondValeter]) {
    scenario.performAction(member, actions.clockIn(scenario.siteId));
    scenario.performAction(member, actions.startJob(job));
  }

  expect(getSummary('Valet').timers).toMatchObject([
    { uid: scenario.valeter.uid },
    { uid: scenario.secondValeter.uid },
  ]);
});

it('counts only the process’s own requests', () => {
  const vehicle = scenario.checkIn();
  scenario.addJob(vehicle, 'Bodyshop', { state: 'requested' });
  scenario.addJob(vehicle, 'Smart repair', { state: 'requested' });

  expect(getSummary('Bodyshop').requestedCount).toBe(1);
});

it('orders holds by chase date, undated ones last', () => {
  [null, '2027-01-09', '2027-01-05'].forEach((chaseDate, index) => {
    const { id } = scenario.checkIn({ registration: `CAR${index}` });
    scenario.performAction(scenario.manager, actions.startHold(id, { reason: 'parts', note: null, chaseDate }));
  });

  expect(listHeldVehicles(listVehicles()).map(({ hold }) => hold.chaseDate)).toEqual([
    '2027-01-05',
    '2027-01-09',
    null,
  ]);
});
