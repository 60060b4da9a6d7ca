import { actions, findPriceEntry, routeRepair } from '@prepline/domain';
import { screen } from 'expo-router/testing-library';
import { createTestDealership } from '../support/createTestDealership';
import { fillField, press, renderApp } from '../support/renderApp';

let dealership;
beforeEach(() => {
  dealership = createTestDealership();
});

const getSettings = () => dealership.getState().settings;

describe('prices', () => {
  const getEntry = () => findPriceEntry(getSettings(), 'alloy refurb', 'minor');
  const deleteEntry = () => dealership.performAction(actions.deleteSetting('priceEntries', getEntry().id));

  async function openPrice() {
    await renderApp(dealership, { url: '/settings/prices' });
    await press('button', /^Alloy refurb, minor/);
  }

  it('stores the price in pence, with its minutes and panel count', async () => {
    await openPrice();

    await fillField('Price per panel', '£45.5');
    await fillField('Labour minutes', '50');
    await press('button', 'More panels');
    await press('button', 'Save');

    expect(getEntry()).toMatchObject({ amountPence: 4550, labourMinutes: 50, panelCount: 2 });
  });

  it('refuses an ambiguous amount', async () => {
    await openPrice();

    await fillField('Price per panel', '1,20');
    await press('button', 'Save');

    expect(screen.getByRole('alert')).toHaveTextContent('Enter an amount such as 45 or 1,200.50');
  });

  it('accepts a prefilled amount after a digit behind its comma is deleted', async () => {
    dealership.performAction(actions.updateSetting('priceEntries', getEntry().id, { amountPence: 120_000 }));
    await openPrice();

    await fillField('Price per panel', '1,20.00');
    await press('button', 'Save');

    expect(getEntry().amountPence).toBe(12_000);
  });

  it('removes the example mark from a price that is saved unchanged', async () => {
    await openPrice();

    await press('button', 'Save');

    expect(screen.getByLabelText('Alloy refurb, minor: £55.00 · 45m')).toBeOnTheScreen();
    expect(screen.getByText('29 prices are still examples')).toBeOnTheScreen();
  });

  it('counts a removed price as not set', async () => {
    await openPrice();

    await press('button', 'Remove price');
    await press('button', 'Remove price');

    expect(screen.getByText('1 price is not set')).toBeOnTheScreen();
  });

  it('edits the price of a standard job', async () => {
    await renderApp(dealership, { url: '/settings/prices' });
    await press('button', /^Standard jobs/);
    await press('button', /^Full valet/);

    await fillField('Price', '75');
    await press('button', 'Save');

    expect(getSettings().jobTemplates.find(({ title }) => title === 'Full valet').amountPence).toBe(7500);
  });

  it('sets a missing price', async () => {
    deleteEntry();
    await openPrice();

    await fillField('Price per panel', '1,200.00');
    await press('button', 'Save');

    expect(getEntry().amountPence).toBe(120_000);
  });
});

describe('repair types', () => {
  beforeEach(() => renderApp(dealership, { url: '/settings/repair-types' }));

  async function saveWithProcess(name) {
    await press('radio', name);
    await press('button', 'Save');
  }

  it('adds a repair type with its routing rule', async () => {
    await press('button', 'Add repair type');
    await fillField('Repair type', 'Wrap removal');
    await saveWithProcess('Valet');

    expect(routeRepair(getSettings(), 'wrap removal').process.name).toBe('Valet');
  });

  it('renames and reroutes a repair type in one save', async () => {
    await press('button', /^Scratch/);
    await fillField('Repair type', 'Polish');
    await saveWithProcess('Bodyshop');

    expect(routeRepair(getSettings(), 'polish').process.name).toBe('Bodyshop');
  });

  it('keeps the stored name when only the process changes', async () => {
    await press('button', /^Scratch/);
    await saveWithProcess('Bodyshop');

    expect(getSettings().repairTypes).toContainEqual(expect.objectContaining({ name: 'scratch' }));
  });

  it('warns of a repair type without a process', async () => {
    await press('button', /^Scratch/);
    await saveWithProcess('No process');

    expect(screen.getByText('1 repair type has no process')).toBeOnTheScreen();
  });
});

it('asks before closing a sheet whose save was refused', async () => {
  const { services } = await renderApp(dealership, { url: '/settings/prices' });
  const { replica } = services.sessionStore.getState().memberServices;
  jest.spyOn(replica, 'submit').mockResolvedValue({ ok: false, code: 'storage_failed' });
  await press('button', /^Alloy refurb, minor/);
  await fillField('Price per panel', '60');
  await press('button', 'Save');

  await press('button', 'Close');

  expect(screen.getByText('Keep editing')).toBeOnTheScreen();
});
