import { randomUUID } from 'node:crypto';
import { act, fireEvent, renderRouter, screen } from 'expo-router/testing-library';
import { TextInput } from 'react-native';
import { createServices } from '@/services/createServices';
import { ServicesContext } from '@/stores/servicesContext';
import { createMemoryNetwork } from '../../../dev/memory-server/createMemoryNetwork';
import { createMemoryKeyValueStorage, createMemorySecureStorage } from '../../../dev/stand-ins/createMemoryStorage';
import { createCaptureAdapters } from './adapters/capture';
import { createLocationAdapters } from './adapters/location';
import { createNotificationAdapters } from './adapters/notifications';
import { createSharingAdapters } from './adapters/sharing';
import { createDocumentAdapters } from './adapters/documents';
import { TEST_PASSWORD } from './createTestDealership';

/** Runs pending promises and timers. The default outlasts debounces and the double-tap guard. */
export function advanceTime(durationMs = 1000) {
  return act(() => jest.advanceTimersByTimeAsync(durationMs));
}

async function flushUpdates() {
  // Effects run when the first call ends; the second runs the timers that they start.
  await advanceTime(0);
  await advanceTime();
}

export async function press(role, name) {
  fireEvent.press(screen.getByRole(role, { name }));
  await flushUpdates();
}

export async function fillField(label, text) {
  fireEvent.changeText(screen.getAllByLabelText(label).at(-1), text);
  await flushUpdates();
}

/**
 * Renders the whole app against a dealership's in-memory server. `member: null` starts signed out, and `routes` maps
 * routes that the in-memory server lacks, such as `GET /reports`, to a function from request to `{status, body}`.
 */
export async function renderApp(dealership, { member = dealership.admin, url = '/', routes = {}, adapters = {} } = {}) {
  const connection = { isOnline: true };
  const foregroundListeners = new Set();
  const backButtonListeners = new Set();
  const services = createServices({
    network: createMemoryNetwork((request) =>
      connection.isOnline ? (routes[request.route] ?? dealership.server.handleRequest)(request) : 'offline',
    ),
    keyValueStorage: createMemoryKeyValueStorage(),
    secureStorage: createMemorySecureStorage(),
    lifecycle: {
      subscribeToForeground(listener) {
        foregroundListeners.add(listener);
        return () => foregroundListeners.delete(listener);
      },
      subscribeToNetworkChange: () => jest.fn(),
      subscribeToBackButton(listener) {
        backButtonListeners.add(listener);
        return () => backButtonListeners.delete(listener);
      },
    },
    createId: randomUUID,
    getDeviceTimeMs: () => Date.now(),
    playHaptic: jest.fn(),
    moveAccessibilityFocus: jest.fn(),
    openSystemSettings: jest.fn(),
    DateTimePicker: ({ label, value, onConfirm }) => (
      <TextInput aria-label={label} value={value} onChangeText={onConfirm} />
    ),
    ...createCaptureAdapters(),
    ...createLocationAdapters(),
    ...createNotificationAdapters(),
    ...createSharingAdapters(),
    ...createDocumentAdapters(),
    ...adapters,
  });

  await services.restoreSession();
  if (member) {
    await services.startSession(
      dealership.server.handleRequest({
        route: 'POST /auth/login',
        body: { email: member.email, password: TEST_PASSWORD },
      }).body,
    );
    await services.sessionStore.getState().memberServices.syncOnce();
  }
  renderRouter('./src/app', {
    initialUrl: url,
    wrapper: ({ children }) => <ServicesContext value={services}>{children}</ServicesContext>,
  });
  await flushUpdates();

  async function returnToForeground() {
    act(() => [...foregroundListeners].forEach((listener) => listener(true)));
    await flushUpdates();
  }

  /** Like Android, calls only the latest listener. */
  async function pressBackButton() {
    act(() => [...backButtonListeners].at(-1)());
    await flushUpdates();
  }
  return { services, connection, returnToForeground, pressBackButton };
}
