import { expect, test } from '../support/fixtures';
import { getText, selectTab, signIn } from '../support/steps';

test('pressing the selected tab scrolls its list to the top', async ({ page, dealership }) => {
  for (const number of [11, 12, 13, 14, 15, 16]) await dealership.checkIn({ registration: `AB${number}CDE` });
  await signIn(page, dealership.admin);
  const trialBanner = getText(page, /^Free trial/);
  await trialBanner.hover();
  await page.mouse.wheel(0, 1000);
  await expect(trialBanner).not.toBeInViewport();

  await selectTab(page, 'Vehicles');

  await expect(trialBanner).toBeInViewport();
});
