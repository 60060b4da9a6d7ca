import { actions, findPriceEntry } from '@prepline/domain';
import { createLongName } from '../support/createLongName';
import { captureScreen, test } from '../support/screenshots';
import { fillField, getButton, pressButton, signIn } from '../support/steps';

async function openSettings(page, dealership, path) {
  await signIn(page, dealership.admin);
  await page.goto(`/settings/${path}`);
  await getButton(page, /^Add /).waitFor();
}

test('process settings', async ({ page, dealership }) => {
  await dealership.checkIn({ processes: ['Workshop'] });
  await openSettings(page, dealership, 'processes');
  await captureScreen(page, 'workflow-processes');
  await pressButton(page, /^Workshop/);
  await captureScreen(page, 'workflow-process');
  await pressButton(page, /^Archive process/);
  await captureScreen(page, 'workflow-archive-blocked');
  await pressButton(page, 'Close');
  await pressButton(page, 'Back');
  await pressButton(page, /^MOT/);
  await pressButton(page, /^MOT test/);
  await captureScreen(page, 'workflow-standard-job');
  await pressButton(page, 'Close');
  await pressButton(page, /^Archive process/);
  await pressButton(page, 'Archive process');
  await pressButton(page, 'Reorder');
  await captureScreen(page, 'workflow-reorder');
  await pressButton(page, 'Add process');
  await captureScreen(page, 'workflow-add-process');
});

test('price and repair type settings', async ({ page, dealership }) => {
  const { settings } = await dealership.admin.getState();
  await dealership.admin.performAction(
    actions.deleteSetting('priceEntries', findPriceEntry(settings, 'deep clean', 'major').id),
  );
  await dealership.admin.performAction(
    actions.deleteSetting('routingRules', settings.routingRules.find((rule) => rule.repairType === 'dent removal').id),
  );
  await openSettings(page, dealership, 'prices');
  await pressButton(page, /^Alloy refurb, major/);
  await fillField(page, 'Price per panel', '1,200.00');
  await captureScreen(page, 'workflow-price');
  await pressButton(page, 'Save');
  await captureScreen(page, 'workflow-prices');
  await pressButton(page, /^Standard jobs/);
  await captureScreen(page, 'workflow-standard-prices');
  await page.goto('/settings/repair-types');
  await getButton(page, /^Scratch/).waitFor();
  await captureScreen(page, 'workflow-repair-types');
  await pressButton(page, /^Dent removal/);
  await captureScreen(page, 'workflow-repair-type');
});

test('prep plan settings', async ({ page, dealership }) => {
  await openSettings(page, dealership, 'prep-plans');
  await pressButton(page, /^Default plan/);
  await page.getByRole('radio', { name: 'Used retail' }).click();
  await captureScreen(page, 'workflow-prep-plans');
  await pressButton(page, /^Used retail/);
  await captureScreen(page, 'workflow-prep-plan');
});

test('empty settings lists', async ({ page, dealership }) => {
  const { settings } = await dealership.admin.getState();
  for (const collection of ['prepPlans', 'repairTypes'] as const)
    for (const { id } of settings[collection])
      await dealership.admin.performAction(actions.deleteSetting(collection, id));
  await signIn(page, dealership.admin);
  for (const path of ['prep-plans', 'repair-types', 'prices']) {
    await page.goto(`/settings/${path}`);
    await getButton(page, /^Add /).waitFor();
    await captureScreen(page, `workflow-${path}-empty`);
  }
});

test('settings with long names and large amounts', async ({ page, dealership }) => {
  const { settings } = await dealership.admin.getState();
  const processId = dealership.getProcessId('Workshop');
  const template = settings.jobTemplates.find((candidate) => candidate.processId === processId);
  const repairType = settings.repairTypes.find(({ name }) => name === 'alloy refurb');
  const rule = settings.routingRules.find((candidate) => candidate.repairType === repairType.name);
  const amountPence = 100_000_000;
  for (const action of [
    actions.updateSetting('processes', processId, { name: createLongName('Workshop') }),
    actions.updateSetting('jobTemplates', template.id, { title: createLongName('Service'), amountPence }),
    actions.updateSetting('prepPlans', settings.prepPlans[0].id, { name: createLongName('Approved used') }),
    actions.updateWorkspace({ defaultPrepPlanId: settings.prepPlans[0].id }),
    actions.updateSetting('priceEntries', findPriceEntry(settings, repairType.name, 'major').id, { amountPence }),
    actions.updateSetting('routingRules', rule.id, { processId }),
    actions.updateSetting('repairTypes', repairType.id, { name: createLongName('Alloy') }),
  ])
    await dealership.admin.performAction(action);

  await openSettings(page, dealership, 'processes');
  await captureScreen(page, 'workflow-long-processes');
  await pressButton(page, /^Workshop/);
  await captureScreen(page, 'workflow-long-process');
  await page.goto('/settings/prep-plans');
  await getButton(page, 'Add plan').waitFor();
  await captureScreen(page, 'workflow-long-prep-plans');
  await page.goto('/settings/repair-types');
  await pressButton(page, /^Alloy/);
  await captureScreen(page, 'workflow-long-repair-type');
  await page.goto('/settings/prices');
  await getButton(page, /^Alloy.*major/).waitFor();
  await captureScreen(page, 'workflow-long-prices');
  await pressButton(page, /^Alloy.*major/);
  await captureScreen(page, 'workflow-long-price');
});
