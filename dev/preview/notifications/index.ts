import type { NotificationAdapters } from '@/device/notifications/types';

export const notificationAdapters: NotificationAdapters = {};
