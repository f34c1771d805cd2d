import { setImmediate as flushPromises } from 'node:timers/promises';
import { createFakeNotifications } from '../../../dev/fakes/notifications';
import { setDueDate } from '../../../src/services/entries';
import { requestPermissionOnFirstReminder } from '../../../src/services/reminders/reminderPermission';
import { updateSettings } from '../../../src/services/settings';
import { getScheduledInstants } from '../../support/reminders';
import { createTestContext, createTestEntry } from '../../support/testContext';

let appContext;

beforeEach(async () => {
  appContext = await createTestContext({ notifications: createFakeNotifications({ permission: 'undetermined' }) });
});

function simulateLaunch() {
  appContext.clock.advanceTime(60_000);
  requestPermissionOnFirstReminder(appContext, () => {});
}

async function getPromptCount() {
  await flushPromises();
  return appContext.notifications.getCallCounts().requestPermission;
}

test('prompts when the first entry with a reminder is saved', async () => {
  simulateLaunch();

  await createTestEntry(appContext, { dueOn: '2027-01-17' });

  expect(await getPromptCount()).toBe(1);
});

test('prompts when an earlier entry is given a due date', async () => {
  const entry = await createTestEntry(appContext);
  simulateLaunch();

  await setDueDate(appContext, entry.id, '2027-01-17');

  expect(await getPromptCount()).toBe(1);
});

test('does not prompt for an entry without a reminder', async () => {
  simulateLaunch();

  await createTestEntry(appContext, { dueOn: '2027-01-17', reminderPlan: 'none' });

  expect(await getPromptCount()).toBe(0);
});

test('does not prompt for an unrelated commit after launch', async () => {
  await createTestEntry(appContext, { dueOn: '2027-01-17' });
  simulateLaunch();

  await updateSettings(appContext, { isPro: true });

  expect(await getPromptCount()).toBe(0);
});

test('prompts when a restore brings the first reminder, with its old timestamp', async () => {
  simulateLaunch();

  appContext.clock.setNow('2026-06-01T12:00:00Z');
  await createTestEntry(appContext, { dueOn: '2027-01-17' });

  expect(await getPromptCount()).toBe(1);
});

test('does not prompt when the sync at launch brings the first reminder', async () => {
  await updateSettings(appContext, { syncEnabled: true });
  simulateLaunch();

  appContext.clock.setNow('2026-06-01T12:00:00Z');
  await createTestEntry(appContext, { dueOn: '2027-01-17' });

  expect(await getPromptCount()).toBe(0);
});

test('does not prompt again after a dismissed prompt', async () => {
  appContext.notifications = createFakeNotifications({ permission: 'undetermined', promptResult: 'undetermined' });
  simulateLaunch();

  await createTestEntry(appContext, { dueOn: '2027-01-17' });
  await createTestEntry(appContext, { dueOn: '2027-01-18' });

  expect(await getPromptCount()).toBe(1);
});

test('schedules nothing while permission is denied', async () => {
  appContext.notifications.setPermission('denied');

  await createTestEntry(appContext, { dueOn: '2027-01-17' });

  expect(await getScheduledInstants(appContext)).toEqual([]);
});

test('schedules the saved plans when permission is granted later', async () => {
  appContext.notifications.setPermission('denied');
  await createTestEntry(appContext, { dueOn: '2027-01-17' });
  await appContext.reconcileDerivedState();

  appContext.notifications.setPermission('granted');

  expect(await getScheduledInstants(appContext)).toEqual(['2027-01-17T08:00Z']);
});
