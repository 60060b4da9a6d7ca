import { captureScreen, test } from '../support/screenshots';
import { fillField, getText, pressButton } from '../support/steps';

test('vehicle screens', async ({ page, signInToDemo }) => {
  await signInToDemo('manager');
  await captureScreen(page, 'vehicles');
  await pressButton(page, /Sold · due today/);
  await captureScreen(page, 'vehicles-detail');
  await pressButton(page, 'More actions');
  await pressButton(page, 'Assign processes');
  await captureScreen(page, 'vehicles-assign');
  await pressButton(page, 'Close');
  await pressButton(page, 'Back');
  await pressButton(page, 'Check in');
  await fillField(page, 'Registration', 'AB12 CDE');
  await getText(page, '2019 Ford Focus').waitFor();
  await captureScreen(page, 'vehicles-check-in');
});
