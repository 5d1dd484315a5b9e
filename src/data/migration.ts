import {
  addRxPlugin,
  getAllCollectionDocuments,
  getRxReplicationMetaInstanceSchema,
  type RxCollection,
  type RxDatabase,
} from 'rxdb/plugins/core';

import type { Collections } from './collections';

type StoredSchema = RxCollection['schema']['jsonSchema'];

/** Oldest first. There are several if the migration of an earlier release never finished. */
async function findOldSchemas({ database, name, schema }: RxCollection): Promise<StoredSchema[]> {
  if (schema.version === 0) return [];
  const storedCollections = await getAllCollectionDocuments(database.internalStore);
  return storedCollections
    .filter(({ data }) => data.name === name && data.version < schema.version)
    .map(({ data }) => data.schema)
    .sort((first, second) => first.version - second.version);
}

/**
 * RxDB advances its checkpoint past a batch whose strategy threw. The next attempt would skip that
 * batch and then drop the old table. Without the checkpoint it starts over, and keeps the documents
 * that were already copied. The instance's name is internal to RxDB, whose version is pinned.
 */
async function removeMigrationCheckpoint(
  { database, name }: RxCollection,
  oldSchema: StoredSchema,
): Promise<void> {
  const instance = await database.storage.createStorageInstance({
    databaseName: database.name,
    databaseInstanceToken: database.token,
    collectionName: `rx-migration-state-meta-${name}-${oldSchema.version}`,
    schema: getRxReplicationMetaInstanceSchema(oldSchema, false),
    multiInstance: database.multiInstance,
    options: {},
    devMode: false,
  });
  await instance.remove();
}

async function migrateCollection(collection: RxCollection, oldSchema: StoredSchema): Promise<void> {
  const { RxDBMigrationSchemaPlugin, RxMigrationState } =
    await import('rxdb/plugins/migration-schema');
  addRxPlugin(RxDBMigrationSchemaPlugin);
  await removeMigrationCheckpoint(collection, oldSchema);

  // One state migrates only the oldest stored version, and `getMigrationState` would reuse it.
  const migration = new RxMigrationState(collection, collection.migrationStrategies);
  await migration.startMigration();

  // `startMigration` resolves on failure too, and stores the error with copies of the documents.
  // The error is removed so that those copies do not outlive `eraseUserData`.
  let cause: unknown;
  await migration.updateStatus((status) => {
    cause = status.error;
    delete status.error;
    return status;
  });
  const [remainingSchema] = await findOldSchemas(collection);
  if (remainingSchema?.version === oldSchema.version) {
    throw new Error(`Migration of "${collection.name}" from version ${oldSchema.version} failed`, {
      cause,
    });
  }
}

/** Migrates every stored version that is older than its collection's schema. */
export async function migrateCollections(database: RxDatabase<Collections>): Promise<void> {
  for (const collection of Object.values<RxCollection>(database.collections)) {
    for (const oldSchema of await findOldSchemas(collection)) {
      await migrateCollection(collection, oldSchema);
    }
  }
}
