import type { ReactNode } from 'react';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

import { importCountdownRing } from './import-countdown-ring';
import { formatDuration } from '../../../domain/brew/format';
import type { BrewStep } from '../../../domain/brew/recipe-schema';
import {
  getCountInSeconds,
  getDialSeconds,
  getStageElapsedMs,
  getStageIndex,
  type TimerState,
} from '../../../domain/brew/timer-state';
import { SECOND_MS, type Instant } from '../../../domain/time';
import { ErrorBoundary } from '../../../ui/error-boundary';
import { createLazyComponent } from '../../../ui/lazy-component';
import { Entrance } from '../../../ui/motion';
import { Text } from '../../../ui/text';

const CountdownRing = createLazyComponent(importCountdownRing, 'CountdownRing');

const SIZE = 216;
const STROKE_WIDTH = 12;
const FACE_SIZE = SIZE - 2 * STROKE_WIDTH;
const MAX_LARGE_DIGIT_COUNT = '0:00'.length;

interface DialProps {
  timer: TimerState;
  step: BrewStep;
  now: Instant;
}

/** The time inside its ring. The digits never wait for the ring, and stay if it cannot load. */
export function Dial({ timer, step, now }: DialProps): ReactNode {
  const countInSeconds = getCountInSeconds(timer, now);
  const digits =
    countInSeconds > 0 ? String(countInSeconds) : formatDuration(getDialSeconds(timer, step, now));
  const nextElapsedFraction = Math.min(
    getStageElapsedMs(timer, step, now + SECOND_MS) / (step.seconds * SECOND_MS),
    1,
  );

  function describeDigits(): string {
    if (countInSeconds > 0) return 'get ready';
    if (timer.status === 'paused') return 'paused';
    return step.waitsForTap ? `aim for ${formatDuration(step.seconds)}` : 'left';
  }

  return (
    <View accessible role="timer" aria-label={`${digits} ${describeDigits()}`} style={styles.track}>
      <Entrance key={getStageIndex(timer)} effect="pulse">
        <View style={styles.face}>
          <Text preset={digits.length > MAX_LARGE_DIGIT_COUNT ? 'figure' : 'display'}>
            {digits}
          </Text>
          <Text preset="small" color="muted">
            {describeDigits()}
          </Text>
        </View>
      </Entrance>
      <View aria-hidden style={styles.ring}>
        <ErrorBoundary renderFallback={() => null}>
          <CountdownRing
            size={SIZE}
            strokeWidth={STROKE_WIDTH}
            targetFraction={step.waitsForTap ? nextElapsedFraction : 1 - nextElapsedFraction}
          />
        </ErrorBoundary>
      </View>
    </View>
  );
}

const styles = StyleSheet.create((theme) => ({
  track: {
    alignSelf: 'center',
    backgroundColor: theme.colors.divider,
    borderRadius: theme.radius.pill,
    padding: STROKE_WIDTH,
  },
  face: {
    alignItems: 'center',
    backgroundColor: theme.colors.card,
    borderRadius: theme.radius.pill,
    height: FACE_SIZE,
    justifyContent: 'center',
    width: FACE_SIZE,
  },
  ring: { left: 0, position: 'absolute', top: 0 },
}));
