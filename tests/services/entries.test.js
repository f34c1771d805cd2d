import {
  completeEntry,
  createEntry,
  deleteEntry,
  reopenEntry,
  setDueDate,
  undoCreateEntry,
} from '../../src/services/entries';
import { getCompletedPage, getEntryDetail, getHomeData, getUsedCurrencies } from '../../src/services/entryQueries';
import { getUsage } from '../../src/services/freeTier';
import { getPersonSuggestions } from '../../src/services/personSearch';
import { getSettings } from '../../src/services/settings';
import { subscribeToCommits } from '../../src/services/writeTransaction';
import { failStatements } from '../support/failingWrites';
import { createTestContext, createTestEntry, createTestRepayment } from '../support/testContext';

let appContext;

beforeEach(async () => {
  appContext = await createTestContext({ isPro: true });
});

const getTitles = ({ entries }) => entries.map((entry) => entry.title);

describe('createEntry', () => {
  test.each([
    ['2027-01-17', 'onDue'],
    [null, 'none'],
  ])('gives an entry with dueOn %s the plan %s at the default time', async (dueOn, reminderPlan) => {
    expect(await createTestEntry(appContext, { dueOn })).toMatchObject({ reminderPlan, reminderTime: '09:00' });
  });

  test('stores no person when the insert of their first entry fails', async () => {
    failStatements(appContext, 'INSERT INTO entries');

    await expect(createTestEntry(appContext)).rejects.toThrow('disk is full');

    expect(await getUsage(appContext)).toEqual({ people: 0, openEntries: 0 });
  });

  test('accepts text at each length limit, counted in code points', async () => {
    const fields = { personName: '🎸'.repeat(80), title: 'é'.repeat(100), note: 'n'.repeat(5000) };

    expect(await createTestEntry(appContext, fields)).toMatchObject(fields);
  });

  test.each([
    ['nameTooLong', { personName: 'n'.repeat(81) }],
    ['nameRequired', { personName: '  ' }],
    ['titleTooLong', { title: 't'.repeat(101) }],
    ['titleRequired', { kind: 'item', title: ' ' }],
    ['noteTooLong', { note: 'n'.repeat(5001) }],
    ['quantityOutOfRange', { kind: 'item', quantity: 10000 }],
    ['amountTooLarge', { amountMinor: 10_000_000_000_000 }],
    ['valueInvalid', { currency: 'XAU' }],
    ['valueInvalid', { dueOn: '9999-12-31', reminderPlan: 'weekly_after' }],
    ['dateInFuture', { lentOn: '2027-01-11' }],
    ['dateBeforeLentOn', { dueOn: '2027-01-09' }],
  ])('rejects an entry with %s', async (code, fields) => {
    await expect(createTestEntry(appContext, fields)).rejects.toMatchObject({ code });
  });

  test('keeps the new person on undo when another entry uses them', async () => {
    const result = await createEntry(appContext, {
      person: { name: 'Sam' },
      direction: 'lent',
      kind: 'item',
      title: 'Tent',
    });
    await createTestEntry(appContext, { personName: 'Sam' });

    await undoCreateEntry(appContext, result);

    expect(await getUsage(appContext)).toEqual({ people: 1, openEntries: 1 });
  });
});

describe('status changes', () => {
  test('settles an entry without inventing a repayment', async () => {
    const entry = await createTestEntry(appContext);

    await completeEntry(appContext, entry.id);

    expect(await getEntryDetail(appContext, entry.id)).toMatchObject({ status: 'completed', repayments: [] });
  });

  test('notifies no listener when a completed entry is completed again', async () => {
    const entry = await createTestEntry(appContext);
    await completeEntry(appContext, entry.id);
    const listener = jest.fn();
    subscribeToCommits(appContext, listener);

    await completeEntry(appContext, entry.id);

    expect(listener).not.toHaveBeenCalled();
  });

  test('refuses to reopen a fully repaid entry', async () => {
    const entry = await createTestEntry(appContext);
    await createTestRepayment(appContext, entry, 5000);

    await expect(reopenEntry(appContext, entry.id)).rejects.toMatchObject({ code: 'entryFullyRepaid' });
  });

  test('keeps a plan that was turned off when the due date moves', async () => {
    const entry = await createTestEntry(appContext, { dueOn: '2027-01-12', reminderPlan: 'none' });

    await setDueDate(appContext, entry.id, '2027-01-19');

    expect(await getEntryDetail(appContext, entry.id)).toMatchObject({ dueOn: '2027-01-19', reminderPlan: 'none' });
  });

  test('deletes the repayments of a deleted entry', async () => {
    const entry = await createTestEntry(appContext);
    await createTestRepayment(appContext, entry, 100);

    await deleteEntry(appContext, entry.id);

    expect(await appContext.connection.getAllAsync('SELECT deleted_at FROM repayments')).toEqual([
      { deleted_at: Date.parse('2027-01-10T12:00:00Z') },
    ]);
  });
});

describe('queries', () => {
  test('sorts dated entries by due date, then undated ones newest first', async () => {
    await createTestEntry(appContext, { title: 'Old', lentOn: '2027-01-01' });
    await createTestEntry(appContext, { title: 'Later', dueOn: '2027-02-01' });
    await createTestEntry(appContext, { title: 'New' });
    await createTestEntry(appContext, { title: 'Sooner', dueOn: '2027-01-12' });

    expect(getTitles(await getHomeData(appContext))).toEqual(['Sooner', 'Later', 'New', 'Old']);
  });

  test.each([
    [' zoe ', ['100% wool']],
    ['%', ['100% wool']],
    ['_', ['tax_return']],
    ['return SAM', ['tax_return']],
    ["' OR 1=1 --", []],
  ])('finds "%s" as typed', async (searchText, expected) => {
    await createTestEntry(appContext, { personName: 'Zoë', title: '100% wool' });
    await createTestEntry(appContext, { personName: 'Sam', title: 'tax_return' });

    expect(getTitles(await getHomeData(appContext, { searchText }))).toEqual(expected);
  });

  test('searches for a pasted text of 2,000 words', async () => {
    await createTestEntry(appContext, { title: 'Tent' });

    expect(getTitles(await getHomeData(appContext, { searchText: 'tent '.repeat(2000) }))).toEqual(['Tent']);
  });

  test('suggests an exact name before longer ones', async () => {
    for (const personName of ['Ann', 'Joanna', 'Annabel']) await createTestEntry(appContext, { personName });

    const people = await getPersonSuggestions(appContext, 'ann');

    expect(people.map(({ name }) => name)).toEqual(['Ann', 'Annabel', 'Joanna']);
  });

  test('limits the archive to the latest entries and reports that there are more', async () => {
    for (const title of ['First', 'Second', 'Third']) {
      await completeEntry(appContext, (await createTestEntry(appContext, { title })).id);
      appContext.clock.advanceTime(1000);
    }

    expect(await getCompletedPage(appContext, { limit: 2 })).toMatchObject({
      entries: [{ title: 'Third' }, { title: 'Second' }],
      hasMore: true,
    });
  });

  test('lists each currency in use once', async () => {
    for (const currency of ['USD', 'EUR', 'USD']) await createTestEntry(appContext, { currency });

    expect(await getUsedCurrencies(appContext)).toEqual(['EUR', 'USD']);
  });

  test.each([
    ['JPY', 'JPY'],
    [null, 'USD'],
  ])('defaults the currency of region currency %s to %s', async (currencyCode, expected) => {
    const regionContext = await createTestContext({ getLocale: () => ({ languageTag: 'en', currencyCode }) });

    expect(await getSettings(regionContext)).toMatchObject({ defaultCurrency: expected });
  });
});
