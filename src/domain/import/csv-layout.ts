import { maxBy } from 'es-toolkit/array/maxBy';

import { detectColumns } from './columns';
import { isDateText } from './date-text';
import { parseNumberCell } from './number-cell';

/** Exceeds any plausible cell count, so that recognized headers outrank a row's width. */
const RECOGNIZED_HEADER_SCORE = 1000;

export interface TableStart {
  /** The index of the header row or, if `hasHeader` is false, of the first data row. */
  rowIndex: number;
  hasHeader: boolean;
  /** Higher for a more plausible table. Compares the results of different delimiters. */
  score: number;
}

function countFilledCells(cells: readonly string[]): number {
  return cells.filter((cell) => cell.trim() !== '').length;
}

/** A title can have a date, but only a data row has both a date and a number. */
export function isDataRow(cells: readonly string[]): boolean {
  return cells.some(isDateText) && cells.some((cell) => parseNumberCell(cell) !== null);
}

function scoreRow(cells: readonly string[], rowIndex: number): TableStart {
  const hasHeader = !cells.some(isDateText);
  const fieldCount = hasHeader ? Object.keys(detectColumns(cells)).length : 0;
  // A single match is no evidence: it can be a title ("Caffeine") or a drink's name ("Coffee").
  const headerScore = fieldCount > 1 ? fieldCount * RECOGNIZED_HEADER_SCORE : 0;
  return { rowIndex, hasHeader, score: headerScore + countFilledCells(cells) };
}

/** Finds where the table starts in `rows`, below any titles. Returns `null` if there is none. */
export function findTableStart(rows: readonly string[][]): TableStart | null {
  const candidates = rows.map(scoreRow).filter(({ score }) => score > 1);
  const best = maxBy(candidates, ({ score }) => score);
  if (!best) return null;
  if (best.score > RECOGNIZED_HEADER_SCORE) return best;

  // No header is recognized: take the widest row above the first row that has a date.
  const firstDataRow = candidates.find(({ hasHeader }) => !hasHeader);
  if (!firstDataRow) return best;
  const precedingRows = candidates.filter(({ rowIndex }) => rowIndex < firstDataRow.rowIndex);
  return maxBy(precedingRows, ({ score }) => score) ?? firstDataRow;
}
