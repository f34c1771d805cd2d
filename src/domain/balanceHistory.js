import { groupByKey } from './collections';
import { getMatchingRepayments } from './entries';

/**
 * Returns the dated changes that `entry` made to the net balance; lent is positive. They sum to its signed remaining
 * balance while it is open and to 0 once it is completed, even if it was settled unpaid or a sync merge overpaid it.
 */
function getBalanceChanges(entry, repayments, today) {
  const sign = entry.direction === 'lent' ? 1 : -1;
  const lastDate = entry.completedOn !== null && entry.completedOn < today ? entry.completedOn : today;
  // An edit, a sync merge or a time zone change can leave a date outside the period in which the entry was open.
  const clampDate = (date) => {
    const dateFromLoan = date < entry.lentOn ? entry.lentOn : date;
    return dateFromLoan > lastDate ? lastDate : dateFromLoan;
  };

  const changes = [{ date: clampDate(entry.lentOn), changeMinor: sign * entry.amountMinor }];
  let remainingMinor = entry.amountMinor;
  for (const repayment of getMatchingRepayments(entry, repayments)) {
    const repaidMinor = Math.min(repayment.amountMinor, remainingMinor);
    changes.push({ date: clampDate(repayment.paidOn), changeMinor: -sign * repaidMinor });
    remainingMinor -= repaidMinor;
  }
  if (entry.completedOn !== null) changes.push({ date: lastDate, changeMinor: -sign * remainingMinor });
  return changes;
}

function accumulateChanges(changes, startDate) {
  const changesByDate = groupByKey(changes, ({ date }) => (startDate !== null && date < startDate ? startDate : date));
  const points = [];
  let balanceMinor = 0;
  for (const date of [...changesByDate.keys()].sort()) {
    const dayChangeMinor = changesByDate.get(date).reduce((sum, { changeMinor }) => sum + changeMinor, 0);
    balanceMinor += dayChangeMinor;
    if (dayChangeMinor !== 0) points.push({ date, balanceMinor });
  }
  return points;
}

/**
 * Returns one `{ currency, openingMinor, points }` per currency whose net balance has been other than 0. `points` has
 * the end-of-day `{ date, balanceMinor }` of each day on which the balance changed, and `openingMinor` is the balance
 * before the first of them.
 *
 * Each of `entries` has `completedOn`, a calendar date or null; `repayments` are in payment order. With a `startDate`
 * the history begins at the end of that day, and `entries` may omit those completed by then, which no longer count.
 */
export function getBalanceHistories({ entries, repayments, today, startDate = null }) {
  const repaymentsByEntryId = groupByKey(repayments, ({ entryId }) => entryId);
  const moneyEntries = entries.filter(({ kind }) => kind === 'money');
  const histories = [];
  for (const [currency, currencyEntries] of groupByKey(moneyEntries, (entry) => entry.currency)) {
    const changes = currencyEntries.flatMap((entry) =>
      getBalanceChanges(entry, repaymentsByEntryId.get(entry.id) ?? [], today),
    );
    const points = accumulateChanges(changes, startDate);
    if (points.length === 0) continue;
    histories.push({ currency, openingMinor: points[0].date === startDate ? points[0].balanceMinor : 0, points });
  }
  return histories;
}
