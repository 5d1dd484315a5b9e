import { addDays } from 'date-fns/addDays';
import { startOfDay } from 'date-fns/startOfDay';

/** Milliseconds since the Unix epoch. The device's time zone applies only when one is read. */
export type Instant = number;

export const SECOND_MS = 1000;
export const MINUTE_MS = 60 * SECOND_MS;
export const HOUR_MS = 60 * MINUTE_MS;

/** The last millisecond of the year 9999. RxDB requires an upper bound on an indexed number. */
export const MAX_INSTANT: Instant = 253_402_300_799_999;

/** Local midnight, `dayOffset` calendar days after the day of `time`. A day is not always 24 hours. */
export function getDayStart(time: Instant, dayOffset = 0): Instant {
  return startOfDay(addDays(time, dayOffset)).getTime();
}
