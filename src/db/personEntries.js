import { ENTRY_SUMMARY_COLUMNS, IS_COMPLETED, IS_OPEN } from './entries';
import { REPAYMENT_COLUMNS } from './repayments';

/** Returns summaries of a person's open money entries in creation order. */
export function selectOpenMoneyEntries(executor, personId) {
  return executor.getAll(
    `SELECT ${ENTRY_SUMMARY_COLUMNS} FROM entries INDEXED BY entries_by_person
     WHERE person_id = ? AND ${IS_OPEN} AND kind = 'money' ORDER BY created_at, rowid`,
    [personId],
  );
}

/** Returns the repayments of a person's open entries and latest `completedLimit` completed ones, in payment order. */
export function selectRecentRepayments(executor, personId, completedLimit) {
  return executor.getAll(
    `SELECT ${REPAYMENT_COLUMNS} FROM repayments INDEXED BY repayments_by_entry
     WHERE deleted_at IS NULL AND entry_id IN (
       SELECT id FROM entries INDEXED BY entries_by_person WHERE person_id = ?1 AND ${IS_OPEN}
       UNION ALL
       SELECT id FROM (SELECT id FROM entries INDEXED BY entries_by_person WHERE person_id = ?1 AND ${IS_COMPLETED}
         ORDER BY completed_at DESC, id DESC LIMIT ?2)
     ) ORDER BY paid_on`,
    [personId, completedLimit],
  );
}
