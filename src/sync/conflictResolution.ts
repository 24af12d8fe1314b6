import { v4 as createUuid } from 'uuid';
import { appendNameSuffix } from '../utilities/documentName';
import { createNewRow, type DocumentRow } from './documentRows';
import type { SyncRecord } from './recordApi';

export const CONFLICT_NAME_SUFFIX = ' (other edit)';

export function convertRecordToRow(ownerId: string, record: SyncRecord): DocumentRow {
  return {
    owner_id: ownerId,
    id: record.id,
    content: JSON.stringify(record.content),
    is_deleted: Number(record.deleted),
    revision: record.revision,
    is_dirty: 0,
    pending_request: null,
  };
}

function serializeEdit(content: object | null): string {
  return JSON.stringify({ ...content, updatedAt: null });
}

/** Returns the rows to store when the server holds a newer record than the one `row` is based on. */
export function resolveConflict(row: DocumentRow, serverRecord: SyncRecord): DocumentRow[] {
  const serverRow = convertRecordToRow(row.owner_id, serverRecord);
  // An edit beats a deletion, on either side.
  if (row.is_deleted) {
    return [serverRow];
  }
  if (serverRecord.deleted) {
    return [{ ...row, revision: serverRecord.revision, pending_request: null }];
  }
  const content = JSON.parse(row.content);
  // Two phones that delete one preset empty the same slots, at different times.
  if (serializeEdit(content) === serializeEdit(serverRecord.content)) {
    return [serverRow];
  }
  const copyContent = { ...content, name: appendNameSuffix(content.name, CONFLICT_NAME_SUFFIX) };
  return [serverRow, createNewRow(row.owner_id, createUuid(), JSON.stringify(copyContent))];
}
