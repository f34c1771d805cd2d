import { html } from '../../domain/html';
import { i18n } from '../../locales/i18n';
import { renderEntrySection } from './statementEntries';
import { buildStatementCss } from './statementStyles';
import { renderSummary } from './statementSummary';

const BRAND_MARK = html`<svg viewBox="0 0 100 100" aria-hidden="true">
  <circle cx="50" cy="50" r="50" />
  <path d="M39.5 44 26.5 57l13 13M27.5 57h34a13.5 13.5 0 0 0 0-27h-9" />
</svg>`;

/**
 * Returns a self-contained HTML document that addresses the other person. It includes no notes or attachments, and
 * loads nothing from the network.
 */
export function buildStatementHtml({ scope, personName, entries, omittedCount }, { format, page }) {
  const openEntries = entries.filter((entry) => entry.status === 'open');
  const completedEntries = entries.filter((entry) => entry.status === 'completed');
  const date = format.formatDate(format.today, { style: 'long' });

  return html`<!doctype html>
    <html lang="en">
      <head>
        <meta charset="utf-8" />
        <title>${i18n.t('statement.documentTitle', { name: personName })}</title>
        <style>
          ${{ markup: buildStatementCss(page) }}
        </style>
      </head>
      <body>
        <header>
          <span class="brand">${BRAND_MARK} ${i18n.t('common.appName')}</span>
          <span class="muted">${date}</span>
        </header>
        <p class="label accent">${i18n.t('statement.heading')}</p>
        <h1><bdi>${personName}</bdi></h1>
        <p class="intro">${i18n.t(`statement.intro.${scope}`)}</p>
        ${renderSummary({ scope, openEntries }, format)} ${renderEntrySection('open', openEntries, format)}
        ${renderEntrySection('completed', completedEntries, format)}
        ${omittedCount > 0 && html`<p class="omitted">${i18n.t('statement.omitted', { count: omittedCount })}</p>`}
        <footer>
          <span>${i18n.t('statement.closing')}</span>
          <span>${i18n.t('statement.madeWith')}</span>
        </footer>
      </body>
    </html>`.markup;
}
