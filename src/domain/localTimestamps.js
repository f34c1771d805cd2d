import { DAY_MS, getWallClock } from './calendarDates';

// A local timestamp is a wall-clock date and time, encoded as the epoch milliseconds of that reading in UTC. Every
// day has the same length on this scale, so arithmetic and comparison need no Intl call, which is slow on Hermes.

export function encodeLocalTimestamp({ date, time }) {
  return Date.parse(`${date}T${time}:00Z`);
}

export function decodeLocalTimestamp(localTimestamp) {
  const [date, time] = new Date(localTimestamp).toISOString().split('T');
  return { date, time: time.slice(0, 5) };
}

/** Returns the local timestamp of `instant` in `timeZone`, truncated to the minute. */
export function getLocalTimestamp(instant, timeZone) {
  return encodeLocalTimestamp(getWallClock(instant, timeZone));
}

/**
 * Returns the instant at which a clock in `timeZone` shows `localTimestamp`. A time that a daylight saving change
 * repeats resolves to its first occurrence; one that it skips moves forward by the length of the gap.
 */
export function resolveLocalTimestamp(localTimestamp, timeZone) {
  const getOffsetMs = (instant) => getLocalTimestamp(instant, timeZone) - instant;
  const isMatch = (instant) => getLocalTimestamp(instant, timeZone) === localTimestamp;

  const instantAtEarlierOffset = localTimestamp - getOffsetMs(localTimestamp - DAY_MS);
  if (isMatch(instantAtEarlierOffset)) return instantAtEarlierOffset;
  const instantAtLaterOffset = localTimestamp - getOffsetMs(localTimestamp + DAY_MS);
  return isMatch(instantAtLaterOffset) ? instantAtLaterOffset : instantAtEarlierOffset;
}
