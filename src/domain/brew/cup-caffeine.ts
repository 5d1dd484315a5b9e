import { isYieldBased } from './amounts';
import type { BeanKind } from './constants';
import type { Recipe } from './recipe-schema';

// docs/brewing.md gives the source of each figure in this file.
const ARABICA_MG_PER_G: Record<Recipe['method'], number> = {
  pourover: 9,
  aeropress: 10.3,
  frenchpress: 8.2,
  espresso: 8.8,
  coldbrew: 9.2,
  other: 10.2,
};
const NON_ARABICA_MG_PER_G = { robusta: 17, decaf: 0.5 };

/** Grams of water that one gram of grounds retains. */
const RETENTION_RATIO: Record<Recipe['method'], number> = {
  pourover: 2,
  aeropress: 2,
  frenchpress: 3,
  espresso: 2,
  coldbrew: 3,
  other: 2,
};

/** Keeps the volume positive when a user recipe's `ratio` is at or below the retention ratio. */
const MAX_RETAINED_FRACTION = 0.75;

interface BrewAmounts {
  doseG: number;
  ratio: number;
}

function getBrewVolumeMl(recipe: Recipe, { doseG, ratio }: BrewAmounts): number {
  const waterG = doseG * ratio;
  if (isYieldBased(recipe)) return waterG;
  return waterG - Math.min(doseG * RETENTION_RATIO[recipe.method], waterG * MAX_RETAINED_FRACTION);
}

/** Estimates the whole brew, or one undiluted glass of it when `recipe.glassMl` is set. */
export function estimateCup(
  recipe: Recipe,
  brew: BrewAmounts,
  beanKind: BeanKind,
): { caffeineMg: number; volumeMl: number } {
  const mgPerG =
    beanKind === 'arabica' ? ARABICA_MG_PER_G[recipe.method] : NON_ARABICA_MG_PER_G[beanKind];
  const brewVolumeMl = getBrewVolumeMl(recipe, brew);
  const cupFraction = recipe.glassMl === null ? 1 : Math.min(1, recipe.glassMl / brewVolumeMl);
  return {
    caffeineMg: Math.round(brew.doseG * mgPerG * cupFraction),
    volumeMl: Math.max(1, Math.round(brewVolumeMl * cupFraction)),
  };
}
