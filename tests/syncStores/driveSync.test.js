import { createFakeSyncStore } from '../../dev/fakes/syncStore';
import { updateEntry } from '../../src/services/entries';
import { getEntryDetail } from '../../src/services/entryQueries';
import { updateSettings } from '../../src/services/settings';
import { createTestContext, createTestEntry, createTestRepayment } from '../support/testContext';
import { startDriveServer } from './support/driveServer';

let server;

beforeEach(async () => {
  server = await startDriveServer();
});
afterEach(() => server.close());

async function createDevice(syncStore) {
  const appContext = await createTestContext({ syncStore });
  await updateSettings(appContext, { syncEnabled: true });
  return appContext;
}

test('syncs an entry and its repayment to a second device through Drive', async () => {
  const phone = await createDevice(server.createStore());
  const tablet = await createDevice(server.createStore());
  const entry = await createTestEntry(phone);
  await createTestRepayment(phone, entry, 2000);

  await phone.syncScheduler.syncNow();
  await tablet.syncScheduler.syncNow();

  expect(await getEntryDetail(tablet, entry.id)).toMatchObject({ title: 'Concert tickets', remainingMinor: 3000 });
});

test('merges two copies of an entry whose devices never sync again', async () => {
  const sharedStore = createFakeSyncStore();
  const phone = await createDevice(sharedStore);
  const tablet = await createDevice(sharedStore.createPeerStore());
  const entry = await createTestEntry(phone);
  await phone.syncScheduler.syncNow();
  await tablet.syncScheduler.syncNow();
  await updateEntry(phone, entry.id, { title: 'Festival tickets' });
  await updateEntry(tablet, entry.id, { note: 'Paid in cash' });
  // Each device uploads its files without seeing the other's, so Drive holds two copies of each.
  for (const device of [phone, tablet]) {
    sharedStore.removeAllFiles();
    await device.syncScheduler.syncNow();
    for (const { id } of await sharedStore.list()) server.folder.addFile(id, await sharedStore.get(id));
  }
  const newPhone = await createDevice(server.createStore());

  for (let runCount = 0; runCount < 4; runCount += 1) await newPhone.syncScheduler.syncNow();

  expect(await getEntryDetail(newPhone, entry.id)).toMatchObject({ title: 'Festival tickets', note: 'Paid in cash' });
  expect(server.folder.readCopies(`entry-${entry.id}.json`)).toHaveLength(1);
});
