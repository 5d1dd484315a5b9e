import { LineChart } from 'echarts/charts';
import { GridSimpleComponent, MarkLineComponent } from 'echarts/components';
import { init as createChart, use as registerExtensions, type ECharts } from 'echarts/core';
import { useEffect, useRef, type ReactNode } from 'react';
import { useUnistyles } from 'react-native-unistyles';

import { CHART_HEIGHT } from './geometry';
import { SkiaChart, SkiaRenderer } from './renderer';
import { createTimelineOption, type TimelineProps } from './timeline-option';

registerExtensions([SkiaRenderer, LineChart, GridSimpleComponent, MarkLineComponent]);

export function TimelineCanvas({
  width,
  forecast,
  whatIf,
  formatTime,
}: TimelineProps & { width: number }): ReactNode {
  const { colors } = useUnistyles().theme;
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
    chart.current?.setOption(createTimelineOption({ forecast, whatIf, formatTime }, colors));
  }, [colors, forecast, formatTime, whatIf, width]);

  return <SkiaChart ref={container} handleGesture={false} />;
}
