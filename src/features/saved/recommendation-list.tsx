import { useNavigation } from '@react-navigation/native';
import { upperFirst } from 'es-toolkit/string/upperFirst';
import Coffee from 'lucide-react-native/icons/coffee';
import type { ReactNode } from 'react';

import { SavedList } from './saved-list';
import { getCatalogueArt } from '../../content/catalogue';
import { findDrink } from '../../content/drinks';
import type { Recommendation } from '../../domain/drinks/schema';
import { joinDetails, UNLISTED_DRINK_LABEL } from '../../domain/formatters';
import type { Navigation } from '../../routes';
import { useRecommendationPages } from '../../state/recommendations';
import { useDeleteRecord } from '../../state/use-delete-record';
import { useFormatters } from '../../state/use-formatters';
import { useToday } from '../../state/use-now';
import { DrinkArt } from '../../ui/drink-art/drink-art';
import type { ListRowProps } from '../../ui/list-row';

export function RecommendationList(): ReactNode {
  const navigation = useNavigation<Navigation>();
  const pages = useRecommendationPages();
  const deleteRecommendation = useDeleteRecord('recommendations', 'Recommendation deleted');
  const { formatDayAndTime } = useFormatters();
  const today = useToday();

  function describeRow({ id, mood, goal, createdAt, results }: Recommendation): ListRowProps {
    const drinkId = results[0]?.drinkId ?? '';
    return {
      title: findDrink(drinkId)?.name ?? UNLISTED_DRINK_LABEL,
      detail: `${joinDetails(upperFirst(mood), goal)}\n${formatDayAndTime(createdAt, today)}`,
      leading: <DrinkArt art={getCatalogueArt(drinkId)} size={52} />,
      onPress: () => navigation.navigate('Results', { recommendationId: id }),
    };
  }

  return (
    <SavedList
      pages={pages}
      getKey={({ id }) => id}
      describeRow={describeRow}
      onDelete={deleteRecommendation}
      empty={{
        icon: Coffee,
        title: 'No recommendations yet',
        prompt: 'Answer two questions, and the drinks are kept here.',
        buttonLabel: 'Find a drink',
        tabName: 'Discover',
      }}
    />
  );
}
