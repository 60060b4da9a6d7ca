export function createLocationAdapters() {
  return {};
}
