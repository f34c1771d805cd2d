import { useState } from 'react';
import { formatAmountInput, parseAmount } from '../../domain/money';
import { normalizeNumberText } from '../../domain/numberSymbols';
import { isOpenBothWays } from '../../domain/personSummary';
import { allocateSettlement, getSettlementErrors, getSettlementLimits } from '../../domain/settlement';
import { useFormatters } from '../../hooks/useFormatters';

const ZERO_OR_BLANK = /^0*[.,٫]?0*$/;

// A null field follows the ledger: the first currency, the whole payable amount, today.
const INITIAL_FIELDS = { currency: null, mode: 'offset', amountText: null, paidOn: null, note: '' };

/** `mode` is `offset`, or the direction of the entries to pay. It matters only when money is open both ways. */
function getTerms(balance, mode) {
  const { currency, netMinor } = balance;
  if (isOpenBothWays(balance) && mode !== 'offset') return { currency, direction: mode, includesOffset: false };
  return { currency, direction: netMinor < 0 ? 'borrowed' : 'lent', includesOffset: isOpenBothWays(balance) };
}

/** Holds and validates the Settle up form for the `entries` and `balances` of `getSettlementData`. */
export function useSettlementForm({ entries, balances }) {
  const { today, locale } = useFormatters();
  const [fields, setFields] = useState(INITIAL_FIELDS);

  const balance = balances.find(({ currency }) => currency === fields.currency) ?? balances[0];
  const { currency } = balance;
  const terms = getTerms(balance, fields.mode);
  const limits = getSettlementLimits(entries, terms);
  const typedText = limits.payableMinor > 0 ? fields.amountText : null;
  const amountText = typedText ?? formatAmountInput(limits.payableMinor, currency, locale);

  const isOffsetOnly = terms.includesOffset && ZERO_OR_BLANK.test(normalizeNumberText(amountText));
  const { amountMinor = 0, errorCode } = isOffsetOnly ? {} : parseAmount(amountText, currency, locale);
  const settlement = { ...terms, amountMinor, paidOn: fields.paidOn ?? today, note: fields.note };
  const errors = getSettlementErrors(entries, settlement, today);
  if (errorCode) errors.amount = { code: errorCode, params: { currency } };

  return {
    mode: fields.mode,
    amountText,
    balance,
    limits,
    settlement,
    errors,
    allocations: allocateSettlement(entries, settlement),
    hasChanges: fields.amountText !== null || fields.paidOn !== null || fields.note !== '',
    updateFields: (changes) => setFields((current) => ({ ...current, ...changes })),
  };
}
