export function useDraftRecovery() {}
