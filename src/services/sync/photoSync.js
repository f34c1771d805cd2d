import { selectAttachmentFilePage } from '../../db/syncState';
import { PHOTOS_DIRECTORY } from '../../domain/filePaths';
import { getPhotoFileId } from '../../domain/sync/syncFiles';
import { notifyCommitListeners } from '../writeTransaction';
import { forEachConcurrently, readAllPages } from './batching';

// Removals come first because they free the space that uploads need.
const ACTION_ORDER = ['remove', 'download', 'upload'];

/** A photo's bytes never change, so only their presence on each side matters. */
function getPhotoAction({ isDeleted, isLocal, isRemote }) {
  if (isDeleted) return isRemote ? 'remove' : null;
  if (isLocal === isRemote) return null;
  return isLocal ? 'upload' : 'download';
}

/** Returns the photo transfers that are due, each `{ action, fileId, localPath }`. */
export async function planPhotoTransfers(appContext, remoteHashes) {
  const attachments = await readAllPages(appContext, selectAttachmentFilePage);
  const localPaths = new Set(await appContext.files.listFiles(PHOTOS_DIRECTORY));
  const transfers = attachments.map(({ id, localPath, deletedAt }) => {
    const fileId = getPhotoFileId(id);
    const action = getPhotoAction({
      isDeleted: deletedAt !== null,
      isLocal: localPaths.has(localPath),
      isRemote: remoteHashes.has(fileId),
    });
    return { action, fileId, localPath };
  });
  return ACTION_ORDER.flatMap((action) => transfers.filter((transfer) => transfer.action === action));
}

export async function syncPhotoBatch(appContext, run, transfers) {
  const { files, syncStore } = appContext;
  let hasNewPhotos = false;

  async function transferPhoto({ action, fileId, localPath }) {
    if (action === 'remove') {
      await syncStore.remove(fileId);
    } else if (action === 'download') {
      const bytes = await syncStore.get(fileId);
      if (!bytes) return;
      await files.writeBytes(localPath, bytes);
      hasNewPhotos = true;
    } else if (!run.isStorageFull) {
      await run.uploadFile(fileId, await files.readBytes(localPath));
    }
  }

  try {
    await forEachConcurrently(transfers, transferPhoto);
  } finally {
    // No row changes, but a screen that shows a placeholder for the photo must reload.
    if (hasNewPhotos) notifyCommitListeners(appContext);
  }
}
