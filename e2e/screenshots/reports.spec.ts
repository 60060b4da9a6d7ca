import { captureScreen, test } from '../support/screenshots';
import { getText, pressButton, selectTab, signIn } from '../support/steps';

async function selectReport(page, name, expectedText) {
  await page.getByRole('tablist').filter({ hasText: 'Speed' }).getByRole('tab', { name }).click();
  await getText(page, expectedText).waitFor();
}

async function captureSection(page, text, screenName) {
  await getText(page, text).evaluate((element) => element.scrollIntoView());
  await captureScreen(page, screenName);
}

test('report screens', async ({ page, signInToDemo }) => {
  await signInToDemo('manager');
  await selectTab(page, 'Reports');
  await getText(page, 'Where cars wait').waitFor();
  await captureScreen(page, 'reports-speed');
  await captureSection(page, 'What holds them up', 'reports-speed-sites');
  await selectReport(page, 'People', 'Hours per person');
  await captureScreen(page, 'reports-people');
  await selectReport(page, 'Jobs', 'Time per job type');
  await captureScreen(page, 'reports-jobs');
  await selectReport(page, 'Costs', 'Spend per process');
  await captureScreen(page, 'reports-costs');
  await captureSection(page, 'Sites side by side', 'reports-costs-vehicles');
  await selectReport(page, 'Speed', 'Where cars wait');
  await pressButton(page, /last 8 weeks/);
  await page.getByRole('radio', { name: 'Last 12 months' }).click();
  await captureScreen(page, 'reports-filter');
  await pressButton(page, 'Done');
  await captureScreen(page, 'reports-speed-year');
});

test('report states', async ({ page, context, signInToDemo }) => {
  await signInToDemo('manager');
  await selectTab(page, 'Reports');
  await getText(page, 'Where cars wait').waitFor();

  const pendingRoutes = [];
  await page.route('**/reports/people?*', (route) => pendingRoutes.push(route));
  await selectTab(page, 'People');
  await captureScreen(page, 'reports-state-loading');
  await pendingRoutes[0].fulfill({ status: 500, json: { code: 'internal_error' } });
  await captureScreen(page, 'reports-state-error');

  await context.setOffline(true);
  await selectReport(page, 'Costs', 'This report needs a connection');
  await captureScreen(page, 'reports-state-offline-unstored');
  await selectReport(page, 'Speed', /^Figures from/);
  await captureScreen(page, 'reports-state-offline');
});

test('empty report', async ({ page, dealership }) => {
  await signIn(page, dealership.admin);
  await selectTab(page, 'Reports');
  await getText(page, 'No cars finished in this period').waitFor();
  await captureScreen(page, 'reports-state-empty');
});

test('export screen', async ({ page, signInToDemo }) => {
  await signInToDemo('admin');
  await page.goto('/settings/export');
  await getText(page, 'Spreadsheets').waitFor();
  await captureScreen(page, 'reports-export');
  await captureSection(page, 'Your data', 'reports-export-records');
});
