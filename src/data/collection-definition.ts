import type { MigrationStrategies, RxJsonSchema } from 'rxdb/plugins/core';

import { addTimeIndexes, wrapMigrationStrategies } from './time-index';

interface CollectionOptions<T> {
  /** The field by which records are ordered and ranges are selected. */
  timeField: keyof T & string;
  /** Required string fields that a query may filter by. */
  filterFields?: (keyof T & string)[];
  /** For each schema version after 0, the function that converts a document to it. */
  migrationStrategies?: MigrationStrategies;
}

export interface CollectionDefinition<T> {
  schema: RxJsonSchema<T>;
  timeField: string;
  migrationStrategies: MigrationStrategies;
  /** RxDB's automatic migration loses documents after a failed attempt: see `migration.ts`. */
  autoMigrate: false;
}

export function defineCollection<T>(
  schema: RxJsonSchema<T>,
  { timeField, filterFields = [], migrationStrategies = {} }: CollectionOptions<NoInfer<T>>,
): CollectionDefinition<T> {
  return {
    schema: addTimeIndexes(schema, filterFields),
    timeField,
    migrationStrategies: wrapMigrationStrategies(migrationStrategies, timeField),
    autoMigrate: false,
  };
}
