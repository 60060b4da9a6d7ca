import type { NotificationAdapters, NotificationTarget } from '@/device/notifications/types';

const tapListeners = new Set<(target: NotificationTarget) => void>();

export const notificationAdapters: NotificationAdapters = {
  notifications: {
    hasPermission: async () => Notification.permission === 'granted',
    requestPermission: async () => (await Notification.requestPermission()) === 'granted',
    async showNotification({ title, body, target }) {
      new Notification(title, { body }).onclick = () => tapListeners.forEach((listener) => listener(target));
    },
    subscribeToTaps(listener) {
      tapListeners.add(listener);
      return () => void tapListeners.delete(listener);
    },
  },
};
