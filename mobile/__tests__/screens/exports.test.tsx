import { screen } from 'expo-router/testing-library';
import { createTestDealership } from '../support/createTestDealership';
import { fillField, press, renderApp } from '../support/renderApp';

async function openExportScreen(role = 'admin') {
  const dealership = createTestDealership();
  const { services } = await renderApp(dealership, { url: '/settings/export', member: dealership.addMember(role) });
  return services.adapters.sharing;
}

it('downloads the timesheets of the chosen period', async () => {
  const sharing = await openExportScreen();
  await press('button', /^To:/);
  await fillField('To', '2025-03-31');

  await press('button', /^Timesheets/);

  expect(sharing.downloadFile).toHaveBeenCalledWith({
    url: 'http://localhost/exports/timesheets.csv?startDate=2025-03-31&endDate=2025-03-31',
    headers: { Authorization: expect.stringMatching(/^Bearer /) },
    fileName: 'prepline-timesheets-2025-03-31-to-2025-03-31.csv',
  });
});

it('shares the file after refreshing an expired token', async () => {
  const sharing = await openExportScreen();
  sharing.downloadFile.mockResolvedValueOnce({ ok: false, status: 401 });

  await press('button', /^All records/);

  expect(sharing.shareFile).toHaveBeenCalledWith(expect.anything(), 'application/json');
});

it('ignores a second press during a download', async () => {
  const sharing = await openExportScreen();
  sharing.downloadFile.mockReturnValue(new Promise(jest.fn()));

  await press('button', /^Timesheets/);
  await press('button', /^Timesheets/);

  expect(sharing.downloadFile).toHaveBeenCalledTimes(1);
});

it('explains a download that failed offline', async () => {
  const sharing = await openExportScreen();
  sharing.downloadFile.mockResolvedValue({ ok: false, status: 0 });

  await press('button', /^Vehicles with costs/);

  expect(screen.getByText('Not exported. No connection. Check your signal and try again.')).toBeOnTheScreen();
});

it('hides the workspace export from a manager', async () => {
  await openExportScreen('manager');

  expect(screen.getByText('Timesheets')).toBeOnTheScreen();
  expect(screen.queryByText('All records')).toBeNull();
});

it('is not available to a process user', async () => {
  await openExportScreen('process_user');

  expect(screen.getByRole('heading', { name: /not available/i })).toBeOnTheScreen();
});

it('exports the displayed week from Timesheets', async () => {
  jest.useFakeTimers({ now: new Date('2027-10-06T12:00:00Z') });
  const { services } = await renderApp(createTestDealership(), { url: '/timesheets' });

  await press('button', 'Export for payroll');

  expect(services.adapters.sharing.shareFile.mock.lastCall[0].name).toBe(
    'prepline-timesheets-2027-10-04-to-2027-10-10.csv',
  );
});

it('deletes cached exports on sign-out', async () => {
  const { services } = await renderApp(createTestDealership(), { url: '/settings' });

  await press('button', 'Sign out');

  expect(services.adapters.sharing.deleteCachedFiles).toHaveBeenCalled();
});
