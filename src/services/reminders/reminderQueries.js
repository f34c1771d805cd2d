import { selectReminderEntries, selectReminderEntry } from '../../db/reminders';
import { buildReminderSchedule, getEarliestActiveDueOn } from '../../domain/reminderSchedule';

/** Returns the `{ upcoming, elapsed }` reminders that the ledger calls for. */
export async function getReminderSchedule({ clock, database }) {
  const clockReading = { now: clock.getNow(), timeZone: clock.getTimeZone() };
  const earliestDueOn = getEarliestActiveDueOn(clockReading);
  const entries = await database.read((executor) => selectReminderEntries(executor, earliestDueOn));
  return buildReminderSchedule(entries, clockReading);
}

/** Returns the instant at which the entry's snooze ends, which can be in the past, or null if it has none. */
export async function getSnoozedUntil(appContext, entryId) {
  const entry = await appContext.database.read((executor) => selectReminderEntry(executor, entryId));
  return entry?.snoozedUntil ?? null;
}
