import { AppError } from '../domain/errors';
import { LEDGER_SCHEMA } from './schema/ledger';
import { REMINDER_SCHEMA } from './schema/reminders';
import { SYNC_SCHEMA } from './schema/sync';

// The script at index n upgrades user_version n to n + 1. A released script never changes.
const MIGRATIONS = [[LEDGER_SCHEMA, REMINDER_SCHEMA, SYNC_SCHEMA].join('\n')];

/** Throws before any write when a later version of the app created the database. Returns the stored version. */
export async function getSupportedSchemaVersion(connection) {
  const { user_version: schemaVersion } = await connection.getFirstAsync('PRAGMA user_version', []);
  if (schemaVersion > MIGRATIONS.length) {
    throw new AppError(`user_version ${schemaVersion} exceeds the supported version ${MIGRATIONS.length}`, {
      code: 'databaseNewer',
    });
  }
  return schemaVersion;
}

/** Runs the migrations after `schemaVersion`. The caller provides the transaction. */
export async function applyMigrations(connection, schemaVersion) {
  for (let version = schemaVersion; version < MIGRATIONS.length; version += 1) {
    await connection.execAsync(`${MIGRATIONS[version]}; PRAGMA user_version = ${version + 1}`);
  }
}
