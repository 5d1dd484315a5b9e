import { parseISO } from 'date-fns/parseISO';
import { mapValues } from 'es-toolkit/object/mapValues';

import { getTextCell, type CsvRow, type CsvTable } from './csv-table';
import { METADATA_HEADERS } from '../backup/csv-columns';
import { visitInBatches, type ProgressReporter } from '../backup/progress';
import type { Intake } from '../caffeine/schema';
import { idSchema, instantSchema } from '../record-schema';

/** A field is undefined if its cell is blank or invalid, as in a row added in a spreadsheet. */
type RowMetadata = Partial<Pick<Intake, 'id' | 'drinkId' | 'createdAt' | 'updatedAt'>> & {
  milliseconds?: number;
};

export type MetadataParser = (row: CsvRow) => RowMetadata;

/** Returns `null` unless `table` is the app's own export: another file's ids are not record ids. */
export async function createMetadataParser(
  table: CsvTable,
  reportProgress: ProgressReporter,
): Promise<MetadataParser | null> {
  const columns = mapValues(METADATA_HEADERS, (header) => table.headers.indexOf(header));
  if (Object.values(columns).includes(-1)) return null;

  // A row that was copied in a spreadsheet repeats an id, which then identifies neither row.
  const idCounts = new Map<string, number>();
  await visitInBatches(table.rows, reportProgress, (row) => {
    const id = getTextCell(row, columns.id);
    idCounts.set(id, (idCounts.get(id) ?? 0) + 1);
  });

  return (row) => {
    const id = getTextCell(row, columns.id);
    const millisecondsText = getTextCell(row, columns.milliseconds);
    return {
      id: idCounts.get(id) === 1 ? idSchema.safeParse(id).data : undefined,
      drinkId: idSchema.optional().safeParse(getTextCell(row, columns.drinkId) || undefined).data,
      createdAt: instantSchema.safeParse(parseISO(getTextCell(row, columns.createdAt)).getTime())
        .data,
      updatedAt: instantSchema.safeParse(parseISO(getTextCell(row, columns.updatedAt)).getTime())
        .data,
      milliseconds: /^\d{1,3}$/.test(millisecondsText) ? Number(millisecondsText) : undefined,
    };
  };
}
