import type { SqlExecutor } from '../database/Database';

export const DOCUMENT_TABLE_NAMES = ['presets', 'setups'] as const;
export type DocumentTableName = (typeof DOCUMENT_TABLE_NAMES)[number];

export interface DocumentRow {
  readonly owner_id: string;
  readonly id: string;
  /** JSON: the document without its id. */
  readonly content: string;
  readonly is_deleted: number;
  /** The server revision on which `content` is based; 0 before the first upload. */
  readonly revision: number;
  readonly is_dirty: number;
  /** JSON: the upload that has been sent but not answered. */
  readonly pending_request: string | null;
}

export function createNewRow(ownerId: string, id: string, content: string): DocumentRow {
  return {
    owner_id: ownerId,
    id,
    content,
    is_deleted: 0,
    revision: 0,
    is_dirty: 1,
    pending_request: null,
  };
}

export async function readRow(
  executor: SqlExecutor,
  tableName: DocumentTableName,
  ownerId: string,
  id: string,
): Promise<DocumentRow | undefined> {
  const rows = await executor.execute<DocumentRow>(
    `SELECT * FROM ${tableName} WHERE owner_id = ? AND id = ?`,
    [ownerId, id],
  );
  return rows[0];
}

export async function writeRow(
  executor: SqlExecutor,
  tableName: DocumentTableName,
  row: DocumentRow,
): Promise<void> {
  await executor.execute(
    `INSERT OR REPLACE INTO ${tableName}
     (owner_id, id, content, is_deleted, revision, is_dirty, pending_request) VALUES (?, ?, ?, ?, ?, ?, ?)`,
    [
      row.owner_id,
      row.id,
      row.content,
      row.is_deleted,
      row.revision,
      row.is_dirty,
      row.pending_request,
    ],
  );
}
