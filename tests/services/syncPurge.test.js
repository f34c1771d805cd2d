import { deleteEntry } from '../../src/services/entries';
import { getEntryDetail } from '../../src/services/entryQueries';
import { createPerson, deletePerson } from '../../src/services/people';
import { purgeDeletedRecords } from '../../src/services/sync/purge';
import { disableSync } from '../../src/services/sync/syncSettings';
import { getUnmatchedRepayments } from '../../src/services/sync/unmatchedRepayments';
import { addTestPhoto, createSyncedDevice, syncDevices } from '../support/syncDevices';
import { createTestContext, createTestEntry, createTestRepayment } from '../support/testContext';

const DAY_MS = 86_400_000;

async function purgeAfterDays(device, dayCount) {
  device.clock.advanceTime(dayCount * DAY_MS);
  await purgeDeletedRecords(device);
}

function selectRows(device, sql) {
  return device.database.read((executor) => executor.getAll(sql));
}

/** Returns the path of the deleted entry's photo. */
async function createDeletedEntry(device) {
  const entry = await createTestEntry(device, { note: 'Row F' });
  await createTestRepayment(device, entry, 1000, { note: 'Cash' });
  const { localPath } = await addTestPhoto(device, entry);
  await deleteEntry(device, entry.id);
  return localPath;
}

test.each([
  [29, true],
  [30, false],
])('%i days after a delete, whether the photo exists is %s', async (dayCount, expectedExistence) => {
  const device = await createTestContext();
  const photoPath = await createDeletedEntry(device);

  await purgeAfterDays(device, dayCount);

  expect(await device.files.exists(photoPath)).toBe(expectedExistence);
});

test('removes whole rows when sync was never on', async () => {
  const device = await createTestContext();
  await createDeletedEntry(device);

  await purgeAfterDays(device, 30);

  const sql = 'SELECT id FROM entries UNION SELECT id FROM repayments UNION SELECT id FROM attachments';
  expect(await selectRows(device, sql)).toEqual([]);
});

test('leaves a tombstone without content when sync was once on', async () => {
  const device = await createSyncedDevice();
  await createDeletedEntry(device);
  await syncDevices(device);
  await disableSync(device);

  await purgeAfterDays(device, 30);

  expect(await selectRows(device, 'SELECT title, note, amount_minor, search_text FROM entries')).toEqual([
    { title: null, note: null, amount_minor: null, search_text: '' },
  ]);
});

test('keeps only the name of a deleted person', async () => {
  const device = await createSyncedDevice();
  const person = await createPerson(device, { name: 'Sam', note: 'Flatmate', contactId: 'contact-1' });
  await deletePerson(device, person.id);

  await purgeAfterDays(device, 30);

  expect(await selectRows(device, 'SELECT name, note, contact_id FROM people')).toEqual([
    { name: 'Sam', note: null, contact_id: null },
  ]);
});

test('purges more rows than fit one transaction', async () => {
  const device = await createTestContext();
  for (let index = 0; index < 101; index += 1) await deleteEntry(device, (await createTestEntry(device)).id);

  await purgeAfterDays(device, 30);

  expect(await selectRows(device, 'SELECT id FROM entries')).toEqual([]);
});

describe('after a delete that another device had not seen', () => {
  let phone;
  let tablet;
  let entry;

  beforeEach(async () => {
    phone = await createSyncedDevice();
    tablet = await createSyncedDevice(phone);
    entry = await createTestEntry(phone);
    await syncDevices(phone, tablet);
    await deleteEntry(phone, entry.id);
  });

  test('the entry does not return from that device', async () => {
    await purgeAfterDays(phone, 45);

    await syncDevices(tablet, phone);

    expect(await getEntryDetail(phone, entry.id)).toBeNull();
  });

  test('an unmatched repayment keeps the title of its entry', async () => {
    await createTestRepayment(tablet, entry, 1000);
    await syncDevices(tablet, phone);

    await purgeAfterDays(phone, 45);

    expect(await getUnmatchedRepayments(phone)).toMatchObject([{ entryTitle: 'Concert tickets' }]);
  });

  test('a photo added there expires with the entry', async () => {
    const { localPath } = await addTestPhoto(tablet, entry);
    await syncDevices(phone, tablet);

    await purgeAfterDays(tablet, 30);

    expect(await tablet.files.exists(localPath)).toBe(false);
  });
});
