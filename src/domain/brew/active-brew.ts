import type { EditableRecord } from '../record-schema';
import type { Recipe } from './recipe-schema';
import type { BrewParameters } from './setup-schema';
import { isLongStage, type TimerState } from './timer-state';

/** A brew in progress. Its `id` becomes the session's, so it cannot be saved twice. */
export interface ActiveBrew extends EditableRecord {
  recipe: Recipe;
  parameters: BrewParameters;
  timer: TimerState;
}

export function isInProgress({ timer }: ActiveBrew): boolean {
  return timer.status === 'running' || timer.status === 'paused';
}

/** One short brew runs at a time. A long steep neither blocks another brew nor gives way to one. */
export function isReplacedBy(brew: ActiveBrew, nextRecipe: Recipe): boolean {
  return !isInProgress(brew) || ![...brew.recipe.steps, ...nextRecipe.steps].some(isLongStage);
}
