import { Linking } from 'react-native';
import { requestReminderPermission } from '../services/reminders/reminderPermission';
import { refreshNotificationPermission, useNotificationPermissionStore } from '../store/notificationPermissionStore';
import { useSnackbarAction } from './useSnackbarAction';

/** `changePermission` shows the system prompt while the OS allows one, and otherwise opens the system settings. */
export function useNotificationPermission() {
  const permission = useNotificationPermissionStore((state) => state.permission);
  const runAction = useSnackbarAction();

  function changePermission() {
    return runAction(async (appContext) => {
      if (permission !== 'undetermined') return Linking.openSettings();
      await requestReminderPermission(appContext);
      return refreshNotificationPermission(appContext);
    });
  }

  return { permission, changePermission };
}
