import { getContentProperties } from '../domain/sync/records';
import { TABLES_BY_RECORD_TYPE } from './records';
import { deleteRows, updateRows } from './rows';

// `hasContent` is false once a row is only a tombstone. `isInUse` holds back a row that a screen still displays: the
// person of a live entry, and the entry of an unmatched repayment.
const PURGE_RULES = {
  person: {
    erasedColumns: { note: null, contactId: null, lastUsedAt: null, originalId: null },
    hasContent: 'COALESCE(note, contact_id, last_used_at, original_id, unknown_fields) IS NOT NULL',
    isInUse: 'EXISTS (SELECT 1 FROM entries WHERE person_id = people.id AND entries.deleted_at IS NULL)',
  },
  entry: {
    erasedColumns: { ...getNullContent('entry'), repaidMinor: 0, status: null, completedAt: null, searchText: '' },
    hasContent: 'title IS NOT NULL',
    isInUse: 'EXISTS (SELECT 1 FROM repayments WHERE entry_id = entries.id AND repayments.deleted_at IS NULL)',
  },
  repayment: { erasedColumns: getNullContent('repayment'), hasContent: 'entry_id IS NOT NULL', isInUse: 'FALSE' },
  attachment: {
    erasedColumns: { ...getNullContent('attachment'), localPath: null },
    hasContent: 'entry_id IS NOT NULL',
    isInUse: 'FALSE',
  },
};

function getNullContent(type) {
  return Object.fromEntries(getContentProperties(type).map((property) => [property, null]));
}

/** Returns up to `limit` ids of rows deleted at or before `cutoff` that the purge has yet to erase or remove. */
export async function selectExpiredIds(executor, type, { cutoff, keepsTombstones, limit }) {
  const { hasContent, isInUse } = PURGE_RULES[type];
  const rows = await executor.getAll(
    `SELECT id FROM ${TABLES_BY_RECORD_TYPE[type]}
     WHERE deleted_at <= ? AND ${keepsTombstones ? hasContent : 'TRUE'} AND NOT ${isInUse} LIMIT ?`,
    [cutoff, limit],
  );
  return rows.map((row) => row.id);
}

/** Reduces rows to their tombstones. `content_hash` stays valid, because it covers only the tombstone. */
export function eraseRowContent(executor, type, ids) {
  const rows = ids.map((id) => ({ id, ...PURGE_RULES[type].erasedColumns, unknownFields: null }));
  return updateRows(executor, TABLES_BY_RECORD_TYPE[type], rows);
}

export function deleteExpiredRows(executor, type, ids) {
  return deleteRows(executor, TABLES_BY_RECORD_TYPE[type], ids);
}

/**
 * Marks as deleted the attachments that another device added to an entry deleted at or before `cutoff`. They take the
 * entry's `deleted_at`, so they expire with it.
 */
export function deleteOrphanedAttachments(executor, cutoff) {
  return executor.run(
    `UPDATE attachments SET deleted_at = entries.deleted_at, content_hash = NULL FROM entries
     WHERE entries.id = attachments.entry_id AND entries.deleted_at <= ? AND attachments.deleted_at IS NULL`,
    [cutoff],
  );
}
