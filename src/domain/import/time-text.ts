export interface ParsedTime {
  hour: number;
  minute: number;
  second: number;
  millisecond: number;
  /** Whatever follows the time, such as "+01:00". */
  zoneText: string;
}

/** Groups: hour, minute, second, fraction of a second, "a" or "p", and the zone. */
const TIME_PATTERN =
  /^(\d{1,2})(?:[:.h](\d{2})(?:[:.](\d{2})(?:[.,](\d+))?)?)?\s*(?:([ap])\.?\s?m\b\.?|uhr|h\b)?\s*([a-z+-].*)?$/;

/** "0745" or "074500". */
const COMPACT_TIME_PATTERN = /^(\d{2})(\d{2})(\d{2})?(?![\d:])/;

/** A spreadsheet's unformatted time: "0.25" is 06:00, and must not be parsed as 00:25. */
const DAY_FRACTION_PATTERN = /^0\.\d+$/;

/** Parses a 12- or 24-hour time. Returns `null` if `text` is invalid. */
export function parseTime(text: string): ParsedTime | null {
  const normalized = text
    .toLowerCase()
    .replace(
      COMPACT_TIME_PATTERN,
      (_, hour, minute, second = '00') => `${hour}:${minute}:${second}`,
    );
  const match = TIME_PATTERN.exec(normalized);
  if (!match || DAY_FRACTION_PATTERN.test(text)) return null;

  const [, hourText, minuteText, secondText, fractionText = '', meridiem, zoneText = ''] = match;
  if (minuteText === undefined && !meridiem) return null;
  const clockHour = Number(hourText);
  const minute = Number(minuteText ?? 0);
  const second = Number(secondText ?? 0);
  if (clockHour > (meridiem ? 12 : 23) || minute > 59 || second > 59) return null;

  const hour = meridiem ? (clockHour % 12) + (meridiem === 'p' ? 12 : 0) : clockHour;
  const millisecond = Number(fractionText.padEnd(3, '0').slice(0, 3));
  return { hour, minute, second, millisecond, zoneText };
}
