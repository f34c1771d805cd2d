import { completeEntry, deleteEntry, reopenEntry, updateEntry } from '../../../src/services/entries';
import { reconcileReminders } from '../../../src/services/reminders/reconcileReminders';
import { deliverNextReminder, getScheduledInstants, getScheduledRequests } from '../../support/reminders';
import { createTestContext, createTestEntry, createTestRepayment } from '../../support/testContext';

let appContext;

beforeEach(async () => {
  appContext = await createTestContext({ isPro: true });
});

async function createScheduledEntry(fields) {
  const entry = await createTestEntry(appContext, { dueOn: '2027-01-17', ...fields });
  await appContext.reconcileDerivedState();
  return entry;
}

describe('plans', () => {
  test.each([
    ['none', []],
    ['onDue', ['2027-01-17T08:00Z']],
    ['dayBefore_onDue', ['2027-01-16T08:00Z', '2027-01-17T08:00Z']],
  ])('schedules plan %s', async (reminderPlan, expectedInstants) => {
    await createScheduledEntry({ reminderPlan });

    expect(await getScheduledInstants(appContext)).toEqual(expectedInstants);
  });

  test('schedules the due day and the 8 following weeks for plan weekly_after', async () => {
    await createScheduledEntry({ reminderPlan: 'weekly_after' });

    const days = (await getScheduledInstants(appContext)).map((instant) => instant.slice(5, 10));

    expect(days).toEqual(['01-17', '01-24', '01-31', '02-07', '02-14', '02-21', '02-28', '03-07', '03-14']);
  });

  test('schedules nothing for an undated entry', async () => {
    await createScheduledEntry({ dueOn: null, reminderPlan: 'onDue' });

    expect(await getScheduledInstants(appContext)).toEqual([]);
  });

  test.each([
    ['13:00', []],
    ['13:01', ['2027-01-10T12:01Z']],
  ])('at 13:00, schedules a reminder for %s today only if it is in the future', async (reminderTime, expected) => {
    await createScheduledEntry({ dueOn: '2027-01-10', reminderTime });

    expect(await getScheduledInstants(appContext)).toEqual(expected);
  });

  test('schedules the last weekly reminder of an entry that is 8 weeks overdue', async () => {
    const dates = { lentOn: '2026-11-01', dueOn: '2026-11-15' };
    await createScheduledEntry({ ...dates, reminderPlan: 'weekly_after', reminderTime: '18:00' });

    expect(await getScheduledInstants(appContext)).toEqual(['2027-01-10T17:00Z']);
  });
});

describe('changes to an entry', () => {
  test.each([
    ['completed', (entry) => completeEntry(appContext, entry.id)],
    ['fully repaid', (entry) => createTestRepayment(appContext, entry, 5000)],
    ['deleted', (entry) => deleteEntry(appContext, entry.id)],
  ])('cancels the reminders of a %s entry', async (_, changeEntry) => {
    await changeEntry(await createScheduledEntry({ reminderPlan: 'weekly_after' }));

    expect(await getScheduledInstants(appContext)).toEqual([]);
  });

  test('schedules the reminders of a reopened entry again', async () => {
    const entry = await createScheduledEntry();
    await completeEntry(appContext, entry.id);
    await appContext.reconcileDerivedState();

    await reopenEntry(appContext, entry.id);

    expect(await getScheduledInstants(appContext)).toEqual(['2027-01-17T08:00Z']);
  });

  test('moves a reminder with its due date', async () => {
    const entry = await createScheduledEntry();

    await updateEntry(appContext, entry.id, { dueOn: '2027-02-01' });

    expect(await getScheduledInstants(appContext)).toEqual(['2027-02-01T08:00Z']);
  });

  test('makes no schedule or cancel call for a change that affects no reminder', async () => {
    const entry = await createScheduledEntry({ reminderPlan: 'weekly_after' });

    await updateEntry(appContext, entry.id, { note: 'Row F' });
    await createScheduledEntry({ dueOn: null });

    expect(appContext.notifications.getCallCounts()).toMatchObject({ schedule: 9, cancel: 0 });
  });
});

describe('10 weekly plans', () => {
  beforeEach(async () => {
    for (let day = 11; day <= 20; day += 1) {
      await createTestEntry(appContext, { dueOn: `2027-01-${day}`, reminderPlan: 'weekly_after' });
    }
  });

  test('schedules the nearest 60 of their 90 reminders', async () => {
    const instants = await getScheduledInstants(appContext);

    expect([instants.length, instants[0], instants[59]]).toEqual([60, '2027-01-11T08:00Z', '2027-02-23T08:00Z']);
  });

  test('asks the user to open the app in the last scheduled reminder only', async () => {
    const requests = await getScheduledRequests(appContext);

    expect(requests.findIndex(({ body }) => body.includes('Open Lendkeep'))).toBe(59);
  });

  test('schedules the remaining reminders when the app is opened weeks later', async () => {
    await appContext.reconcileDerivedState();

    appContext.clock.setNow('2027-03-14T12:00:00Z');

    expect(await getScheduledInstants(appContext)).toEqual([
      '2027-03-15T08:00Z',
      '2027-03-16T08:00Z',
      '2027-03-17T08:00Z',
    ]);
  });
});

describe('the state of the OS', () => {
  test('rebuilds an emptied schedule without duplicates', async () => {
    await createScheduledEntry({ reminderPlan: 'dayBefore_onDue' });

    appContext.notifications.clearSchedule();
    await appContext.reconcileDerivedState();

    expect(await getScheduledInstants(appContext)).toEqual(['2027-01-16T08:00Z', '2027-01-17T08:00Z']);
  });

  test('schedules a listed request again when its alarm is not armed', async () => {
    const entry = await createScheduledEntry();
    appContext.notifications.listScheduled = async () => [{ id: `${entry.id}.day0`, isArmed: false }];

    await reconcileReminders(appContext);

    expect(appContext.notifications.getCallCounts().schedule).toBe(2);
  });

  test('keeps a reminder whose delivery the OS has delayed', async () => {
    await createScheduledEntry();

    appContext.clock.setNow('2027-01-17T08:40:00Z');

    expect(await getScheduledInstants(appContext)).toEqual(['2027-01-17T08:00Z']);
  });

  test('does not schedule a delivered reminder again', async () => {
    await createScheduledEntry();

    await deliverNextReminder(appContext);

    expect(await getScheduledInstants(appContext)).toEqual([]);
  });

  test('repeats a schedule call that failed', async () => {
    const entry = await createScheduledEntry();
    const warn = jest.spyOn(console, 'warn').mockImplementation(() => {});
    jest.spyOn(appContext.notifications, 'schedule').mockRejectedValueOnce(new Error('schedule failed'));

    await updateEntry(appContext, entry.id, { dueOn: '2027-02-01' });
    await appContext.reconcileDerivedState();

    expect(await getScheduledInstants(appContext)).toEqual(['2027-02-01T08:00Z']);
    warn.mockRestore();
  });
});

describe('clock changes', () => {
  test('keeps 09:00 across the start of daylight saving time', async () => {
    await createScheduledEntry({ dueOn: '2027-03-28', reminderPlan: 'dayBefore_onDue' });

    expect(await getScheduledInstants(appContext)).toEqual(['2027-03-27T08:00Z', '2027-03-28T07:00Z']);
  });

  test('keeps 09:00 after a change of time zone', async () => {
    await createScheduledEntry();

    appContext.clock.setTimeZone('America/New_York');

    expect(await getScheduledInstants(appContext)).toEqual(['2027-01-17T14:00Z']);
  });

  test('does not repeat a reminder in the hour that the end of daylight saving time repeats', async () => {
    await createScheduledEntry({ dueOn: '2027-10-31', reminderTime: '02:30' });
    await deliverNextReminder(appContext);

    appContext.clock.setNow('2027-10-31T01:10:00Z');

    expect(await getScheduledInstants(appContext)).toEqual([]);
  });
});

describe('delivered notifications', () => {
  test.each([
    ['completed', 0, (entry) => completeEntry(appContext, entry.id)],
    ['deleted', 0, (entry) => deleteEntry(appContext, entry.id)],
    ['given another due date', 0, (entry) => updateEntry(appContext, entry.id, { dueOn: '2027-02-01' })],
    ['given a note', 1, (entry) => updateEntry(appContext, entry.id, { note: 'Row F' })],
  ])('after the entry is %s, %i remain', async (_, expectedCount, changeEntry) => {
    const entry = await createScheduledEntry();
    await deliverNextReminder(appContext);

    await changeEntry(entry);
    await appContext.reconcileDerivedState();

    expect(appContext.notifications.getDelivered()).toHaveLength(expectedCount);
  });
});
