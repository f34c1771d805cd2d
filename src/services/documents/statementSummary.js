import { DIRECTIONS } from '../../domain/entries';
import { html } from '../../domain/html';
import { isOpenBothWays } from '../../domain/personSummary';
import { getGrossTotals, getNetBalances } from '../../domain/totals';
import { i18n } from '../../locales/i18n';
import { describeNetBalances, listTotals } from './totalsText';

function renderProgress({ kind, direction, amountMinor, remainingMinor, currency }, format) {
  if (kind !== 'money' || remainingMinor === amountMinor) return null;
  const repaidMinor = amountMinor - remainingMinor;
  const caption = i18n.t('statement.progress', {
    repaid: format.formatAmount(repaidMinor, currency),
    amount: format.formatAmount(amountMinor, currency),
  });
  const percentage = Math.floor((100 * repaidMinor) / amountMinor);
  return html`<div class="progress ${direction}"><div style="width: ${percentage}%"></div></div>
    <p class="muted">${caption}</p>`;
}

function renderTotalCard(direction, lines, progress) {
  return html`<div class="card">
    <p class="label ${direction}">${i18n.t(`statement.total.${direction}`)}</p>
    ${lines.map((line) => html`<p class="total">${line}</p>`)} ${progress}
  </div>`;
}

/** Renders what remains in each direction, per currency, and the net result where a currency is open both ways. */
export function renderSummary({ scope, openEntries }, format) {
  if (openEntries.length === 0) {
    return html`<div class="cards">
      <div class="card"><p class="total">${i18n.t(`statement.nothingOpen.${scope}`)}</p></div>
    </div>`;
  }
  const totals = getGrossTotals(openEntries, format.defaultCurrency);
  const progress = scope === 'entry' && renderProgress(openEntries[0], format);
  const cards = DIRECTIONS.map((direction) => {
    const lines = listTotals(totals[direction], format);
    return lines.length > 0 && renderTotalCard(direction, lines, progress);
  });
  const balances = getNetBalances(totals);
  return html`<div class="cards">${cards}</div>
    ${balances.some(isOpenBothWays) && html`<p class="net">${describeNetBalances(balances, format)}</p>`}`;
}
