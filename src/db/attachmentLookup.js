/** Includes deleted attachments, whose files stay until they are purged. */
export async function hasAttachmentRow(executor, attachmentId) {
  return (await executor.getFirst('SELECT 1 FROM attachments WHERE id = ?', [attachmentId])) !== null;
}
