import { strFromU8, unzipSync } from 'fflate';
import { createBackup, getBackupContents, shareBackup } from '../../../src/services/backup/createBackup';
import { deleteEntry } from '../../../src/services/entries';
import { addTestPhoto, createSyncedDevice, syncDevices } from '../../support/syncDevices';
import { createBackedUpLedger, createBackupBytes } from '../../support/testBackups';
import { createTestEntry } from '../../support/testContext';

test('writes a manifest, the record pages and the photos', async () => {
  const { attachment, backupBytes } = await createBackedUpLedger();

  expect(Object.keys(unzipSync(backupBytes))).toEqual([
    'manifest.json',
    'records/person-1.jsonl',
    'records/entry-1.jsonl',
    'records/repayment-1.jsonl',
    'records/attachment-1.jsonl',
    attachment.localPath,
  ]);
});

test('leaves out a deleted entry with its repayments and photos', async () => {
  const { appContext, entry } = await createBackedUpLedger();
  await deleteEntry(appContext, entry.id);

  const backupBytes = await createBackupBytes(appContext);

  expect(Object.keys(unzipSync(backupBytes))).toEqual(['manifest.json', 'records/person-1.jsonl']);
});

test('leaves out a photo that another device added to a deleted entry', async () => {
  const phone = await createSyncedDevice();
  const tablet = await createSyncedDevice(phone);
  const entry = await createTestEntry(phone);
  await syncDevices(phone, tablet);
  await addTestPhoto(tablet, entry);
  await deleteEntry(phone, entry.id);
  await syncDevices(phone, tablet);

  const backupBytes = await createBackupBytes(tablet);

  expect(Object.keys(unzipSync(backupBytes))).toEqual(['manifest.json', 'records/person-1.jsonl']);
});

test('records the format, the time and the page counts in the manifest', async () => {
  const { backupBytes } = await createBackedUpLedger();

  expect(JSON.parse(strFromU8(unzipSync(backupBytes)['manifest.json']))).toEqual({
    format: 'lendkeep-backup',
    formatVersion: 1,
    createdAt: 1799582400000,
    pageCounts: { person: 1, entry: 1, repayment: 1, attachment: 1 },
  });
});

test('counts what a backup would hold', async () => {
  const { appContext, entry } = await createBackedUpLedger();
  await addTestPhoto(appContext, entry);

  expect(await getBackupContents(appContext)).toEqual({ person: 1, entry: 1, repayment: 1, attachment: 2 });
});

test('shares the backup as a zip file named for the day', async () => {
  const { appContext } = await createBackedUpLedger();

  await shareBackup(appContext, await createBackup(appContext));

  expect(appContext.sharing.sharedFiles).toMatchObject([
    { path: 'exports/Lendkeep-backup-2027-01-10.zip', mimeType: 'application/zip', uti: 'public.zip-archive' },
  ]);
});

test('counts a photo whose file is not on this device', async () => {
  const { appContext, attachment } = await createBackedUpLedger();
  await appContext.files.removeFile(attachment.localPath);

  expect(await createBackup(appContext)).toMatchObject({ missingPhotoCount: 1 });
});

test('reports progress after each page and photo', async () => {
  const { appContext } = await createBackedUpLedger();
  const percents = [];

  await createBackup(appContext, { onProgress: (percent) => percents.push(percent) });

  expect(percents).toEqual([20, 40, 60, 80, 100]);
});

test('removes earlier export files', async () => {
  const { appContext } = await createBackedUpLedger();
  await appContext.files.writeText('exports/Sam.pdf', 'text');
  appContext.clock.setNow('2027-01-11T12:00:00Z');

  await createBackup(appContext);

  expect(await appContext.files.listFiles('exports')).toEqual(['exports/Lendkeep-backup-2027-01-11.zip']);
});

test('leaves no file when the disk fills up', async () => {
  const { appContext } = await createBackedUpLedger();

  const backup = createBackup(appContext, { onProgress: () => appContext.files.setDiskFull(true) });

  await expect(backup).rejects.toMatchObject({ code: 'backupFailed' });
  expect(await appContext.files.listFiles('exports')).toEqual([]);
});

test('leaves no file when cancelled', async () => {
  const { appContext } = await createBackedUpLedger();

  const backup = createBackup(appContext, { signal: AbortSignal.abort() });

  await expect(backup).rejects.toMatchObject({ code: 'backupCancelled' });
  expect(await appContext.files.listFiles('exports')).toEqual([]);
});

test('refuses photos past the size limit before reading any', async () => {
  const { appContext } = await createBackedUpLedger();
  jest.spyOn(appContext.files, 'getSize').mockResolvedValue(4_000_000_001);
  const readBytes = jest.spyOn(appContext.files, 'readBytes');

  await expect(createBackup(appContext)).rejects.toMatchObject({ code: 'backupTooLarge', params: { gigabytes: 4 } });
  expect(readBytes).not.toHaveBeenCalled();
});
