import { openNodeSqlConnection } from '../../../test/support/nodeSqlConnection';
import { openDatabase } from '../openDatabase';

const FIRST_MIGRATION = ['CREATE TABLE notes (name TEXT)', "INSERT INTO notes VALUES ('A')"];
const SECOND_MIGRATION = ['ALTER TABLE notes ADD COLUMN octave INTEGER DEFAULT 4'];

test('applies only the pending migrations, and keeps the rows', async () => {
  const connection = openNodeSqlConnection();
  await openDatabase(connection, [FIRST_MIGRATION]);
  const database = await openDatabase(connection, [FIRST_MIGRATION, SECOND_MIGRATION]);
  expect(await database.execute('SELECT * FROM notes')).toEqual([{ name: 'A', octave: 4 }]);
});

test('a failed migration changes nothing', async () => {
  const connection = openNodeSqlConnection();
  await expect(
    openDatabase(connection, [FIRST_MIGRATION, ['DELETE FROM notes', 'INVALID']]),
  ).rejects.toThrow();
  const database = await openDatabase(connection, [FIRST_MIGRATION]);
  expect(await database.execute('SELECT * FROM notes')).toEqual([{ name: 'A' }]);
});

test('refuses a database written by a newer version', async () => {
  const connection = openNodeSqlConnection();
  await openDatabase(connection, [FIRST_MIGRATION, SECOND_MIGRATION]);
  await expect(openDatabase(connection, [FIRST_MIGRATION])).rejects.toThrow(
    'user_version must be at most 1, got 2',
  );
});

test("a statement is not rolled back with another caller's transaction", async () => {
  const database = await openDatabase(openNodeSqlConnection(), [FIRST_MIGRATION]);
  await Promise.allSettled([
    database.runTransaction(transaction => transaction.execute('INVALID')),
    database.execute("INSERT INTO notes VALUES ('B')"),
  ]);
  expect(await database.execute('SELECT * FROM notes')).toHaveLength(2);
});
