import { useNavigation } from '@react-navigation/native';
import { upperFirst } from 'es-toolkit/string';
import Coffee from 'lucide-react-native/icons/coffee';
import type { ReactElement, ReactNode } from 'react';

import { getCatalogueArt } from '../../content/catalogue';
import { findDrink } from '../../content/drinks';
import type { Recommendation } from '../../domain/drinks/schema';
import { formatDay, joinDetails, UNLISTED_DRINK_LABEL } from '../../domain/formatters';
import type { Navigation } from '../../routes';
import { useRecommendationPages } from '../../state/recommendations';
import { useDeleteRecord } from '../../state/use-delete-record';
import { useFormatters } from '../../state/use-formatters';
import { useToday } from '../../state/use-now';
import { Button } from '../../ui/button';
import { DrinkArt } from '../../ui/drink-art/drink-art';
import { EmptyState } from '../../ui/empty-state';
import { RecordList } from '../../ui/record-list';
import { SwipeRow } from '../../ui/swipe-row';

export function RecommendationList(): ReactNode {
  const navigation = useNavigation<Navigation>();
  const pages = useRecommendationPages();
  const deleteRecommendation = useDeleteRecord('recommendations', 'Recommendation deleted');
  const { formatTime } = useFormatters();
  const today = useToday();

  function renderRow({ id, mood, goal, createdAt, results }: Recommendation): ReactElement {
    const drinkId = results[0]?.drinkId ?? '';
    return (
      <SwipeRow
        recordId={id}
        title={findDrink(drinkId)?.name ?? UNLISTED_DRINK_LABEL}
        detail={`${joinDetails(upperFirst(mood), goal)}\n${formatDay(createdAt, today)}, ${formatTime(createdAt)}`}
        leading={<DrinkArt art={getCatalogueArt(drinkId)} size={52} />}
        onPress={() => navigation.navigate('Results', { recommendationId: id })}
        onDelete={deleteRecommendation}
      />
    );
  }

  return (
    <RecordList
      {...pages}
      getKey={({ id }) => id}
      renderRow={renderRow}
      empty={
        <EmptyState
          icon={Coffee}
          title="No recommendations yet"
          prompt="Answer two questions, and the drinks are kept here."
        >
          <Button label="Find a drink" onPress={() => navigation.navigate('Discover')} />
        </EmptyState>
      }
    />
  );
}
