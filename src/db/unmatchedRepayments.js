import { REPAYMENT_COLUMNS } from './repayments';

// Only a merge can separate a repayment from its entry. It records such repayments as candidates, so that Home checks
// those few rows and not every repayment. CROSS JOIN makes SQLite start from the candidates.
const UNMATCHED_REPAYMENTS = `repayment_review_candidates
  CROSS JOIN repayments ON repayments.id = repayment_id
  CROSS JOIN entries ON entries.id = repayments.entry_id
  WHERE repayments.deleted_at IS NULL
    AND (entries.deleted_at IS NOT NULL OR entries.currency IS NOT repayments.currency)`;

export function insertReviewCandidate(executor, repaymentId) {
  return executor.run('INSERT OR IGNORE INTO repayment_review_candidates (repayment_id) VALUES (?)', [repaymentId]);
}

/**
 * Returns the live repayments that count toward no entry, latest first. `reason` is `entryDeleted`, `entryIsItem` or
 * `currencyDiffers`. `entryTitle` and `personName` are null when this device only ever saw the entry's tombstone.
 */
export function selectUnmatchedRepayments(executor) {
  return executor.getAll(
    `SELECT ${REPAYMENT_COLUMNS}, entries.title AS entryTitle, entries.currency AS entryCurrency,
       (SELECT name FROM people WHERE people.id = entries.person_id) AS personName,
       CASE WHEN entries.deleted_at IS NOT NULL THEN 'entryDeleted'
         WHEN entries.kind = 'item' THEN 'entryIsItem'
         ELSE 'currencyDiffers' END AS reason
     FROM ${UNMATCHED_REPAYMENTS} ORDER BY repayments.paid_on DESC, repayments.created_at DESC, repayments.id`,
  );
}
