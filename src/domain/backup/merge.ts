import type { BackupRecord } from './backup-format';
import { scaleProgress, visitInBatches, type ProgressReporter } from './progress';
import type { Settings } from '../settings/schema';

/** Favourites and recommendations have no `updatedAt`: they are immutable, so never newer. */
export function isNewer<T extends BackupRecord | Settings>(incoming: T, stored: T): boolean {
  return 'updatedAt' in incoming && 'updatedAt' in stored && incoming.updatedAt > stored.updatedAt;
}

interface MergeInput<T> {
  incoming: readonly T[];
  stored: readonly T[];
  primaryKey: keyof T;
}

interface MergeResult<T> {
  /** The incoming records that are missing from the store or newer than the stored ones. */
  changes: T[];
  /** How many of `changes` replace a stored record. */
  updateCount: number;
}

/** If `incoming` repeats a primary key, its newest record wins. */
export async function mergeRecords<T extends BackupRecord>(
  { incoming, stored, primaryKey }: MergeInput<T>,
  reportProgress: ProgressReporter,
): Promise<MergeResult<T>> {
  const storedByKey = new Map<unknown, T>();
  await visitInBatches(stored, scaleProgress(reportProgress, 0, 0.5), (record) => {
    storedByKey.set(record[primaryKey], record);
  });

  const changesByKey = new Map<unknown, T>();
  const updatedKeys = new Set<unknown>();
  await visitInBatches(incoming, scaleProgress(reportProgress, 0.5, 1), (record) => {
    const key = record[primaryKey];
    const current = changesByKey.get(key) ?? storedByKey.get(key);
    if (current && !isNewer(record, current)) return;
    changesByKey.set(key, record);
    if (storedByKey.has(key)) updatedKeys.add(key);
  });
  return { changes: [...changesByKey.values()], updateCount: updatedKeys.size };
}
