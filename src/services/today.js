import { getWallClock } from '../domain/calendarDates';

/** Returns the current calendar date in the device's current time zone. */
export function getToday({ clock }) {
  return getWallClock(clock.getNow(), clock.getTimeZone()).date;
}
