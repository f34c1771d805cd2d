import { useTranslation } from 'react-i18next';
import { getNetDirection } from '../../domain/personSummary';
import { useFormatters } from '../../hooks/useFormatters';
import { COMPLETED_ENTRY_LIMIT } from '../../services/personQueries';

/** The tone of each result of `getNetDirection`. */
export const TONES_BY_NET_DIRECTION = { lent: 'lent', borrowed: 'borrowed', even: 'primary' };

/** Returns functions that describe a person's balance and counts, so that their screens word them alike. */
export function usePersonText() {
  const { t } = useTranslation();
  const { formatAmount } = useFormatters();
  return {
    /** Returns "270.00 EUR owed to me", "I owe 42.50 EUR" or "even in EUR". */
    getBalanceText: ({ netMinor, currency }) =>
      t(`balance.amount.${getNetDirection(netMinor)}`, {
        amount: formatAmount(Math.abs(netMinor), currency),
        currency,
      }),

    getCompletedCountText: (count) =>
      count < COMPLETED_ENTRY_LIMIT ? String(count) : t('people.cappedCount', { count }),
  };
}
