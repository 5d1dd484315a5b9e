import { useLiveQuery } from './use-live-query';
import { usePagedQuery, type PagedRecords } from './use-paged-query';
import { useSingleWrite, useWrite } from './use-write';
import { findRecipe } from '../content/recipes';
import {
  observeBrewSetup,
  observeUserRecipe,
  observeUserRecipePages,
  saveBrewSetup,
  saveUserRecipe,
} from '../data/recipes';
import type { Recipe, UserRecipe } from '../domain/brew/recipe-schema';
import type { BrewParameters, BrewSetup } from '../domain/brew/setup-schema';
import type { Draft } from '../domain/record-schema';

/** A bundled recipe or one of the user's. */
export function useRecipe(id: string | null): Recipe | null | undefined {
  const userRecipe = useLiveQuery(observeUserRecipe, id);
  return id === null ? null : (findRecipe(id) ?? userRecipe);
}

export function useUserRecipePages(): PagedRecords<UserRecipe> {
  return usePagedQuery(observeUserRecipePages);
}

/** The returned function resolves to the recipe's id if it was saved. */
export function useSaveRecipe(): (
  id: string | undefined,
  draft: Draft<UserRecipe>,
) => Promise<string | undefined> {
  const runWrite = useSingleWrite();
  return async (id, draft) => (await runWrite((store) => saveUserRecipe(store, id, draft)))?.result;
}

export function useBrewSetup(recipeId: string): BrewSetup | null | undefined {
  return useLiveQuery(observeBrewSetup, recipeId);
}

export function useSaveBrewSetup(recipeId: string): (parameters: BrewParameters) => void {
  const runWrite = useWrite();
  return (parameters) => void runWrite((store) => saveBrewSetup(store, recipeId, parameters));
}
