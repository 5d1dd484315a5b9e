import { firstValueFrom } from 'rxjs';

import { useFeedback } from './feedback';
import { useSingleWrite } from './use-write';
import { addActiveBrew, observeActiveBrews, removeActiveBrew } from '../data/active-brews';
import { isInProgress, isReplacedBy } from '../domain/brew/active-brew';
import type { Recipe } from '../domain/brew/recipe-schema';
import type { BrewParameters } from '../domain/brew/setup-schema';
import { applyTimerEvent } from '../domain/brew/timer-machine';
import { IDLE_TIMER } from '../domain/brew/timer-state';

interface BrewRequest {
  recipe: Recipe;
  parameters: BrewParameters;
  /** Starts the timer after a count-in. Otherwise it waits for Start. */
  countsIn: boolean;
}

/** The returned function resolves to the new brew's id, unless it was declined or not saved. */
export function useStartBrew(): (request: BrewRequest) => Promise<string | undefined> {
  const { requestConfirmation } = useFeedback();
  const runWrite = useSingleWrite();

  return async ({ recipe, parameters, countsIn }) => {
    const outcome = await runWrite(async (store) => {
      const activeBrews = await firstValueFrom(observeActiveBrews(store));
      const replacedBrews = activeBrews.filter((brew) => isReplacedBy(brew, recipe));
      const interruptedBrew = replacedBrews.find(isInProgress);
      const isConfirmed =
        !interruptedBrew ||
        (await requestConfirmation({
          title: 'Replace the brew in progress?',
          message: `${interruptedBrew.recipe.name} has not finished, and will not be saved.`,
          confirmLabel: 'Replace it',
          isDestructive: true,
        }));
      if (!isConfirmed) return undefined;

      await Promise.all(replacedBrews.map(({ id }) => removeActiveBrew(store, id)));
      const timer = countsIn
        ? applyTimerEvent(recipe.steps, IDLE_TIMER, { type: 'countIn', now: store.clock.now() })
        : IDLE_TIMER;
      return addActiveBrew(store, { recipe, parameters, timer });
    });
    return outcome?.result;
  };
}
