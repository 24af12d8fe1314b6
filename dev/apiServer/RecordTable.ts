import type { RecordPage, RecordWrite, SyncRecord } from '../../src/sync/recordApi';

const PAGE_SIZE = 200;

/** One account's presets or setups, on the server's revision protocol. */
export class RecordTable {
  private readonly records = new Map<string, SyncRecord>();
  private revision = 0;

  /** Returns the stored record, which is an earlier write's if `isConflict`. */
  writeRecord(id: string, write: RecordWrite): { isConflict: boolean; record: SyncRecord } {
    const content = write.deleted ? null : write.content;
    const current = this.records.get(id);
    if (current && JSON.stringify(current.content) === JSON.stringify(content)) {
      return { isConflict: false, record: current };
    }
    if (current && current.revision !== write.baseRevision) {
      return { isConflict: true, record: current };
    }
    const record = { id, revision: ++this.revision, deleted: write.deleted, content } as SyncRecord;
    // A Map keeps insertion order, so reinserting keeps it sorted by revision.
    this.records.delete(id);
    this.records.set(id, record);
    return { isConflict: false, record };
  }

  readPage(since: number): RecordPage {
    const newerRecords = [...this.records.values()].filter(record => record.revision > since);
    const records = newerRecords.slice(0, PAGE_SIZE);
    return {
      records,
      nextCursor: records.at(-1)?.revision ?? since,
      hasMore: newerRecords.length > PAGE_SIZE,
    } as RecordPage;
  }
}
