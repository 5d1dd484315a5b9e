import { openSqliteBackend } from '../data/sqlite/backend';
import type { StorageBackend } from '../domain/storage';
import { computeSha256 } from '../platform/hash';
import { openSqliteDriver } from '../platform/sqlite-driver';

export async function openStorage(): Promise<StorageBackend> {
  return openSqliteBackend(await openSqliteDriver(), computeSha256);
}
