import { i18n } from '../../locales/i18n';
import { formatList } from './documentFormat';

/** Returns one text per currency of a direction's gross total, then its item count: `['30.00 EUR', '2 items']`. */
export function listTotals({ amounts, itemCount }, format) {
  const amountTexts = amounts.map(({ amountMinor, currency }) => format.formatAmount(amountMinor, currency));
  return itemCount > 0 ? [...amountTexts, i18n.t('entry.itemCount', { count: itemCount })] : amountTexts;
}

/** Returns a sentence, addressed to the other person, that states the net `balances` of all currencies. */
export function describeNetBalances(balances, format) {
  const formatBalances = (sign) =>
    formatList(
      balances
        .filter(({ netMinor }) => Math.sign(netMinor) === sign)
        .map(({ netMinor, currency }) => format.formatAmount(Math.abs(netMinor), currency)),
    );
  const amounts = { lent: formatBalances(1), borrowed: formatBalances(-1) };
  if (amounts.lent && amounts.borrowed) return i18n.t('documents.net.both', amounts);
  if (amounts.lent) return i18n.t('documents.net.lent', amounts);
  return i18n.t(amounts.borrowed ? 'documents.net.borrowed' : 'documents.net.even', amounts);
}
