import * as ExpoNotifications from 'expo-notifications';
import { Platform } from 'react-native';
import { notificationAdapters } from '@/device/notifications';

jest.mock('expo-notifications', () => ({
  AndroidImportance: { DEFAULT: 5 },
  addNotificationResponseReceivedListener: jest.fn(),
  clearLastNotificationResponse: jest.fn(),
  dismissAllNotificationsAsync: jest.fn(),
  getLastNotificationResponse: jest.fn(),
  getPermissionsAsync: jest.fn(),
  requestPermissionsAsync: jest.fn(),
  scheduleNotificationAsync: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
}));

const { notifications } = notificationAdapters;
const TARGET = { path: '/approvals', itemId: 'approval/1' };
const listener = jest.fn();
const buildResponse = (data) => ({ notification: { request: { content: { data } } } });

function mockLaunchTap() {
  ExpoNotifications.getLastNotificationResponse.mockReturnValue(buildResponse(TARGET));
  ExpoNotifications.clearLastNotificationResponse.mockImplementation(() =>
    ExpoNotifications.getLastNotificationResponse.mockReturnValue(null),
  );
}

beforeEach(() => jest.resetAllMocks());

it('reads the current permission', async () => {
  ExpoNotifications.getPermissionsAsync.mockResolvedValue({ granted: true });

  expect(await notifications.hasPermission()).toBe(true);
});

it('creates the Android channel before prompting', async () => {
  const calls = [];
  ExpoNotifications.setNotificationChannelAsync.mockImplementation(async () => calls.push('channel'));
  ExpoNotifications.requestPermissionsAsync.mockImplementation(async () => calls.push('prompt'));

  await notifications.requestPermission();

  expect(calls).toEqual(Platform.select({ android: ['channel', 'prompt'], ios: ['prompt'] }));
});

it('shows a notification at once, carrying its target', async () => {
  await notifications.showNotification({ title: 'Approval needed', body: '£180.00', target: TARGET });

  expect(ExpoNotifications.scheduleNotificationAsync).toHaveBeenCalledWith({
    content: { title: 'Approval needed', body: '£180.00', data: TARGET, sound: true },
    trigger: Platform.OS === 'android' ? { channelId: 'inbox' } : null,
  });
});

it('reports the tap that launched the app to the first subscriber only', () => {
  mockLaunchTap();

  notifications.subscribeToTaps(listener);
  notifications.subscribeToTaps(listener);

  expect(listener.mock.calls).toEqual([[TARGET]]);
});

it('reports later taps that carry a target', () => {
  notifications.subscribeToTaps(listener);
  const [emitResponse] = ExpoNotifications.addNotificationResponseReceivedListener.mock.lastCall;

  emitResponse(buildResponse({}));
  emitResponse(buildResponse(TARGET));

  expect(listener.mock.calls).toEqual([[TARGET]]);
});

it('removes delivered notifications when cleared', async () => {
  await notifications.clearAll();

  expect(ExpoNotifications.dismissAllNotificationsAsync).toHaveBeenCalledTimes(1);
});

it('discards an unreported tap when cleared', async () => {
  mockLaunchTap();

  await notifications.clearAll();
  notifications.subscribeToTaps(listener);

  expect(listener).not.toHaveBeenCalled();
});
