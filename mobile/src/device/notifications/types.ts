/** What a tap on a notification opens. */
export type NotificationTarget = { path: string; itemId?: string };

export interface LocalNotification {
  title: string;
  body: string;
  target: NotificationTarget;
}

export interface Notifications {
  hasPermission(): Promise<boolean>;
  /** Prompts if the system still allows it, and resolves to whether permission is granted. */
  requestPermission(): Promise<boolean>;
  showNotification(notification: LocalNotification): Promise<void>;
  /** Removes the delivered notifications, and discards a tap that no subscriber has received. */
  clearAll(): Promise<void>;
  /** Also reports, once, a tap that launched the app. Returns the function that unsubscribes. */
  subscribeToTaps(listener: (target: NotificationTarget) => void): () => void;
}

export interface NotificationAdapters {
  notifications: Notifications;
}
