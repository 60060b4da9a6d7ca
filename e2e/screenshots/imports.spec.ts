import { buildCsv, buildStockRows } from '../../server/tests/support/stockFiles';
import { captureScreen, test } from '../support/screenshots';
import { pressButton, selectTab, signIn } from '../support/steps';
import { chooseStockFile } from '../support/stockImport';
import { captureWithText, expireWorkspace, LONG_NAME } from '../support/vehicles';

test('import screens', async ({ page, context, dealership }) => {
  await dealership.checkIn({ registration: 'YK19AAB' });
  await signIn(page, dealership.admin);
  await page.goto('/import');
  await captureWithText(page, 'import-start', 'Bring in your stock list');

  await context.setOffline(true);
  await chooseStockFile(page, 'stock.csv', 'Reg\nAB12CDE');
  await captureWithText(page, 'import-offline', /^No connection/);
  await context.setOffline(false);
  await page.reload();
  await chooseStockFile(page, 'stock.pdf', '%PDF-1.7\n');
  await captureWithText(page, 'import-unreadable', /^PDF files cannot be imported/);
  await chooseStockFile(page, `${LONG_NAME}.csv`, 'Car,Make\nAB12CDE,Ford');
  await captureWithText(page, 'import-unmapped', 'Choose the column that holds the registration');

  const invalidRow = ['LM21 PQR', 'U2001', 'Audi', 'A3', 'Black', '01/03/21', '66,400 km'];
  await chooseStockFile(page, 'Used stock January.csv', buildCsv([...buildStockRows(161), invalidRow]));
  await captureWithText(page, 'import-problems', 'Continue with 160 cars');
  await selectTab(page, 'Cars');
  await captureScreen(page, 'import-cars');
  await selectTab(page, 'Columns');
  await captureScreen(page, 'import-columns');

  await pressButton(page, 'Continue with 160 cars');
  await page.getByRole('radio', { name: 'Used retail' }).click();
  await captureScreen(page, 'import-options');

  const batchRoutes = [];
  await page.route('**/imports/vehicles', async (route) => {
    if (batchRoutes.push(route) !== 2) await route.continue();
  });
  await pressButton(page, 'Import 160 cars');
  await captureWithText(page, 'import-progress', '100 of 160 cars');
  await batchRoutes[1].abort();
  await captureWithText(page, 'import-interrupted', 'The import stopped');
  await pressButton(page, 'Carry on');
  await captureWithText(page, 'import-done', '160 cars imported');
});

test('import in a read-only workspace', async ({ page, server, dealership }) => {
  await expireWorkspace(server, dealership);
  await signIn(page, dealership.admin);
  await page.goto('/import');
  await captureWithText(page, 'import-read-only', /trial has ended/);
});
