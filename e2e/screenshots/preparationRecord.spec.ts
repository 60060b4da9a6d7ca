import { fileURLToPath } from 'node:url';
import { createPreparedVehicle, openRecordSheet, shareRecord } from '../support/preparationRecord';
import { captureScreen, test } from '../support/screenshots';
import { getText, pressButton, signIn } from '../support/steps';
import { LONG_NAME } from '../support/vehicles';

const A4_VIEWPORT = { width: 794, height: 1123 };
const DOCUMENT_PATH = fileURLToPath(new URL('../../screenshots/light/record-document.png', import.meta.url));

test('preparation record', async ({ page, dealership }) => {
  await createPreparedVehicle(dealership);
  await page.route('**/thumbnail', (route) => route.abort());
  await signIn(page, dealership.admin);
  await openRecordSheet(page);
  await getText(page, '2 photos could not be fetched').waitFor();
  await captureScreen(page, 'record-offline');

  await page.unrouteAll();
  await pressButton(page, /^2 photos could not be fetched/);
  await page.getByRole('switch', { name: 'Include costs' }).click();
  await captureScreen(page, 'record-options');

  const recordPage = await shareRecord(page);
  await recordPage.setViewportSize(A4_VIEWPORT);
  await recordPage.screenshot({ path: DOCUMENT_PATH, fullPage: true });
});

test('preparation record without work or damage', async ({ page, dealership }) => {
  await dealership.checkIn({ make: 'Ford', model: LONG_NAME });
  await signIn(page, dealership.admin);
  await openRecordSheet(page);
  await captureScreen(page, 'record-empty');
});
