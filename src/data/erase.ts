import {
  isBulkWriteConflictError,
  rxStorageWriteErrorToRxError,
  type RxCollection,
} from 'rxdb/plugins/core';

import type { Store } from './store';

const ERASE_BATCH_SIZE = 2000;

/**
 * Marks every document as deleted, which updates live queries; `collection.remove()` would not.
 * It uses the storage instance, so that no `RxDocument` is created and cached for each row.
 */
async function removeAllDocuments(collection: RxCollection): Promise<void> {
  const { storageInstance } = collection;
  const batchQuery = collection.find({ limit: ERASE_BATCH_SIZE }).getPreparedQuery();
  while (true) {
    const { documents } = await storageInstance.query(batchQuery);
    if (documents.length === 0) return;

    const rows = documents.map((previous) => ({
      previous,
      document: { ...previous, _deleted: true },
    }));
    const response = await storageInstance.bulkWrite(rows, 'erase-user-data');
    // A conflict means a concurrent edit. The next batch reads that document again.
    const failure = response.error.find((error) => !isBulkWriteConflictError(error));
    if (failure) throw rxStorageWriteErrorToRxError(failure);
  }
}

/** Erases every collection, settings included. The store stays open. It can be retried. */
export async function eraseUserData(store: Store): Promise<void> {
  for (const collection of Object.values<RxCollection>(store.database.collections)) {
    await removeAllDocuments(collection);
    // A deleted document keeps its content until `cleanup` removes the row.
    await collection.storageInstance.cleanup(0);
  }
  await store.backend.compact?.();
}
