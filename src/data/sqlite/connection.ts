import type { SqlDriver } from '../../domain/storage';

/** `synchronous = FULL` syncs every commit to disk. `secure_delete` zeroes freed pages. */
export const CONNECTION_PRAGMAS = `
  PRAGMA journal_mode = WAL;
  PRAGMA synchronous = FULL;
  PRAGMA secure_delete = ON;`;

/** The one connection that all collections share. */
export interface Connection {
  /** The tables in the file. Knowing them saves a normal launch one statement per collection. */
  tableNames: Set<string>;
  /** Runs `task` after all earlier tasks, so no statement joins another task's transaction. */
  enqueueTask<Result>(task: (driver: SqlDriver) => Promise<Result>): Promise<Result>;
  close(): Promise<void>;
}

async function initializeConnection(driver: SqlDriver): Promise<Set<string>> {
  await driver.executeScript(CONNECTION_PRAGMAS);
  const tables = await driver.selectRows<{ name: string }>(
    "SELECT name FROM sqlite_schema WHERE type = 'table'",
    [],
  );
  return new Set(tables.map((table) => table.name));
}

/** Takes ownership of `driver`, and closes it if the file cannot be read. */
export async function openConnection(driver: SqlDriver): Promise<Connection> {
  const tableNames = await initializeConnection(driver).catch(async (error: unknown) => {
    await driver.close();
    throw error;
  });
  let lastTask: Promise<unknown> = Promise.resolve();
  let closeTask: Promise<void> | undefined;

  const enqueueTask: Connection['enqueueTask'] = (task) => {
    const result = lastTask.then(() => task(driver));
    // The caller receives the rejection through `result`; later tasks still run.
    lastTask = result.catch(() => {});
    return result;
  };

  return {
    tableNames,
    enqueueTask,
    close: () => (closeTask ??= enqueueTask(() => driver.close())),
  };
}

export async function runTransaction(driver: SqlDriver, task: () => Promise<void>): Promise<void> {
  await driver.executeScript('BEGIN IMMEDIATE');
  try {
    await task();
    await driver.executeScript('COMMIT');
  } catch (error) {
    // After some errors, such as SQLITE_FULL, SQLite has already rolled back and ROLLBACK fails.
    await driver.executeScript('ROLLBACK').catch(() => {});
    throw error;
  }
}
