import { getEntryDetail } from '../../src/services/entryQueries';
import { deleteRepayments } from '../../src/services/repayments';
import { getSettlementData, recordSettlement } from '../../src/services/settlements';
import { createTestContext, createTestEntry } from '../support/testContext';

let appContext;
let dinner;
let taxi;
let coffee;

beforeEach(async () => {
  appContext = await createTestContext();
  dinner = await createTestEntry(appContext, { title: 'Dinner', amountMinor: 1200 });
  taxi = await createTestEntry(appContext, { title: 'Taxi', amountMinor: 800 });
  coffee = await createTestEntry(appContext, { title: 'Coffee', amountMinor: 500, direction: 'borrowed' });
});

function settleUp(fields = {}) {
  const defaults = { currency: 'EUR', direction: 'lent', amountMinor: 1500, includesOffset: true };
  return recordSettlement(appContext, { personId: dinner.personId, paidOn: '2027-01-10', ...defaults, ...fields });
}

async function getRemainingAmounts(entries = [dinner, taxi, coffee]) {
  const details = await Promise.all(entries.map(({ id }) => getEntryDetail(appContext, id)));
  return details.map(({ remainingMinor }) => remainingMinor);
}

test('completes 12 and 8 lent and 5 borrowed with an offset and a payment of 15', async () => {
  const { completedCount } = await settleUp();

  expect(completedCount).toBe(3);
  expect(await getSettlementData(appContext, dinner.personId)).toMatchObject({ entries: [] });
});

test('stores the offset and the payment as repayments of their own kinds', async () => {
  await settleUp({ note: 'Cash' });

  expect((await getEntryDetail(appContext, dinner.id)).repayments).toMatchObject([
    { kind: 'offset', amountMinor: 500, paidOn: '2027-01-10', note: 'Cash' },
    { kind: 'payment', amountMinor: 700, paidOn: '2027-01-10', note: 'Cash' },
  ]);
});

test('pays entries of the same day in creation order', async () => {
  await settleUp({ amountMinor: 1300, includesOffset: false });

  expect(await getRemainingAmounts()).toEqual([0, 700, 500]);
});

test('records an offset without a payment', async () => {
  await settleUp({ amountMinor: 0 });

  expect(await getRemainingAmounts()).toEqual([700, 800, 0]);
});

test('leaves the entries of other people unchanged', async () => {
  const otherEntry = await createTestEntry(appContext, { personName: 'Mei', dueOn: '2027-01-11' });

  await settleUp();

  expect(await getRemainingAmounts([otherEntry])).toEqual([5000]);
});

test('restores every balance when its repayments are deleted', async () => {
  const { repaymentIds } = await settleUp();

  await deleteRepayments(appContext, repaymentIds);

  expect(await getRemainingAmounts()).toEqual([1200, 800, 500]);
});

test('stores nothing when the payment exceeds the balance', async () => {
  await expect(settleUp({ amountMinor: 1501 })).rejects.toMatchObject({ code: 'amountExceedsRemaining' });

  expect(await getRemainingAmounts()).toEqual([1200, 800, 500]);
});

test('stores nothing when a later repayment cannot be inserted', async () => {
  await appContext.connection.execAsync(`CREATE TRIGGER reject_taxi BEFORE INSERT ON repayments
    WHEN NEW.amount_minor = 800 BEGIN SELECT RAISE(ABORT, 'disk is full'); END`);

  await expect(settleUp()).rejects.toThrow('disk is full');

  expect(await getRemainingAmounts()).toEqual([1200, 800, 500]);
});

test('settles an entry that is dated tomorrow after the device moves to an earlier date', async () => {
  appContext.clock.setTimeZone('Pacific/Auckland');
  const lunch = await createTestEntry(appContext, { amountMinor: 1000 });
  appContext.clock.setTimeZone('Pacific/Honolulu');

  await settleUp({ amountMinor: 2500 });

  expect(await getRemainingAmounts([dinner, lunch])).toEqual([0, 0]);
});

test('offers only money entries for settling', async () => {
  await createTestEntry(appContext, { kind: 'item', title: 'Ladder' });

  const { entries } = await getSettlementData(appContext, dinner.personId);

  expect(entries.map(({ title }) => title)).toEqual(['Dinner', 'Taxi', 'Coffee']);
});
