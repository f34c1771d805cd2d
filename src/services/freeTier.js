import { countOpenEntries } from '../db/entries';
import { countPeople } from '../db/people';
import { selectSettings } from '../db/settings';
import { AppError } from '../domain/errors';
import { findExceededLimit } from '../domain/freeTier';

async function selectUsage(executor) {
  return { people: await countPeople(executor), openEntries: await countOpenEntries(executor) };
}

/** Returns the counts that the free tier limits: `{ people, openEntries }`. */
export function getUsage(appContext) {
  return appContext.database.read(selectUsage);
}

/**
 * Runs `task` and throws `limitReached` if it took the free tier above a limit. Comparing counts around the task
 * covers every way to add a person or open an entry. `params.limit` is `people` or `openEntries`.
 */
export async function enforceFreeTierLimits(transaction, task) {
  const { isPro } = await selectSettings(transaction);
  if (isPro) return task();

  const usageBefore = await selectUsage(transaction);
  const result = await task();
  const usageAfter = await selectUsage(transaction);
  const limit = findExceededLimit(usageBefore, usageAfter);
  if (limit) {
    throw new AppError(`${limit} count ${usageAfter[limit]} exceeds the free tier limit`, {
      code: 'limitReached',
      params: { limit },
    });
  }
  return result;
}
