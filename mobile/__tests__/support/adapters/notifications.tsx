export function createNotificationAdapters() {
  return {};
}
