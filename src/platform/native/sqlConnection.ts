import { open } from '@op-engineering/op-sqlite';
import type { SqlConnection } from '../sqlConnection';

export async function openNativeSqlConnection(): Promise<SqlConnection> {
  const connection = open({ name: 'versine.sqlite' });
  return {
    // `execute` runs on a worker thread; `executeSync` would block incoming notes.
    execute: async (sql, parameters) => (await connection.execute(sql, [...parameters])).rows,
    close: () => connection.close(),
  };
}
