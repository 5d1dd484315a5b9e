import {
  addRxPlugin,
  getAllCollectionDocuments,
  getRxReplicationMetaInstanceSchema,
  type RxCollection,
  type RxDatabase,
} from 'rxdb/plugins/core';

import type { Collections } from './collections';

type StoredSchema = RxCollection['schema']['jsonSchema'];

const MIGRATION_BATCH_SIZE = 500;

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
  await migration.startMigration(MIGRATION_BATCH_SIZE);

  // `startMigration` resolves on failure too, and stores the error with copies of the documents.
  // The error is removed so that those copies do not outlive `eraseUserData`.
  let failure: Error | undefined;
  await migration.updateStatus((progress) => {
    if (progress.status !== 'DONE') {
      const message = `Migration of "${collection.name}" from version ${oldSchema.version} failed`;
      failure = new Error(message, { cause: progress.error });
    }
    delete progress.error;
    return progress;
  });
  if (failure) throw failure;
}

/** Migrates every stored version that is older than its collection's schema. */
export async function migrateCollections(database: RxDatabase<Collections>): Promise<void> {
  const versionedCollections = Object.values<RxCollection>(database.collections).filter(
    (collection) => collection.schema.version > 0,
  );
  if (versionedCollections.length === 0) return;

  const storedCollections = await getAllCollectionDocuments(database.internalStore);
  for (const collection of versionedCollections) {
    // There are several if the migration of an earlier release never finished.
    const oldSchemas = storedCollections
      .filter(
        ({ data }) => data.name === collection.name && data.version < collection.schema.version,
      )
      .map(({ data }) => data.schema)
      .sort((first, second) => first.version - second.version);
    for (const oldSchema of oldSchemas) await migrateCollection(collection, oldSchema);
  }
}
