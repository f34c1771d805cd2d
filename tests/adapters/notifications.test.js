import * as Notifications from 'expo-notifications';
import { defineTask } from 'expo-task-manager';
import { Platform } from 'react-native';
import { createNotifications } from '../../src/adapters/notifications';
import { registerReminderTask } from '../../src/adapters/reminderTask';
import { getEntryDetail } from '../../src/services/entryQueries';
import { createTestContext, createTestEntry } from '../support/testContext';

jest.mock('expo-task-manager', () => ({ defineTask: jest.fn() }));
jest.mock('expo-notifications', () => ({
  ...jest.requireActual('expo-notifications/build/Notifications.types'),
  ...jest.requireActual('expo-notifications/build/NotificationChannelManager.types'),
  DEFAULT_ACTION_IDENTIFIER: 'expo.modules.notifications.actions.DEFAULT',
  addNotificationResponseReceivedListener: jest.fn(),
  clearLastNotificationResponse: jest.fn(),
  getAllScheduledNotificationsAsync: jest.fn(),
  getLastNotificationResponse: jest.fn(),
  getNotificationChannelAsync: jest.fn(),
  getPermissionsAsync: jest.fn(),
  getPresentedNotificationsAsync: jest.fn(),
  registerTaskAsync: jest.fn(),
  requestPermissionsAsync: jest.fn(),
  scheduleNotificationAsync: jest.fn(),
  setNotificationCategoryAsync: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
  setNotificationHandler: jest.fn(),
}));

const REQUEST = {
  id: 'e1.day0',
  entryId: 'e1',
  entryKind: 'item',
  dueOn: '2027-01-17',
  fireAt: 1800172800000,
  wallClock: { date: '2027-01-17', time: '09:00' },
  title: 'Sam · Ladder',
  subtitle: null,
  body: 'Due today.',
  snoozeBody: 'Snoozed.',
};

let notifications;

beforeEach(() => {
  jest.resetAllMocks();
  Platform.OS = 'ios';
  notifications = createNotifications();
});

function buildResponse(actionIdentifier, { date = 1800172800.5, content = { data: { entryId: 'e1' } } } = {}) {
  return { actionIdentifier, notification: { date, request: { identifier: 'e1.day0', content } } };
}

describe('permission', () => {
  test.each([
    ['ios', { status: 'undetermined', granted: false, canAskAgain: true }, 'undetermined'],
    ['ios', { status: 'denied', granted: false, canAskAgain: false }, 'denied'],
    ['ios', { status: 'granted', granted: true, canAskAgain: true }, 'granted'],
    ['android', { status: 'denied', granted: false, canAskAgain: true }, 'undetermined'],
    ['android', { status: 'denied', granted: true, canAskAgain: true }, 'denied'],
    ['android', { status: 'denied', granted: false, canAskAgain: false }, 'denied'],
    ['android', { status: 'granted', granted: true, canAskAgain: true }, 'granted'],
  ])('on %s, maps %j to %s', async (platform, result, expectedPermission) => {
    Platform.OS = platform;
    Notifications.getPermissionsAsync.mockResolvedValue(result);

    expect(await notifications.getPermission()).toBe(expectedPermission);
  });

  test('is denied when the Android channel is blocked', async () => {
    Platform.OS = 'android';
    Notifications.getPermissionsAsync.mockResolvedValue({ status: 'granted', granted: true, canAskAgain: true });
    Notifications.getNotificationChannelAsync.mockResolvedValue({ importance: Notifications.AndroidImportance.NONE });

    expect(await notifications.getPermission()).toBe('denied');
  });

  test('is requested after the Android channel exists', async () => {
    Platform.OS = 'android';

    await notifications.requestPermission();

    const [channelCallOrder] = Notifications.setNotificationChannelAsync.mock.invocationCallOrder;
    expect(channelCallOrder).toBeLessThan(Notifications.requestPermissionsAsync.mock.invocationCallOrder[0]);
  });
});

describe('scheduling', () => {
  const dateTrigger = { type: 'date', date: 1800172800000, channelId: 'reminders' };

  test.each([
    ['a plan on iOS', 'ios', REQUEST, { type: 'calendar', year: 2027, month: 1, day: 17, hour: 9, minute: 0 }],
    ['a snooze on iOS', 'ios', { ...REQUEST, wallClock: null }, dateTrigger],
    ['a plan on Android', 'android', REQUEST, dateTrigger],
  ])('builds the trigger of %s', async (_, platform, request, expectedTrigger) => {
    Platform.OS = platform;

    await notifications.schedule(request);

    expect(Notifications.scheduleNotificationAsync.mock.calls[0][0].trigger).toEqual(expectedTrigger);
  });

  test('passes the identifier, the category and the data that the iOS delegate reads', async () => {
    await notifications.schedule(REQUEST);

    expect(Notifications.scheduleNotificationAsync.mock.calls[0][0]).toMatchObject({
      identifier: 'e1.day0',
      content: { categoryIdentifier: 'item', data: { entryId: 'e1', snoozeBody: 'Snoozed.' } },
    });
  });

  test.each([
    ['item', 'Mark returned'],
    ['money', 'Mark settled'],
  ])('registers buttons for category %s that do not open the app', async (category, buttonTitle) => {
    await notifications.schedule(REQUEST);

    expect(Object.fromEntries(Notifications.setNotificationCategoryAsync.mock.calls)[category]).toMatchObject([
      { identifier: 'complete', buttonTitle, options: { opensAppToForeground: false } },
      { identifier: 'snooze', buttonTitle: 'Snooze 1 day', options: { opensAppToForeground: false } },
    ]);
  });

  test.each([
    ['ios', true],
    ['android', false],
  ])('on %s, lists a request of an earlier process with isArmed %s', async (platform, isArmed) => {
    Platform.OS = platform;
    await notifications.schedule(REQUEST);
    Notifications.getAllScheduledNotificationsAsync.mockResolvedValue([
      { identifier: 'e1.day0' },
      { identifier: 'e2' },
    ]);

    expect(await notifications.listScheduled()).toEqual([
      { id: 'e1.day0', isArmed: true },
      { id: 'e2', isArmed },
    ]);
  });

  test('omits delivered notifications that are not reminders', async () => {
    Notifications.getPresentedNotificationsAsync.mockResolvedValue([
      { request: { identifier: 'expo-notifications://foreign_notifications?id=1', content: { data: {} } } },
      { request: { identifier: 'e1.day0', content: { data: { entryId: 'e1', dueOn: '2027-01-17' } } } },
    ]);

    expect(await notifications.listDelivered()).toEqual([{ id: 'e1.day0', entryId: 'e1', dueOn: '2027-01-17' }]);
  });
});

describe('responses', () => {
  const listener = jest.fn();

  test('emits a button press with the iOS delivery time in milliseconds', () => {
    notifications.subscribeToResponses(listener);

    Notifications.addNotificationResponseReceivedListener.mock.calls[0][0](buildResponse('snooze'));

    expect(listener.mock.calls).toEqual([
      [{ type: 'snooze', entryId: 'e1', notificationId: 'e1.day0', deliveredAt: 1800172800500 }],
    ]);
  });

  test('emits the tap that launched the app once', () => {
    Notifications.getLastNotificationResponse.mockReturnValue(buildResponse(Notifications.DEFAULT_ACTION_IDENTIFIER));
    Notifications.clearLastNotificationResponse.mockImplementation(() =>
      Notifications.getLastNotificationResponse.mockReturnValue(null),
    );

    notifications.subscribeToResponses(listener);
    notifications.subscribeToResponses(listener);

    expect(listener.mock.calls).toMatchObject([[{ type: 'open', entryId: 'e1' }]]);
  });

  test('does not emit a button press from before the subscription', () => {
    Notifications.getLastNotificationResponse.mockReturnValue(buildResponse('complete'));

    notifications.subscribeToResponses(listener);

    expect(listener).not.toHaveBeenCalled();
  });

  test('completes an entry from the payload of the Android background task', async () => {
    Platform.OS = 'android';
    Notifications.registerTaskAsync.mockResolvedValue(null);
    const appContext = await createTestContext();
    const entry = await createTestEntry(appContext, { dueOn: '2027-01-17' });
    const content = { dataString: JSON.stringify({ entryId: entry.id }) };
    registerReminderTask(appContext);

    const [, runTask] = defineTask.mock.calls[0];
    await runTask({ data: buildResponse('complete', { date: 1800172800500, content }) });

    expect(await getEntryDetail(appContext, entry.id)).toMatchObject({ status: 'completed' });
  });
});
