import { getDueGroup } from '../../domain/dueDates';
import { hasCustomTitle } from '../../domain/entries';
import { getItemPhrase, getPurposePhrase, removeOwnerPrefix } from '../../domain/messagePhrases';
import { i18n } from '../../locales/i18n';
import { formatTitle } from '../entryText';

/** Returns the sum that the other person has paid toward `entry`. An offset is not a payment. */
export function getReceivedMinor({ direction, repayments }) {
  if (direction !== 'lent') return 0;
  return repayments.filter(({ kind }) => kind === 'payment').reduce((sum, { amountMinor }) => sum + amountMinor, 0);
}

/** Describes a money entry with a string of `keyPrefix`. An open entry is described by its remaining amount. */
export function describeMoney(entry, keyPrefix, format) {
  const isPartlyRepaid = entry.status === 'open' && entry.remainingMinor < entry.amountMinor;
  return i18n.t(`${keyPrefix}.${isPartlyRepaid ? 'remaining' : 'full'}`, {
    context: hasCustomTitle(entry) ? 'titled' : undefined,
    amount: format.formatAmount(isPartlyRepaid ? entry.remainingMinor : entry.amountMinor, entry.currency),
    purpose: getPurposePhrase(entry.title),
  });
}

export function formatDueDate({ dueOn }, format) {
  return dueOn && format.formatDate(dueOn, { style: 'long', today: format.today });
}

function describeItem({ title, quantity, direction, personName }) {
  const itemTitle = direction === 'borrowed' ? removeOwnerPrefix(title, personName) : title;
  const { text, needsDeterminer } = getItemPhrase(itemTitle);
  const item = formatTitle({ title: text, quantity });
  return needsDeterminer ? i18n.t(`message.subject.item.${direction}`, { item }) : item;
}

/**
 * Returns the sentences about one entry that follow the greeting. A title can be singular or plural, so no template
 * refers to an item with a pronoun or makes a verb agree with it.
 */
export function composeEntryMessage(entry, tone, format) {
  const isOpen = entry.status === 'open';
  const situation = isOpen ? getDueGroup(entry.dueOn, format.today) : 'completed';
  const body = i18n.t(`message.${tone}.${entry.direction}.${entry.kind}.${situation}`, {
    subject: entry.kind === 'money' ? describeMoney(entry, 'message.subject.money', format) : describeItem(entry),
    date: formatDueDate(entry, format),
  });

  const receivedMinor = getReceivedMinor(entry);
  if (tone !== 'friendly' || !isOpen || receivedMinor === 0) return body;
  const thanks = i18n.t('message.friendly.thanks', { amount: format.formatAmount(receivedMinor, entry.currency) });
  return `${thanks} ${body}`;
}
