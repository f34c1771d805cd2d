import { create } from 'zustand';

/** `permission` is `granted`, `denied` or `undetermined`, and null until it is first read. */
export const useNotificationPermissionStore = create(() => ({ permission: null }));

export async function refreshNotificationPermission(appContext) {
  useNotificationPermissionStore.setState({ permission: await appContext.notifications.getPermission() });
}
