export function createFakeSyncStore() {
  return {};
}
