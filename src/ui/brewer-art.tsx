import type { ReactElement } from 'react';
import Svg, { G, Path } from 'react-native-svg';
import { useUnistyles } from 'react-native-unistyles';

import { BREWER_DRAWINGS, VIEW_BOX_SIZE } from './brewer-drawings';
import type { Recipe } from '../domain/brew/recipe-schema';

const STROKE_WIDTH = 2.2;

/** Keeps the lines legible at a small `size`. */
const MIN_STROKE_WIDTH_PX = 1.2;

interface BrewerArtProps {
  method: Recipe['method'];
  size: number;
}

function renderPaths(paths: string[]): ReactElement[] {
  return paths.map((path) => <Path key={path} d={path} />);
}

/** A decorative line drawing of the brewer for `method`. */
export function BrewerArt({ method, size }: BrewerArtProps): ReactElement {
  const { colors } = useUnistyles().theme;
  const drawing = BREWER_DRAWINGS[method];
  const strokeWidth = Math.max(STROKE_WIDTH, (MIN_STROKE_WIDTH_PX * VIEW_BOX_SIZE) / size);

  return (
    <Svg aria-hidden width={size} height={size} viewBox={`0 0 ${VIEW_BOX_SIZE} ${VIEW_BOX_SIZE}`}>
      <G fill={colors.accent}>{renderPaths(drawing.coffee)}</G>
      <G fill="none" strokeWidth={strokeWidth} strokeLinecap="round" strokeLinejoin="round">
        <G stroke={colors.card}>{renderPaths(drawing.highlights)}</G>
        <G stroke={colors.muted}>{renderPaths(drawing.details)}</G>
        <G stroke={colors.text}>{renderPaths(drawing.outlines)}</G>
        <G stroke={colors.text} fill={colors.text}>
          {renderPaths(drawing.solids)}
        </G>
      </G>
    </Svg>
  );
}
