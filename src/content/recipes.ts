import recipes from './recipes.json';
import type { Recipe } from '../domain/brew/recipe-schema';

// Tests validate the JSON against `recipeSchema`, which keeps zod out of start-up.
export const RECIPES = recipes as readonly Recipe[];

export function findRecipe(id: string): Recipe | undefined {
  return RECIPES.find((recipe) => recipe.id === id);
}
