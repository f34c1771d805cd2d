import { getDueGroup } from '../../domain/dueDates';
import { DIRECTIONS } from '../../domain/entries';
import { getGrossTotals, getNetBalances } from '../../domain/totals';
import { i18n } from '../../locales/i18n';
import { formatList } from '../documents/documentFormat';
import { describeNetBalances, listTotals } from '../documents/totalsText';
import { formatTitle } from '../entryText';
import { describeMoney, formatDueDate, getReceivedMinor } from './entryMessage';

const MAX_LIST_LINE_COUNT = 8;

function composeEntryLine(entry, format) {
  return i18n.t(`message.list.${getDueGroup(entry.dueOn, format.today)}`, {
    subject: entry.kind === 'money' ? describeMoney(entry, 'message.list.money', format) : formatTitle(entry),
    date: formatDueDate(entry, format),
  });
}

/** Lists the entries of one direction. The last line of a long list totals the entries that do not fit. */
function composeList(direction, entries, format) {
  const listedCount = entries.length > MAX_LIST_LINE_COUNT ? MAX_LIST_LINE_COUNT - 1 : entries.length;
  const lines = entries.slice(0, listedCount).map((entry) => composeEntryLine(entry, format));
  const unlistedEntries = entries.slice(listedCount);
  if (unlistedEntries.length > 0) {
    const totals = listTotals(getGrossTotals(unlistedEntries, format.defaultCurrency)[direction], format);
    lines.push(i18n.t('message.list.more', { entryCount: unlistedEntries.length, totals: formatList(totals) }));
  }
  return [i18n.t(`message.list.heading.${direction}`), ...lines].join('\n');
}

/** Chooses the closing from the net position, so that a user who owes on balance asks for nothing. */
function getClosingKey(entries, balances, today) {
  const netMinorByCurrency = new Map(balances.map(({ currency, netMinor }) => [currency, netMinor]));
  const getOutstandingEntries = (direction, sign) =>
    entries
      .filter((entry) => entry.direction === direction)
      .filter((entry) => entry.kind === 'item' || Math.sign(netMinorByCurrency.get(entry.currency)) === sign);
  const lentEntries = getOutstandingEntries('lent', 1);
  const hasBorrowedEntries = getOutstandingEntries('borrowed', -1).length > 0;

  if (lentEntries.length === 0) return hasBorrowedEntries ? 'borrowed' : 'even';
  if (hasBorrowedEntries) return 'both';
  return lentEntries.some(({ dueOn }) => dueOn !== null && dueOn <= today) ? 'lentDue' : 'lent';
}

/** Returns the paragraphs about all `entries`, which are open and belong to one person, that follow the greeting. */
export function composePersonMessage(entries, tone, format) {
  if (entries.length === 0) return i18n.t(`message.${tone}.person.nothingOpen`);

  const shouldThank = tone === 'friendly' && entries.some((entry) => getReceivedMinor(entry) > 0);
  const intro = i18n.t(`message.${tone}.person.${shouldThank ? 'introWithThanks' : 'intro'}`);
  const lists = DIRECTIONS.flatMap((direction) => {
    const directionEntries = entries.filter((entry) => entry.direction === direction);
    return directionEntries.length > 0 ? [composeList(direction, directionEntries, format)] : [];
  });

  const balances = getNetBalances(getGrossTotals(entries, format.defaultCurrency));
  const closing = i18n.t(`message.${tone}.person.${getClosingKey(entries, balances, format.today)}`);
  // With one entry per currency, a total would only repeat the list.
  const needsTotal = entries.filter(({ kind }) => kind === 'money').length > balances.length;
  return [intro, ...lists, needsTotal ? `${describeNetBalances(balances, format)} ${closing}` : closing].join('\n\n');
}
