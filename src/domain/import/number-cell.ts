import { parseAmount } from '../number-text';

export type NumberParser = (text: string) => number | null;

/** A space or an apostrophe between thousands, as in "1 000". */
const DIGIT_GROUPING_PATTERN = /(\d)[\s'’](\d{3})/g;

const EXPONENT_PATTERN = /^\d+([.,]\d+)?e[+-]?\d+$/i;

/** "354.882", as a conversion from ounces gives. Read as thousands, no drink is that large. */
const COMPUTED_DECIMAL_PATTERN = /^\d{2,3}\.\d{3}$/;

/** Parses an amount in mg or ml. As in a form, "1,200" and "1.200" are both 1200. */
export function parseNumberCell(cell: string): number | null {
  const text = cell.trim().replace(DIGIT_GROUPING_PATTERN, '$1$2');
  if (EXPONENT_PATTERN.test(text)) return Number(text.replace(',', '.'));
  return COMPUTED_DECIMAL_PATTERN.test(text) ? Number(text) : parseAmount(text);
}

/** For the app's own export, where "2.125" is a decimal. It never writes "1.200": a user did. */
export function parseExportedNumber(cell: string): number | null {
  const value = Number(cell);
  return Number.isFinite(value) && String(value) === cell ? value : parseNumberCell(cell);
}
