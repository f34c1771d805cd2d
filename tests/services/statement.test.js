import { insertGeneratedLedger } from '../../dev/scenarios/generatedLedger';
import { shareStatement } from '../../src/services/documents/statement';
import { completeEntry } from '../../src/services/entries';
import { getPersonSuggestions } from '../../src/services/personSearch';
import { addRepayment } from '../../src/services/transactionSteps';
import { runWriteTransaction } from '../../src/services/writeTransaction';
import { createTestContext, createTestEntry, createTestRepayment } from '../support/testContext';

let appContext;

beforeEach(async () => {
  appContext = await createTestContext({ isPro: true });
});

async function printHtml(subject) {
  await shareStatement(appContext, subject);
  return appContext.printer.printedDocuments.at(-1).html;
}

async function printText(subject) {
  const [, body] = (await printHtml(subject)).split('<body>');
  return body.replace(/(<[^>]*>|\s)+/g, ' ');
}

async function createGeneratedPerson(size) {
  await insertGeneratedLedger(appContext, { personCount: 1, repaymentCount: 0, ...size });
  const [person] = await getPersonSuggestions(appContext);
  return person;
}

test('shares a PDF that is named after the person and the entry', async () => {
  const entry = await createTestEntry(appContext);

  await shareStatement(appContext, { entryId: entry.id });

  expect(appContext.sharing.sharedFiles).toMatchObject([
    { path: 'exports/Lendkeep-Sam-Concert-tickets-2027-01-10.pdf', mimeType: 'application/pdf', uti: 'com.adobe.pdf' },
  ]);
});

test('prints on the paper size of the region', async () => {
  appContext = await createTestContext({ getLocale: () => ({ languageTag: 'en-US', regionCode: 'US' }) });
  const entry = await createTestEntry(appContext);

  await shareStatement(appContext, { entryId: entry.id });

  expect(appContext.printer.printedDocuments[0].page).toMatchObject({ width: 612, height: 792 });
});

test('lists the repayments of an entry with the balance after each', async () => {
  const entry = await createTestEntry(appContext, { amountMinor: 8000, lentOn: '2026-12-12', dueOn: '2027-01-07' });
  await createTestRepayment(appContext, entry, 2000, { paidOn: '2027-01-02' });
  await createTestRepayment(appContext, entry, 3000, { paidOn: '2026-12-20' });

  expect(await printText({ entryId: entry.id })).toContain(
    '12 Dec 2026 Concert tickets I lent you · Due 7 Jan 2027 80.00 EUR 30.00 EUR ' +
      '20 Dec 2026 You paid back −30.00 EUR 50.00 EUR 2 Jan 2027 You paid back −20.00 EUR 30.00 EUR',
  );
});

test('totals each direction and nets each currency', async () => {
  const { personId } = await createTestEntry(appContext);
  await createTestEntry(appContext, { kind: 'item', title: 'Clamps', quantity: 3 });
  await createTestEntry(appContext, { direction: 'borrowed', amountMinor: 500 });
  await createTestEntry(appContext, { direction: 'borrowed', amountMinor: 4500, currency: 'JPY' });

  expect(await printText({ personId })).toContain(
    'To come back to me 50.00 EUR 3 items To go back to you 5.00 EUR 4,500 JPY ' +
      'All in, that leaves 45.00 EUR to come back to me, and 4,500 JPY for me to pay you.',
  );
});

test('lists open entries before completed ones', async () => {
  const entry = await createTestEntry(appContext, { kind: 'item', title: 'Ladder' });
  await completeEntry(appContext, entry.id);
  await createTestEntry(appContext, { title: 'Dinner' });

  expect(await printText({ personId: entry.personId })).toMatch(/Still open 1 .*Dinner .*Completed 1 .*Ladder/);
});

test('states the amount that a settled entry left unpaid', async () => {
  const entry = await createTestEntry(appContext);
  await createTestRepayment(appContext, entry, 2000);
  await completeEntry(appContext, entry.id);

  expect(await printText({ entryId: entry.id })).toContain('Settled 10 Jan 2027, 30.00 EUR not repaid');
});

test('says that nothing is open after full repayment', async () => {
  const entry = await createTestEntry(appContext);
  await createTestRepayment(appContext, entry, 5000);

  expect(await printText({ personId: entry.personId })).toContain('We’re all square. Nothing is open either way.');
});

test('labels an offset', async () => {
  const entry = await createTestEntry(appContext);
  await runWriteTransaction(appContext, (transaction) =>
    addRepayment(transaction, { entryId: entry.id, amountMinor: 500, paidOn: '2027-01-10', kind: 'offset' }),
  );

  expect(await printText({ entryId: entry.id })).toContain('Offset against what you lent me −5.00 EUR');
});

test.each(['entryId', 'personId'])('leaves notes and other people out of the statement for %s', async (key) => {
  const entry = await createTestEntry(appContext, { person: { name: 'Sam', note: 'Private' }, note: 'Private' });
  await createTestRepayment(appContext, entry, 2000, { note: 'Private' });
  await createTestEntry(appContext, { personName: 'Private', title: 'Private' });
  const ids = { entryId: entry.id, personId: entry.personId };

  expect(await printHtml({ [key]: ids[key] })).not.toContain('Private');
});

test('escapes the name in the title and heading, and the title of the entry', async () => {
  const entry = await createTestEntry(appContext, { personName: '<img src=x>', title: '<img src=x>' });

  const html = await printHtml({ entryId: entry.id });

  expect(html.match(/.{4}img src=x/g)).toEqual(['&lt;img src=x', '&lt;img src=x', '&lt;img src=x']);
});

test('counts the completed entries that exceed the limit of 2,000 entries', async () => {
  const person = await createGeneratedPerson({ entryCount: 2003, openCount: 10 });

  expect(await printHtml({ personId: person.id })).toContain('3 earlier completed entries aren’t listed.');
});

test('rejects a person with more than 2,000 open entries', async () => {
  const person = await createGeneratedPerson({ entryCount: 2001, openCount: 2001 });

  await expect(printHtml({ personId: person.id })).rejects.toMatchObject({ code: 'statementTooLong' });
});
