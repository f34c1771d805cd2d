import { completeEntry, deleteEntry, reopenEntry, updateEntry } from '../../../src/services/entries';
import { getEntryDetail } from '../../../src/services/entryQueries';
import { drainActionQueue, handleReminderAction } from '../../../src/services/reminders/reminderActions';
import { deliverNextReminder, getScheduledInstants, getScheduledRequests } from '../../support/reminders';
import { createTestContext, createTestEntry } from '../../support/testContext';

let appContext;
let entry;
let notification;

beforeEach(async () => {
  appContext = await createTestContext();
  entry = await createTestEntry(appContext, { kind: 'item', title: 'Ladder', dueOn: '2027-01-17' });
  notification = await deliverNextReminder(appContext);
  appContext.clock.setNow('2027-01-17T10:30:00Z');
});

function pressButton(type) {
  return handleReminderAction(appContext, appContext.notifications.respond(notification, type));
}

function enqueuePress(type) {
  const response = appContext.notifications.respond(notification, type);
  appContext.actionQueue.enqueueAction({ ...response, actedAt: appContext.clock.getNow() });
}

function getStoredEntry() {
  return getEntryDetail(appContext, entry.id);
}

describe('complete', () => {
  test('completes the entry', async () => {
    await pressButton('complete');

    expect(await getStoredEntry()).toMatchObject({ status: 'completed' });
  });

  test('leaves a reopened entry open when the same action arrives again', async () => {
    await pressButton('complete');
    await reopenEntry(appContext, entry.id);

    await pressButton('complete');

    expect(await getStoredEntry()).toMatchObject({ status: 'open' });
  });

  test('keeps the completion time of an entry that is already completed', async () => {
    await completeEntry(appContext, entry.id);
    appContext.clock.setNow('2027-01-18T10:30:00Z');

    await pressButton('complete');

    expect(await getStoredEntry()).toMatchObject({ completedAt: Date.parse('2027-01-17T10:30:00Z') });
  });

  test('does nothing to a deleted entry', async () => {
    await deleteEntry(appContext, entry.id);

    await pressButton('complete');

    expect(await getStoredEntry()).toBeNull();
  });

  test('keeps the notification when the write fails', async () => {
    jest.spyOn(appContext.database, 'write').mockRejectedValueOnce(new Error('SQLITE_FULL'));

    await expect(pressButton('complete')).rejects.toThrow('SQLITE_FULL');

    expect(appContext.notifications.getDelivered()).toHaveLength(1);
  });
});

describe('snooze', () => {
  test('fires again 24 hours after the press', async () => {
    await pressButton('snooze');

    expect(await getScheduledInstants(appContext)).toEqual(['2027-01-18T10:30Z']);
  });

  test('does not move the due date', async () => {
    await pressButton('snooze');

    expect(await getStoredEntry()).toMatchObject({ dueOn: '2027-01-17' });
  });

  test('dismisses the notification', async () => {
    await pressButton('snooze');

    expect(appContext.notifications.getDelivered()).toEqual([]);
  });

  test('names the due date instead of saying today', async () => {
    await pressButton('snooze');

    const [request] = await getScheduledRequests(appContext);

    expect(request.body).toBe('Snoozed yesterday. To be returned to you by 17 January.');
  });

  test('keeps its time when the same action arrives again', async () => {
    await pressButton('snooze');
    appContext.clock.setNow('2027-01-17T15:00:00Z');

    await pressButton('snooze');

    expect(await getScheduledInstants(appContext)).toEqual(['2027-01-18T10:30Z']);
  });

  test('can be snoozed repeatedly', async () => {
    for (let pressIndex = 0; pressIndex < 2; pressIndex += 1) {
      await pressButton('snooze');
      notification = await deliverNextReminder(appContext);
    }

    await pressButton('snooze');

    expect(await getScheduledInstants(appContext)).toEqual(['2027-01-20T10:30Z']);
  });

  test('works on a notification that was delivered months ago', async () => {
    appContext.clock.setNow('2027-06-01T10:30:00Z');

    await pressButton('snooze');

    expect(await getScheduledInstants(appContext)).toEqual(['2027-06-02T10:30Z']);
  });

  test('does nothing to a completed entry', async () => {
    await completeEntry(appContext, entry.id);

    await pressButton('snooze');
    await reopenEntry(appContext, entry.id);

    expect(await getScheduledInstants(appContext)).toEqual([]);
  });

  test('is replaced by the plan when the due date moves', async () => {
    await pressButton('snooze');

    await updateEntry(appContext, entry.id, { dueOn: '2027-02-01' });

    expect(await getScheduledInstants(appContext)).toEqual(['2027-02-01T08:00Z']);
  });

  test('is cancelled when the plan becomes none', async () => {
    await pressButton('snooze');

    await updateEntry(appContext, entry.id, { reminderPlan: 'none' });

    expect(await getScheduledInstants(appContext)).toEqual([]);
  });

  test('is restored by undoing a completion', async () => {
    await pressButton('snooze');
    await completeEntry(appContext, entry.id);
    await appContext.reconcileDerivedState();

    await reopenEntry(appContext, entry.id);

    expect(await getScheduledInstants(appContext)).toEqual(['2027-01-18T10:30Z']);
  });
});

describe('the action queue', () => {
  test('dates a completion at the press when the app is opened weeks later', async () => {
    enqueuePress('complete');
    appContext.clock.setNow('2027-03-01T12:00:00Z');

    await appContext.reconcileDerivedState();

    expect(await getStoredEntry()).toMatchObject({ completedAt: Date.parse('2027-01-17T10:30:00Z') });
  });

  test('is empty after reconciling', async () => {
    enqueuePress('complete');

    await appContext.reconcileDerivedState();

    expect(await appContext.actionQueue.listActions()).toEqual([]);
  });

  test('keeps an action whose write failed', async () => {
    enqueuePress('complete');
    jest.spyOn(appContext.database, 'write').mockRejectedValueOnce(new Error('SQLITE_FULL'));

    await expect(drainActionQueue(appContext)).rejects.toThrow('SQLITE_FULL');

    expect(await appContext.actionQueue.listActions()).toHaveLength(1);
  });

  test('takes precedence over the listener event for the same press', async () => {
    enqueuePress('snooze');
    appContext.clock.setNow('2027-01-17T15:00:00Z');

    await pressButton('snooze');

    expect(await getScheduledInstants(appContext)).toEqual(['2027-01-18T10:30Z']);
  });

  test('keeps one request for a snooze that iOS scheduled natively', async () => {
    enqueuePress('snooze');
    await appContext.notifications.schedule({ id: `${entry.id}.snooze`, fireAt: Date.parse('2027-01-18T10:30:00Z') });

    expect(await getScheduledInstants(appContext)).toEqual(['2027-01-18T10:30Z']);
  });

  test('does not repeat a queued snooze that has already fired', async () => {
    enqueuePress('snooze');

    appContext.clock.setNow('2027-01-18T11:00:00Z');

    expect(await getScheduledInstants(appContext)).toEqual([]);
  });

  test('applies the latest of two snoozes whatever their listing order', async () => {
    appContext.clock.setNow('2027-01-18T10:45:00Z');
    enqueuePress('snooze');
    const earlierAction = { type: 'snooze', entryId: entry.id, notificationId: 'earlier', deliveredAt: 1 };
    appContext.actionQueue.enqueueAction({ ...earlierAction, actedAt: Date.parse('2027-01-17T10:30:00Z') });

    expect(await getScheduledInstants(appContext)).toEqual(['2027-01-19T10:45Z']);
  });
});
