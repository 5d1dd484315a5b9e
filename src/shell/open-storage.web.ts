import { getRxStorageDexie } from 'rxdb/plugins/storage-dexie';

import { createIndexedDbBackend } from '../data/indexed-db-backend';
import type { StorageBackend } from '../domain/storage';

/** IndexedDB, because expo-sqlite's web build fails in a second tab. */
export async function openStorage(): Promise<StorageBackend> {
  return createIndexedDbBackend(getRxStorageDexie());
}
