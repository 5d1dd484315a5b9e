import methodEntries from './methods.json';
import { findRecipe } from './recipes';
import type { MethodId } from '../domain/brew/constants';
import type { BrewMethod } from '../domain/brew/method-schema';

type MethodEntry = Pick<BrewMethod, 'id' | 'name' | 'topicIds'>;

/** A method's figures and steps are those of its house recipe, which has the same `id`. */
function createMethod(entry: MethodEntry): BrewMethod {
  const houseRecipe = findRecipe(entry.id);
  if (!houseRecipe) throw new Error(`recipes.json has no house recipe with id "${entry.id}"`);
  const { defaultRatio, ratioMin, ratioMax, ratioBasis, tempC, grind, steps } = houseRecipe;
  return { ...entry, defaultRatio, ratioMin, ratioMax, ratioBasis, tempC, grind, steps };
}

export const METHODS: readonly BrewMethod[] = (methodEntries as MethodEntry[]).map(createMethod);

export function getMethod(id: MethodId): BrewMethod {
  const method = METHODS.find((candidate) => candidate.id === id);
  if (!method) throw new Error(`methods.json has no method with id "${id}"`);
  return method;
}
