import { createHash } from 'node:crypto';

import type { Database } from 'better-sqlite3';

import type { SqlDriver } from '../../src/domain/storage';

/** The phone's driver on better-sqlite3. Like that one, it prepares the statement on every call. */
export function createNodeDriver(database: Database): SqlDriver {
  return {
    async executeScript(sql) {
      database.exec(sql);
    },
    async runStatement(sql, parameters) {
      database.prepare(sql).run(...parameters);
    },
    async selectRows<Row>(sql: string, parameters: string[]) {
      return database.prepare<string[], Row>(sql).all(...parameters);
    },
    async close() {
      database.close();
    },
  };
}

export async function computeNodeSha256(input: unknown) {
  return createHash('sha256')
    .update(input as string)
    .digest('hex');
}
