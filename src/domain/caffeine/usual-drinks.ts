import { orderBy } from 'es-toolkit/array/orderBy';
import { uniqBy } from 'es-toolkit/array/uniqBy';

import type { Intake, Portion } from './schema';

/** Everything needed to log a drink, except when it was taken. */
export type LoggableDrink = Portion & Pick<Intake, 'drinkId'>;

export const USUAL_DRINK_SAMPLE_SIZE = 40;

const MAX_USUAL_DRINKS = 5;
const WEIGHT_DECAY_PER_INTAKE = 0.95;
const FAVOURITE_WEIGHT = 0.9;

/** The most habitual drinks first. `recentIntakes` are newest first, and newer ones weigh more. */
export function findUsualDrinks(
  recentIntakes: readonly LoggableDrink[],
  favourites: readonly LoggableDrink[],
): LoggableDrink[] {
  const candidates = new Map<string, { drink: LoggableDrink; weight: number }>();

  function addWeight({ drinkId, name, caffeineMg, volumeMl }: LoggableDrink, weight: number): void {
    const key = `${caffeineMg} ${name}`;
    const candidate = candidates.get(key) ?? {
      drink: { drinkId, name, caffeineMg, volumeMl },
      weight: 0,
    };
    candidates.set(key, { ...candidate, weight: candidate.weight + weight });
  }

  recentIntakes.forEach((intake, index) => addWeight(intake, WEIGHT_DECAY_PER_INTAKE ** index));
  favourites.forEach((favourite) => addWeight(favourite, FAVOURITE_WEIGHT));

  const drinks = orderBy([...candidates.values()], ['weight'], ['desc']).map(({ drink }) => drink);
  return uniqBy(drinks, (drink) => drink.name).slice(0, MAX_USUAL_DRINKS);
}
