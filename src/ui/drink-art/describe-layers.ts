import { sumBy } from 'es-toolkit/math/sumBy';

import { INGREDIENTS } from './palette';
import type { Art } from '../../domain/drinks/drink-schema';

interface LayerDescription {
  label: string;
  color: string;
  /** Fraction of the drink's volume, from 0 to 1. */
  share: number;
}

/** The layers of `art`, top first. */
export function describeLayers(art: Art): LayerDescription[] {
  const totalParts = sumBy(art.layers, (layer) => layer.parts);
  return art.layers
    .map(({ ingredient, parts }) => {
      const { label, color } = INGREDIENTS[ingredient];
      return { label, color, share: parts / totalParts };
    })
    .reverse();
}
