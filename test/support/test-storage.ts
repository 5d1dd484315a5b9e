import Database from 'better-sqlite3';

import { computeNodeSha256, createNodeDriver } from './node-sqlite';
import { openSqliteBackend } from '../../src/data/sqlite/backend';
import type { SqlDriver, StorageBackend } from '../../src/domain/storage';

type StatementListener = (sql: string, parameters: string[]) => void;

export interface TestStorage {
  openStorage(): Promise<StorageBackend>;
  /** While set, every write rejects. Reads still work. */
  failWrites(shouldFail: boolean): void;
  /** While set, `openStorage` rejects. */
  failOpen(shouldFail: boolean): void;
  /** Calls `listener` before each statement. If it throws, the statement fails. */
  setStatementListener(listener: StatementListener | null): void;
  /** The most recently opened connection. */
  getConnection(): Database.Database;
}

/**
 * The phone's storage on real SQLite, in `filePath` or else in memory. In both cases the data
 * survives closing and reopening.
 */
export function createTestStorage(filePath?: string): TestStorage {
  let shouldFailWrites = false;
  let shouldFailOpen = false;
  let statementListener: StatementListener | null = null;
  let connection: Database.Database | undefined;
  let memorySnapshot: Buffer | undefined;

  function createDriver(database: Database.Database): SqlDriver {
    const driver = createNodeDriver(database);
    return {
      async executeScript(sql) {
        statementListener?.(sql, []);
        await driver.executeScript(sql);
      },
      async runStatement(sql, parameters) {
        statementListener?.(sql, parameters);
        if (shouldFailWrites) throw new Error('SQLITE_FULL: database or disk is full');
        await driver.runStatement(sql, parameters);
      },
      async selectRows(sql, parameters) {
        statementListener?.(sql, parameters);
        return driver.selectRows(sql, parameters);
      },
      async close() {
        if (!filePath) memorySnapshot = database.serialize();
        await driver.close();
      },
    };
  }

  return {
    async openStorage() {
      if (shouldFailOpen) throw new Error('SQLITE_CANTOPEN: unable to open database file');
      connection = new Database(filePath ?? memorySnapshot ?? ':memory:');
      return openSqliteBackend(createDriver(connection), computeNodeSha256);
    },
    failWrites(shouldFail) {
      shouldFailWrites = shouldFail;
    },
    failOpen(shouldFail) {
      shouldFailOpen = shouldFail;
    },
    setStatementListener(listener) {
      statementListener = listener;
    },
    getConnection() {
      if (!connection) throw new Error('getConnection was called before openStorage');
      return connection;
    },
  };
}
