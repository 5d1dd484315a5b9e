import { z } from 'zod';

import { assertDoseInRange } from './amounts';
import { ImportError, quoteValue } from './import-error';
import { buildIntakeLog, type IntakeLog, type ParsedRow } from './intake-log';
import { MAX_SIP_MINUTES } from './limits';
import { parseNumberCell } from './number-cell';
import type { ProgressReporter } from '../backup/progress';
import { instantSchema } from '../record-schema';

function parseNumericText(value: unknown): unknown {
  return typeof value === 'string' ? parseNumberCell(value) : value;
}

const entrySchema = z.object({
  drinkName: z.string().trim().nullish(),
  /** The total of the entry: it already includes `quantity`. */
  caffeineMg: z.preprocess(parseNumericText, z.number()),
  startedAtMillis: z.preprocess(parseNumericText, instantSchema),
  durationMinutes: z.preprocess(parseNumericText, z.number().min(0).max(MAX_SIP_MINUTES)).nullish(),
});

function parseEntry(entry: unknown): ParsedRow {
  const result = entrySchema.safeParse(entry);
  if (!result.success) {
    const field = result.error.issues[0]?.path.join('.');
    throw new ImportError(
      field ? `${quoteValue(field)} is missing or not valid.` : 'This isn’t a drink.',
    );
  }
  const { drinkName, caffeineMg, startedAtMillis, durationMinutes } = result.data;
  assertDoseInRange(caffeineMg);
  return {
    values: {
      name: drinkName ?? '',
      caffeineMg,
      takenAt: startedAtMillis,
      sipMinutes: durationMinutes ?? 0,
    },
    warnings: [],
  };
}

/** `entries` is the `consumptionLog` array of a Caffeine Health backup. */
export function parseCaffeineHealthLog(
  entries: readonly unknown[],
  reportProgress: ProgressReporter,
): Promise<IntakeLog> {
  return buildIntakeLog(
    entries,
    { parseRow: parseEntry, getLocation: (_, index) => `Entry ${index + 1}` },
    reportProgress,
  );
}
