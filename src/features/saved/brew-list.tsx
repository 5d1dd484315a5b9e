import { useNavigation } from '@react-navigation/native';
import Star from 'lucide-react-native/icons/star';
import Timer from 'lucide-react-native/icons/timer';
import type { ReactNode } from 'react';

import { SavedList } from './saved-list';
import { getMethod } from '../../content/methods';
import { describeSession } from '../../domain/brew/session';
import type { BrewSession } from '../../domain/brew/session-schema';
import { joinDetails } from '../../domain/formatters';
import type { Navigation } from '../../routes';
import { useBrewSessionPages } from '../../state/brew-sessions';
import { useDeleteRecord } from '../../state/use-delete-record';
import { useFormatters } from '../../state/use-formatters';
import { useToday } from '../../state/use-now';
import { BrewerArt } from '../../ui/brewer-art';
import { Icon } from '../../ui/icon';
import { Row } from '../../ui/layout';
import type { ListRowProps } from '../../ui/list-row';
import { Text } from '../../ui/text';

export function BrewList(): ReactNode {
  const navigation = useNavigation<Navigation>();
  const pages = useBrewSessionPages();
  const deleteSession = useDeleteRecord('brewSessions', 'Brew deleted');
  const { formatDayAndTime } = useFormatters();
  const today = useToday();

  function describeRow(session: BrewSession): ListRowProps {
    const { id, method, recipe, finishedAt, rating } = session;
    const methodName = method === 'other' ? recipe.brewer : getMethod(method).name;
    const isHouseRecipe = recipe.id === method;
    const summary = joinDetails(!isHouseRecipe && methodName, describeSession(session));
    return {
      title: isHouseRecipe ? methodName : recipe.name,
      detail: `${summary}\n${formatDayAndTime(finishedAt, today)}`,
      leading: <BrewerArt method={method} size={44} />,
      trailing: rating !== null && <RatingBadge rating={rating} />,
      onPress: () => navigation.navigate('BrewSession', { sessionId: id }),
    };
  }

  return (
    <SavedList
      pages={pages}
      getKey={({ id }) => id}
      describeRow={describeRow}
      onDelete={deleteSession}
      empty={{
        icon: Timer,
        title: 'No brews yet',
        prompt: 'Finish a guide, and the cup is kept here with your notes.',
        buttonLabel: 'Brew a cup',
        tabName: 'Brew',
      }}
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
