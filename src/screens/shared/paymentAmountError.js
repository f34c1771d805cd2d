export const isOverpayment = (error) => error?.code === 'amountExceedsRemaining';

/** Returns an overpayment at once. Other errors wait for Save, because "0" or "1," may be an amount half typed. */
export function getVisibleAmountError(error, hasSubmitted) {
  return hasSubmitted || isOverpayment(error) ? error : null;
}
