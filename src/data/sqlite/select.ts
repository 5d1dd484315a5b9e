import {
  getQueryMatcher,
  getSortComparator,
  type FilledMangoQuery,
  type RxDocumentData,
  type RxJsonSchema,
  type RxStorageDefaultCheckpoint,
} from 'rxdb/plugins/core';

import { compileSelector, compileSort } from './query-compiler';
import { buildSelectByIdsSql, getIndexName, type Table } from './table';
import type { SqlDriver } from '../../domain/storage';

const SQL_NO_LIMIT = -1;

async function selectDocuments<T>(
  driver: SqlDriver,
  sql: string,
  parameters: string[],
): Promise<RxDocumentData<T>[]> {
  const rows = await driver.selectRows<{ data: string }>(sql, parameters);
  return rows.map((row) => JSON.parse(row.data) as RxDocumentData<T>);
}

/** Includes deleted documents. */
export function selectByIds<T>(
  driver: SqlDriver,
  table: Table,
  ids: string[],
): Promise<RxDocumentData<T>[]> {
  return selectDocuments(driver, buildSelectByIdsSql(table), [JSON.stringify(ids)]);
}

/** Runs as much of `query` as possible in SQL, and the rest with RxDB's matcher and comparator. */
export async function selectByQuery<T>(
  driver: SqlDriver,
  table: Table,
  query: FilledMangoQuery<T>,
  index?: string[],
): Promise<RxDocumentData<T>[]> {
  const { whereSql, parameters, isExact } = compileSelector(table, query.selector);
  const orderSql = compileSort(table, query.sort);
  const indexSql = index ? `INDEXED BY "${getIndexName(table, index)}"` : '';
  const selectSql = `SELECT data FROM "${table.name}" ${indexSql} ${whereSql}`;

  if (isExact && orderSql) {
    const limit = Number.isFinite(query.limit) ? query.limit : SQL_NO_LIMIT;
    const limitSql = `LIMIT ${limit} OFFSET ${query.skip}`;
    return selectDocuments(driver, `${selectSql} ${orderSql} ${limitSql}`, parameters);
  }

  const schema = table.schema as RxJsonSchema<RxDocumentData<T>>;
  const candidates = await selectDocuments<T>(driver, selectSql, parameters);
  return candidates
    .filter(getQueryMatcher(schema, query))
    .sort(getSortComparator(schema, query))
    .slice(query.skip, query.skip + (query.limit ?? Infinity));
}

/** The documents after `checkpoint`, deleted ones included, by write time and then primary key. */
export async function selectChangedSince<T>(
  driver: SqlDriver,
  table: Table,
  checkpoint: RxStorageDefaultCheckpoint,
  limit: number,
): Promise<RxDocumentData<T>[]> {
  // All rows of a bulk write share one write time, so the checkpoint can be in the middle of them.
  const tiedDocuments = await selectByQuery<Record<string, unknown>>(driver, table, {
    selector: { '_meta.lwt': { $eq: checkpoint.lwt }, [table.primaryPath]: { $gt: checkpoint.id } },
    sort: [{ [table.primaryPath]: 'asc' }],
    skip: 0,
    limit,
  });
  const laterDocuments = await selectByQuery<Record<string, unknown>>(driver, table, {
    selector: { '_meta.lwt': { $gt: checkpoint.lwt } },
    sort: [{ '_meta.lwt': 'asc' }, { [table.primaryPath]: 'asc' }],
    skip: 0,
    limit: limit - tiedDocuments.length,
  });
  return [...tiedDocuments, ...laterDocuments] as RxDocumentData<T>[];
}
