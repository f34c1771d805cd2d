import { addDays } from 'date-fns/addDays';
import { addMonths } from 'date-fns/addMonths';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { isValid } from 'date-fns/isValid';
import { lightFormat } from 'date-fns/lightFormat';
import { parseISO } from 'date-fns/parseISO';

// A calendar date is a `YYYY-MM-DD` string, so string comparison orders dates. An instant is epoch milliseconds.

export const DAY_MS = 86_400_000;

/** Accepts the years 1000 to 2999, so that a date derived from `value`, such as a reminder's, has a four-digit year. */
export function isCalendarDate(value) {
  return typeof value === 'string' && /^[12]\d{3}-\d{2}-\d{2}$/.test(value) && isValid(parseISO(value));
}

export function isTimeOfDay(value) {
  return typeof value === 'string' && /^([01]\d|2[0-3]):[0-5]\d$/.test(value);
}

export function addCalendarDays(date, dayCount) {
  return lightFormat(addDays(parseISO(date), dayCount), 'yyyy-MM-dd');
}

/** Clamps to the end of a shorter month. */
export function addCalendarMonths(date, monthCount) {
  return lightFormat(addMonths(parseISO(date), monthCount), 'yyyy-MM-dd');
}

/** Returns a negative count when `endDate` is before `startDate`. */
export function countDaysBetween(startDate, endDate) {
  return differenceInCalendarDays(parseISO(endDate), parseISO(startDate));
}

const formattersByTimeZone = new Map();

function getWallClockFormatter(timeZone) {
  if (!formattersByTimeZone.has(timeZone)) {
    const dateOptions = { year: 'numeric', month: '2-digit', day: '2-digit' };
    const timeOptions = { hour: '2-digit', minute: '2-digit', hour12: false };
    formattersByTimeZone.set(timeZone, new Intl.DateTimeFormat('en-US', { timeZone, ...dateOptions, ...timeOptions }));
  }
  return formattersByTimeZone.get(timeZone);
}

/**
 * Returns the `{ date, time }` that a clock in `timeZone` shows at `instant`. `Date` getters cannot be used for this,
 * because Hermes keeps the previous zone after the device's zone changes.
 */
export function getWallClock(instant, timeZone) {
  const [month, day, year, hour, minute] = getWallClockFormatter(timeZone).format(instant).match(/\d+/g);
  // With hour12 false, some engines format the first hour of the day as 24.
  return { date: `${year}-${month}-${day}`, time: `${hour === '24' ? '00' : hour}:${minute}` };
}
