import { firstValueFrom } from 'rxjs';

import { exportBackup } from '../../src/data/backup';
import { applyImport } from '../../src/data/import';
import { patchRecord, removeRecord } from '../../src/data/records';
import { observeSettings, updateSettings } from '../../src/data/settings';
import type { Store } from '../../src/data/store';
import { countRecords } from '../../src/domain/backup/backup-format';
import { FakeClock } from '../support/fake-clock';
import { createFakeFiles, createPickedFile } from '../support/fake-files';
import { ignoreProgress, importFile, loadFixture, planImport } from '../support/import-files';
import {
  buildAllRecords,
  buildIndexedIntake,
  buildIndexedIntakes,
  insertAllRecords,
  readAllRecords,
  readRecords,
} from '../support/stored-records';
import { createTestStorage } from '../support/test-storage';
import { openTestStore } from '../support/test-store';

/** `overrides` replace top-level keys of the exported JSON. */
async function exportFile(store: Store, overrides: object = {}) {
  const files = createFakeFiles();
  await exportBackup(store, files, ignoreProgress);
  const { name, text } = files.sharedFiles[0]!;
  return createPickedFile(name, JSON.stringify({ ...JSON.parse(text), ...overrides }));
}

async function openFilledStore() {
  const store = await openTestStore();
  await insertAllRecords(store, buildAllRecords('Café “crème”'));
  return store;
}

function readSettings(store: Store) {
  return firstValueFrom(observeSettings(store));
}

async function readIntakeNames(store: Store) {
  return (await readRecords(store.database.intakes)).map((intake) => intake.name);
}

test('a backup restores every collection except brews in progress', async () => {
  const source = await openFilledStore();
  const expected = { ...(await readAllRecords(source)), activeBrews: [] };
  const file = await exportFile(source);

  const target = await openTestStore();
  await importFile(target, file);
  expect(await readAllRecords(target)).toEqual(expected);
});

test('a backup of format 1 imports in full', async () => {
  const store = await openTestStore();
  await importFile(store, loadFixture('format-1/backup.json'));
  expect(await readAllRecords(store)).toMatchObject({
    intakes: [
      { name: 'Espresso', caffeineMg: 63, takenAt: Date.UTC(2027, 0, 12, 9) },
      { sipMinutes: 30 },
    ],
    myDrinks: [{ caffeineMg: 92.5 }],
    favourites: [{ drinkId: 'flat-white' }],
    recommendations: [{ mood: 'tired', goal: 'focus' }],
    brewSessions: [{ rating: 4, note: 'Café crème' }, { rating: null }],
    recipes: [{ brewer: 'V60' }],
    brewSetups: [{ doseG: 18.5 }],
    beans: [{ roastDate: '2027-01-02' }],
    settings: [{ halfLifeH: 6.5, bedtime: '22:15' }],
  });
});

test('exporting stores its time and leaves default settings untouched', async () => {
  const store = await openTestStore();
  await exportFile(store);
  expect(await readSettings(store)).toMatchObject({
    lastBackupAt: store.clock.now(),
    updatedAt: 0,
  });
});

test('a failed share does not count as a backup', async () => {
  const store = await openTestStore();
  const files = { ...createFakeFiles(), shareFile: () => Promise.reject(new Error('ENOSPC')) };
  await expect(exportBackup(store, files, ignoreProgress)).rejects.toThrow('ENOSPC');
  expect((await readSettings(store)).lastBackupAt).toBeNull();
});

test('an export holds each record once when equal times span its pages', async () => {
  const store = await openTestStore();
  const intakes = buildIndexedIntakes(4500).map((intake, index) => ({
    ...intake,
    takenAt: index % 3,
  }));
  await store.database.intakes.bulkInsert(intakes);
  const files = createFakeFiles();
  await exportBackup(store, files, ignoreProgress);

  const exported: typeof intakes = JSON.parse(files.sharedFiles[0]!.text).intakes;
  expect(exported.map(({ id }) => id).sort()).toEqual(intakes.map(({ id }) => id).sort());
});

test('a second import adds nothing', async () => {
  const file = await exportFile(await openFilledStore());
  const store = await openTestStore();
  await importFile(store, file);

  const plan = await planImport(store, file);
  expect(countRecords(plan.records)).toBe(0);
  expect(plan).toMatchObject({ settings: null, duplicateCount: 10 });
});

test('an import keeps records added or edited since the backup', async () => {
  const store = await openTestStore();
  await store.database.intakes.insert(buildIndexedIntake(0));
  const file = await exportFile(store);
  await patchRecord(store, store.database.intakes, 'intake-0', { name: 'Edited' });
  await store.database.intakes.insert(buildIndexedIntake(1, { name: 'Added' }));

  await importFile(store, file);
  expect(await readIntakeNames(store)).toEqual(['Edited', 'Added']);
});

test('an import restores a record deleted since the backup', async () => {
  const store = await openTestStore();
  await store.database.intakes.insert(buildIndexedIntake(0));
  const file = await exportFile(store);
  await removeRecord(store.database.intakes, 'intake-0');

  await importFile(store, file);
  expect(await readIntakeNames(store)).toEqual(['Espresso']);
});

test('a newer record replaces the stored one and moves to its new time', async () => {
  const store = await openTestStore();
  await store.database.intakes.bulkInsert(buildIndexedIntakes(2));
  const moved = buildIndexedIntake(0, { name: 'Moved', takenAt: 0, updatedAt: store.clock.now() });

  const plan = await importFile(
    store,
    await exportFile(store, { intakes: [moved, buildIndexedIntake(0)] }),
  );
  expect(plan.updateCount).toBe(1);
  expect(await readIntakeNames(store)).toEqual(['Espresso', 'Moved']);
});

test('an edit made after the preview is not overwritten', async () => {
  const store = await openTestStore();
  const intake = buildIndexedIntake(0);
  await store.database.intakes.insert(intake);
  const intakes = [{ ...intake, name: 'From backup', updatedAt: intake.updatedAt + 1 }];
  const plan = await planImport(store, await exportFile(store, { intakes }));
  await patchRecord(store, store.database.intakes, intake.id, { name: 'Edited' });

  await applyImport(store, plan, ignoreProgress);
  expect(await readIntakeNames(store)).toEqual(['Edited']);
});

test('favourites merge by drink', async () => {
  const store = await openTestStore();
  const stored = { id: 'local', drinkId: 'latte', createdAt: 1 };
  const added = { id: 'other-2', drinkId: 'mocha', createdAt: 3 };
  await store.database.favourites.insert(stored);
  const favourites = [{ id: 'other-1', drinkId: 'latte', createdAt: 2 }, added];

  await importFile(store, await exportFile(store, { favourites }));
  expect(await readRecords(store.database.favourites)).toEqual([added, stored]);
});

test('settings changed since the backup are kept', async () => {
  const store = await openTestStore({ clock: new FakeClock('2027-02-01T09:00') });
  await updateSettings(store, { halfLifeH: 3 });
  await importFile(store, loadFixture('format-1/backup.json'));
  expect(await readSettings(store)).toMatchObject({ halfLifeH: 3, bedtime: '23:00' });
});

test.each([
  [{ version: 2, intakes: 'restructured' }, 'newer version of the app'],
  [
    { intakes: [buildIndexedIntake(0), buildIndexedIntake(1, { caffeineMg: -1 })] },
    '“caffeineMg” in intake 2',
  ],
  [{ beans: undefined }, 'the list of beans is missing'],
  [{ settings: null }, 'the settings section is missing'],
])('an invalid backup changes nothing and names the cause (%#)', async (overrides, expected) => {
  const file = await exportFile(await openFilledStore(), overrides);
  const store = await openTestStore();
  await expect(importFile(store, file)).rejects.toThrow(expected);
  expect(Object.values(await readAllRecords(store)).flat()).toEqual([]);
});

test('an interrupted import completes when it is run again after a relaunch', async () => {
  const storage = createTestStorage();
  const store = await openTestStore({ storage });
  const intakes = buildIndexedIntakes(1200);
  const file = await exportFile(store, { intakes });
  const failAfterFirstBatch = async () => storage.failWrites(true);
  const plan = await planImport(store, file);
  await expect(applyImport(store, plan, failAfterFirstBatch)).rejects.toThrow('SQLITE_FULL');

  storage.failWrites(false);
  const reopened = await openTestStore({ storage });
  expect((await importFile(reopened, file)).duplicateCount).toBe(500);
  expect(await readRecords(reopened.database.intakes)).toEqual(intakes);
});
