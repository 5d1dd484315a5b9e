import type { ReactElement } from 'react';
import { Path } from 'react-native-svg';

import { DECORATIONS, type Anchor } from './decorations';
import { CENTER_X, TABLE_Y, type Vessel } from './geometry';
import type { Art } from '../../domain/drinks/drink-schema';

interface DecorationProps {
  name: Art['decorations'][number];
  vessel: Vessel;
  outlineColor: string;
  outlineWidth: number;
}

export function Decoration({
  name,
  vessel,
  outlineColor,
  outlineWidth,
}: DecorationProps): ReactElement[] {
  const { anchor, shapes } = DECORATIONS[name];
  const { x, y } = getAnchorPoint(vessel, anchor);
  return shapes.map(({ path, fill = 'none', stroke = outlineColor, strokeScale = 1, opacity }) => (
    <Path
      key={path}
      d={path}
      transform={`translate(${x} ${y})`}
      fill={fill}
      stroke={stroke}
      strokeWidth={outlineWidth * strokeScale}
      opacity={opacity}
    />
  ));
}

function getAnchorPoint({ rim, fullY }: Vessel, anchor: Anchor): { x: number; y: number } {
  if (anchor === 'table') return { x: CENTER_X, y: TABLE_Y };
  if (anchor === 'surface' || !rim) return { x: CENTER_X, y: fullY };
  if (anchor === 'leftRim') return { x: CENTER_X - rim.radius, y: rim.y };
  return { x: CENTER_X, y: rim.y };
}
