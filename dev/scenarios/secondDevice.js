import { selectRecordsById } from '../../src/db/records';
import { selectRepayments } from '../../src/db/repayments';
import { getChangedFieldTimestamps } from '../../src/domain/fieldTimestamps';
import { RECORD_SCHEMA_VERSION, toTombstone } from '../../src/domain/sync/records';
import { encodeRecord, getRecordFileId } from '../../src/domain/sync/syncFiles';
import { getHomeData } from '../../src/services/entryQueries';
import { getToday } from '../../src/services/today';

// Each change returns the records that another device would upload, given the first open money entry.

function createRecord({ clock, createId }, type, fields) {
  const metadata = { schemaVersion: RECORD_SCHEMA_VERSION, id: createId(), createdAt: clock.getNow() };
  return { ...fields, ...metadata, type, deletedAt: null, fieldUpdatedAt: {} };
}

function createRepayment(appContext, entry, amountMinor) {
  const fields = { entryId: entry.id, kind: 'payment', amountMinor, currency: entry.currency, note: 'Bank transfer' };
  return createRecord(appContext, 'repayment', { ...fields, paidOn: getToday(appContext) });
}

function editEntry({ clock }, entry, changes) {
  const timestamps = getChangedFieldTimestamps('entries', entry, changes, clock.getNow());
  return { ...entry, ...changes, fieldUpdatedAt: { ...entry.fieldUpdatedAt, ...timestamps } };
}

export const SECOND_DEVICE_CHANGES = {
  'Edit a title': (appContext, entry) => [editEntry(appContext, entry, { title: 'Edited on the tablet' })],
  'Repay too much': (appContext, entry) => [createRepayment(appContext, entry, entry.amountMinor + 2000)],
  'Repay a deleted entry': (appContext, entry, { repayments }) => [
    createRepayment(appContext, entry, 1500),
    ...[entry, ...repayments].map((record) => toTombstone(record, appContext.clock.getNow())),
  ],
  'Repay in the old currency': (appContext, entry) => [
    createRepayment(appContext, entry, 2000),
    editEntry(appContext, entry, { currency: entry.currency === 'USD' ? 'EUR' : 'USD' }),
  ],
  'Add the same name': (appContext, entry, { personName }) => {
    const person = createRecord(appContext, 'person', { name: personName, note: 'Added on the tablet' });
    return [person, createRecord(appContext, 'entry', { ...entry, personId: person.id, title: 'Taxi home' })];
  },
  'Use a newer app': (appContext, entry) => [{ ...entry, schemaVersion: RECORD_SCHEMA_VERSION + 1 }],
};

async function selectEntryRecords(executor, entryId) {
  const repaymentIds = (await selectRepayments(executor, entryId)).map(({ id }) => id);
  const repaymentsById = await selectRecordsById(executor, 'repayment', repaymentIds);
  const entriesById = await selectRecordsById(executor, 'entry', [entryId]);
  return { entry: entriesById.get(entryId), repayments: [...repaymentsById.values()] };
}

/** Uploads the change named `changeName` and syncs. Returns the title of the entry used, or null if none is open. */
export async function applySecondDeviceChange(appContext, changeName) {
  const { entries } = await getHomeData(appContext);
  const summary = entries.find((entry) => entry.kind === 'money');
  if (!summary) return null;

  const { entry, repayments } = await appContext.database.read((executor) => selectEntryRecords(executor, summary.id));
  const details = { repayments, personName: summary.personName };
  const peerStore = appContext.syncStore.createPeerStore();
  for (const record of SECOND_DEVICE_CHANGES[changeName](appContext, entry, details)) {
    await peerStore.put(getRecordFileId(record), encodeRecord(record));
  }
  await appContext.syncScheduler.syncNow();
  return summary.title;
}
