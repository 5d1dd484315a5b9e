import { findRecipe } from '../../src/content/recipes';
import { NO_BEAN_ID } from '../../src/domain/brew/constants';
import type { Recipe } from '../../src/domain/brew/recipe-schema';
import type { BrewSession } from '../../src/domain/brew/session-schema';

export function getRecipe(id: string): Recipe {
  const recipe = findRecipe(id);
  if (!recipe) throw new Error(`No bundled recipe has id "${id}"`);
  return recipe;
}

/** An untimed, untasted session at `recipe`'s defaults, with `overrides` applied. */
export function createTestSession(recipe: Recipe, overrides: Partial<BrewSession>): BrewSession {
  return {
    id: 'session',
    method: recipe.method,
    doseG: recipe.defaultDoseG,
    waterG: recipe.defaultDoseG * (overrides.ratio ?? recipe.defaultRatio),
    ratio: recipe.defaultRatio,
    tempC: recipe.tempC,
    grind: recipe.grind,
    startedAt: 0,
    finishedAt: 0,
    updatedAt: 0,
    rating: null,
    note: '',
    recipeId: recipe.id,
    recipe,
    beanId: NO_BEAN_ID,
    bean: null,
    grinderSetting: null,
    brewSeconds: 0,
    yieldG: null,
    taste: null,
    strength: null,
    ...overrides,
  };
}
