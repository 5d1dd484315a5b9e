import Moon from 'lucide-react-native/icons/moon';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactNode } from 'react';

import type { Forecast } from '../../domain/caffeine/forecast';
import {
  describeBedtime,
  describeRise,
  describeSleepTime,
  describeWarning,
} from '../../domain/caffeine/sentences';
import { formatMg } from '../../domain/formatters';
import { useFormatters } from '../../state/use-formatters';
import { Column, Fill, Row } from '../../ui/layout';
import { Notice } from '../../ui/notice';
import { Caption, Text } from '../../ui/text';

/** The big number and the sleep verdict. */
export function LevelSummary({ forecast }: { forecast: Forecast }): ReactNode {
  const formatters = useFormatters();
  const warning = describeWarning(forecast);
  const sleepTime = describeSleepTime(forecast, formatters);
  return (
    <Column gap="sm">
      <Row gap="sm" wraps>
        <Row
          accessible
          role="img"
          aria-label={`Active caffeine: ${formatMg(forecast.activeMg)}`}
          align="baseline"
          gap="none"
        >
          <Text preset="display">{Math.round(forecast.activeMg)}</Text>
          <Text preset="heading" color="muted">
            {' mg'}
          </Text>
        </Row>
        <Fill minWidth={130}>
          <Text preset="captionBold" align="right">
            {describeRise(forecast, formatters) ?? 'Active now'}
          </Text>
          <Caption align="right">{describeBedtime(forecast, formatters)}</Caption>
        </Fill>
      </Row>
      {warning === null ? (
        <Notice icon={Moon} tone="success" title={sleepTime} />
      ) : (
        <Notice icon={TriangleAlert} tone="warning" title={warning} detail={sleepTime} />
      )}
    </Column>
  );
}
