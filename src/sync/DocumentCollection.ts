import type { z } from 'zod';
import { createStore, type StoreApi } from 'zustand/vanilla';
import { subscribeToOwnerChange, type Session } from '../account/session';
import type { Database, Transaction } from '../database/Database';
import { createListenerSet } from '../utilities/listenerSet';
import { parseJson } from '../utilities/parseJson';
import { yieldToEventLoop } from '../utilities/yieldToEventLoop';
import {
  createNewRow,
  readRow,
  writeRow,
  type DocumentRow,
  type DocumentTableName,
} from './documentRows';

const LOAD_PAGE_SIZE = 50;

export interface SyncedDocument {
  readonly id: string;
  readonly name: string;
  readonly updatedAt: string;
}

export interface CollectionState<Document> {
  /** The current owner's documents by id, without deleted ones. */
  readonly documents: ReadonlyMap<string, Document>;
  readonly status: 'loading' | 'ready' | 'failed';
}

export interface CollectionOptions<Document> {
  readonly database: Database;
  readonly session: Session;
  readonly tableName: DocumentTableName;
  /** Validates a whole document, including its id. */
  readonly schema: z.ZodType<Document>;
}

/**
 * The presets or setups of the current owner. A write validates the document, sets `updatedAt`,
 * marks the row for upload, and reaches the store after its commit. Pass `transaction` to combine writes.
 */
export class DocumentCollection<Document extends SyncedDocument> {
  readonly store: StoreApi<CollectionState<Document>> = createStore<CollectionState<Document>>(
    () => ({
      documents: new Map(),
      status: 'loading',
    }),
  );
  readonly localChanges = createListenerSet();
  readonly dispose: () => void;
  private loadGeneration = 0;
  private loadingDocuments: Map<string, Document> | null = null;

  constructor(private readonly options: CollectionOptions<Document>) {
    const unsubscribe = subscribeToOwnerChange(options.session, () => this.load());
    this.dispose = () => {
      this.loadGeneration++;
      unsubscribe();
    };
  }

  get tableName(): DocumentTableName {
    return this.options.tableName;
  }

  /** Reads the rows in pages, so that a large library never delays a note. */
  async load(): Promise<void> {
    const generation = ++this.loadGeneration;
    const documents = new Map<string, Document>();
    // Writes during the load are applied to this same map by `publishRows`.
    this.loadingDocuments = documents;
    this.store.setState({ documents: new Map(), status: 'loading' });
    try {
      let rows = await this.readPage('');
      while (generation === this.loadGeneration) {
        this.applyRows(documents, rows);
        if (rows.length < LOAD_PAGE_SIZE) {
          this.loadingDocuments = null;
          this.store.setState({ documents, status: 'ready' });
          return;
        }
        await yieldToEventLoop();
        rows = await this.readPage(rows[rows.length - 1].id);
      }
    } catch {
      if (generation === this.loadGeneration) {
        this.store.setState({ status: 'failed' });
      }
    }
  }

  /** Creates the document, or replaces it whatever its stored content. */
  save(document: Omit<Document, 'updatedAt'>, transaction?: Transaction): Promise<Document> {
    return this.runWrite(transaction, document.id, (row, activeTransaction) =>
      this.writeDocument(activeTransaction, row, document),
    );
  }

  /** Applies `change` to the stored document atomically. Resolves with null if it no longer exists. */
  update(
    id: string,
    change: (document: Document) => Document,
    transaction?: Transaction,
  ): Promise<Document | null> {
    return this.runWrite(transaction, id, async (row, activeTransaction) => {
      const document = row && this.parseRow(row);
      return document ? this.writeDocument(activeTransaction, row, change(document)) : null;
    });
  }

  /** Leaves a tombstone, which sync sends to the owner's other phones. */
  remove(id: string, transaction?: Transaction): Promise<void> {
    return this.runWrite(transaction, id, async (row, activeTransaction) => {
      if (row) {
        await this.writeLocalRow(activeTransaction, { ...row, is_deleted: 1 });
      }
    });
  }

  /** Shows committed rows in the store. Rows of another owner are ignored. */
  publishRows(rows: readonly DocumentRow[]): void {
    if (this.loadingDocuments) {
      this.applyRows(this.loadingDocuments, rows);
    } else if (rows.length > 0) {
      const documents = new Map(this.store.getState().documents);
      this.applyRows(documents, rows);
      this.store.setState({ documents });
    }
  }

  private get ownerId(): string {
    return this.options.session.store.getState().ownerId;
  }

  private readPage(afterId: string): Promise<DocumentRow[]> {
    return this.options.database.execute<DocumentRow>(
      `SELECT * FROM ${this.tableName} WHERE owner_id = ? AND id > ? AND is_deleted = 0 ORDER BY id LIMIT ?`,
      [this.ownerId, afterId, LOAD_PAGE_SIZE],
    );
  }

  /** A row that this version cannot parse stays in the database, and is not listed. */
  private parseRow(row: DocumentRow): Document | undefined {
    if (row.is_deleted) {
      return undefined;
    }
    return this.options.schema.safeParse({ ...(parseJson(row.content) as object), id: row.id })
      .data;
  }

  private applyRows(documents: Map<string, Document>, rows: readonly DocumentRow[]): void {
    const { ownerId } = this;
    for (const row of rows.filter(candidate => candidate.owner_id === ownerId)) {
      const document = this.parseRow(row);
      if (document) {
        documents.set(row.id, document);
      } else {
        documents.delete(row.id);
      }
    }
  }

  private runWrite<Result>(
    transaction: Transaction | undefined,
    id: string,
    write: (row: DocumentRow | undefined, transaction: Transaction) => Promise<Result>,
  ): Promise<Result> {
    const operation = async (activeTransaction: Transaction): Promise<Result> =>
      write(await readRow(activeTransaction, this.tableName, this.ownerId, id), activeTransaction);
    return transaction ? operation(transaction) : this.options.database.runTransaction(operation);
  }

  private async writeDocument(
    transaction: Transaction,
    row: DocumentRow | undefined,
    input: Omit<Document, 'updatedAt'>,
  ): Promise<Document> {
    const document = this.options.schema.parse({ ...input, updatedAt: new Date().toISOString() });
    const { id, ...fields } = document;
    const content = JSON.stringify(fields);
    await this.writeLocalRow(
      transaction,
      row ? { ...row, content, is_deleted: 0 } : createNewRow(this.ownerId, id, content),
    );
    return document;
  }

  private async writeLocalRow(transaction: Transaction, row: DocumentRow): Promise<void> {
    await writeRow(transaction, this.tableName, { ...row, is_dirty: 1 });
    transaction.afterCommit(() => {
      this.publishRows([row]);
      this.localChanges.emit();
    });
  }
}
