import { IS_VISIBLE_PERSON, PERSON_COLUMNS } from './people';

/** Returns the other people with the normalized name of `personId`, oldest first, except those marked distinct. */
export function selectDuplicatePeople(executor, personId) {
  return executor.getAll(
    `SELECT ${PERSON_COLUMNS} FROM people
     WHERE search_text = (SELECT search_text FROM people WHERE id = ?1) AND id <> ?1 AND ${IS_VISIBLE_PERSON}
       AND NOT EXISTS (SELECT 1 FROM distinct_people WHERE person_id = ?1 AND other_person_id = people.id)
     ORDER BY created_at, id`,
    [personId],
  );
}

export function insertDistinctPeople(executor, personId, otherPersonId) {
  return executor.run('INSERT OR IGNORE INTO distinct_people (person_id, other_person_id) VALUES (?1, ?2), (?2, ?1)', [
    personId,
    otherPersonId,
  ]);
}
