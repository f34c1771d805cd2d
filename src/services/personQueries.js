import { countPersonEntries, selectCompletedEntries, selectOpenEntries } from '../db/entries';
import {
  countVisiblePeople,
  selectCompletedCounts,
  selectPeople,
  selectPerson,
  selectPersonWithName,
} from '../db/people';
import { selectRepaymentsOfEntries } from '../db/repayments';
import { getBalanceHistories } from '../domain/balanceHistory';
import { getWallClock } from '../domain/calendarDates';
import { groupByKey } from '../domain/collections';
import { summarizeOpenEntries } from '../domain/personSummary';
import { getSettings } from './settings';
import { getToday } from './today';

/**
 * The most completed entries of one person that a count or a balance history reads, so that neither slows as the
 * archive grows. A `completedCount` of this value means this many or more.
 */
export const COMPLETED_ENTRY_LIMIT = 100;

async function getSummaryOptions(appContext) {
  const { defaultCurrency } = await getSettings(appContext);
  return { today: getToday(appContext), primaryCurrency: defaultCurrency };
}

/**
 * Returns the total `personCount` and, by name, the people who match `searchText`: `openPeople`, each with the summary
 * of their open entries, and `settledPeople`, who have none, each with a `completedCount`.
 */
export async function getPeopleList(appContext, { searchText = '' } = {}) {
  const summaryOptions = await getSummaryOptions(appContext);
  return appContext.database.read(async (executor) => {
    const openEntriesByPersonId = groupByKey(await selectOpenEntries(executor), ({ personId }) => personId);
    const countRows = await selectCompletedCounts(executor, COMPLETED_ENTRY_LIMIT);
    const completedCountsByPersonId = new Map(countRows.map(({ personId, entryCount }) => [personId, entryCount]));

    const openPeople = [];
    const settledPeople = [];
    for (const person of await selectPeople(executor, searchText)) {
      const openEntries = openEntriesByPersonId.get(person.id);
      if (openEntries) openPeople.push({ ...person, ...summarizeOpenEntries(openEntries, summaryOptions) });
      else settledPeople.push({ ...person, completedCount: completedCountsByPersonId.get(person.id) });
    }
    return { personCount: await countVisiblePeople(executor), openPeople, settledPeople };
  });
}

function buildHistories(appContext, { openEntries, completedEntries, repayments }) {
  const timeZone = appContext.clock.getTimeZone();
  const entries = [...openEntries, ...completedEntries].map((entry) => ({
    ...entry,
    completedOn: entry.completedAt === null ? null : getWallClock(entry.completedAt, timeZone).date,
  }));
  const today = getToday(appContext);
  // Every entry beyond the limit was completed no later than the last one that was read.
  const isTruncated = completedEntries.length === COMPLETED_ENTRY_LIMIT;
  const [startDate] = isTruncated ? [entries[entries.length - 1].completedOn, today].sort() : [null];
  return getBalanceHistories({ entries, repayments, today, startDate });
}

/**
 * Returns the `person` with their `openEntries`, the `summary` of those, a `completedCount` and the balance
 * `histories`; null if the person is missing or deleted. `getCompletedPage` returns their completed entries.
 */
export async function getPersonDetail(appContext, personId) {
  const summaryOptions = await getSummaryOptions(appContext);
  return appContext.database.read(async (executor) => {
    const person = await selectPerson(executor, personId);
    if (!person) return null;
    const openEntries = await selectOpenEntries(executor, { personId });
    const completedEntries = await selectCompletedEntries(executor, { personId, limit: COMPLETED_ENTRY_LIMIT });
    const entryIds = [...openEntries, ...completedEntries].map((entry) => entry.id);
    const repayments = await selectRepaymentsOfEntries(executor, entryIds);
    return {
      person,
      openEntries,
      summary: summarizeOpenEntries(openEntries, summaryOptions),
      completedCount: completedEntries.length,
      histories: buildHistories(appContext, { openEntries, completedEntries, repayments }),
    };
  });
}

/** Returns the exact count of a person's open and completed entries. */
export function getPersonEntryCount(appContext, personId) {
  return appContext.database.read((executor) => countPersonEntries(executor, personId));
}

/** Returns a person other than `excludedPersonId` whose name equals `name`, ignoring case and accents, or null. */
export function findPersonWithName(appContext, { name, excludedPersonId = null }) {
  return appContext.database.read((executor) => selectPersonWithName(executor, name, excludedPersonId));
}
