import { enforceFreeTierLimits } from './freeTier';
import { getToday } from './today';

/** Calls `listener` after each commit that changed the ledger or the settings. Returns the unsubscribe function. */
export function subscribeToCommits(appContext, listener) {
  appContext.commitListeners.add(listener);
  return () => appContext.commitListeners.delete(listener);
}

export function notifyCommitListeners(appContext) {
  appContext.commitListeners.forEach((listener) => listener());
}

/**
 * The one write path. `task` receives the transaction: an executor with `now`, `today`, `createId` and `markChanged`.
 * If it throws or exceeds a free-tier limit, nothing is stored. Listeners run only if it called `markChanged`.
 * `isLimitExempt` is for sync merges, restores and local bookkeeping.
 */
export async function runWriteTransaction(appContext, task, { isLimitExempt = false } = {}) {
  let hasChanges = false;
  const result = await appContext.database.write((executor) => {
    const transaction = {
      ...executor,
      now: appContext.clock.getNow(),
      today: getToday(appContext),
      createId: appContext.createId,
      markChanged: () => {
        hasChanges = true;
      },
    };
    return isLimitExempt ? task(transaction) : enforceFreeTierLimits(transaction, () => task(transaction));
  });
  if (hasChanges) notifyCommitListeners(appContext);
  return result;
}
