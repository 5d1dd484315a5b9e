const MAX_QUOTED_LENGTH = 40;

/** Invalid input in a file or in one of its rows. `message` is shown to the user as it is. */
export class ImportError extends Error {}

/** Quotes `value` for an error message, truncated to `MAX_QUOTED_LENGTH`. */
export function quoteValue(value: string): string {
  return value.length > MAX_QUOTED_LENGTH
    ? `“${value.slice(0, MAX_QUOTED_LENGTH)}…”`
    : `“${value}”`;
}
