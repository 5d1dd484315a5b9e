import { useSettings } from './contexts';
import { useLiveQuery } from './use-live-query';
import { useNow } from './use-now';
import { observeIntakesBetween } from '../data/intakes';
import {
  computeForecast,
  LOOKBACK_MS,
  TIMELINE_RADIUS_MS,
  type Forecast,
} from '../domain/caffeine/forecast';
import type { Intake } from '../domain/caffeine/schema';
import { getDayStart } from '../domain/time';

export interface LiveForecast extends Forecast {
  /** The records behind the forecast, newest first. */
  intakes: Intake[];
}

/** The forecast for this minute. An edit form passes `excludedIntakeId` to leave its intake out. */
export function useForecast(excludedIntakeId?: string): LiveForecast | undefined {
  const now = useNow();
  const settings = useSettings();
  // Whole days keep the query the same until midnight; `computeForecast` applies the exact window.
  const storedIntakes = useLiveQuery(
    observeIntakesBetween,
    getDayStart(now) - LOOKBACK_MS,
    getDayStart(now, 1) + TIMELINE_RADIUS_MS,
  );
  const intakes = storedIntakes?.filter(({ id }) => id !== excludedIntakeId);
  return intakes && { ...computeForecast(intakes, settings, now), intakes };
}
