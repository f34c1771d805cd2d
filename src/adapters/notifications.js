import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';
import { ENTRY_KINDS } from '../domain/entries';
import { i18n } from '../locales/i18n';
import { parseNotificationResponse } from './notificationResponses';

const CHANNEL_ID = 'reminders';
const FOREGROUND_BEHAVIOR = {
  shouldShowBanner: true,
  shouldShowList: true,
  shouldPlaySound: true,
  shouldSetBadge: false,
};

/** Registers the Android channel, and one category of buttons per entry kind. */
async function registerChannelAndCategories() {
  if (Platform.OS === 'android') {
    await Notifications.setNotificationChannelAsync(CHANNEL_ID, {
      name: i18n.t('reminders.channelName'),
      description: i18n.t('reminders.channelDescription'),
      importance: Notifications.AndroidImportance.HIGH,
    });
  }
  for (const entryKind of ENTRY_KINDS) {
    await Notifications.setNotificationCategoryAsync(entryKind, [
      {
        identifier: 'complete',
        buttonTitle: i18n.t(`reminders.actions.complete.${entryKind}`),
        options: { opensAppToForeground: false, isAuthenticationRequired: true },
      },
      {
        identifier: 'snooze',
        buttonTitle: i18n.t('reminders.actions.snooze'),
        options: { opensAppToForeground: false },
      },
    ]);
  }
}

async function isChannelBlocked() {
  if (Platform.OS !== 'android') return false;
  const channel = await Notifications.getNotificationChannelAsync(CHANNEL_ID);
  return channel?.importance === Notifications.AndroidImportance.NONE;
}

/** Returns `granted`, `denied`, or `undetermined` while the OS would still show its prompt. */
async function getPermission() {
  const { status, granted, canAskAgain } = await Notifications.getPermissionsAsync();
  if (status === 'granted') return (await isChannelBlocked()) ? 'denied' : 'granted';
  // Android 13 and later report the status `denied` before the first prompt.
  return canAskAgain && !granted ? 'undetermined' : 'denied';
}

// A calendar trigger follows the device's time zone while the app is closed, but only iOS has one.
function buildTrigger({ fireAt, wallClock }) {
  const { CALENDAR, DATE } = Notifications.SchedulableTriggerInputTypes;
  if (Platform.OS === 'android' || !wallClock) return { type: DATE, date: fireAt, channelId: CHANNEL_ID };
  const [year, month, day] = wallClock.date.split('-').map(Number);
  const [hour, minute] = wallClock.time.split(':').map(Number);
  return { type: CALENDAR, year, month, day, hour, minute };
}

function buildContent({ entryId, entryKind, dueOn, title, subtitle, body, snoozeBody }) {
  return { title, subtitle, body, categoryIdentifier: entryKind, data: { entryId, dueOn, snoozeBody } };
}

async function listDelivered() {
  const notifications = await Notifications.getPresentedNotificationsAsync();
  // Android also lists the summary with which the system groups an app's notifications.
  return notifications
    .map(({ request }) => ({ id: request.identifier, ...request.content.data }))
    .filter(({ entryId }) => entryId)
    .map(({ id, entryId, dueOn }) => ({ id, entryId, dueOn }));
}

/** Calls `listener` with each response, starting with the tap that launched the app. Returns the unsubscriber. */
function subscribeToResponses(listener) {
  function emitResponse(response) {
    Notifications.clearLastNotificationResponse();
    listener(parseNotificationResponse(response));
  }
  const subscription = Notifications.addNotificationResponseReceivedListener(emitResponse);
  // An earlier button press belongs to the Android background task or the iOS action queue.
  const lastResponse = Notifications.getLastNotificationResponse();
  if (lastResponse?.actionIdentifier === Notifications.DEFAULT_ACTION_IDENTIFIER) emitResponse(lastResponse);
  return () => subscription.remove();
}

/** Local notifications. Scheduling a request replaces any pending one with the same id. */
export function createNotifications() {
  Notifications.setNotificationHandler({ handleNotification: async () => FOREGROUND_BEHAVIOR });

  // A force stop on Android cancels the alarms but leaves their requests listed, so only those that this process
  // scheduled are known to be armed.
  const idsScheduledByProcess = new Set();
  let isRegistered = false;

  async function ensureRegistered() {
    if (!isRegistered) await registerChannelAndCategories();
    isRegistered = true;
  }

  return {
    getPermission,
    async requestPermission() {
      await ensureRegistered();
      await Notifications.requestPermissionsAsync({ ios: { allowAlert: true, allowSound: true } });
    },
    async listScheduled() {
      const requests = await Notifications.getAllScheduledNotificationsAsync();
      return requests.map(({ identifier }) => ({
        id: identifier,
        isArmed: Platform.OS === 'ios' || idsScheduledByProcess.has(identifier),
      }));
    },
    async schedule(request) {
      await ensureRegistered();
      await Notifications.scheduleNotificationAsync({
        identifier: request.id,
        content: buildContent(request),
        trigger: buildTrigger(request),
      });
      idsScheduledByProcess.add(request.id);
    },
    cancel: (id) => Notifications.cancelScheduledNotificationAsync(id),
    listDelivered,
    dismiss: (id) => Notifications.dismissNotificationAsync(id),
    subscribeToResponses,
  };
}
