import { useState, type ReactNode } from 'react';

import { formatCount } from '../../domain/formatters';
import type { RejectedRow } from '../../domain/import/intake-log';
import { Button } from '../../ui/button';
import { Section } from '../../ui/card';
import { Column } from '../../ui/layout';
import { Caption, Text } from '../../ui/text';

const INITIAL_ROW_COUNT = 10;
const PAGE_SIZE = 50;

export function RejectedRows({ rows }: { rows: readonly RejectedRow[] }): ReactNode {
  const [visibleCount, setVisibleCount] = useState(INITIAL_ROW_COUNT);
  if (rows.length === 0) return null;

  return (
    <Section title={`${formatCount(rows.length, 'row')} can’t be read`}>
      {rows.slice(0, visibleCount).map(({ location, cause }) => (
        <Column key={location} accessible gap="none">
          <Text preset="captionBold" color="warning">
            {location}
          </Text>
          <Caption color="text">{cause}</Caption>
        </Column>
      ))}
      {rows.length > visibleCount && (
        <Button
          label="Show more"
          variant="plain"
          onPress={() => setVisibleCount(visibleCount + PAGE_SIZE)}
        />
      )}
      <Caption>You can correct the file and import it again. Nothing is added twice.</Caption>
    </Section>
  );
}
