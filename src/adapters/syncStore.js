export function createSyncStore() {
  return {};
}
