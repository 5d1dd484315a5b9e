import { setHours } from 'date-fns/setHours';
import type { LineSeriesOption } from 'echarts/charts';
import type { GridComponentOption, MarkLineComponentOption } from 'echarts/components';
import type { ComposeOption } from 'echarts/core';
import { Platform } from 'react-native';

import { PLOT_MARGINS } from './geometry';
import { sampleTimeline, TIMELINE_RADIUS_MS, type Forecast } from '../../domain/caffeine/forecast';
import { computeLevel } from '../../domain/caffeine/model';
import { formatMg, type Formatters } from '../../domain/formatters';
import { getDayStart, HOUR_MS, type Instant } from '../../domain/time';
import type { Theme } from '../theme';

export interface TimelineProps {
  forecast: Forecast;
  /** `forecast` with one more drink, drawn over it. */
  whatIf?: Forecast;
  formatTime: Formatters['formatTime'];
}

type Point = [time: Instant, levelMg: number];
type Colors = Theme['colors'];

const Y_AXIS_STEP_MG = 50;
/** An axis label nearer than this to either end would be clipped. */
const AXIS_LABEL_MARGIN_MS = 5 * HOUR_MS;
// Skia on iOS has no generic `sans-serif` family.
const LABEL_FONT = {
  fontSize: 11,
  fontFamily: Platform.OS === 'ios' ? 'Helvetica Neue' : 'sans-serif',
};

function getPoints(forecast: Forecast): Point[] {
  return sampleTimeline(forecast).map(({ time, levelMg }) => [time, levelMg]);
}

/** Local midnights and noons. */
function getAxisTimes(now: Instant): Instant[] {
  return [-1, 0, 1]
    .map((dayOffset) => getDayStart(now, dayOffset))
    .flatMap((midnight) => [midnight, setHours(midnight, 12).getTime()])
    .filter((time) => Math.abs(time - now) <= TIMELINE_RADIUS_MS - AXIS_LABEL_MARGIN_MS);
}

function createLine(data: Point[], color: string, fillColor?: string): LineSeriesOption {
  return {
    type: 'line',
    data,
    clip: false,
    silent: true,
    showSymbol: false,
    lineStyle: { color, width: 2.5, join: 'round' },
    ...(fillColor && { areaStyle: { color: fillColor, opacity: 1 } }),
  };
}

function createMarkLines(
  { now, bedtimeAt, settings }: Forecast,
  colors: Colors,
): MarkLineComponentOption {
  // "Now" and "Bed" face away from each other, so they never overlap.
  const [nowAlign, bedtimeAlign] =
    bedtimeAt >= now ? (['right', 'left'] as const) : (['left', 'right'] as const);
  return {
    silent: true,
    symbol: 'none',
    label: LABEL_FONT,
    data: [
      {
        xAxis: now,
        lineStyle: { color: colors.text, type: 'solid' },
        label: { formatter: 'Now', align: nowAlign, color: colors.text, padding: [0, 2] },
      },
      {
        xAxis: bedtimeAt,
        lineStyle: { color: colors.muted, type: [3, 3] },
        label: { formatter: 'Bed', align: bedtimeAlign, color: colors.muted, padding: [0, 2] },
      },
      {
        yAxis: settings.thresholdMg,
        lineStyle: { color: colors.success, type: [5, 3] },
        label: {
          formatter: formatMg(settings.thresholdMg),
          position: 'start',
          color: colors.success,
        },
      },
    ],
  };
}

function createDoseDots({ doses, settings, now }: Forecast, colors: Colors): LineSeriesOption {
  const data = doses
    .filter(({ takenAt }) => takenAt >= now - TIMELINE_RADIUS_MS)
    .map(({ takenAt }): Point => [takenAt, computeLevel(doses, settings.halfLifeH, takenAt)]);
  return {
    ...createLine(data, colors.accent),
    lineStyle: { width: 0 },
    showSymbol: true,
    symbol: 'circle',
    symbolSize: 8,
    itemStyle: { color: colors.text },
  };
}

export function createTimelineOption(
  { forecast, whatIf, formatTime }: TimelineProps,
  colors: Colors,
): ComposeOption<LineSeriesOption | GridComponentOption> {
  const { now, activeMg, settings } = forecast;
  const points = getPoints(forecast);
  const nowPoint: Point = [now, activeMg];
  const whatIfPoints = whatIf ? getPoints(whatIf) : [];
  const firstChangedIndex = whatIfPoints.findIndex(
    ([, levelMg], index) => levelMg > (points[index]?.[1] ?? 0) + 0.01,
  );
  // At least twice the threshold, which keeps the threshold's label clear of the top one.
  const highestMg = Math.max(
    2 * settings.thresholdMg,
    ...[...points, ...whatIfPoints].map(([, levelMg]) => levelMg),
  );
  const maxMg = Math.ceil(highestMg / Y_AXIS_STEP_MG) * Y_AXIS_STEP_MG;
  const axisLabel = { ...LABEL_FONT, color: colors.muted };
  const curveColor = whatIf ? colors.outline : colors.accent;

  return {
    animation: false,
    grid: { ...PLOT_MARGINS, outerBoundsMode: 'none' },
    xAxis: {
      type: 'value',
      min: now - TIMELINE_RADIUS_MS,
      max: now + TIMELINE_RADIUS_MS,
      axisLabel: {
        ...axisLabel,
        customValues: getAxisTimes(now),
        hideOverlap: true,
        formatter: (time: number) => formatTime(time),
      },
      axisLine: { lineStyle: { color: colors.divider } },
      axisTick: { show: false },
      splitLine: { show: false },
    },
    yAxis: {
      type: 'value',
      min: 0,
      max: maxMg,
      interval: maxMg,
      axisLabel: {
        ...axisLabel,
        formatter: (levelMg: number) => formatMg(levelMg),
        margin: 5,
        showMinLabel: false,
      },
      axisLine: { show: false },
      axisTick: { show: false },
      splitLine: { lineStyle: { color: colors.divider } },
    },
    series: [
      createLine(
        [...points.filter(([time]) => time < now), nowPoint],
        curveColor,
        `${curveColor}47`,
      ),
      createLine(
        [nowPoint, ...points.filter(([time]) => time > now)],
        `${curveColor}8C`,
        `${curveColor}1A`,
      ),
      createLine(
        firstChangedIndex < 0 ? [] : whatIfPoints.slice(Math.max(firstChangedIndex - 1, 0)),
        colors.accent,
        `${colors.accent}24`,
      ),
      {
        ...createDoseDots(whatIf ?? forecast, colors),
        markLine: createMarkLines(forecast, colors),
      },
    ],
  };
}
