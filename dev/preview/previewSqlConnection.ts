import initializeSqlJs from 'sql.js';
import sqliteUrl from 'sql.js/dist/sql-wasm.wasm?url';
import type { SqlConnection, SqlValue } from '../../src/platform/sqlConnection';

const CACHE_NAME = 'versine-database';
const CACHE_KEY = '/versine.sqlite';

/** SQLite in WebAssembly. Each committed write is copied to Cache Storage, so it survives a reload. */
export async function openPreviewSqlConnection(): Promise<SqlConnection> {
  const sqlite = await initializeSqlJs({ locateFile: () => sqliteUrl });
  const cache = await caches.open(CACHE_NAME);
  const storedFile = await (await cache.match(CACHE_KEY))?.arrayBuffer();
  const connection = new sqlite.Database(storedFile && new Uint8Array(storedFile));
  let isInTransaction = false;

  function readRows(sql: string, parameters: readonly SqlValue[]): unknown[] {
    const statement = connection.prepare(sql, [...parameters]);
    try {
      const rows = [];
      while (statement.step()) {
        rows.push(statement.getAsObject());
      }
      return rows;
    } finally {
      statement.free();
    }
  }

  async function storeFile(): Promise<void> {
    const file = connection.export() as Uint8Array<ArrayBuffer>;
    // `export` reopens the connection, which resets its pragmas.
    connection.run('PRAGMA foreign_keys = ON');
    await cache.put(CACHE_KEY, new Response(file));
  }

  return {
    async execute(sql, parameters) {
      const rows = readRows(sql, parameters);
      const [keyword] = sql.trim().split(/\s/, 1);
      if (['BEGIN', 'COMMIT', 'ROLLBACK'].includes(keyword)) {
        isInTransaction = keyword === 'BEGIN';
      }
      if (!isInTransaction && keyword !== 'SELECT' && keyword !== 'PRAGMA') {
        await storeFile();
      }
      return rows;
    },
    close: () => connection.close(),
  };
}
