import { chunk } from 'es-toolkit/array/chunk';
import { omit } from 'es-toolkit/object/omit';
import { firstValueFrom } from 'rxjs';

import { mergeBatch, readCollection } from './backup-records';
import { observeSettings, writeSettings } from './settings';
import type { Store } from './store';
import {
  COLLECTION_NAMES,
  buildRecordSet,
  countRecords,
  type Backup,
  type BackupRecord,
} from '../domain/backup/backup-format';
import { isNewer, mergeRecords } from '../domain/backup/merge';
import { BATCH_SIZE, scaleProgress, type ProgressReporter } from '../domain/backup/progress';
import { parseCsvLog } from '../domain/import/csv-log';
import {
  summarizeIntakes,
  type ImportPlan,
  type ImportPreview,
} from '../domain/import/import-plan';
import type { IntakeLog } from '../domain/import/intake-log';
import { selectNewIntakes } from '../domain/import/new-intakes';
import type { ImportSource } from '../domain/import/read-source';
import type { Settings } from '../domain/settings/schema';

/** Untouched defaults have an `updatedAt` of 0, so any changed settings are newer. */
async function shouldReplaceSettings(store: Store, incoming: Settings): Promise<boolean> {
  return isNewer(incoming, await firstValueFrom(observeSettings(store)));
}

async function planBackupImport(
  store: Store,
  backup: Backup,
  reportProgress: ProgressReporter,
): Promise<ImportPlan> {
  let updateCount = 0;
  const records = await buildRecordSet(reportProgress, async (name, reportShare) => {
    const result = await mergeRecords<BackupRecord>(
      {
        incoming: backup.records[name],
        stored: await readCollection(store, name, scaleProgress(reportShare, 0, 0.8)),
        primaryKey: store.database.collections[name].schema.primaryPath as keyof BackupRecord,
      },
      scaleProgress(reportShare, 0.8, 1),
    );
    updateCount += result.updateCount;
    return result.changes;
  });
  return {
    records,
    intakeSummary: summarizeIntakes(records.intakes),
    settings: (await shouldReplaceSettings(store, backup.settings)) ? backup.settings : null,
    updateCount,
    duplicateCount: countRecords(backup.records) - countRecords(records),
  };
}

async function planLogImport(
  store: Store,
  log: IntakeLog,
  reportProgress: ProgressReporter,
): Promise<ImportPlan> {
  const stored = await readCollection(store, 'intakes', scaleProgress(reportProgress, 0, 0.8));
  const intakes = await selectNewIntakes(
    log.intakes,
    stored,
    scaleProgress(reportProgress, 0.8, 1),
  );
  return {
    records: { intakes },
    intakeSummary: summarizeIntakes(intakes),
    settings: null,
    updateCount: 0,
    duplicateCount: log.intakes.length - intakes.length,
  };
}

/** Compares `source` with the store. It writes nothing. */
export async function previewImport(
  store: Store,
  source: ImportSource,
  reportProgress: ProgressReporter,
): Promise<ImportPreview> {
  if (source.kind === 'backup') {
    const plan = await planBackupImport(store, source.backup, reportProgress);
    return { plan, log: null, ambiguousDate: null };
  }
  const { log, ambiguousDate } =
    source.kind === 'csv'
      ? await parseCsvLog(source.table, source.options, scaleProgress(reportProgress, 0, 0.6))
      : { log: source.log, ambiguousDate: null };
  const plan = log && (await planLogImport(store, log, scaleProgress(reportProgress, 0.6, 1)));
  return { plan, log, ambiguousDate };
}

/** Writes `plan` in batches. It is idempotent, so after a failure it can be called again. */
export async function applyImport(
  store: Store,
  plan: ImportPlan,
  reportProgress: ProgressReporter,
): Promise<void> {
  const totalCount = countRecords(plan.records);
  const { eraseCount } = store;
  let writtenCount = 0;
  for (const name of COLLECTION_NAMES) {
    for (const batch of chunk<BackupRecord>(plan.records[name] ?? [], BATCH_SIZE)) {
      await mergeBatch(store, name, batch);
      writtenCount += batch.length;
      await reportProgress(writtenCount / totalCount);
      if (store.eraseCount !== eraseCount)
        throw new Error('The store was erased during the import');
    }
  }
  if (plan.settings && (await shouldReplaceSettings(store, plan.settings))) {
    // The omitted fields describe this device's database, not the user's choices.
    await writeSettings(store, omit(plan.settings, ['lastBackupAt', 'schemaVersion']));
  }
}
