import { DAY_MS } from './calendarDates';

const OPTIONS_BY_STYLE = {
  short: { day: 'numeric', month: 'short' },
  weekday: { weekday: 'short', day: 'numeric', month: 'short' },
  long: { day: 'numeric', month: 'long' },
  full: { weekday: 'long', day: 'numeric', month: 'long' },
  month: { month: 'short' },
  monthYear: { month: 'long', year: 'numeric' },
};

// Constructing a formatter is slow on Android.
const formattersByKey = new Map();

function getUtcFormatter(locale, options) {
  const key = JSON.stringify([locale, options]);
  if (!formattersByKey.has(key)) {
    formattersByKey.set(key, new Intl.DateTimeFormat(locale, { ...options, timeZone: 'UTC' }));
  }
  return formattersByKey.get(key);
}

// Four months either side of today, a day and month are unambiguous even across New Year.
const MAX_YEARLESS_DISTANCE_MS = 120 * DAY_MS;

/** Returns true when a reader of `date` needs its year. Without `today`, as in a document, they always do. */
export function needsYear(date, today) {
  if (today === null) return true;
  const isNearToday = Math.abs(Date.parse(date) - Date.parse(today)) <= MAX_YEARLESS_DISTANCE_MS;
  return !isNearToday && date.slice(0, 4) !== today.slice(0, 4);
}

/** Formats a calendar date in a style of `OPTIONS_BY_STYLE`, with the year if it `needsYear`. */
export function formatDate(date, { locale, style = 'short', today = null }) {
  const options = needsYear(date, today) ? { ...OPTIONS_BY_STYLE[style], year: 'numeric' } : OPTIONS_BY_STYLE[style];
  return getUtcFormatter(locale, options).format(Date.parse(`${date}T12:00:00Z`));
}

/** Formats `HH:mm`. When `uses24HourClock` is null, the locale decides. */
export function formatTime(time, { locale, uses24HourClock = null }) {
  const clockOptions = uses24HourClock === null ? {} : { hourCycle: uses24HourClock ? 'h23' : 'h12' };
  const options = { hour: uses24HourClock ? '2-digit' : 'numeric', minute: '2-digit', ...clockOptions };
  return getUtcFormatter(locale, options).format(Date.parse(`2000-01-01T${time}:00Z`));
}
