function defineDocumentTable(tableName: string): string {
  return `CREATE TABLE ${tableName} (
    owner_id TEXT NOT NULL,
    id TEXT NOT NULL,
    content TEXT NOT NULL,
    is_deleted INTEGER NOT NULL DEFAULT 0,
    revision INTEGER NOT NULL DEFAULT 0,
    is_dirty INTEGER NOT NULL DEFAULT 1,
    pending_request TEXT,
    PRIMARY KEY (owner_id, id)
  )`;
}

export const DOCUMENT_TABLES = [
  defineDocumentTable('presets'),
  defineDocumentTable('setups'),
  `CREATE TABLE sync_cursors (
    owner_id TEXT NOT NULL,
    table_name TEXT NOT NULL,
    revision INTEGER NOT NULL,
    PRIMARY KEY (owner_id, table_name)
  )`,
];
