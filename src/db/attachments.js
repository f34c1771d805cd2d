import { buildSelectList } from './rows';

const ATTACHMENT_COLUMNS = buildSelectList('attachments', ['id', 'entryId', 'kind', 'localPath', 'width', 'height']);

export function selectAttachments(executor, entryId) {
  return executor.getAll(
    `SELECT ${ATTACHMENT_COLUMNS} FROM attachments WHERE entry_id = ? AND deleted_at IS NULL
     ORDER BY created_at, rowid`,
    [entryId],
  );
}

/** Includes deleted attachments, whose files stay until they are purged. */
export async function hasAttachmentRow(executor, attachmentId) {
  return (await executor.getFirst('SELECT 1 FROM attachments WHERE id = ?', [attachmentId])) !== null;
}
