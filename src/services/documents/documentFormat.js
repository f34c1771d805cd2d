import { formatDate } from '../../domain/dateFormats';
import { formatAmount } from '../../domain/money';
import { i18n } from '../../locales/i18n';
import { getSettings } from '../settings';
import { getToday } from '../today';

/** Joins `parts` as "a, b and c". Hermes lacks `Intl.ListFormat`. */
export function formatList(parts) {
  if (parts.length < 2) return parts.join('');
  return i18n.t('documents.list', { leading: parts.slice(0, -1).join(', '), last: parts[parts.length - 1] });
}

/** Returns `today`, `defaultCurrency` and the formatters that messages and statements use, in the device's locale. */
export async function getDocumentFormat(appContext) {
  const { defaultCurrency } = await getSettings(appContext);
  const { languageTag: locale } = appContext.getLocale();
  return {
    today: getToday(appContext),
    timeZone: appContext.clock.getTimeZone(),
    defaultCurrency,
    formatAmount: (amountMinor, currency) => formatAmount(amountMinor, currency, locale),
    formatDate: (date, options) => formatDate(date, { locale, ...options }),
  };
}
