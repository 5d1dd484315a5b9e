import { chunk } from 'es-toolkit/array/chunk';
import {
  categorizeBulkWriteRows,
  now,
  type BulkWriteRow,
  type EventBulk,
  type PreparedQuery,
  type RxDocumentData,
  type RxJsonSchema,
  type RxStorageBulkWriteResponse,
  type RxStorageChangeEvent,
  type RxStorageCountResult,
  type RxStorageDefaultCheckpoint as Checkpoint,
  type RxStorageInstance,
  type RxStorageInstanceCreationParams,
  type RxStorageQueryResult,
  type StringKeys,
} from 'rxdb/plugins/core';
import { Subject, type Observable } from 'rxjs';

import { runTransaction, type Connection } from './connection';
import { compileSelector } from './query-compiler';
import { selectByIds, selectByQuery, selectChangedSince } from './select';
import { buildUpsertSql, type Table } from './table';

type ChangeBulk<T> = EventBulk<RxStorageChangeEvent<T>, Checkpoint>;

/** Limits the size of one bound parameter. All chunks of a write share one transaction. */
const WRITE_CHUNK_SIZE = 1000;

/** RxDB's storage interface for one table. */
export class SqliteStorageInstance<T> implements RxStorageInstance<T, object, object, Checkpoint> {
  readonly databaseName: string;
  readonly collectionName: string;
  readonly schema: RxJsonSchema<RxDocumentData<T>>;
  readonly internals = {};
  readonly options = {};

  private readonly connection: Connection;
  private readonly table: Table;
  private readonly changes = new Subject<ChangeBulk<T>>();

  constructor(
    connection: Connection,
    table: Table,
    parameters: RxStorageInstanceCreationParams<T, object>,
  ) {
    this.connection = connection;
    this.table = table;
    this.databaseName = parameters.databaseName;
    this.collectionName = parameters.collectionName;
    this.schema = parameters.schema;
  }

  bulkWrite(rows: BulkWriteRow<T>[], context: string): Promise<RxStorageBulkWriteResponse<T>> {
    return this.connection.enqueueTask(async (driver) => {
      // The queue excludes other writers, so this read can precede the transaction.
      const ids = rows.map((row) => this.getId(row.document));
      const storedDocuments = await selectByIds<T>(driver, this.table, ids);
      const { bulkInsertDocs, bulkUpdateDocs, errors, eventBulk, newestRow } =
        categorizeBulkWriteRows<T>(
          this,
          this.table.primaryPath as StringKeys<T>,
          new Map(storedDocuments.map((document) => [this.getId(document), document])),
          rows,
          context,
        );
      if (!newestRow) return { error: errors };

      const documents = [...bulkInsertDocs, ...bulkUpdateDocs].map((row) => row.document);
      await runTransaction(driver, async () => {
        for (const documentChunk of chunk(documents, WRITE_CHUNK_SIZE)) {
          await driver.runStatement(buildUpsertSql(this.table), [JSON.stringify(documentChunk)]);
        }
      });
      if (eventBulk.events.length > 0) {
        this.changes.next({ ...eventBulk, checkpoint: this.getCheckpoint(newestRow.document) });
      }
      return { error: errors };
    });
  }

  findDocumentsById(ids: string[], withDeleted: boolean): Promise<RxDocumentData<T>[]> {
    return this.connection.enqueueTask(async (driver) => {
      const documents = await selectByIds<T>(driver, this.table, ids);
      return documents.filter((document) => withDeleted || !document._deleted);
    });
  }

  query({ query, queryPlan }: PreparedQuery<T>): Promise<RxStorageQueryResult<T>> {
    // Without statistics, SQLite prefers the time index to a compound one. RxDB's choice is better.
    const index = queryPlan.sortSatisfiedByIndex ? queryPlan.index : undefined;
    return this.connection.enqueueTask(async (driver) => ({
      documents: await selectByQuery(driver, this.table, query, index),
    }));
  }

  count({ query }: PreparedQuery<T>): Promise<RxStorageCountResult> {
    return this.connection.enqueueTask(async (driver) => {
      const { whereSql, parameters, isExact } = compileSelector(this.table, query.selector);
      if (!isExact) {
        const documents = await selectByQuery(driver, this.table, query);
        return { count: documents.length, mode: 'slow' };
      }
      const sql = `SELECT count(*) AS rowCount FROM "${this.table.name}" ${whereSql}`;
      const [result] = await driver.selectRows<{ rowCount: number }>(sql, parameters);
      return { count: result?.rowCount ?? 0, mode: 'fast' };
    });
  }

  /** Migration pages with this. RxDB's fallback would read all remaining rows for every page. */
  getChangedDocumentsSince(
    limit: number,
    checkpoint?: Checkpoint,
  ): Promise<{ documents: RxDocumentData<T>[]; checkpoint: Checkpoint }> {
    const start = checkpoint ?? { id: '', lwt: 0 };
    return this.connection.enqueueTask(async (driver) => {
      const documents = await selectChangedSince<T>(driver, this.table, start, limit);
      const lastDocument = documents.at(-1);
      return { documents, checkpoint: lastDocument ? this.getCheckpoint(lastDocument) : start };
    });
  }

  changeStream(): Observable<ChangeBulk<T>> {
    return this.changes.asObservable();
  }

  cleanup(minimumAgeMs: number): Promise<boolean> {
    const { whereSql, parameters } = compileSelector(this.table, {
      _deleted: { $eq: true },
      // An age of 0 also covers rows dated in the future because the clock was set back.
      ...(minimumAgeMs > 0 && { '_meta.lwt': { $lt: now() - minimumAgeMs } }),
    });
    return this.connection.enqueueTask(async (driver) => {
      await driver.runStatement(`DELETE FROM "${this.table.name}" ${whereSql}`, parameters);
      return true;
    });
  }

  async getAttachmentData(): Promise<Blob> {
    throw new Error('The SQLite storage does not support attachments');
  }

  async remove(): Promise<void> {
    await this.connection.enqueueTask(async (driver) => {
      await driver.executeScript(`DROP TABLE IF EXISTS "${this.table.name}"`);
      this.connection.tableNames.delete(this.table.name);
    });
    await this.close();
  }

  async close(): Promise<void> {
    this.changes.complete();
  }

  private getId(document: T): string {
    return document[this.table.primaryPath as keyof T] as string;
  }

  private getCheckpoint(document: RxDocumentData<T>): Checkpoint {
    return { id: this.getId(document), lwt: document._meta.lwt };
  }
}
