import { format } from 'date-fns/format';

import { countRecords } from '../../domain/backup/backup-format';
import { formatCount } from '../../domain/formatters';
import type { ImportPlan } from '../../domain/import/import-plan';
import type { Instant } from '../../domain/time';

/** Always with the month's name and the year, so that a misread date stands out. */
export function formatFullDate(instant: Instant): string {
  return format(instant, 'd MMM yyyy');
}

/** "4 records", or "settings" if `plan` has no records. */
export function describePlan(plan: ImportPlan): string {
  const recordCount = countRecords(plan.records);
  return recordCount > 0 ? formatCount(recordCount, 'record') : 'settings';
}

/** Unlike `formatMg`, it keeps a decimal, so that the value can be checked against the file. */
export function formatExactMg(caffeineMg: number): string {
  return `${caffeineMg.toLocaleString('en-GB', { maximumFractionDigits: 1 })} mg`;
}
