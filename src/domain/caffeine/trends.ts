import { orderBy } from 'es-toolkit/array/orderBy';
import { range } from 'es-toolkit/math/range';

import { sumCaffeine } from './advice';
import { LOOKBACK_MS, type CaffeineSettings } from './forecast';
import { computeNightLevel, getBedtimeOnDay, NIGHT_DURATION_MS } from './night';
import type { Intake } from './schema';
import { getDayStart, type Instant } from '../time';

export interface TrendPoint {
  time: Instant;
  valueMg: number;
}

/** `time` is the bedtime and `valueMg` the night's level. */
export interface Night extends TrendPoint {
  /** The intakes that contribute to the level. */
  intakes: Intake[];
}

export interface Trends {
  /** Oldest first, ending today. */
  days: TrendPoint[];
  /** Oldest first, ending with the latest bedtime that has passed. */
  nights: Night[];
  /** Largest first. */
  sources: { name: string; caffeineMg: number }[];
  /** Days and nights before this say nothing about the user's habits. */
  firstIntakeAt: Instant;
}

/** The earliest instant whose intakes `computeTrends` needs. */
export function getTrendsQueryStart(now: Instant, dayCount: number): Instant {
  return getDayStart(now, -dayCount) - LOOKBACK_MS;
}

/** The index of the first of `sortedIntakes` taken at or after `time`. */
function findLowerBound(sortedIntakes: readonly Intake[], time: Instant): number {
  let low = 0;
  let high = sortedIntakes.length;
  while (low < high) {
    const middle = Math.floor((low + high) / 2);
    if ((sortedIntakes[middle]?.takenAt ?? Infinity) < time) low = middle + 1;
    else high = middle;
  }
  return low;
}

function sumBySource(intakes: readonly Intake[]): Trends['sources'] {
  const totals = new Map<string, number>();
  for (const { name, caffeineMg } of intakes) {
    if (caffeineMg > 0) totals.set(name, (totals.get(name) ?? 0) + caffeineMg);
  }
  const sources = [...totals].map(([name, caffeineMg]) => ({ name, caffeineMg }));
  return orderBy(sources, ['caffeineMg'], ['desc']);
}

export function computeTrends(
  intakes: readonly Intake[],
  settings: CaffeineSettings,
  now: Instant,
  dayCount: number,
): Trends {
  const sortedIntakes = [...intakes].sort((first, second) => first.takenAt - second.takenAt);
  const dayOffsets = range(1 - dayCount, 1);
  const lastNightOffset = getBedtimeOnDay(settings.bedtime, now) <= now ? 0 : -1;

  function sliceIntakes(from: Instant, before: Instant): Intake[] {
    return sortedIntakes.slice(
      findLowerBound(sortedIntakes, from),
      findLowerBound(sortedIntakes, before),
    );
  }

  function computeDay(dayOffset: number): TrendPoint {
    const time = getDayStart(now, dayOffset);
    return { time, valueMg: sumCaffeine(sliceIntakes(time, getDayStart(now, dayOffset + 1))) };
  }

  function computeNight(dayOffset: number): Night {
    const time = getBedtimeOnDay(settings.bedtime, now, dayOffset + lastNightOffset);
    const nightIntakes = sliceIntakes(time - LOOKBACK_MS, time + NIGHT_DURATION_MS);
    return {
      time,
      intakes: nightIntakes,
      valueMg: computeNightLevel(nightIntakes, settings.halfLifeH, time),
    };
  }

  return {
    days: dayOffsets.map(computeDay),
    nights: dayOffsets.map(computeNight),
    sources: sumBySource(sliceIntakes(getDayStart(now, 1 - dayCount), getDayStart(now, 1))),
    firstIntakeAt: sortedIntakes[0]?.takenAt ?? now,
  };
}
