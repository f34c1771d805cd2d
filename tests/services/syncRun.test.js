import { decodeRecordFile, encodeRecord } from '../../src/domain/sync/syncFiles';
import { deleteEntry, updateEntry } from '../../src/services/entries';
import { getEntryDetail, getHomeData } from '../../src/services/entryQueries';
import { deletePerson } from '../../src/services/people';
import { getPersonSuggestions } from '../../src/services/personSearch';
import { disableSync } from '../../src/services/sync/syncSettings';
import { ENTRY_RECORD } from '../support/recordFixtures';
import { addTestPhoto, createSyncedDevice, syncDevices } from '../support/syncDevices';
import { createTestEntry, createTestRepayment } from '../support/testContext';

const IDLE_CALL_COUNTS = { connect: 0, getAccountId: 0, list: 1, get: 0, put: 0, remove: 0 };

let phone;
let tablet;
let entry;
let entryFileId;

beforeEach(async () => {
  phone = await createSyncedDevice(null, { isPro: true });
  tablet = await createSyncedDevice(phone);
  entry = await createTestEntry(phone);
  entryFileId = `entry-${entry.id}.json`;
  await syncDevices(phone, tablet);
});

async function countSyncCalls(device) {
  device.syncStore.resetCallCounts();
  await syncDevices(device);
  return device.syncStore.getCallCounts();
}

async function getStoredEntry() {
  return decodeRecordFile(entryFileId, await phone.syncStore.get(entryFileId)).record;
}

/** Runs `task` after each `get` has read its file and before the caller receives it. */
function interceptGet({ syncStore }, task) {
  const { get } = syncStore;
  syncStore.get = async (fileId) => {
    const bytes = await get(fileId);
    await task(fileId);
    return bytes;
  };
}

describe('records', () => {
  test('copies an entry and its person to another device', async () => {
    expect(await getEntryDetail(tablet, entry.id)).toMatchObject({ personName: 'Sam', remainingMinor: 5000 });
  });

  test('copies the longest texts and the largest amount that the forms allow', async () => {
    const fields = { title: '🎸'.repeat(100), note: 'é\n'.repeat(2499) + 'é!', amountMinor: 9_999_999_999_999 };
    const personName = '🎸'.repeat(80);
    const { id } = await createTestEntry(phone, { ...fields, personName });

    await syncDevices(phone, tablet);

    expect(await getEntryDetail(tablet, id)).toMatchObject({ ...fields, personName });
  });

  test('makes one call when there is nothing to do', async () => {
    expect(await countSyncCalls(tablet)).toEqual(IDLE_CALL_COUNTS);
  });

  test('makes one get and one put for one edit', async () => {
    await updateEntry(phone, entry.id, { title: 'Opera' });

    expect(await countSyncCalls(phone)).toMatchObject({ get: 1, put: 1 });
  });

  test('keeps an edit that is made while the same record downloads', async () => {
    await updateEntry(phone, entry.id, { title: 'Opera' });
    await syncDevices(phone);
    interceptGet(tablet, () => updateEntry(tablet, entry.id, { note: 'Row F' }));

    await syncDevices(tablet, phone);

    expect(await getEntryDetail(phone, entry.id)).toMatchObject({ title: 'Opera', note: 'Row F' });
  });

  test('keeps both repayments when together they exceed the amount', async () => {
    await createTestRepayment(phone, entry, 4000);
    await createTestRepayment(tablet, entry, 3000);

    await syncDevices(phone, tablet, phone);

    expect(await getEntryDetail(phone, entry.id)).toMatchObject({ remainingMinor: -2000, status: 'completed' });
  });

  test('shows a deleted person for whom another device added an entry', async () => {
    await deleteEntry(phone, entry.id);
    await deletePerson(phone, entry.personId);
    await createTestEntry(tablet, { title: 'Taxi' });

    await syncDevices(phone, tablet, phone);

    expect((await getHomeData(phone)).entries).toMatchObject([{ title: 'Taxi', personName: 'Sam' }]);
  });

  test('keeps a deleted person among the recent people while an entry refers to them', async () => {
    await deleteEntry(phone, entry.id);
    await deletePerson(phone, entry.personId);
    await createTestEntry(tablet, { title: 'Taxi' });

    await syncDevices(phone, tablet);

    expect(await getPersonSuggestions(tablet)).toMatchObject([{ name: 'Sam' }]);
  });

  test('merges past the free-tier limits', async () => {
    for (let index = 0; index < 11; index += 1) await createTestEntry(phone, { personName: `Person ${index}` });

    await syncDevices(phone, tablet);

    expect((await getHomeData(tablet)).openEntryCount).toBe(12);
  });

  test('keeps what was downloaded before a failure', async () => {
    const blankDevice = await createSyncedDevice(phone);
    interceptGet(blankDevice, (fileId) => fileId.startsWith('person') && blankDevice.syncStore.setMode('offline'));
    for (let index = 0; index < 9; index += 1) await createTestEntry(phone);
    await syncDevices(phone, blankDevice);

    expect((await getHomeData(blankDevice)).openEntryCount).toBe(3);
  });

  test('transfers nothing once sync is turned off during the listing', async () => {
    await updateEntry(phone, entry.id, { title: 'Opera' });
    const { list } = phone.syncStore;
    phone.syncStore.list = () => disableSync(phone).then(list);

    expect(await countSyncCalls(phone)).toEqual(IDLE_CALL_COUNTS);
  });
});

describe('a damaged store', () => {
  test('is filled again after a wipe', async () => {
    phone.syncStore.removeAllFiles();

    await syncDevices(tablet);

    expect(await getStoredEntry()).toMatchObject({ title: 'Concert tickets' });
  });

  test('has a corrupt file replaced by the local copy', async () => {
    await phone.syncStore.put(entryFileId, Uint8Array.of(0xff));

    await syncDevices(tablet);

    expect(await getStoredEntry()).toMatchObject({ title: 'Concert tickets' });
  });

  test('has a corrupt file with no local copy downloaded only once', async () => {
    await phone.syncStore.put('entry-unknown.json', Uint8Array.of(0xff));
    await syncDevices(tablet);

    expect(await countSyncCalls(tablet)).toEqual(IDLE_CALL_COUNTS);
  });
});

describe('a file from a newer app', () => {
  let newerBytes;

  beforeEach(async () => {
    newerBytes = encodeRecord({ ...ENTRY_RECORD, id: entry.id, schemaVersion: 2 });
    await phone.syncStore.put(entryFileId, newerBytes);
    await updateEntry(tablet, entry.id, { title: 'Opera' });
    await syncDevices(tablet);
  });

  test('is left untouched', async () => {
    expect(await phone.syncStore.get(entryFileId)).toEqual(newerBytes);
  });

  test('is not downloaded again', async () => {
    expect(await countSyncCalls(tablet)).toEqual(IDLE_CALL_COUNTS);
  });

  test('keeps the status at updateNeeded', async () => {
    await syncDevices(tablet);

    expect(tablet.syncScheduler.getStatus().state).toBe('updateNeeded');
  });
});

describe('photos', () => {
  test('arrive with equal bytes', async () => {
    const { localPath } = await addTestPhoto(phone, entry, Uint8Array.of(7, 8, 9));

    await syncDevices(phone, tablet);

    expect(await tablet.files.readBytes(localPath)).toEqual(Uint8Array.of(7, 8, 9));
  });

  test('leave the store when their entry is deleted', async () => {
    const { id } = await addTestPhoto(phone, entry);
    await syncDevices(phone);
    await deleteEntry(phone, entry.id);

    await syncDevices(phone);

    expect(await phone.syncStore.get(`photo-${id}.jpg`)).toBeNull();
  });

  test('still download while the store is full', async () => {
    const { localPath } = await addTestPhoto(phone, entry);
    await createTestEntry(tablet);
    tablet.syncStore.setMode('full');

    await syncDevices(phone, tablet);

    expect(await tablet.files.exists(localPath)).toBe(true);
  });
});
