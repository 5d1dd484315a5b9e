import { maxBy } from 'es-toolkit/array/maxBy';
import { minBy } from 'es-toolkit/array/minBy';

import type { DateSample } from './date-order';
import type { IntakeLog } from './intake-log';
import { countRecords, type RecordSet } from '../backup/backup-format';
import { sumCaffeine } from '../caffeine/advice';
import type { Intake } from '../caffeine/schema';
import type { Settings } from '../settings/schema';
import type { Instant } from '../time';

/** What an import would write. */
export interface ImportPlan {
  records: Partial<RecordSet>;
  /** Of `records.intakes`; `null` if there are none. */
  intakeSummary: IntakeSummary | null;
  /** `null` if the stored settings are kept. */
  settings: Settings | null;
  /** How many of `records` replace an older stored version. */
  updateCount: number;
  /** How many records of the file are already stored. */
  duplicateCount: number;
}

export interface ImportPreview {
  /** `null` while a CSV's options are incomplete. */
  plan: ImportPlan | null;
  /** `null` for the app's own backup, and while a CSV's options are incomplete. */
  log: IntakeLog | null;
  ambiguousDate: DateSample | null;
}

interface IntakeSummary {
  totalMg: number;
  firstTakenAt: Instant;
  lastTakenAt: Instant;
}

export function hasChanges(plan: ImportPlan): boolean {
  return countRecords(plan.records) > 0 || plan.settings !== null;
}

/** Returns `null` if `intakes` is empty. */
export function summarizeIntakes(intakes: readonly Intake[]): IntakeSummary | null {
  const first = minBy(intakes, (intake) => intake.takenAt);
  const last = maxBy(intakes, (intake) => intake.takenAt);
  if (!first || !last) return null;
  return {
    totalMg: sumCaffeine(intakes),
    firstTakenAt: first.takenAt,
    lastTakenAt: last.takenAt,
  };
}
