import { buildCsv, buildStockRows } from '../../server/tests/support/stockFiles';
import { captureScreen, test } from '../support/screenshots';
import { getText, pressButton, selectTab, signIn } from '../support/steps';
import { chooseStockFile } from '../support/stockImport';

test('import screens', async ({ page, dealership }) => {
  async function captureState(name: string, text: string | RegExp) {
    await getText(page, text).waitFor();
    await captureScreen(page, `import-${name}`);
  }
  await dealership.checkIn({ registration: 'YK19AAB' });
  await signIn(page, dealership.admin);
  await page.goto('/import');
  await captureState('start', 'Bring in your stock list');

  await chooseStockFile(page, 'stock.pdf', '%PDF-1.7\n');
  await captureState('unreadable', /^PDF files cannot be imported/);
  await chooseStockFile(page, 'cars.csv', 'Car,Make\nAB12CDE,Ford');
  await captureState('unmapped', 'Choose the column that holds the registration');

  const invalidRow = ['LM21 PQR', 'U2001', 'Audi', 'A3', 'Black', '01/03/21', '66,400 km'];
  await chooseStockFile(page, 'Used stock January.csv', buildCsv([...buildStockRows(161), invalidRow]));
  await captureState('problems', 'Continue with 160 cars');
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
  await captureState('progress', '100 of 160 cars');
  await batchRoutes[1].abort();
  await captureState('interrupted', 'The import stopped');
  await pressButton(page, 'Carry on');
  await captureState('done', '160 cars imported');
});
