import Papa from 'papaparse';

import { NEEDS_ESCAPE_PATTERN } from './csv-escaping';
import { visitInBatches, type ProgressReporter } from './progress';

/** Without it, Excel decodes a CSV in the system's legacy code page. */
const BYTE_ORDER_MARK = '\uFEFF';

type Cell = string | number | null;

/** Maps each header, in column order, to the function that gets its cell from a record. */
export type CsvColumns<T> = Record<string, (record: T) => Cell>;

function serializeRow(cells: Cell[]): string {
  return `${Papa.unparse([cells], { escapeFormulae: NEEDS_ESCAPE_PATTERN })}\r\n`;
}

export async function serializeCsv<T>(
  records: readonly T[],
  columns: CsvColumns<T>,
  reportProgress: ProgressReporter,
): Promise<string> {
  const cellGetters = Object.values(columns);
  const lines = [BYTE_ORDER_MARK + serializeRow(Object.keys(columns))];
  await visitInBatches(records, reportProgress, (record) => {
    lines.push(serializeRow(cellGetters.map((getCell) => getCell(record))));
  });
  return lines.join('');
}
