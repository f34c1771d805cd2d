import { selectOpenMoneyEntries } from '../db/entries';
import { selectPerson } from '../db/people';
import { throwFirstFieldError } from '../domain/errors';
import { summarizeOpenEntries } from '../domain/personSummary';
import { allocateSettlement, getEntryPaidOn, getSettlementErrors, isAllocated } from '../domain/settlement';
import { getSettings } from './settings';
import { getToday } from './today';
import { addRepayment } from './transactionSteps';
import { runWriteTransaction } from './writeTransaction';

/** Returns the `person`, their open money `entries` and their `balances`; null if the person is missing or deleted. */
export async function getSettlementData(appContext, personId) {
  const { defaultCurrency } = await getSettings(appContext);
  return appContext.database.read(async (executor) => {
    const person = await selectPerson(executor, personId);
    if (!person) return null;
    const entries = await selectOpenMoneyEntries(executor, personId);
    const { balances } = summarizeOpenEntries(entries, {
      today: getToday(appContext),
      primaryCurrency: defaultCurrency,
    });
    return { person, entries, balances };
  });
}

/**
 * Records a settlement, as `domain/settlement.js` defines it, as repayments on the entries of `personId`, all or none.
 * Returns `{ repaymentIds, completedCount }`; `deleteRepayments(appContext, repaymentIds)` undoes it.
 */
export function recordSettlement(appContext, { personId, ...settlement }) {
  return runWriteTransaction(appContext, async (transaction) => {
    const entries = await selectOpenMoneyEntries(transaction, personId);
    const errors = getSettlementErrors(entries, settlement, transaction.today);
    throwFirstFieldError(`a settlement with personId ${personId}`, errors);

    const allocations = allocateSettlement(entries, settlement).filter(isAllocated);
    const repaymentIds = [];
    for (const { entry, offsetMinor, paymentMinor } of allocations) {
      const paidOn = getEntryPaidOn(entry, settlement.paidOn, transaction.today);
      const fields = { entryId: entry.id, paidOn, note: settlement.note };
      if (offsetMinor > 0) {
        repaymentIds.push(await addRepayment(transaction, { ...fields, kind: 'offset', amountMinor: offsetMinor }));
      }
      if (paymentMinor > 0) {
        repaymentIds.push(await addRepayment(transaction, { ...fields, kind: 'payment', amountMinor: paymentMinor }));
      }
    }
    const completedCount = allocations.filter(({ remainingAfterMinor }) => remainingAfterMinor === 0).length;
    return { repaymentIds, completedCount };
  });
}
