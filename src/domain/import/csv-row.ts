import {
  findVolumeUnit,
  parseCaffeineMg,
  parseVolumeMl,
  splitQuantity,
  type VolumeUnit,
} from './amounts';
import type { ColumnMapping } from './columns';
import type { MetadataParser } from './csv-metadata';
import { getTextCell, getValueCell, type CsvRow } from './csv-table';
import type { DateOrder } from './date-text';
import { ImportError, quoteValue } from './import-error';
import type { ParsedRow, RowWarning } from './intake-log';
import { MAX_SIP_MINUTES } from './limits';
import type { NumberParser } from './number-cell';
import { parseTimestamp } from './timestamp';
import { parseDecimal } from '../number-text';

/** What is the same for every row of a file. */
export interface RowContext {
  columns: ColumnMapping;
  columnCount: number;
  dateOrder: DateOrder;
  /** The zone named in a header such as "Time (UTC)", or an empty string. */
  headerZoneText: string;
  headerVolumeUnit: VolumeUnit | null;
  assumedVolumeUnit: VolumeUnit;
  parseNumber: NumberParser;
  parseMetadata: MetadataParser | null;
}

/** An unquoted delimiter, as in `1,200`, shifts the later cells and would be read as 1 mg. */
function hasShiftedCells({ cells }: CsvRow, { columns, columnCount }: RowContext): boolean {
  if (cells.length <= columnCount) return false;
  const hasExtraValues = cells.slice(columnCount).some((cell) => cell.trim() !== '');
  const hasSplitThousands = /^[1-9],\d{3}\b/.test(cells.slice(columns.caffeine).join(','));
  return hasExtraValues || hasSplitThousands;
}

/** The volume is optional, so an invalid one ("Large") is a warning and not a rejection. */
function parseVolume(
  row: CsvRow,
  context: RowContext,
): { volumeMl: number | null; warnings: RowWarning[] } {
  const text = getValueCell(row, context.columns.volume);
  if (!text || parseDecimal(text) === 0) return { volumeMl: null, warnings: [] };

  const quantity = splitQuantity(text);
  const unitText = quantity.unitText || getValueCell(row, context.columns.unit);
  const unit = unitText
    ? findVolumeUnit(unitText)
    : (context.headerVolumeUnit ?? context.assumedVolumeUnit);
  const volumeMl = unit && parseVolumeMl(quantity.numberText, unit, context.parseNumber);
  if (volumeMl === null) return { volumeMl, warnings: ['invalidVolume'] };

  const isUnitAssumed = !unitText && !context.headerVolumeUnit;
  return { volumeMl, warnings: isUnitAssumed ? ['assumedVolumeUnit'] : [] };
}

function parseSipMinutes(text: string): number {
  const minutes = text ? parseDecimal(text) : 0;
  if (minutes !== null && minutes >= 0 && minutes <= MAX_SIP_MINUTES) return minutes;
  throw new ImportError(`${quoteValue(text)} isn’t a duration of 0 to ${MAX_SIP_MINUTES} minutes.`);
}

/** Throws an `ImportError` that names the cause if `row` is invalid. */
export function parseCsvRow(row: CsvRow, context: RowContext): ParsedRow {
  if (row.errorMessage) throw new ImportError(row.errorMessage);
  if (hasShiftedCells(row, context)) {
    throw new ImportError(
      'There are more values than columns. Put a value with a comma in quotes.',
    );
  }

  const { columns } = context;
  const { takenAt, isTimeAssumed, wallClockMs } = parseTimestamp(
    {
      dateText: getValueCell(row, columns.date),
      timeText: getValueCell(row, columns.time),
      zoneText: context.headerZoneText || getValueCell(row, columns.zone),
    },
    context.dateOrder,
  );
  const { volumeMl, warnings } = parseVolume(row, context);
  const { milliseconds = 0, ...metadata } = context.parseMetadata?.(row) ?? {};
  return {
    values: {
      name: getTextCell(row, columns.name),
      caffeineMg: parseCaffeineMg(getValueCell(row, columns.caffeine), context.parseNumber),
      volumeMl,
      takenAt: takenAt + milliseconds,
      sipMinutes: parseSipMinutes(getValueCell(row, columns.sipMinutes)),
      ...metadata,
    },
    wallClockMs,
    warnings: isTimeAssumed ? [...warnings, 'assumedTime'] : warnings,
  };
}
