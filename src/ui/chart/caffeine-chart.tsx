import { clamp } from 'es-toolkit/math/clamp';
import { useDeferredValue, useState, type ReactNode } from 'react';
import { View, type GestureResponderEvent } from 'react-native';
import Svg, { Line } from 'react-native-svg';
import { StyleSheet, useUnistyles } from 'react-native-unistyles';

import { CHART_HEIGHT, PLOT_MARGINS } from './geometry';
import type { TimelineProps } from './timeline-option';
import { TIMELINE_RADIUS_MS } from '../../domain/caffeine/forecast';
import { computeLevel, floorToMark } from '../../domain/caffeine/model';
import { describeSleepTime } from '../../domain/caffeine/sentences';
import { formatDay, formatMg } from '../../domain/formatters';
import { Column } from '../layout';
import { createLazyComponent } from '../lazy-component';
import { Text } from '../text';
import { useWidth } from '../use-width';

const TimelineCanvas = createLazyComponent(() => import('./timeline-canvas'), 'TimelineCanvas');

/** The level from 24 hours ago to 24 hours ahead. A touch reads off the time and the level. */
export function CaffeineChart({ forecast, whatIf, formatTime }: TimelineProps): ReactNode {
  const { colors } = useUnistyles().theme;
  const { width, onLayout } = useWidth();
  const [touchFraction, setTouchFraction] = useState<number | null>(null);
  // Drawing is the slowest part of a screen, so the text around the chart updates first.
  const timeline = useDeferredValue({ forecast, whatIf, formatTime });

  const shown = whatIf ?? forecast;
  const plotWidth = width - PLOT_MARGINS.left - PLOT_MARGINS.right;
  const summary = `Caffeine chart. ${formatMg(shown.activeMg)} now and ${formatMg(shown.bedtimeMg)} at bedtime. ${describeSleepTime(shown, { formatTime })}.`;

  function handleTouch({ nativeEvent }: GestureResponderEvent): void {
    setTouchFraction(clamp((nativeEvent.locationX - PLOT_MARGINS.left) / plotWidth, 0, 1));
  }

  function describeReading(fraction: number): string {
    const time = floorToMark(Math.round(shown.now + (2 * fraction - 1) * TIMELINE_RADIUS_MS));
    const levelMg = computeLevel(shown.doses, shown.settings.halfLifeH, time);
    return `${formatDay(time, shown.now)}, ${formatTime(time)}: ${formatMg(levelMg)}`;
  }

  const cursorX = PLOT_MARGINS.left + (touchFraction ?? 0) * plotWidth;
  return (
    <Column gap="xs">
      <View
        accessible
        role="img"
        aria-label={summary}
        onLayout={onLayout}
        onResponderGrant={handleTouch}
        onResponderMove={handleTouch}
        onResponderTerminate={() => setTouchFraction(null)}
        onStartShouldSetResponder={() => true}
        style={styles.chart}
      >
        <View pointerEvents="none" style={styles.layer}>
          {width > 0 && <TimelineCanvas {...timeline} width={width} />}
        </View>
        {touchFraction !== null && (
          <View pointerEvents="none" style={styles.layer}>
            <Svg width={width} height={CHART_HEIGHT}>
              <Line
                x1={cursorX}
                x2={cursorX}
                y1={PLOT_MARGINS.top}
                y2={CHART_HEIGHT - PLOT_MARGINS.bottom}
                stroke={colors.accent}
                strokeWidth={2}
              />
            </Svg>
          </View>
        )}
      </View>
      {touchFraction !== null && (
        <Text preset="captionBold" color="accent" align="center">
          {describeReading(touchFraction)}
        </Text>
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  chart: { height: CHART_HEIGHT },
  layer: { bottom: 0, left: 0, position: 'absolute', right: 0, top: 0 },
});
