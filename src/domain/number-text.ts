const DECIMAL_PATTERN = /^-?(\d+[.,]?\d*|[.,]\d+)$/;
const THOUSANDS_PATTERN = /^[1-9]\d{0,2}([.,])\d{3}(\1\d{3})*((?!\1)[.,]\d*)?$/;

/** Parses `text` with a point or a comma as its decimal separator. Returns `null` if invalid. */
export function parseDecimal(text: string): number | null {
  const trimmed = text.trim();
  return DECIMAL_PATTERN.test(trimmed) ? Number(trimmed.replace(',', '.')) : null;
}

/**
 * Like `parseDecimal`, for quantities that nobody gives to three decimal places (mg, ml, grams of
 * water): "1,200" and "1.200" are both 1200.
 */
export function parseAmount(text: string): number | null {
  const thousandsSeparator = THOUSANDS_PATTERN.exec(text.trim())?.[1];
  return parseDecimal(thousandsSeparator ? text.replaceAll(thousandsSeparator, '') : text);
}
