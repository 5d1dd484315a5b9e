import { uniqBy } from 'es-toolkit/array/uniqBy';
import type { RxCollection, RxDocument } from 'rxdb/plugins/core';
import { combineLatest, map, of, type Observable } from 'rxjs';

import type { Store } from './store';
import { buildTimeQuery, getDocumentTime, omitStorageFields, type TimeQuery } from './time-index';
import type { BrewSession } from '../domain/brew/session-schema';
import type { EditableRecord } from '../domain/record-schema';
import type { Instant } from '../domain/time';

/** Only brew sessions declare `filterFields`. */
type RecordFilter<T> = T extends BrewSession ? { recipeId: string } | { beanId: string } : never;

const PAGE_SIZE = 50;

// RxDB reuses one document object per revision. Reusing its record too lets unchanged rows skip rendering.
const recordsByDocument = new WeakMap<object, unknown>();

export function toRecord<T>(document: RxDocument<T>): T {
  if (!recordsByDocument.has(document)) {
    recordsByDocument.set(document, omitStorageFields(document.toJSON(true) as object));
  }
  return recordsByDocument.get(document) as T;
}

export function stampRecord<T extends object>(store: Store, draft: T): T & EditableRecord {
  const now = store.clock.now();
  return { ...draft, id: store.createId(), createdAt: now, updatedAt: now };
}

/** Applies `changes` to the latest revision and sets `updatedAt`. Rejects if `id` is not stored. */
export async function patchRecord<T extends { updatedAt: Instant }>(
  store: Store,
  collection: RxCollection<T>,
  id: string,
  changes: Partial<NoInfer<T>>,
): Promise<void> {
  const document = await collection.findOne(id).exec(true);
  await document.incrementalModify((record) => ({
    ...record,
    ...changes,
    // Backup merging compares `updatedAt`, so it must increase even if the clock was set back.
    updatedAt: Math.max(store.clock.now(), record.updatedAt + 1),
  }));
}

/** Does nothing if `id` is not stored. */
export async function removeRecord<T>(collection: RxCollection<T>, id: string): Promise<void> {
  const document = await collection.findOne(id).exec();
  await document?.incrementalRemove();
}

export async function findRecord<T>(collection: RxCollection<T>, id: string): Promise<T | null> {
  const document = await collection.findOne(id).exec();
  return document && toRecord<T>(document);
}

export function observeRecord<T>(
  collection: RxCollection<T>,
  id: string | null,
): Observable<T | null> {
  if (id === null) return of(null);
  return collection.findOne(id).$.pipe(map((document) => document && toRecord<T>(document)));
}

export function observeQuery<T>(collection: RxCollection<T>, query: TimeQuery): Observable<T[]> {
  return collection
    .find(buildTimeQuery<T>(query))
    .$.pipe(map((documents) => documents.map(toRecord<T>)));
}

/** The `limit` newest records by the collection's time field, newest first. */
export function observeNewest<T>(
  collection: RxCollection<T>,
  limit: number,
  filter?: RecordFilter<NoInfer<T>>,
): Observable<T[]> {
  return observeQuery(collection, { limit, filter });
}

/** The records whose time field is at least `from` and less than `before`, newest first. */
export function observeRange<T>(
  collection: RxCollection<T>,
  from: Instant,
  before: Instant,
  filter?: RecordFilter<NoInfer<T>>,
): Observable<T[]> {
  return observeQuery(collection, { from, before, filter });
}

export interface Pages<T> {
  records: T[];
  /** Append this to `cursors` to load one more page; `null` when none is left. */
  nextCursor: Instant | null;
}

/**
 * Keyset pagination, newest first. Each of the descending `cursors` closes one live page, which
 * includes every record at that instant. A last page of `PAGE_SIZE` follows them.
 */
export function observePages<T>(
  collection: RxCollection<T>,
  cursors: readonly Instant[],
): Observable<Pages<T>> {
  const closedPages = cursors.map((from, index) =>
    observeQuery(collection, { from, before: cursors[index - 1] }),
  );
  const lastPage = collection.find(
    buildTimeQuery<T>({ before: cursors.at(-1), limit: PAGE_SIZE }),
  ).$;
  const primaryKey = collection.schema.primaryPath as keyof T;

  return combineLatest([lastPage, ...closedPages]).pipe(
    map(([lastDocuments, ...closedRecords]) => {
      const records = [...closedRecords.flat(), ...lastDocuments.map(toRecord<T>)];
      const cursorDocument = lastDocuments[PAGE_SIZE - 1];
      return {
        // Pages emit one at a time, so a record whose time was edited is briefly in two of them.
        records: uniqBy(records, (record) => record[primaryKey]),
        nextCursor: cursorDocument ? getDocumentTime(cursorDocument) : null,
      };
    }),
  );
}
