import { randomUUID } from 'node:crypto';

import { IDBFactory, IDBKeyRange } from 'fake-indexeddb';
import { firstValueFrom, skip } from 'rxjs';

import { eraseUserData } from '../../src/data/erase';
import { observeNewest } from '../../src/data/records';
import { closeStore, type Store } from '../../src/data/store';
import { FakeClock } from '../support/fake-clock';
import { buildIndexedIntake } from '../support/stored-records';

const openTabs: Store[] = [];

afterEach(() => Promise.all(openTabs.splice(0).map(closeStore)));

/** Each tab has its own copy of RxDB's modules, as in a browser. */
async function openTab(indexedDB: IDBFactory) {
  jest.resetModules();
  const { getRxStorageDexie } = await import('rxdb/plugins/storage-dexie');
  const { createIndexedDbBackend } = await import('../../src/data/indexed-db-backend');
  const { openStore } = await import('../../src/data/store');
  const store = await openStore({
    clock: new FakeClock(),
    createId: randomUUID,
    openStorage: async () => createIndexedDbBackend(getRxStorageDexie({ indexedDB, IDBKeyRange })),
  });
  openTabs.push(store);
  return store;
}

/** Opens two tabs on one intake, and returns the first tab and the second tab's next list. */
async function openTwoTabs() {
  const indexedDB = new IDBFactory();
  const firstTab = await openTab(indexedDB);
  await firstTab.database.intakes.insert(buildIndexedIntake(1));
  const intakes = observeNewest((await openTab(indexedDB)).database.intakes, 5);
  const nextList = firstValueFrom(intakes.pipe(skip(1)));
  await firstValueFrom(intakes);
  return { firstTab, nextList };
}

test('an insert in one tab reaches a live query in another', async () => {
  const { firstTab, nextList } = await openTwoTabs();

  await firstTab.database.intakes.insert(buildIndexedIntake(0));

  expect(await nextList).toEqual([buildIndexedIntake(0), buildIndexedIntake(1)]);
});

test('erasing in one tab empties a live query in another', async () => {
  const { firstTab, nextList } = await openTwoTabs();

  await eraseUserData(firstTab);

  expect(await nextList).toEqual([]);
});
