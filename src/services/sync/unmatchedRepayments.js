import { deleteRecord } from '../../db/rows';
import { selectUnmatchedRepayments } from '../../db/unmatchedRepayments';
import { runWriteTransaction } from '../writeTransaction';

export function getUnmatchedRepayments(appContext) {
  return appContext.database.read(selectUnmatchedRepayments);
}

/** Deletes an unmatched repayment on every device. Does nothing if a later merge or edit has matched it again. */
export function dismissUnmatchedRepayment(appContext, repaymentId) {
  return runWriteTransaction(appContext, async (transaction) => {
    const repayments = await selectUnmatchedRepayments(transaction);
    if (repayments.some(({ id }) => id === repaymentId)) await deleteRecord(transaction, 'repayments', repaymentId);
  });
}
