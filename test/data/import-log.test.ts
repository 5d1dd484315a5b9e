import { once } from 'es-toolkit/function';

import { eraseUserData } from '../../src/data/erase';
import { applyImport } from '../../src/data/import';
import { patchRecord, removeRecord } from '../../src/data/records';
import type { Store } from '../../src/data/store';
import { BATCH_SIZE } from '../../src/domain/backup/progress';
import {
  createCsvFile,
  ignoreProgress,
  importFile,
  loadFixture,
  planImport,
} from '../support/import-files';
import { buildIndexedIntake, readRecords } from '../support/stored-records';
import { openTestStore } from '../support/test-store';

const LOG_FILE = loadFixture('imports/date-and-time-columns.csv');
const LOG_NAMES = ['Filter', 'Flat white', 'Tablet', 'Tablet'];

async function readSortedNames(store: Store) {
  return (await readRecords(store.database.intakes)).map((intake) => intake.name).sort();
}

async function findTabletId(store: Store) {
  return (await readRecords(store.database.intakes)).find(({ name }) => name === 'Tablet')!.id;
}

test('identical rows of one file are separate intakes', async () => {
  const store = await openTestStore();
  await importFile(store, LOG_FILE);
  expect(await readSortedNames(store)).toEqual(LOG_NAMES);
});

test.each(['date-and-time-columns.csv', 'caffeine-health-backup.json'])(
  'a second import of %s adds nothing',
  async (name) => {
    const store = await openTestStore();
    await importFile(store, loadFixture(`imports/${name}`));
    expect((await planImport(store, loadFixture(`imports/${name}`))).records.intakes).toEqual([]);
  },
);

test('two concurrent imports of one file store it once', async () => {
  const store = await openTestStore();
  const plans = [await planImport(store, LOG_FILE), await planImport(store, LOG_FILE)];
  await Promise.all(plans.map((plan) => applyImport(store, plan, ignoreProgress)));
  expect(await readSortedNames(store)).toEqual(LOG_NAMES);
});

test('an overlapping file adds only its surplus rows', async () => {
  const store = await openTestStore();
  await importFile(store, LOG_FILE);
  const tabletRows = Array<string>(3).fill('2 Nov 2026 2:10 PM;Tablet;50');
  await importFile(store, createCsvFile('When;Drink;mg', ...tabletRows, '4 Nov 2026;Tea;47'));
  expect(await readSortedNames(store)).toEqual([...LOG_NAMES, 'Tablet', 'Tea']);
});

test('a drink logged in the app in the same minute matches one row, in every import', async () => {
  const store = await openTestStore();
  const takenAt = Date.parse('2026-11-02T14:10:37');
  await store.database.intakes.insert(
    buildIndexedIntake(0, { name: 'Tablet', caffeineMg: 50, takenAt }),
  );
  await importFile(store, LOG_FILE);
  await importFile(store, LOG_FILE);
  expect(await readSortedNames(store)).toEqual(LOG_NAMES);
});

test('a row edited in the app is not imported again', async () => {
  const store = await openTestStore();
  await importFile(store, LOG_FILE);
  const changes = { name: 'Pill', takenAt: store.clock.now() };
  await patchRecord(store, store.database.intakes, await findTabletId(store), changes);
  await importFile(store, LOG_FILE);
  expect(await readSortedNames(store)).toEqual(['Filter', 'Flat white', 'Pill', 'Tablet']);
});

test('a row deleted in the app is imported again', async () => {
  const store = await openTestStore();
  await importFile(store, LOG_FILE);
  await removeRecord(store.database.intakes, await findTabletId(store));
  await importFile(store, LOG_FILE);
  expect(await readSortedNames(store)).toEqual(LOG_NAMES);
});

test('erasing all data stops an import that is still writing', async () => {
  const store = await openTestStore();
  const rows = Array.from({ length: 2 * BATCH_SIZE }, () => '2026-11-02 08:00,Filter,95');
  const plan = await planImport(store, createCsvFile('time,drink,mg', ...rows));
  await expect(
    applyImport(
      store,
      plan,
      once(() => eraseUserData(store)),
    ),
  ).rejects.toThrow('erased');
  expect(await readSortedNames(store)).toEqual([]);
});

test('a second import adds nothing after the device has changed time zone', async () => {
  const store = await openTestStore();
  await importFile(store, LOG_FILE);
  setTimeZone('America/New_York');
  expect((await planImport(store, LOG_FILE)).records.intakes).toEqual([]);
});
