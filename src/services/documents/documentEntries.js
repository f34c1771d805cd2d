import { selectRepaymentsOfEntries } from '../../db/repayments';
import { groupByKey } from '../../domain/collections';
import { addRunningBalances, getMatchingRepayments } from '../../domain/entries';

/** Returns `entries`, each with its `repayments` in payment order. It runs one query, whatever the entry count. */
export async function attachRepayments(executor, entries) {
  const entryIds = entries.map((entry) => entry.id);
  const repayments = await selectRepaymentsOfEntries(executor, entryIds);
  const repaymentsByEntryId = groupByKey(repayments, (repayment) => repayment.entryId);
  return entries.map((entry) => {
    const matchingRepayments = getMatchingRepayments(entry, repaymentsByEntryId.get(entry.id) ?? []);
    return { ...entry, repayments: addRunningBalances(entry, matchingRepayments) };
  });
}
