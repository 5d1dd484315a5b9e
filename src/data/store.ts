import { createRxDatabase, type RxCollection, type RxDatabase } from 'rxdb/plugins/core';

import { COLLECTION_DEFINITIONS, type Collections } from './collections';
import { migrateCollections } from './migration';
import { addTimeHooks } from './time-index';
import type { Services } from '../domain/services';
import type { StorageBackend } from '../domain/storage';

/** The open database, with the services that stamp ids and timestamps on its records. */
export interface Store extends Pick<Services, 'clock' | 'createId'> {
  database: RxDatabase<Collections>;
  backend: StorageBackend;
  /** How many times `eraseUserData` has started. A long write stops when this changes. */
  eraseCount: number;
}

/**
 * Opens the database and migrates it to the versions in `definitions`. On failure it closes what
 * it opened and erases nothing, so it can be called again.
 */
export async function openStore(
  { clock, createId, openStorage }: Pick<Services, 'clock' | 'createId' | 'openStorage'>,
  definitions = COLLECTION_DEFINITIONS,
): Promise<Store> {
  const backend = await openStorage();
  const { storage, multiInstance, hashFunction } = backend;
  let database: RxDatabase<Collections> | undefined;
  try {
    database = await createRxDatabase<Collections>({
      name: 'coffee',
      storage,
      multiInstance,
      hashFunction,
    });
    const collections: Record<string, RxCollection> = await database.addCollections(definitions);
    for (const [name, collection] of Object.entries(collections)) {
      addTimeHooks(collection, definitions[name as keyof Collections].timeField);
    }
    await migrateCollections(database);
    return { database, backend, clock, createId, eraseCount: 0 };
  } catch (error) {
    // A failure to close must not replace the error that caused it.
    await database?.close().catch(() => {});
    await backend.close?.().catch(() => {});
    throw error;
  }
}

/** Does nothing if `store` is already closed. */
export async function closeStore(store: Store): Promise<void> {
  try {
    await store.database.close();
  } finally {
    await store.backend.close?.();
  }
}
