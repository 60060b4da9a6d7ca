import { buildSignUpInput } from '../../server/tests/support/createDealership';
import { buildStockRows, buildXlsx } from '../../server/tests/support/stockFiles';
import { expect, test } from '../support/fixtures';
import { fillField, getText, pressButton, signIn } from '../support/steps';
import { chooseStockFile } from '../support/stockImport';

test('a new admin goes from sign-up to 70 imported cars', async ({ page }) => {
  const { email, password } = buildSignUpInput();
  await page.goto('/');
  await pressButton(page, 'Create a workspace');
  const answers = {
    'Dealership name': 'North Motors',
    'First site': 'Leeds',
    'Your name': 'Olivia Hart',
    Email: email,
    Password: password,
  };
  for (const [label, text] of Object.entries(answers)) await fillField(page, label, text);
  await pressButton(page, 'Create workspace');

  await page
    .getByRole('button', { name: /^Import/ })
    .first()
    .click();
  await chooseStockFile(page, 'stock.xlsx', buildXlsx([['North Motors stock'], ...buildStockRows(70), ['Total', 70]]));
  await pressButton(page, 'Continue with 70 cars');
  await page.getByRole('radio', { name: 'Used retail' }).click();
  await pressButton(page, 'Import 70 cars');
  await expect(getText(page, '70 cars imported')).toBeVisible();
  await pressButton(page, 'View vehicles');

  await expect(page.getByRole('checkbox', { name: 'In prep: 70' })).toBeVisible();
});

test('a manager maps a registration column that was not recognised', async ({ page, dealership }) => {
  await signIn(page, await dealership.addMember('manager'));
  await page.goto('/import');
  await chooseStockFile(page, 'stock.csv', 'Car;Make\nab12 cde;Ford');

  await pressButton(page, /^Registration/);
  await page.getByRole('radio', { name: 'Car' }).click();
  await pressButton(page, 'Continue with 1 car');
  await page.getByRole('radio', { name: 'Already ready' }).click();
  await pressButton(page, 'Import 1 car');

  await expect
    .poll(async () => (await dealership.admin.pull()).vehicles)
    .toMatchObject([{ registration: 'AB12CDE', status: 'ready', make: 'Ford', year: 2019 }]);
});
