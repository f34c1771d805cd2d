import { selectPeople } from '../db/people';
import { findPeopleByName, parseLink } from '../domain/links';
import { getSettings } from './settings';
import { getToday } from './today';

/** Returns the result of `parseLink` plus the `matchingPeople` for its `personName`. It only reads. */
export async function resolveLink(appContext, url) {
  const { defaultCurrency } = await getSettings(appContext);
  const link = parseLink(url, { today: getToday(appContext), defaultCurrency });
  if (!link.personName) return { ...link, matchingPeople: [] };
  const people = await appContext.database.read(selectPeople);
  return { ...link, matchingPeople: findPeopleByName(people, link.personName) };
}
