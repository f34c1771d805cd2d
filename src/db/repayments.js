import { buildSelectList, IN_ID_LIST } from './rows';

export const REPAYMENT_COLUMNS = buildSelectList('repayments', [
  'id',
  'entryId',
  'kind',
  'amountMinor',
  'currency',
  'paidOn',
  'note',
  'createdAt',
]);

/** The offset and the payment of one settlement have the same instant; `kind` puts the offset first on every device. */
export const PAYMENT_ORDER = 'repayments.paid_on, repayments.created_at, repayments.kind, repayments.rowid';

export function selectRepayment(executor, repaymentId) {
  return executor.getFirst(`SELECT ${REPAYMENT_COLUMNS} FROM repayments WHERE id = ? AND deleted_at IS NULL`, [
    repaymentId,
  ]);
}

/** Returns the live repayments of an entry in payment order. */
export function selectRepayments(executor, entryId) {
  return executor.getAll(
    `SELECT ${REPAYMENT_COLUMNS} FROM repayments WHERE entry_id = ? AND deleted_at IS NULL
     ORDER BY ${PAYMENT_ORDER}`,
    [entryId],
  );
}

/** Returns the live repayments of the entries in `entryIds`, in payment order. */
export function selectRepaymentsOfEntries(executor, entryIds) {
  return executor.getAll(
    `SELECT ${REPAYMENT_COLUMNS} FROM repayments WHERE entry_id ${IN_ID_LIST} AND deleted_at IS NULL
     ORDER BY ${PAYMENT_ORDER}`,
    [JSON.stringify(entryIds)],
  );
}
