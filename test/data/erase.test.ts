import { filter, firstValueFrom } from 'rxjs';

import { eraseUserData } from '../../src/data/erase';
import { findRecord, observeNewest, patchRecord, removeRecord } from '../../src/data/records';
import { observeSettings, updateSettings } from '../../src/data/settings';
import type { Services } from '../../src/domain/services';
import { DEFAULT_SETTINGS } from '../../src/domain/settings/defaults';
import { createBrowserStorage } from '../support/browser-storage';
import {
  buildAllRecords,
  buildIndexedIntake,
  buildIndexedIntakes,
  insertAllRecords,
  readAllRecords,
} from '../support/stored-records';
import { createDatabasePath, findFilesContaining } from '../support/temporary-database';
import { createTestStorage } from '../support/test-storage';
import { openTestStore } from '../support/test-store';

const MARKER = 'private-marker-text';

async function openFilledStore(storage: Pick<Services, 'openStorage'>) {
  const store = await openTestStore({ storage });
  await insertAllRecords(store, buildAllRecords(MARKER));
  return store;
}

describe.each([
  ['SQLite', createTestStorage],
  ['IndexedDB', createBrowserStorage],
])('erasing on %s', (_, createStorage) => {
  test('every collection is empty at the next launch', async () => {
    const storage = createStorage();

    await eraseUserData(await openFilledStore(storage));

    const records = await readAllRecords(await openTestStore({ storage }));
    expect(Object.values(records).flat()).toEqual([]);
  });

  test('a live list becomes empty', async () => {
    const store = await openFilledStore(createStorage());
    const intakes = observeNewest(store.database.intakes, 5);
    const changedList = firstValueFrom(intakes.pipe(filter((records) => records.length !== 2)));
    await firstValueFrom(intakes);

    await eraseUserData(store);

    expect(await changedList).toEqual([]);
  });

  test('settings that were already read return to their defaults', async () => {
    const store = await openFilledStore(createStorage());
    await firstValueFrom(observeSettings(store));

    await eraseUserData(store);

    expect(await firstValueFrom(observeSettings(store))).toEqual(DEFAULT_SETTINGS);
  });

  test('settings can be changed again', async () => {
    const store = await openFilledStore(createStorage());
    await updateSettings(store, { theme: 'dark' });
    await eraseUserData(store);

    await updateSettings(store, { thresholdMg: 30 });

    expect(await firstValueFrom(observeSettings(store))).toMatchObject({
      theme: 'system',
      thresholdMg: 30,
    });
  });

  test('an erased id can be inserted again with other values', async () => {
    const store = await openFilledStore(createStorage());
    const { intakes } = store.database;
    await findRecord(intakes, 'intake-0');
    await eraseUserData(store);

    await intakes.insert(buildIndexedIntake(0, { name: 'Restored' }));

    expect(await findRecord(intakes, 'intake-0')).toMatchObject({ name: 'Restored' });
  });
});

test('no text of a current, edited or deleted record stays in the SQLite file or its WAL', async () => {
  const databasePath = createDatabasePath();
  const store = await openFilledStore(createTestStorage(databasePath));
  const { intakes } = store.database;
  // More than one erase batch.
  await intakes.bulkUpsert(buildIndexedIntakes(2500, { name: MARKER }));
  await patchRecord(store, intakes, 'intake-0', { name: 'Renamed' });
  await removeRecord(intakes, 'intake-1');
  expect(findFilesContaining(databasePath, MARKER)).not.toEqual([]);

  await eraseUserData(store);

  expect(findFilesContaining(databasePath, MARKER)).toEqual([]);
});

test('erasing rejects when a write fails, and a retry succeeds', async () => {
  const storage = createTestStorage();
  const store = await openFilledStore(storage);
  storage.failWrites(true);
  await expect(eraseUserData(store)).rejects.toThrow('SQLITE_FULL');

  storage.failWrites(false);
  await eraseUserData(store);

  expect(Object.values(await readAllRecords(store)).flat()).toEqual([]);
});
