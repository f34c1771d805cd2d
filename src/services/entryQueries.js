import { PAGE_SIZE } from '../constants/limits';
import { selectAttachments } from '../db/attachments';
import { selectCompletedEntries, selectEntry, selectOpenEntries, selectUsedCurrencies } from '../db/entries';
import { selectRepayments } from '../db/repayments';
import { addRunningBalances, getMatchingRepayments } from '../domain/entries';
import { getGrossTotals } from '../domain/totals';
import { getSettings } from './settings';

/** Returns the open `entries` that match `searchText`, and the `totals` of all open entries. */
export async function getHomeData(appContext, { searchText = '' } = {}) {
  const { defaultCurrency } = await getSettings(appContext);
  return appContext.database.read(async (executor) => {
    const openEntries = await selectOpenEntries(executor);
    const entries = searchText.trim() === '' ? openEntries : await selectOpenEntries(executor, { searchText });
    return { entries, openEntryCount: openEntries.length, totals: getGrossTotals(openEntries, defaultCurrency) };
  });
}

/** Returns the entry with its `repayments`, in payment order, and `attachments`; null if it is missing or deleted. */
export function getEntryDetail(appContext, entryId) {
  return appContext.database.read(async (executor) => {
    const entry = await selectEntry(executor, entryId);
    if (!entry) return null;
    const repayments = getMatchingRepayments(entry, await selectRepayments(executor, entryId));
    const attachments = await selectAttachments(executor, entryId);
    return { ...entry, repayments: addRunningBalances(entry, repayments), attachments };
  });
}

/** Returns `{ entries, hasMore }`: up to `limit` completed entries that match `filter`, latest first. */
export async function getCompletedPage(appContext, { limit = PAGE_SIZE, ...filter } = {}) {
  const rows = await appContext.database.read((executor) =>
    selectCompletedEntries(executor, { ...filter, limit: limit + 1 }),
  );
  return { entries: rows.slice(0, limit), hasMore: rows.length > limit };
}

export function getUsedCurrencies(appContext) {
  return appContext.database.read(selectUsedCurrencies);
}
