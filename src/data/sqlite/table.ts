import {
  getPrimaryFieldOfPrimaryKey,
  type JsonSchema,
  type RxStorageInstanceCreationParams,
} from 'rxdb/plugins/core';

/** One version of one collection. Each row holds a primary key and the document as JSON. */
export interface Table {
  name: string;
  primaryPath: string;
  schema: JsonSchema;
  indexes: string[][];
}

export function describeTable<T>({
  databaseName,
  collectionName,
  schema,
}: RxStorageInstanceCreationParams<T, unknown>): Table {
  return {
    name: `${databaseName}-${collectionName}-${schema.version}`,
    primaryPath: getPrimaryFieldOfPrimaryKey(schema.primaryKey),
    schema: schema as JsonSchema,
    indexes: (schema.indexes ?? []).map((index) => [index].flat()),
  };
}

/** SQLite uses an expression index only for a query that repeats the same expression. */
export function buildFieldSql(table: Table, path: string): string {
  return path === table.primaryPath ? 'id' : `json_extract(data, '$.${path}')`;
}

export function getIndexName(table: Table, paths: string[]): string {
  return `${table.name}:${paths.join(',')}`;
}

export function buildCreateTableSql(table: Table): string {
  const indexStatements = table.indexes.map((paths) => {
    const expressions = paths.map((path) => buildFieldSql(table, path)).join(', ');
    return `CREATE INDEX "${getIndexName(table, paths)}" ON "${table.name}" (${expressions});`;
  });
  return [
    `CREATE TABLE "${table.name}" (id TEXT NOT NULL PRIMARY KEY, data TEXT NOT NULL);`,
    ...indexStatements,
  ].join('\n');
}

/** The statement's parameter is a JSON array of documents. */
export function buildUpsertSql(table: Table): string {
  return `INSERT OR REPLACE INTO "${table.name}" (id, data)
    SELECT json_extract(value, '$.${table.primaryPath}'), value FROM json_each(?)`;
}

/** The statement's parameter is a JSON array of primary keys. */
export function buildSelectByIdsSql(table: Table): string {
  return `SELECT data FROM "${table.name}" WHERE id IN (SELECT value FROM json_each(?))`;
}
