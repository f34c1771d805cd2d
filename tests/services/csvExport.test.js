import Papa from 'papaparse';
import { getExportRowCounts, shareCsv } from '../../src/services/documents/csvExport';
import { completeEntry, deleteEntry } from '../../src/services/entries';
import { deleteRepayments } from '../../src/services/repayments';
import { addRepayment } from '../../src/services/transactionSteps';
import { runWriteTransaction } from '../../src/services/writeTransaction';
import { createTestContext, createTestEntry, createTestRepayment } from '../support/testContext';

let appContext;

beforeEach(async () => {
  appContext = await createTestContext();
});

async function exportText(table) {
  await shareCsv(appContext, table);
  return appContext.files.readText(appContext.sharing.sharedFiles.at(-1).path);
}

async function exportRows(table) {
  return Papa.parse(await exportText(table), { header: true }).data;
}

test('writes a byte order mark, quoted fields and CRLF line ends', async () => {
  const entry = await createTestEntry(appContext, { lentOn: '2027-01-01', dueOn: '2027-01-17', note: 'Row F' });
  await createTestRepayment(appContext, entry, 2000);

  expect(await exportText('entries')).toBe(
    '\uFEFF"id","person","direction","kind","title","amount","currency","remaining","lentOn","dueOn","status","completedAt","note"\r\n' +
      `"${entry.id}","Sam","lent","money","Concert tickets","50.00","EUR","30.00","2027-01-01","2027-01-17","open","","Row F"`,
  );
});

test('shares a dated file with the CSV types', async () => {
  await createTestEntry(appContext);

  await shareCsv(appContext, 'entries');

  expect(appContext.sharing.sharedFiles).toEqual([
    {
      path: 'exports/Lendkeep-entries-2027-01-10.csv',
      mimeType: 'text/csv',
      uti: 'public.comma-separated-values-text',
      title: 'Lendkeep-entries-2027-01-10.csv',
    },
  ]);
});

test('writes an item with its quantity and without amounts', async () => {
  await createTestEntry(appContext, { kind: 'item', title: 'Clamps', quantity: 3 });

  expect(await exportRows('entries')).toMatchObject([{ title: '3 × Clamps', amount: '', currency: '', remaining: '' }]);
});

test('writes the completion time in UTC', async () => {
  const entry = await createTestEntry(appContext);
  await completeEntry(appContext, entry.id);

  expect(await exportRows('entries')).toMatchObject([{ status: 'completed', completedAt: '2027-01-10T12:00:00.000Z' }]);
});

test.each([
  ['de-DE', 'EUR', '1234.56'],
  ['ar-EG', 'KWD', '123.456'],
  ['en-US', 'JPY', '123456'],
])('writes ASCII digits with a dot decimal in locale %s', async (languageTag, currency, amount) => {
  appContext = await createTestContext({ getLocale: () => ({ languageTag }) });
  await createTestEntry(appContext, { amountMinor: 123456, currency });

  expect(await exportRows('entries')).toMatchObject([{ amount, lentOn: '2027-01-10' }]);
});

test('preserves non-Latin text, quotes, commas and line breaks', async () => {
  const note = 'He said "soon", twice\nand again\r\nlater';
  await createTestEntry(appContext, { personName: 'Νίκος 🎸', note });

  expect(await exportRows('entries')).toMatchObject([{ person: 'Νίκος 🎸', note }]);
});

test.each(['=1+1', '+49 170', '-5', '@sam'])('prefixes the text %s with an apostrophe', async (text) => {
  const entry = await createTestEntry(appContext, { personName: text, title: text, note: `${text}\nline 2` });
  await createTestRepayment(appContext, entry, 100, { note: `${text}\nline 2` });

  const rows = [...(await exportRows('entries')), ...(await exportRows('repayments'))];

  const expectedRow = { person: `'${text}`, title: `'${text}`, note: `'${text}\nline 2` };
  expect(rows).toMatchObject([expectedRow, expectedRow]);
});

test('lists repayments in payment order and labels offsets', async () => {
  const entry = await createTestEntry(appContext, { lentOn: '2027-01-01' });
  const offsetId = await runWriteTransaction(appContext, (transaction) =>
    addRepayment(transaction, { entryId: entry.id, amountMinor: 500, paidOn: '2027-01-09', kind: 'offset' }),
  );
  const paymentId = await createTestRepayment(appContext, entry, 2000, { paidOn: '2027-01-03', note: 'Cash' });

  expect((await exportText('repayments')).split('\r\n')).toEqual([
    '\uFEFF"id","entryId","person","direction","title","kind","amount","currency","paidOn","note"',
    `"${paymentId}","${entry.id}","Sam","lent","Concert tickets","payment","20.00","EUR","2027-01-03","Cash"`,
    `"${offsetId}","${entry.id}","Sam","lent","Concert tickets","offset","5.00","EUR","2027-01-09",""`,
  ]);
});

describe('with deleted records', () => {
  beforeEach(async () => {
    const entry = await createTestEntry(appContext, { title: 'Live' });
    await createTestRepayment(appContext, entry, 100);
    await createTestRepayment(appContext, entry, 200);
    await deleteRepayments(appContext, [await createTestRepayment(appContext, entry, 300)]);
    const deletedEntry = await createTestEntry(appContext);
    await createTestRepayment(appContext, deletedEntry, 400);
    await deleteEntry(appContext, deletedEntry.id);
  });

  test('exports only live entries', async () => {
    expect(await exportRows('entries')).toMatchObject([{ title: 'Live' }]);
  });

  test('exports only live repayments', async () => {
    expect(await exportRows('repayments')).toMatchObject([{ amount: '1.00' }, { amount: '2.00' }]);
  });

  test('counts only live rows', async () => {
    expect(await getExportRowCounts(appContext)).toEqual({ entries: 1, repayments: 2 });
  });
});

test('reports a full disk', async () => {
  await createTestEntry(appContext);
  appContext.files.setDiskFull(true);

  await expect(shareCsv(appContext, 'entries')).rejects.toMatchObject({ code: 'exportNotWritten' });
});

test('reports a share sheet that fails to open', async () => {
  await createTestEntry(appContext);
  appContext.sharing.setFailing(true);

  await expect(shareCsv(appContext, 'entries')).rejects.toMatchObject({ code: 'shareSheetFailed' });
});
