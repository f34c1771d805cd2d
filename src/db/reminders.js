import { ENTRY_SUMMARY_COLUMNS, IS_OPEN } from './entries';
import { deleteRows, insertRows } from './rows';

const HAS_REMINDER_PLAN = `${IS_OPEN} AND entries.due_on IS NOT NULL AND entries.reminder_plan != 'none'`;

// A snooze row outlives a completion or a change of due date, so undoing either restores the snooze.
const SELECT_REMINDER_ENTRIES = `
  SELECT ${ENTRY_SUMMARY_COLUMNS}, reminder_plan AS reminderPlan, reminder_time AS reminderTime,
    snoozes.fire_at AS snoozedUntil
  FROM entries
  LEFT JOIN reminder_snoozes AS snoozes ON snoozes.entry_id = entries.id AND snoozes.due_on = entries.due_on
  WHERE ${HAS_REMINDER_PLAN}`;

/** Returns the open entries with a plan that are snoozed or due on or after `earliestDueOn`. */
export function selectReminderEntries(executor, earliestDueOn) {
  return executor.getAll(
    `${SELECT_REMINDER_ENTRIES} AND (entries.due_on >= ? OR snoozes.fire_at IS NOT NULL)
     ORDER BY entries.due_on, entries.lent_on, entries.created_at`,
    [earliestDueOn],
  );
}

/** Returns null unless the entry is open and has a due date and a plan. */
export function selectReminderEntry(executor, entryId) {
  return executor.getFirst(`${SELECT_REMINDER_ENTRIES} AND entries.id = ?`, [entryId]);
}

/** Returns whether an open entry was created with a reminder, or given one, at or after `instant`. */
export async function hasReminderSavedSince(executor, instant) {
  const row = await executor.getFirst(
    `SELECT 1 FROM entries WHERE ${HAS_REMINDER_PLAN} AND (created_at >= ?1
       OR json_extract(field_updated_at, '$.dueOn') >= ?1 OR json_extract(field_updated_at, '$.reminderPlan') >= ?1)
     LIMIT 1`,
    [instant],
  );
  return row !== null;
}

export function selectScheduledReminders(executor) {
  return executor.getAll('SELECT id, signature FROM scheduled_reminders');
}

export function insertScheduledReminders(executor, rows) {
  return insertRows(executor, 'scheduled_reminders', rows);
}

export function deleteScheduledReminders(executor, ids) {
  return deleteRows(executor, 'scheduled_reminders', ids);
}

export async function upsertSnooze(executor, { entryId, dueOn, fireAt }) {
  const sql = 'INSERT OR REPLACE INTO reminder_snoozes (entry_id, due_on, fire_at) VALUES (?, ?, ?)';
  await executor.run(sql, [entryId, dueOn, fireAt]);
}

/** Records an action as applied. Returns false if it already was. */
export async function insertAppliedAction(transaction, { notificationId, deliveredAt, type }) {
  const { changes } = await transaction.run(
    `INSERT OR IGNORE INTO applied_reminder_actions (notification_id, delivered_at, type, applied_at)
     VALUES (?, ?, ?, ?)`,
    [notificationId, deliveredAt, type, transaction.now],
  );
  return changes > 0;
}

/** Deletes the snoozes and applied actions that are older than `instant`. */
export async function deleteActionHistory(executor, instant) {
  await executor.run('DELETE FROM reminder_snoozes WHERE fire_at < ?', [instant]);
  await executor.run('DELETE FROM applied_reminder_actions WHERE applied_at < ?', [instant]);
}
