import type { ReactNode } from 'react';

import { formatExactMg, formatFullDate } from './import-text';
import type { Intake } from '../../domain/caffeine/schema';
import { useFormatters } from '../../state/use-formatters';
import { Section } from '../../ui/card';
import { Fill, Row } from '../../ui/layout';
import { Caption, Text } from '../../ui/text';

const SAMPLE_SIZE = 3;

/** The first of `intakes` as they would be saved, so that a wrong column is visible. */
export function SampleRows({ intakes }: { intakes: readonly Intake[] }): ReactNode {
  const { formatTime, formatVolume } = useFormatters();
  if (intakes.length === 0) return null;

  function formatDetail({ takenAt, volumeMl }: Intake): string {
    const time = `${formatFullDate(takenAt)}, ${formatTime(takenAt)}`;
    return volumeMl === null ? time : `${time} · ${formatVolume(volumeMl)}`;
  }

  return (
    <Section title="First rows">
      {intakes.slice(0, SAMPLE_SIZE).map((intake) => (
        <Row key={intake.id} accessible>
          <Fill>
            <Text preset="label">{intake.name}</Text>
            <Caption>{formatDetail(intake)}</Caption>
          </Fill>
          <Text>{formatExactMg(intake.caffeineMg)}</Text>
        </Row>
      ))}
    </Section>
  );
}
