import { getCalendars, getLocales } from 'expo-localization';

export const clock = {
  getNow: () => Date.now(),
  getTimeZone: () => getCalendars()[0].timeZone ?? 'UTC',
};

/** Returns `{ languageTag, regionCode, currencyCode, uses24HourClock }`; all but `languageTag` can be null. */
export function getLocale() {
  const [{ languageTag, regionCode, currencyCode }] = getLocales();
  return { languageTag, regionCode, currencyCode, uses24HourClock: getCalendars()[0].uses24hourClock };
}
