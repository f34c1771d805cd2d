export function createSyncScheduler() {
  return { requestSync() {} };
}
