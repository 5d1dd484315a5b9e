import type { LucideIcon } from 'lucide-react-native';
import Armchair from 'lucide-react-native/icons/armchair';
import CakeSlice from 'lucide-react-native/icons/cake-slice';
import MoonStar from 'lucide-react-native/icons/moon-star';
import Target from 'lucide-react-native/icons/target';
import Zap from 'lucide-react-native/icons/zap';
import type { ReactNode } from 'react';

import { Question } from './question';
import { GOALS, MOODS, type Goal, type Mood } from '../../domain/drinks/questions';
import type { ScreenProps } from '../../routes';
import { useRecommendDrinks } from '../../state/recommendations';
import { IconBadge } from '../../ui/icon';
import { NotFoundScreen } from '../../ui/not-found-screen';
import { Screen } from '../../ui/screen';

const GOAL_ICONS: Record<Goal, LucideIcon> = {
  'energy boost': Zap,
  focus: Target,
  relax: Armchair,
  treat: CakeSlice,
  'wind down': MoonStar,
};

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
        renderPicture={(goal) => <IconBadge glyph={GOAL_ICONS[goal]} />}
        onAnswer={(goal) => showResults(selectedMood, goal)}
      />
    </Screen>
  );
}
