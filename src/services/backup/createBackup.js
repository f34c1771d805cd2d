import { countBackupRecords, selectBackupPage, selectBackupAttachmentIds } from '../../db/backup';
import {
  assertWithinBackupLimits,
  encodeManifest,
  encodePage,
  getPageName,
  MANIFEST_NAME,
  RECORDS_PER_PAGE,
  toBackupError,
} from '../../domain/backup/format';
import { EXPORTS_DIRECTORY, getPhotoPath } from '../../domain/filePaths';
import { RECORD_TYPES } from '../../domain/sync/records';
import { i18n } from '../../locales/i18n';
import { clearExportFiles } from '../exportFiles';
import { getToday } from '../today';
import { createStepReporter } from './progress';
import { createZipWriter } from './zipWriter';

const TEXT_DEFLATE_LEVEL = 3;
const JPEG_DEFLATE_LEVEL = 0;

/** Returns `{ person, entry, repayment, attachment }`, the number of records that a backup made now would hold. */
export function getBackupContents(appContext) {
  return appContext.database.read(countBackupRecords);
}

/** Returns the paths of the live attachments whose files are on this device. Throws if they exceed the limits. */
async function findStoredPhotoPaths(executor, files) {
  const photoPaths = [];
  let byteCount = 0;
  for (const path of (await selectBackupAttachmentIds(executor)).map(getPhotoPath)) {
    if (!(await files.exists(path))) continue;
    photoPaths.push(path);
    byteCount += await files.getSize(path);
  }
  assertWithinBackupLimits({ byteCount, fileCount: photoPaths.length });
  return photoPaths;
}

async function writeRecordPages(executor, zipWriter, pageCounts, reportStep) {
  for (const type of RECORD_TYPES) {
    let afterRowId = 0;
    for (let pageNumber = 1; pageNumber <= pageCounts[type]; pageNumber += 1) {
      const { records, lastRowId } = await selectBackupPage(executor, type, { afterRowId, limit: RECORDS_PER_PAGE });
      await zipWriter.addFile(getPageName(type, pageNumber), encodePage(records), TEXT_DEFLATE_LEVEL);
      await reportStep();
      afterRowId = lastRowId;
    }
  }
}

async function writeBackup(executor, { files, clock }, path, progressOptions) {
  const counts = await countBackupRecords(executor);
  const photoPaths = await findStoredPhotoPaths(executor, files);
  const pageCounts = Object.fromEntries(RECORD_TYPES.map((type) => [type, Math.ceil(counts[type] / RECORDS_PER_PAGE)]));
  const pageCount = Object.values(pageCounts).reduce((sum, count) => sum + count);
  const reportStep = createStepReporter(pageCount + photoPaths.length, progressOptions);

  const zipWriter = await createZipWriter(files, path);
  await zipWriter.addFile(MANIFEST_NAME, encodeManifest({ createdAt: clock.getNow(), pageCounts }), TEXT_DEFLATE_LEVEL);
  await writeRecordPages(executor, zipWriter, pageCounts, reportStep);
  for (const photoPath of photoPaths) {
    await zipWriter.addFile(photoPath, await files.readBytes(photoPath), JPEG_DEFLATE_LEVEL);
    await reportStep();
  }
  const byteCount = await zipWriter.finish();
  return { byteCount, missingPhotoCount: counts.attachment - photoPaths.length };
}

/**
 * Writes a zip file of every live record and photo, and returns `{ path, fileName, byteCount, missingPhotoCount }`.
 * It holds the database queue throughout, so the file is one consistent state. `progressOptions` is
 * `{ onProgress, signal }`.
 */
export async function createBackup(appContext, progressOptions = {}) {
  const fileName = `Lendkeep-backup-${getToday(appContext)}.zip`;
  const path = `${EXPORTS_DIRECTORY}/${fileName}`;
  try {
    await clearExportFiles(appContext);
    const result = await appContext.database.read((executor) =>
      writeBackup(executor, appContext, path, progressOptions),
    );
    return { path, fileName, ...result };
  } catch (error) {
    await appContext.files.removeFile(path);
    throw toBackupError('backupFailed', error);
  }
}

/** Opens the share sheet for `backup`, a result of `createBackup`. */
export async function shareBackup({ sharing }, backup) {
  const title = i18n.t('backup.shareTitle');
  try {
    await sharing.shareFile(backup.path, { mimeType: 'application/zip', uti: 'public.zip-archive', title });
  } catch (error) {
    throw toBackupError('shareSheetFailed', error);
  }
}
