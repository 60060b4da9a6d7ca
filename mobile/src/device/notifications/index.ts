import {
  addNotificationResponseReceivedListener,
  AndroidImportance,
  clearLastNotificationResponse,
  dismissAllNotificationsAsync,
  getLastNotificationResponse,
  getPermissionsAsync,
  requestPermissionsAsync,
  scheduleNotificationAsync,
  setNotificationChannelAsync,
  type NotificationResponse,
} from 'expo-notifications';
import { Platform } from 'react-native';
import { z } from 'zod';
import { inboxStrings } from '@/i18n/inbox';
import type { NotificationAdapters, Notifications } from './types';

const CHANNEL_ID = 'inbox';
const targetSchema = z.object({ path: z.string(), itemId: z.string().optional() });

// No notification handler is set: in the foreground the bell shows the count, and a banner would only interrupt.
const notifications: Notifications = {
  hasPermission: async () => (await getPermissionsAsync()).granted,

  async requestPermission() {
    // Android 13 shows its prompt only once a channel exists.
    if (Platform.OS === 'android')
      await setNotificationChannelAsync(CHANNEL_ID, {
        name: inboxStrings.title,
        importance: AndroidImportance.DEFAULT,
      });
    return (await requestPermissionsAsync()).granted;
  },

  async showNotification({ title, body, target }) {
    await scheduleNotificationAsync({
      content: { title, body, data: target, sound: true },
      trigger: Platform.OS === 'android' ? { channelId: CHANNEL_ID } : null,
    });
  },

  async clearAll() {
    clearLastNotificationResponse();
    await dismissAllNotificationsAsync();
  },

  subscribeToTaps(listener) {
    function handleResponse(response: NotificationResponse): void {
      clearLastNotificationResponse();
      const { data: target } = targetSchema.safeParse(response.notification.request.content.data);
      if (target) listener(target);
    }
    const launchResponse = getLastNotificationResponse();
    if (launchResponse) handleResponse(launchResponse);
    const subscription = addNotificationResponseReceivedListener(handleResponse);
    return () => subscription.remove();
  },
};

export const notificationAdapters: NotificationAdapters = { notifications };
