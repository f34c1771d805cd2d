import { normalizeSearchText } from '../domain/text';
import { IS_COMPLETED, IS_OPEN } from './entries';
import { buildSelectList, insertRecord, updateRecord, updateRow } from './rows';

export const PERSON_COLUMNS = buildSelectList('people', ['id', 'name', 'note', 'contactId', 'createdAt', 'deletedAt']);

/** A deleted person stays visible while a live entry, added on another device, refers to them. */
export const IS_VISIBLE_PERSON = `(people.deleted_at IS NULL
  OR EXISTS (SELECT 1 FROM entries WHERE entries.person_id = people.id AND entries.deleted_at IS NULL))`;

export function selectPerson(executor, personId) {
  return executor.getFirst(`SELECT ${PERSON_COLUMNS} FROM people WHERE id = ? AND ${IS_VISIBLE_PERSON}`, [personId]);
}

/** Returns a person other than `excludedPersonId` whose name equals `name`, ignoring case and accents, or null. */
export function selectPersonWithName(executor, name, excludedPersonId) {
  return executor.getFirst(
    `SELECT ${PERSON_COLUMNS} FROM people WHERE search_text = ? AND id IS NOT ? AND ${IS_VISIBLE_PERSON}`,
    [normalizeSearchText(name), excludedPersonId],
  );
}

export function selectPersonWithContactId(executor, contactId) {
  return executor.getFirst(`SELECT ${PERSON_COLUMNS} FROM people WHERE contact_id = ? AND ${IS_VISIBLE_PERSON}`, [
    contactId,
  ]);
}

/** Returns the `{ id, name }` of the people whose name contains `searchText`, by name. */
export function selectPeople(executor, searchText = '') {
  return executor.getAll(
    `SELECT id, name FROM people WHERE ${IS_VISIBLE_PERSON} AND instr(search_text, ?) > 0
     ORDER BY search_text, created_at, id`,
    [normalizeSearchText(searchText)],
  );
}

export function selectRecentPeople(executor, limit) {
  return executor.getAll(
    `SELECT ${PERSON_COLUMNS} FROM people WHERE ${IS_VISIBLE_PERSON}
     ORDER BY COALESCE(last_used_at, created_at) DESC, rowid DESC LIMIT ?`,
    [limit],
  );
}

/** Returns people whose name contains `searchText`: exact matches first, then by match position and recent use. */
export function selectPeopleByName(executor, searchText, limit) {
  return executor.getAll(
    `SELECT ${PERSON_COLUMNS} FROM people WHERE ${IS_VISIBLE_PERSON} AND instr(search_text, ?1) > 0
     ORDER BY search_text = ?1 DESC, instr(search_text, ?1), last_used_at DESC, search_text LIMIT ?2`,
    [normalizeSearchText(searchText), limit],
  );
}

/** Counts the people whom the free tier limits, which a deleted but visible person is not. */
export async function countPeople(executor) {
  const row = await executor.getFirst('SELECT COUNT(*) AS personCount FROM people WHERE deleted_at IS NULL');
  return row.personCount;
}

export async function countVisiblePeople(executor) {
  const row = await executor.getFirst(`SELECT COUNT(*) AS personCount FROM people WHERE ${IS_VISIBLE_PERSON}`);
  return row.personCount;
}

/**
 * Returns `{ personId, entryCount }` for each person without an open entry: the count of their completed entries.
 * Counting stops at `limit`, so that the cost does not depend on the size of the archive.
 */
export function selectCompletedCounts(executor, limit) {
  return executor.getAll(
    `SELECT people.id AS personId,
       (SELECT COUNT(*) FROM (SELECT 1 FROM entries INDEXED BY entries_by_person
          WHERE entries.person_id = people.id AND ${IS_COMPLETED} LIMIT ?)) AS entryCount
     FROM people WHERE NOT EXISTS (SELECT 1 FROM entries INDEXED BY entries_by_person
       WHERE entries.person_id = people.id AND ${IS_OPEN})`,
    [limit],
  );
}

export function insertPerson(transaction, fields) {
  return insertRecord(transaction, 'people', { ...fields, searchText: normalizeSearchText(fields.name) });
}

export async function updatePersonFields(transaction, person, { name, note, contactId }) {
  await updateRecord(transaction, 'people', person, { name, note, searchText: normalizeSearchText(name) });
  await updateRow(transaction, 'people', person.id, { contactId });
}

export function updateLastUsedAt(transaction, personId) {
  return updateRow(transaction, 'people', personId, { lastUsedAt: transaction.now });
}
