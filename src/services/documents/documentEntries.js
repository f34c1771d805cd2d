import { selectRepaymentsOfEntries } from '../../db/documents';
import { addRunningBalances } from '../../domain/entries';

/** Returns `entries`, each with its `repayments` in payment order. It runs one query, whatever the entry count. */
export async function attachRepayments(executor, entries) {
  const repaymentsByEntryId = new Map(entries.map((entry) => [entry.id, []]));
  for (const repayment of await selectRepaymentsOfEntries(executor, [...repaymentsByEntryId.keys()])) {
    repaymentsByEntryId.get(repayment.entryId).push(repayment);
  }
  return entries.map((entry) => ({
    ...entry,
    repayments: addRunningBalances(entry, repaymentsByEntryId.get(entry.id)),
  }));
}
