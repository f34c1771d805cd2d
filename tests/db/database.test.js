import { createDatabase } from '../../src/db/database';
import { openSqlConnection } from '../support/sqlConnection';

const insertPerson = (executor, id) => executor.run('INSERT INTO people (id) VALUES (?)', [id]);
const selectPersonIds = (executor) => executor.getAll('SELECT id FROM people');

async function failAfterInsert(executor) {
  await insertPerson(executor, 'rolled-back');
  throw new Error('task failed');
}

test('keeps the stored rows when the database is opened again', async () => {
  const connection = await openSqlConnection();
  await createDatabase(async () => connection).write((executor) => insertPerson(executor, 'a'));

  expect(await createDatabase(async () => connection).read(selectPersonIds)).toEqual([{ id: 'a' }]);
});

test('rolls back a failed write without affecting a concurrent one', async () => {
  const database = createDatabase(openSqlConnection);

  await Promise.allSettled([
    database.write(failAfterInsert),
    database.write((executor) => insertPerson(executor, 'b')),
  ]);

  expect(await database.read(selectPersonIds)).toEqual([{ id: 'b' }]);
});

test('shows a concurrent read no uncommitted row', async () => {
  const database = createDatabase(openSqlConnection);

  const [, readResult] = await Promise.allSettled([database.write(failAfterInsert), database.read(selectPersonIds)]);

  expect(readResult.value).toEqual([]);
});

test('leaves a database with a newer schema untouched', async () => {
  const connection = await openSqlConnection();
  await connection.execAsync('PRAGMA user_version = 99');

  await expect(createDatabase(async () => connection).read(selectPersonIds)).rejects.toMatchObject({
    code: 'databaseNewer',
  });

  expect(await connection.getAllAsync('SELECT name FROM sqlite_master')).toEqual([]);
});
