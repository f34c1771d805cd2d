import { selectEntry, updateEntryFields } from '../../db/entries';
import { deleteActionHistory, insertAppliedAction, upsertSnooze } from '../../db/reminders';
import { DAY_MS } from '../../domain/calendarDates';
import { SNOOZE_DURATION_MS } from '../../domain/reminderSchedule';
import { runWriteTransaction } from '../writeTransaction';

const ACTION_HISTORY_RETENTION_MS = 30 * DAY_MS;

/** Applies an action of type `complete` or `snooze` as of `actedAt`, unless it was applied before. */
function applyAction(appContext, action) {
  return runWriteTransaction(appContext, async (transaction) => {
    const isFirstArrival = await insertAppliedAction(transaction, action);
    const entry = await selectEntry(transaction, action.entryId);
    if (!isFirstArrival || entry?.status !== 'open') return;

    await deleteActionHistory(transaction, transaction.now - ACTION_HISTORY_RETENTION_MS);
    if (action.type === 'complete') {
      await updateEntryFields(transaction, entry, { manuallyCompletedAt: action.actedAt });
    } else {
      const fireAt = action.actedAt + SNOOZE_DURATION_MS;
      await upsertSnooze(transaction, { entryId: entry.id, dueOn: entry.dueOn, fireAt });
      transaction.markChanged();
    }
  });
}

/** Applies the actions that the iOS delegate queued, oldest first. Each leaves the queue only after its commit. */
export async function drainActionQueue(appContext) {
  const actions = await appContext.actionQueue.listActions();
  for (const action of actions.sort((first, second) => first.actedAt - second.actedAt)) {
    await applyAction(appContext, action);
    await appContext.actionQueue.removeAction(action.id);
  }
}

/**
 * Applies the press of a notification button and resolves once reminders and widgets reflect it. If the write fails,
 * the notification is not dismissed, so the button can be pressed again.
 */
export async function handleReminderAction(appContext, response) {
  // On iOS the same press is also in the queue, with the exact time at which it happened.
  await drainActionQueue(appContext);
  await applyAction(appContext, { ...response, actedAt: appContext.clock.getNow() });
  await appContext.notifications.dismiss(response.notificationId);
  await appContext.reconcileDerivedState();
}
