import type { EditableRecord } from '../record-schema';
import type { Recipe } from './recipe-schema';
import type { BrewParameters } from './setup-schema';
import type { TimerState } from './timer-state';

/** A brew in progress. Its `id` becomes the session's, so it cannot be saved twice. */
export interface ActiveBrew extends EditableRecord {
  recipe: Recipe;
  parameters: BrewParameters;
  timer: TimerState;
}
