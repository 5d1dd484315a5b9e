import { upperFirst } from 'es-toolkit/string/upperFirst';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import type { ReactNode } from 'react';

import { FittingOffers } from './fitting-offers';
import { ResultCard } from './result-card';
import { DRINKS, findDrink } from '../../content/drinks';
import type { Forecast } from '../../domain/caffeine/forecast';
import { rankDrinks } from '../../domain/drinks/recommend';
import type { Recommendation } from '../../domain/drinks/schema';
import { joinDetails } from '../../domain/formatters';
import { PREFERENCE_LABELS } from '../../domain/settings/preferences';
import type { ScreenProps } from '../../routes';
import { useSettings } from '../../state/contexts';
import { useForecast } from '../../state/forecast';
import { useRecommendation } from '../../state/recommendations';
import { IconButton } from '../../ui/button';
import { Column } from '../../ui/layout';
import { NotFoundScreen } from '../../ui/not-found-screen';
import { Screen } from '../../ui/screen';
import { Caption, Heading, Text } from '../../ui/text';

export function ResultsScreen({ navigation, route }: ScreenProps<'Results'>): ReactNode {
  const recommendation = useRecommendation(route.params.recommendationId);
  const forecast = useForecast();
  if (recommendation === null) return <NotFoundScreen onBack={navigation.goBack} />;
  return (
    <Screen
      title="Your drink"
      onBack={navigation.goBack}
      actions={
        <IconButton
          label="Start again"
          icon={RotateCcw}
          onPress={() => navigation.navigate('Discover', { screen: 'Home', pop: true })}
        />
      }
    >
      {recommendation && forecast && (
        <Results recommendation={recommendation} forecast={forecast} />
      )}
    </Screen>
  );
}

function Results({
  recommendation,
  forecast,
}: {
  recommendation: Recommendation;
  forecast: Forecast;
}): ReactNode {
  const settings = useSettings();
  const { id, mood, goal, timeOfDay, results, preferences } = recommendation;
  const topDrink = findDrink(results[0]?.drinkId ?? '');
  const substitutes = rankDrinks(DRINKS, recommendation, settings).map(({ drink }) => drink);
  const [topCard, ...alternativeCards] = results.map((result, index) => (
    <ResultCard
      key={index}
      recommendationId={id}
      result={result}
      index={index}
      forecast={forecast}
    />
  ));

  return (
    <>
      <Column gap="none">
        <Text color="muted">{joinDetails(upperFirst(mood), goal, timeOfDay)}</Text>
        {preferences && (
          <Caption color="accent">
            Filtered: {preferences.map((name) => PREFERENCE_LABELS[name].toLowerCase()).join(', ')}
          </Caption>
        )}
      </Column>
      {topCard}
      {topDrink && <FittingOffers drink={topDrink} substitutes={substitutes} forecast={forecast} />}
      <Column>
        <Heading>Alternatives</Heading>
        {alternativeCards}
      </Column>
    </>
  );
}
