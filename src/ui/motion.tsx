import type { ReactNode } from 'react';
import Animated, { useReducedMotion, type CSSAnimationKeyframes } from 'react-native-reanimated';

const STAGGER_MS = 70;

const EFFECTS = {
  rise: { from: { opacity: 0, transform: [{ translateY: 14 }] } },
  fill: { from: { transform: [{ scaleX: 0 }] } },
  pulse: { from: { opacity: 0.2, transform: [{ scale: 0.82 }] } },
} satisfies Record<string, CSSAnimationKeyframes>;

const DURATIONS_MS: Record<keyof typeof EFFECTS, number> = { rise: 240, fill: 600, pulse: 600 };

interface EntranceProps {
  effect: keyof typeof EFFECTS;
  /** Position in a group whose members arrive in turn. */
  index?: number;
  children: ReactNode;
}

/** Animates `children` once on mount, unless the device asks for reduced motion. */
export function Entrance({ effect, index = 0, children }: EntranceProps): ReactNode {
  const isMotionReduced = useReducedMotion();
  return (
    <Animated.View
      style={
        !isMotionReduced && {
          animationDelay: index * STAGGER_MS,
          animationDuration: DURATIONS_MS[effect],
          animationFillMode: 'backwards',
          animationName: EFFECTS[effect],
          animationTimingFunction: 'ease-out',
          transformOrigin: effect === 'fill' ? 'left' : 'center',
        }
      }
    >
      {children}
    </Animated.View>
  );
}
