import { normalizeSearchText } from '../domain/text';
import { IS_COMPLETED, IS_OPEN } from './entries';
import { IS_VISIBLE_PERSON, PERSON_COLUMNS } from './people';

/** Returns the people whose name contains `searchText`, by name. */
export function selectPeople(executor, searchText) {
  return executor.getAll(
    `SELECT id, name FROM people WHERE ${IS_VISIBLE_PERSON} AND instr(search_text, ?) > 0
     ORDER BY search_text, created_at, id`,
    [normalizeSearchText(searchText)],
  );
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
