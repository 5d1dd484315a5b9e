import { sampleLevels, type Dose } from './model';
import { HOUR_MS, type Instant } from '../time';

export const NIGHT_DURATION_MS = 5 * HOUR_MS;

/** The wall-clock `bedtime` (`HH:mm`) on the local day that is `dayOffset` days after `day`. */
export function getBedtimeOnDay(bedtime: string, day: Instant, dayOffset = 0): Instant {
  const [hours, minutes] = bedtime.split(':').map(Number);
  const date = new Date(day);
  return new Date(
    date.getFullYear(),
    date.getMonth(),
    date.getDate() + dayOffset,
    hours,
    minutes,
  ).getTime();
}

/** The earliest bedtime that is less than five hours before `now`. */
export function findCurrentBedtime(bedtime: string, now: Instant): Instant {
  for (let dayOffset = -1; ; dayOffset++) {
    const candidate = getBedtimeOnDay(bedtime, now, dayOffset);
    if (now - candidate < NIGHT_DURATION_MS) return candidate;
  }
}

/** The highest level in the five hours from `bedtimeAt`. */
export function computeNightLevel(
  doses: readonly Dose[],
  halfLifeH: number,
  bedtimeAt: Instant,
): number {
  const samples = sampleLevels(doses, halfLifeH, bedtimeAt, bedtimeAt + NIGHT_DURATION_MS);
  return samples.reduce((highestMg, sample) => Math.max(highestMg, sample.levelMg), 0);
}
