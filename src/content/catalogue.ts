import artPresetsJson from './art-presets.json';
import catalogueJson from './catalogue.json';
import { findDrink } from './drinks';
import type { CatalogueItem } from '../domain/drinks/catalogue-schema';
import type { Art } from '../domain/drinks/drink-schema';

/** Everything that can be logged, most common first. A test validates the JSON. */
export const CATALOGUE = catalogueJson as readonly CatalogueItem[];

const ITEMS_BY_ID = new Map(CATALOGUE.map((item) => [item.id, item]));
const ART_PRESETS = artPresetsJson as Record<string, Art>;

const FALLBACK_ART: Art = {
  vessel: 'mug',
  finish: 'ivory',
  layers: [{ ingredient: 'coffee', parts: 1 }],
  decorations: [],
};

export function findCatalogueItem(id: string): CatalogueItem | undefined {
  return ITEMS_BY_ID.get(id);
}

/** The drawing of the item `id`, or a plain mug if `id` is `null` or no longer in the catalogue. */
export function getCatalogueArt(id: string | null): Art {
  const item = id === null ? undefined : findCatalogueItem(id);
  if (!item) return FALLBACK_ART;
  return findDrink(item.artId)?.art ?? ART_PRESETS[item.artId] ?? FALLBACK_ART;
}
