export function useContactPicker() {
  return { pickContact: async () => null, isPermissionDenied: false, error: null };
}
