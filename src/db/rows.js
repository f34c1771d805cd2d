import { splitIntoBatches } from '../domain/collections';
import { getChangedFieldTimestamps } from '../domain/fieldTimestamps';

// Table and property names in this module come from the code; values are always bound parameters.

// SQLite binds at most 32,766 parameters, and no table has more than 30 columns.
const ROWS_PER_STATEMENT = 500;

/** Matches any id of a JSON array, which is bound as one parameter whatever its length. */
export const IN_ID_LIST = 'IN (SELECT value FROM json_each(?))';

function toColumnName(property) {
  return property.replace(/[A-Z]/g, (letter) => `_${letter.toLowerCase()}`);
}

/** Returns a SELECT list that aliases each column of `table` to its property: `entries.due_on AS dueOn`. */
export function buildSelectList(table, properties) {
  return properties.map((property) => `${table}.${toColumnName(property)} AS ${property}`).join(', ');
}

/** Returns the `columns` of `rows` and their VALUES clause. A property that a row lacks is NULL in that row. */
function buildValuesClause(rows) {
  const properties = Object.keys(Object.assign({}, ...rows));
  const placeholders = `(${properties.map(() => '?')})`;
  return {
    columns: properties.map(toColumnName),
    sql: `VALUES ${rows.map(() => placeholders)}`,
    params: rows.flatMap((row) => properties.map((property) => row[property] ?? null)),
  };
}

export function buildInsertStatement(table, rows) {
  const { columns, sql, params } = buildValuesClause(rows);
  return { sql: `INSERT INTO ${table} (${columns}) ${sql}`, params };
}

/** Inserts `rows` in order, with few statements: on a phone, each is a call into native code. */
export async function insertRows(executor, table, rows) {
  for (const batch of splitIntoBatches(rows, ROWS_PER_STATEMENT)) {
    const { sql, params } = buildInsertStatement(table, batch);
    await executor.run(sql, params);
  }
}

/** Writes each of `rows` to the stored row with its `id`. They must all have the same properties. */
export async function updateRows(executor, table, rows) {
  for (const batch of splitIntoBatches(rows, ROWS_PER_STATEMENT)) {
    const { columns, sql, params } = buildValuesClause(batch);
    const assignments = columns.filter((column) => column !== 'id').map((column) => `${column} = source.${column}`);
    await executor.run(
      `WITH source (${columns}) AS (${sql}) UPDATE ${table} SET ${assignments} FROM source WHERE ${table}.id = source.id`,
      params,
    );
  }
}

export function deleteRows(executor, table, ids) {
  return executor.run(`DELETE FROM ${table} WHERE id ${IN_ID_LIST}`, [JSON.stringify(ids)]);
}

export async function updateRow(executor, table, id, values) {
  const assignments = Object.keys(values).map((property) => `${toColumnName(property)} = ?`);
  await executor.run(`UPDATE ${table} SET ${assignments} WHERE id = ?`, [...Object.values(values), id]);
}

/** Inserts a record into a synced table and returns its id, which is random unless `values` has one. */
export async function insertRecord(transaction, table, values) {
  const id = values.id ?? transaction.createId();
  await insertRows(transaction, table, [{ createdAt: transaction.now, updatedAt: transaction.now, ...values, id }]);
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
