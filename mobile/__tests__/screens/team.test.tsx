import { randomUUID } from 'node:crypto';
import { actions } from '@prepline/domain';
import { screen } from 'expo-router/testing-library';
import { createTestDealership } from '../support/createTestDealership';
import { fillField, press, renderApp } from '../support/renderApp';

const INVITE = {
  id: '7f0c1d52-3b0a-4c55-9a51-0d6f3c1e2a44',
  email: 'sam@example.com',
  role: 'manager',
  siteIds: [],
  processIds: [],
  status: 'expired',
  expiresAt: null,
};

let dealership, valeter, invites;
beforeEach(() => {
  dealership = createTestDealership();
  valeter = dealership.addMember('process_user', { processes: ['Valet'] });
  invites = [INVITE];
});

function replaceInvites(nextInvites) {
  invites = nextInvites;
  return { status: 204 };
}

function renderTeam(routes = {}) {
  return renderApp(dealership, {
    url: '/settings/team',
    routes: {
      'GET /invites': () => ({ status: 200, body: { invites } }),
      'POST /invites': ({ body }) => replaceInvites([{ ...INVITE, ...body, status: 'queued' }]),
      [`POST /invites/${INVITE.id}/resend`]: () =>
        replaceInvites([{ ...INVITE, status: 'sent', expiresAt: '2027-03-14T09:00:00.000Z' }]),
      [`DELETE /invites/${INVITE.id}`]: () => replaceInvites([]),
      ...routes,
    },
  });
}

const getMember = ({ uid }) => dealership.getState().settings.members.find((member) => member.uid === uid);

async function fillInviteEmail() {
  await press('button', 'Invite someone');
  await fillField('Email', 'alex@example.com');
}

async function changeRoleToManager(memberName) {
  await press('button', memberName);
  await press('radio', /^Manager/);
  await press('button', 'Save');
}

it('lists an invite sent with the chosen site and process', async () => {
  dealership.performAction(actions.createSetting('sites', randomUUID(), { name: 'York', lat: null, lng: null }));
  await renderTeam();
  await fillInviteEmail();
  await press('checkbox', 'Valet');
  await press('checkbox', 'Leeds');

  await press('button', 'Send invite');

  expect(invites).toMatchObject([
    { role: 'process_user', siteIds: [dealership.siteId], processIds: [dealership.getProcessId('Valet')] },
  ]);
  expect(screen.getByText(/^alex/)).toBeOnTheScreen();
});

it('offers no choice of sites in a dealership with one site', async () => {
  await renderTeam();

  await fillInviteEmail();

  expect(screen.queryByRole('checkbox', { name: 'All sites' })).toBeNull();
});

it('requires a process for a process user', async () => {
  await renderTeam();
  await fillInviteEmail();

  await press('button', 'Send invite');

  expect(screen.getByText('Choose at least one process')).toBeOnTheScreen();
});

it('keeps the invite form filled in when sending fails', async () => {
  await renderTeam({ 'POST /invites': () => 'offline' });
  await fillInviteEmail();
  await press('radio', /^Manager/);

  await press('button', 'Send invite');

  expect(screen.getByText('No connection. Check your signal and try again.')).toBeOnTheScreen();
  expect(screen.getByDisplayValue('alex@example.com')).toBeOnTheScreen();
});

it('shows the new expiry after resending an invite', async () => {
  await renderTeam();

  await press('button', /^sam/);
  await press('button', /Resend invite/);

  expect(screen.getByText('Sent · expires 14 Mar')).toBeOnTheScreen();
});

it('removes a revoked invite from the list', async () => {
  await renderTeam();

  await press('button', /^sam/);
  await press('button', /Revoke invite/);

  expect(screen.queryByText(/^sam/)).toBeNull();
});

it('lists members when invites cannot be loaded', async () => {
  await renderTeam({ 'GET /invites': () => 'offline' });

  expect(screen.getByText('Could not load invites')).toBeOnTheScreen();
  expect(screen.getByText('Vicky Shaw')).toBeOnTheScreen();
});

it("changes a member's role", async () => {
  await renderTeam();

  await changeRoleToManager(/Vicky Shaw/);

  expect(getMember(valeter).role).toBe('manager');
});

it('refuses to demote the last admin', async () => {
  await renderTeam();

  await changeRoleToManager(/Olivia Hart/);

  expect(screen.getByText('The workspace needs at least one admin.')).toBeOnTheScreen();
});

it('returns to Settings after an admin demotes themselves', async () => {
  dealership.addMember('admin');
  await renderTeam();

  await changeRoleToManager(/Olivia Hart/);

  expect(screen).toHavePathname('/settings');
});

it('deactivates a member after confirmation', async () => {
  await renderTeam();
  await press('button', /Vicky Shaw/);

  await press('button', /Deactivate/);
  await press('button', 'Deactivate');

  expect(getMember(valeter).active).toBe(false);
});

it('reactivates a member', async () => {
  dealership.performAction(actions.updateMember(valeter.uid, { active: false }));
  await renderTeam();

  await press('button', /Vicky Shaw/);
  await press('button', 'Reactivate');

  expect(getMember(valeter).active).toBe(true);
});

it('signs a deactivated member out at the next sync', async () => {
  const { returnToForeground } = await renderApp(dealership, { member: valeter });

  dealership.performAction(actions.updateMember(valeter.uid, { active: false }));
  await returnToForeground();

  expect(screen.getByRole('button', { name: 'Sign in' })).toBeOnTheScreen();
});
