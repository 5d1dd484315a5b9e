import type { ReactNode } from 'react';

import { TOPICS } from '../../content/topics';
import type { ScreenProps } from '../../routes';
import { Card } from '../../ui/card';
import { ListRow } from '../../ui/list-row';
import { Screen } from '../../ui/screen';

export function LearnScreen({ navigation }: ScreenProps<'Learn'>): ReactNode {
  return (
    <Screen title="Learn" onBack={navigation.goBack}>
      <Card>
        {TOPICS.map(({ id, title, tip }) => (
          <ListRow
            key={id}
            title={title}
            detail={tip}
            onPress={() => navigation.navigate('Article', { topicId: id })}
          />
        ))}
      </Card>
    </Screen>
  );
}
