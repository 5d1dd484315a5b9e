import Trash from 'lucide-react-native/icons/trash';
import type { ReactNode } from 'react';

import { LogCupCard } from './log-cup-card';
import { ReviewForm } from './review-form';
import { listSessionChanges } from '../../../domain/brew/session';
import type { BrewSession } from '../../../domain/brew/session-schema';
import type { ScreenProps } from '../../../routes';
import { useBrewSession, useRecipeHistory } from '../../../state/brew-sessions';
import { useDeleteRecord } from '../../../state/use-delete-record';
import { useFormatters } from '../../../state/use-formatters';
import { useToday } from '../../../state/use-now';
import { IconButton } from '../../../ui/button';
import { Section } from '../../../ui/card';
import { FactRow } from '../../../ui/fact-row';
import { Fill, Row } from '../../../ui/layout';
import { RecordGate } from '../../../ui/record-gate';
import { Caption, Text } from '../../../ui/text';
import { BrewAgainButton } from '../brew-again-button';
import { BrewFacts } from '../brew-facts';

export function SessionScreen({ navigation, route }: ScreenProps<'BrewSession'>): ReactNode {
  const storedSession = useBrewSession(route.params.sessionId);
  const deleteSession = useDeleteRecord('brewSessions', 'Brew deleted');
  return (
    <RecordGate record={storedSession} onBack={navigation.goBack}>
      {(session) => (
        <ReviewForm
          session={session}
          title={session.recipe.name}
          onBack={navigation.goBack}
          onSaved={navigation.goBack}
          actions={
            <IconButton label="Delete" icon={Trash} onPress={() => deleteSession(session.id)} />
          }
        >
          <SessionDetails session={session} />
        </ReviewForm>
      )}
    </RecordGate>
  );
}

function SessionDetails({ session }: { session: BrewSession }): ReactNode {
  const { recipe, finishedAt } = session;
  const formatters = useFormatters();
  const today = useToday();
  const previousSession = useRecipeHistory(recipe.id, finishedAt)?.[0];
  const changes = previousSession && listSessionChanges(previousSession, session, formatters);
  // A batch is drunk over several days; a hot cup only on the day.
  const isDrinkable = recipe.glassMl !== null || finishedAt >= today;
  return (
    <>
      <Row wraps>
        <Fill minWidth={120}>
          <Text color="muted">{formatters.formatDayAndTime(finishedAt, today)}</Text>
        </Fill>
        <BrewAgainButton session={session} />
      </Row>
      <BrewFacts recipe={recipe} parameters={session} />
      {changes && (
        <Section title="Since the brew before">
          {changes.map(({ label, before, after }) => (
            <FactRow key={label} label={label} value={`${before} → ${after}`} />
          ))}
          {changes.length === 0 && <Caption>Nothing changed.</Caption>}
        </Section>
      )}
      {isDrinkable && <LogCupCard session={session} />}
    </>
  );
}
