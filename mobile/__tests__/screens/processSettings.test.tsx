import { actions, findProcess, listAvailableProcesses } from '@prepline/domain';
import { fireEvent, screen } from 'expo-router/testing-library';
import { ScrollView } from 'react-native';
import { createTestDealership } from '../support/createTestDealership';
import { advanceTime, fillField, press, renderApp } from '../support/renderApp';

// The mocked scroll view has no native tag, which Reanimated needs to observe its offset.
jest.spyOn(ScrollView.prototype, 'getScrollableNode').mockReturnValue(1);

let dealership;
beforeEach(() => {
  dealership = createTestDealership();
});

const getSettings = () => dealership.getState().settings;
const listProcessNames = () => listAvailableProcesses(getSettings()).map(({ name }) => name);
const renderProcessList = () => renderApp(dealership, { url: '/settings/processes' });
const renderProcess = (name) => renderApp(dealership, { url: `/settings/processes/${dealership.getProcessId(name)}` });

async function enableSwitch(label) {
  fireEvent(screen.getByLabelText(label), 'valueChange', true);
  await advanceTime();
}

it.each(['processes', 'processes/any', 'repair-types', 'prices', 'prep-plans'])(
  'refuses a manager /settings/%s',
  async (path) => {
    await renderApp(dealership, { member: dealership.addMember('manager'), url: `/settings/${path}` });

    expect(screen.getByText('Only admins can open this screen.')).toBeOnTheScreen();
  },
);

it('adds a process last, in the chosen colour', async () => {
  await renderProcessList();

  await press('button', 'Add process');
  await fillField('Process name', 'Photos');
  await press('radio', 'Red');
  await press('button', 'Save');

  expect(listAvailableProcesses(getSettings()).at(-1)).toMatchObject({ name: 'Photos', colour: '#dc2626' });
});

it('reports a duplicate process name beside the field', async () => {
  await renderProcess('MOT');

  await press('button', /^Name and colour/);
  await fillField('Process name', 'valet');
  await press('button', 'Save');

  expect(screen.getByRole('alert')).toHaveTextContent('There is already one with this name.');
});

it('reorders with the move buttons', async () => {
  await renderProcessList();

  await press('button', 'Reorder');
  await press('button', 'Move Valet up');

  expect(listProcessNames()).toEqual(['Workshop', 'MOT', 'Bodyshop', 'Valet', 'Smart repair']);
});

it.each([
  ['Needs approval', 'requiresApproval'],
  ['Wait for earlier processes', 'waitsForEarlierProcesses'],
])('saves the "%s" switch at once', async (label, field) => {
  await renderProcess('Valet');

  await enableSwitch(label);

  expect(findProcess(getSettings(), dealership.getProcessId('Valet'))[field]).toBe(true);
});

it('adds a standard job that asks pass or fail', async () => {
  await renderProcess('Workshop');

  await press('button', /^Add standard job/);
  await fillField('What needs doing', 'Brake test');
  await fillField('Price', '25');
  await enableSwitch('Asks pass or fail');
  await press('button', 'Save');

  expect(getSettings().jobTemplates.at(-1)).toMatchObject({
    title: 'Brake test',
    amountPence: 2500,
    asksTestResult: true,
  });
});

it('lists what must be moved before a process is archived', async () => {
  dealership.checkIn({ processes: ['Workshop'] });
  await renderProcess('Workshop');

  await press('button', /^Archive process/);

  expect(screen.getByText('1 open job')).toBeOnTheScreen();
  expect(screen.getByText('Part replacement, Tyre')).toBeOnTheScreen();
});

it('archives an unused process after a confirmation', async () => {
  await renderProcess('MOT');

  await press('button', /^Archive process/);
  await press('button', 'Archive process');

  expect(listProcessNames()).toEqual(['Workshop', 'Bodyshop', 'Smart repair', 'Valet']);
});

it('restores an archived process at the end of the order', async () => {
  dealership.performAction(actions.updateSetting('processes', dealership.getProcessId('MOT'), { archived: true }));
  await renderProcessList();

  await press('button', 'Restore MOT');

  expect(listProcessNames()).toEqual(['Workshop', 'Bodyshop', 'Smart repair', 'Valet', 'MOT']);
});
