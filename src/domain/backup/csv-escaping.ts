const FORMULA = String.raw`[=+\-@]`;
const NUMERIC_TEXT = String.raw`\d[\d\s.,:/%e-]*$`;

/** The values of the Date and Time columns, which a spreadsheet should convert. */
const EXPORTED_DATE_OR_TIME = String.raw`(\d{4}-\d{2}-\d{2}|\d{2}:\d{2}:\d{2})$`;

/**
 * Text that a spreadsheet would evaluate as a formula or convert to a number or date. It also
 * matches after leading apostrophes, which makes escaping with one more reversible.
 */
export const NEEDS_ESCAPE_PATTERN = new RegExp(
  String.raw`^(?!${EXPORTED_DATE_OR_TIME})['\s]*(${FORMULA}|${NUMERIC_TEXT})`,
  'i',
);

/** Removes the apostrophe that an export puts before text matching `NEEDS_ESCAPE_PATTERN`. */
export function unescapeCell(cell: string): string {
  return cell.startsWith("'") && NEEDS_ESCAPE_PATTERN.test(cell) ? cell.slice(1) : cell;
}
