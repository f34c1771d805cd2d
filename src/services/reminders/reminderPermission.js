import { hasReminderSavedSince } from '../../db/reminders';
import { subscribeToCommits } from '../writeTransaction';

/** Shows the system prompt, if the OS still allows one, and schedules whatever its answer permits. */
export async function requestReminderPermission(appContext) {
  await appContext.notifications.requestPermission();
  await appContext.reconcileDerivedState();
}

async function isPromptNeeded(appContext, savedSince) {
  if ((await appContext.notifications.getPermission()) !== 'undetermined') return false;
  return appContext.database.read((executor) => hasReminderSavedSince(executor, savedSince));
}

/**
 * Prompts once, after the first commit that saves an entry with a reminder. Entries from before this call do not
 * count, so a sync or a purchase check at launch cannot prompt. Returns the unsubscribe function.
 */
export function requestPermissionOnFirstReminder(appContext, onAnswer) {
  const startedAt = appContext.clock.getNow();
  let hasPrompted = false;

  async function promptIfNeeded() {
    const isNeeded = await isPromptNeeded(appContext, startedAt);
    if (!isNeeded || hasPrompted) return;
    hasPrompted = true;
    await requestReminderPermission(appContext);
    onAnswer();
  }

  return subscribeToCommits(appContext, () => {
    promptIfNeeded().catch((error) => console.warn('requesting the notification permission failed', error));
  });
}
