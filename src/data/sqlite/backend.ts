import {
  ensureRxStorageInstanceParamsAreCorrect,
  RXDB_VERSION,
  type HashFunction,
  type RxStorage,
} from 'rxdb/plugins/core';

import { openConnection, runTransaction, type Connection } from './connection';
import { SqliteStorageInstance } from './storage-instance';
import { buildCreateTableSql, describeTable, type Table } from './table';
import type { SqlDriver, StorageBackend } from '../../domain/storage';

function ensureTable(connection: Connection, table: Table): Promise<void> {
  return connection.enqueueTask(async (driver) => {
    if (connection.tableNames.has(table.name)) return;
    await runTransaction(driver, () => driver.executeScript(buildCreateTableSql(table)));
    connection.tableNames.add(table.name);
  });
}

function createRxStorage(connection: Connection): RxStorage<object, object> {
  return {
    name: 'coffee-sqlite',
    rxdbVersion: RXDB_VERSION,
    async createStorageInstance(parameters) {
      ensureRxStorageInstanceParamsAreCorrect(parameters);
      const table = describeTable(parameters);
      await ensureTable(connection, table);
      return new SqliteStorageInstance(connection, table, parameters);
    },
  };
}

/** An RxDB storage on SQLite. RxDB's own free one is a trial that stops at 500 documents. */
export async function openSqliteBackend(
  driver: SqlDriver,
  hashFunction: HashFunction,
): Promise<StorageBackend> {
  const connection = await openConnection(driver);
  return {
    storage: createRxStorage(connection),
    multiInstance: false,
    hashFunction,
    // The WAL holds earlier versions of pages until it is truncated.
    compact: () =>
      connection.enqueueTask(() =>
        driver.executeScript('VACUUM; PRAGMA wal_checkpoint(TRUNCATE);'),
      ),
    close: connection.close,
  };
}
