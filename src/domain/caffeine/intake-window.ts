import { HOUR_MS, MINUTE_MS, type Instant } from '../time';

const MAX_AGE_MS = 48 * HOUR_MS;
const MAX_LEAD_MS = HOUR_MS;

/** The error for a newly set `takenAt`, or `undefined` if it is allowed. */
export function validateIntakeTime(takenAt: Instant, now: Instant): string | undefined {
  // The picker has no seconds, so the minute exactly 48 hours ago is allowed.
  const minuteStart = now - (now % MINUTE_MS);
  if (Number.isNaN(takenAt)) return 'Enter a date and time';
  if (takenAt < minuteStart - MAX_AGE_MS) return 'Choose a time in the last 48 hours';
  if (takenAt > now + MAX_LEAD_MS) return 'Choose a time no more than 1 hour ahead';
  return undefined;
}
