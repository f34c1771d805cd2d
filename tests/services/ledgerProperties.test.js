import * as fc from 'fast-check';
import { AppError } from '../../src/domain/errors';
import { completeEntry, deleteEntry, duplicateEntry, reopenEntry, updateEntry } from '../../src/services/entries';
import { getCompletedPage, getHomeData } from '../../src/services/entryQueries';
import { deleteRepayments } from '../../src/services/repayments';
import { createTestContext, createTestEntry, createTestRepayment } from '../support/testContext';

const OPERATIONS = {
  create: (appContext, { fields }) => createTestEntry(appContext, fields),
  repay: (appContext, { entryId, fields }) => createTestRepayment(appContext, { id: entryId }, fields.amountMinor),
  deleteRepayment: (appContext, { repaymentId }) => deleteRepayments(appContext, [repaymentId]),
  edit: (appContext, { entryId, fields }) => updateEntry(appContext, entryId, fields),
  complete: (appContext, { entryId }) => completeEntry(appContext, entryId),
  reopen: (appContext, { entryId }) => reopenEntry(appContext, entryId),
  duplicate: (appContext, { entryId }) => duplicateEntry(appContext, entryId),
  delete: (appContext, { entryId }) => deleteEntry(appContext, entryId),
};

const stepArbitrary = fc.record({
  operation: fc.constantFrom('create', 'repay', 'repay', ...Object.keys(OPERATIONS)),
  targetIndex: fc.nat(50),
  fields: fc.record({
    direction: fc.constantFrom('lent', 'borrowed'),
    kind: fc.constantFrom('money', 'money', 'item'),
    currency: fc.constantFrom('EUR', 'JPY'),
    amountMinor: fc.constantFrom(100, 200, 400),
  }),
});

async function applySteps(steps) {
  const appContext = await createTestContext({ isPro: true });
  async function pickId(table, index) {
    const rows = await appContext.connection.getAllAsync(`SELECT id FROM ${table} ORDER BY rowid`);
    return rows[index % rows.length]?.id ?? 'missing';
  }
  for (const { operation, targetIndex, fields } of steps) {
    const ids = { entryId: await pickId('entries', targetIndex), repaymentId: await pickId('repayments', targetIndex) };
    await OPERATIONS[operation](appContext, { ...ids, fields }).catch((error) => {
      if (!(error instanceof AppError)) throw error;
    });
  }
  return appContext;
}

/** Derives each live entry's state from the source columns, without the stored status or repaid sum. */
async function recomputeEntries({ connection }) {
  const rows = await connection.getAllAsync(`SELECT *, amount_minor - (SELECT TOTAL(amount_minor) FROM repayments
    WHERE entry_id = entries.id AND deleted_at IS NULL) AS remaining FROM entries WHERE deleted_at IS NULL`);
  return rows.map((row) => ({
    ...row,
    isOpen: row.manually_completed_at === null && (row.kind === 'item' || row.remaining > 0),
  }));
}

function assertAfterAnySteps(assertLedger) {
  const property = fc.asyncProperty(fc.array(stepArbitrary, { minLength: 10, maxLength: 40 }), async (steps) => {
    const appContext = await applySteps(steps);
    await assertLedger(appContext, await recomputeEntries(appContext));
  });
  return fc.assert(property, { seed: 20270110, numRuns: 25 });
}

test('totals equal a recomputation after any sequence of operations', () =>
  assertAfterAnySteps(async (appContext, rows) => {
    const { totals } = await getHomeData(appContext);
    for (const direction of ['lent', 'borrowed']) {
      const openRows = rows.filter((row) => row.isOpen && row.direction === direction);
      const sumRemaining = (currency) =>
        openRows.filter((row) => row.currency === currency).reduce((sum, row) => sum + row.remaining, 0);
      const amounts = ['EUR', 'JPY'].map((currency) => ({ currency, amountMinor: sumRemaining(currency) }));
      expect(totals[direction]).toEqual({
        amounts: amounts.filter(({ amountMinor }) => amountMinor > 0),
        itemCount: openRows.filter((row) => row.kind === 'item').length,
      });
    }
  }));

test('each entry is in exactly one list after any sequence of operations', () =>
  assertAfterAnySteps(async (appContext, rows) => {
    const getSortedIds = (entries) => entries.map(({ id }) => id).sort();
    const [home, archive] = [await getHomeData(appContext), await getCompletedPage(appContext)];
    expect(getSortedIds(home.entries)).toEqual(getSortedIds(rows.filter((row) => row.isOpen)));
    expect(getSortedIds(archive.entries)).toEqual(getSortedIds(rows.filter((row) => !row.isOpen)));
  }));
