import { ENTRY_SUMMARY_COLUMNS } from './entries';
import { PAYMENT_ORDER, REPAYMENT_COLUMNS } from './repayments';

// A repayment in another currency than its entry, which a sync merge can leave, does not count toward the entry.
const COUNTED_REPAYMENTS = `entries JOIN repayments ON repayments.entry_id = entries.id
  AND repayments.currency = entries.currency AND repayments.deleted_at IS NULL AND entries.deleted_at IS NULL`;

/** Returns a summary of every live entry, with its note, oldest first. */
export function selectExportEntries(executor) {
  return executor.getAll(
    `SELECT ${ENTRY_SUMMARY_COLUMNS}, entries.note FROM entries WHERE deleted_at IS NULL
     ORDER BY lent_on, created_at, rowid`,
  );
}

/** Returns every repayment, with the `personName`, `direction` and `title` of its entry, in payment order. */
export function selectExportRepayments(executor) {
  return executor.getAll(
    `SELECT ${REPAYMENT_COLUMNS}, entries.direction, entries.title, people.name AS personName
     FROM ${COUNTED_REPAYMENTS} LEFT JOIN people ON people.id = entries.person_id ORDER BY ${PAYMENT_ORDER}`,
  );
}

/** Returns `{ entries, repayments }`, the row counts of the two exports. */
export function countExportRows(executor) {
  return executor.getFirst(
    `SELECT (SELECT COUNT(*) FROM entries WHERE deleted_at IS NULL) AS entries,
       (SELECT COUNT(*) FROM ${COUNTED_REPAYMENTS}) AS repayments`,
  );
}
