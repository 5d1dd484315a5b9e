import type { ReactNode } from 'react';

import type { Drink } from '../../domain/drinks/drink-schema';
import { getScoreParts } from '../../domain/drinks/recommend';
import { useRecommendation } from '../../state/recommendations';
import { Section } from '../../ui/card';
import { FactRow } from '../../ui/fact-row';
import { Column } from '../../ui/layout';
import { Meter } from '../../ui/meter';

export function ScoreBreakdown({
  drink,
  recommendationId,
}: {
  drink: Drink;
  recommendationId: string;
}): ReactNode {
  const answers = useRecommendation(recommendationId);
  if (!answers) return null;
  const { mood, goal, time } = getScoreParts(drink, answers);
  const parts = [
    { label: `Mood: ${answers.mood}`, ...mood },
    { label: `Goal: ${answers.goal}`, ...goal },
    { label: `Time: ${answers.timeOfDay}`, ...time },
  ];
  return (
    <Section title="Why this drink">
      {parts.map(({ label, points, maxPoints }) => (
        <Column key={label} gap="xs">
          <FactRow label={label} value={`${points} of ${maxPoints}`} />
          <Meter fraction={points / maxPoints} />
        </Column>
      ))}
    </Section>
  );
}
