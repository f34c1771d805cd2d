import { IS_VISIBLE_PERSON } from './people';

/** Returns the `{ id, name }` of every person. */
export function selectPersonNames(executor) {
  return executor.getAll(`SELECT id, name FROM people WHERE ${IS_VISIBLE_PERSON} ORDER BY search_text, id`);
}
