export function useLinkLifecycle() {}
