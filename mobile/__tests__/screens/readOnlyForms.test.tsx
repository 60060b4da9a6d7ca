import { screen } from 'expo-router/testing-library';
import { Switch } from 'react-native';
import { createTestDealership } from '../support/createTestDealership';
import { fillField, press, renderApp } from '../support/renderApp';

let dealership;
beforeEach(() => {
  dealership = createTestDealership();
});

function renderReadOnlyApp(url) {
  const state = dealership.getState();
  dealership.workspace.commitState({ ...state, workspace: { ...state.workspace, status: 'expired' } });
  return renderApp(dealership, { url });
}

describe('a settings screen', () => {
  beforeEach(() => renderReadOnlyApp('/settings/dealership'));

  it('disables a text field', () => {
    expect(screen.getByLabelText('Dealership name')).toBeDisabled();
  });

  it('disables a select field', () => {
    expect(screen.getByRole('button', { name: /^Time zone/ })).toBeDisabled();
  });

  it('disables Save', () => {
    expect(screen.getByRole('button', { name: 'Save' })).toBeDisabled();
  });

  it('keeps Back enabled', () => {
    expect(screen.getByRole('button', { name: 'Back' })).toBeEnabled();
  });
});

describe('a form sheet', () => {
  beforeEach(async () => {
    await renderReadOnlyApp('/settings/prices');
    await press('button', /^Alloy refurb, minor/);
  });

  it('disables a money field', () => {
    expect(screen.getByLabelText('Price per panel')).toBeDisabled();
  });

  it('disables a stepper', () => {
    expect(screen.getByRole('button', { name: 'More panels' })).toBeDisabled();
  });

  it('still closes', async () => {
    await press('button', 'Close');

    expect(screen.queryByLabelText('Price per panel')).toBeNull();
  });
});

it('disables a chip', async () => {
  await renderReadOnlyApp('/settings/team/invite');

  expect(screen.getByRole('radio', { name: 'Manager' })).toBeDisabled();
});

it('disables a checkbox row', async () => {
  await renderReadOnlyApp('/settings/prep-plans');

  await press('button', /^Trade/);

  expect(screen.getByRole('checkbox', { name: 'Valet' })).toBeDisabled();
});

it('disables a switch', async () => {
  await renderReadOnlyApp(`/settings/processes/${dealership.getProcessId('Valet')}`);

  // The native views name this prop differently on iOS and Android, so it is read from React Native's component.
  expect(screen.UNSAFE_getAllByType(Switch).map(({ props }) => props.disabled)).toEqual([true, true]);
});

it('disables the number plate input', async () => {
  await renderReadOnlyApp('/check-in');

  expect(screen.getByLabelText('Registration')).toBeDisabled();
});

it('does not ask for a registration', async () => {
  await renderReadOnlyApp('/check-in');

  expect(screen.queryByText('Type the registration to look it up')).toBeNull();
});

it('keeps the password form editable', async () => {
  await renderReadOnlyApp('/settings/password');

  expect(screen.getByLabelText('Current password')).toBeEnabled();
});

it('keeps the vehicle search working', async () => {
  dealership.checkIn();
  await renderReadOnlyApp('/');

  await fillField('Registration or stock number', 'ZZ99');

  expect(screen.getByText(/^No .*match/)).toBeOnTheScreen();
});
