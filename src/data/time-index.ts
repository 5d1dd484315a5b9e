// RxDB's Dexie storage reads an index only in ascending order: a descending sort loads the whole
// collection. So every document stores `reversedTime`, whose ascending order is newest first.
// No other module refers to that field.

import { clamp } from 'es-toolkit/math/clamp';
import type {
  MangoQuery,
  MigrationStrategies,
  RxCollection,
  RxDocument,
  RxJsonSchema,
} from 'rxdb/plugins/core';

import { INSTANT_FIELD } from './schemas/fields';
import { MAX_INSTANT, type Instant } from '../domain/time';

type DocumentData = Record<string, unknown>;

export interface TimeQuery {
  /** Inclusive. */
  from?: Instant;
  /** Exclusive. */
  before?: Instant;
  limit?: number;
  /** An equality on one of the collection's `filterFields`. */
  filter?: Record<string, string>;
}

function reverseTime(time: Instant): number {
  return MAX_INSTANT - time;
}

function setReversedTime(data: DocumentData, timeField: string): void {
  data.reversedTime = reverseTime(data[timeField] as Instant);
}

/** Adds the field, its index, and one compound index for each of `filterFields`. */
export function addTimeIndexes<T>(
  schema: RxJsonSchema<T>,
  filterFields: string[],
): RxJsonSchema<T> {
  return {
    ...schema,
    properties: { ...schema.properties, reversedTime: INSTANT_FIELD },
    required: [...(schema.required ?? []), 'reversedTime'] as RxJsonSchema<T>['required'],
    indexes: [['reversedTime'], ...filterFields.map((field) => [field, 'reversedTime'])],
  };
}

export function addTimeHooks(collection: RxCollection<DocumentData>, timeField: string): void {
  collection.preInsert((data) => setReversedTime(data, timeField), false);
  collection.preSave((data) => setReversedTime(data, timeField), false);
}

/** A migration runs no hooks, so the field is derived again after each strategy. */
export function wrapMigrationStrategies(
  strategies: MigrationStrategies,
  timeField: string,
): MigrationStrategies {
  const wrappedStrategies: MigrationStrategies = {};
  for (const [version, migrateDocument] of Object.entries(strategies)) {
    wrappedStrategies[Number(version)] = async (oldData, collection) => {
      const newData = await migrateDocument(oldData, collection);
      if (newData) setReversedTime(newData, timeField);
      return newData;
    };
  }
  return wrappedStrategies;
}

/** Copies stored `data` without RxDB's metadata and `reversedTime`. */
export function omitStorageFields<T>(data: object): T {
  const { _attachments, _deleted, _meta, _rev, reversedTime, ...record } = data as DocumentData;
  return record as T;
}

export function getDocumentTime<T>(document: RxDocument<T>): Instant {
  return reverseTime(document.get('reversedTime') as number);
}

/** Builds an index-served query, newest first. Records with equal times sort by primary key. */
export function buildTimeQuery<T>({
  from = 0,
  before = Infinity,
  limit,
  filter,
}: TimeQuery): MangoQuery<T> {
  const toBound = (time: Instant): number => reverseTime(clamp(time, 0, MAX_INSTANT + 1));
  return {
    selector: { ...filter, reversedTime: { $gt: toBound(before), $lte: toBound(from) } },
    sort: [{ reversedTime: 'asc' }],
    ...(limit !== undefined && { limit }),
  } as MangoQuery<T>;
}
