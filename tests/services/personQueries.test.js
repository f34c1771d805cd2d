import { insertGeneratedLedger } from '../../dev/scenarios/generatedLedger';
import { deleteRecord } from '../../src/db/rows';
import { completeEntry, deleteEntry } from '../../src/services/entries';
import { createPerson } from '../../src/services/people';
import { findPersonWithName, getPeopleList, getPersonDetail } from '../../src/services/personQueries';
import { runWriteTransaction } from '../../src/services/writeTransaction';
import { createTestContext, createTestEntry, createTestRepayment } from '../support/testContext';

let appContext;

beforeEach(async () => {
  appContext = await createTestContext({ isPro: true });
});

async function getFirstOpenPerson() {
  const { openPeople } = await getPeopleList(appContext);
  return openPeople[0];
}

describe('getPeopleList', () => {
  async function searchNames(searchText) {
    const { settledPeople } = await getPeopleList(appContext, { searchText });
    return settledPeople.map(({ name }) => name);
  }

  test('nets each currency separately and lists the default currency first', async () => {
    await createTestEntry(appContext, { amountMinor: 4500, currency: 'JPY' });
    await createTestEntry(appContext, { amountMinor: 500, currency: 'JPY', direction: 'borrowed' });
    await createTestEntry(appContext, { amountMinor: 4250, direction: 'borrowed' });

    expect((await getFirstOpenPerson()).balances).toMatchObject([
      { currency: 'EUR', netMinor: -4250 },
      { currency: 'JPY', netMinor: 4000 },
    ]);
  });

  test('keeps a person open when their balance nets to 0', async () => {
    await createTestEntry(appContext);
    await createTestEntry(appContext, { direction: 'borrowed' });

    expect(await getFirstOpenPerson()).toMatchObject({ openCount: 2, balances: [{ netMinor: 0 }] });
  });

  test('keeps a person open who has only items', async () => {
    await createTestEntry(appContext, { kind: 'item', title: 'Clamps', quantity: 2 });

    expect(await getFirstOpenPerson()).toMatchObject({ balances: [], itemCounts: { lent: 2, borrowed: 0 } });
  });

  test('counts the entries that are overdue and due today', async () => {
    for (const dueOn of ['2027-01-08', '2027-01-09', '2027-01-10', '2027-01-11']) {
      await createTestEntry(appContext, { lentOn: '2027-01-01', dueOn });
    }

    expect(await getFirstOpenPerson()).toMatchObject({ openCount: 4, overdueCount: 2, dueTodayCount: 1 });
  });

  test('lists a person without open entries as settled, with their completed count', async () => {
    await completeEntry(appContext, (await createTestEntry(appContext)).id);
    await deleteEntry(appContext, (await createTestEntry(appContext)).id);

    expect(await getPeopleList(appContext)).toMatchObject({
      openPeople: [],
      settledPeople: [{ name: 'Sam', completedCount: 1 }],
    });
  });

  test('stops counting completed entries at 100', async () => {
    await insertGeneratedLedger(appContext, { entryCount: 150, openCount: 0, personCount: 1 });

    expect(await getPeopleList(appContext)).toMatchObject({ settledPeople: [{ completedCount: 100 }] });
  });

  test('shows a person deleted on another device while an entry refers to them', async () => {
    const { personId } = await createTestEntry(appContext);
    await runWriteTransaction(appContext, (transaction) => deleteRecord(transaction, 'people', personId));

    expect(await getPeopleList(appContext)).toMatchObject({ personCount: 1, openPeople: [{ name: 'Sam' }] });
  });

  test('sorts by name, ignoring case and accents', async () => {
    for (const name of ['Zoë', 'émile', 'Finn']) await createPerson(appContext, { name });

    expect(await searchNames('')).toEqual(['émile', 'Finn', 'Zoë']);
  });

  test.each([
    [' zoe ', ['Zoë']],
    ['%', ['100% Sam']],
    ['_', []],
  ])('finds for "%s" the names %j', async (searchText, expectedNames) => {
    for (const name of ['Zoë', '100% Sam']) await createPerson(appContext, { name });

    expect(await searchNames(searchText)).toEqual(expectedNames);
  });
});

describe('getPersonDetail', () => {
  test('returns null for an unknown person', async () => {
    expect(await getPersonDetail(appContext, 'unknown')).toBeNull();
  });

  test('dates the end of a settled entry in the time zone of the device', async () => {
    const entry = await createTestEntry(appContext, { lentOn: '2027-01-01' });
    await createTestRepayment(appContext, entry, 2000, { paidOn: '2027-01-05' });
    appContext.clock.setNow('2027-01-10T23:30:00Z');
    await completeEntry(appContext, entry.id);

    const { histories } = await getPersonDetail(appContext, entry.personId);

    expect(histories[0].points).toEqual([
      { date: '2027-01-01', balanceMinor: 5000 },
      { date: '2027-01-05', balanceMinor: 3000 },
      { date: '2027-01-11', balanceMinor: 0 },
    ]);
  });

  test('gives exact balances when older completed entries are not read', async () => {
    const oldLoan = await createTestEntry(appContext, { amountMinor: 700, lentOn: '2026-01-01' });
    for (let index = 0; index < 101; index += 1) {
      const entry = await createTestEntry(appContext, { amountMinor: 1000, lentOn: '2026-06-01' });
      if (index === 2) appContext.clock.setNow('2027-01-20T12:00:00Z');
      await completeEntry(appContext, entry.id);
    }

    const { histories } = await getPersonDetail(appContext, oldLoan.personId);

    expect(histories[0].points).toEqual([
      { date: '2027-01-10', balanceMinor: 99_700 },
      { date: '2027-01-20', balanceMinor: 700 },
    ]);
  });
});

describe('findPersonWithName', () => {
  test('matches a whole name, ignoring case and accents', async () => {
    await createPerson(appContext, { name: 'Zoë Moreau' });
    await createPerson(appContext, { name: 'Zoë' });

    expect(await findPersonWithName(appContext, { name: ' zoe ' })).toMatchObject({ name: 'Zoë' });
  });

  test('skips the excluded person', async () => {
    const { id } = await createPerson(appContext, { name: 'Sam' });

    expect(await findPersonWithName(appContext, { name: 'Sam', excludedPersonId: id })).toBeNull();
  });
});
