import { pickAttachments, saveAttachments } from '../../src/services/attachments';

/** Attaches one image of `kind` to `entry`, with its file, and returns the attachment. */
export async function createTestAttachment(appContext, entry, kind = 'photo') {
  const pickRequest = { source: 'library', kind, allowsCropping: false, attachmentCount: 0 };
  const [attachment] = await pickAttachments(appContext, pickRequest);
  await saveAttachments(appContext, entry.id, [attachment]);
  return { ...attachment, entryId: entry.id };
}
