import { screen } from 'expo-router/testing-library';
import { createTestDealership } from '../support/createTestDealership';
import { fillField, press, renderApp } from '../support/renderApp';

let dealership;
beforeEach(async () => {
  dealership = createTestDealership();
  await renderApp(dealership, { url: '/settings/prep-plans' });
});

const findPlan = (name) => dealership.getState().settings.prepPlans.find((plan) => plan.name === name);

it('adds a plan with the chosen processes', async () => {
  await press('button', 'Add plan');
  await fillField('Plan name', 'Auction');
  await press('checkbox', 'MOT');
  await press('button', 'Save');

  expect(findPlan('Auction').processIds).toEqual([dealership.getProcessId('MOT')]);
});

it('refuses a plan without a process', async () => {
  await press('button', /^Trade/);
  await press('checkbox', 'Valet');
  await press('button', 'Save');

  expect(screen.getByRole('alert')).toHaveTextContent('Choose at least one');
});

it('deletes a plan after a confirmation', async () => {
  await press('button', /^Trade/);
  await press('button', 'Delete plan');
  await press('button', 'Delete plan');

  expect(findPlan('Trade')).toBeUndefined();
});

it('chooses the default plan', async () => {
  await press('button', /^Default plan/);
  await press('radio', 'Used retail');

  expect(dealership.getState().workspace.defaultPrepPlanId).toBe(findPlan('Used retail').id);
});
