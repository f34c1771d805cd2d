import { DEFAULT_ACTION_IDENTIFIER } from 'expo-notifications';
import { Platform } from 'react-native';

/**
 * Converts a response of expo-notifications to `{ type, entryId, notificationId, deliveredAt }`, where `type` is
 * `open`, `complete` or `snooze`.
 */
export function parseNotificationResponse({ actionIdentifier, notification }) {
  const { identifier, content } = notification.request;
  // The payload of the Android background task has `dataString` in place of `data`.
  const { entryId } = content.data ?? JSON.parse(content.dataString);
  return {
    type: actionIdentifier === DEFAULT_ACTION_IDENTIFIER ? 'open' : actionIdentifier,
    entryId,
    notificationId: identifier,
    // `date` is in seconds on iOS and in milliseconds on Android.
    deliveredAt: Platform.OS === 'ios' ? Math.floor(notification.date * 1000) : notification.date,
  };
}
