import { beforeEach, expect, it } from 'vitest';
import { actions, getDefaultAssignMode } from '../src';
import { createScenario } from './support/createScenario';

let scenario;
beforeEach(() => {
  scenario = createScenario();
});

it('starts only the lowest-order process of a queue', () => {
  const vehicle = scenario.checkIn({ processes: ['Valet', 'Workshop', 'MOT'], mode: 'pending' });

  expect(scenario.getProcessStates(vehicle)).toEqual({ Workshop: 'active', MOT: 'pending', Valet: 'pending' });
});

it('activates the next pending process when the last job completes', () => {
  const vehicle = scenario.checkIn({ processes: ['Workshop', 'MOT', 'Valet'], mode: 'pending' });

  scenario.performAction(scenario.manager, actions.completeJob(vehicle.jobs[0]));

  expect(scenario.getProcessStates(vehicle)).toEqual({ Workshop: 'done', MOT: 'active', Valet: 'pending' });
});

it('preselects Queue for one process added while another is active', () => {
  expect(getDefaultAssignMode(scenario.checkIn({ processes: ['Workshop'] }), 1)).toBe('pending');
});

it('activates every process that is started together', () => {
  expect(scenario.getProcessStates(scenario.checkIn({ processes: ['Valet', 'Bodyshop'] }))).toEqual({
    Bodyshop: 'active',
    Valet: 'active',
  });
});

it('creates and requests the standard jobs of an assigned process', () => {
  expect(scenario.checkIn({ processes: ['Valet'] }).jobs).toMatchObject([
    { title: 'Full valet', state: 'approved', estimatePence: 6000, labourMinutes: 90 },
  ]);
});

it('keeps a process that waits for earlier ones pending while one is unfinished', () => {
  scenario.performAction(
    scenario.admin,
    actions.updateSetting('processes', scenario.getProcessId('Valet'), { waitsForEarlierProcesses: true }),
  );
  const vehicle = scenario.checkIn({ processes: ['Workshop', 'Bodyshop'] });
  scenario.addJob(vehicle, 'Valet');

  scenario.performAction(scenario.manager, actions.completeJob(vehicle.jobs[0]));

  expect(scenario.getProcessStates(vehicle)).toEqual({ Workshop: 'done', Bodyshop: 'active', Valet: 'pending' });
});

it('lets a manager start any pending process', () => {
  const vehicle = scenario.checkIn({ processes: ['Workshop', 'MOT', 'Valet'], mode: 'pending' });

  scenario.performAction(scenario.manager, actions.startProcess(vehicle.id, scenario.getProcessId('Valet')));

  expect(scenario.getProcessStates(vehicle)).toEqual({ Workshop: 'active', MOT: 'pending', Valet: 'active' });
});

it('finishes a process when its last open job is cancelled after another completed', () => {
  const vehicle = scenario.checkIn({ processes: ['Valet'] });
  const extraJob = scenario.addJob(vehicle, 'Valet');
  scenario.performAction(scenario.manager, actions.completeJob(vehicle.jobs[0]));

  scenario.performAction(scenario.manager, actions.cancelJob(extraJob));

  expect(scenario.getProcessStates(vehicle)).toEqual({ Valet: 'done' });
});

it('keeps a process active when it has no completed and no open job', () => {
  const vehicle = scenario.checkIn({ processes: ['Valet'] });

  scenario.performAction(scenario.manager, actions.cancelJob(vehicle.jobs[0]));

  expect(scenario.getProcessStates(vehicle)).toEqual({ Valet: 'active' });
});

it('refuses to mark a process done while it has an open job', () => {
  const vehicle = scenario.checkIn({ processes: ['Valet'] });

  expect(
    scenario.attemptAction(scenario.manager, actions.markProcessDone(vehicle.id, scenario.getProcessId('Valet'))),
  ).toMatchObject({ code: 'process_in_use' });
});

it('adds new standard jobs when a finished process is repeated', () => {
  const vehicle = scenario.checkIn({ processes: ['Valet'] });
  scenario.performAction(scenario.manager, actions.completeJob(vehicle.jobs[0]));

  scenario.performAction(
    scenario.manager,
    actions.assignProcesses(vehicle.id, [scenario.getProcessId('Valet')], 'active'),
  );

  expect(scenario.getVehicle(vehicle)).toMatchObject({
    status: 'in_prep',
    jobs: [{ state: 'completed' }, { state: 'approved' }],
  });
});

it('starts the next process when the active one is removed', () => {
  const vehicle = scenario.checkIn({ processes: ['Workshop', 'Valet'], mode: 'pending' });

  scenario.performAction(scenario.manager, actions.unassignProcess(vehicle.id, scenario.getProcessId('Workshop')));

  expect(scenario.getProcessStates(vehicle)).toEqual({ Valet: 'active' });
});

it('returns the next process to pending when a completion is undone', () => {
  const vehicle = scenario.checkIn({ processes: ['Workshop', 'Valet'], mode: 'pending' });
  scenario.performAction(scenario.manager, actions.completeJob(vehicle.jobs[0]));

  scenario.performAction(scenario.manager, actions.undoCompletion(vehicle.jobs[0]));

  expect(scenario.getProcessStates(vehicle)).toEqual({ Workshop: 'active', Valet: 'pending' });
});

it('keeps the next process active after an undo when work has begun there', () => {
  const vehicle = scenario.checkIn({ processes: ['Workshop', 'Valet'], mode: 'pending' });
  scenario.performAction(scenario.manager, actions.completeJob(vehicle.jobs[0]));
  scenario.performAction(scenario.valeter, actions.clockIn(scenario.siteId));
  scenario.performAction(scenario.valeter, actions.startJob(vehicle.jobs[1]));

  scenario.performAction(scenario.manager, actions.undoCompletion(vehicle.jobs[0]));

  expect(scenario.getProcessStates(vehicle)).toEqual({ Workshop: 'active', Valet: 'active' });
});
