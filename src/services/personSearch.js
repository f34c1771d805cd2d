import { selectPeopleByName, selectPerson, selectRecentPeople } from '../db/people';

const SUGGESTION_COUNT = 5;

/** Returns the people whose name contains `searchText` or, when it is blank, the most recently used ones. */
export function getPersonSuggestions(appContext, searchText = '') {
  return appContext.database.read((executor) =>
    searchText.trim() === ''
      ? selectRecentPeople(executor, SUGGESTION_COUNT)
      : selectPeopleByName(executor, searchText, SUGGESTION_COUNT),
  );
}

export function getPerson(appContext, personId) {
  return appContext.database.read((executor) => selectPerson(executor, personId));
}
