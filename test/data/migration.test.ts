import { copyFileSync } from 'node:fs';

import { eraseUserData } from '../../src/data/erase';
import type { Intake } from '../../src/domain/caffeine/schema';
import { createBrowserStorage } from '../support/browser-storage';
import { defineNextVersion, renameIntake } from '../support/next-version';
import {
  buildIndexedIntake,
  buildIndexedIntakes,
  NEWEST_TIME,
  readRecords,
} from '../support/stored-records';
import { createDatabasePath, findFilesContaining } from '../support/temporary-database';
import { createTestStorage, type TestStorage } from '../support/test-storage';
import { openTestStore } from '../support/test-store';

type Storage = Pick<TestStorage, 'openStorage'>;

// Three migration batches.
const INTAKES = buildIndexedIntakes(450);
const MIGRATED_INTAKES = INTAKES.map(renameIntake);

const NEXT_VERSION = defineNextVersion(renameIntake);
const THROWING_VERSION = defineNextVersion((intake) => {
  if (intake.id === 'intake-300') throw new Error('Defective strategy');
  return renameIntake(intake);
});

async function fillStorage<T extends Storage>(storage: T, intakes: Intake[] = INTAKES) {
  const { database } = await openTestStore({ storage });
  await database.intakes.bulkInsert(intakes);
  return storage;
}

async function openAndReadIntakes(storage: Storage, definitions = NEXT_VERSION) {
  const { database } = await openTestStore({ storage, definitions });
  return readRecords(database.intakes);
}

async function failMigration(storage: Storage) {
  await expect(openAndReadIntakes(storage, THROWING_VERSION)).rejects.toThrow(
    'Migration of "intakes"',
  );
}

test('a new version migrates every record', async () => {
  const storage = await fillStorage(createTestStorage());

  expect(await openAndReadIntakes(storage)).toEqual(MIGRATED_INTAKES);
});

test('a record saved after the migration is not migrated at the next launch', async () => {
  const storage = await fillStorage(createTestStorage(), [buildIndexedIntake(1)]);
  const { database } = await openTestStore({ storage, definitions: NEXT_VERSION });

  await database.intakes.insert(buildIndexedIntake(0));

  expect(await openAndReadIntakes(storage)).toEqual([
    buildIndexedIntake(0),
    renameIntake(buildIndexedIntake(1)),
  ]);
});

test('a strategy that changes the time field changes the order', async () => {
  const storage = await fillStorage(createTestStorage(), buildIndexedIntakes(2));
  const invertTime = (intake: Intake) => ({ ...intake, takenAt: NEWEST_TIME - intake.takenAt });

  const intakes = await openAndReadIntakes(storage, defineNextVersion(invertTime));

  expect(intakes.map((intake) => intake.id)).toEqual(['intake-1', 'intake-0']);
});

test.each([
  ['SQLite', createTestStorage],
  ['IndexedDB', createBrowserStorage],
])('a strategy that throws loses nothing on %s', async (_, createStorage) => {
  const storage = await fillStorage(createStorage());

  await failMigration(storage);
  await failMigration(storage);

  expect(await openAndReadIntakes(storage)).toEqual(MIGRATED_INTAKES);
});

test('a later version completes a migration that never finished', async () => {
  const storage = await fillStorage(createTestStorage());
  await failMigration(storage);

  const intakes = await openAndReadIntakes(storage, defineNextVersion(renameIntake, NEXT_VERSION));

  expect(intakes).toEqual(MIGRATED_INTAKES.map(renameIntake));
});

test('a failed write to the new table loses nothing', async () => {
  const storage = await fillStorage(createTestStorage());
  storage.setStatementListener((sql, [documents]) => {
    const isMigratedBatch = sql.startsWith('INSERT') && documents?.includes('migrated');
    if (isMigratedBatch && documents?.includes('"intake-300"')) throw new Error('SQLITE_IOERR');
  });
  await expect(openAndReadIntakes(storage)).rejects.toThrow('Migration of "intakes"');

  storage.setStatementListener(null);

  expect(await openAndReadIntakes(storage)).toEqual(MIGRATED_INTAKES);
});

test('a kill before any write of the migration loses nothing', async () => {
  const databasePath = createDatabasePath();
  const storage = await fillStorage(createTestStorage(databasePath));
  // A copy of the open file and its WAL is what a kill at that moment leaves on disk.
  const snapshotPaths: string[] = [];
  storage.setStatementListener((sql) => {
    if (sql !== 'COMMIT' && !sql.startsWith('DROP')) return;
    const snapshotPath = createDatabasePath();
    copyFileSync(databasePath, snapshotPath);
    copyFileSync(`${databasePath}-wal`, `${snapshotPath}-wal`);
    snapshotPaths.push(snapshotPath);
  });
  await openAndReadIntakes(storage);

  expect(snapshotPaths.length).toBeGreaterThan(10);
  for (const snapshotPath of snapshotPaths) {
    expect(await openAndReadIntakes(createTestStorage(snapshotPath))).toEqual(MIGRATED_INTAKES);
  }
});

test('a failed migration leaves no copy of a record that survives erasing', async () => {
  const databasePath = createDatabasePath();
  const storage = await fillStorage(createTestStorage(databasePath));
  await failMigration(storage);

  await eraseUserData(await openTestStore({ storage, definitions: NEXT_VERSION }));

  expect(findFilesContaining(databasePath, buildIndexedIntake(0).name)).toEqual([]);
});
