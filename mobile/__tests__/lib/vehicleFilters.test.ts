import { actions } from '@prepline/domain';
import { createVehicleIndex } from '@/lib/vehicles/createVehicleIndex';
import { filterVehicles, NO_FILTERS, sortVehicles } from '@/lib/vehicles/vehicleFilters';
import { createScenario } from '../../../domain/tests/support/createScenario';

const TODAY = '2027-01-09';

let scenario, listIndexedVehicles, heldVehicle;
const listEntries = () => listIndexedVehicles(scenario.getState().vehicles);
const listRegistrations = (entries) => entries.map(({ vehicle }) => vehicle.registration);
const filterRegistrations = (filters) =>
  listRegistrations(filterVehicles(listEntries(), { ...NO_FILTERS, ...filters }, TODAY));

beforeEach(() => {
  scenario = createScenario();
  listIndexedVehicles = createVehicleIndex(scenario.getState().workspace);
  heldVehicle = scenario.checkIn({ make: 'FORD', model: 'FOCUS', stockNo: 'U10482', processes: ['Workshop'] });
  scenario.performAction(scenario.admin, actions.startHold(heldVehicle.id, { reason: 'parts' }));
  scenario.advanceMinutes(1);
  scenario.checkIn({ registration: 'YK71RTO', isSold: true, dueDate: TODAY, processes: ['Valet'] });
  scenario.advanceMinutes(1);
  const readyVehicle = scenario.checkIn({ registration: 'LM22HWP', processes: ['Valet'] });
  scenario.performAction(scenario.admin, actions.completeJob(readyVehicle.jobs[0]));
});

describe('filterVehicles', () => {
  it.each([
    ['12 cd', ['AB12CDE']],
    ['yk7i rt0', ['YK71RTO']],
    ['u104', ['AB12CDE']],
    ['ford focus', ['AB12CDE']],
    ['CDEU1', []],
  ])('searches for "%s"', (searchText, expected) => {
    expect(filterRegistrations({ searchText })).toEqual(expected);
  });

  it.each([
    ['leaving_today', ['YK71RTO']],
    ['sold', ['YK71RTO']],
    ['on_hold', ['AB12CDE']],
    ['overdue', ['AB12CDE']],
    ['ready', ['LM22HWP']],
  ])('filters by status %s', (status, expected) => {
    expect(filterRegistrations({ status })).toEqual(expected);
  });

  it('matches a process only until it is done', () => {
    expect(filterRegistrations({ processId: scenario.getProcessId('Valet') })).toEqual(['YK71RTO']);
  });
});

it.each([
  ['urgency', ['YK71RTO', 'AB12CDE', 'LM22HWP']],
  ['newest', ['LM22HWP', 'YK71RTO', 'AB12CDE']],
  ['registration', ['AB12CDE', 'LM22HWP', 'YK71RTO']],
])('sorts by %s', (order, expected) => {
  expect(listRegistrations(sortVehicles(listEntries(), order))).toEqual(expected);
});

describe('createVehicleIndex', () => {
  it('returns the same array for an unchanged map', () => {
    expect(listEntries()).toBe(listEntries());
  });

  it('reuses the entry of an unchanged vehicle', () => {
    const [soldEntry] = listEntries();

    scenario.performAction(scenario.admin, actions.takeKeys(heldVehicle.id));

    expect(listEntries()[0]).toBe(soldEntry);
  });

  it('reorders a vehicle whose priority changes', () => {
    listEntries();

    scenario.performAction(scenario.admin, actions.updateVehicle(heldVehicle.id, { isSold: true }));

    expect(listRegistrations(listEntries())).toEqual(['AB12CDE', 'YK71RTO', 'LM22HWP']);
  });

  it('removes an archived vehicle', () => {
    listEntries();

    scenario.performAction(scenario.admin, actions.archiveVehicle(heldVehicle.id));

    expect(listRegistrations(listEntries())).toEqual(['YK71RTO', 'LM22HWP']);
  });
});
