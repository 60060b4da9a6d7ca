import { randomUUID } from 'node:crypto';
import { actions } from '@prepline/domain';
import { fireEvent, screen, within } from 'expo-router/testing-library';
import { createTestDealership } from '../support/createTestDealership';
import { advanceTime, fillField, press, renderApp } from '../support/renderApp';
import { createReportRoutes, REPORT_FIXTURES } from '../support/reportFixtures';

async function openReports({ dealership = createTestDealership(), routes = createReportRoutes(), ...options } = {}) {
  return { routes, ...(await renderApp(dealership, { url: '/reports', routes, ...options })) };
}

describe('figures', () => {
  it('labels each chart bar with its average', async () => {
    await openReports();
    const chart = screen.getByRole('img', { name: /October/ });

    fireEvent(chart, 'layout', { nativeEvent: { layout: { width: 330 } } });
    await advanceTime();

    expect(within(chart).getByText('4.9')).toBeOnTheScreen();
  });

  it('describes the chart to screen readers', async () => {
    await openReports();

    expect(screen.getByLabelText('27 September: no cars. 4 October: 4.9 days. 11 October: 4.1 days')).toBeOnTheScreen();
  });

  it('subtracts held days from days to completion', async () => {
    await openReports();

    expect(screen.getByText('3.0')).toBeOnTheScreen();
  });

  it('names the target in the tile that measures it', async () => {
    await openReports();

    expect(screen.getByText('Within 5 days')).toBeOnTheScreen();
  });

  it('gives a process time below a day in hours', async () => {
    await openReports();

    expect(screen.getByText('9h 36m')).toBeOnTheScreen();
  });

  it('states how many flagged entries are excluded', async () => {
    await openReports();

    await press('tab', 'People');

    expect(screen.getByText('2 flagged entries left out')).toBeOnTheScreen();
  });

  it('appends the next page of a long member list', async () => {
    const members = Array.from({ length: 16 }, (_, index) => ({
      ...REPORT_FIXTURES.people.total,
      uid: randomUUID(),
      name: `Member ${index + 1}`,
    }));
    await openReports({ routes: createReportRoutes({ people: { members } }) });
    await press('tab', 'People');

    await press('button', 'Show 1 more');

    expect(screen.getByText('Member 16')).toBeOnTheScreen();
  });

  it('shows the labour time of a job type', async () => {
    await openReports();

    fireEvent.press(screen.getAllByRole('tab', { name: 'Jobs' })[0]);
    await advanceTime();

    expect(screen.getByText('Valet · 3 jobs · 1h 30m allowed · 1 not timed')).toBeOnTheScreen();
  });

  it('shows the variance and unpriced count of a process', async () => {
    await openReports();

    await press('tab', 'Costs');

    expect(screen.getByText('4 jobs · £15.00 over estimate · plus 1 unpriced')).toBeOnTheScreen();
  });

  it('opens a vehicle from its spend', async () => {
    const dealership = createTestDealership();
    const vehicleId = dealership.checkIn().id;
    const vehicles = [{ ...REPORT_FIXTURES.costs.vehicles[0], vehicleId }];
    await openReports({ dealership, routes: createReportRoutes({ costs: { vehicles } }) });
    await press('tab', 'Costs');

    await press('button', /AB12 CDE/);

    expect(screen).toHavePathname(`/vehicles/${vehicleId}`);
  });

  it('opens an archived vehicle from its spend', async () => {
    await openReports();
    await press('tab', 'Costs');

    await press('button', /AB12 CDE/);

    expect(screen).toHavePathname('/archive/archived');
  });
});

describe('filter', () => {
  it('requests a custom period', async () => {
    const { routes } = await openReports();
    await press('button', 'Leeds · last 8 weeks');

    await press('button', /^From:/);
    await fillField('From', '2026-03-01');
    await press('button', /^To:/);
    await fillField('To', '2026-03-31');

    expect(routes['GET /reports/speed'].mock.lastCall[0].query).toEqual({
      startDate: '2026-03-01',
      endDate: '2026-03-31',
    });
  });

  it('requests the selected site', async () => {
    const dealership = createTestDealership();
    const siteId = randomUUID();
    dealership.performAction(actions.createSetting('sites', siteId, { name: 'York', lat: null, lng: null }));
    const { routes } = await openReports({ dealership });
    await press('button', 'All sites · last 8 weeks');

    await press('button', 'Site: All sites');
    await press('radio', 'York');

    expect(routes['GET /reports/speed'].mock.lastCall[0].query.siteIds).toBe(siteId);
  });
});

describe('states', () => {
  it('sends no request for a process user', async () => {
    const dealership = createTestDealership();

    const { routes } = await openReports({ dealership, member: dealership.addMember('process_user') });

    expect(routes['GET /reports/speed']).not.toHaveBeenCalled();
  });

  it('explains an empty period', async () => {
    await openReports({ routes: createReportRoutes({ people: { members: [] } }) });

    await press('tab', 'People');

    expect(screen.getByText('No hours in this period')).toBeOnTheScreen();
  });

  it('retries after a server error', async () => {
    const { routes } = await openReports();
    routes['GET /reports/people'].mockReturnValueOnce({ status: 500, body: { code: 'internal_error' } });
    await press('tab', 'People');

    await press('button', 'Try again');

    expect(screen.getByText('Vicky Shaw')).toBeOnTheScreen();
  });

  it('shows the stored result with its age when offline on a later day', async () => {
    const { connection, returnToForeground } = await openReports();
    connection.isOnline = false;

    jest.setSystemTime(Date.now() + 48 * 3_600_000);
    await returnToForeground();

    expect(screen.getByText('Figures from 2 days ago')).toBeOnTheScreen();
  });

  it('explains that an unstored report needs a connection', async () => {
    const { connection } = await openReports();
    connection.isOnline = false;

    await press('tab', 'People');

    expect(screen.getByText('This report needs a connection')).toBeOnTheScreen();
  });

  it('loads the report after reconnection', async () => {
    const { connection, returnToForeground } = await openReports();
    connection.isOnline = false;
    await returnToForeground();
    await press('tab', 'People');

    connection.isOnline = true;
    await returnToForeground();

    expect(screen.getByText('Vicky Shaw')).toBeOnTheScreen();
  });

  it('shows a report that cannot be stored', async () => {
    const { services } = await openReports();
    jest.spyOn(services.adapters.keyValueStorage, 'multiSet').mockRejectedValue(new Error('disk is full'));

    await press('tab', 'People');

    expect(screen.getByText('Vicky Shaw')).toBeOnTheScreen();
  });
});
