import { useMemo } from 'react';
import { countDaysBetween } from '../domain/calendarDates';
import { formatDate, formatTime, needsYear } from '../domain/dateFormats';
import { formatAmount, formatAmountNumber } from '../domain/money';
import { getNumberSymbols } from '../domain/numberSymbols';
import { i18n } from '../locales/i18n';
import { useLedgerStore } from '../store/ledgerStore';

const MAX_RELATIVE_FUTURE_DAYS = 6;
const MAX_RELATIVE_PAST_DAYS = 30;

// Every list row formats text, and `useTranslation` copies the i18next instance for each component that calls it.
const { t } = i18n;

function createFormatters({ languageTag: locale, uses24HourClock }, today) {
  const formatters = {
    today,
    locale,
    formatAmount: (amountMinor, currency) => formatAmount(amountMinor, currency, locale),
    formatAmountNumber: (amountMinor, currency) => formatAmountNumber(amountMinor, currency, locale),
    formatInteger: getNumberSymbols(locale).formatInteger,
    formatDate: (date, style) => formatDate(date, { locale, style, today }),
    formatTime: (time) => formatTime(time, { locale, uses24HourClock }),

    /** Returns "Today", "Yesterday" or the date. */
    formatPastDate(date) {
      const dayCount = countDaysBetween(date, today);
      if (dayCount === 0) return t('common.today');
      return dayCount === 1 ? t('common.yesterday') : formatters.formatDate(date);
    },

    /** Returns "Due 3 days ago", "Today", "In 4 days" or the date; with `isStandalone`, each starts with "Due". */
    formatDueDate(dueOn, { isStandalone = false } = {}) {
      const dayCount = countDaysBetween(today, dueOn);
      const context = isStandalone ? 'standalone' : undefined;
      if (dayCount < -MAX_RELATIVE_PAST_DAYS) return t('due.pastDate', { date: formatters.formatDate(dueOn) });
      if (dayCount < 0) return t('due.daysAgo', { count: -dayCount });
      if (dayCount === 0) return t('due.today', { context });
      if (dayCount <= MAX_RELATIVE_FUTURE_DAYS) return t('due.inDays', { count: dayCount, context });
      return t('due.date', {
        date: formatters.formatDate(dueOn, needsYear(dueOn, today) ? 'short' : 'weekday'),
        context,
      });
    },

    /** Returns the title, after the quantity when that is above 1. */
    formatTitle: ({ title, quantity }) =>
      quantity > 1 ? t('entry.quantityTitle', { quantity: formatters.formatInteger(quantity), title }) : title,

    /** Translates a thrown error or a field error, `{ code, params }`. Returns null for none. */
    formatError(error) {
      if (!error) return null;
      const { amountMinor, currency, date, ...params } = error.params ?? {};
      return t([`errors.${error.code}`, 'errors.unexpected'], {
        ...params,
        currency,
        amount: currency && amountMinor !== undefined ? formatters.formatAmount(amountMinor, currency) : undefined,
        date: date && formatters.formatDate(date),
      });
    },
  };
  return formatters;
}

/** Returns `today`, `locale`, and functions that format values for the device's locale. */
export function useFormatters() {
  const locale = useLedgerStore((state) => state.locale);
  const today = useLedgerStore((state) => state.today);
  return useMemo(() => createFormatters(locale, today), [locale, today]);
}
