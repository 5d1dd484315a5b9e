import { sumBy } from 'es-toolkit/math/sumBy';
import type { ReactElement } from 'react';
import { Path } from 'react-native-svg';

import { describeLayers } from './describe-layers';
import { CENTER_X, PERSPECTIVE, VIEW_BOX_SIZE, type Vessel } from './geometry';
import { VESSELS } from './vessels';
import type { Art } from '../../domain/drinks/drink-schema';

/** Overlap with the surface ellipse, which hides the anti-aliased seam between the two. */
const SEAM_OVERLAP = 0.4;

/** The unclipped layers. Each extends to the bottom, so no seam shows between two of them. */
export function Layers({ art }: { art: Art }): ReactElement[] {
  const layers = describeLayers(art);
  return layers.map(({ label, color }, index) => {
    const filledShare = sumBy(layers.slice(index), (layer) => layer.share);
    return <Path key={label} d={getLayerPath(VESSELS[art.vessel], filledShare)} fill={color} />;
  });
}

/** The region below the front edge of the level at which `vessel` is `filledShare` full. */
function getLayerPath(vessel: Vessel, filledShare: number): string {
  const { emptyY, fullY, levelExponent, surfaceRadius: radius } = vessel;
  const y = emptyY - (emptyY - fullY) * filledShare ** levelExponent - SEAM_OVERLAP;
  const frontEdge = `H${CENTER_X - radius}a${radius} ${radius * PERSPECTIVE} 0 0 0 ${2 * radius} 0`;
  return `M0 ${y}${frontEdge}H${VIEW_BOX_SIZE}V${VIEW_BOX_SIZE}H0Z`;
}
