import { useNavigation } from '@react-navigation/native';
import Star from 'lucide-react-native/icons/star';
import Timer from 'lucide-react-native/icons/timer';
import type { ReactElement, ReactNode } from 'react';

import { getMethod } from '../../content/methods';
import { formatGrams, formatRatio } from '../../domain/brew/format';
import type { BrewSession } from '../../domain/brew/session-schema';
import { formatDay, joinDetails } from '../../domain/formatters';
import type { Navigation } from '../../routes';
import { useBrewSessionPages } from '../../state/brew-sessions';
import { useDeleteRecord } from '../../state/use-delete-record';
import { useFormatters } from '../../state/use-formatters';
import { useToday } from '../../state/use-now';
import { BrewerArt } from '../../ui/brewer-art';
import { Button } from '../../ui/button';
import { EmptyState } from '../../ui/empty-state';
import { Icon } from '../../ui/icon';
import { Row } from '../../ui/layout';
import { RecordList } from '../../ui/record-list';
import { SwipeRow } from '../../ui/swipe-row';
import { Text } from '../../ui/text';

export function BrewList(): ReactNode {
  const navigation = useNavigation<Navigation>();
  const pages = useBrewSessionPages();
  const deleteSession = useDeleteRecord('brewSessions', 'Brew deleted');
  const { formatTime } = useFormatters();
  const today = useToday();

  function renderRow({
    id,
    method,
    recipe,
    doseG,
    ratio,
    finishedAt,
    rating,
  }: BrewSession): ReactElement {
    const methodName = method === 'other' ? recipe.brewer : getMethod(method).name;
    const isHouseRecipe = recipe.id === method;
    const summary = joinDetails(
      !isHouseRecipe && methodName,
      formatGrams(doseG),
      formatRatio(ratio),
    );
    return (
      <SwipeRow
        recordId={id}
        title={isHouseRecipe ? methodName : recipe.name}
        detail={`${summary}\n${formatDay(finishedAt, today)}, ${formatTime(finishedAt)}`}
        leading={<BrewerArt method={method} size={44} />}
        trailing={rating !== null && <RatingBadge rating={rating} />}
        onPress={() => navigation.navigate('BrewSession', { sessionId: id })}
        onDelete={deleteSession}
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
          icon={Timer}
          title="No brews yet"
          prompt="Finish a guide, and the cup is kept here with your notes."
        >
          <Button label="Brew a cup" onPress={() => navigation.navigate('Brew')} />
        </EmptyState>
      }
    />
  );
}

function RatingBadge({ rating }: { rating: number }): ReactNode {
  return (
    <Row accessible role="img" aria-label={`Rated ${rating} of 5`} gap="xs">
      <Icon glyph={Star} size={16} isFilled />
      <Text preset="captionBold">{rating}/5</Text>
    </Row>
  );
}
