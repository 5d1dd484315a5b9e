import type { Observable } from 'rxjs';

import { saveRecord } from './editing';
import { observePages, observeRecord, type Pages } from './records';
import type { Store } from './store';
import type { UserRecipe } from '../domain/brew/recipe-schema';
import type { BrewParameters, BrewSetup } from '../domain/brew/setup-schema';
import type { Draft } from '../domain/record-schema';
import type { Instant } from '../domain/time';

export function observeUserRecipe(store: Store, id: string | null): Observable<UserRecipe | null> {
  return observeRecord(store.database.recipes, id);
}

export function observeUserRecipePages(
  store: Store,
  cursors: readonly Instant[],
): Observable<Pages<UserRecipe>> {
  return observePages(store.database.recipes, cursors);
}

export function saveUserRecipe(
  store: Store,
  id: string | undefined,
  draft: Draft<UserRecipe>,
): Promise<string> {
  return saveRecord(store, store.database.recipes, id, draft);
}

export function observeBrewSetup(store: Store, recipeId: string): Observable<BrewSetup | null> {
  return observeRecord(store.database.brewSetups, recipeId);
}

export async function saveBrewSetup(
  store: Store,
  recipeId: string,
  parameters: BrewParameters,
): Promise<void> {
  await store.database.brewSetups.incrementalUpsert({
    ...parameters,
    recipeId,
    updatedAt: store.clock.now(),
  });
}
