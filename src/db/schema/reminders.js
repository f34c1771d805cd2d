// These tables describe this device's notifications, so they are neither synced nor backed up.
export const REMINDER_SCHEMA = `
  CREATE TABLE scheduled_reminders (
    id TEXT PRIMARY KEY NOT NULL, -- Also the identifier of the OS notification request.
    entry_id TEXT NOT NULL,
    fire_at INTEGER NOT NULL,
    signature TEXT NOT NULL
  );

  CREATE TABLE reminder_snoozes (
    entry_id TEXT PRIMARY KEY NOT NULL,
    due_on TEXT, -- The snooze applies only while the entry has this due date.
    fire_at INTEGER NOT NULL
  );

  CREATE TABLE applied_reminder_actions (
    notification_id TEXT NOT NULL,
    delivered_at INTEGER NOT NULL,
    type TEXT NOT NULL,
    applied_at INTEGER NOT NULL,
    PRIMARY KEY (notification_id, delivered_at, type)
  );
`;
