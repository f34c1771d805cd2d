import { registerTaskAsync } from 'expo-notifications';
import { defineTask } from 'expo-task-manager';
import { Platform } from 'react-native';
import { handleReminderAction } from '../services/reminders/reminderActions';
import { parseNotificationResponse } from './notificationResponses';

const TASK_NAME = 'reminder-action';

/**
 * Applies notification buttons on Android while the app is in the background or killed. The entry point calls it at
 * module scope, because a headless start mounts no component. iOS never runs this task for a button press.
 */
export function registerReminderTask(appContext) {
  if (Platform.OS !== 'android') return;
  defineTask(TASK_NAME, ({ data }) => handleReminderAction(appContext, parseNotificationResponse(data)));
  registerTaskAsync(TASK_NAME).catch((error) => console.warn(`registering task ${TASK_NAME} failed`, error));
}
