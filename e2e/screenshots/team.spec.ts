import { randomUUID } from 'node:crypto';
import { actions } from '@prepline/domain';
import { openSettingsRow } from '../support/accountSteps';
import { createLongName } from '../support/createLongName';
import { captureScreen, test } from '../support/screenshots';
import { fillField, getText, pressButton, signIn } from '../support/steps';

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
  await pressButton(page, /^sam/);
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

test('team with long names', async ({ page, dealership }) => {
  const siteId = randomUUID();
  const site = { name: createLongName('Harrogate'), lat: null, lng: null };
  await dealership.admin.performAction(actions.createSetting('sites', siteId, site));
  await dealership.addMember('process_user', {
    displayName: createLongName('Alexandra'),
    processes: ['Valet', 'Bodyshop'],
    siteIds: [siteId],
  });
  await signIn(page, dealership.admin);
  await openSettingsRow(page, /^Team/);
  await captureScreen(page, 'team-long-list');
  await pressButton(page, /^Alexandra/);
  await captureScreen(page, 'team-long-member');
  await pressButton(page, /^Deactivate/);
  await captureScreen(page, 'team-long-confirmation');
});
