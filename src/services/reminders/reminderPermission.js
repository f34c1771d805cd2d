import { hasReminderSavedSince } from '../../db/reminders';
import { selectSettings } from '../../db/settings';
import { subscribeToCommits } from '../writeTransaction';

/** Shows the system prompt, if the OS still allows one, and schedules whatever its answer permits. */
export async function requestReminderPermission(appContext) {
  await appContext.notifications.requestPermission();
  await appContext.reconcileDerivedState();
}

/**
 * Returns the instant from which a saved reminder is the user's doing. Restored and newly synced entries keep their
 * old timestamps, so on a device that launches with no reminder and with sync off, any timestamp counts.
 */
async function selectPromptThreshold(executor, launchedAt) {
  const { syncEnabled } = await selectSettings(executor);
  return syncEnabled || (await hasReminderSavedSince(executor, 0)) ? launchedAt : 0;
}

/**
 * Prompts once, after the first commit that saves an entry with a reminder, and then calls `onAnswer`. A sync or a
 * purchase check at launch does not prompt. Returns the unsubscribe function.
 */
export function requestPermissionOnFirstReminder(appContext, onAnswer) {
  const { clock, database, notifications } = appContext;
  const launchedAt = clock.getNow();
  const thresholdPromise = database.read((executor) => selectPromptThreshold(executor, launchedAt));
  let hasPrompted = false;

  async function promptIfNeeded() {
    if ((await notifications.getPermission()) !== 'undetermined') return;
    const threshold = await thresholdPromise;
    const hasNewReminder = await database.read((executor) => hasReminderSavedSince(executor, threshold));
    if (!hasNewReminder || hasPrompted) return;
    hasPrompted = true;
    await requestReminderPermission(appContext);
    await onAnswer();
  }

  return subscribeToCommits(appContext, () => {
    promptIfNeeded().catch((error) => console.warn('requesting the notification permission failed', error));
  });
}
