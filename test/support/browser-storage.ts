import { IDBFactory, IDBKeyRange } from 'fake-indexeddb';
import { getRxStorageDexie } from 'rxdb/plugins/storage-dexie';

import { createIndexedDbBackend } from '../../src/data/indexed-db-backend';
import type { Services } from '../../src/domain/services';

/** The browser's Dexie storage on an empty in-memory IndexedDB, for one tab. */
export function createBrowserStorage(): Pick<Services, 'openStorage'> {
  const storage = getRxStorageDexie({ indexedDB: new IDBFactory(), IDBKeyRange });
  return {
    openStorage: async () => ({ ...createIndexedDbBackend(storage), multiInstance: false }),
  };
}
