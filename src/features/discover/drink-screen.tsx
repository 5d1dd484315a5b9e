import type { ReactNode } from 'react';

import { DrinkFigure } from './drink-figure';
import { FavouriteButton } from './favourite-button';
import { FittingOffers } from './fitting-offers';
import { ScoreBreakdown } from './score-breakdown';
import { findDrink } from '../../content/drinks';
import { getMethod } from '../../content/methods';
import { assessDrinkNow } from '../../domain/caffeine/advice';
import { computeWhatIf, createInstantDose } from '../../domain/caffeine/forecast';
import { formatMg, joinDetails, UNLISTED_DRINK_LABEL } from '../../domain/formatters';
import type { ScreenProps } from '../../routes';
import { useForecast } from '../../state/forecast';
import { useFormatters } from '../../state/use-formatters';
import { Button } from '../../ui/button';
import { Card } from '../../ui/card';
import { CaffeineChart } from '../../ui/chart/caffeine-chart';
import { FactRow } from '../../ui/fact-row';
import { Column, Fill, Row } from '../../ui/layout';
import { NotFoundScreen } from '../../ui/not-found-screen';
import { Screen } from '../../ui/screen';
import { Caption, Text } from '../../ui/text';
import { VerdictLine } from '../../ui/verdict-line';

export function DrinkScreen({ navigation, route }: ScreenProps<'Drink'>): ReactNode {
  const { drinkId, recommendationId } = route.params;
  const forecast = useForecast();
  const { formatTime, formatVolume } = useFormatters();
  const drink = findDrink(drinkId);
  if (!drink) return <NotFoundScreen message={UNLISTED_DRINK_LABEL} onBack={navigation.goBack} />;
  const method = drink.method === 'none' ? null : getMethod(drink.method);

  return (
    <Screen
      title={drink.name}
      onBack={navigation.goBack}
      actions={<FavouriteButton drink={drink} />}
      footer={
        <Row gap="sm">
          {method && (
            <Fill>
              <Button
                label="Brew it"
                variant="secondary"
                onPress={() => navigation.navigate('BrewSetup', { recipeId: method.id })}
              />
            </Fill>
          )}
          <Fill>
            <Button label="Log" onPress={() => navigation.navigate('AddIntake', { drinkId })} />
          </Fill>
        </Row>
      }
    >
      <DrinkFigure art={drink.art} />
      <Column gap="xs">
        <Text>{drink.description}</Text>
        <Caption color="accent">{joinDetails(...drink.tags)}</Caption>
      </Column>
      <Card>
        <FactRow label="Caffeine" value={formatMg(drink.caffeineMg)} />
        <FactRow label="Volume" value={formatVolume(drink.volumeMl)} />
        <FactRow label="Base method" value={method?.name ?? 'None'} />
      </Card>
      {forecast && (
        <>
          <Card>
            <VerdictLine verdict={assessDrinkNow(forecast, drink.caffeineMg)} />
            {drink.caffeineMg > 0 && (
              <CaffeineChart
                forecast={forecast}
                whatIf={computeWhatIf(forecast, createInstantDose(drink.caffeineMg, forecast.now))}
                formatTime={formatTime}
              />
            )}
          </Card>
          <FittingOffers drink={drink} forecast={forecast} />
        </>
      )}
      {recommendationId !== undefined && (
        <ScoreBreakdown drink={drink} recommendationId={recommendationId} />
      )}
    </Screen>
  );
}
