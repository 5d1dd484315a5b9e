import { ImportError } from './import-error';
import { createIntakeIdGenerator } from './intake-id';
import { visitInBatches, type ProgressReporter } from '../backup/progress';
import type { Intake } from '../caffeine/schema';

const DEFAULT_NAME = 'Imported drink';

/** Something that the importer assumed or omitted in a row that it accepted. */
export type RowWarning = 'assumedTime' | 'assumedVolumeUnit' | 'invalidVolume';

export interface RejectedRow {
  /** "Line 7" or "Entry 7". */
  location: string;
  cause: string;
}

/** The content of a CSV or of another tracker's backup. */
export interface IntakeLog {
  intakes: Intake[];
  rejectedRows: RejectedRow[];
  warningCounts: Record<RowWarning, number>;
}

export interface ParsedRow {
  values: Pick<Intake, 'takenAt' | 'name' | 'caffeineMg'> & Partial<Intake>;
  /** Replaces `takenAt` in the derived id, so that the id survives a change of time zone. */
  wallClockMs?: number;
  warnings: RowWarning[];
}

interface RowParser<Row> {
  /** Throws an `ImportError` to reject `row`. */
  parseRow(row: Row): ParsedRow;
  getLocation(row: Row, index: number): string;
}

/** Each of `rows` becomes either an intake or a rejected row. */
export async function buildIntakeLog<Row>(
  rows: readonly Row[],
  { parseRow, getLocation }: RowParser<Row>,
  reportProgress: ProgressReporter,
): Promise<IntakeLog> {
  const deriveId = createIntakeIdGenerator();
  const log: IntakeLog = {
    intakes: [],
    rejectedRows: [],
    warningCounts: { assumedTime: 0, assumedVolumeUnit: 0, invalidVolume: 0 },
  };
  await visitInBatches(rows, reportProgress, (row, index) => {
    try {
      const { values, wallClockMs, warnings } = parseRow(row);
      log.intakes.push({
        id: values.id ?? deriveId({ ...values, takenAt: wallClockMs ?? values.takenAt }),
        // Not the time of the import, so that an edit made on any device is newer than this copy.
        createdAt: values.createdAt ?? values.takenAt,
        updatedAt: values.updatedAt ?? values.takenAt,
        drinkId: values.drinkId ?? null,
        name: values.name || DEFAULT_NAME,
        caffeineMg: values.caffeineMg,
        volumeMl: values.volumeMl ?? null,
        takenAt: values.takenAt,
        sipMinutes: values.sipMinutes ?? 0,
      });
      for (const warning of warnings) log.warningCounts[warning] += 1;
    } catch (error) {
      if (!(error instanceof ImportError)) throw error;
      log.rejectedRows.push({ location: getLocation(row, index), cause: error.message });
    }
  });
  return log;
}
