import { COLORS } from '../../constants/theme';

const colors = COLORS.light;

// System fonts cover every script that a name can be written in; the app's typeface covers only Latin.
const FONT_STACK = "-apple-system, Roboto, 'Noto Sans', sans-serif";

export function buildStatementCss({ width, height, margin }) {
  return `
    @page {
      size: ${width}pt ${height}pt;
      margin: ${margin}pt;
      @bottom-center {
        content: counter(page) ' / ' counter(pages);
        color: ${colors['foreground-muted']};
        font: 8pt ${FONT_STACK};
      }
    }
    * { box-sizing: border-box; margin: 0; }
    body {
      color: ${colors.foreground};
      font: 10pt/1.4 ${FONT_STACK};
      font-variant-numeric: tabular-nums;
      overflow-wrap: anywhere;
      -webkit-text-size-adjust: none;
      -webkit-print-color-adjust: exact;
      print-color-adjust: exact;
    }
    header, footer { display: flex; align-items: center; justify-content: space-between; gap: 16pt; }
    header { margin-bottom: 26pt; padding-bottom: 10pt; border-bottom: 2pt solid ${colors.primary}; }
    footer { padding-top: 22pt; color: ${colors['foreground-muted']}; font-size: 8.5pt; }
    h1 { margin: 2pt 0 4pt; font-size: 24pt; line-height: 1.2; letter-spacing: -0.4pt; }
    h2 { margin-bottom: 8pt; font-size: 13pt; }
    section { margin-top: 24pt; }
    article { padding: 7pt 0; border-bottom: 0.75pt solid ${colors.border}; }
    footer, .cards, .row, .unbreakable { break-inside: avoid; }

    .brand { display: flex; align-items: center; gap: 7pt; font-size: 16pt; font-weight: 700; letter-spacing: -0.3pt; }
    .brand svg { width: 24pt; height: 24pt; fill: ${colors.primary}; }
    .brand path {
      fill: none;
      stroke: ${colors['primary-foreground']};
      stroke-width: 7.5;
      stroke-linecap: round;
      stroke-linejoin: round;
    }
    .label { font-size: 7.5pt; font-weight: 700; letter-spacing: 0.8pt; text-transform: uppercase; }
    .accent { color: ${colors['primary-text']}; }
    .lent { color: ${colors.lent}; }
    .borrowed { color: ${colors.borrowed}; }
    .muted, .intro, .date, .details, .repayment, .completed, .omitted { color: ${colors['foreground-muted']}; }
    .intro { font-size: 11pt; }
    .omitted { margin-top: 10pt; }

    .cards { display: flex; gap: 10pt; margin-top: 18pt; }
    .card {
      flex: 1;
      padding: 14pt 16pt;
      border: 0.75pt solid ${colors['primary-border']};
      border-radius: 12pt;
      background: ${colors.background};
    }
    .total { font-size: 13pt; font-weight: 700; }
    .label + .total { margin-top: 2pt; font-size: 18pt; letter-spacing: -0.3pt; }
    .progress { height: 5pt; margin: 8pt 0 6pt; border-radius: 3pt; background: ${colors.border}; }
    .progress div { height: 100%; border-radius: 3pt; background: currentColor; }
    .net {
      margin-top: 10pt;
      padding: 10pt 16pt;
      border-radius: 12pt;
      background: ${colors['primary-subtle']};
      font-size: 11pt;
      font-weight: 600;
    }
    .count {
      margin-left: 3pt;
      padding: 1pt 6pt;
      border-radius: 8pt;
      background: ${colors['surface-raised']};
      font-size: 8.5pt;
      vertical-align: 1.5pt;
    }

    .row { display: flex; align-items: baseline; gap: 10pt; }
    .columns { padding-bottom: 5pt; border-bottom: 0.75pt solid ${colors['foreground-muted']}; }
    .date { flex: 0 0 72pt; }
    .description { flex: 1; min-width: 0; }
    .amount { flex: none; min-width: 88pt; text-align: right; white-space: nowrap; }
    .title, .open { font-weight: 700; }
    .details { display: block; font-size: 9pt; }
    .repayment { margin-top: 3pt; font-size: 9pt; }
  `;
}
