import {
  type Adjustment,
  adjustGrind,
  adjustRatio,
  adjustTemperature,
  type BrewHistory,
} from './coach-adjustments';
import {
  type Advice,
  createChangeAdvice,
  createKeepAdvice,
  createTechniqueAdvice,
} from './coach-advice';
import { type Fault, findFault } from './coach-diagnosis';
import type { Recipe } from './recipe-schema';
import type { BrewSession } from './session-schema';

export type { Advice };

/** Beans change as they age, so older sessions are ignored. */
const MAX_SESSION_COUNT = 10;

const DECREASE = -1;
const INCREASE = 1;

/** The grind also changes the taste, so it corrects a strength fault by the smallest step. */
const STRENGTH_STEP_CLICKS = 1;

/** Tries the parameters that correct `fault`, in order of preference. */
function chooseAdjustment(fault: Fault, history: BrewHistory): Adjustment | null {
  const { strength } = history.latest;
  switch (fault) {
    case 'fast':
      return adjustGrind(history, DECREASE);
    case 'slow':
      return adjustGrind(history, INCREASE);
    case 'sour':
      return (
        adjustGrind(history, DECREASE) ??
        adjustTemperature(history, INCREASE) ??
        (strength === 'weak' ? null : adjustRatio(history, INCREASE))
      );
    case 'bitter':
      return (
        adjustGrind(history, INCREASE) ??
        adjustTemperature(history, DECREASE) ??
        (strength === 'strong' ? null : adjustRatio(history, DECREASE))
      );
    case 'weak':
      return adjustRatio(history, DECREASE) ?? adjustGrind(history, DECREASE, STRENGTH_STEP_CLICKS);
    case 'strong':
      return adjustRatio(history, INCREASE) ?? adjustGrind(history, INCREASE, STRENGTH_STEP_CLICKS);
  }
}

/**
 * Proposes one change for the next brew. `sessions` are the recent brews of one recipe and bean,
 * newest first. Returns `null` if the newest has no taste, strength or off-target shot time.
 */
export function suggestAdjustment(recipe: Recipe, sessions: readonly BrewSession[]): Advice | null {
  const [latest, ...earlier] = sessions.slice(0, MAX_SESSION_COUNT);
  if (!latest) return null;

  const fault = findFault(latest);
  if (fault === null) {
    return latest.taste === null && latest.strength === null ? null : createKeepAdvice(latest);
  }
  const adjustment = chooseAdjustment(fault, { recipe, latest, earlier });
  return adjustment
    ? createChangeAdvice(fault, adjustment, latest)
    : createTechniqueAdvice(fault, latest);
}
