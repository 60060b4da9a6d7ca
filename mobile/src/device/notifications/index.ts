import type { NotificationAdapters } from './types';

export const notificationAdapters: NotificationAdapters = {};
