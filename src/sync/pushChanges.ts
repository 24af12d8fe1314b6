import { ApiError } from '../api/ApiError';
import type { Transaction } from '../database/Database';
import { resolveConflict } from './conflictResolution';
import { readRow, writeRow, type DocumentRow } from './documentRows';
import type { SyncRecord } from './recordApi';
import { storeRows, type TableSync } from './tableSync';

/** These statuses concern one record, so the others are still sent. */
const RECORD_REJECTION_STATUSES = [400, 403, 409, 413, 422];
const INTERNAL_SERVER_ERROR = 500;

export interface RejectedRecord {
  /** Null for a deletion. */
  readonly name: string | null;
  readonly errorCode: string | null;
}

function serializeRequest(row: DocumentRow): string {
  const deleted = row.is_deleted === 1;
  return JSON.stringify({
    baseRevision: row.revision,
    deleted,
    content: deleted ? null : JSON.parse(row.content),
  });
}

/** Runs `operation` on the row as it is now: the user can edit it while a request is in flight. */
function runWithRow<Result>(
  { database, table, ownerId }: TableSync,
  id: string,
  operation: (row: DocumentRow, transaction: Transaction) => Promise<Result>,
): Promise<Result | undefined> {
  return database.runTransaction(async transaction => {
    const row = await readRow(transaction, table.tableName, ownerId, id);
    return row && operation(row, transaction);
  });
}

/** The request is stored first, and resent unchanged until answered, so a lost response causes no conflict. */
function prepareRequest(sync: TableSync, id: string): Promise<string | undefined> {
  return runWithRow(sync, id, async (row, transaction) => {
    const request = row.pending_request ?? serializeRequest(row);
    await writeRow(transaction, sync.table.tableName, { ...row, pending_request: request });
    return request;
  });
}

function applyAcceptance(sync: TableSync, request: string, record: SyncRecord): Promise<void> {
  return runWithRow(sync, record.id, (row, transaction) =>
    writeRow(transaction, sync.table.tableName, {
      ...row,
      revision: record.revision,
      is_dirty: Number(serializeRequest(row) !== request),
      pending_request: null,
    }),
  );
}

function applyConflict(sync: TableSync, record: SyncRecord): Promise<void> {
  return runWithRow(sync, record.id, (row, transaction) =>
    storeRows(sync, transaction, resolveConflict(row, record)),
  );
}

/** Returns true if the row has changed since `request`, and so deserves another attempt. */
function applyRejection(
  sync: TableSync,
  id: string,
  request: string,
): Promise<boolean | undefined> {
  return runWithRow(sync, id, async (row, transaction) => {
    await writeRow(transaction, sync.table.tableName, { ...row, pending_request: null });
    return serializeRequest(row) !== request;
  });
}

async function pushRow(sync: TableSync, id: string): Promise<RejectedRecord | null> {
  const request = await prepareRequest(sync, id);
  if (request === undefined) {
    return null;
  }
  const write = JSON.parse(request);
  try {
    await applyAcceptance(sync, request, await sync.recordApi.putRecord(id, write));
    return null;
  } catch (error) {
    if (!(error instanceof ApiError) || error.status === null) {
      throw error;
    }
    if (error.currentRecord) {
      await sync.waitUntilAllowed();
      await applyConflict(sync, error.currentRecord as SyncRecord);
      return null;
    }
    const rejectedRecord = { name: write.content?.name ?? null, errorCode: error.code };
    if (RECORD_REJECTION_STATUSES.includes(error.status)) {
      return (await applyRejection(sync, id, request)) ? null : rejectedRecord;
    }
    // The write may have been committed, so its request stays pending.
    if (error.status === INTERNAL_SERVER_ERROR) {
      return rejectedRecord;
    }
    throw error;
  }
}

/** Uploads until no dirty row is left but those that the server rejects, and returns those. */
export async function pushChanges(sync: TableSync): Promise<RejectedRecord[]> {
  const rejectedRecords = new Map<string, RejectedRecord>();
  for (;;) {
    // Deletions go first, because they free capacity in an account at its limit.
    const dirtyRows = await sync.database.execute<{ id: string }>(
      `SELECT id FROM ${sync.table.tableName} WHERE owner_id = ? AND is_dirty = 1 ORDER BY is_deleted DESC`,
      [sync.ownerId],
    );
    const ids = dirtyRows.map(row => row.id).filter(id => !rejectedRecords.has(id));
    if (ids.length === 0) {
      return [...rejectedRecords.values()];
    }
    for (const id of ids) {
      await sync.waitUntilAllowed();
      const rejectedRecord = await pushRow(sync, id);
      if (rejectedRecord) {
        rejectedRecords.set(id, rejectedRecord);
      }
    }
  }
}
