import { actions } from '@prepline/domain';
import { screen } from 'expo-router/testing-library';
import { createTestDealership } from '../support/createTestDealership';
import { fillField, press, renderApp } from '../support/renderApp';

let dealership, vehicle;
beforeEach(() => {
  dealership = createTestDealership();
  vehicle = dealership.checkIn({ processes: ['Valet'] });
});

const listEvents = () => dealership.getVehicle(vehicle.id).activityEvents;
const openActivity = (routes = {}) => renderApp(dealership, { url: `/vehicles/${vehicle.id}?tab=activity`, routes });

/** Pushes the check-in out of the synced events, and serves what precedes them as one page. */
function openLongHistory() {
  const earlierEvents = listEvents().toReversed();
  for (let index = 0; index < 30; index++)
    dealership.performAction(actions.addComment(vehicle.id, { text: `Note ${index}` }));
  return openActivity({
    [`GET /vehicles/${vehicle.id}/activity`]: () => ({ status: 200, body: { events: earlierEvents, hasMore: false } }),
  });
}

it('says who approved an amount', async () => {
  const job = dealership.addJob(vehicle.id, 'Bodyshop', { estimatePence: 90_000 });
  dealership.performAction(actions.requestJob(job));
  dealership.performAction(actions.approveJob(dealership.getVehicle(vehicle.id).jobs.at(-1)));

  await openActivity();

  expect(screen.getByText('Olivia Hart approved £900.00')).toBeOnTheScreen();
});

it('sends a comment with the chosen mention', async () => {
  const valeter = dealership.addMember('process_user', { processes: ['Valet'] });
  await openActivity();

  await fillField('Comment', 'Mats please @vi');
  await press('button', 'Mention Vicky Shaw');
  await press('button', 'Send comment');

  expect(listEvents().at(-1).details).toEqual({ text: 'Mats please @Vicky Shaw', mentionedUids: [valeter.uid] });
});

it('does not offer a colleague who cannot see the vehicle', async () => {
  dealership.addMember('process_user', { processes: ['Bodyshop'] });
  await openActivity();

  await press('button', 'Mention a colleague');

  expect(screen.getByText('Nobody else can see this vehicle yet.')).toBeOnTheScreen();
});

it('keeps an unsent comment while another tab is shown', async () => {
  await openActivity();
  await fillField('Comment', 'Half a thought');

  await press('tab', 'Details');
  await press('tab', 'Activity');

  expect(screen.getByDisplayValue('Half a thought')).toBeOnTheScreen();
});

it('refuses to send a comment over the length limit', async () => {
  await openActivity();

  await fillField('Comment', 'a'.repeat(4001));

  expect(screen.getByRole('button', { name: 'Send comment' })).toBeDisabled();
});

it('loads earlier activity on a retry after being offline', async () => {
  const { connection } = await openLongHistory();
  connection.isOnline = false;
  await press('button', 'Show earlier activity');
  expect(screen.getByText('Earlier activity could not be loaded')).toBeOnTheScreen();

  connection.isOnline = true;
  await press('button', 'Try again');

  expect(screen.getByText('Olivia Hart checked it in at Leeds')).toBeOnTheScreen();
});

it('leaves no gap when a new event arrives after paging', async () => {
  await openLongHistory();
  await press('button', 'Show earlier activity');

  await fillField('Comment', 'Note 30');
  await press('button', 'Send comment');

  expect(screen.getAllByText(/^Note \d+$/)).toHaveLength(31);
});
