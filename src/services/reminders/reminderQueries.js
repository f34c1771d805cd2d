import { selectReminderEntries, selectReminderEntry } from '../../db/reminders';
import {
  buildReminderSchedule,
  getEarliestActiveDueOn,
  listUpcomingReminderTimes,
} from '../../domain/reminderSchedule';

export function readClock({ clock }) {
  return { now: clock.getNow(), timeZone: clock.getTimeZone() };
}

/** Returns the `{ upcoming, elapsed }` reminders that the ledger calls for. */
export async function getReminderSchedule(appContext) {
  const clockReading = readClock(appContext);
  const earliestDueOn = getEarliestActiveDueOn(clockReading);
  const entries = await appContext.database.read((executor) => selectReminderEntries(executor, earliestDueOn));
  return buildReminderSchedule(entries, clockReading);
}

/** Returns `{ date, time, isSnooze }`, or null when the entry has no future reminder. */
export async function getNextReminder(appContext, entryId) {
  const entry = await appContext.database.read((executor) => selectReminderEntry(executor, entryId));
  return entry ? (listUpcomingReminderTimes(entry, readClock(appContext))[0] ?? null) : null;
}
