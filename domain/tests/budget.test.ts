import { beforeEach, expect, it } from 'vitest';
import { actions, forecastBudget, sumCommittedPence } from '../src';
import { createScenario } from './support/createScenario';

let scenario, vehicle, valetJob;
beforeEach(() => {
  scenario = createScenario();
  vehicle = scenario.checkIn({ processes: ['Valet'] });
  [valetJob] = vehicle.jobs;
});

const getCommittedPence = () => sumCommittedPence(scenario.getVehicle(vehicle));

it('counts an approved job at its estimate', () => {
  expect(getCommittedPence()).toBe(6000);
});

it.each([7500, 0])('counts an actual cost of %i pence in place of the estimate', (actualPence) => {
  scenario.performAction(scenario.manager, actions.editJob(valetJob, { actualPence }));

  expect(getCommittedPence()).toBe(actualPence);
});

it.each(['planned', 'requested'])('leaves out a %s job', (state) => {
  scenario.addJob(vehicle, 'Bodyshop', { state });

  expect(getCommittedPence()).toBe(6000);
});

it('leaves out a cancelled job', () => {
  scenario.performAction(scenario.manager, actions.cancelJob(valetJob));

  expect(getCommittedPence()).toBe(0);
});

it.each([
  [null, 0],
  [24_000, 0],
  [23_999, 1],
  [0, 24_000],
])('forecasts a budget of %s pence as %i over', (budgetPence, overBudgetPence) => {
  const selectedJob = scenario.addJob(vehicle, 'Bodyshop', { state: 'requested' });

  expect(forecastBudget({ ...scenario.getVehicle(vehicle), budgetPence }, [selectedJob])).toEqual({
    committedPence: 6000,
    projectedPence: 24_000,
    overBudgetPence,
  });
});

it('records who changed an actual cost', () => {
  scenario.performAction(scenario.manager, actions.editJob(valetJob, { actualPence: 7500 }));

  expect(scenario.getVehicle(vehicle).activityEvents.at(-1)).toMatchObject({
    type: 'actual_cost_changed',
    actorUid: scenario.manager.uid,
    details: { amountPence: 7500 },
  });
});

it('refuses an actual cost from a process user', () => {
  expect(scenario.attemptAction(scenario.valeter, actions.editJob(valetJob, { actualPence: 1 })).code).toBe(
    'forbidden',
  );
});
