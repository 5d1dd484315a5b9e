import { clamp, mean, sum } from 'es-toolkit/math';
import * as fc from 'fast-check';

import { createTestSession } from './coach-sessions';
import { RECIPES } from '../../src/content/recipes';
import { suggestAdjustment } from '../../src/domain/brew/coach';
import { getPlannedShotSeconds } from '../../src/domain/brew/coach-diagnosis';
import type { Recipe } from '../../src/domain/brew/recipe-schema';
import type { BrewSession } from '../../src/domain/brew/session-schema';

const RUNS_PER_RECIPE = 500;
const MAX_BREW_COUNT = 6;
const START_SETTING = 20;
const MAX_START_ERROR = { clicks: 6, ratio: 2 };
const TOLERANCE = { clicks: 1, ratio: 0.5 };

/** Each click finer lengthens a shot by this factor. */
const SHOT_TIME_FACTOR = 1.08;

interface Taster {
  /** Standard deviation of the perceived grind error. */
  noiseClicks: number;
  /** Standard deviation of the perceived ratio error. */
  noiseRatio: number;
  /** Standard deviation of the shot time. */
  noiseSeconds: number;
  /** More water extracts more: one ratio point tastes like this many clicks finer. */
  clicksPerRatioPoint: number;
  /** A coarser grind is weaker: one click tastes like this many ratio points more. */
  ratioPointsPerClick: number;
  /** Probability of reporting sour as bitter, or bitter as sour. */
  confusionRate: number;
}

const EXACT_TASTER: Taster = {
  noiseClicks: 0,
  noiseRatio: 0,
  noiseSeconds: 0,
  clicksPerRatioPoint: 0,
  ratioPointsPerClick: 0,
  confusionRate: 0,
};

const NOISY_TASTER: Taster = {
  noiseClicks: 0.5,
  noiseRatio: 0.25,
  noiseSeconds: 1.5,
  clicksPerRatioPoint: 0.3,
  ratioPointsPerClick: 0.1,
  confusionRate: 0,
};

export const TASTERS = {
  exact: EXACT_TASTER,
  noisy: NOISY_TASTER,
  confused: { ...NOISY_TASTER, confusionRate: 0.1 },
};

/** Brewed minus ideal: positive means too coarse, or too much water. */
interface BrewError {
  clicks: number;
  ratio: number;
}

const uniform = fc.noBias(fc.nat(999_999)).map((value) => value / 1_000_000);
const signedUniform = uniform.map((value) => 2 * value - 1);

/** The sum of three uniforms on [-1, 1] is bell-shaped with variance 1. */
const unitNoise = fc.tuple(signedUniform, signedUniform, signedUniform).map(sum);

const brewNoise = fc.record({
  taste: unitNoise,
  strength: unitNoise,
  time: unitNoise,
  confusion: uniform,
});

const scenario = fc.record({
  grindOffset: signedUniform,
  ratioPosition: uniform,
  noiseByBrew: fc.array(brewNoise, { minLength: MAX_BREW_COUNT, maxLength: MAX_BREW_COUNT }),
});

type Generated<T> = T extends fc.Arbitrary<infer Value> ? Value : never;

function classifyError<T>(error: number, tolerance: number, labels: readonly [T, T, T]): T {
  if (Math.abs(error) <= tolerance) return labels[1];
  return error < 0 ? labels[0] : labels[2];
}

function tasteCup(
  recipe: Recipe,
  error: BrewError,
  taster: Taster,
  noise: Generated<typeof brewNoise>,
): Partial<BrewSession> {
  const perceivedClicks =
    error.clicks - taster.clicksPerRatioPoint * error.ratio + taster.noiseClicks * noise.taste;
  const reportedClicks =
    noise.confusion < taster.confusionRate ? -perceivedClicks : perceivedClicks;
  const perceivedRatio =
    error.ratio + taster.ratioPointsPerClick * error.clicks + taster.noiseRatio * noise.strength;
  const shotSeconds = getPlannedShotSeconds(recipe) * SHOT_TIME_FACTOR ** -error.clicks;
  return {
    taste: classifyError(reportedClicks, TOLERANCE.clicks, ['bitter', 'balanced', 'sour']),
    strength: classifyError(perceivedRatio, TOLERANCE.ratio, ['strong', 'right', 'weak']),
    brewSeconds: shotSeconds + taster.noiseSeconds * noise.time,
  };
}

function reachesGoodCup(recipe: Recipe, taster: Taster, run: Generated<typeof scenario>): boolean {
  const { defaultRatio, ratioMin, ratioMax } = recipe;
  const lowestRatio = clamp(defaultRatio - MAX_START_ERROR.ratio, ratioMin, ratioMax);
  const highestRatio = clamp(defaultRatio + MAX_START_ERROR.ratio, ratioMin, ratioMax);
  const idealRatio = lowestRatio + run.ratioPosition * (highestRatio - lowestRatio);
  const idealSetting = START_SETTING + run.grindOffset * MAX_START_ERROR.clicks;

  const sessions: BrewSession[] = [];
  const parameters = { grinderSetting: START_SETTING, ratio: defaultRatio, tempC: recipe.tempC };
  for (const noise of run.noiseByBrew) {
    const error = {
      clicks: parameters.grinderSetting - idealSetting,
      ratio: parameters.ratio - idealRatio,
    };
    // Success depends on the hidden values, never on what the taster reports.
    if (Math.abs(error.clicks) <= TOLERANCE.clicks && Math.abs(error.ratio) <= TOLERANCE.ratio) {
      return true;
    }
    const feedback = tasteCup(recipe, error, taster, noise);
    sessions.unshift(createTestSession(recipe, { ...parameters, ...feedback }));
    Object.assign(parameters, suggestAdjustment(recipe, sessions)?.change);
  }
  return false;
}

/** The fraction of runs that reach a good cup: over all recipes, and for the worst recipe. */
export function measureSuccessRates(
  taster: Taster,
  seed: number,
): { overall: number; minimum: number } {
  const rates = RECIPES.map((recipe, index) => {
    const runs = fc.sample(scenario, { seed: seed + index, numRuns: RUNS_PER_RECIPE });
    return runs.filter((run) => reachesGoodCup(recipe, taster, run)).length / RUNS_PER_RECIPE;
  });
  return { overall: mean(rates), minimum: Math.min(...rates) };
}
