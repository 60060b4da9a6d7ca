import { readFile } from 'node:fs/promises';
import { actions } from '@prepline/domain';
import { expect, test } from '../support/fixtures';
import { getButton, getText, pressButton, selectTab, signIn } from '../support/steps';

test.beforeEach(async ({ page, dealership }) => {
  const { jobs } = await dealership.checkIn({ processes: ['Valet'] });
  await dealership.admin.performAction(actions.completeJob(jobs[0]));
  await dealership.admin.performAction(actions.editJob(jobs[0], { actualPence: 7500 }));
  await signIn(page, dealership.admin);
});

async function openCostsReport(page) {
  await selectTab(page, 'Reports');
  await selectTab(page, 'Costs');
  await getText(page, 'Average spend per car').waitFor();
}

async function downloadExport(page, buttonName) {
  const [download] = await Promise.all([page.waitForEvent('download'), pressButton(page, buttonName)]);
  return readFile(await download.path(), 'utf8');
}

test('the costs report compares a completed job with its estimate', async ({ page }) => {
  await openCostsReport(page);

  await expect(getButton(page, /^AB12 CDE/)).toContainText('£75.001 job · £15.00 over estimate');
});

test('a cold start without the API shows the stored report with its age', async ({ page }) => {
  await openCostsReport(page);

  await page.route(/\/(sync\/|events|auth\/|reports\/)/, (route) => route.abort());
  await page.reload();
  await openCostsReport(page);

  await expect(getText(page, 'They will update when you are back online.')).toBeVisible();
  await expect(getText(page, /^Figures from (just now|\dm ago)$/)).toBeVisible();
});

test('a report downloads as CSV with a byte-order mark and CRLF line endings', async ({ page }) => {
  await openCostsReport(page);

  const csv = await downloadExport(page, 'Export spreadsheet');

  expect(csv).toMatch(/^\uFEFFGroup,Name,.*\r\nTotal,,1,1,75\.00,0,1,60\.00,75\.00\r\n/);
});

test('an admin exports all records after the trial', async ({ page, server, dealership }) => {
  await server.executeSql(`UPDATE workspaces SET trial_ends_at = now() - interval '30 days' WHERE workspace_id = $1`, [
    dealership.workspaceId,
  ]);
  await page.goto('/settings/export');

  const json = await downloadExport(page, /^All records/);

  expect(JSON.parse(json)).toMatchObject({ workspace: { status: 'expired' }, vehicles: [{ registration: 'AB12CDE' }] });
});
