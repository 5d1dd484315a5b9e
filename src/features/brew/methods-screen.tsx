import Bean from 'lucide-react-native/icons/bean';
import NotebookPen from 'lucide-react-native/icons/notebook-pen';
import type { ReactNode } from 'react';

import { BrewAgainButton } from './brew-again-button';
import { METHODS } from '../../content/methods';
import { formatRatio } from '../../domain/brew/format';
import type { BrewMethod } from '../../domain/brew/method-schema';
import { describeSession } from '../../domain/brew/session';
import type { BrewSession } from '../../domain/brew/session-schema';
import { joinDetails } from '../../domain/formatters';
import type { ScreenProps } from '../../routes';
import { useLatestSession } from '../../state/brew-sessions';
import { useUserRecipePages } from '../../state/recipes';
import { useFormatters } from '../../state/use-formatters';
import { BrewerArt } from '../../ui/brewer-art';
import { Button } from '../../ui/button';
import { Card, TouchableCard } from '../../ui/card';
import { Column, Fill, Row } from '../../ui/layout';
import { ListRow } from '../../ui/list-row';
import { RecordList } from '../../ui/record-list';
import { Screen } from '../../ui/screen';
import { Caption, Heading, Text } from '../../ui/text';

export function MethodsScreen({ navigation }: ScreenProps<'Home'>): ReactNode {
  const latestSession = useLatestSession();
  const userRecipes = useUserRecipePages();

  function openSetup(recipeId: string): void {
    navigation.navigate('BrewSetup', { recipeId });
  }

  return (
    <Screen
      title="Brew"
      hasList
      actions={
        <Button
          label="Beans"
          icon={Bean}
          variant="plain"
          onPress={() => navigation.navigate('Beans')}
        />
      }
    >
      {latestSession !== undefined && (
        <RecordList
          {...userRecipes}
          getKey={({ id }) => id}
          header={
            <Column>
              {latestSession && <LastBrewCard session={latestSession} />}
              {METHODS.map((method) => (
                <MethodCard key={method.id} method={method} onPress={() => openSetup(method.id)} />
              ))}
              <Row justify="space-between" gap="xs" wraps>
                <Heading>Your recipes</Heading>
                <Button
                  label="Write a recipe"
                  icon={NotebookPen}
                  variant="secondary"
                  onPress={() => navigation.navigate('RecipeEditor')}
                />
              </Row>
            </Column>
          }
          renderRow={({ id, name, method, brewer, defaultRatio }) => (
            <ListRow
              title={name}
              detail={joinDetails(brewer, formatRatio(defaultRatio))}
              leading={<BrewerArt method={method} size={44} />}
              onPress={() => openSetup(id)}
            />
          )}
          empty={<Caption>Write one for a moka pot or any other brewer.</Caption>}
        />
      )}
    </Screen>
  );
}

function LastBrewCard({ session }: { session: BrewSession }): ReactNode {
  return (
    <Card>
      <Row wraps>
        <Fill minWidth={130}>
          <Text preset="label">{session.recipe.name}</Text>
          <Caption>{joinDetails(describeSession(session), session.bean?.name)}</Caption>
        </Fill>
        <BrewAgainButton session={session} />
      </Row>
    </Card>
  );
}

function MethodCard({ method, onPress }: { method: BrewMethod; onPress: () => void }): ReactNode {
  const { formatTemperature } = useFormatters();
  return (
    <TouchableCard onPress={onPress}>
      <Row wraps>
        <BrewerArt method={method.id} size={56} />
        <Fill minWidth={100}>
          <Text preset="heading">{method.name}</Text>
          <Caption>{joinDetails(formatTemperature(method.tempC), method.grind)}</Caption>
        </Fill>
        <Text preset="heading" color="accent">
          {formatRatio(method.defaultRatio)}
        </Text>
      </Row>
    </TouchableCard>
  );
}
