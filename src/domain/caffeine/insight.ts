import { orderBy } from 'es-toolkit/array/orderBy';
import { mean } from 'es-toolkit/math/mean';
import { medianBy } from 'es-toolkit/math/medianBy';

import type { CaffeineSettings } from './forecast';
import { computeNightLevel, NIGHT_DURATION_MS } from './night';
import type { Intake } from './schema';
import { toMidSentenceName } from './sentences';
import type { Night, Trends } from './trends';
import { formatMg, type Formatters } from '../formatters';
import { HOUR_MS, MINUTE_MS } from '../time';

/** Intakes of one drink whose times of day span at most this long are one habit. */
const HABIT_SPAN_MS = 2 * HOUR_MS;
const HABIT_TIME_STEP_MS = 10 * MINUTE_MS;
const MAX_HABITS_TRIED = 12;

interface Occurrence {
  intake: Intake;
  /** Time from the intake to the bedtime of its night. */
  leadMs: number;
}

interface Habit {
  name: string;
  occurrences: Occurrence[];
}

/** The most frequent habits on the days that lead to `nights`, the latest in the day first on ties. */
function findHabits(nights: readonly Night[]): Habit[] {
  const occurrences = nights.flatMap((night) =>
    night.intakes
      .filter(({ takenAt }) => takenAt >= night.time + NIGHT_DURATION_MS - 24 * HOUR_MS)
      .map((intake) => ({ intake, leadMs: night.time - intake.takenAt })),
  );
  const habits: Habit[] = [];
  const openHabits = new Map<string, Habit & { firstLeadMs: number }>();
  for (const occurrence of occurrences.sort((first, second) => first.leadMs - second.leadMs)) {
    const { name } = occurrence.intake;
    const openHabit = openHabits.get(name);
    if (openHabit && occurrence.leadMs - openHabit.firstLeadMs <= HABIT_SPAN_MS) {
      openHabit.occurrences.push(occurrence);
    } else {
      const habit = { name, firstLeadMs: occurrence.leadMs, occurrences: [occurrence] };
      openHabits.set(name, habit);
      habits.push(habit);
    }
  }
  return orderBy(habits, [(habit) => habit.occurrences.length], ['desc']).slice(
    0,
    MAX_HABITS_TRIED,
  );
}

/** The level of each of `nights` as it would have been without `habit`. */
function computeLevelsWithout(habit: Habit, nights: readonly Night[], halfLifeH: number): number[] {
  const removedIntakes = new Set(habit.occurrences.map(({ intake }) => intake));
  return nights.map(({ intakes, time, valueMg }) => {
    const remainingIntakes = intakes.filter((intake) => !removedIntakes.has(intake));
    return remainingIntakes.length === intakes.length
      ? valueMg
      : computeNightLevel(remainingIntakes, halfLifeH, time);
  });
}

/** One sentence about the logged nights, or `null` before the first of them. */
export function describeInsight(
  trends: Trends,
  settings: CaffeineSettings,
  { formatTime }: Pick<Formatters, 'formatTime'>,
): string | null {
  const nights = trends.nights.filter(
    ({ time }) => time + NIGHT_DURATION_MS > trends.firstIntakeAt,
  );
  const lastNight = nights.at(-1);
  if (!lastNight) return null;

  const threshold = `${settings.thresholdMg} mg`;
  const isSingleNight = nights.length === 1;
  const period = `of the last ${nights.length} nights`;
  const highNights = nights.filter(({ valueMg }) => valueMg > settings.thresholdMg);
  if (highNights.length === 0) {
    return `${isSingleNight ? 'Last night' : `Each ${period}`} was under ${threshold}.`;
  }

  const outcomes = findHabits(highNights).map((habit) => {
    const levelsMg = computeLevelsWithout(habit, highNights, settings.halfLifeH);
    const nightCount = levelsMg.filter((levelMg) => levelMg <= settings.thresholdMg).length;
    return { habit, nightCount, meanMg: mean(levelsMg) };
  });
  const [best] = orderBy(outcomes, ['nightCount', 'meanMg'], ['desc', 'asc']);
  const summary = `You were over ${threshold} ${isSingleNight ? 'last night' : `on ${highNights.length} ${period}`}.`;
  if (!best) return summary;

  const leadMs = medianBy(best.habit.occurrences, (occurrence) => occurrence.leadMs);
  const usualTime = Math.round((lastNight.time - leadMs) / HABIT_TIME_STEP_MS) * HABIT_TIME_STEP_MS;
  const condition = `Without your ${formatTime(usualTime)} ${toMidSentenceName(best.habit.name)}`;
  if (best.nightCount === 0) {
    const actualMg = mean(highNights.map((night) => night.valueMg));
    return `${summary} ${condition}, you would have been at about ${formatMg(best.meanMg)}, not ${formatMg(actualMg)}.`;
  }
  const improvedNights = isSingleNight ? 'last night' : `${best.nightCount} more ${period}`;
  return `${condition}, ${improvedNights} would have been under ${threshold}.`;
}
