import type { RxDatabaseCreator } from 'rxdb';

/** The platform's half of the database: SQLite on a phone, IndexedDB in a browser. */
export type StorageBackend = Pick<RxDatabaseCreator, 'storage' | 'multiInstance' | 'hashFunction'>;
