import type { SqlConnection, SqlValue } from '../platform/sqlConnection';
import { createTaskQueue } from '../utilities/taskQueue';

export interface SqlExecutor {
  execute<Row = never>(sql: string, parameters?: readonly SqlValue[]): Promise<Row[]>;
}

export interface Transaction extends SqlExecutor {
  /** Registers an update of in-memory state. It does not run after a rollback. */
  afterCommit(callback: () => void): void;
}

export interface Database extends SqlExecutor {
  /** `operation` must use the transaction that it is given: a call on the database waits for it. */
  runTransaction<Result>(operation: (transaction: Transaction) => Promise<Result>): Promise<Result>;
  close(): Promise<void>;
}

/** Serialises access to `connection`, so that no statement joins another caller's transaction. */
export function createDatabase(connection: SqlConnection): Database {
  const enqueue = createTaskQueue();

  function execute<Row>(sql: string, parameters: readonly SqlValue[] = []): Promise<Row[]> {
    return connection.execute(sql, parameters) as Promise<Row[]>;
  }

  async function runTransaction<Result>(
    operation: (transaction: Transaction) => Promise<Result>,
  ): Promise<Result> {
    const commitCallbacks: (() => void)[] = [];
    let result: Result;
    await execute('BEGIN IMMEDIATE');
    try {
      result = await operation({
        execute,
        afterCommit: callback => commitCallbacks.push(callback),
      });
      await execute('COMMIT');
    } catch (error) {
      // SQLite rolls back by itself on a full disk, and ROLLBACK then fails.
      await execute('ROLLBACK').catch(() => undefined);
      throw error;
    }
    commitCallbacks.forEach(callback => callback());
    return result;
  }

  return {
    execute: (sql, parameters) => enqueue(() => execute(sql, parameters)),
    runTransaction: operation => enqueue(() => runTransaction(operation)),
    close: () => enqueue(async () => connection.close()),
  };
}
