import { randomUUID } from 'node:crypto';
import { logIn } from '@/services/api/auth';
import { createServices } from '@/services/createServices';
import { clearNotificationsAtSignOut } from '@/services/session/clearNotificationsAtSignOut';
import { createMemoryNetwork } from '../../../dev/memory-server/createMemoryNetwork';
import { createMemoryKeyValueStorage, createMemorySecureStorage } from '../../../dev/stand-ins/createMemoryStorage';
import { createNotificationAdapters } from '../support/adapters/notifications';
import { createTestDealership, TEST_PASSWORD } from '../support/createTestDealership';

const NOTIFICATION = { title: 'Approval needed', body: '£180.00', target: { path: '/approvals' } };

let services, session;

beforeEach(async () => {
  const { server, admin } = createTestDealership();
  services = createServices({
    network: createMemoryNetwork(server.handleRequest),
    keyValueStorage: createMemoryKeyValueStorage(),
    secureStorage: createMemorySecureStorage(),
    createId: randomUUID,
    getDeviceTimeMs: () => Date.now(),
    ...createNotificationAdapters(),
  });
  clearNotificationsAtSignOut(services);
  session = await logIn(services.http, { email: admin.email, password: TEST_PASSWORD });
});

it('signs out when the stored tokens cannot be decrypted', async () => {
  await services.startSession(session);
  jest.spyOn(services.adapters.secureStorage, 'getItem').mockRejectedValue(new Error('could not decrypt the value'));

  await services.signOut();

  expect(services.sessionStore.getState().status).toBe('signed_out');
});

it('clears notifications at sign-out', async () => {
  const { notifications } = services.adapters;
  await services.startSession(session);
  await notifications.showNotification(NOTIFICATION);

  await services.signOut();

  expect(notifications.shownNotifications).toEqual([]);
});

it('keeps notifications when a session opens', async () => {
  const { notifications } = services.adapters;
  await notifications.showNotification(NOTIFICATION);

  await services.startSession(session);

  expect(notifications.shownNotifications).toEqual([NOTIFICATION]);
});
