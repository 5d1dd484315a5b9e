import { parseCaffeineHealthLog } from './caffeine-health';
import { detectCsvOptions, type CsvOptions } from './csv-log';
import { parseCsvTable, type CsvTable } from './csv-table';
import { ImportError } from './import-error';
import type { IntakeLog } from './intake-log';
import { MAX_CSV_SIZE_MB, MAX_JSON_SIZE_MB } from './limits';
import { parseBackup } from './parse-backup';
import { BACKUP_FORMAT, type Backup } from '../backup/backup-format';
import type { ProgressReporter } from '../backup/progress';
import type { PickedFile } from '../files';

const BYTES_PER_MB = 1_000_000;

const NOT_UTF8_MESSAGE =
  'This file isn’t UTF-8 text. In your spreadsheet, choose Save As and then “CSV UTF-8”, and import that file.';

/** An object or an array of objects. A CSV may start with a bracket too, as in "[Date]". */
const JSON_START_PATTERN = /^\s*(\{|\[\s*[{\]])/;

export type ImportSource =
  | { kind: 'backup'; backup: Backup }
  | { kind: 'caffeineHealth'; log: IntakeLog }
  | { kind: 'csv'; table: CsvTable; options: CsvOptions };

function hasJsonExtension(file: PickedFile): boolean {
  return /\.json$/i.test(file.name);
}

function assertSizeWithinLimit(file: PickedFile): void {
  const limitMb = hasJsonExtension(file) ? MAX_JSON_SIZE_MB : MAX_CSV_SIZE_MB;
  const sizeMb = Math.ceil(file.sizeBytes / BYTES_PER_MB);
  if (sizeMb > limitMb) {
    throw new ImportError(`This file is too large: ${sizeMb} MB, and the limit is ${limitMb} MB.`);
  }
}

function decodeText(bytes: Uint8Array): string {
  try {
    return new TextDecoder('utf-8', { fatal: true }).decode(bytes);
  } catch {
    throw new ImportError(NOT_UTF8_MESSAGE);
  }
}

function parseJson(text: string): Record<string, unknown> {
  try {
    return JSON.parse(text) ?? {};
  } catch {
    throw new ImportError(
      'This file is damaged: it is cut short or isn’t valid JSON. Try another copy.',
    );
  }
}

async function parseJsonSource(
  text: string,
  reportProgress: ProgressReporter,
): Promise<ImportSource> {
  const document = parseJson(text);
  if (document.format === BACKUP_FORMAT) {
    return { kind: 'backup', backup: await parseBackup(document, reportProgress) };
  }
  if (Array.isArray(document.consumptionLog)) {
    const log = await parseCaffeineHealthLog(document.consumptionLog, reportProgress);
    return { kind: 'caffeineHealth', log };
  }
  throw new ImportError(
    'This file isn’t a backup from this app or from Caffeine Health. From another tracker, export a CSV.',
  );
}

/** Identifies the format of `file` and parses it. Throws an `ImportError` if it is invalid. */
export async function readSource(
  file: PickedFile,
  reportProgress: ProgressReporter,
): Promise<ImportSource> {
  assertSizeWithinLimit(file);
  const text = decodeText(await file.readBytes());
  // ASCII saved as UTF-16 without a byte order mark is valid UTF-8, with a NUL in every character.
  if (text.includes('\0')) throw new ImportError(NOT_UTF8_MESSAGE);
  if (!/\S/.test(text)) throw new ImportError('This file is empty.');
  await reportProgress(0);

  if (hasJsonExtension(file) || JSON_START_PATTERN.test(text)) {
    return parseJsonSource(text, reportProgress);
  }
  const table = await parseCsvTable(text, reportProgress);
  return { kind: 'csv', table, options: detectCsvOptions(table) };
}
