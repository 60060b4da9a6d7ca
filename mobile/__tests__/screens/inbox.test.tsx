import { actions, combineActions } from '@prepline/domain';
import { router } from 'expo-router';
import { act, fireEvent, screen } from 'expo-router/testing-library';
import { createServices } from '@/services/createServices';
import { runBackgroundSync } from '@/services/runBackgroundSync';
import { createNotificationAdapters } from '../support/adapters/notifications';
import { createTestDealership } from '../support/createTestDealership';
import { advanceTime, press, renderApp } from '../support/renderApp';

let dealership, vehicle, technician, notifications;
beforeEach(() => {
  dealership = createTestDealership();
  vehicle = dealership.checkIn();
  technician = dealership.addMember('process_user', { processes: ['Bodyshop'] });
  ({ notifications } = createNotificationAdapters());
});

/** Each call is a separate request, with its own timestamp. */
function requestJobs(...titles) {
  const jobs = titles.map((title) => dealership.addJob(vehicle.id, 'Bodyshop', { title }));
  dealership.performAction(combineActions(...jobs.map(actions.requestJob)), { member: technician });
  jest.setSystemTime(Date.now() + 1);
}
const openInbox = () => renderApp(dealership, { url: '/inbox', adapters: { notifications } });

/** A new process without views, on the same phone. */
const runHeadlessSync = ({ adapters }) => runBackgroundSync(createServices(adapters));

async function switchNotifications(isOn) {
  fireEvent(screen.getByLabelText('Notify me'), 'valueChange', isOn);
  await advanceTime();
}

it('explains an empty inbox', async () => {
  await openInbox();

  expect(screen.getByText('You’re all caught up')).toBeOnTheScreen();
});

it('returns to the existing tabs for an approval', async () => {
  requestJobs('Respray');
  await renderApp(dealership);
  await press('button', 'Inbox, 1 unread');

  await press('button', /Approval needed/);

  expect(screen).toHavePathname('/approvals');
  expect(router.canDismiss()).toBe(false);
});

it('shows a request for several jobs as one item', async () => {
  requestJobs('Bonnet', 'Roof', 'Wing');

  await openInbox();

  expect(screen.getAllByRole('button', { name: /Approval needed/ })).toHaveLength(1);
  expect(screen.getByText('3 jobs · £540.00 · Vicky Shaw')).toBeOnTheScreen();
});

it('marks only the opened item as read', async () => {
  requestJobs('Respray');
  requestJobs('New wing');
  await renderApp(dealership);
  await press('button', 'Inbox, 2 unread');

  await press('button', /New wing/);

  expect(screen.getByRole('button', { name: 'Inbox, 1 unread' })).toBeOnTheScreen();
});

it('keeps the read state across a sign-out', async () => {
  requestJobs('Respray');
  const { services } = await openInbox();
  await press('button', 'Mark all read');
  screen.unmount();
  await services.signOut();

  await renderApp(dealership, { url: '/inbox', adapters: { keyValueStorage: services.adapters.keyValueStorage } });

  expect(screen.getByLabelText(/^AB12 CDE · Approval needed/)).toBeOnTheScreen();
});

describe('notifications', () => {
  it('raises none before the member opts in', async () => {
    notifications.isGranted = true;
    const { services } = await openInbox();
    requestJobs('Respray');

    await runHeadlessSync(services);

    expect(notifications.shownNotifications).toEqual([]);
  });

  it('raises one for each item that arrives after opting in', async () => {
    requestJobs('Respray');
    const { services } = await openInbox();
    await switchNotifications(true);
    requestJobs('New wing');

    await runHeadlessSync(services);
    await runHeadlessSync(services);

    expect(notifications.shownNotifications).toMatchObject([
      { title: 'AB12 CDE · Approval needed', body: '£180.00 · New wing · Vicky Shaw', target: { path: '/approvals' } },
    ]);
  });

  it('raises none for a request that was notified under its legacy id', async () => {
    const { services } = await openInbox();
    await switchNotifications(true);
    requestJobs('Respray');
    const [{ id, requestedAt }] = dealership.getVehicle(vehicle.id).jobs;
    await act(() =>
      services.sessionStore.getState().memberServices.inbox.markNotified([`approval/${id}/${requestedAt}`]),
    );

    await runHeadlessSync(services);

    expect(notifications.shownNotifications).toEqual([]);
  });

  it('summarises more than three new items', async () => {
    const { services } = await openInbox();
    await switchNotifications(true);
    for (const title of ['Bonnet', 'Roof', 'Wing', 'Sill']) requestJobs(title);

    await runHeadlessSync(services);

    expect(notifications.shownNotifications).toMatchObject([
      { title: '4 new items in your inbox', target: { path: '/inbox' } },
    ]);
  });

  it('warns of a refused permission until it is granted in Settings', async () => {
    notifications.promptResult = false;
    const { returnToForeground } = await openInbox();
    await switchNotifications(true);
    expect(screen.getByText('Notifications are off for Prepline')).toBeOnTheScreen();

    notifications.isGranted = true;
    await returnToForeground();

    expect(screen.queryByText('Notifications are off for Prepline')).toBeNull();
  });

  it("opens a tapped notification's screen", async () => {
    await renderApp(dealership, { adapters: { notifications } });

    act(() => notifications.tapNotification({ target: { path: '/approvals' } }));
    await advanceTime();

    expect(screen).toHavePathname('/approvals');
  });

  it.each(['/inbox', '/approvals'])('opens %s for a notification that launched the app', async (path) => {
    notifications.launchTarget = { path };

    await renderApp(dealership, { adapters: { notifications } });

    expect(screen).toHavePathname(path);
  });
});
