import { hasAttachmentRow } from '../db/attachments';
import { AppError } from '../domain/errors';
import { getPhotoPath, PHOTOS_DIRECTORY } from '../domain/filePaths';

// A picked image is staged: its file has its final path before its row exists. An empty marker file is written first
// and removed last, and only marked files are ever cleaned up. Sync and restore write no markers, so their files are
// safe at any moment.

const MARKER_EXTENSION = '.staged';

function getMarkerPath(attachmentId) {
  return `${PHOTOS_DIRECTORY}/${attachmentId}${MARKER_EXTENSION}`;
}

async function listStagedIds(files) {
  const paths = await files.listFiles(PHOTOS_DIRECTORY);
  return paths
    .filter((path) => path.endsWith(MARKER_EXTENSION))
    .map((path) => path.slice(PHOTOS_DIRECTORY.length + 1, -MARKER_EXTENSION.length));
}

/**
 * Ends the staging of `attachmentIds` and removes the files of those that were not saved. Never rejects: a marker that
 * remains is found by the next sweep.
 */
export async function unstageAttachments({ database, files }, attachmentIds) {
  try {
    for (const id of attachmentIds) {
      const isSaved = await database.read((executor) => hasAttachmentRow(executor, id));
      if (!isSaved) await files.removeFile(getPhotoPath(id));
      await files.removeFile(getMarkerPath(id));
    }
  } catch (error) {
    console.warn(`Unstaging attachmentIds ${attachmentIds} failed; the sweep at the next launch retries`, error);
  }
}

/** Stores all of the picked `sourceUris` or none, and returns them as the `addedAttachments` of an entry. */
export async function stageAttachments(appContext, sourceUris, kind) {
  const { createId, files, images } = appContext;
  const attachmentIds = sourceUris.map(() => createId());
  try {
    const attachments = [];
    for (const [index, id] of attachmentIds.entries()) {
      const localPath = getPhotoPath(id);
      await files.writeText(getMarkerPath(id), '');
      const { width, height } = await images.storeImage(sourceUris[index], localPath);
      attachments.push({ id, kind, localPath, width, height });
    }
    return attachments;
  } catch (cause) {
    await unstageAttachments(appContext, attachmentIds);
    throw new AppError(`Staging ${sourceUris.length} images failed`, { code: 'photoNotStored', cause });
  }
}

/** Cleans up at launch after edits that ended with the process; `draftAttachmentIds` stay staged. Never rejects. */
export async function sweepStagedAttachments(appContext, draftAttachmentIds) {
  try {
    const stagedIds = await listStagedIds(appContext.files);
    const abandonedIds = stagedIds.filter((id) => !draftAttachmentIds.includes(id));
    await unstageAttachments(appContext, abandonedIds);
  } catch (error) {
    console.warn('Listing the staged attachments failed; the sweep at the next launch retries', error);
  }
}
