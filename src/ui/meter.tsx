import { clamp } from 'es-toolkit/math/clamp';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import Svg, { Rect } from 'react-native-svg';
import { useUnistyles } from 'react-native-unistyles';

import type { ColorName } from './theme';

const HEIGHT = 6;

/** A bar filled to `fraction`. It is decorative: the text beside it gives the value. */
export function Meter({
  fraction,
  color = 'accent',
}: {
  fraction: number;
  color?: ColorName;
}): ReactNode {
  const { colors } = useUnistyles().theme;
  return (
    <View aria-hidden>
      <Svg width="100%" height={HEIGHT}>
        <Rect width="100%" height={HEIGHT} rx={HEIGHT / 2} fill={colors.divider} />
        <Rect
          width={`${clamp(fraction, 0, 1) * 100}%`}
          height={HEIGHT}
          rx={HEIGHT / 2}
          fill={colors[color]}
        />
      </Svg>
    </View>
  );
}
