import { clamp } from 'es-toolkit/math/clamp';
import { round } from 'es-toolkit/math/round';

import type { Recipe } from './recipe-schema';
import type { BrewParameters } from './setup-schema';
import { SECOND_MS } from '../time';

type Basis = Pick<Recipe, 'ratioBasis'>;
type Proportions = Pick<BrewParameters, 'doseG' | 'ratio'>;

export function isYieldBased({ ratioBasis }: Basis): boolean {
  return ratioBasis === 'beverageOut';
}

/** In an espresso recipe, the steps for which this holds are the shot. */
export function addsWater({ steps }: Pick<Recipe, 'steps'>, stepIndex: number): boolean {
  return (steps[stepIndex]?.waterFraction ?? 0) > (steps[stepIndex - 1]?.waterFraction ?? 0);
}

export function getAmountLabel(recipe: Basis): string {
  return isYieldBased(recipe) ? 'Yield' : 'Water';
}

/** Espresso is weighed in tenths of a gram, water in whole grams. */
function roundAmount(recipe: Basis, amountG: number): number {
  const unitsPerG = isYieldBased(recipe) ? 10 : 1;
  // The inner rounding removes floating-point error, so that 18.3 × 1.5 = 27.45 rounds up.
  return Math.round(round(amountG * unitsPerG, 6)) / unitsPerG;
}

/** The total water, or for espresso the yield. */
export function computeWaterG(recipe: Basis, { doseG, ratio }: Proportions): number {
  return roundAmount(recipe, doseG * ratio);
}

/** The dose that makes `waterG`, in tenths of a gram unless only hundredths give that amount. */
export function computeDoseG(recipe: Basis, waterG: number, ratio: number): number {
  const doseG = round(waterG / ratio, 1);
  return computeWaterG(recipe, { doseG, ratio }) === waterG ? doseG : round(waterG / ratio, 2);
}

/** What the scale reads at the end of the step at `stepIndex`; 0 before the first step. */
export function computeStepWaterG(
  recipe: Recipe,
  { doseG, ratio }: Proportions,
  stepIndex: number,
): number {
  return roundAmount(recipe, doseG * ratio * (recipe.steps[stepIndex]?.waterFraction ?? 0));
}

/** What the scale should read `elapsedMs` into the step at `stepIndex`, for an even pour. */
export function computeScaleReadingG(
  recipe: Recipe,
  proportions: Proportions,
  stepIndex: number,
  elapsedMs: number,
): number {
  const step = recipe.steps[stepIndex];
  const startG = computeStepWaterG(recipe, proportions, stepIndex - 1);
  if (!step) return startG;
  const endG = computeStepWaterG(recipe, proportions, stepIndex);
  const pourMs = Math.min(step.pourSeconds ?? Infinity, step.seconds) * SECOND_MS;
  return roundAmount(recipe, startG + (endG - startG) * clamp(elapsedMs / pourMs, 0, 1));
}
