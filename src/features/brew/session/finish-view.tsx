import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';

import { LogCupCard } from './log-cup-card';
import { ReviewForm } from './review-form';
import { describeSession } from '../../../domain/brew/session';
import type { BrewSession } from '../../../domain/brew/session-schema';
import { joinDetails } from '../../../domain/formatters';
import type { Navigation } from '../../../routes';
import { BrewerArt } from '../../../ui/brewer-art';
import { Fill, Row } from '../../../ui/layout';
import { Caption, Heading } from '../../../ui/text';

export function FinishView({ session }: { session: BrewSession }): ReactNode {
  const navigation = useNavigation<Navigation>();
  const { recipe } = session;
  return (
    <ReviewForm
      session={session}
      title="Brew finished"
      onBack={navigation.goBack}
      onSaved={() => navigation.popToTop()}
    >
      <Row role="alert">
        <BrewerArt method={recipe.method} size={64} />
        <Fill>
          <Heading preset="title">Enjoy</Heading>
          <Caption>{joinDetails(recipe.name, describeSession(session))}</Caption>
        </Fill>
      </Row>
      <LogCupCard session={session} />
    </ReviewForm>
  );
}
