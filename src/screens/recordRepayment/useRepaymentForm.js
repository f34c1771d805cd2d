import { useState } from 'react';
import { formatAmountInput, parseAmount } from '../../domain/money';
import { getLatestPaidOn, getRepaymentErrors } from '../../domain/validation';
import { useFormatters } from '../../hooks/useFormatters';

/** Holds and validates the repayment form of `entry`. The amount starts as the remaining balance. */
export function useRepaymentForm(entry) {
  const { today, locale } = useFormatters();
  const { id: entryId, currency, remainingMinor } = entry;
  const latestPaidOn = getLatestPaidOn(entry, today);
  const toAmountText = (amountMinor) => formatAmountInput(amountMinor, currency, locale);

  const [initialAmountText] = useState(() => toAmountText(remainingMinor));
  const [fields, setFields] = useState({ amountText: initialAmountText, paidOn: null, note: '' });
  const updateFields = (changes) => setFields((current) => ({ ...current, ...changes }));

  const { amountMinor, errorCode } = parseAmount(fields.amountText, currency, locale);
  const input = { entryId, amountMinor, paidOn: fields.paidOn ?? latestPaidOn, note: fields.note };
  const errors = getRepaymentErrors(entry, input, today);
  if (errorCode) errors.amount = { code: errorCode, params: { currency } };

  return {
    fields,
    input,
    errors,
    latestPaidOn,
    hasChanges: fields.amountText !== initialAmountText || fields.note !== '' || fields.paidOn !== null,
    updateFields,
    setAmount: (presetMinor) => updateFields({ amountText: toAmountText(presetMinor) }),
  };
}
