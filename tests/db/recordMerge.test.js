import { mergeRecords } from '../../src/db/recordMerge';
import { selectRecordsById } from '../../src/db/records';
import { toTombstone } from '../../src/domain/sync/records';
import { validateRecord } from '../../src/domain/sync/recordValidation';
import { getEntryDetail, getHomeData } from '../../src/services/entryQueries';
import { runWriteTransaction, subscribeToCommits } from '../../src/services/writeTransaction';
import { ATTACHMENT_RECORD, ENTRY_RECORD, PERSON_RECORD, REPAYMENT_RECORD } from '../support/recordFixtures';
import { createTestContext, createTestEntry } from '../support/testContext';

function mergeInTransaction(appContext, records) {
  return runWriteTransaction(appContext, (transaction) => mergeRecords(transaction, records), { isLimitExempt: true });
}

async function getRecord(appContext, { type, id }) {
  const recordsById = await appContext.database.read((executor) => selectRecordsById(executor, type, [id]));
  return recordsById.get(id);
}

test.each([PERSON_RECORD, ENTRY_RECORD, REPAYMENT_RECORD, ATTACHMENT_RECORD])(
  'reads a merged $type back unchanged, with its unknown properties',
  async (knownRecord) => {
    const appContext = await createTestContext();
    const record = { ...knownRecord, tags: ['holiday'], fieldUpdatedAt: { tags: 2000 } };

    await mergeInTransaction(appContext, [record]);

    expect(await getRecord(appContext, record)).toEqual(record);
  },
);

test('reads back the originalId of a restored record', async () => {
  const appContext = await createTestContext();

  await mergeInTransaction(appContext, [{ ...ENTRY_RECORD, originalId: 'entry-0' }]);

  expect(await getRecord(appContext, ENTRY_RECORD)).toMatchObject({ originalId: 'entry-0' });
});

test('reads a locally created entry as a valid record', async () => {
  const appContext = await createTestContext();
  const { id } = await createTestEntry(appContext);

  const record = await getRecord(appContext, { type: 'entry', id });

  expect(validateRecord(record)).toEqual({ record });
});

test('counts a repayment that arrived before its entry', async () => {
  const appContext = await createTestContext();

  await mergeInTransaction(appContext, [REPAYMENT_RECORD]);
  await mergeInTransaction(appContext, [ENTRY_RECORD]);

  expect(await getEntryDetail(appContext, 'entry-1')).toMatchObject({ remainingMinor: 3000, status: 'open' });
});

test('reopens an entry when its repayment arrives deleted', async () => {
  const appContext = await createTestContext();
  await mergeInTransaction(appContext, [ENTRY_RECORD, { ...REPAYMENT_RECORD, amountMinor: 5000 }]);

  await mergeInTransaction(appContext, [{ ...REPAYMENT_RECORD, deletedAt: 3000 }]);

  expect(await getEntryDetail(appContext, 'entry-1')).toMatchObject({ remainingMinor: 5000, status: 'open' });
});

test('lists the offset of a settlement before its payment, whichever arrives first', async () => {
  const appContext = await createTestContext();
  const offset = { ...REPAYMENT_RECORD, id: 'repayment-2', kind: 'offset' };

  await mergeInTransaction(appContext, [ENTRY_RECORD, REPAYMENT_RECORD, offset]);

  expect((await getEntryDetail(appContext, 'entry-1')).repayments).toMatchObject([
    { kind: 'offset' },
    { kind: 'payment' },
  ]);
});

test('makes merged titles and names searchable', async () => {
  const appContext = await createTestContext();

  await mergeInTransaction(appContext, [ENTRY_RECORD, PERSON_RECORD]);

  expect((await getHomeData(appContext, { searchText: 'zoe concert' })).entries).toMatchObject([{ id: 'entry-1' }]);
});

test('changes nothing when the same records are merged again', async () => {
  const appContext = await createTestContext();
  await mergeInTransaction(appContext, [PERSON_RECORD, ENTRY_RECORD]);
  const commitListener = jest.fn();
  subscribeToCommits(appContext, commitListener);

  await mergeInTransaction(appContext, [PERSON_RECORD, ENTRY_RECORD]);

  expect(commitListener).not.toHaveBeenCalled();
});

test('merges two versions of a new record that arrive together', async () => {
  const appContext = await createTestContext();
  const editedRecord = { ...ENTRY_RECORD, title: 'Dinner', fieldUpdatedAt: { title: 2000 } };

  await mergeInTransaction(appContext, [editedRecord, ENTRY_RECORD]);

  expect(await getRecord(appContext, ENTRY_RECORD)).toEqual(editedRecord);
});

test('stores the content of a new record that arrives after a new tombstone', async () => {
  const appContext = await createTestContext();

  await mergeInTransaction(appContext, [toTombstone({ ...ENTRY_RECORD, id: 'entry-0' }, 2000), ENTRY_RECORD]);

  expect(await getRecord(appContext, ENTRY_RECORD)).toEqual(ENTRY_RECORD);
});

test('merges more values than one statement can bind', async () => {
  const appContext = await createTestContext();
  const records = Array.from({ length: 1700 }, (_, index) => ({ ...ENTRY_RECORD, id: `entry-${index}` }));

  await mergeInTransaction(appContext, records);

  expect((await getHomeData(appContext)).openEntryCount).toBe(1700);
});
