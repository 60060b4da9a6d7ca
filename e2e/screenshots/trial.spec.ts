import { openSettingsRow, runOperatorCommand } from '../support/accountSteps';
import { captureScreen, test } from '../support/screenshots';
import { getButton, getText, pressButton, signIn } from '../support/steps';

const TWO_DAYS_MS = 2 * 86_400_000;

test('trial screens', async ({ page, server, dealership }) => {
  const { workspaceId, admin } = dealership;
  await dealership.checkIn({ processes: ['Valet'] });
  await signIn(page, admin);
  await openSettingsRow(page, /^Trial status/);
  await captureScreen(page, 'trial-running');

  await runOperatorCommand(server, 'set-trial-end', workspaceId, new Date(Date.now() + TWO_DAYS_MS).toISOString());
  await page.goto('/');
  await getButton(page, /^Free trial: 2 days left/).waitFor();
  await captureScreen(page, 'trial-ending-banner');

  await runOperatorCommand(server, 'set-trial-end', workspaceId, new Date().toISOString());
  await getButton(page, /^Your trial has ended/).waitFor();
  await captureScreen(page, 'trial-read-only-banner');
  await pressButton(page, /^Your trial has ended/);
  await captureScreen(page, 'trial-ended');

  await runOperatorCommand(server, 'activate', workspaceId);
  await getText(page, 'Full access').waitFor();
  await captureScreen(page, 'trial-activated');
});

test('read-only settings', async ({ page, server, dealership }) => {
  await runOperatorCommand(server, 'set-trial-end', dealership.workspaceId, '2020-01-01');
  await signIn(page, dealership.admin);
  await openSettingsRow(page, /^Team/);
  await captureScreen(page, 'trial-read-only-team');
  await pressButton(page, 'Back');
  await pressButton(page, /^Dealership details/);
  await captureScreen(page, 'trial-read-only-form');
  await pressButton(page, 'Back');
  await pressButton(page, /^Processes/);
  await captureScreen(page, 'trial-read-only-processes');
  await pressButton(page, /^MOT/);
  await pressButton(page, /^MOT test/);
  await captureScreen(page, 'trial-read-only-sheet');
});

test('read-only and offline for a process user', async ({ page, server, dealership }) => {
  await dealership.checkIn({ processes: ['Valet'] });
  await signIn(page, await dealership.addMember('process_user', { processes: ['Valet'] }));
  await runOperatorCommand(server, 'set-trial-end', dealership.workspaceId, '2020-01-01');
  await getText(page, 'Ask your admin how to continue.').waitFor();
  await page.route(/\/(sync\/|events)/, (route) => route.abort());
  await page.reload();
  await getButton(page, /^Offline/).waitFor();
  await captureScreen(page, 'trial-read-only-process-user');
});
