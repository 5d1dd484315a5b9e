import { findVolumeUnit } from './amounts';
import { detectColumns, normalizeHeader, type ColumnMapping } from './columns';
import { createMetadataParser } from './csv-metadata';
import { parseCsvRow, type RowContext } from './csv-row';
import type { CsvTable } from './csv-table';
import { detectDateOrder, type DateSample } from './date-order';
import type { DateOrder } from './date-text';
import { buildIntakeLog, type IntakeLog } from './intake-log';
import { parseExportedNumber, parseNumberCell } from './number-cell';
import { scaleProgress, type ProgressReporter } from '../backup/progress';
import type { Settings } from '../settings/schema';

const HEADER_ZONE_PATTERN = /(utc|gmt)(\s*[+-][\d:]+)?/i;

/** What the user can correct in the preview. */
export interface CsvOptions {
  columns: ColumnMapping;
  /** The user's answer for a file with ambiguous dates. */
  dateOrder: DateOrder | null;
  /** Applies to volumes for which the file names no unit. */
  volumeUnit: Settings['volumeUnit'];
}

interface CsvResult {
  /** `null` until the options give a date column, a caffeine column and any needed date order. */
  log: IntakeLog | null;
  ambiguousDate: DateSample | null;
}

export function detectCsvOptions(table: CsvTable): CsvOptions {
  return { columns: detectColumns(table.headers), dateOrder: null, volumeUnit: 'ml' };
}

function getHeader(table: CsvTable, columnIndex: number | undefined): string {
  return columnIndex === undefined ? '' : (table.headers[columnIndex] ?? '');
}

export async function parseCsvLog(
  table: CsvTable,
  options: CsvOptions,
  reportProgress: ProgressReporter,
): Promise<CsvResult> {
  const { columns } = options;
  if (columns.date === undefined || columns.caffeine === undefined) {
    return { log: null, ambiguousDate: null };
  }
  const { order, ambiguousDate } = await detectDateOrder(
    table.rows,
    columns.date,
    scaleProgress(reportProgress, 0, 0.1),
  );
  const dateOrder = order ?? options.dateOrder;
  if (!dateOrder) return { log: null, ambiguousDate };

  const parseMetadata = await createMetadataParser(table, scaleProgress(reportProgress, 0.1, 0.2));
  const timestampHeaders = `${getHeader(table, columns.date)} ${getHeader(table, columns.time)}`;
  const context: RowContext = {
    columns,
    columnCount: table.headers.length,
    dateOrder,
    headerZoneText: HEADER_ZONE_PATTERN.exec(timestampHeaders)?.[0] ?? '',
    headerVolumeUnit: findVolumeUnit(normalizeHeader(getHeader(table, columns.volume))),
    assumedVolumeUnit: options.volumeUnit,
    parseNumber: parseMetadata ? parseExportedNumber : parseNumberCell,
    parseMetadata,
  };
  const log = await buildIntakeLog(
    table.rows,
    {
      parseRow: (row) => parseCsvRow(row, context),
      getLocation: (row) => `Line ${row.lineNumber}`,
    },
    scaleProgress(reportProgress, 0.2, 1),
  );
  return { log, ambiguousDate };
}
