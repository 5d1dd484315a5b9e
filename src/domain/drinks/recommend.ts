import type { Preferences } from '../settings/schema';
import type { Instant } from '../time';
import type { Drink } from './drink-schema';
import type { Goal, Mood, TimeOfDay } from './questions';

export interface Answers {
  mood: Mood;
  goal: Goal;
  timeOfDay: TimeOfDay;
}

interface RankedDrink {
  drink: Drink;
  score: number;
}

type Factor = 'mood' | 'goal' | 'time';

const FACTORS: readonly Factor[] = ['mood', 'goal', 'time'];
const MAX_POINTS: Record<Factor, number> = { mood: 45, goal: 40, time: 15 };

const RESTFUL_GOALS: readonly Goal[] = ['relax', 'wind down'];
const RESTFUL_EVENING_MAX_MG = 80;
const LOW_CAFFEINE_MAX_MG = 15;

export function getTimeOfDay(now: Instant): TimeOfDay {
  const hour = new Date(now).getHours();
  if (hour >= 5 && hour < 12) return 'morning';
  if (hour >= 12 && hour < 17) return 'afternoon';
  return 'evening';
}

/** Every eligible drink, ordered by descending score, then ascending caffeine, then id. */
export function rankDrinks(
  drinks: readonly Drink[],
  answers: Answers,
  preferences: Preferences,
): RankedDrink[] {
  return drinks
    .filter((drink) => meetsEveningLimit(drink, answers) && meetsPreferences(drink, preferences))
    .map((drink) => ({ drink, score: getScore(getCentipoints(drink, answers)) }))
    .sort(compareRankedDrinks);
}

/**
 * The score's three parts in whole points. They are rounded by the largest remainder method, so
 * they always sum to the score.
 */
export function getScoreParts(
  drink: Drink,
  answers: Answers,
): Record<Factor, { points: number; maxPoints: number }> {
  const centipoints = getCentipoints(drink, answers);
  const parts = {
    mood: { points: Math.floor(centipoints.mood / 100), maxPoints: MAX_POINTS.mood },
    goal: { points: Math.floor(centipoints.goal / 100), maxPoints: MAX_POINTS.goal },
    time: { points: Math.floor(centipoints.time / 100), maxPoints: MAX_POINTS.time },
  };
  const unassignedPoints =
    getScore(centipoints) - parts.mood.points - parts.goal.points - parts.time.points;
  const factorsByRemainder = [...FACTORS].sort(
    (a, b) => (centipoints[b] % 100) - (centipoints[a] % 100),
  );
  for (const factor of factorsByRemainder.slice(0, unassignedPoints)) parts[factor].points += 1;
  return parts;
}

/** Integer hundredths of a point: in floating point, an exact 64.5 can round down to 64. */
function getCentipoints(drink: Drink, { mood, goal, timeOfDay }: Answers): Record<Factor, number> {
  return {
    mood: MAX_POINTS.mood * Math.round(drink.moodWeights[mood] * 100),
    goal: MAX_POINTS.goal * Math.round(drink.goalWeights[goal] * 100),
    time: MAX_POINTS.time * Math.round(drink.timeWeights[timeOfDay] * 100),
  };
}

function getScore(centipoints: Record<Factor, number>): number {
  return Math.round((centipoints.mood + centipoints.goal + centipoints.time) / 100);
}

function meetsEveningLimit(drink: Drink, { goal, timeOfDay }: Answers): boolean {
  const isRestfulEvening = timeOfDay === 'evening' && RESTFUL_GOALS.includes(goal);
  return !isRestfulEvening || drink.caffeineMg <= RESTFUL_EVENING_MAX_MG;
}

function meetsPreferences(drink: Drink, preferences: Preferences): boolean {
  if (preferences.noDairy && drink.hasDairy) return false;
  if (preferences.noAddedSugar && drink.hasAddedSugar) return false;
  if (preferences.coffeeOnly && !drink.isCoffee) return false;
  return !preferences.lowCaffeine || drink.caffeineMg <= LOW_CAFFEINE_MAX_MG;
}

function compareRankedDrinks(a: RankedDrink, b: RankedDrink): number {
  return (
    b.score - a.score ||
    a.drink.caffeineMg - b.drink.caffeineMg ||
    (a.drink.id < b.drink.id ? -1 : 1)
  );
}
