import type { Recipe } from './recipe-schema';
import { getSessionParameters } from './session';
import type { BrewSession } from './session-schema';
import type { BrewParameters, BrewSetup } from './setup-schema';
import type { Instant } from '../time';

export function getDefaultParameters(recipe: Recipe): BrewParameters {
  return {
    doseG: recipe.defaultDoseG,
    ratio: recipe.defaultRatio,
    tempC: recipe.tempC,
    grinderSetting: null,
    beanId: null,
  };
}

/**
 * The values that Setup opens with: those of the most recent of three events, which are editing the
 * recipe, changing its setup and brewing it. A brew includes what was added on its finish screen.
 */
export function getInitialParameters(
  recipe: Recipe & { updatedAt?: Instant },
  setup: BrewSetup | null,
  latestSession: BrewSession | undefined,
): BrewParameters {
  const editedAt = recipe.updatedAt ?? 0;
  if (latestSession && latestSession.finishedAt > Math.max(editedAt, setup?.updatedAt ?? 0)) {
    return getSessionParameters(latestSession);
  }
  return setup && setup.updatedAt > editedAt ? setup : getDefaultParameters(recipe);
}
