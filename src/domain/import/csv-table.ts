import { maxBy } from 'es-toolkit/array/maxBy';
import Papa from 'papaparse';

import { findTableStart, isDataRow, type TableStart } from './csv-layout';
import { ImportError } from './import-error';
import { unescapeCell } from '../backup/csv-escaping';
import type { ProgressReporter } from '../backup/progress';

const DELIMITERS = [',', ';', '\t', '|'];
const NON_ASCII_PATTERN = /[^ -~]/;
const HEADER_SEARCH_LINE_COUNT = 50;

/** Also the most lines that one quoted cell can span. */
const CHUNK_LINE_COUNT = 200;

const INVALID_QUOTES_MESSAGE = 'A quotation mark is unclosed or misplaced.';
const ABOVE_HEADER_MESSAGE = 'This row is above the column names.';

export interface CsvRow {
  /** The 1-based line of the file on which the row starts. */
  lineNumber: number;
  cells: string[];
  /** Set if the row is invalid under any column mapping. */
  errorMessage?: string;
}

export interface CsvTable {
  /** Empty strings if the file has no header row. */
  headers: string[];
  rows: CsvRow[];
}

/** Parses from `lines[startIndex]` to the end of one chunk, or to its first quoting error. */
function parseChunk(
  lines: readonly string[],
  startIndex: number,
  delimiter: string,
): { rows: CsvRow[]; nextIndex: number } {
  const chunkLines = lines.slice(startIndex, startIndex + CHUNK_LINE_COUNT);
  const { data, errors } = Papa.parse<string[]>(chunkLines.join('\n'), {
    delimiter,
    newline: '\n',
  });
  const errorRowIndex = errors[0]?.row;
  // Reject one line only: an unclosed quote would otherwise consume all the rows after it.
  if (errorRowIndex === 0) {
    const row = { lineNumber: startIndex + 1, cells: [], errorMessage: INVALID_QUOTES_MESSAGE };
    return { rows: [row], nextIndex: startIndex + 1 };
  }

  // An error in a later row may be a quoted cell cut by the chunk's end: the next chunk retries it.
  const rows: CsvRow[] = [];
  let lineIndex = startIndex;
  for (const cells of data.slice(0, errorRowIndex)) {
    const content = cells.join('');
    if (content.trim()) rows.push({ lineNumber: lineIndex + 1, cells });
    lineIndex += content.split('\n').length;
  }
  return { rows, nextIndex: errors.length > 0 ? lineIndex : startIndex + chunkLines.length };
}

/** Returns the non-blank rows of `lines`. */
async function parseRows(
  lines: readonly string[],
  delimiter: string,
  reportProgress?: ProgressReporter,
): Promise<CsvRow[]> {
  const rows: CsvRow[] = [];
  let lineIndex = 0;
  while (lineIndex < lines.length) {
    const chunk = parseChunk(lines, lineIndex, delimiter);
    rows.push(...chunk.rows);
    lineIndex = chunk.nextIndex;
    await reportProgress?.(lineIndex / lines.length);
  }
  return rows;
}

/**
 * Chooses the delimiter that reveals the best header. Papa Parse's own detection is misled by title
 * rows and decimal commas. Excel's `sep=;` line counts as a title row.
 */
async function detectLayout(lines: readonly string[]): Promise<TableStart & { delimiter: string }> {
  const layouts = [];
  for (const delimiter of DELIMITERS) {
    const rows = await parseRows(lines.slice(0, HEADER_SEARCH_LINE_COUNT), delimiter);
    const tableStart = findTableStart(rows.map((row) => row.cells));
    if (tableStart) layouts.push({ ...tableStart, delimiter });
  }
  const layout = maxBy(layouts, ({ score }) => score);
  if (layout) return layout;
  throw new ImportError(
    'No columns were found in this file. A CSV needs a date and caffeine in mg, separated by commas, semicolons or tabs.',
  );
}

export async function parseCsvTable(
  text: string,
  reportProgress: ProgressReporter,
): Promise<CsvTable> {
  const lines = text.split(/\r\n|\r|\n/);
  const { delimiter, rowIndex, hasHeader } = await detectLayout(lines);
  const rows = await parseRows(lines, delimiter, reportProgress);
  const firstCells = rows[rowIndex]?.cells ?? [];
  if (!hasHeader) return { headers: firstCells.map(() => ''), rows: rows.slice(rowIndex) };

  const misplacedRows = rows
    .slice(0, rowIndex)
    .filter((row) => isDataRow(row.cells))
    .map((row) => ({ ...row, errorMessage: ABOVE_HEADER_MESSAGE }));
  return {
    headers: firstCells.map((cell) => cell.trim()),
    rows: [...misplacedRows, ...rows.slice(rowIndex + 1)],
  };
}

/** The trimmed, unescaped cell of `row` at `columnIndex`, or an empty string if there is none. */
export function getTextCell(row: CsvRow, columnIndex: number | undefined): string {
  return columnIndex === undefined ? '' : unescapeCell(row.cells[columnIndex]?.trim() ?? '');
}

/** Like `getTextCell`, with full-width characters and no-break spaces converted to ASCII. */
export function getValueCell(row: CsvRow, columnIndex: number | undefined): string {
  const text = getTextCell(row, columnIndex);
  return NON_ASCII_PATTERN.test(text) ? text.normalize('NFKC') : text;
}
