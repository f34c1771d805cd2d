import { applyMigrations, getSupportedSchemaVersion } from './migrations';

async function runInTransaction(connection, task) {
  await connection.execAsync('BEGIN IMMEDIATE');
  try {
    const result = await task();
    await connection.execAsync('COMMIT');
    return result;
  } catch (error) {
    // After SQLITE_FULL or SQLITE_IOERR, SQLite may have rolled back already, and then ROLLBACK fails.
    await connection.execAsync('ROLLBACK').catch(() => {});
    throw error;
  }
}

async function openMigratedConnection(openConnection) {
  const connection = await openConnection();
  try {
    await connection.execAsync('PRAGMA busy_timeout = 5000');
    const schemaVersion = await getSupportedSchemaVersion(connection);
    await connection.execAsync('PRAGMA journal_mode = WAL');
    await runInTransaction(connection, () => applyMigrations(connection, schemaVersion));
    return connection;
  } catch (error) {
    await connection.closeAsync();
    throw error;
  }
}

function createExecutor(connection) {
  return {
    getAll: (sql, params = []) => connection.getAllAsync(sql, params),
    getFirst: (sql, params = []) => connection.getFirstAsync(sql, params),
    run: (sql, params = []) => connection.runAsync(sql, params),
  };
}

/**
 * Wraps one SQLite connection in one promise queue, so that no query lands inside another caller's transaction. The
 * connection opens on first use; after a failure to open, the next use tries again. A task receives an executor,
 * `{ getAll, getFirst, run }`, and must not call `read` or `write`, which would wait for the task itself.
 */
export function createDatabase(openConnection) {
  let connection = null;
  let queueTail = Promise.resolve();

  function enqueueTask(task) {
    const result = queueTail.then(async () => {
      connection ??= await openMigratedConnection(openConnection);
      return task();
    });
    queueTail = result.catch(() => {});
    return result;
  }

  return {
    read: (task) => enqueueTask(() => task(createExecutor(connection))),
    write: (task) => enqueueTask(() => runInTransaction(connection, () => task(createExecutor(connection)))),
  };
}
