import type { RxCollection, RxDatabaseCreator } from 'rxdb/plugins/core';

type StorageOptions = Pick<RxDatabaseCreator, 'storage' | 'multiInstance' | 'hashFunction'>;

/** The platform's half of the database: SQLite on a phone, IndexedDB in a browser. */
export interface StorageBackend extends StorageOptions {
  /** Deletes every document at once and updates live queries, where deleting each is too slow. */
  clearCollection?(collection: RxCollection): Promise<void>;
  /** Rewrites the files without the bytes of deleted rows. IndexedDB has no such operation. */
  compact?(): Promise<void>;
  /** Closes the connection that all collections share, if there is one. */
  close?(): Promise<void>;
}

/** One SQLite connection. The caller awaits each call before it makes the next. */
export interface SqlDriver {
  /** Runs one or more statements that have no parameters, and discards their rows. */
  executeScript(sql: string): Promise<void>;
  runStatement(sql: string, parameters: string[]): Promise<void>;
  selectRows<Row>(sql: string, parameters: string[]): Promise<Row[]>;
  close(): Promise<void>;
}
