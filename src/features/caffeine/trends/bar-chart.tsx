import { format } from 'date-fns/format';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import Svg, { Line, Path } from 'react-native-svg';
import { useUnistyles } from 'react-native-unistyles';

import type { TrendPoint } from '../../../domain/caffeine/trends';
import { formatMg } from '../../../domain/formatters';
import { Column, Fill, Row } from '../../../ui/layout';
import { Text } from '../../../ui/text';
import type { ColorName } from '../../../ui/theme';
import { useWidth } from '../../../ui/use-width';

const HEIGHT = 104;
const BAR_WIDTH_FRACTION = 0.64;
const MAX_CORNER_RADIUS = 6;
const MAX_LABELLED_BARS = 7;

interface BarChartProps {
  label: string;
  points: readonly TrendPoint[];
  /** Drawn as a dashed line. Bars above it get the warning colour. */
  limitMg: number;
  color: ColorName;
}

export function BarChart({ label, points, limitMg, color }: BarChartProps): ReactNode {
  const { colors } = useUnistyles().theme;
  const { width, onLayout } = useWidth();
  const highestMg = Math.max(...points.map(({ valueMg }) => valueMg));
  const pixelsPerMg = HEIGHT / Math.max(highestMg, limitMg * 1.1);
  const slotWidth = width / points.length;
  const barWidth = slotWidth * BAR_WIDTH_FRACTION;
  const limitY = HEIGHT - limitMg * pixelsPerMg;
  const hasBarLabels = points.length <= MAX_LABELLED_BARS;
  const spokenValues = hasBarLabels
    ? points.map(({ time, valueMg }) => `${format(time, 'EEEE')} ${formatMg(valueMg)}`).join(', ')
    : `highest ${formatMg(highestMg)}`;

  function drawBar({ valueMg }: TrendPoint, index: number): string {
    const left = index * slotWidth + (slotWidth - barWidth) / 2;
    const barHeight = valueMg * pixelsPerMg;
    const radius = Math.min(MAX_CORNER_RADIUS, barWidth / 2, barHeight);
    const roundedTop = `q0 ${-radius} ${radius} ${-radius}h${barWidth - 2 * radius}q${radius} 0 ${radius} ${radius}`;
    return `M${left} ${HEIGHT}v${radius - barHeight}${roundedTop}V${HEIGHT}z`;
  }

  // One path for each colour keeps a year of bars to two elements.
  function drawBars(isOverLimit: boolean): string {
    return points
      .map((point, index) =>
        point.valueMg > limitMg === isOverLimit && point.valueMg >= 1 ? drawBar(point, index) : '',
      )
      .join('');
  }

  return (
    <Column accessible role="img" aria-label={`${label}: ${spokenValues}`} gap="xs">
      <View onLayout={onLayout}>
        <Svg width="100%" height={HEIGHT}>
          <Line x2={width} y1={HEIGHT} y2={HEIGHT} stroke={colors.divider} strokeWidth={2} />
          <Path d={drawBars(false)} fill={colors[color]} />
          <Path d={drawBars(true)} fill={colors.warning} />
          <Line x2={width} y1={limitY} y2={limitY} stroke={colors.text} strokeDasharray="5 3" />
        </Svg>
      </View>
      {hasBarLabels ? (
        <BarLabels points={points} />
      ) : (
        <RangeLabels points={points} highestMg={highestMg} />
      )}
    </Column>
  );
}

function BarLabels({ points }: Pick<BarChartProps, 'points'>): ReactNode {
  return (
    <Row gap="none">
      {points.map(({ time, valueMg }) => (
        <Fill key={time}>
          <Text preset="small" align="center">
            {Math.round(valueMg)}
          </Text>
          <Text preset="small" align="center" color="muted">
            {format(time, 'EEE')}
          </Text>
        </Fill>
      ))}
    </Row>
  );
}

function RangeLabels({
  points,
  highestMg,
}: Pick<BarChartProps, 'points'> & { highestMg: number }): ReactNode {
  const [first, last] = [points[0], points.at(-1)].map(
    (point) => point && format(point.time, 'd MMM yy'),
  );
  return (
    <Row justify="space-between" gap="xs">
      <Text preset="small" color="muted">
        {first}
      </Text>
      <Text preset="small">Top {formatMg(highestMg)}</Text>
      <Text preset="small" color="muted">
        {last}
      </Text>
    </Row>
  );
}
