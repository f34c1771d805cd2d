import { completeEntry, deleteEntry, duplicateEntry, updateEntry } from '../../src/services/entries';
import { getEntryDetail } from '../../src/services/entryQueries';
import { getPersonSuggestions } from '../../src/services/personSearch';
import { subscribeToCommits } from '../../src/services/writeTransaction';
import { createTestAttachment } from '../support/testAttachments';
import { createTestContext, createTestEntry, createTestRepayment } from '../support/testContext';

let appContext;
let entry;

async function createOpenEntries(count) {
  for (let index = 0; index < count; index += 1) await createTestEntry(appContext);
}

function buildAttachments(count) {
  return Array.from({ length: count }, () => {
    const id = appContext.createId();
    return { id, kind: 'photo', localPath: `photos/${id}.jpg`, width: 800, height: 600 };
  });
}

beforeEach(async () => {
  appContext = await createTestContext();
  entry = await createTestEntry(appContext, { lentOn: '2027-01-01', dueOn: '2027-01-20', note: 'Row F' });
});

describe('updateEntry', () => {
  test('changes only the fields that are passed', async () => {
    expect(await updateEntry(appContext, entry.id, { title: '  Opera tickets ' })).toMatchObject({
      title: 'Opera tickets',
      amountMinor: 5000,
      dueOn: '2027-01-20',
      note: 'Row F',
    });
  });

  test('stores a blank money title as Money', async () => {
    expect(await updateEntry(appContext, entry.id, { title: ' ' })).toMatchObject({ title: 'Money' });
  });

  test('clears the amount and currency when money becomes an item', async () => {
    const updatedEntry = await updateEntry(appContext, entry.id, { kind: 'item', quantity: 3 });

    expect(updatedEntry).toMatchObject({ kind: 'item', quantity: 3, amountMinor: null, currency: null });
  });

  test('moves the entry to a new person', async () => {
    expect(await updateEntry(appContext, entry.id, { person: { name: 'Mei' } })).toMatchObject({ personName: 'Mei' });
  });

  test('stores no new person when a field is invalid', async () => {
    await expect(updateEntry(appContext, entry.id, { person: { name: 'Mei' }, amountMinor: 0 })).rejects.toThrow();

    expect(await getPersonSuggestions(appContext, 'Mei')).toEqual([]);
  });

  test('notifies no listener when nothing differs', async () => {
    const listener = jest.fn();
    subscribeToCommits(appContext, listener);

    await updateEntry(appContext, entry.id, { title: 'Concert tickets' });

    expect(listener).not.toHaveBeenCalled();
  });

  test.each([
    ['a title of 101 characters', { title: 'a'.repeat(101) }, 'titleTooLong'],
    ['a note of 5,001 characters', { note: 'a'.repeat(5001) }, 'noteTooLong'],
    ['an item without a title', { kind: 'item', title: '' }, 'titleRequired'],
    ['a quantity of 10,000', { kind: 'item', quantity: 10000 }, 'quantityOutOfRange'],
    ['lentOn in the future', { lentOn: '2027-01-11' }, 'dateInFuture'],
    ['dueOn before lentOn', { dueOn: '2026-12-31' }, 'dateBeforeLentOn'],
  ])('rejects %s', async (_, changes, code) => {
    await expect(updateEntry(appContext, entry.id, changes)).rejects.toMatchObject({ code });
  });

  test('accepts a past dueOn that is not before lentOn', async () => {
    expect(await updateEntry(appContext, entry.id, { dueOn: '2027-01-01' })).toMatchObject({ dueOn: '2027-01-01' });
  });

  test('accepts an unrelated edit after a time zone change put lentOn in the future', async () => {
    appContext.clock.setTimeZone('Pacific/Auckland');
    const loan = await createTestEntry(appContext);
    appContext.clock.setTimeZone('Pacific/Honolulu');

    expect(await updateEntry(appContext, loan.id, { note: 'Cash' })).toMatchObject({ note: 'Cash' });
  });

  test('rejects a deleted entry', async () => {
    await deleteEntry(appContext, entry.id);

    await expect(updateEntry(appContext, entry.id, { note: 'Cash' })).rejects.toMatchObject({ code: 'entryNotFound' });
  });

  test('is allowed at the open-entry limit', async () => {
    await createOpenEntries(9);

    expect(await updateEntry(appContext, entry.id, { amountMinor: 6000 })).toMatchObject({ amountMinor: 6000 });
  });

  test('keeps a manually settled entry completed when its amount rises', async () => {
    await completeEntry(appContext, entry.id);

    expect(await updateEntry(appContext, entry.id, { amountMinor: 6000 })).toMatchObject({ status: 'completed' });
  });

  test('rejects an 11th attachment together with the other changes', async () => {
    const changes = { note: 'Cash', addedAttachments: buildAttachments(11) };

    await expect(updateEntry(appContext, entry.id, changes)).rejects.toMatchObject({ code: 'tooManyAttachments' });
    expect(await getEntryDetail(appContext, entry.id)).toMatchObject({ note: 'Row F', attachments: [] });
  });

  test('replaces one of 10 attachments', async () => {
    const attachments = buildAttachments(11);
    await updateEntry(appContext, entry.id, { addedAttachments: attachments.slice(0, 10) });
    appContext.clock.setNow('2027-01-11T08:00:00Z');

    await updateEntry(appContext, entry.id, {
      addedAttachments: [attachments[10]],
      removedAttachmentIds: [attachments[0].id],
    });

    expect(await getEntryDetail(appContext, entry.id)).toMatchObject({ attachments: attachments.slice(1) });
  });
});

describe('updateEntry after a repayment of 20.00 on 5 January', () => {
  beforeEach(() => createTestRepayment(appContext, entry, 2000, { paidOn: '2027-01-05' }));

  test.each([
    [{ amountMinor: 1999 }, 'amountBelowRepaid'],
    [{ kind: 'item' }, 'kindLocked'],
    [{ currency: 'USD' }, 'currencyLocked'],
    [{ lentOn: '2027-01-06' }, 'dateAfterRepayment'],
  ])('rejects %j with %s', async (changes, code) => {
    await expect(updateEntry(appContext, entry.id, changes)).rejects.toMatchObject({ code });
  });

  test('completes the entry when the amount equals the repaid sum', async () => {
    expect(await updateEntry(appContext, entry.id, { amountMinor: 2000 })).toMatchObject({ status: 'completed' });
  });

  test('reopens a fully repaid entry when the amount rises', async () => {
    await createTestRepayment(appContext, entry, 3000);

    const updatedEntry = await updateEntry(appContext, entry.id, { amountMinor: 6000 });

    expect(updatedEntry).toMatchObject({ status: 'open', remainingMinor: 1000, completedAt: null });
  });

  test('does not reopen a fully repaid entry at the open-entry limit', async () => {
    await createTestRepayment(appContext, entry, 3000);
    await createOpenEntries(10);

    await expect(updateEntry(appContext, entry.id, { amountMinor: 6000 })).rejects.toMatchObject({
      code: 'limitReached',
    });
  });
});

describe('duplicateEntry', () => {
  test('copies the person, direction, kind, title, amount, currency and note', async () => {
    const fields = {
      direction: 'borrowed',
      kind: 'money',
      title: 'Ramen',
      amountMinor: 900,
      currency: 'JPY',
      note: 'Cash',
    };
    const original = await createTestEntry(appContext, fields);

    const { entry: copy } = await duplicateEntry(appContext, original.id);

    expect(copy).toMatchObject({ ...fields, personId: original.personId });
  });

  test('copies the quantity of an item', async () => {
    const original = await createTestEntry(appContext, { kind: 'item', title: 'Clamps', quantity: 3 });

    expect((await duplicateEntry(appContext, original.id)).entry).toMatchObject({ quantity: 3 });
  });

  test('is lent today and undated', async () => {
    expect((await duplicateEntry(appContext, entry.id)).entry).toMatchObject({ lentOn: '2027-01-10', dueOn: null });
  });

  test('is open when the original is completed', async () => {
    await completeEntry(appContext, entry.id);

    expect((await duplicateEntry(appContext, entry.id)).entry).toMatchObject({ status: 'open' });
  });

  test('leaves out repayments and attachments', async () => {
    await createTestRepayment(appContext, entry, 2000);
    await createTestAttachment(appContext, entry);

    const { entry: copy } = await duplicateEntry(appContext, entry.id);

    expect(await getEntryDetail(appContext, copy.id)).toMatchObject({ repayments: [], attachments: [] });
  });

  test('rejects an 11th open entry on the free tier', async () => {
    await createOpenEntries(9);

    await expect(duplicateEntry(appContext, entry.id)).rejects.toMatchObject({ code: 'limitReached' });
  });
});
