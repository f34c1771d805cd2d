import { selectEntry } from '../../db/entries';
import { deleteScheduledReminders, insertScheduledReminders, selectScheduledReminders } from '../../db/reminders';
import { drainActionQueue } from './reminderActions';
import { getReminderSchedule } from './reminderQueries';
import { buildReminderRequest, getRequestSignature } from './reminderRequests';

const EMPTY_SCHEDULE = { upcoming: [], elapsed: [] };

/** Compares the expected schedule with the OS's `pendingRequests` and the `storedRows` that describe their content. */
function diffSchedule({ upcoming, elapsed }, { pendingRequests, storedRows, formatOptions }) {
  const storedSignatures = new Map(storedRows.map(({ id, signature }) => [id, signature]));
  const armedIds = new Set(pendingRequests.filter(({ isArmed }) => isArmed).map(({ id }) => id));
  const isUnchanged = (reminder) => storedSignatures.get(reminder.id) === getRequestSignature(reminder, formatOptions);

  const remindersToSchedule = upcoming.filter((reminder) => !armedIds.has(reminder.id) || !isUnchanged(reminder));
  const expectedIds = new Set([...upcoming, ...elapsed.filter(isUnchanged)].map(({ id }) => id));
  const listUnexpectedIds = (items) => items.map(({ id }) => id).filter((id) => !expectedIds.has(id));
  return {
    remindersToSchedule,
    idsToCancel: listUnexpectedIds(pendingRequests),
    staleRowIds: [...listUnexpectedIds(storedRows), ...remindersToSchedule.map(({ id }) => id)],
  };
}

async function scheduleReminders(appContext, reminders, formatOptions) {
  const rows = [];
  for (const reminder of reminders) {
    const request = buildReminderRequest(reminder, formatOptions);
    if (request.fireAt <= appContext.clock.getNow()) continue;
    await appContext.notifications.schedule(request);
    const { id, entryId, fireAt } = request;
    rows.push({ id, entryId, fireAt, signature: getRequestSignature(reminder, formatOptions) });
  }
  if (rows.length > 0) await appContext.database.write((executor) => insertScheduledReminders(executor, rows));
}

async function updateSchedule(appContext, pendingRequests) {
  const { notifications, database, clock } = appContext;
  const isGranted = (await notifications.getPermission()) === 'granted';
  const schedule = isGranted ? await getReminderSchedule(appContext) : EMPTY_SCHEDULE;
  const storedRows = await database.read(selectScheduledReminders);
  const formatOptions = { locale: appContext.getLocale().languageTag, timeZone: clock.getTimeZone() };
  const changes = diffSchedule(schedule, { pendingRequests, storedRows, formatOptions });

  // A row is deleted before its request changes and inserted afterwards, so the next run repeats an interrupted one.
  if (changes.staleRowIds.length > 0) {
    await database.write((executor) => deleteScheduledReminders(executor, changes.staleRowIds));
  }
  for (const id of changes.idsToCancel) await notifications.cancel(id);
  await scheduleReminders(appContext, changes.remindersToSchedule, formatOptions);
}

/** Dismisses the delivered notifications of entries that were since completed, deleted or given another due date. */
async function dismissOutdatedNotifications({ notifications, database }) {
  for (const { id, entryId, dueOn } of await notifications.listDelivered()) {
    const entry = await database.read((executor) => selectEntry(executor, entryId));
    if (entry?.status !== 'open' || entry.dueOn !== dueOn) await notifications.dismiss(id);
  }
}

/** Applies queued notification actions, then makes the OS's notifications match the database. */
export async function reconcileReminders(appContext) {
  // Listing comes before draining, so a snooze that iOS scheduled natively is never listed without its database row.
  const pendingRequests = await appContext.notifications.listScheduled();
  await drainActionQueue(appContext);
  await updateSchedule(appContext, pendingRequests);
  await dismissOutdatedNotifications(appContext);
}
