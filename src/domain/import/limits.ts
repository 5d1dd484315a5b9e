/** Sixty years of four drinks a day are 88,000 rows, or 13 MB in the app's own CSV. */
export const MAX_CSV_SIZE_MB = 50;

/** Higher than `MAX_CSV_SIZE_MB`, because each brew in a backup holds a copy of its recipe. */
export const MAX_JSON_SIZE_MB = 200;

/** The local hour given to a row that has a date but no time. */
export const ASSUMED_HOUR = 12;

export const MAX_SIP_MINUTES = 24 * 60;
