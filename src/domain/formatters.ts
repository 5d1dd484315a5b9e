import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { format } from 'date-fns/format';
import { isSameYear } from 'date-fns/isSameYear';
import { round } from 'es-toolkit/math/round';

import type { Settings } from './settings/schema';
import type { Instant } from './time';
import { ML_PER_FL_OZ, toFahrenheit } from './units';

/** Shown for a stored drink id that the catalogue no longer has. */
export const UNLISTED_DRINK_LABEL = 'Drink no longer listed';

const RELATIVE_DAY_NAMES: Partial<Record<number, string>> = {
  [-1]: 'Yesterday',
  0: 'Today',
  1: 'Tomorrow',
};

/** The formats that depend on the device's clock style or on the units chosen in Settings. */
export interface Formatters {
  uses24HourClock: boolean;
  formatTime(instant: Instant): string;
  /** "Yesterday, 21:10" */
  formatDayAndTime(instant: Instant, now: Instant): string;
  /** `null` means room temperature. */
  formatTemperature(tempC: number | null): string;
  formatVolume(volumeMl: number): string;
}

interface FormatOptions extends Pick<Settings, 'tempUnit' | 'volumeUnit'> {
  uses24HourClock: boolean;
}

export function createFormatters(options: FormatOptions): Formatters {
  const formatTime = (instant: Instant): string =>
    formatClockTime(instant, options.uses24HourClock);
  return {
    uses24HourClock: options.uses24HourClock,
    formatTime,
    formatDayAndTime: (instant, now) => `${formatDay(instant, now)}, ${formatTime(instant)}`,
    formatTemperature: (tempC) => {
      if (tempC === null) return 'room temp';
      return options.tempUnit === 'F' ? `${toFahrenheit(tempC)} °F` : `${round(tempC, 1)} °C`;
    },
    formatVolume: (volumeMl) =>
      options.volumeUnit === 'floz'
        ? `${round(volumeMl / ML_PER_FL_OZ, 1)} fl oz`
        : `${round(volumeMl)} ml`,
  };
}

export function formatClockTime(instant: Instant, uses24HourClock: boolean): string {
  return format(instant, uses24HourClock ? 'HH:mm' : 'h:mm a');
}

export function formatMg(caffeineMg: number): string {
  return `${round(caffeineMg)} mg`;
}

/** "Today", "Yesterday", "Tomorrow" or "Tue 12 Jan", with the year if it differs from `now`'s. */
export function formatDay(instant: Instant, now: Instant): string {
  return (
    RELATIVE_DAY_NAMES[differenceInCalendarDays(instant, now)] ??
    format(instant, isSameYear(instant, now) ? 'EEE d MMM' : 'EEE d MMM yyyy')
  );
}

/** "1 drink", "2 drinks". `noun` must have a regular plural. */
export function formatCount(count: number, noun: string): string {
  return `${count} ${noun}${count === 1 ? '' : 's'}`;
}

/** Joins the parts that are present into one line: "14:00 · 240 ml". */
export function joinDetails(...parts: (string | false | null | undefined)[]): string {
  return parts.filter(Boolean).join(' · ');
}
