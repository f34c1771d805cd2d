import { normalizeSearchText } from '../domain/text';
import { buildSelectList, insertRecord, updateRecord, updateRow } from './rows';

export const PERSON_COLUMNS = buildSelectList('people', ['id', 'name', 'note', 'contactId', 'createdAt', 'deletedAt']);

/** A deleted person stays visible while a live entry, added on another device, refers to them. */
export const IS_VISIBLE_PERSON = `(people.deleted_at IS NULL
  OR EXISTS (SELECT 1 FROM entries WHERE entries.person_id = people.id AND entries.deleted_at IS NULL))`;

export function selectPerson(executor, personId) {
  return executor.getFirst(`SELECT ${PERSON_COLUMNS} FROM people WHERE id = ? AND ${IS_VISIBLE_PERSON}`, [personId]);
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

export async function countPeople(executor) {
  const row = await executor.getFirst('SELECT COUNT(*) AS personCount FROM people WHERE deleted_at IS NULL');
  return row.personCount;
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
