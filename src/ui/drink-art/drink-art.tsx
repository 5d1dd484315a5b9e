import { useId, type ReactElement } from 'react';
import Svg, { ClipPath, Defs, G, Path } from 'react-native-svg';
import { useUnistyles } from 'react-native-unistyles';

import { Layers } from './layers';
import { getFinishColor } from './palette';
import { VESSELS, VIEW_BOX_SIZE } from './vessels';
import type { Art } from '../../domain/drinks/drink-schema';

/** A drink in cross-section. Decorative: the caller names the drink in text. */
export function DrinkArt({ art, size }: { art: Art; size: number }): ReactElement {
  const { theme } = useUnistyles();
  const clipId = useId();
  const vessel = VESSELS[art.vessel];
  const finishColor = getFinishColor(art.finish, theme.isDark);

  return (
    <Svg width={size} height={size} viewBox={`0 0 ${VIEW_BOX_SIZE} ${VIEW_BOX_SIZE}`} aria-hidden>
      <Defs>
        <ClipPath id={clipId}>
          <Path d={vessel.body} />
        </ClipPath>
      </Defs>
      <G stroke={theme.colors.text} strokeWidth={2} fill="none">
        {vessel.base && <Path d={vessel.base} fill={finishColor} />}
        {vessel.handle && <Path d={vessel.handle} />}
        <G clipPath={`url(#${clipId})`} stroke="none">
          <Layers art={art} />
        </G>
        <Path d={vessel.body} />
      </G>
    </Svg>
  );
}
