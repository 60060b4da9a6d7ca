export function createSharingAdapters() {
  return {};
}
