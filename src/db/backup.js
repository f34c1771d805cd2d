import { IS_VISIBLE_PERSON } from './people';
import { selectRecordsById, TABLES_BY_RECORD_TYPE } from './records';

// The rows that a backup holds. An attachment that another device added to a deleted entry is live until the purge.
const BACKUP_CONDITIONS = {
  person: IS_VISIBLE_PERSON,
  entry: 'deleted_at IS NULL',
  repayment: 'deleted_at IS NULL',
  attachment: `deleted_at IS NULL
    AND NOT EXISTS (SELECT 1 FROM entries WHERE entries.id = entry_id AND entries.deleted_at IS NOT NULL)`,
};

async function selectRecordsOfRows(executor, type, rows) {
  const ids = rows.map((row) => row.id);
  const recordsById = await selectRecordsById(executor, type, ids);
  return ids.map((id) => recordsById.get(id));
}

/**
 * Returns `{ records, lastRowId }`: up to `limit` of the records that a backup holds, after `afterRowId`. They are in
 * insertion order, which decides the order of photos and repayments that were saved together.
 */
export async function selectBackupPage(executor, type, { afterRowId, limit }) {
  const rows = await executor.getAll(
    `SELECT id, rowid AS rowId FROM ${TABLES_BY_RECORD_TYPE[type]}
     WHERE rowid > ? AND ${BACKUP_CONDITIONS[type]} ORDER BY rowid LIMIT ?`,
    [afterRowId, limit],
  );
  return { records: await selectRecordsOfRows(executor, type, rows), lastRowId: rows.at(-1)?.rowId };
}

/** Returns the ids of the deleted people whom a live entry still displays. */
export async function selectVisibleDeletedPersonIds(executor) {
  const rows = await executor.getAll(`SELECT id FROM people WHERE deleted_at IS NOT NULL AND ${IS_VISIBLE_PERSON}`);
  return rows.map((row) => row.id);
}

/** Returns the live records that a restore brought back. */
export async function selectRestoredCopies(executor, type) {
  const rows = await executor.getAll(
    `SELECT id FROM ${TABLES_BY_RECORD_TYPE[type]} WHERE original_id IS NOT NULL AND deleted_at IS NULL`,
  );
  return selectRecordsOfRows(executor, type, rows);
}

export async function selectBackupAttachmentIds(executor) {
  const rows = await executor.getAll(`SELECT id FROM attachments WHERE ${BACKUP_CONDITIONS.attachment}`);
  return rows.map((row) => row.id);
}

/** Returns `{ person, entry, repayment, attachment }`, the number of records of each type that a backup holds. */
export function countBackupRecords(executor) {
  const columns = Object.entries(TABLES_BY_RECORD_TYPE).map(
    ([type, table]) => `(SELECT COUNT(*) FROM ${table} WHERE ${BACKUP_CONDITIONS[type]}) AS ${type}`,
  );
  return executor.getFirst(`SELECT ${columns}`);
}
