import type { SqlConnection } from '../platform/sqlConnection';
import { createDatabase, type Database } from './Database';
import { MIGRATIONS, type Migration } from './migrations';

/** Applies each pending migration in its own transaction, and returns the database. */
export async function openDatabase(
  connection: SqlConnection,
  migrations: readonly Migration[] = MIGRATIONS,
): Promise<Database> {
  const database = createDatabase(connection);
  await database.execute('PRAGMA foreign_keys = ON');
  const [{ user_version: storedVersion }] = await database.execute<{ user_version: number }>(
    'PRAGMA user_version',
  );
  if (storedVersion > migrations.length) {
    throw new Error(`user_version must be at most ${migrations.length}, got ${storedVersion}`);
  }
  for (let version = storedVersion + 1; version <= migrations.length; version++) {
    await database.runTransaction(async transaction => {
      for (const statement of migrations[version - 1]) {
        await transaction.execute(statement);
      }
      await transaction.execute(`PRAGMA user_version = ${version}`);
    });
  }
  return database;
}
