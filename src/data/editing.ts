import type { RxCollection } from 'rxdb/plugins/core';

import type { Collections } from './collections';
import { findRecord, patchRecord, removeRecord, stampRecord } from './records';
import type { Store } from './store';
import type { Draft, EditableRecord } from '../domain/record-schema';

/** Updates the record `id`, or inserts a new one if `id` is `undefined`. Resolves to its id. */
export async function saveRecord<T extends EditableRecord>(
  store: Store,
  collection: RxCollection<T>,
  id: string | undefined,
  draft: Draft<NoInfer<T>>,
): Promise<string> {
  if (id !== undefined) {
    await patchRecord(store, collection, id, draft as Partial<T>);
    return id;
  }
  const record = stampRecord(store, draft) as T;
  await collection.insert(record);
  return record.id;
}

/** Removes the record `id`, and resolves to the function that restores it unchanged. */
export async function removeUndoably(
  store: Store,
  collectionName: keyof Collections,
  id: string,
): Promise<() => Promise<void>> {
  const collection: RxCollection = store.database[collectionName];
  const record: unknown = await findRecord(collection, id);
  await removeRecord(collection, id);
  return async () => {
    if (record) await collection.insertIfNotExists(record);
  };
}
