import type { ReactNode } from 'react';

import { formatMg } from '../../domain/formatters';
import { Column, Row } from '../../ui/layout';
import { Meter } from '../../ui/meter';
import { Caption, Heading } from '../../ui/text';

export function DailyTotal({ totalMg, limitMg }: { totalMg: number; limitMg: number }): ReactNode {
  const isOverLimit = totalMg > limitMg;
  return (
    <Column gap="sm">
      <Row align="baseline" justify="space-between" wraps>
        <Heading>Today</Heading>
        <Caption color={isOverLimit ? 'warning' : 'muted'}>
          {Math.round(totalMg)} of {formatMg(limitMg)}
          {isOverLimit && ', over the limit'}
        </Caption>
      </Row>
      <Meter fraction={totalMg / limitMg} color={isOverLimit ? 'warning' : 'accent'} />
    </Column>
  );
}
