import { openSettingsRow, runOperatorCommand } from '../support/accountSteps';
import { captureScreen, test } from '../support/screenshots';
import { fillField, getButton, getText, pressButton, signIn } from '../support/steps';

const TWO_DAYS_MS = 2 * 86_400_000;

test('team and invite screens', async ({ page, context, signInToDemo }) => {
  await signInToDemo('admin');
  await openSettingsRow(page, /^Team/);
  await pressButton(page, 'Invite someone');
  await pressButton(page, 'Send invite');
  await captureScreen(page, 'team-invite-errors');
  await fillField(page, 'Email', 'sam.cole@northmotors.example');
  await page.getByRole('checkbox', { name: 'Valet' }).click();
  await captureScreen(page, 'team-invite');
  await pressButton(page, 'Send invite');
  await getText(page, /^Sent/).waitFor();
  await captureScreen(page, 'team-list');
  await pressButton(page, /^sam\.cole/);
  await captureScreen(page, 'team-invite-menu');
  await pressButton(page, /^Revoke invite/);
  await fillField(page, 'Search the team', 'Zoe');
  await captureScreen(page, 'team-no-results');
  await context.setOffline(true);
  await pressButton(page, 'Clear search');
  await getText(page, 'Could not load invites').waitFor();
  await captureScreen(page, 'team-offline');

  // Staying offline keeps the deactivation out of the shared demo dealership.
  await pressButton(page, /^Ben Okafor/);
  await captureScreen(page, 'team-member');
  await pressButton(page, /^Deactivate/);
  await captureScreen(page, 'team-member-confirmation');
  await pressButton(page, 'Deactivate');
  await captureScreen(page, 'team-member-deactivated');
});

test('invite statuses', async ({ page, dealership }) => {
  const invites = ['queued', 'failed', 'expired'].map((status) => ({
    id: status,
    email: `${status}@northmotors.example`,
    role: 'manager',
    siteIds: [],
    processIds: [],
    status,
    expiresAt: null,
  }));
  await page.route('**/invites', (route) => route.fulfill({ json: { invites } }));
  await signIn(page, dealership.admin);
  await openSettingsRow(page, /^Team/);
  await getText(page, 'Expired').waitFor();
  await captureScreen(page, 'team-invite-statuses');
});

test('dealership screens', async ({ page, signInToDemo }) => {
  await signInToDemo('admin');
  await pressButton(page, 'Settings');
  await captureScreen(page, 'dealership-settings-admin');
  await pressButton(page, /^Dealership details/);
  await captureScreen(page, 'dealership-details');
  await pressButton(page, /^Time zone/);
  await captureScreen(page, 'dealership-time-zone');
  await pressButton(page, 'Close');
  await pressButton(page, 'Back');
  await pressButton(page, /^Sites/);
  await captureScreen(page, 'dealership-sites');
  await pressButton(page, /^Leeds/);
  await captureScreen(page, 'dealership-site');
  await pressButton(page, 'Back');
  await pressButton(page, 'Add site');
  await captureScreen(page, 'dealership-site-new');
});

test('account screens', async ({ page, signInToDemo }) => {
  await signInToDemo('bodyTechnician');
  await pressButton(page, 'Settings');
  await captureScreen(page, 'account-settings-process-user');
  await pressButton(page, /^Ben Okafor/);
  await captureScreen(page, 'account-home');
  await pressButton(page, 'Change name');
  await captureScreen(page, 'account-name');
  await pressButton(page, 'Close');
  await pressButton(page, 'Change password');
  await captureScreen(page, 'account-password');
  await pressButton(page, 'Back');
  await pressButton(page, 'Delete account');
  await fillField(page, 'Your password', 'wrong-password');
  await pressButton(page, 'Delete my account');
  await getText(page, 'That is not your current password.').waitFor();
  await captureScreen(page, 'account-delete-wrong-password');
});

test('last admin screens', async ({ page, signInToDemo }) => {
  await signInToDemo('admin');
  await openSettingsRow(page, /^Olivia Hart/);
  await pressButton(page, 'Delete account');
  await captureScreen(page, 'account-last-admin');
  await pressButton(page, 'Delete workspace');
  await captureScreen(page, 'account-delete-workspace');
});

test('set-up checklist', async ({ page, dealership }) => {
  await dealership.addMember('manager');
  await signIn(page, dealership.admin);
  await captureScreen(page, 'dealership-setup');
  await pressButton(page, /^Finish setting up/);
  await captureScreen(page, 'dealership-setup-steps');
});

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
