/** Besides the adapter's own methods, `notifications` has controls that simulate the device. */
export function createNotificationAdapters() {
  const tapListeners = new Set();
  const notifications = {
    isGranted: false,
    promptResult: true,
    launchTarget: null,
    shownNotifications: [],
    hasPermission: async () => notifications.isGranted,
    requestPermission: async () => (notifications.isGranted = notifications.promptResult),
    showNotification: async (notification) => void notifications.shownNotifications.push(notification),
    clearAll: async () => void Object.assign(notifications, { shownNotifications: [], launchTarget: null }),
    subscribeToTaps(listener) {
      if (notifications.launchTarget) listener(notifications.launchTarget);
      notifications.launchTarget = null;
      tapListeners.add(listener);
      return () => void tapListeners.delete(listener);
    },
    tapNotification: ({ target }) => tapListeners.forEach((listener) => listener(target)),
  };
  return { notifications };
}
