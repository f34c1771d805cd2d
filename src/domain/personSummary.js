import { getDueGroup } from './dueDates';
import { DIRECTIONS } from './entries';
import { getGrossTotals, getNetBalances } from './totals';

/**
 * Summarizes one person's `openEntries`: the net `balances` per currency, `primaryCurrency` first, the quantity of
 * items in each direction, and the entry counts.
 */
export function summarizeOpenEntries(openEntries, { today, primaryCurrency }) {
  const totals = getGrossTotals(openEntries, primaryCurrency);
  const balances = getNetBalances(totals);
  const isPrimary = ({ currency }) => currency === primaryCurrency;
  const countDueGroup = (group) => openEntries.filter(({ dueOn }) => getDueGroup(dueOn, today) === group).length;
  return {
    balances: [...balances.filter(isPrimary), ...balances.filter((balance) => !isPrimary(balance))],
    itemCounts: { lent: totals.lent.itemCount, borrowed: totals.borrowed.itemCount },
    openCount: openEntries.length,
    overdueCount: countDueGroup('overdue'),
    dueTodayCount: countDueGroup('today'),
  };
}

/** Returns `lent` for a positive `netMinor`, `borrowed` for a negative one and `even` for 0. */
export function getNetDirection(netMinor) {
  if (netMinor === 0) return 'even';
  return netMinor > 0 ? 'lent' : 'borrowed';
}

export function isOpenBothWays({ lentMinor, borrowedMinor }) {
  return lentMinor > 0 && borrowedMinor > 0;
}

/** Returns one `{ direction, count }` per direction in which a summary has items. */
export function getItemBalances({ itemCounts }) {
  return DIRECTIONS.map((direction) => ({ direction, count: itemCounts[direction] })).filter(({ count }) => count > 0);
}
