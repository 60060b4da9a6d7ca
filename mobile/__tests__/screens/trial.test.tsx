import { screen } from 'expo-router/testing-library';
import { createTestDealership } from '../support/createTestDealership';
import { advanceTime, fillField, press, renderApp } from '../support/renderApp';

const DAY_MS = 86_400_000;
const READ_ONLY_TEXT = 'Your trial has ended. Prepline is read-only.';

let dealership;
beforeEach(() => {
  // Rendering installs new fake timers, which start from the real time.
  jest.useRealTimers();
  dealership = createTestDealership();
});

function setTrial(remainingMs, status = 'trial') {
  const state = dealership.getState();
  const trialEndsAt = new Date(Date.now() + remainingMs).toISOString();
  dealership.workspace.commitState({ ...state, workspace: { ...state.workspace, status, trialEndsAt } });
}

it('shows the days left on the status screen', async () => {
  await renderApp(dealership, { url: '/settings/trial' });

  expect(screen.getByText('14 days left')).toBeOnTheScreen();
});

it("gives the admin's email as the reference for activation", async () => {
  await renderApp(dealership, { url: '/settings/trial' });

  expect(screen.getByText(dealership.admin.email)).toBeOnTheScreen();
});

it('links an admin to the next step in the last three days', async () => {
  setTrial(2.5 * DAY_MS);
  await renderApp(dealership);

  await press('button', /Free trial: 3 days left/);

  expect(screen.getByText('How to continue')).toBeOnTheScreen();
});

it('refers a manager to their admin after the trial ends', async () => {
  setTrial(-DAY_MS);

  await renderApp(dealership, { member: dealership.addMember('manager') });

  expect(screen.getByText('Ask your admin how to continue.')).toBeOnTheScreen();
});

it('shows no trial banner in an activated workspace', async () => {
  setTrial(-DAY_MS, 'active');

  await renderApp(dealership);

  expect(screen.queryByText(/trial/)).toBeNull();
});

it('blocks an edit when the trial ends while the phone is offline', async () => {
  const vehicle = dealership.checkIn();
  setTrial(DAY_MS);
  const { connection } = await renderApp(dealership, { url: `/vehicles/${vehicle.id}/edit` });
  connection.isOnline = false;

  jest.setSystemTime(Date.now() + DAY_MS);
  await advanceTime(30_000);

  expect(screen.getByText(READ_ONLY_TEXT)).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Save' })).toBeDisabled();
});

it('asks before discarding an edit that the end of the trial interrupted', async () => {
  const vehicle = dealership.checkIn();
  const { returnToForeground } = await renderApp(dealership, { url: `/vehicles/${vehicle.id}` });
  await press('button', 'More actions');
  await press('button', 'Edit vehicle');
  await fillField('Stock number', 'U10482');
  setTrial(-DAY_MS);
  await returnToForeground();

  await press('button', 'Back');

  expect(screen.getByText('Discard your changes?')).toBeOnTheScreen();
});

it('disables sending an invite after the trial ends', async () => {
  setTrial(-DAY_MS);

  await renderApp(dealership, { url: '/settings/team/invite' });

  expect(screen.getByRole('button', { name: 'Send invite' })).toBeDisabled();
});

it('does not invite more work while offline after the trial ends', async () => {
  setTrial(-DAY_MS);
  const { connection, returnToForeground } = await renderApp(dealership);
  connection.isOnline = false;

  await returnToForeground();

  expect(screen.getByText('Offline. Showing the last sync.')).toBeOnTheScreen();
});
