import { validate as isUuid, version as getUuidVersion } from 'uuid';
import { deleteAttachment } from '../../../src/services/attachments';
import { restoreBackup } from '../../../src/services/backup/restoreBackup';
import { deleteEntry, updateEntry } from '../../../src/services/entries';
import { getHomeData } from '../../../src/services/entryQueries';
import { deletePerson } from '../../../src/services/people';
import { deleteRepayments } from '../../../src/services/repayments';
import { purgeDeletedRecords } from '../../../src/services/sync/purge';
import { subscribeToCommits } from '../../../src/services/writeTransaction';
import { createSyncedDevice, syncDevices } from '../../support/syncDevices';
import {
  createBackedUpLedger,
  createBackupBytes,
  previewBytes,
  readLedger,
  restoreBytes,
} from '../../support/testBackups';
import { createTestContext, createTestEntry, createTestRepayment } from '../../support/testContext';

const BRING_BACK = { bringsBackDeleted: true };

let appContext, entry, repaymentId, attachment, backupBytes;

beforeEach(async () => {
  ({ appContext, entry, repaymentId, attachment, backupBytes } = await createBackedUpLedger());
});

/** Asserts that the backed-up ledger is present exactly once, under whatever ids. */
async function expectLedgerOnce(context = appContext) {
  const ledger = await readLedger(context);
  expect(ledger).toMatchObject({
    person: [{ name: 'Sam', deletedAt: null }],
    entry: [{ personId: ledger.person[0].id }],
    repayment: [{ entryId: ledger.entry[0].id, amountMinor: 2000 }],
    attachment: [{ entryId: ledger.entry[0].id }],
    photoBytes: [[1, 2, 3]],
  });
  expect((await getHomeData(context)).entries).toMatchObject([{ personName: 'Sam', remainingMinor: 3000 }]);
}

async function getLiveEntryId(context = appContext) {
  return (await readLedger(context)).entry[0].id;
}

describe('an entry deleted since the backup', () => {
  beforeEach(() => deleteEntry(appContext, entry.id));

  test('is listed in the preview with its repayments and photos', async () => {
    const { deletedRecords } = await previewBytes(appContext, backupBytes);

    expect(deletedRecords).toMatchObject([
      { record: { title: 'Concert tickets' }, personName: 'Sam', childCounts: { repayment: 1, attachment: 1 } },
    ]);
  });

  test('stays deleted unless it is chosen', async () => {
    await restoreBytes(appContext, backupBytes);

    expect(await readLedger(appContext)).toMatchObject({ entry: [], repayment: [], attachment: [] });
  });

  test('returns once, with its repayments and photos', async () => {
    await restoreBytes(appContext, backupBytes, BRING_BACK);

    await expectLedgerOnce();
  });

  test('returns under a UUID v5', async () => {
    await restoreBytes(appContext, backupBytes, BRING_BACK);

    const entryId = await getLiveEntryId();
    expect([isUuid(entryId), getUuidVersion(entryId)]).toEqual([true, 5]);
  });

  test('returns as the same records on every device', async () => {
    const otherContext = await createTestContext();
    await restoreBytes(otherContext, backupBytes);
    await deleteEntry(otherContext, entry.id);

    await restoreBytes(appContext, backupBytes, BRING_BACK);
    await restoreBytes(otherContext, backupBytes, BRING_BACK);

    expect(await readLedger(otherContext)).toEqual(await readLedger(appContext));
  });

  test('brings back its deleted person', async () => {
    await deletePerson(appContext, entry.personId);
    await previewBytes(appContext, backupBytes);

    await restoreBackup(appContext, { selectedKeys: [`entry/${entry.id}`] });

    await expectLedgerOnce();
  });
});

describe('after an entry and its person were brought back', () => {
  beforeEach(async () => {
    await deleteEntry(appContext, entry.id);
    await deletePerson(appContext, entry.personId);
    await restoreBytes(appContext, backupBytes, BRING_BACK);
  });

  test('a second restore commits nothing', async () => {
    const commitListener = jest.fn();
    subscribeToCommits(appContext, commitListener);

    await restoreBytes(appContext, backupBytes, BRING_BACK);

    expect(commitListener).not.toHaveBeenCalled();
  });

  test('a second restore keeps a later edit', async () => {
    await updateEntry(appContext, await getLiveEntryId(), { title: 'Edited' });

    await restoreBytes(appContext, backupBytes, BRING_BACK);

    expect((await readLedger(appContext)).entry).toMatchObject([{ title: 'Edited' }]);
  });

  test('the entry can be deleted and brought back again', async () => {
    await deleteEntry(appContext, await getLiveEntryId());

    await restoreBytes(appContext, backupBytes, BRING_BACK);

    await expectLedgerOnce();
  });

  test('a repayment deleted from the copy stays deleted unless it is chosen', async () => {
    await deleteRepayments(appContext, [(await readLedger(appContext)).repayment[0].id]);

    await restoreBytes(appContext, backupBytes);

    expect((await readLedger(appContext)).repayment).toEqual([]);
  });

  test('a repayment that only another backup has joins the copy', async () => {
    const otherContext = await createTestContext();
    await restoreBytes(otherContext, backupBytes);
    await createTestRepayment(otherContext, entry, 500);

    await restoreBytes(appContext, await createBackupBytes(otherContext));

    expect((await getHomeData(appContext)).entries).toMatchObject([{ remainingMinor: 2500 }]);
  });

  test('a restore adds no duplicate once the tombstones are purged', async () => {
    appContext.clock.setNow('2027-02-10T12:00:00Z');
    await purgeDeletedRecords(appContext);

    await restoreBytes(appContext, backupBytes, BRING_BACK);

    await expectLedgerOnce();
  });

  test.each(['old', 'new'])('both backups restore to one ledger on another device, the %s one first', async (first) => {
    const backups = [backupBytes, await createBackupBytes(appContext)];
    const otherContext = await createTestContext();

    for (const bytes of first === 'old' ? backups : backups.reverse()) await restoreBytes(otherContext, bytes);

    await expectLedgerOnce(otherContext);
  });
});

test('a deleted repayment and photo are listed with their live entry', async () => {
  await deleteRepayments(appContext, [repaymentId]);
  await deleteAttachment(appContext, attachment);

  const { deletedRecords } = await previewBytes(appContext, backupBytes);

  expect(deletedRecords).toMatchObject([
    { record: { type: 'repayment', amountMinor: 2000 }, entry: { title: 'Concert tickets' } },
    { record: { type: 'attachment' }, entry: { title: 'Concert tickets' } },
  ]);
});

test('a deleted repayment and photo return to their live entry', async () => {
  await deleteRepayments(appContext, [repaymentId]);
  await deleteAttachment(appContext, attachment);

  await restoreBytes(appContext, backupBytes, BRING_BACK);

  await expectLedgerOnce();
});

test('a deleted person whom a new entry of the backup needs is added, not offered', async () => {
  const otherContext = await createTestContext();
  await restoreBytes(otherContext, backupBytes);
  await deleteEntry(otherContext, entry.id);
  await createTestEntry(otherContext, { title: 'Dinner' });
  await deleteEntry(appContext, entry.id);
  await deletePerson(appContext, entry.personId);

  const preview = await previewBytes(appContext, await createBackupBytes(otherContext));

  expect(preview).toMatchObject({ addedCounts: { person: 1, entry: 1 }, deletedRecords: [] });
});

describe('with sync on', () => {
  let phone, tablet;

  beforeEach(async () => {
    phone = await createSyncedDevice();
    tablet = await createSyncedDevice(phone);
    await restoreBytes(phone, backupBytes);
    await syncDevices(phone, tablet);
    await deleteEntry(tablet, entry.id);
    await syncDevices(tablet, phone);
  });

  test('an entry brought back on one device reaches the other', async () => {
    await restoreBytes(phone, backupBytes, BRING_BACK);

    await syncDevices(phone, tablet, phone);

    await expectLedgerOnce(tablet);
  });

  test('an entry brought back on both devices exists once', async () => {
    await restoreBytes(phone, backupBytes, BRING_BACK);
    await restoreBytes(tablet, backupBytes, BRING_BACK);

    await syncDevices(phone, tablet, phone);

    await expectLedgerOnce(phone);
  });
});
