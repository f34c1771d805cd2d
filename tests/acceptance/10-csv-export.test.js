import Papa from 'papaparse';
import { completeEntry } from '../../src/services/entries';
import { pressControl, renderApp } from '../support/renderApp';
import { createTestContext, createTestEntry, createTestRepayment } from '../support/testContext';

test('offers the share sheet a CSV file with a header row and one matching row per entry', async () => {
  const appContext = await createTestContext();
  const tickets = await createTestEntry(appContext, {
    lentOn: '2027-01-01',
    dueOn: '2027-01-17',
    note: 'Row F, 2 seats',
  });
  await createTestRepayment(appContext, tickets, 2000);
  const ramenFields = { personName: 'Mei', direction: 'borrowed', title: 'Ramen', amountMinor: 4500, currency: 'JPY' };
  const ramen = await createTestEntry(appContext, { ...ramenFields, lentOn: '2027-01-02' });
  const ladder = await createTestEntry(appContext, { kind: 'item', title: 'Ladder', lentOn: '2027-01-03' });
  await completeEntry(appContext, ladder.id);
  await renderApp(appContext);

  await pressControl('Settings', 'tab');
  await pressControl('Export CSV');
  await pressControl(/^Entries/);

  const [{ path }] = appContext.sharing.sharedFiles;
  const { data: rows } = Papa.parse(await appContext.files.readText(path));
  expect(rows.map((row) => row.join('|'))).toEqual([
    'id|person|direction|kind|title|amount|currency|remaining|lentOn|dueOn|status|completedAt|note',
    `${tickets.id}|Sam|lent|money|Concert tickets|50.00|EUR|30.00|2027-01-01|2027-01-17|open||Row F, 2 seats`,
    `${ramen.id}|Mei|borrowed|money|Ramen|4500|JPY|4500|2027-01-02||open||`,
    `${ladder.id}|Sam|lent|item|Ladder||||2027-01-03||completed|2027-01-10T12:00:00.000Z|`,
  ]);
});
