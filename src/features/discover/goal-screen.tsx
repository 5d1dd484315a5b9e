import type { ReactNode } from 'react';

import { GOAL_ICONS } from './answer-icons';
import { Question } from './question';
import { GOALS, MOODS, type Goal, type Mood } from '../../domain/drinks/questions';
import type { ScreenProps } from '../../routes';
import { useRecommendDrinks } from '../../state/recommendations';
import { NotFoundScreen } from '../../ui/not-found-screen';
import { Screen } from '../../ui/screen';

export function GoalScreen({ navigation, route }: ScreenProps<'Goal'>): ReactNode {
  const recommendDrinks = useRecommendDrinks();
  const selectedMood = MOODS.find((mood) => mood === route.params.mood);

  async function showResults(mood: Mood, goal: Goal): Promise<void> {
    const recommendationId = await recommendDrinks(mood, goal);
    if (recommendationId) navigation.navigate('Results', { recommendationId });
  }

  if (!selectedMood) return <NotFoundScreen onBack={navigation.goBack} />;
  return (
    <Screen title="What are you after?" onBack={navigation.goBack}>
      <Question
        prompt={`You feel ${selectedMood}. What should this cup do?`}
        answers={GOALS}
        icons={GOAL_ICONS}
        onAnswer={(goal) => showResults(selectedMood, goal)}
      />
    </Screen>
  );
}
