import { isExists } from 'date-fns/isExists';

export const DATE_ORDERS = ['dayFirst', 'monthFirst', 'yearFirst'] as const;
export type DateOrder = (typeof DATE_ORDERS)[number];

export interface ParsedDate {
  year: number;
  monthIndex: number;
  day: number;
  /** Whatever follows the date, such as "8:00 pm". */
  timeText: string;
}

const MONTH_NAMES =
  'january february march april may june july august september october november december'.split(
    ' ',
  );

/** Two-digit years below this value are in the 2000s, as in POSIX. */
const CENTURY_PIVOT = 69;

const WEEKDAY_PATTERN = /^(mon|tue|wed|thu|fri|sat|sun)[a-z]*[.,\s]+/;
const TIME_SEPARATOR_PATTERN = /^[\s.,_t-]*(at\s+)?/;

const YEAR = String.raw`(?<year>\d{4}|\d{2})`;
const ORDINAL_DAY = String.raw`(?<day>\d{1,2})(?:st|nd|rd|th)?`;
const MONTH_NAME = '(?<month>[a-z]{3,9})';
const SEPARATOR = '[-/.] ?';

function compilePattern(source: string): RegExp {
  // The lookahead stops the hour in "2 Nov 08:00" from matching as a year.
  return new RegExp(String.raw`^${source}(?![\d:])`);
}

const UNAMBIGUOUS_PATTERNS = [
  String.raw`(?<year>\d{4})${SEPARATOR}(?<month>\d{1,2}|[a-z]{3,9})${SEPARATOR}(?<day>\d{1,2})`,
  String.raw`(?<year>(?:19|20)\d{2})(?<month>\d{2})(?<day>\d{2})`,
  `${ORDINAL_DAY}[-/. ]*(?:of )?${MONTH_NAME}[-/., ]*${YEAR}`,
  `${MONTH_NAME}[-/. ]+${ORDINAL_DAY}[-/, ]+${YEAR}`,
].map(compilePattern);

const NUMERIC_PATTERNS: Record<DateOrder, RegExp> = {
  dayFirst: compilePattern(
    String.raw`(?<day>\d{1,2})${SEPARATOR}(?<month>\d{1,2})${SEPARATOR}${YEAR}`,
  ),
  monthFirst: compilePattern(
    String.raw`(?<month>\d{1,2})${SEPARATOR}(?<day>\d{1,2})${SEPARATOR}${YEAR}`,
  ),
  yearFirst: compilePattern(String.raw`(?<year>\d{2})-(?<month>\d{2})-(?<day>\d{2})`),
};

function parseYear(text: string): number {
  const year = Number(text);
  if (text.length > 2) return year;
  return year + (year < CENTURY_PIVOT ? 2000 : 1900);
}

function parseMonthIndex(text: string): number {
  return /^\d/.test(text)
    ? Number(text) - 1
    : MONTH_NAMES.findIndex((name) => name.startsWith(text));
}

/**
 * Parses the date at the start of `text`, or returns `null`. `order` applies only to numeric dates
 * such as 02/11/2026. `Date.parse` is unusable here: its formats differ between Hermes and V8.
 */
export function parseDate(text: string, order: DateOrder): ParsedDate | null {
  const normalized = text.trim().toLowerCase().replace(/\s+/g, ' ').replace(WEEKDAY_PATTERN, '');
  for (const pattern of [...UNAMBIGUOUS_PATTERNS, NUMERIC_PATTERNS[order]]) {
    const match = pattern.exec(normalized);
    if (!match?.groups) continue;
    const year = parseYear(match.groups.year ?? '');
    const monthIndex = parseMonthIndex(match.groups.month ?? '');
    const day = Number(match.groups.day);
    if (!isExists(year, monthIndex, day)) return null;
    const timeText = normalized.slice(match[0].length).replace(TIME_SEPARATOR_PATTERN, '');
    return { year, monthIndex, day, timeText };
  }
  return null;
}

export function isDateText(text: string): boolean {
  return DATE_ORDERS.some((order) => parseDate(text, order) !== null);
}
