import { getWallClock } from '../../domain/calendarDates';
import { html } from '../../domain/html';
import { i18n } from '../../locales/i18n';
import { formatTitle } from '../entryText';

// Moving a longer history to the next page in one piece would leave much of the current page blank.
const MAX_UNBROKEN_REPAYMENT_COUNT = 10;

function getPageBreakClass(entry) {
  return entry.repayments.length <= MAX_UNBROKEN_REPAYMENT_COUNT ? 'unbreakable' : '';
}

function describeStatus(entry, format) {
  if (entry.status === 'open') {
    return entry.dueOn ? i18n.t('statement.due', { date: format.formatDate(entry.dueOn) }) : null;
  }
  const date = format.formatDate(getWallClock(entry.completedAt, format.timeZone).date);
  if (entry.kind === 'item') return i18n.t('statement.returnedOn', { date });
  if (entry.remainingMinor <= 0) return null;
  return i18n.t('statement.settledOn', { date, amount: format.formatAmount(entry.remainingMinor, entry.currency) });
}

function describeRemaining(entry, format) {
  if (entry.kind === 'item') return i18n.t(`statement.item.${entry.status === 'open' ? entry.direction : 'returned'}`);
  if (entry.status === 'open') return format.formatAmount(entry.remainingMinor, entry.currency);
  return i18n.t(entry.remainingMinor > 0 ? 'statement.settled' : 'statement.paidBack');
}

function renderRepayment(repayment, direction, format) {
  const { kind, paidOn, amountMinor, currency, remainingAfterMinor } = repayment;
  const label = i18n.t(kind === 'offset' ? `statement.offset.${direction}` : `statement.payment.${direction}`);
  return html`<div class="row repayment">
    <span class="date">${format.formatDate(paidOn)}</span>
    <span class="description">${label}</span>
    <span class="amount">−${format.formatAmount(amountMinor, currency)}</span>
    <span class="amount">${format.formatAmount(remainingAfterMinor, currency)}</span>
  </div>`;
}

function renderEntry(entry, format) {
  const status = describeStatus(entry, format);
  return html`<article class="${getPageBreakClass(entry)}">
    <div class="row">
      <span class="date">${format.formatDate(entry.lentOn)}</span>
      <span class="description">
        <bdi class="title">${formatTitle(entry)}</bdi>
        <span class="details">
          <span class="${entry.direction}">${i18n.t(`statement.direction.${entry.direction}`)}</span>
          ${status && `· ${status}`}
        </span>
      </span>
      <span class="amount">${entry.kind === 'money' && format.formatAmount(entry.amountMinor, entry.currency)}</span>
      <span class="amount ${entry.status}">${describeRemaining(entry, format)}</span>
    </div>
    ${entry.repayments.map((repayment) => renderRepayment(repayment, entry.direction, format))}
  </article>`;
}

/** Renders the entries that have `status`, each followed by its repayments. Renders nothing when there are none. */
export function renderEntrySection(status, entries, format) {
  if (entries.length === 0) return null;
  const [firstEntry, ...otherEntries] = entries.map((entry) => renderEntry(entry, format));
  // WebKit ignores break-after: avoid, so the heading shares an unbreakable block with the first entry.
  return html`<section>
    <div class="${getPageBreakClass(entries[0])}">
      <h2>${i18n.t(`statement.section.${status}`)} <span class="count">${entries.length}</span></h2>
      <div class="row label muted columns">
        <span class="date">${i18n.t('statement.column.date')}</span>
        <span class="description">${i18n.t('statement.column.description')}</span>
        <span class="amount">${i18n.t('statement.column.amount')}</span>
        <span class="amount">${i18n.t('statement.column.remaining')}</span>
      </div>
      ${firstEntry}
    </div>
    ${otherEntries}
  </section>`;
}
