import { parseDate, type DateOrder, type ParsedDate } from './date-text';
import { ImportError, quoteValue } from './import-error';
import { ASSUMED_HOUR } from './limits';
import { parseTime, type ParsedTime } from './time-text';
import { convertFromZone } from './time-zone';
import { SECOND_MS, type Instant } from '../time';

const UNIX_SECONDS_PATTERN = /^\d{10}(\.\d+)?$/;
const UNIX_MILLISECONDS_PATTERN = /^\d{13}$/;
const SERIAL_DATE_PATTERN = /^[3-6]\d{4}([.,]\d+)?$/;
const MIDNIGHT_PATTERN = /^(0?0:00(:00(\.0+)?)?(?![:.\d])|12:00(:00)? ?am)/;

/** 1 January 1970 in a spreadsheet's day count. */
const UNIX_EPOCH_SERIAL = 25_569;
const SECONDS_PER_DAY = 86_400;

/** A later year is a typing error. */
const MAX_YEAR = 2199;

interface TimestampCells {
  dateText: string;
  timeText: string;
  /** Applies if the time names no zone itself. If empty, the device's zone applies. */
  zoneText: string;
}

interface ParsedTimestamp {
  takenAt: Instant;
  isTimeAssumed: boolean;
  /** For a time without a zone, that time read as UTC, which is the same on every device. */
  wallClockMs?: number;
}

/** Rewrites a spreadsheet's serial date ("46328.5") as ISO text, and returns other text as it is. */
function expandSerialDate(text: string): string {
  if (!SERIAL_DATE_PATTERN.test(text)) return text;
  const days = Number(text.replace(',', '.')) - UNIX_EPOCH_SERIAL;
  const isoText = new Date(Math.round(days * SECONDS_PER_DAY) * SECOND_MS).toISOString();
  return isoText.replace(Number.isInteger(days) ? /T.*/ : 'Z', '');
}

function getWallClockMs({ year, monthIndex, day }: ParsedDate, time: ParsedTime): number {
  return Date.UTC(year, monthIndex, day, time.hour, time.minute, time.second, time.millisecond);
}

function convertToInstant(date: ParsedDate, time: ParsedTime, zoneText: string): Instant {
  const { year, monthIndex, day } = date;
  const { hour, minute, second, millisecond } = time;
  if (!zoneText)
    return new Date(year, monthIndex, day, hour, minute, second, millisecond).getTime();

  const instant = convertFromZone(getWallClockMs(date, time), zoneText);
  if (instant === null) {
    throw new ImportError(
      `${quoteValue(zoneText)} isn’t a time zone such as +01:00 or Europe/Paris.`,
    );
  }
  return instant;
}

/** Chooses between the time in the date cell and the one in the time cell. */
function selectTimeText(date: ParsedDate, timeCell: string, order: DateOrder): string {
  // Spreadsheets pad a plain date with midnight, and a plain time with an arbitrary date.
  const dateHasTime = date.timeText !== '' && !MIDNIGHT_PATTERN.test(date.timeText);
  if (dateHasTime || !timeCell) return date.timeText;
  return parseDate(timeCell, order)?.timeText || timeCell;
}

/** Throws an `ImportError` that names the invalid cell. */
export function parseTimestamp(cells: TimestampCells, order: DateOrder): ParsedTimestamp {
  const { dateText } = cells;
  if (!dateText) throw new ImportError('The date is missing.');
  if (UNIX_MILLISECONDS_PATTERN.test(dateText)) {
    return { takenAt: Number(dateText), isTimeAssumed: false };
  }
  if (UNIX_SECONDS_PATTERN.test(dateText)) {
    return { takenAt: Math.round(Number(dateText) * SECOND_MS), isTimeAssumed: false };
  }

  const date = parseDate(expandSerialDate(dateText), order);
  if (!date) throw new ImportError(`${quoteValue(dateText)} isn’t a date such as 2026-11-02.`);

  const timeText = selectTimeText(date, cells.timeText, order);
  const isTimeAssumed = timeText === '';
  const time = parseTime(isTimeAssumed ? `${ASSUMED_HOUR}:00` : timeText);
  if (!time) throw new ImportError(`${quoteValue(timeText)} isn’t a time such as 14:30.`);

  const zoneText = isTimeAssumed ? '' : time.zoneText || cells.zoneText;
  const takenAt = convertToInstant(date, time, zoneText);
  if (takenAt < 0 || date.year > MAX_YEAR) {
    throw new ImportError(`${quoteValue(dateText)} isn’t between 1970 and ${MAX_YEAR}.`);
  }
  return { takenAt, isTimeAssumed, wallClockMs: zoneText ? undefined : getWallClockMs(date, time) };
}
