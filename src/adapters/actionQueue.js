import { requireNativeModule } from 'expo';
import { Platform } from 'react-native';

// Android runs the background task of reminderTask.js instead, so nothing is ever queued there.
const EMPTY_QUEUE = { listActions: async () => [], removeAction: async () => {} };

/**
 * The notification button presses that modules/reminder-actions stored, each
 * `{ id, type, entryId, notificationId, deliveredAt, actedAt }`.
 */
export function createActionQueue() {
  if (Platform.OS === 'android') return EMPTY_QUEUE;
  const nativeModule = requireNativeModule('ReminderActions');
  return {
    listActions: async () => (await nativeModule.listActions()).map((json) => JSON.parse(json)),
    removeAction: (id) => nativeModule.removeAction(id),
  };
}
