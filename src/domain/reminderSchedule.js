import { DAY_MS } from './calendarDates';
import { decodeLocalTimestamp, encodeLocalTimestamp, getLocalTimestamp } from './localTimestamps';

// iOS retains at most 64 pending notification requests.
const MAX_SCHEDULED_COUNT = 60;

// Android's inexact alarms can fire hours late under Doze.
const MAX_DELIVERY_DELAY_MS = DAY_MS / 2;

const DAY_OFFSETS_BY_PLAN = {
  none: [],
  onDue: [0],
  dayBefore_onDue: [-1, 0],
  weekly_after: [0, 7, 14, 21, 28, 35, 42, 49, 56],
};
const MAX_DAY_OFFSET = Math.max(...Object.values(DAY_OFFSETS_BY_PLAN).flat());

export const SNOOZE_DURATION_MS = DAY_MS;

/** Returns the earliest due date whose plan can still have an undelivered reminder. */
export function getEarliestActiveDueOn({ now, timeZone }) {
  return decodeLocalTimestamp(getLocalTimestamp(now, timeZone) - MAX_DELIVERY_DELAY_MS - MAX_DAY_OFFSET * DAY_MS).date;
}

function listPlannedReminders(entry, localNow) {
  const dueTimestamp = encodeLocalTimestamp({ date: entry.dueOn, time: entry.reminderTime });
  return DAY_OFFSETS_BY_PLAN[entry.reminderPlan].map((dayOffset) => {
    const localTimestamp = dueTimestamp + dayOffset * DAY_MS;
    return { entry, isSnooze: false, dayOffset, localTimestamp, delayMs: localTimestamp - localNow };
  });
}

/** Returns every reminder of `entries` that is not long past, earliest first. `delayMs` is the time until it fires. */
function listReminders(entries, { now, timeZone }) {
  const localNow = getLocalTimestamp(now, timeZone);
  const snoozes = entries
    .filter((entry) => entry.snoozedUntil)
    .map((entry) => ({ entry, isSnooze: true, delayMs: entry.snoozedUntil - now }));
  return [...entries.flatMap((entry) => listPlannedReminders(entry, localNow)), ...snoozes]
    .filter(({ delayMs }) => delayMs > -MAX_DELIVERY_DELAY_MS)
    .sort((first, second) => first.delayMs - second.delayMs);
}

// ReminderActionHandler.swift builds the same identifier for a snooze.
function getReminderId({ entry, isSnooze, dayOffset }) {
  return `${entry.id}.${isSnooze ? 'snooze' : `day${dayOffset}`}`;
}

/**
 * Returns the nearest `upcoming` reminders of `entries`, and the `elapsed` ones that the OS may have yet to deliver.
 * `isLastBeforeGap` marks the last upcoming reminder when later ones exceed the limit.
 */
export function buildReminderSchedule(entries, clockReading) {
  const reminders = listReminders(entries, clockReading);
  const futureReminders = reminders.filter(({ delayMs }) => delayMs > 0);
  const isTruncated = futureReminders.length > MAX_SCHEDULED_COUNT;
  return {
    upcoming: futureReminders.slice(0, MAX_SCHEDULED_COUNT).map((reminder, index) => ({
      ...reminder,
      id: getReminderId(reminder),
      isLastBeforeGap: isTruncated && index === MAX_SCHEDULED_COUNT - 1,
    })),
    elapsed: reminders
      .filter(({ delayMs }) => delayMs <= 0)
      .map((reminder) => ({ ...reminder, id: getReminderId(reminder), isLastBeforeGap: false })),
  };
}

/** Returns `{ date, time, isSnooze }` for each future reminder of `entry`, earliest first. */
export function listUpcomingReminderTimes(entry, clockReading) {
  return buildReminderSchedule([entry], clockReading).upcoming.map(({ isSnooze, localTimestamp }) => ({
    ...decodeLocalTimestamp(isSnooze ? getLocalTimestamp(entry.snoozedUntil, clockReading.timeZone) : localTimestamp),
    isSnooze,
  }));
}
