export function createCaptureAdapters() {
  return {};
}
