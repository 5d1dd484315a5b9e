import { compact } from 'es-toolkit/array/compact';

import type { CatalogueItem } from './catalogue-schema';
import type { LoggableDrink } from '../caffeine/usual-drinks';

export interface ServingChoice {
  item: CatalogueItem;
  servingIndex: number;
  isDecaf: boolean;
}

export function getDefaultChoice(item: CatalogueItem): ServingChoice {
  return { item, servingIndex: item.defaultServingIndex, isDecaf: false };
}

/** The name and amounts that an intake copies: "Latte", or "Latte (large, decaf)". */
export function toLoggableDrink({ item, servingIndex, isDecaf }: ServingChoice): LoggableDrink {
  const serving = item.servings[servingIndex];
  if (!serving) throw new RangeError(`Item "${item.id}" has no serving at index ${servingIndex}`);
  const decafMg = isDecaf ? serving.decafMg : null;
  const qualifiers = compact([
    servingIndex !== item.defaultServingIndex && serving.label.toLowerCase(),
    decafMg !== null && 'decaf',
  ]);
  return {
    drinkId: item.id,
    name: qualifiers.length === 0 ? item.name : `${item.name} (${qualifiers.join(', ')})`,
    caffeineMg: decafMg ?? serving.caffeineMg,
    volumeMl: serving.volumeMl,
  };
}

/** The largest smaller serving and the decaf of `item`, each only if `isAcceptable` passes it. */
export function findLighterChoices(
  item: CatalogueItem,
  isAcceptable: (caffeineMg: number) => boolean,
): ServingChoice[] {
  const choices: ServingChoice[] = [];
  const servingIndex = item.servings
    .slice(0, item.defaultServingIndex)
    .findLastIndex((serving) => isAcceptable(serving.caffeineMg));
  if (servingIndex >= 0) choices.push({ item, servingIndex, isDecaf: false });

  const decafMg = item.servings[item.defaultServingIndex]?.decafMg ?? null;
  if (decafMg !== null && isAcceptable(decafMg))
    choices.push({ ...getDefaultChoice(item), isDecaf: true });
  return choices;
}
