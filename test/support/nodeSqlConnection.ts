import type { SqlConnection } from '../../src/platform/sqlConnection';

// Jest 29 cannot resolve modules that exist only under the `node:` prefix.
const { DatabaseSync } = process.getBuiltinModule('node:sqlite');

export function openNodeSqlConnection(filePath = ':memory:'): SqlConnection {
  const connection = new DatabaseSync(filePath);
  return {
    // node:sqlite rows have a null prototype.
    execute: async (sql, parameters) =>
      connection
        .prepare(sql)
        .all(...parameters)
        .map(row => ({ ...row })),
    close: () => connection.close(),
  };
}
