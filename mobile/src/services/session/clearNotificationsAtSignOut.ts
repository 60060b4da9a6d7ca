import type { Services } from '../createServices';

/** Notifications show registrations and prices, and a tap on one would open its screen for the next member. */
export function clearNotificationsAtSignOut({ adapters, sessionStore }: Services): void {
  sessionStore.subscribe(({ status }) => {
    if (status === 'signed_out') void adapters.notifications.clearAll();
  });
}
