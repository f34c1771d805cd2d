import { completeEntry } from '../../src/services/entries';
import { getEntryDetail } from '../../src/services/entryQueries';
import { deleteRepayments } from '../../src/services/repayments';
import { createTestContext, createTestEntry, createTestRepayment } from '../support/testContext';

let appContext;
let entry;

beforeEach(async () => {
  appContext = await createTestContext();
  entry = await createTestEntry(appContext, { amountMinor: 5000, lentOn: '2027-01-01' });
});

test('keeps the entry open after a partial repayment', async () => {
  await createTestRepayment(appContext, entry, 2000);

  expect(await getEntryDetail(appContext, entry.id)).toMatchObject({ status: 'open', remainingMinor: 3000 });
});

test('completes the entry at the creation time of the repayment that reaches its amount', async () => {
  await createTestRepayment(appContext, entry, 2000);
  appContext.clock.setNow('2027-01-12T08:00:00Z');

  await createTestRepayment(appContext, entry, 3000, { paidOn: '2027-01-05' });

  expect(await getEntryDetail(appContext, entry.id)).toMatchObject({
    status: 'completed',
    completedAt: Date.parse('2027-01-12T08:00:00Z'),
  });
});

test('lists the balance after each repayment in payment order', async () => {
  await createTestRepayment(appContext, entry, 500, { paidOn: '2027-01-08' });
  await createTestRepayment(appContext, entry, 2000, { paidOn: '2027-01-03' });

  const { repayments } = await getEntryDetail(appContext, entry.id);

  expect(repayments.map((repayment) => repayment.remainingAfterMinor)).toEqual([3000, 2500]);
});

test.each([
  [{ amountMinor: 5001 }, 'amountExceedsRemaining'],
  [{ amountMinor: 0 }, 'amountNotPositive'],
  [{ amountMinor: 10.5 }, 'amountNotPositive'],
  [{ paidOn: '2027-01-11' }, 'dateInFuture'],
  [{ paidOn: '2026-12-31' }, 'dateBeforeLentOn'],
  [{ paidOn: '2027-02-30' }, 'valueInvalid'],
])('rejects %j with %s', async (fields, code) => {
  await expect(createTestRepayment(appContext, entry, 1000, fields)).rejects.toMatchObject({ code });
});

test('stores only one of two concurrent repayments that together exceed the amount', async () => {
  await Promise.allSettled([
    createTestRepayment(appContext, entry, 3000),
    createTestRepayment(appContext, entry, 3000),
  ]);

  expect(await getEntryDetail(appContext, entry.id)).toMatchObject({ remainingMinor: 2000 });
});

test('rejects a repayment for an item', async () => {
  const item = await createTestEntry(appContext, { kind: 'item', title: 'Ladder' });

  await expect(createTestRepayment(appContext, item, 100)).rejects.toMatchObject({ code: 'entryNotRepayable' });
});

test('accepts a repayment on the day of the loan after the device moves to an earlier date', async () => {
  appContext.clock.setTimeZone('Pacific/Auckland');
  const loan = await createTestEntry(appContext);
  appContext.clock.setTimeZone('Pacific/Honolulu');

  await createTestRepayment(appContext, loan, 5000, { paidOn: '2027-01-11' });

  expect(await getEntryDetail(appContext, loan.id)).toMatchObject({ status: 'completed' });
});

test('reopens a fully repaid entry when a repayment is deleted', async () => {
  const repaymentId = await createTestRepayment(appContext, entry, 5000);

  await deleteRepayments(appContext, [repaymentId]);

  expect(await getEntryDetail(appContext, entry.id)).toMatchObject({ status: 'open', completedAt: null });
});

test('reopens a manually settled entry when a repayment is deleted', async () => {
  const repaymentId = await createTestRepayment(appContext, entry, 2000);
  await completeEntry(appContext, entry.id);

  await deleteRepayments(appContext, [repaymentId]);

  expect(await getEntryDetail(appContext, entry.id)).toMatchObject({ status: 'open', remainingMinor: 5000 });
});
