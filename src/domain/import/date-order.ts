import { uniq } from 'es-toolkit/array/uniq';

import { getValueCell, type CsvRow } from './csv-table';
import { DATE_ORDERS, parseDate, type DateOrder } from './date-text';
import { scaleProgress, visitInBatches, type ProgressReporter } from '../backup/progress';
import type { Instant } from '../time';

const NUMERIC_DATE_PATTERN = /^\D*(\d{1,2}[-/.] ?\d{1,2}[-/.] ?\d{2,4})/;

/** A date of the file, with its meaning under each order that is valid for it. */
export interface DateSample {
  text: string;
  interpretations: { order: DateOrder; date: Instant }[];
}

/** Either the order that the file's dates imply, or a date to ask the user about. */
type DateOrderResult =
  { order: DateOrder; ambiguousDate: null } | { order: null; ambiguousDate: DateSample };

function interpretDate(text: string, orders: readonly DateOrder[]): DateSample {
  const interpretations = orders.flatMap((order) => {
    const date = parseDate(text, order);
    return date ? [{ order, date: new Date(date.year, date.monthIndex, date.day).getTime() }] : [];
  });
  return { text, interpretations };
}

function isAmbiguous({ interpretations }: DateSample): boolean {
  return uniq(interpretations.map(({ date }) => date)).length > 1;
}

export async function detectDateOrder(
  rows: readonly CsvRow[],
  columnIndex: number,
  reportProgress: ProgressReporter,
): Promise<DateOrderResult> {
  const dateTexts = new Set<string>();
  await visitInBatches(rows, scaleProgress(reportProgress, 0, 0.5), (row) => {
    const text = NUMERIC_DATE_PATTERN.exec(getValueCell(row, columnIndex))?.[1];
    if (text) dateTexts.add(text);
  });

  const samples: DateSample[] = [];
  const validCounts = { dayFirst: 0, monthFirst: 0, yearFirst: 0 };
  await visitInBatches([...dateTexts], scaleProgress(reportProgress, 0.5, 1), (text) => {
    const sample = interpretDate(text, DATE_ORDERS);
    if (sample.interpretations.length > 0) samples.push(sample);
    for (const { order } of sample.interpretations) validCounts[order] += 1;
  });

  const bestOrder = DATE_ORDERS.reduce((best, order) =>
    validCounts[order] > validCounts[best] ? order : best,
  );
  const consistentOrders = DATE_ORDERS.filter((order) => validCounts[order] === samples.length);
  if (consistentOrders.length === 1) return { order: bestOrder, ambiguousDate: null };

  // No order is consistent with a file that has both 13/11 and 11/13, so all remain candidates.
  const candidates = consistentOrders.length > 0 ? consistentOrders : DATE_ORDERS;
  for (const { text } of samples) {
    const sample = interpretDate(text, candidates);
    if (isAmbiguous(sample)) return { order: null, ambiguousDate: sample };
  }
  return { order: bestOrder, ambiguousDate: null };
}
