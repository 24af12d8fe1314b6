export type SqlValue = string | number | null;

export interface SqlConnection {
  /** Runs one statement and returns its rows. */
  execute(sql: string, parameters: readonly SqlValue[]): Promise<unknown[]>;
  close(): void;
}
