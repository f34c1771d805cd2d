import { mergeRecords } from '../../db/recordMerge';
import { assertWithinBackupLimits, toBackupError } from '../../domain/backup/format';
import { EXPORTS_DIRECTORY, getPhotoPath } from '../../domain/filePaths';
import { runWriteTransaction } from '../writeTransaction';
import { openBackupArchive } from './backupArchive';
import { createDeletedRecordList } from './deletedRecordList';
import { createStepReporter } from './progress';
import { createRestorePlanner } from './restorePlanner';

const PICKED_FILE_PATH = `${EXPORTS_DIRECTORY}/restore.zip`;
const INSERTING_OUTCOMES = ['added', 'recreated'];
const WRITING_OUTCOMES = [...INSERTING_OUTCOMES, 'updated'];
const LIVE_OUTCOMES = [...WRITING_OUTCOMES, 'unchanged'];

/**
 * Plans the restore of `archive` page by page, and awaits `handlePage(steps, photoSteps)` for each. `photoSteps` are
 * the attachments whose file is in the backup and not on this device. Returns a summary: `addedCounts` by record type,
 * `updatedCount`, `invalidRecordCount` and `missingPhotoCount`. `addedCounts.attachment` counts photo files.
 */
async function planRestore(executor, { files, archive, selectedKeys }, handlePage) {
  const planPage = await createRestorePlanner(executor, new Set(selectedKeys));
  const addedCounts = { person: 0, entry: 0, repayment: 0, attachment: 0 };
  const summary = { addedCounts, updatedCount: 0, invalidRecordCount: 0, missingPhotoCount: 0 };

  for (const page of archive.pages) {
    const { records, invalidRecordCount } = await archive.readPage(page);
    const steps = await planPage(page.type, records);
    const photoSteps = [];
    summary.invalidRecordCount += invalidRecordCount;

    for (const step of steps) {
      const { outcome, record, sourceId } = step;
      const isInserted = INSERTING_OUTCOMES.includes(outcome);
      const needsFile =
        record.type === 'attachment' &&
        LIVE_OUTCOMES.includes(outcome) &&
        !(await files.exists(getPhotoPath(record.id)));
      if (outcome === 'updated') summary.updatedCount += 1;
      if (needsFile && archive.hasPhoto(sourceId)) photoSteps.push(step);
      else if (needsFile && isInserted) summary.missingPhotoCount += 1;
      else if (isInserted) addedCounts[record.type] += 1;
    }
    addedCounts.attachment += photoSteps.length;
    await handlePage(steps, photoSteps);
  }
  return summary;
}

/** Shows the file picker. Returns the `{ name, byteCount, sourceUri }` for `previewRestore`, or null if cancelled. */
export function pickBackupFile({ files }) {
  return files.pickFile().catch((error) => {
    throw toBackupError('backupUnreadable', error);
  });
}

/** Never rejects: a file that remains is removed at the next launch. */
export function discardPickedFile({ files }) {
  return files
    .removeFile(PICKED_FILE_PATH)
    .catch((error) => console.warn(`Removing ${PICKED_FILE_PATH} failed`, error));
}

/**
 * Copies `pickedFile` for `restoreBackup`, validates it and describes what restoring it would do. Returns the summary
 * of `planRestore` with the backup's `createdAt` and the `deletedRecords` that can be brought back.
 */
export async function previewRestore(appContext, pickedFile, progressOptions = {}) {
  const { files, database } = appContext;
  try {
    assertWithinBackupLimits({ byteCount: pickedFile.byteCount });
    await files.copyFile(pickedFile.sourceUri, PICKED_FILE_PATH);
    const archive = await openBackupArchive(files, PICKED_FILE_PATH);
    const reportStep = createStepReporter(archive.pages.length, progressOptions);
    return await database.read(async (executor) => {
      const deletedRecordList = createDeletedRecordList(executor);
      const summary = await planRestore(executor, { files, archive, selectedKeys: [] }, async (steps) => {
        await deletedRecordList.addSteps(steps);
        await reportStep();
      });
      return { ...summary, createdAt: archive.createdAt, deletedRecords: deletedRecordList.getItems() };
    });
  } catch (error) {
    await discardPickedFile(appContext);
    throw toBackupError('backupUnreadable', error);
  }
}

/**
 * Merges the previewed file in one transaction and returns the summary of `planRestore`. `selectedKeys` holds the `key`
 * of each deleted record to bring back. After a failure or cancellation, no record or photo has changed.
 */
export async function restoreBackup(appContext, { selectedKeys = [], ...progressOptions } = {}) {
  const { files } = appContext;
  const writtenPhotoPaths = [];

  async function mergeArchive(transaction, archive) {
    const reportStep = createStepReporter(archive.pages.length + archive.photoCount, progressOptions);
    let damagedPhotoCount = 0;

    async function writePhoto({ record, sourceId }) {
      const bytes = await archive.readPhoto(sourceId);
      if (!bytes) {
        damagedPhotoCount += 1;
        return;
      }
      await files.writeBytes(getPhotoPath(record.id), bytes);
      writtenPhotoPaths.push(getPhotoPath(record.id));
      transaction.markChanged();
    }

    const summary = await planRestore(transaction, { files, archive, selectedKeys }, async (steps, photoSteps) => {
      const records = steps.filter(({ outcome }) => WRITING_OUTCOMES.includes(outcome)).map(({ record }) => record);
      await mergeRecords(transaction, records);
      await reportStep();
      for (const step of photoSteps) {
        await writePhoto(step);
        await reportStep();
      }
    });
    summary.addedCounts.attachment -= damagedPhotoCount;
    summary.missingPhotoCount += damagedPhotoCount;
    return summary;
  }

  try {
    const archive = await openBackupArchive(files, PICKED_FILE_PATH);
    return await runWriteTransaction(appContext, (transaction) => mergeArchive(transaction, archive), {
      isLimitExempt: true,
    });
  } catch (error) {
    for (const path of writtenPhotoPaths) await files.removeFile(path);
    throw toBackupError('restoreFailed', error);
  }
}
