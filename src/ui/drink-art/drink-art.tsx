import { useId, type ReactElement } from 'react';
import Svg, { ClipPath, Defs, Ellipse, G, Path } from 'react-native-svg';
import { useUnistyles } from 'react-native-unistyles';

import { Decoration } from './decoration';
import { CENTER_X, PERSPECTIVE, VIEW_BOX_SIZE } from './geometry';
import { Layers } from './layers';
import { getFinishColor, getSurfaceColor, HIGHLIGHT_COLOR } from './palette';
import { VESSELS } from './vessels';
import type { Art } from '../../domain/drinks/drink-schema';

const OUTLINE_WIDTH = 1.7;
const MIN_OUTLINE_WIDTH_PX = 1;

/** A drink in cross-section. It is decorative: the caller names the drink in text. */
export function DrinkArt({ art, size }: { art: Art; size: number }): ReactElement {
  const { theme } = useUnistyles();
  const clipId = useId();
  const vessel = VESSELS[art.vessel];
  const { base, body, handle, highlight, overlay, rim } = vessel;
  const isGlass = art.finish === 'glass';
  const finishColor = getFinishColor(art.finish, theme.isDark);
  const outlineColor = theme.colors.text;
  const outlineWidth = Math.max(OUTLINE_WIDTH, (MIN_OUTLINE_WIDTH_PX * VIEW_BOX_SIZE) / size);
  const wallWidth = isGlass ? 2.4 : 3.8;
  const handleWidth = 3.6;

  return (
    <Svg width={size} height={size} viewBox={`0 0 ${VIEW_BOX_SIZE} ${VIEW_BOX_SIZE}`} aria-hidden>
      <Defs>
        <ClipPath id={clipId}>
          <Path d={body} />
        </ClipPath>
      </Defs>
      <G
        fill="none"
        stroke={outlineColor}
        strokeWidth={outlineWidth}
        strokeLinecap="round"
        strokeLinejoin="round"
      >
        {base && <Path d={base} fill={finishColor} />}
        {handle && <Path d={handle} strokeWidth={handleWidth + 2 * outlineWidth} />}
        {handle && <Path d={handle} stroke={finishColor} strokeWidth={handleWidth} />}
        <G clipPath={`url(#${clipId})`} stroke="none">
          <Path d={body} fill={finishColor} />
          <Layers art={art} />
          {/* The clip removes the outer half of this stroke, which leaves the wall. */}
          {rim && <Path d={body} stroke={finishColor} strokeWidth={2 * wallWidth} />}
        </G>
        <Path d={highlight} stroke={HIGHLIGHT_COLOR} />
        <Path d={body} />
        {overlay && <Path d={overlay} fill={finishColor} />}
        {rim && (
          <>
            <Disc {...rim} fill={finishColor} />
            <Disc y={vessel.fullY} radius={vessel.surfaceRadius} fill={getSurfaceColor(art)} />
            <Disc {...rim} stroke={outlineColor} />
          </>
        )}
        {art.decorations.map((name) => (
          <Decoration
            key={name}
            name={name}
            vessel={vessel}
            outlineColor={outlineColor}
            outlineWidth={outlineWidth}
          />
        ))}
      </G>
    </Svg>
  );
}

interface DiscProps {
  y: number;
  radius: number;
  fill?: string;
  stroke?: string;
}

/** A horizontal circle on the vessel's axis, in perspective. */
function Disc({ y, radius, fill = 'none', stroke = 'none' }: DiscProps): ReactElement {
  return (
    <Ellipse
      cx={CENTER_X}
      cy={y}
      rx={radius}
      ry={radius * PERSPECTIVE}
      fill={fill}
      stroke={stroke}
    />
  );
}
