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

  scenario.perform(scenario.manager, actions.completeJob(vehicle.jobs[0]));

  expect(scenario.getProcessStates(vehicle)).toEqual({ Workshop: 'done', MOT: 'active', Valet: 'pending' });
});

it('preselects Queue for one process added while another is active', () => {
  expect(getDefaultAssignMode(scenario.checkIn({ processes: ['Workshop'] }), 1)).toBe('pending');
});
