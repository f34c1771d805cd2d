import { omitValidFields } from './errors';
import { getLatestPaidOn, getRepaymentErrors } from './validation';

// A settlement is `{ currency, direction, amountMinor, includesOffset, paidOn, note }`: one payment toward a person's
// open entries of that currency and direction. An offset first cancels equal amounts in both directions.

const UNDATED_SORT_KEY = '9999-12-31';

function compareDates(firstDate, secondDate) {
  if (firstDate === secondDate) return 0;
  return firstDate < secondDate ? -1 : 1;
}

function comparePaymentOrder(first, second) {
  const dueOrder = compareDates(first.dueOn ?? UNDATED_SORT_KEY, second.dueOn ?? UNDATED_SORT_KEY);
  return dueOrder || compareDates(first.lentOn, second.lentOn);
}

function sumRemaining(entries, currency, direction) {
  return entries
    .filter((entry) => entry.currency === currency && entry.direction === direction)
    .reduce((sum, entry) => sum + entry.remainingMinor, 0);
}

/** Returns `offsetMinor`, which is cancelled in each direction, and `payableMinor`, the largest possible payment. */
export function getSettlementLimits(openEntries, { currency, direction, includesOffset }) {
  const lentMinor = sumRemaining(openEntries, currency, 'lent');
  const borrowedMinor = sumRemaining(openEntries, currency, 'borrowed');
  const offsetMinor = includesOffset ? Math.min(lentMinor, borrowedMinor) : 0;
  return { offsetMinor, payableMinor: (direction === 'lent' ? lentMinor : borrowedMinor) - offsetMinor };
}

/**
 * Spreads the offset and then the payment over `openEntries`: earliest due first, undated last, then earliest lent,
 * then in the given order. Returns `{ entry, offsetMinor, paymentMinor, remainingAfterMinor }` for every entry of the
 * currency, in that order. No entry receives more than its remaining balance.
 */
export function allocateSettlement(openEntries, settlement) {
  const { offsetMinor: totalOffsetMinor } = getSettlementLimits(openEntries, settlement);
  const unallocatedOffsets = { lent: totalOffsetMinor, borrowed: totalOffsetMinor };
  const unallocatedPayments = { lent: 0, borrowed: 0, [settlement.direction]: settlement.amountMinor };
  const entries = openEntries.filter(({ currency }) => currency === settlement.currency).sort(comparePaymentOrder);

  const allocations = [];
  for (const entry of entries) {
    const { direction, remainingMinor } = entry;
    const offsetMinor = Math.min(unallocatedOffsets[direction], remainingMinor);
    const paymentMinor = Math.min(unallocatedPayments[direction], remainingMinor - offsetMinor);
    unallocatedOffsets[direction] -= offsetMinor;
    unallocatedPayments[direction] -= paymentMinor;
    const remainingAfterMinor = remainingMinor - offsetMinor - paymentMinor;
    allocations.push({ entry, offsetMinor, paymentMinor, remainingAfterMinor });
  }
  return allocations;
}

export function isAllocated({ offsetMinor, paymentMinor }) {
  return offsetMinor + paymentMinor > 0;
}

/** Returns the date of the repayment that a settlement dated `paidOn` adds to `entry`. */
export function getEntryPaidOn(entry, paidOn, today) {
  return paidOn === today ? getLatestPaidOn(entry, today) : paidOn;
}

/**
 * Returns `{ code, params }` keyed by field name. A settlement follows the rules of one repayment on the sum of the
 * entries that it reaches, except that an offset needs no payment.
 */
export function getSettlementErrors(openEntries, settlement, today) {
  const { offsetMinor, payableMinor } = getSettlementLimits(openEntries, settlement);
  const latestLentOn = allocateSettlement(openEntries, settlement)
    .filter(isAllocated)
    .reduce((latestDate, { entry }) => (entry.lentOn > latestDate ? entry.lentOn : latestDate), '');
  const combinedEntry = { currency: settlement.currency, remainingMinor: payableMinor, lentOn: latestLentOn };
  const paidOn = getEntryPaidOn(combinedEntry, settlement.paidOn, today);
  const errors = getRepaymentErrors(combinedEntry, { ...settlement, paidOn }, today);
  const isOffsetOnly = settlement.amountMinor === 0 && offsetMinor > 0;
  return isOffsetOnly ? omitValidFields({ ...errors, amount: null }) : errors;
}
