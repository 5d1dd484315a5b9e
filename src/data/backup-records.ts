import {
  isBulkWriteConflictError,
  rxStorageWriteErrorToRxError,
  type RxCollection,
} from 'rxdb/plugins/core';

import { COLLECTION_DEFINITIONS } from './collections';
import type { Store } from './store';
import { buildTimeQuery, omitStorageFields, type TimeQuery } from './time-index';
import type { BackupRecord, CollectionName, RecordTypes } from '../domain/backup/backup-format';
import { isNewer } from '../domain/backup/merge';
import type { ProgressReporter } from '../domain/backup/progress';
import type { Instant } from '../domain/time';

/** Larger than a write batch: in a browser, each query has a high fixed cost. */
const PAGE_SIZE = 2000;

/** Queries the storage instance, so that RxDB's caches do not retain a whole history afterwards. */
async function queryRecords<T>(collection: RxCollection, query: TimeQuery): Promise<T[]> {
  const preparedQuery = collection.find(buildTimeQuery(query)).getPreparedQuery();
  const { documents } = await collection.storageInstance.query(preparedQuery);
  return documents.map(omitStorageFields<T>);
}

/** Reads a whole collection in pages, newest first. */
export async function readCollection<Name extends CollectionName>(
  store: Store,
  name: Name,
  reportProgress: ProgressReporter,
): Promise<RecordTypes[Name][]> {
  type StoredRecord = RecordTypes[Name];
  const collection: RxCollection = store.database.collections[name];
  const timeField = COLLECTION_DEFINITIONS[name].timeField as keyof StoredRecord;
  const expectedCount = await collection.count().exec();

  const records: StoredRecord[] = [];
  let before: Instant | undefined;
  while (true) {
    const page = await queryRecords<StoredRecord>(collection, { before, limit: PAGE_SIZE });
    const lastRecord = page[PAGE_SIZE - 1];
    if (!lastRecord) return records.concat(page);

    // The page may end among records with equal times, so its last instant is read separately.
    const time = lastRecord[timeField] as Instant;
    const ties = await queryRecords<StoredRecord>(collection, { from: time, before: time + 1 });
    for (const record of page) if (record[timeField] !== time) records.push(record);
    for (const record of ties) records.push(record);
    before = time;
    await reportProgress(Math.min(1, records.length / expectedCount));
  }
}

/**
 * Inserts `records`, whose primary keys must be unique. A stored record is replaced only if it is
 * older at the moment of the write, so an edit made after the preview survives.
 */
export async function mergeBatch(
  store: Store,
  name: CollectionName,
  records: BackupRecord[],
): Promise<void> {
  const collection: RxCollection = store.database.collections[name];
  const { error: errors } = await collection.bulkInsert(records);
  const failure = errors.find((error) => !isBulkWriteConflictError(error));
  if (failure) throw rxStorageWriteErrorToRxError(failure);
  if (errors.length === 0) return;

  const primaryKey = collection.schema.primaryPath as keyof BackupRecord;
  const conflicts = await collection.findByIds(errors.map((error) => error.documentId)).exec();
  await Promise.all(
    records.map((record) =>
      conflicts
        .get(record[primaryKey])
        ?.incrementalModify((stored: BackupRecord) =>
          isNewer(record, stored) ? { ...stored, ...record } : stored,
        ),
    ),
  );
}
