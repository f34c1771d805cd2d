export function useExportCleanup() {}
