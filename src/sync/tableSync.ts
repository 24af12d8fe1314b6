import type { Database, Transaction } from '../database/Database';
import { writeRow, type DocumentRow, type DocumentTableName } from './documentRows';
import type { RecordApi } from './recordApi';

/** The part of a `DocumentCollection` that sync needs. */
export interface SyncedTable {
  readonly tableName: DocumentTableName;
  publishRows(rows: readonly DocumentRow[]): void;
}

/** One sync of one table. Every row it touches belongs to `ownerId`, whoever is signed in by then. */
export interface TableSync {
  readonly database: Database;
  readonly table: SyncedTable;
  readonly ownerId: string;
  readonly recordApi: RecordApi;
  /** Waits while Live Mode is open, and rejects once `ownerId` is no longer signed in. */
  waitUntilAllowed(): Promise<void>;
}

/** Writes rows whose content has changed, and shows them after the commit. */
export async function storeRows(
  { table }: TableSync,
  transaction: Transaction,
  rows: readonly DocumentRow[],
): Promise<void> {
  for (const row of rows) {
    await writeRow(transaction, table.tableName, row);
  }
  transaction.afterCommit(() => table.publishRows(rows));
}
