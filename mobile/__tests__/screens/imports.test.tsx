import { screen } from 'expo-router/testing-library';
import { createTestDealership } from '../support/createTestDealership';
import { press, renderApp } from '../support/renderApp';

const COLUMNS = [
  { header: 'Reg', field: 'registration' },
  { header: 'Odo', field: null },
];

function buildRows(rowCount) {
  return Array.from({ length: rowCount }, (_, index) => ({
    rowNumber: index + 2,
    status: 'new',
    vehicle: { registration: `AB${index}`, make: 'Ford', model: null, mileage: null },
  }));
}

async function renderImport({ rows = buildRows(2), ...options } = {}) {
  const dealership = createTestDealership();
  const handlePreview = jest.fn(() => ({ status: 200, body: { columns: COLUMNS, rows } }));
  const handleBatch = jest.fn(({ body }) => ({
    status: 200,
    body: { importedCount: body.vehicles.length, duplicateCount: 0 },
  }));
  const routes = { 'POST /imports/vehicles/preview': handlePreview, 'POST /imports/vehicles': handleBatch };
  return {
    dealership,
    handlePreview,
    handleBatch,
    ...(await renderApp(dealership, { url: '/import', routes, ...options })),
  };
}

async function importFile(preparation) {
  await press('button', 'Choose file');
  await press('button', /^Continue with/);
  if (preparation) await press('radio', preparation);
  await press('button', /^Import \d+ cars$/);
}

it('imports only the new rows, with the chosen site and prep plan', async () => {
  const [duplicateRow, ...newRows] = buildRows(3);
  const { dealership, handleBatch } = await renderImport({
    rows: [{ ...duplicateRow, status: 'duplicate' }, ...newRows],
  });

  await importFile(/^Trade/);

  expect(handleBatch.mock.lastCall[0].body).toMatchObject({
    siteId: dealership.siteId,
    prepPlanId: dealership.getState().settings.prepPlans.find((plan) => plan.name === 'Trade').id,
    isReady: false,
    vehicles: [{ registration: 'AB1' }, { registration: 'AB2' }],
  });
});

it.each([
  [1, 'Fix row 4, then import the file again.'],
  [12, 'Fix rows 4, 5, 6, 7, 8, 9, 10, 11, 12, 13 and 2 more, then import the file again.'],
])('names the %d invalid rows in the result', async (invalidCount, expected) => {
  const rows = buildRows(2 + invalidCount).map((row, index) => (index < 2 ? row : { ...row, status: 'invalid' }));
  await renderImport({ rows });

  await importFile(/^Trade/);

  expect(screen.getByText(expected)).toBeOnTheScreen();
});

it('shows each problem with its row', async () => {
  await renderImport({
    rows: [{ ...buildRows(1)[0], status: 'invalid', message: 'Mileage “lots” is not a mileage.' }],
  });
  await press('button', 'Choose file');

  expect(screen.getByText('Row 2')).toBeOnTheScreen();
  expect(screen.getByText('Mileage “lots” is not a mileage.')).toBeOnTheScreen();
});

it('previews again with a changed column mapping', async () => {
  const { handlePreview } = await renderImport();
  await press('button', 'Choose file');

  await press('tab', 'Columns');
  await press('button', /^Mileage/);
  await press('radio', 'Odo');

  expect(handlePreview.mock.lastCall[0].body.get('mapping')).toBe('{"registration":0,"mileage":1}');
});

it('asks what the cars need before importing', async () => {
  await renderImport();
  await importFile(null);
  expect(screen.getByText('Choose what these cars need')).toBeOnTheScreen();
});

it('resumes at the batch that failed', async () => {
  const { handleBatch } = await renderImport({ rows: buildRows(250) });
  handleBatch.mockImplementationOnce(handleBatch.getMockImplementation()).mockReturnValueOnce('offline');
  await importFile(/^Already ready/);
  expect(screen.getByText('100 of 250 cars')).toBeOnTheScreen();

  await press('button', 'Carry on');

  expect(handleBatch.mock.calls.map(([{ body }]) => body.vehicles[0].registration)).toEqual([
    'AB0',
    'AB100',
    'AB100',
    'AB200',
  ]);
  expect(screen.getByText('250 cars imported')).toBeOnTheScreen();
});

it('says that reading a file needs a connection', async () => {
  (await renderImport()).connection.isOnline = false;
  await press('button', 'Choose file');
  expect(screen.getByText('No connection. Check your signal and try again.')).toBeOnTheScreen();
});

it('reads the same file again when the connection returns', async () => {
  const { connection } = await renderImport();
  connection.isOnline = false;
  await press('button', 'Choose file');
  connection.isOnline = true;

  await press('button', 'Try again');

  expect(screen.getByRole('button', { name: 'Continue with 2 cars' })).toBeOnTheScreen();
});

it('refuses an oversized file without uploading it', async () => {
  const { handlePreview } = await renderImport({
    adapters: { pickDocument: async () => ({ name: 'stock.csv', sizeBytes: 6e6 }) },
  });
  await press('button', 'Choose file');

  expect(screen.getByText(/5 MB or less/)).toBeOnTheScreen();
  expect(handlePreview).not.toHaveBeenCalled();
});

it('stays on the first step when picking is cancelled', async () => {
  await renderImport({ adapters: { pickDocument: async () => null } });
  await press('button', 'Choose file');
  expect(screen.getByText('Bring in your stock list')).toBeOnTheScreen();
});

it('is not available to a process user', async () => {
  const dealership = createTestDealership();
  await renderApp(dealership, { member: dealership.addMember('process_user'), url: '/import' });
  expect(screen.getByRole('heading', { name: /not available/i })).toBeOnTheScreen();
});
