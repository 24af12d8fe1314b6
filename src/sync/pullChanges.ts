import { yieldToEventLoop } from '../utilities/yieldToEventLoop';
import { convertRecordToRow } from './conflictResolution';
import { readRow, type DocumentRow } from './documentRows';
import type { RecordPage, SyncRecord } from './recordApi';
import { storeRows, type TableSync } from './tableSync';

/** Validating a whole page at once would delay incoming notes. */
const STORE_BATCH_SIZE = 25;

async function readCursor({ database, table, ownerId }: TableSync): Promise<number> {
  const rows = await database.execute<{ revision: number }>(
    'SELECT revision FROM sync_cursors WHERE owner_id = ? AND table_name = ?',
    [ownerId, table.tableName],
  );
  return rows[0]?.revision ?? 0;
}

/** `records` are in revision order. The cursor moves in the same transaction as the rows. */
function storeRecords(sync: TableSync, records: readonly SyncRecord[]): Promise<void> {
  const { database, table, ownerId } = sync;
  return database.runTransaction(async transaction => {
    const changedRows: DocumentRow[] = [];
    for (const record of records) {
      const row = await readRow(transaction, table.tableName, ownerId, record.id);
      // A dirty row meets this record again as the 409 response to its upload.
      if (!row || (!row.is_dirty && row.revision < record.revision)) {
        changedRows.push(convertRecordToRow(ownerId, record));
      }
    }
    await storeRows(sync, transaction, changedRows);
    await transaction.execute('INSERT OR REPLACE INTO sync_cursors VALUES (?, ?, ?)', [
      ownerId,
      table.tableName,
      records[records.length - 1].revision,
    ]);
  });
}

/** Downloads every record after the stored cursor. */
export async function pullChanges(sync: TableSync): Promise<void> {
  let page: RecordPage;
  do {
    await sync.waitUntilAllowed();
    page = await sync.recordApi.getRecordsSince(await readCursor(sync));
    for (let startIndex = 0; startIndex < page.records.length; startIndex += STORE_BATCH_SIZE) {
      await yieldToEventLoop();
      await sync.waitUntilAllowed();
      await storeRecords(sync, page.records.slice(startIndex, startIndex + STORE_BATCH_SIZE));
    }
  } while (page.hasMore);
}
