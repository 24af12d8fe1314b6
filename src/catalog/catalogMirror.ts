import type { Database } from '../database/Database';
import { parseJson } from '../utilities/parseJson';

export type MirrorTableName = 'sound_packs' | 'catalog_sounds';

/** Returns the records in the order in which the server first sent them. */
export async function readMirrorRecords(
  database: Database,
  tableName: MirrorTableName,
): Promise<unknown[]> {
  const rows = await database.execute<{ content: string }>(
    `SELECT content FROM ${tableName} ORDER BY rowid`,
  );
  return rows.map(row => parseJson(row.content));
}

export async function writeMirrorRecords(
  database: Database,
  tableName: MirrorTableName,
  records: readonly { readonly id: string }[],
): Promise<void> {
  await database.execute(
    `INSERT INTO ${tableName} (id, content) VALUES ${records.map(() => '(?, ?)').join(', ')}
     ON CONFLICT (id) DO UPDATE SET content = excluded.content`,
    records.flatMap(record => [record.id, JSON.stringify(record)]),
  );
}

export async function readMirrorVersion(database: Database): Promise<number> {
  const [row] = await database.execute<{ version: number }>('SELECT version FROM catalog_cursor');
  return row.version;
}

export async function writeMirrorVersion(database: Database, version: number): Promise<void> {
  await database.execute('UPDATE catalog_cursor SET version = ?', [version]);
}
