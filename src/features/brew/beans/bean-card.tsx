import { useNavigation } from '@react-navigation/native';
import Star from 'lucide-react-native/icons/star';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

import { computeBeanUsage } from '../../../domain/brew/bean-usage';
import { formatGrams } from '../../../domain/brew/format';
import { describeSession } from '../../../domain/brew/session';
import type { Bean } from '../../../domain/brew/session-schema';
import { formatCount, joinDetails } from '../../../domain/formatters';
import type { Instant } from '../../../domain/time';
import type { Navigation } from '../../../routes';
import { useBeanSessions } from '../../../state/brew-sessions';
import { Card } from '../../../ui/card';
import { FactRow } from '../../../ui/fact-row';
import { Icon } from '../../../ui/icon';
import { ListRow } from '../../../ui/list-row';

export function BeanCard({ bean, today }: { bean: Bean; today: Instant }): ReactNode {
  const navigation = useNavigation<Navigation>();
  const sessions = useBeanSessions(bean.id) ?? [];
  const { daysSinceRoast, remainingG, bestSession } = computeBeanUsage(bean, sessions, today);
  return (
    <View style={styles.spacing}>
      <Card>
        <ListRow
          title={bean.name}
          detail={joinDetails(bean.roaster, bean.kind)}
          onPress={() => navigation.navigate('BeanEditor', { beanId: bean.id })}
        />
        {daysSinceRoast !== null && (
          <FactRow
            label="Roasted"
            value={daysSinceRoast > 0 ? `${formatCount(daysSinceRoast, 'day')} ago` : 'today'}
          />
        )}
        {remainingG !== null && <FactRow label="Left" value={formatGrams(remainingG)} />}
        {bestSession && (
          <ListRow
            title={`Best brew: ${bestSession.rating} of 5`}
            detail={joinDetails(bestSession.recipe.name, describeSession(bestSession))}
            leading={<Icon glyph={Star} isFilled />}
            onPress={() => navigation.navigate('BrewSession', { sessionId: bestSession.id })}
          />
        )}
      </Card>
    </View>
  );
}

const styles = StyleSheet.create((theme) => ({ spacing: { paddingBottom: theme.space.md } }));
