import { Canvas, Path } from '@shopify/react-native-skia';
import { useEffect, type ReactNode } from 'react';
import { Easing, useSharedValue, withTiming } from 'react-native-reanimated';
import { useUnistyles } from 'react-native-unistyles';

import { SECOND_MS } from '../../../domain/time';

interface CountdownRingProps {
  size: number;
  strokeWidth: number;
  /** The share of the ring that should be filled one second from now. */
  targetFraction: number;
}

/** Glides to each new `targetFraction` outside React. It only shows the timer, and never drives it. */
export function CountdownRing({
  size,
  strokeWidth,
  targetFraction,
}: CountdownRingProps): ReactNode {
  const { colors } = useUnistyles().theme;
  const fraction = useSharedValue(targetFraction);

  useEffect(() => {
    fraction.set(withTiming(targetFraction, { duration: SECOND_MS, easing: Easing.linear }));
  }, [fraction, targetFraction]);

  const radius = (size - strokeWidth) / 2;
  const halfCircle = `a${radius} ${radius} 0 1 1 0`;
  const circleFromTop = `M${size / 2} ${strokeWidth / 2}${halfCircle} ${2 * radius}${halfCircle} ${-2 * radius}`;
  return (
    <Canvas style={{ width: size, height: size }}>
      <Path
        path={circleFromTop}
        end={fraction}
        color={colors.accent}
        style="stroke"
        strokeCap="round"
        strokeWidth={strokeWidth}
      />
    </Canvas>
  );
}
