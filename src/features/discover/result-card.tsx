import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';

import { FavouriteButton } from './favourite-button';
import { findDrink } from '../../content/drinks';
import { assessDrinkNow } from '../../domain/caffeine/advice';
import type { Forecast } from '../../domain/caffeine/forecast';
import type { Recommendation } from '../../domain/drinks/schema';
import { formatMg, UNLISTED_DRINK_LABEL } from '../../domain/formatters';
import type { Navigation } from '../../routes';
import { Button } from '../../ui/button';
import { Card } from '../../ui/card';
import { DrinkArt } from '../../ui/drink-art/drink-art';
import { Column, Fill, Row } from '../../ui/layout';
import { Meter } from '../../ui/meter';
import { Entrance } from '../../ui/motion';
import { Caption, Text } from '../../ui/text';
import { Touchable } from '../../ui/touchable';
import { VerdictLine } from '../../ui/verdict-line';

interface ResultCardProps {
  recommendationId: string;
  result: Recommendation['results'][number];
  /** 0 for the top drink, which gets the large card. */
  index: number;
  forecast: Forecast;
}

export function ResultCard({
  recommendationId,
  result: { drinkId, score },
  index,
  forecast,
}: ResultCardProps): ReactNode {
  const navigation = useNavigation<Navigation>();
  const drink = findDrink(drinkId);
  const isTop = index === 0;

  if (!drink) {
    return (
      <Card>
        <Text preset="heading" color="muted">
          {UNLISTED_DRINK_LABEL}
        </Text>
        <Caption>{score}% match</Caption>
      </Card>
    );
  }
  return (
    <Entrance effect="rise" index={index}>
      <Card>
        <Touchable onPress={() => navigation.navigate('Drink', { drinkId, recommendationId })}>
          <Column>
            <Row justify="center" wraps>
              <DrinkArt art={drink.art} size={isTop ? 112 : 60} />
              <Fill minWidth={isTop ? 150 : 110}>
                <Column gap="xs">
                  <Text preset={isTop ? 'title' : 'heading'}>{drink.name}</Text>
                  <Row justify="space-between" gap="xs" wraps>
                    <Text preset="captionBold" color="accent">
                      {score}% match
                    </Text>
                    <Caption>{formatMg(drink.caffeineMg)}</Caption>
                  </Row>
                  <Entrance effect="fill" index={index}>
                    <Meter fraction={score / 100} />
                  </Entrance>
                </Column>
              </Fill>
            </Row>
            {isTop && <Text>{drink.reason}</Text>}
          </Column>
        </Touchable>
        <Row gap="xs" justify="flex-end" wraps>
          <Fill minWidth={130}>
            <VerdictLine verdict={assessDrinkNow(forecast, drink.caffeineMg)} />
          </Fill>
          <Row gap="xs">
            <FavouriteButton drink={drink} />
            <Button
              label="Log this"
              accessibilityHint={drink.name}
              variant={isTop ? 'primary' : 'secondary'}
              onPress={() => navigation.navigate('AddIntake', { drinkId })}
            />
          </Row>
        </Row>
      </Card>
    </Entrance>
  );
}
