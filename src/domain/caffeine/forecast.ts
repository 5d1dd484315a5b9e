import { maxBy } from 'es-toolkit/array/maxBy';

import {
  computeLevel,
  getClearanceBound,
  getNextMark,
  sampleLevels,
  type Dose,
  type Sample,
} from './model';
import { findCurrentBedtime } from './night';
import type { Settings } from '../settings/schema';
import { HOUR_MS, type Instant } from '../time';

/** Older intakes are left out of the calculation. */
export const LOOKBACK_MS = 7 * 24 * HOUR_MS;

/** The timeline extends this far on both sides of now. */
export const TIMELINE_RADIUS_MS = 24 * HOUR_MS;

/** Longer than the time from a dose to its peak at any allowed half-life. */
const MAX_RISE_MS = 1.5 * HOUR_MS;

export type CaffeineSettings = Pick<
  Settings,
  'halfLifeH' | 'thresholdMg' | 'bedtime' | 'dailyLimitMg'
>;

export interface Forecast {
  doses: readonly Dose[];
  settings: CaffeineSettings;
  now: Instant;
  activeMg: number;
  bedtimeAt: Instant;
  bedtimeMg: number;
  /** The highest later sample, if it is higher than the level now. */
  upcomingPeak: Sample | null;
  /** The first mark after the last point above the threshold; `null` if none lies ahead. */
  sleepFriendlyAt: Instant | null;
  hasWarning: boolean;
}

/** The one calculation behind the number, the verdict, the chart and every what-if. */
export function computeForecast(
  intakes: readonly Dose[],
  settings: CaffeineSettings,
  now: Instant,
): Forecast {
  const { halfLifeH, thresholdMg } = settings;
  const doses = intakes.filter(
    ({ takenAt }) => takenAt >= now - LOOKBACK_MS && takenAt <= now + TIMELINE_RADIUS_MS,
  );
  const activeMg = computeLevel(doses, halfLifeH, now);
  const horizon = getClearanceBound(doses, halfLifeH, thresholdMg) + MAX_RISE_MS;
  const points = [
    { time: now, levelMg: activeMg },
    ...sampleLevels(doses, halfLifeH, getNextMark(now), horizon),
  ];

  const peak = maxBy(points, (point) => point.levelMg);
  const lastPointAbove = points.findLast((point) => point.levelMg > thresholdMg);
  const sleepFriendlyAt = lastPointAbove ? getNextMark(lastPointAbove.time) : null;
  const bedtimeAt = findCurrentBedtime(settings.bedtime, now);

  return {
    doses,
    settings,
    now,
    activeMg,
    bedtimeAt,
    bedtimeMg: computeLevel(doses, halfLifeH, bedtimeAt),
    upcomingPeak: peak && Math.round(peak.levelMg) > Math.round(activeMg) ? peak : null,
    sleepFriendlyAt,
    hasWarning: sleepFriendlyAt !== null && sleepFriendlyAt > bedtimeAt,
  };
}

/** `forecast` as it would be with `dose` logged. */
export function computeWhatIf(forecast: Forecast, dose: Dose): Forecast {
  return computeForecast([...forecast.doses, dose], forecast.settings, forecast.now);
}

export function createInstantDose(caffeineMg: number, takenAt: Instant): Dose {
  return { caffeineMg, takenAt, sipMinutes: 0 };
}

/** The level at each 10-minute mark from 24 hours ago to 24 hours ahead. */
export function sampleTimeline({ doses, settings, now }: Forecast): Sample[] {
  return sampleLevels(
    doses,
    settings.halfLifeH,
    getNextMark(now - TIMELINE_RADIUS_MS - 1),
    now + TIMELINE_RADIUS_MS,
  );
}
