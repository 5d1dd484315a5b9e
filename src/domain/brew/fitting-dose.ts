import type { BeanKind } from './constants';
import { estimateCup } from './cup-caffeine';
import type { Recipe } from './recipe-schema';
import type { BrewParameters } from './setup-schema';
import { computeAllowance } from '../caffeine/advice';
import type { Forecast } from '../caffeine/forecast';

const DOSE_STEP_G = 0.5;

/**
 * If a cup from `doseG` is not advisable now, the largest dose in the recipe's range whose cup is.
 * Otherwise, or if there is none, `null`.
 */
export function findFittingDoseG(
  recipe: Recipe,
  { doseG, ratio }: Pick<BrewParameters, 'doseG' | 'ratio'>,
  beanKind: BeanKind,
  forecast: Forecast,
): number | null {
  const { headroomMg } = computeAllowance(forecast, undefined);

  function fitsHeadroom(candidateG: number): boolean {
    return estimateCup(recipe, { doseG: candidateG, ratio }, beanKind).caffeineMg <= headroomMg;
  }

  // A smaller batch does not make a weaker glass.
  if (recipe.glassMl !== null || fitsHeadroom(doseG)) return null;
  const firstCandidateG = Math.floor(doseG / DOSE_STEP_G) * DOSE_STEP_G;
  for (let candidateG = firstCandidateG; candidateG >= recipe.doseMinG; candidateG -= DOSE_STEP_G) {
    if (fitsHeadroom(candidateG)) return candidateG;
  }
  return null;
}
