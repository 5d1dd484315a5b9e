import { randomUUID } from 'node:crypto';

import { FakeClock } from './fake-clock';
import { createTestStorage } from './test-storage';
import type { COLLECTION_DEFINITIONS } from '../../src/data/collections';
import { closeStore, openStore, type Store } from '../../src/data/store';
import type { Clock, Services } from '../../src/domain/services';

interface TestStoreOptions {
  clock?: Clock;
  storage?: Pick<Services, 'openStorage'>;
  definitions?: typeof COLLECTION_DEFINITIONS;
}

let currentStore: Store | undefined;

async function closeCurrentStore() {
  if (currentStore) await closeStore(currentStore);
  currentStore = undefined;
}

afterEach(closeCurrentStore);

/**
 * Opens a store that closes after the test. It first closes the previous one, because RxDB allows
 * only 13 open collections. Passing the same `storage` again therefore models a relaunch.
 */
export async function openTestStore({
  clock = new FakeClock(),
  storage = createTestStorage(),
  definitions,
}: TestStoreOptions = {}): Promise<Store> {
  await closeCurrentStore();
  const services = { clock, createId: randomUUID, openStorage: storage.openStorage };
  currentStore = await openStore(services, definitions);
  return currentStore;
}
