import type { NotificationAdapters, NotificationTarget } from '@/device/notifications/types';

const tapListeners = new Set<(target: NotificationTarget) => void>();
const shownNotifications: Notification[] = [];

export const notificationAdapters: NotificationAdapters = {
  notifications: {
    hasPermission: async () => Notification.permission === 'granted',
    requestPermission: async () => (await Notification.requestPermission()) === 'granted',
    async showNotification({ title, body, target }) {
      const notification = new Notification(title, { body });
      notification.onclick = () => tapListeners.forEach((listener) => listener(target));
      shownNotifications.push(notification);
    },
    clearAll: async () => shownNotifications.splice(0).forEach((notification) => notification.close()),
    subscribeToTaps(listener) {
      tapListeners.add(listener);
      return () => void tapListeners.delete(listener);
    },
  },
};
