import { unzipSync, zipSync } from 'fflate';
import { selectBackupPage } from '../../src/db/backup';
import { getPhotoPath } from '../../src/domain/filePaths';
import { RECORD_TYPES } from '../../src/domain/sync/records';
import { createBackup } from '../../src/services/backup/createBackup';
import { pickBackupFile, previewRestore, restoreBackup } from '../../src/services/backup/restoreBackup';
import { addTestPhoto } from './syncDevices';
import { createTestContext, createTestEntry, createTestRepayment } from './testContext';

export async function createBackupBytes(appContext) {
  return appContext.files.readBytes((await createBackup(appContext)).path);
}

/** Returns a ledger with 50.00 EUR lent to Sam, a 20.00 EUR repayment and a photo of bytes 1, 2, 3, and its backup. */
export async function createBackedUpLedger() {
  const appContext = await createTestContext();
  const entry = await createTestEntry(appContext);
  const repaymentId = await createTestRepayment(appContext, entry, 2000);
  const attachment = { ...(await addTestPhoto(appContext, entry, Uint8Array.of(1, 2, 3))), entryId: entry.id };
  return { appContext, entry, repaymentId, attachment, backupBytes: await createBackupBytes(appContext) };
}

/** Picks a file with `bytes` and returns its preview. */
export async function previewBytes(appContext, bytes) {
  appContext.files.setPickedFile({ name: 'backup.zip', bytes });
  return previewRestore(appContext, await pickBackupFile(appContext));
}

/** Previews and restores `bytes`. With `bringsBackDeleted`, every deleted record of the preview is chosen. */
export async function restoreBytes(appContext, bytes, { bringsBackDeleted = false, ...progressOptions } = {}) {
  const { deletedRecords } = await previewBytes(appContext, bytes);
  const selectedKeys = bringsBackDeleted ? deletedRecords.map(({ key }) => key) : [];
  return restoreBackup(appContext, { selectedKeys, ...progressOptions });
}

/** Unzips `bytes`, passes the bytes by name to `editFiles`, and zips what it returns. */
export function rezipBackup(bytes, editFiles, zipOptions) {
  return zipSync(editFiles(unzipSync(bytes)), zipOptions);
}

/** Returns a backup in which the text file `name` has its first `searchText` replaced. */
export function replaceBackupText(bytes, name, searchText, replacement) {
  return rezipBackup(bytes, (files) => {
    const text = new TextDecoder().decode(files[name]).replace(searchText, replacement);
    return { ...files, [name]: new TextEncoder().encode(text) };
  });
}

/** Returns the live records by type, and `photoBytes`: an array for each attachment, or null without a file. */
export async function readLedger({ database, files }) {
  const ledger = { photoBytes: [] };
  for (const type of RECORD_TYPES) {
    const page = await database.read((executor) => selectBackupPage(executor, type, { afterRowId: 0, limit: -1 }));
    ledger[type] = page.records;
  }
  for (const path of ledger.attachment.map(({ id }) => getPhotoPath(id))) {
    ledger.photoBytes.push((await files.exists(path)) ? [...(await files.readBytes(path))] : null);
  }
  return ledger;
}
