import {
  addRxStorageMultiInstanceSupport,
  createRevision,
  now,
  randomToken,
  type EventBulk,
  type RxDocumentData,
  type RxStorage,
  type RxStorageChangeEvent,
  type RxStorageDefaultCheckpoint,
  type RxStorageInstanceCreationParams,
} from 'rxdb/plugins/core';
import {
  fromDexieToStorage,
  type RxStorageDexie,
  type RxStorageInstanceDexie,
} from 'rxdb/plugins/storage-dexie';
import { Subject } from 'rxjs';

import type { StorageBackend } from '../domain/storage';

type ChangeBulk<T> = EventBulk<RxStorageChangeEvent<RxDocumentData<T>>, RxStorageDefaultCheckpoint>;

/** Empties the object store and returns the events that deleting each document would have emitted. */
async function clearObjectStore<T>(
  instance: RxStorageInstanceDexie<T>,
  databaseToken: string,
): Promise<ChangeBulk<T>> {
  const { dexieDb, dexieTable, booleanIndexes } = await instance.internals;
  const rows = await dexieDb.transaction('rw', dexieTable, async () => {
    const storedRows = await dexieTable.toArray();
    await dexieTable.clear();
    return storedRows;
  });
  const lwt = now();
  const events = rows
    .map((row) => fromDexieToStorage<T>(booleanIndexes, row))
    .filter((document) => !document._deleted)
    .map((document) => ({
      operation: 'DELETE' as const,
      documentId: document[instance.primaryPath] as string,
      previousDocumentData: document,
      documentData: {
        ...document,
        _deleted: true,
        _rev: createRevision(databaseToken, document),
        _meta: { lwt },
      },
    }));
  const checkpoint = { id: events.at(-1)?.documentId ?? '', lwt };
  return { id: randomToken(), context: 'clear-collection', events, checkpoint };
}

/**
 * RxDB's Dexie storage with `clearCollection` added. IndexedDB clears an object store at once, but
 * takes about 20 seconds to delete ten years of records one by one.
 */
export function createIndexedDbBackend(dexieStorage: RxStorageDexie): StorageBackend {
  const clearFunctions = new WeakMap<object, () => Promise<void>>();

  const storage: RxStorage<unknown, object> = {
    name: dexieStorage.name,
    rxdbVersion: dexieStorage.rxdbVersion,
    async createStorageInstance<T>(parameters: RxStorageInstanceCreationParams<T, object>) {
      const instance = await dexieStorage.createStorageInstance({
        ...parameters,
        multiInstance: false,
      });
      const changes = new Subject<ChangeBulk<T>>();
      instance.changeStream().subscribe(changes);
      instance.changeStream = () => changes.asObservable();
      // Added after `changeStream` is replaced, so other tabs also receive the events of a clear.
      addRxStorageMultiInstanceSupport(dexieStorage.name, parameters, instance);

      clearFunctions.set(instance, async () => {
        const changeBulk = await clearObjectStore(instance, parameters.databaseInstanceToken);
        if (changeBulk.events.length > 0) changes.next(changeBulk);
      });
      return instance;
    },
  };

  return {
    storage,
    multiInstance: true,
    async clearCollection({ storageInstance }) {
      await clearFunctions.get(storageInstance.originalStorageInstance)?.();
    },
  };
}
