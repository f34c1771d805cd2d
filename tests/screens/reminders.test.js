import { screen } from '@testing-library/react-native';
import { Linking } from 'react-native';
import { createFakeNotifications } from '../../dev/fakes/notifications';
import { deliverNextReminder } from '../support/reminders';
import { emitAppState, fillField, pressControl, renderApp, runAndSettle } from '../support/renderApp';
import { createTestContext, createTestEntry } from '../support/testContext';

let appContext;

async function createLedger({ permission = 'granted', ...entryFields } = {}) {
  appContext = await createTestContext({ notifications: createFakeNotifications({ permission }) });
  await createTestEntry(appContext, { kind: 'item', title: 'Ladder', dueOn: '2027-01-17', ...entryFields });
}

async function openEntry(options) {
  await createLedger(options);
  await renderApp(appContext);
  await pressControl(/Ladder/);
}

async function openSettings(options) {
  await createLedger(options);
  await renderApp(appContext);
  await pressControl('Settings', 'tab');
}

function getButton(name) {
  return screen.getByRole('button', { name });
}

describe('notifications', () => {
  test('opens the entry of the notification that launched the app', async () => {
    await createLedger();
    appContext.notifications.respond(await deliverNextReminder(appContext), 'open');

    await renderApp(appContext);

    expect(getButton('Next reminder, No more')).toBeOnTheScreen();
  });

  test('shows a snooze as the next reminder', async () => {
    await openEntry();
    const notification = await runAndSettle(() => deliverNextReminder(appContext));

    await runAndSettle(() => appContext.notifications.respond(notification, 'snooze'));

    expect(getButton('Snoozed until, Mon 18 Jan, 09:00')).toBeOnTheScreen();
  });
});

describe('Entry Detail', () => {
  test('changes the plan', async () => {
    await openEntry();

    await pressControl('Next reminder, Sun 17 Jan, 09:00');
    await pressControl(/^Day before too/, 'radio');

    expect(getButton('Next reminder, Sat 16 Jan, 09:00')).toBeOnTheScreen();
  });

  test('changes the time', async () => {
    await openEntry();

    await pressControl(/^Next reminder/);
    await pressControl('Time, 09:00');
    await fillField('Time (HH:mm)', '18:30');
    await pressControl('Done');

    expect(getButton('Next reminder, Sun 17 Jan, 18:30')).toBeOnTheScreen();
  });

  test('turns on notifications that were never requested', async () => {
    await openEntry({ permission: 'undetermined' });

    await pressControl('Next reminder, Notifications are off');
    await pressControl('Turn on notifications');

    expect(getButton('Next reminder, Sun 17 Jan, 09:00')).toBeOnTheScreen();
  });
});

describe('Entry Editor', () => {
  test('says when the chosen plan will remind', async () => {
    await openEntry();

    await pressControl('Edit');
    await pressControl('Reminder, On the day');
    await pressControl(/^Weekly follow-ups/, 'radio');

    expect(screen.getByText('You’ll be reminded on Sun 17 Jan, then weekly until Sun 14 Mar.')).toBeOnTheScreen();
  });

  test('saves the chosen time', async () => {
    await openEntry();

    await pressControl('Edit');
    await pressControl('Time, 09:00');
    await fillField('Time (HH:mm)', '18:30');
    await pressControl('Done');
    await pressControl(/^Save/);

    expect(appContext.notifications.getScheduled()).toMatchObject([{ fireAt: Date.parse('2027-01-17T17:30:00Z') }]);
  });
});

describe('permission', () => {
  test('opens the system settings from Settings when denied', async () => {
    await openSettings({ permission: 'denied' });

    await pressControl(/^Notifications/);

    expect(Linking.openSettings).toHaveBeenCalledTimes(1);
  });

  test('shows Allowed on return from the system settings', async () => {
    await openSettings({ permission: 'denied' });

    appContext.notifications.setPermission('granted');
    await emitAppState('active');

    expect(screen.getByText('Allowed')).toBeOnTheScreen();
  });
});
