import { getChangedFieldTimestamps } from '../domain/fieldTimestamps';

// Table and property names in this module come from the code; values are always bound parameters.

function toColumnName(property) {
  return property.replace(/[A-Z]/g, (letter) => `_${letter.toLowerCase()}`);
}

/** Returns a SELECT list that aliases each column of `table` to its property: `entries.due_on AS dueOn`. */
export function buildSelectList(table, properties) {
  return properties.map((property) => `${table}.${toColumnName(property)} AS ${property}`).join(', ');
}

/** Builds one INSERT for `rows`, which must all have the properties of the first. */
export function buildInsertStatement(table, rows) {
  const properties = Object.keys(rows[0]);
  const placeholders = `(${properties.map(() => '?')})`;
  return {
    sql: `INSERT INTO ${table} (${properties.map(toColumnName)}) VALUES ${rows.map(() => placeholders)}`,
    params: rows.flatMap((row) => properties.map((property) => row[property])),
  };
}

export async function insertRow(executor, table, values) {
  const { sql, params } = buildInsertStatement(table, [values]);
  await executor.run(sql, params);
}

export async function updateRow(executor, table, id, values) {
  const assignments = Object.keys(values).map((property) => `${toColumnName(property)} = ?`);
  await executor.run(`UPDATE ${table} SET ${assignments} WHERE id = ?`, [...Object.values(values), id]);
}

/** Inserts a record into a synced table and returns its id, which is random unless `values` has one. */
export async function insertRecord(transaction, table, values) {
  const id = values.id ?? transaction.createId();
  await insertRow(transaction, table, { createdAt: transaction.now, updatedAt: transaction.now, ...values, id });
  transaction.markChanged();
  return id;
}

/**
 * Applies `changes` to `record`, a row of `people` or `entries` as last read, and advances the timestamps of the
 * fields that differ. Does nothing when no synced field differs.
 */
export async function updateRecord(transaction, table, record, changes) {
  const row = await transaction.getFirst(`SELECT field_updated_at FROM ${table} WHERE id = ?`, [record.id]);
  const fieldUpdatedAt = JSON.parse(row.field_updated_at);
  const changedTimestamps = getChangedFieldTimestamps(table, { ...record, fieldUpdatedAt }, changes, transaction.now);
  if (Object.keys(changedTimestamps).length === 0) return;

  await updateRow(transaction, table, record.id, {
    ...changes,
    updatedAt: transaction.now,
    fieldUpdatedAt: JSON.stringify({ ...fieldUpdatedAt, ...changedTimestamps }),
    contentHash: null,
  });
  transaction.markChanged();
}

/** Soft-deletes a record of a synced table. Nothing ever clears `deleted_at`. */
export async function deleteRecord(transaction, table, id) {
  const { changes } = await transaction.run(
    `UPDATE ${table} SET deleted_at = ?1, updated_at = ?1, content_hash = NULL WHERE id = ?2 AND deleted_at IS NULL`,
    [transaction.now, id],
  );
  if (changes > 0) transaction.markChanged();
}
