import { router } from 'expo-router';
import { act, screen } from 'expo-router/testing-library';
import { ReasonSheet } from '@/components/ui';
import { openSheet } from '@/stores/sheetStore';
import { createTestDealership } from '../support/createTestDealership';
import { advanceTime, fillField, press, renderApp } from '../support/renderApp';

async function renderReasonSheet() {
  const app = await renderApp(createTestDealership());
  act(() =>
    openSheet(
      <ReasonSheet title="Reject job" confirmLabel="Reject" suggestions={['Too expensive']} onSubmit={jest.fn()} />,
    ),
  );
  return app;
}

async function navigateToInbox() {
  act(() => router.navigate('/inbox'));
  await advanceTime();
}

it('hides the screen behind a sheet from screen readers', async () => {
  await renderReasonSheet();

  expect(screen.queryByRole('button', { name: 'Settings' })).toBeNull();
});

it('closes a sheet when the app navigates behind it', async () => {
  await renderReasonSheet();

  await navigateToInbox();

  expect(screen.queryByText('Reject job', { includeHiddenElements: true })).toBeNull();
});

it('keeps typed input when the app navigates behind its sheet', async () => {
  await renderReasonSheet();
  await fillField('Reason', 'Sold as seen');

  await navigateToInbox();

  expect(screen.getByDisplayValue('Sold as seen')).toBeOnTheScreen();
});

it('asks before the back button discards typed input', async () => {
  const { pressBackButton } = await renderReasonSheet();
  await fillField('Reason', 'Sold as seen');

  await pressBackButton();

  expect(screen.getByRole('button', { name: 'Discard' })).toBeOnTheScreen();
});

it('closes only the top sheet on the back button', async () => {
  const { pressBackButton } = await renderReasonSheet();
  await fillField('Reason', 'Sold as seen');
  await press('button', 'Close');

  await pressBackButton();

  expect(screen.getByDisplayValue('Sold as seen')).toBeOnTheScreen();
});

it('plays a selection haptic for a chip', async () => {
  const { services } = await renderReasonSheet();

  await press('radio', 'Too expensive');

  expect(services.adapters.playHaptic.mock.calls).toEqual([['selection']]);
});

const getFocusedTitle = ({ adapters }) => adapters.moveAccessibilityFocus.mock.lastCall[0].props.children;

it("moves the screen reader's focus to the title of an opening sheet", async () => {
  const { services } = await renderReasonSheet();

  await advanceTime();

  expect(getFocusedTitle(services)).toBe('Reject job');
});

it("returns the screen reader's focus to a sheet when the one above it closes", async () => {
  const { services } = await renderReasonSheet();
  await fillField('Reason', 'Sold as seen');
  await press('button', 'Close');
  expect(getFocusedTitle(services)).toBe('Discard your changes?');

  await press('button', 'Keep editing');

  expect(getFocusedTitle(services)).toBe('Reject job');
});
