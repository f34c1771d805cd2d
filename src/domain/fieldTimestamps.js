/**
 * The fields that can change after creation and that sync, by table. Each key is one unit of conflict resolution with
 * its own timestamp; its value lists the properties that merge together.
 */
export const MUTABLE_FIELDS = {
  people: { name: ['name'], note: ['note'] },
  entries: {
    personId: ['personId'],
    direction: ['direction'],
    value: ['kind', 'amountMinor', 'currency'],
    title: ['title'],
    quantity: ['quantity'],
    note: ['note'],
    lentOn: ['lentOn'],
    dueOn: ['dueOn'],
    manuallyCompletedAt: ['manuallyCompletedAt'],
    reminderPlan: ['reminderPlan'],
    reminderTime: ['reminderTime'],
  },
};

/** `fieldUpdatedAt` holds only the fields that were edited; any other field is as old as its record. */
export function getFieldUpdatedAt(record, field) {
  return record.fieldUpdatedAt[field] ?? record.createdAt;
}

/**
 * Returns the new timestamps of the fields that `changes` alters. A timestamp always increases, so an edit wins over
 * the value that it replaced even when the device's clock is behind.
 */
export function getChangedFieldTimestamps(table, record, changes, now) {
  const isChanged = (property) => property in changes && changes[property] !== record[property];
  return Object.fromEntries(
    Object.entries(MUTABLE_FIELDS[table])
      .filter(([, properties]) => properties.some(isChanged))
      .map(([field]) => [field, Math.max(now, getFieldUpdatedAt(record, field) + 1)]),
  );
}
