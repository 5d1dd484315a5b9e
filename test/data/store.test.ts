import { readFileSync, writeFileSync } from 'node:fs';

import { findRecord, patchRecord } from '../../src/data/records';
import {
  buildAllRecords,
  buildIndexedIntake,
  buildIndexedIntakes,
  insertAllRecords,
  readAllRecords,
  readRecords,
} from '../support/stored-records';
import { createDatabasePath } from '../support/temporary-database';
import { createTestStorage, type TestStorage } from '../support/test-storage';
import { openTestStore } from '../support/test-store';

const RECORDS = buildAllRecords('Café "crème" ☕ 𝄞 \\ \'; -- \u0000 \ud800');

async function createFilledStorage() {
  const storage = createTestStorage();
  await insertAllRecords(await openTestStore({ storage }), RECORDS);
  return storage;
}

function failStatements(storage: TestStorage, pattern: RegExp) {
  storage.setStatementListener((sql, parameters) => {
    if (pattern.test([sql, ...parameters].join(' '))) throw new Error('SQLITE_IOERR');
  });
}

describe('a later launch', () => {
  test('reads every collection unchanged', async () => {
    const storage = await createFilledStorage();

    expect(await readAllRecords(await openTestStore({ storage }))).toEqual(RECORDS);
  });

  test('runs the pragmas and three reads, and writes nothing', async () => {
    const storage = await createFilledStorage();
    const keywords: unknown[] = [];
    storage.setStatementListener((sql) => keywords.push(sql.trim().split(' ')[0]));

    await openTestStore({ storage });

    expect(keywords).toEqual(['PRAGMA', 'SELECT', 'SELECT', 'SELECT']);
  });
});

describe('a failed open', () => {
  test('can be retried after the file could not be opened', async () => {
    const storage = await createFilledStorage();
    storage.failOpen(true);
    await expect(openTestStore({ storage })).rejects.toThrow('SQLITE_CANTOPEN');

    storage.failOpen(false);

    expect(await readAllRecords(await openTestStore({ storage }))).toEqual(RECORDS);
  });

  test.each([
    /PRAGMA/,
    /CREATE.*_rxdb_internal/,
    /CREATE.*intakes/,
    /INSERT.*storageToken/s,
    /INSERT.*schemaHash/s,
  ])('can be retried after %s failed at the first launch', async (pattern) => {
    const storage = createTestStorage();
    failStatements(storage, pattern);
    await expect(openTestStore({ storage })).rejects.toThrow('SQLITE_IOERR');

    storage.setStatementListener(null);

    const { database } = await openTestStore({ storage });
    expect(await readRecords(database.intakes)).toEqual([]);
  });

  test.each([/PRAGMA/, /_rxdb_internal/])(
    'closes the connection after %s failed',
    async (pattern) => {
      const storage = await createFilledStorage();
      failStatements(storage, pattern);

      await expect(openTestStore({ storage })).rejects.toThrow('SQLITE_IOERR');

      expect(storage.getConnection().open).toBe(false);
    },
  );

  test('leaves a damaged file as it is', async () => {
    const databasePath = createDatabasePath();
    const content = 'not a database '.repeat(100);
    writeFileSync(databasePath, content);

    const opening = openTestStore({ storage: createTestStorage(databasePath) });

    await expect(opening).rejects.toMatchObject({ code: 'SQLITE_NOTADB' });
    expect(readFileSync(databasePath, 'utf8')).toBe(content);
  });
});

describe('a failed write', () => {
  test.each([/INSERT.*"intake-1499"/s, /COMMIT/])(
    'stores no part of a bulk insert when %s fails',
    async (pattern) => {
      const storage = createTestStorage();
      const { intakes } = (await openTestStore({ storage })).database;
      failStatements(storage, pattern);

      await expect(intakes.bulkInsert(buildIndexedIntakes(1500))).rejects.toThrow('SQLITE_IOERR');

      expect(await readRecords(intakes)).toEqual([]);
    },
  );

  test('can be retried', async () => {
    const storage = createTestStorage();
    const store = await openTestStore({ storage });
    const { intakes } = store.database;
    await intakes.insert(buildIndexedIntake(0));
    const renameIntake = () => patchRecord(store, intakes, 'intake-0', { name: 'Doppio' });
    storage.failWrites(true);
    await expect(renameIntake()).rejects.toThrow('SQLITE_FULL');

    storage.failWrites(false);
    await renameIntake();

    expect(await findRecord(intakes, 'intake-0')).toMatchObject({ name: 'Doppio' });
  });

  test('reports a full database, not the rollback that follows', async () => {
    const storage = createTestStorage();
    const { intakes } = (await openTestStore({ storage })).database;
    storage.getConnection().pragma('max_page_count = 1');

    await expect(intakes.bulkInsert(buildIndexedIntakes(500))).rejects.toMatchObject({
      code: 'SQLITE_FULL',
    });
  });
});
