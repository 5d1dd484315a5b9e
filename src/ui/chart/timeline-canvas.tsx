// Each of these registers one part. `echarts/charts` would bundle every chart type.
import 'echarts/lib/chart/line';
import 'echarts/lib/component/gridSimple';
import 'echarts/lib/component/markLine';

import { useIsFocused } from '@react-navigation/native';
import { init as createChart, use as registerExtensions, type ECharts } from 'echarts/core';
import { useDeferredValue, useEffect, useRef, type ReactNode } from 'react';
import { useUnistyles } from 'react-native-unistyles';

import { CHART_HEIGHT } from './geometry';
import { SkiaChart, SkiaRenderer } from './renderer';
import { createTimelineOption, type TimelineProps } from './timeline-option';

registerExtensions(SkiaRenderer);

export function TimelineCanvas({
  width,
  forecast,
  whatIf,
  formatTime,
}: TimelineProps & { width: number }): ReactNode {
  const { colors } = useUnistyles().theme;
  // Deferred, so that a screen coming into view is painted before its chart is drawn.
  const isFocused = useDeferredValue(useIsFocused(), false);
  const container = useRef<HTMLElement>(null);
  const chart = useRef<ECharts>(null);

  useEffect(() => {
    const instance = createChart(container.current, null, {
      // @ts-expect-error ECharts' types list only its built-in renderers.
      renderer: 'skia',
      width,
      height: CHART_HEIGHT,
    });
    chart.current = instance;
    return () => instance.dispose();
  }, [width]);

  useEffect(() => {
    if (!isFocused) return;
    chart.current?.setOption(createTimelineOption({ forecast, whatIf, formatTime }, colors));
  }, [colors, forecast, formatTime, isFocused, whatIf, width]);

  return <SkiaChart ref={container} handleGesture={false} />;
}
