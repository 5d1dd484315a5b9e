import { formatISO9075 } from 'date-fns/formatISO9075';
import { firstValueFrom } from 'rxjs';

import { readCollection } from './backup-records';
import { observeSettings, writeSettings } from './settings';
import type { Store } from './store';
import { buildRecordSet } from '../domain/backup/backup-format';
import { BREW_COLUMNS, INTAKE_COLUMNS, type CsvKind } from '../domain/backup/csv-columns';
import { scaleProgress, type ProgressReporter } from '../domain/backup/progress';
import { serializeBackup } from '../domain/backup/serialize-backup';
import { serializeCsv } from '../domain/backup/serialize-csv';
import type { Files } from '../domain/files';
import type { Instant } from '../domain/time';

function buildFileName(content: string, now: Instant, extension: string): string {
  return `coffee-${content}-${formatISO9075(now, { representation: 'date' })}.${extension}`;
}

/** Shares a backup of every record and the settings, and then stores `lastBackupAt`. */
export async function exportBackup(
  store: Store,
  files: Files,
  reportProgress: ProgressReporter,
): Promise<void> {
  const exportedAt = store.clock.now();
  const settings = await firstValueFrom(observeSettings(store));
  const records = await buildRecordSet(reportProgress, (name, reportShare) =>
    readCollection(store, name, reportShare),
  );
  await files.shareFile({
    name: buildFileName('backup', exportedAt, 'json'),
    mimeType: 'application/json',
    text: serializeBackup({ exportedAt, settings, records }),
  });
  await writeSettings(store, { lastBackupAt: exportedAt });
}

/** Shares all intakes or all brews as a CSV, oldest first. */
export async function exportCsv(
  store: Store,
  files: Files,
  kind: CsvKind,
  reportProgress: ProgressReporter,
): Promise<void> {
  const reportReading = scaleProgress(reportProgress, 0, 0.5);
  const reportSerializing = scaleProgress(reportProgress, 0.5, 1);
  let text: string;
  if (kind === 'intakes') {
    const intakes = await readCollection(store, 'intakes', reportReading);
    text = await serializeCsv(intakes.reverse(), INTAKE_COLUMNS, reportSerializing);
  } else {
    const brews = await readCollection(store, 'brewSessions', reportReading);
    text = await serializeCsv(brews.reverse(), BREW_COLUMNS, reportSerializing);
  }
  const name = buildFileName(kind, store.clock.now(), 'csv');
  await files.shareFile({ name, mimeType: 'text/csv', text });
}
