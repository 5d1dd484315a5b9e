import type { MangoQuery, RxCollection, RxDocument } from 'rxdb';
import { combineLatest, map, type Observable } from 'rxjs';

import type { Store } from './store';
import type { EditableRecord } from '../domain/record-schema';
import { MAX_INSTANT, type Instant } from '../domain/time';

const PAGE_SIZE = 50;

// RxDB reuses one document object per revision. Reusing its record too lets unchanged rows skip rendering.
const recordsByDocument = new WeakMap<object, unknown>();

export function toRecord<T>(document: RxDocument<T>): T {
  if (!recordsByDocument.has(document)) recordsByDocument.set(document, document.toJSON());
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

export function observeRecord<T>(collection: RxCollection<T>, id: string): Observable<T | null> {
  return collection.findOne(id).$.pipe(map((document) => document && toRecord<T>(document)));
}

export function observeRecords<T>(
  collection: RxCollection<T>,
  query: MangoQuery<NoInfer<T>>,
): Observable<T[]> {
  return collection.find(query).$.pipe(map((documents) => documents.map(toRecord<T>)));
}

export interface Pages<T> {
  records: T[];
  /** Append this to `cursors` to load one more page; `null` when none is left. */
  nextCursor: Instant | null;
}

/**
 * Keyset pagination, newest first, on the indexed `field`. Each of the descending `cursors` closes
 * one live page, and a last page of `PAGE_SIZE` follows them, so loading more reads only new rows.
 */
export function observePages<Field extends string, T extends Record<Field, Instant>>(
  collection: RxCollection<T>,
  field: Field,
  cursors: readonly Instant[],
): Observable<Pages<T>> {
  const pages = [MAX_INSTANT, ...cursors].map((upperBound, index) => {
    const lowerBound = cursors[index];
    const query = {
      selector: { [field]: { $gte: lowerBound ?? 0, $lt: upperBound } },
      sort: [{ [field]: 'desc' }, { [collection.schema.primaryPath]: 'desc' }],
      ...(lowerBound === undefined && { limit: PAGE_SIZE }),
    };
    return observeRecords(collection, query as MangoQuery<T>);
  });
  return combineLatest(pages).pipe(
    map((pageRecords) => ({
      records: pageRecords.flat(),
      nextCursor: pageRecords.at(-1)?.[PAGE_SIZE - 1]?.[field] ?? null,
    })),
  );
}
