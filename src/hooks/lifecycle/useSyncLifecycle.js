export function useSyncLifecycle() {}
