import type { ReactNode } from 'react';

import { MoodArt } from './mood-art';
import { Question } from './question';
import { MOODS } from '../../domain/drinks/questions';
import type { ScreenProps } from '../../routes';
import { useLogDrinkNow, useUsualDrinks } from '../../state/usual-drinks';
import { Screen } from '../../ui/screen';
import { UsualDrinksRow } from '../../ui/usual-drinks-row';

export function MoodScreen({ navigation }: ScreenProps<'Home'>): ReactNode {
  const usualDrinks = useUsualDrinks() ?? [];
  const logDrinkNow = useLogDrinkNow();
  const hasUsualDrinks = usualDrinks.length > 0;
  return (
    <Screen
      title="How do you feel?"
      footer={hasUsualDrinks && <UsualDrinksRow drinks={usualDrinks} onLog={logDrinkNow} />}
    >
      <Question
        prompt={
          hasUsualDrinks
            ? 'Find a drink, or log a usual below.'
            : 'Two taps to a drink that matches.'
        }
        answers={MOODS}
        renderPicture={(mood) => <MoodArt mood={mood} />}
        onAnswer={(mood) => navigation.navigate('Goal', { mood })}
      />
    </Screen>
  );
}
