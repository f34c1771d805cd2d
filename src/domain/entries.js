export const DIRECTIONS = ['lent', 'borrowed'];
export const ENTRY_KINDS = ['money', 'item'];
export const REMINDER_PLANS = ['none', 'onDue', 'dayBefore_onDue', 'weekly_after'];

/** The stored title of a money entry that was saved without one. */
export const DEFAULT_MONEY_TITLE = 'Money';

export function hasCustomTitle({ kind, title }) {
  return kind === 'item' || title !== DEFAULT_MONEY_TITLE;
}

export function getDefaultReminderPlan(dueOn) {
  return dueOn ? 'onDue' : 'none';
}

/** Returns the repayments that count toward `entry`. A sync merge can leave others, in a different currency. */
export function getMatchingRepayments(entry, repayments) {
  return repayments.filter((repayment) => entry.kind === 'money' && repayment.currency === entry.currency);
}

/** Derives `repaidMinor`, `status` and `completedAt` from an entry and its live repayments. */
export function deriveEntryStatus(entry, repayments) {
  const matchingRepayments = getMatchingRepayments(entry, repayments);
  const repaidMinor = matchingRepayments.reduce((sum, repayment) => sum + repayment.amountMinor, 0);
  if (entry.manuallyCompletedAt !== null) {
    return { repaidMinor, status: 'completed', completedAt: entry.manuallyCompletedAt };
  }
  if (entry.kind === 'money' && repaidMinor >= entry.amountMinor) {
    const completedAt = Math.max(...matchingRepayments.map((repayment) => repayment.createdAt));
    return { repaidMinor, status: 'completed', completedAt };
  }
  return { repaidMinor, status: 'open', completedAt: null };
}

/** Adds `remainingAfterMinor` to each of `repayments`, which must be in payment order. */
export function addRunningBalances(entry, repayments) {
  let remainingAfterMinor = entry.amountMinor;
  return repayments.map((repayment) => {
    remainingAfterMinor -= repayment.amountMinor;
    return { ...repayment, remainingAfterMinor };
  });
}

/** Returns the distinct `{ preset, amountMinor }` shortcuts for the next repayment: `all`, `previous` and `half`. */
export function getRepaymentPresets({ remainingMinor, repayments }) {
  const previousPayment = repayments.filter(({ kind }) => kind === 'payment').at(-1);
  const candidates = [
    { preset: 'all', amountMinor: remainingMinor },
    { preset: 'previous', amountMinor: previousPayment?.amountMinor ?? 0 },
    { preset: 'half', amountMinor: Math.floor(remainingMinor / 2) },
  ];
  const isFirstOfAmount = (candidate) =>
    candidates.find(({ amountMinor }) => amountMinor === candidate.amountMinor) === candidate;
  return candidates
    .filter(isFirstOfAmount)
    .filter(({ amountMinor }) => amountMinor > 0 && amountMinor <= remainingMinor);
}
