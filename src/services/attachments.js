import { MAX_ATTACHMENT_COUNT } from '../constants/limits';
import { AppError, throwFirstFieldError } from '../domain/errors';
import { getAttachmentErrors } from '../domain/validation';
import { stageAttachments, unstageAttachments } from './attachmentStaging';
import { updateEntry } from './entries';

async function stagePickedImages(appContext, sourceUris, { kind, attachmentCount }) {
  try {
    // Android's fallback picker ignores the selection limit.
    throwFirstFieldError('the picked images', getAttachmentErrors(attachmentCount + sourceUris.length));
    return await stageAttachments(appContext, sourceUris, kind);
  } finally {
    await Promise.allSettled(sourceUris.map((uri) => appContext.images.releaseImage(uri)));
  }
}

/**
 * Opens `source`, the `camera` or the `library`, for an entry that has `attachmentCount` attachments. Returns the
 * staged attachments, or none if the user cancels. The caller must unstage them after saving or discarding.
 */
export async function pickAttachments(appContext, { source, kind, allowsCropping, attachmentCount }) {
  throwFirstFieldError('the picked images', getAttachmentErrors(attachmentCount + 1));
  const maxCount = MAX_ATTACHMENT_COUNT - attachmentCount;
  const sourceUris = await appContext.images.pickImages({ source, allowsCropping, maxCount });
  return stagePickedImages(appContext, sourceUris, { kind, attachmentCount });
}

/** Finishes the `pickAttachments` call with `pickRequest` during which Android destroyed the activity. */
export async function resumeAttachmentPick(appContext, pickRequest) {
  return stagePickedImages(appContext, await appContext.images.getPendingImages(), pickRequest);
}

/** Saves staged `attachments` to a stored entry. If that fails, their files are removed. */
export async function saveAttachments(appContext, entryId, attachments) {
  try {
    await updateEntry(appContext, entryId, { addedAttachments: attachments });
  } finally {
    const attachmentIds = attachments.map(({ id }) => id);
    await unstageAttachments(appContext, attachmentIds);
  }
}

/** Soft-deletes an attachment. Its file stays until deleted records are purged. */
export function deleteAttachment(appContext, { id, entryId }) {
  return updateEntry(appContext, entryId, { removedAttachmentIds: [id] });
}

/** Returns null while the file is not on this device: sync has yet to fetch it, or a system backup left it out. */
export async function getAttachmentUri(appContext, localPath) {
  return localPath ? appContext.files.getUri(localPath) : null;
}

export async function shareAttachment(appContext, { id, localPath }, title) {
  if (!(await getAttachmentUri(appContext, localPath))) {
    throw new AppError(`attachmentId ${id} has no file at localPath ${localPath}`, { code: 'photoMissing' });
  }
  await appContext.sharing.shareFile(localPath, { mimeType: 'image/jpeg', uti: 'public.jpeg', title });
}
