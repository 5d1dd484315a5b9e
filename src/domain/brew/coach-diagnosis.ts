import { sumBy } from 'es-toolkit/math/sumBy';

import { addsWater, isYieldBased } from './amounts';
import type { Recipe } from './recipe-schema';
import type { BrewSession } from './session-schema';

export type Fault = 'fast' | 'slow' | 'sour' | 'bitter' | 'weak' | 'strong';

/** The sign of the change that a parameter needs. For `grinderSetting`, -1 is finer. */
export type Direction = -1 | 1;

/** A `Direction`, 0 if the parameter was right, or `null` if the session does not say. */
export type Verdict = Direction | 0 | null;

/** Gives the usual limits of 22 s and 32 s for a 27 s shot, and scales to other shots. */
const SHOT_TOLERANCE_FRACTION = 0.2;

/** A shorter `brewSeconds` means that the stage was skipped, not that the shot was fast. */
const MIN_MEASURED_SHOT_SECONDS = 5;

const RATIO_VERDICTS = { weak: -1, right: 0, strong: 1 } as const;

export function getPlannedShotSeconds(recipe: Recipe): number {
  const shotSteps = recipe.steps.filter((_, index) => addsWater(recipe, index));
  return sumBy(shotSteps, (step) => step.seconds);
}

/** Returns `null` for a shot that was on time or not timed, and for any other method. */
function getShotFault(session: BrewSession): 'fast' | 'slow' | null {
  const isShot = session.method === 'espresso' && isYieldBased(session.recipe);
  if (!isShot || session.brewSeconds < MIN_MEASURED_SHOT_SECONDS) return null;
  const plannedSeconds = getPlannedShotSeconds(session.recipe);
  const toleranceSeconds = Math.round(plannedSeconds * SHOT_TOLERANCE_FRACTION);
  const errorSeconds = Math.round(session.brewSeconds) - plannedSeconds;
  if (Math.abs(errorSeconds) < toleranceSeconds) return null;
  return errorSeconds < 0 ? 'fast' : 'slow';
}

/** The fault to correct first: shot time, then `taste`, then `strength`. */
export function findFault(session: BrewSession): Fault | null {
  const tasteFault = session.taste === 'balanced' ? null : session.taste;
  const strengthFault = session.strength === 'right' ? null : session.strength;
  // A cup that tasted right needs no correction, whatever its shot time.
  if (session.taste === 'balanced' && strengthFault === null) return null;
  return getShotFault(session) ?? tasteFault ?? strengthFault;
}

export function getGrindVerdict(session: BrewSession): Verdict {
  const fault = findFault(session);
  if (fault === 'fast' || fault === 'sour') return -1;
  if (fault === 'slow' || fault === 'bitter') return 1;
  return session.taste === 'balanced' ? 0 : null;
}

export function getRatioVerdict({ strength }: BrewSession): Verdict {
  return strength === null ? null : RATIO_VERDICTS[strength];
}

/** The ratio that was tasted: a measured `yieldG` overrides the planned `ratio`. */
export function getActualRatio(session: BrewSession): number {
  return session.yieldG === null ? session.ratio : session.yieldG / session.doseG;
}
