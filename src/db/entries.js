import { deriveEntryStatus } from '../domain/entries';
import { normalizeSearchText } from '../domain/text';
import { selectRepayments } from './repayments';
import { buildSelectList, insertRecord, updateRecord, updateRow } from './rows';

const SUMMARY_PROPERTIES = [
  'id',
  'personId',
  'direction',
  'kind',
  'title',
  'amountMinor',
  'currency',
  'quantity',
  'lentOn',
  'dueOn',
  'status',
  'completedAt',
];
const DETAIL_PROPERTIES = ['note', 'repaidMinor', 'manuallyCompletedAt', 'reminderPlan', 'reminderTime', 'createdAt'];

/** The columns that a list row needs. `remainingMinor` is null for items; `personName` is '' until the person syncs. */
export const ENTRY_SUMMARY_COLUMNS = `${buildSelectList('entries', SUMMARY_PROPERTIES)},
  entries.amount_minor - entries.repaid_minor AS remainingMinor,
  COALESCE((SELECT name FROM people WHERE people.id = entries.person_id), '') AS personName`;

const ENTRY_COLUMNS = `${ENTRY_SUMMARY_COLUMNS}, ${buildSelectList('entries', DETAIL_PROPERTIES)}`;

// These conditions match the WHERE clauses of the partial indexes.
export const IS_OPEN = "entries.status = 'open' AND entries.deleted_at IS NULL";
export const IS_COMPLETED = "entries.status = 'completed' AND entries.deleted_at IS NULL";

// Each word adds a condition, and SQLite limits the depth of an expression.
const MAX_SEARCH_WORD_COUNT = 20;

/** Builds conditions that require `personId`, if given, and each word of `searchText` in the title, note or name. */
function buildFilter({ searchText = '', personId = null }) {
  const words = normalizeSearchText(searchText).split(' ').filter(Boolean).slice(0, MAX_SEARCH_WORD_COUNT);
  const wordCondition = `AND (instr(entries.search_text, ?) > 0
    OR entries.person_id IN (SELECT id FROM people WHERE instr(people.search_text, ?) > 0))`;
  return {
    conditions: [...words.map(() => wordCondition), personId ? 'AND entries.person_id = ?' : ''].join(' '),
    params: [...words.flatMap((word) => [word, word]), ...(personId ? [personId] : [])],
  };
}

export function selectEntry(executor, entryId) {
  return executor.getFirst(`SELECT ${ENTRY_COLUMNS} FROM entries WHERE id = ? AND deleted_at IS NULL`, [entryId]);
}

/** Returns summaries of open entries: dated ones by due date, then undated ones newest first. */
export function selectOpenEntries(executor, filter = {}) {
  const { conditions, params } = buildFilter(filter);
  const index = filter.personId ? 'entries_by_person' : 'entries_open';
  return executor.getAll(
    `SELECT ${ENTRY_SUMMARY_COLUMNS} FROM entries INDEXED BY ${index} WHERE ${IS_OPEN} ${conditions}
     ORDER BY due_on IS NULL, due_on, lent_on DESC, created_at DESC, rowid DESC`,
    params,
  );
}

/** Returns up to `limit` summaries of completed entries, latest first. */
export function selectCompletedEntries(executor, { limit, ...filter }) {
  const { conditions, params } = buildFilter(filter);
  const index = filter.personId ? 'entries_by_person' : 'entries_completed';
  return executor.getAll(
    `SELECT ${ENTRY_SUMMARY_COLUMNS} FROM entries INDEXED BY ${index}
     WHERE ${IS_COMPLETED} ${conditions} ORDER BY completed_at DESC, id DESC LIMIT ?`,
    [...params, limit],
  );
}

/** Returns summaries of a person's open money entries in creation order. */
export function selectOpenMoneyEntries(executor, personId) {
  return executor.getAll(
    `SELECT ${ENTRY_SUMMARY_COLUMNS} FROM entries INDEXED BY entries_by_person
     WHERE person_id = ? AND ${IS_OPEN} AND kind = 'money' ORDER BY created_at, rowid`,
    [personId],
  );
}

/** Returns `{ id, personId, createdAt }` for each live entry of a person. */
export function selectEntryReferences(executor, personId) {
  return executor.getAll(
    'SELECT id, person_id AS personId, created_at AS createdAt FROM entries WHERE person_id = ? AND deleted_at IS NULL',
    [personId],
  );
}

export async function countOpenEntries(executor) {
  const row = await executor.getFirst(
    `SELECT COUNT(*) AS entryCount FROM entries INDEXED BY entries_open WHERE ${IS_OPEN}`,
  );
  return row.entryCount;
}

/** Counts the open and completed entries of a person. */
export async function countPersonEntries(executor, personId) {
  const row = await executor.getFirst(
    'SELECT COUNT(*) AS entryCount FROM entries WHERE person_id = ? AND deleted_at IS NULL',
    [personId],
  );
  return row.entryCount;
}

/** Returns the currency codes of live entries. It takes one index seek per currency, whatever the entry count. */
export async function selectUsedCurrencies(executor) {
  const rows = await executor.getAll(
    `WITH RECURSIVE used (code) AS (
       SELECT MIN(currency) FROM entries WHERE deleted_at IS NULL
       UNION ALL
       SELECT (SELECT MIN(currency) FROM entries WHERE deleted_at IS NULL AND currency > code)
       FROM used WHERE code IS NOT NULL
     )
     SELECT code FROM used WHERE code IS NOT NULL`,
  );
  return rows.map((row) => row.code);
}

/** Returns the derived columns of `entry`, given its live repayments. */
export function getDerivedEntryColumns(entry, repayments) {
  const searchText = normalizeSearchText(`${entry.title} ${entry.note ?? ''}`);
  return { ...deriveEntryStatus(entry, repayments), searchText };
}

/** Recomputes the derived columns of an entry. Call it after any change to the entry or its repayments. */
export async function updateDerivedEntryColumns(transaction, entryId) {
  const entry = await selectEntry(transaction, entryId);
  if (!entry) return;
  const repayments = await selectRepayments(transaction, entryId);
  await updateRow(transaction, 'entries', entryId, getDerivedEntryColumns(entry, repayments));
}

export function insertEntry(transaction, fields) {
  const entry = { manuallyCompletedAt: null, ...fields };
  return insertRecord(transaction, 'entries', { ...entry, ...getDerivedEntryColumns(entry, []) });
}

export async function updateEntryFields(transaction, entry, changes) {
  await updateRecord(transaction, 'entries', entry, changes);
  await updateDerivedEntryColumns(transaction, entry.id);
}
