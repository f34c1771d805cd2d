import { formatAmount } from '../domain/money';
import { i18n } from '../locales/i18n';

/** Returns the title with its quantity, if that is above 1: "3 × Clamps". */
export function formatTitle({ title, quantity }) {
  return quantity > 1 ? i18n.t('entry.quantityTitle', { quantity, title }) : title;
}

/** Returns what is outstanding: the remaining amount of money, or the title of an item. */
export function formatSubject(entry, locale) {
  return entry.kind === 'money' ? formatAmount(entry.remainingMinor, entry.currency, locale) : formatTitle(entry);
}
