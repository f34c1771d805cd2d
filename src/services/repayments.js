import { selectRepayment } from '../db/repayments';
import { addRepayment, removeRepayment, requireEntry } from './transactionSteps';
import { runWriteTransaction } from './writeTransaction';

/** Inserts a payment and returns `{ repaymentId, entry }`. Throws when `amountMinor` exceeds the remaining balance. */
export function recordRepayment(appContext, { entryId, amountMinor, paidOn, note }) {
  return runWriteTransaction(appContext, async (transaction) => {
    const repaymentId = await addRepayment(transaction, { entryId, amountMinor, paidOn, note });
    return { repaymentId, entry: await requireEntry(transaction, entryId) };
  });
}

/** Deletes repayments and reopens their entries. An id that is already deleted is skipped. */
export function deleteRepayments(appContext, repaymentIds) {
  return runWriteTransaction(appContext, async (transaction) => {
    for (const repaymentId of repaymentIds) {
      const repayment = await selectRepayment(transaction, repaymentId);
      if (repayment) await removeRepayment(transaction, repayment);
    }
  });
}
