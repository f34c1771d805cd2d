import { insertGeneratedLedger } from '../../../dev/scenarios/generatedLedger';
import { deleteRecord } from '../../../src/db/rows';
import { restoreBackup } from '../../../src/services/backup/restoreBackup';
import { updateEntry } from '../../../src/services/entries';
import { getEntryDetail, getHomeData } from '../../../src/services/entryQueries';
import { runWriteTransaction, subscribeToCommits } from '../../../src/services/writeTransaction';
import { addTestPhoto } from '../../support/syncDevices';
import {
  createBackedUpLedger,
  createBackupBytes,
  previewBytes,
  readLedger,
  restoreBytes,
} from '../../support/testBackups';
import { createTestContext, createTestEntry } from '../../support/testContext';

const EMPTY_LEDGER = { person: [], entry: [], repayment: [], attachment: [], photoBytes: [] };
const ZIP_SIGNATURES = [0x50, 0x4b, 0x07, 0x08, 0x50, 0x4b, 0x03, 0x04, 0x50, 0x4b, 0x05, 0x06];

function deletePersonRow(appContext, personId) {
  return runWriteTransaction(appContext, (transaction) => deleteRecord(transaction, 'people', personId));
}

describe('on an empty device', () => {
  test('restores equal records and photo bytes', async () => {
    const { appContext, entry } = await createBackedUpLedger();
    await createTestEntry(appContext, { personName: 'Νίκος 🎸', kind: 'item', note: '"a",\nb\u2028c' });
    const largePhoto = Array.from({ length: 150_000 }, (_, index) => index % 251);
    for (const bytes of [ZIP_SIGNATURES, largePhoto, [], [7], [8]])
      await addTestPhoto(appContext, entry, Uint8Array.from(bytes));
    const emptyContext = await createTestContext();

    await restoreBytes(emptyContext, await createBackupBytes(appContext));

    expect(await readLedger(emptyContext)).toEqual(await readLedger(appContext));
  });

  test('restores several pages past the free-tier limits, with equal balances', async () => {
    const appContext = await createTestContext();
    await insertGeneratedLedger(appContext, { entryCount: 501, openCount: 40, personCount: 20 });
    const emptyContext = await createTestContext();

    await restoreBytes(emptyContext, await createBackupBytes(appContext));

    expect(await getHomeData(emptyContext)).toEqual(await getHomeData(appContext));
  });

  test('previews the additions without writing', async () => {
    const { backupBytes } = await createBackedUpLedger();
    const emptyContext = await createTestContext();

    expect(await previewBytes(emptyContext, backupBytes)).toEqual({
      createdAt: 1799582400000,
      addedCounts: { person: 1, entry: 1, repayment: 1, attachment: 1 },
      updatedCount: 0,
      invalidRecordCount: 0,
      missingPhotoCount: 0,
      deletedRecords: [],
    });
    expect(await readLedger(emptyContext)).toEqual(EMPTY_LEDGER);
  });

  test('keeps the name of a deleted person whom a live entry displays', async () => {
    const { appContext, entry } = await createBackedUpLedger();
    await deletePersonRow(appContext, entry.personId);
    const emptyContext = await createTestContext();

    await restoreBytes(emptyContext, await createBackupBytes(appContext));

    expect(await getEntryDetail(emptyContext, entry.id)).toMatchObject({ personName: 'Sam' });
  });

  test('reports progress after each page and photo', async () => {
    const { backupBytes } = await createBackedUpLedger();
    const percents = [];

    await restoreBytes(await createTestContext(), backupBytes, { onProgress: (percent) => percents.push(percent) });

    expect(percents).toEqual([20, 40, 60, 80, 100]);
  });
});

describe('on a device with data', () => {
  test('a second restore commits nothing', async () => {
    const { backupBytes } = await createBackedUpLedger();
    const appContext = await createTestContext();
    await restoreBytes(appContext, backupBytes);
    const commitListener = jest.fn();
    subscribeToCommits(appContext, commitListener);

    const summary = await restoreBytes(appContext, backupBytes);

    expect(summary.addedCounts).toEqual({ person: 0, entry: 0, repayment: 0, attachment: 0 });
    expect(commitListener).not.toHaveBeenCalled();
  });

  test('takes the later edit of each field', async () => {
    const { appContext, entry, backupBytes } = await createBackedUpLedger();
    const otherContext = await createTestContext();
    await restoreBytes(otherContext, backupBytes);
    await updateEntry(otherContext, entry.id, { title: 'Earlier title', note: 'Only in the backup' });
    appContext.clock.advanceTime(60_000);
    await updateEntry(appContext, entry.id, { title: 'Later title' });

    const summary = await restoreBytes(appContext, await createBackupBytes(otherContext));

    expect(summary.updatedCount).toBe(1);
    expect(await getEntryDetail(appContext, entry.id)).toMatchObject({
      title: 'Later title',
      note: 'Only in the backup',
    });
  });

  test('never deletes a person', async () => {
    const { appContext, entry, backupBytes } = await createBackedUpLedger();
    const otherContext = await createTestContext();
    await restoreBytes(otherContext, backupBytes);
    await deletePersonRow(otherContext, entry.personId);

    await restoreBytes(appContext, await createBackupBytes(otherContext));

    expect((await readLedger(appContext)).person).toMatchObject([{ name: 'Sam', deletedAt: null }]);
  });

  test('fills in a photo whose record is present and whose file is missing', async () => {
    const { appContext, attachment, backupBytes } = await createBackedUpLedger();
    await appContext.files.removeFile(attachment.localPath);

    await restoreBytes(appContext, backupBytes);

    expect((await readLedger(appContext)).photoBytes).toEqual([[1, 2, 3]]);
  });
});

describe('an interrupted restore leaves no record or photo', () => {
  let appContext;

  beforeEach(async () => {
    const { appContext: sourceContext, entry } = await createBackedUpLedger();
    for (const byte of [4, 5, 6]) await addTestPhoto(sourceContext, entry, Uint8Array.of(byte));
    appContext = await createTestContext();
    await previewBytes(appContext, await createBackupBytes(sourceContext));
  });

  async function expectNoChange() {
    expect(await readLedger(appContext)).toEqual(EMPTY_LEDGER);
    expect(await appContext.files.listFiles('photos')).toEqual([]);
  }

  test('when the disk fills up after two photos', async () => {
    const onProgress = (percent) => appContext.files.setDiskFull(percent === 75);

    await expect(restoreBackup(appContext, { onProgress })).rejects.toMatchObject({ code: 'restoreFailed' });

    await expectNoChange();
  });

  test('when it is cancelled after two photos', async () => {
    const controller = new AbortController();
    const options = { signal: controller.signal, onProgress: (percent) => percent === 75 && controller.abort() };

    await expect(restoreBackup(appContext, options)).rejects.toMatchObject({ code: 'backupCancelled' });

    await expectNoChange();
  });
});
