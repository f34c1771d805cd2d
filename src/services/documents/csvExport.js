import Papa from 'papaparse';
import { countExportRows, selectExportEntries, selectExportRepayments } from '../../db/csvExport';
import { buildExportFileName } from '../../domain/documents';
import { formatPlainAmount } from '../../domain/money';
import { formatTitle } from '../entryText';
import { shareExportFile } from '../exportFiles';
import { getToday } from '../today';

// Without a byte order mark, Excel decodes the file in the system's legacy code page.
const BYTE_ORDER_MARK = '\uFEFF';
const FORMULA_PREFIX = /^[=+\-@\t\r]/;

/** Papa Parse's `escapeFormulae` is not used because it applies to every column, negative amounts included. */
function escapeFormula(text) {
  return FORMULA_PREFIX.test(text ?? '') ? `'${text}` : text;
}

function formatCsvAmount(amountMinor, currency) {
  return currency && formatPlainAmount(amountMinor, currency);
}

const ENTRY_COLUMNS = {
  id: (entry) => entry.id,
  person: (entry) => escapeFormula(entry.personName),
  direction: (entry) => entry.direction,
  kind: (entry) => entry.kind,
  title: (entry) => escapeFormula(formatTitle(entry)),
  amount: (entry) => formatCsvAmount(entry.amountMinor, entry.currency),
  currency: (entry) => entry.currency,
  remaining: (entry) => formatCsvAmount(entry.remainingMinor, entry.currency),
  lentOn: (entry) => entry.lentOn,
  dueOn: (entry) => entry.dueOn,
  status: (entry) => entry.status,
  completedAt: (entry) => entry.completedAt && new Date(entry.completedAt).toISOString(),
  note: (entry) => escapeFormula(entry.note),
};

const REPAYMENT_COLUMNS = {
  id: (repayment) => repayment.id,
  entryId: (repayment) => repayment.entryId,
  person: (repayment) => escapeFormula(repayment.personName),
  direction: (repayment) => repayment.direction,
  title: (repayment) => escapeFormula(repayment.title),
  kind: (repayment) => repayment.kind,
  amount: (repayment) => formatCsvAmount(repayment.amountMinor, repayment.currency),
  currency: (repayment) => repayment.currency,
  paidOn: (repayment) => repayment.paidOn,
  note: (repayment) => escapeFormula(repayment.note),
};

const EXPORTS_BY_TABLE = {
  entries: { columns: ENTRY_COLUMNS, selectRecords: selectExportEntries },
  repayments: { columns: REPAYMENT_COLUMNS, selectRecords: selectExportRepayments },
};

function buildCsv(columns, records) {
  const valueGetters = Object.values(columns);
  const data = records.map((record) => valueGetters.map((getValue) => getValue(record) ?? ''));
  return BYTE_ORDER_MARK + Papa.unparse({ fields: Object.keys(columns), data }, { quotes: true, newline: '\r\n' });
}

/** Returns `{ entries, repayments }`, the number of rows that each export would have. */
export function getExportRowCounts(appContext) {
  return appContext.database.read(countExportRows);
}

/** Writes `table`, which is `entries` or `repayments`, to a CSV file and opens the share sheet with it. */
export async function shareCsv(appContext, table) {
  const { columns, selectRecords } = EXPORTS_BY_TABLE[table];
  const records = await appContext.database.read(selectRecords);
  await shareExportFile(appContext, {
    fileName: buildExportFileName({ subject: table, date: getToday(appContext), extension: 'csv' }),
    mimeType: 'text/csv',
    uti: 'public.comma-separated-values-text',
    writeFile: (path) => appContext.files.writeText(path, buildCsv(columns, records)),
  });
}
