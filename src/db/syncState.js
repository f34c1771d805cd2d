import { RECORD_SCHEMA_VERSION } from '../domain/sync/records';
import { TABLES_BY_RECORD_TYPE } from './records';
import { buildSelectList, updateRow, updateRows } from './rows';

const SYNC_STATE_ROW_ID = 1;

export function selectSyncState(executor) {
  return executor.getFirst(`SELECT ${buildSelectList('sync_state', ['accountId', 'lastSyncedAt'])} FROM sync_state`);
}

export function updateSyncState(executor, changes) {
  return updateRow(executor, 'sync_state', SYNC_STATE_ROW_ID, changes);
}

/** Returns up to `limit` rows of `{ id, contentHash }` in id order that follow `afterId`, tombstones included. */
export function selectContentHashPage(executor, type, { afterId, limit }) {
  return executor.getAll(
    `SELECT id, content_hash AS contentHash FROM ${TABLES_BY_RECORD_TYPE[type]} WHERE id > ? ORDER BY id LIMIT ?`,
    [afterId, limit],
  );
}

/** `hashesById` is a map from record id to content hash. */
export function updateContentHashes(executor, type, hashesById) {
  const rows = Array.from(hashesById, ([id, contentHash]) => ({ id, contentHash }));
  return updateRows(executor, TABLES_BY_RECORD_TYPE[type], rows);
}

/** Returns up to `limit` rows of `{ id, localPath, deletedAt }` in id order that follow `afterId`. */
export function selectAttachmentFilePage(executor, { afterId, limit }) {
  const columns = buildSelectList('attachments', ['id', 'localPath', 'deletedAt']);
  return executor.getAll(`SELECT ${columns} FROM attachments WHERE id > ? ORDER BY id LIMIT ?`, [afterId, limit]);
}

/** Omits the files that an earlier version of the record format failed to read, so an app update retries them. */
export function selectUnreadableFiles(executor) {
  const columns = buildSelectList('unreadable_sync_files', ['fileId', 'contentHash', 'problem']);
  return executor.getAll(`SELECT ${columns} FROM unreadable_sync_files WHERE reader_schema_version = ?`, [
    RECORD_SCHEMA_VERSION,
  ]);
}

export function upsertUnreadableFile(executor, { fileId, contentHash, problem }) {
  return executor.run(
    `INSERT OR REPLACE INTO unreadable_sync_files (file_id, content_hash, problem, reader_schema_version)
     VALUES (?, ?, ?, ?)`,
    [fileId, contentHash, problem, RECORD_SCHEMA_VERSION],
  );
}
