import { buyPro, refreshEntitlement } from '../../src/services/billing';
import { pickPersonFromContacts } from '../../src/services/contacts';
import { shareCsv } from '../../src/services/documents/csvExport';
import { completeEntry, deleteEntry, duplicateEntry, reopenEntry, updateEntry } from '../../src/services/entries';
import { getEntryDetail } from '../../src/services/entryQueries';
import { getUsage } from '../../src/services/freeTier';
import { createPerson, deletePerson, updatePerson } from '../../src/services/people';
import { deleteRepayments } from '../../src/services/repayments';
import { recordSettlement } from '../../src/services/settlements';
import { createOpenEntries } from '../support/freeTier';
import { createTestContext, createTestEntry, createTestRepayment } from '../support/testContext';

/** Returns a free context with 3 people, 10 open entries, one settled entry and one fully repaid entry. */
async function createLedgerAtLimits() {
  const appContext = await createTestContext();
  const settledEntry = await createTestEntry(appContext);
  await completeEntry(appContext, settledEntry.id);
  const repaidEntry = await createTestEntry(appContext);
  const repaymentId = await createTestRepayment(appContext, repaidEntry, 5000);
  const [openEntry] = await createOpenEntries(appContext, 10);
  return { appContext, openEntry, settledEntry, repaidEntry, repaymentId };
}

const OPEN_ENTRY_ROUTES = {
  'saving an entry': ({ appContext }) => createTestEntry(appContext),
  'duplicating an entry': ({ appContext, openEntry }) => duplicateEntry(appContext, openEntry.id),
  'reopening a settled entry': ({ appContext, settledEntry }) => reopenEntry(appContext, settledEntry.id),
  'deleting the last repayment': ({ appContext, repaymentId }) => deleteRepayments(appContext, [repaymentId]),
  'raising a repaid amount': ({ appContext, repaidEntry }) =>
    updateEntry(appContext, repaidEntry.id, { amountMinor: 6000 }),
};

const PEOPLE_ROUTES = {
  'adding a person': ({ appContext }) => createPerson(appContext, { name: 'Priya' }),
  'saving an entry with a new person': ({ appContext }) => createTestEntry(appContext, { personName: 'Priya' }),
  'moving an entry to a new person': ({ appContext, openEntry }) =>
    updateEntry(appContext, openEntry.id, { person: { name: 'Priya' } }),
  'adding a contact': async ({ appContext }) => {
    const { person } = await pickPersonFromContacts(appContext);
    return createPerson(appContext, person);
  },
};

describe.each([
  ['openEntries', OPEN_ENTRY_ROUTES, 11],
  ['people', PEOPLE_ROUTES, 4],
])('the %s limit', (limit, routes, countWithPro) => {
  test.each(Object.entries(routes))('refuses %s and stores nothing', async (_name, runRoute) => {
    const ledger = await createLedgerAtLimits();

    await expect(runRoute(ledger)).rejects.toMatchObject({ code: 'limitReached', params: { limit } });
    expect(await getUsage(ledger.appContext)).toEqual({ people: 3, openEntries: 10 });
  });

  test.each(Object.entries(routes))('allows %s with Pro', async (_name, runRoute) => {
    const ledger = await createLedgerAtLimits();
    await buyPro(ledger.appContext);

    await runRoute(ledger);

    expect(await getUsage(ledger.appContext)).toMatchObject({ [limit]: countWithPro });
  });
});

describe('the last slot', () => {
  test('is freed by completing an entry', async () => {
    const { appContext, openEntry } = await createLedgerAtLimits();
    await completeEntry(appContext, openEntry.id);

    await expect(createTestEntry(appContext)).resolves.toMatchObject({ status: 'open' });
  });

  test('is freed by deleting an entry', async () => {
    const { appContext, openEntry } = await createLedgerAtLimits();
    await deleteEntry(appContext, openEntry.id);

    await expect(createTestEntry(appContext)).resolves.toMatchObject({ status: 'open' });
  });

  test('is freed by deleting a person', async () => {
    const appContext = await createTestContext();
    await createOpenEntries(appContext, 2);
    const person = await createPerson(appContext, { name: 'Jonas' });
    await deletePerson(appContext, person.id);

    await expect(createPerson(appContext, { name: 'Priya' })).resolves.toMatchObject({ name: 'Priya' });
  });

  test('goes to only one of two concurrent saves', async () => {
    const appContext = await createTestContext();
    await createOpenEntries(appContext, 9);

    const results = await Promise.allSettled([createTestEntry(appContext), createTestEntry(appContext)]);

    expect(results.map(({ status }) => status)).toEqual(['fulfilled', 'rejected']);
  });

  test('is not available to the undo of a settlement once another entry has taken it', async () => {
    const { appContext, openEntry } = await createLedgerAtLimits();
    const settlement = { personId: openEntry.personId, currency: 'EUR', amountMinor: 5000, paidOn: '2027-01-10' };
    const { repaymentIds } = await recordSettlement(appContext, { ...settlement, direction: 'lent' });
    await createTestEntry(appContext);

    await expect(deleteRepayments(appContext, repaymentIds)).rejects.toMatchObject({ code: 'limitReached' });
  });
});

describe('after a refund', () => {
  async function createRefundedLedger() {
    const appContext = await createTestContext({ isPro: true });
    const [entry] = await createOpenEntries(appContext, 11);
    await createTestEntry(appContext, { personName: 'Priya' });
    await appContext.billing.setOwnsPro(false);
    await refreshEntitlement(appContext);
    return { appContext, entry };
  }

  test('keeps the data', async () => {
    const { appContext } = await createRefundedLedger();

    expect(await getUsage(appContext)).toEqual({ people: 4, openEntries: 12 });
  });

  test('refuses a new entry', async () => {
    const { appContext } = await createRefundedLedger();

    await expect(createTestEntry(appContext)).rejects.toMatchObject({ code: 'limitReached' });
  });

  test('allows editing an entry', async () => {
    const { appContext, entry } = await createRefundedLedger();

    await expect(updateEntry(appContext, entry.id, { title: 'Rent' })).resolves.toMatchObject({ title: 'Rent' });
  });

  test('allows renaming a person', async () => {
    const { appContext, entry } = await createRefundedLedger();

    await expect(updatePerson(appContext, entry.personId, { name: 'Sami' })).resolves.toMatchObject({ name: 'Sami' });
  });

  test('allows the CSV export', async () => {
    const { appContext } = await createRefundedLedger();

    await shareCsv(appContext, 'entries');

    expect(appContext.sharing.sharedFiles).toHaveLength(1);
  });

  test('allows a repayment', async () => {
    const { appContext, entry } = await createRefundedLedger();

    await createTestRepayment(appContext, entry, 2000);

    expect(await getEntryDetail(appContext, entry.id)).toMatchObject({ remainingMinor: 3000 });
  });
});
