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
async function deleteInBatches(collection: RxCollection): Promise<void> {
  const { storageInstance } = collection;
  const batchQuery = collection.find({ limit: ERASE_BATCH_SIZE }).getPreparedQuery();
  while (true) {
    const { documents } = await storageInstance.query(batchQuery);
    if (documents.length === 0) break;

    const rows = documents.map((previous) => ({
      previous,
      document: { ...previous, _deleted: true },
    }));
    const response = await storageInstance.bulkWrite(rows, 'erase-user-data');
    // A conflict means a concurrent edit. The next batch reads that document again.
    const failure = response.error.find((error) => !isBulkWriteConflictError(error));
    if (failure) throw rxStorageWriteErrorToRxError(failure);
  }
  // A deleted document keeps its content until `cleanup` removes the row.
  await storageInstance.cleanup(0);
}

/** Erases every collection, settings included. The store stays open. It can be retried. */
export async function eraseUserData(store: Store): Promise<void> {
  store.eraseCount++;
  const clearCollection = store.backend.clearCollection ?? deleteInBatches;
  for (const collection of Object.values<RxCollection>(store.database.collections)) {
    await clearCollection(collection);
  }
  await store.backend.compact?.();
}
