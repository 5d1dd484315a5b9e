import { deburr } from 'es-toolkit/string/deburr';
import { words } from 'es-toolkit/string/words';

const CAFFEINE = '(caffeine|caffein|caffiene|cafeine|cafeina|caffeina|koffein|coffein)';
const MG = '(mgs?|milligrams?)';

/** For each field, patterns of a normalized header, in descending priority. */
const HEADER_PATTERNS = {
  caffeine: [
    new RegExp(`^${CAFFEINE} ?(in )?${MG}$`),
    new RegExp(`${CAFFEINE}.*\\b${MG}\\b|\\b${MG}\\b.*${CAFFEINE}`),
    new RegExp(`^(total |dietary )?${CAFFEINE}( (amount|consumed|content|dose|intake|total))?$`),
    new RegExp(`^((amount|dose|dosage|intake|total|value) )?(in )?${MG}$`),
  ],
  date: [
    /^(date|datum|fecha|data)$/,
    /^(date ?(and )?time|time ?stamp|when|(taken|consumed|drunk|started|logged)( at| on)?)\b/,
    /\b(date|datetime|timestamp)\b/,
    /^(day|start|created( at)?)$/,
  ],
  zone: [/^(time ?zone|zone|tz|(utc |gmt |time ?zone )?offset)$/],
  time: [/^(time|time of day|uhrzeit|zeit|heure|hora|ora|tijd)$/, /\btime\b/, /^hour$/],
  name: [
    /^(drink|beverage|product|item)s?( ?name)?$/,
    /^(name|getrank|boisson|bebida|bevanda)$/,
    /^(drink|beverage|coffee|caffeine|food) (name|type|source)$/,
    /^(source|coffee|what|description|title|label|food)$/,
    /^(type|category|brand)$/,
  ],
  volume: [/^(volumen?|vol)\b(?! unit)/, /\b(ml|oz|floz|ounces)$/, /^(serving )?size$/],
  unit: [/^((volume|size|serving) )?units?$/],
  sipMinutes: [/^(sipped over|duration) min(ute)?s?$/],
};

/** A concentration, a running total or an audit field: never a value of the row's own drink. */
const EXCLUDED_HEADER_PATTERN =
  /\b(per|100|mg (ml|l|oz|fl|kg)|daily|cumulative|running|active|remaining|level|limit|goal|bed|sleep|wake|end|modified|updated|exported)\b/;

export type ColumnField = keyof typeof HEADER_PATTERNS;

/** The column index of each field that the file has. */
export type ColumnMapping = Partial<Record<ColumnField, number>>;

/** "caffeineMg", "caffeine_mg" and "Caffeine (mg)" all become "caffeine mg". */
export function normalizeHeader(header: string): string {
  // "mL" is a unit, not two camel-case words.
  return words(deburr(header).replaceAll('mL', 'ml')).join(' ').toLowerCase();
}

export function detectColumns(headers: readonly string[]): ColumnMapping {
  const candidates = headers
    .map(normalizeHeader)
    .map((header) => (EXCLUDED_HEADER_PATTERN.test(header) ? '' : header));
  const columns: ColumnMapping = {};
  for (const field of Object.keys(HEADER_PATTERNS) as ColumnField[]) {
    const columnIndex = HEADER_PATTERNS[field]
      .map((pattern) => candidates.findIndex((header) => pattern.test(header)))
      .find((index) => index >= 0);
    if (columnIndex === undefined) continue;
    columns[field] = columnIndex;
    candidates[columnIndex] = '';
  }

  // Without a date column, a "Time" column holds whole timestamps.
  const { time, ...otherColumns } = columns;
  return columns.date === undefined && time !== undefined
    ? { ...otherColumns, date: time }
    : columns;
}
