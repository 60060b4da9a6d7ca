export const SYNC_FAILURE_STYLES = {
  offline: { icon: 'offline', tone: 'warning' },
  server: { icon: 'offline', tone: 'warning' },
  storage: { icon: 'storage', tone: 'danger' },
} as const;
