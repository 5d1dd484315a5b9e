import Lightbulb from 'lucide-react-native/icons/lightbulb';
import type { ReactNode } from 'react';

import { findTopic } from '../../content/topics';
import type { ScreenProps } from '../../routes';
import { Button } from '../../ui/button';
import { NotFoundScreen } from '../../ui/not-found-screen';
import { Notice } from '../../ui/notice';
import { Screen } from '../../ui/screen';
import { Text } from '../../ui/text';

export function ArticleScreen({ navigation, route }: ScreenProps<'Article'>): ReactNode {
  const topic = findTopic(route.params.topicId);
  if (!topic) return <NotFoundScreen onBack={navigation.goBack} />;
  return (
    <Screen title={topic.title} onBack={navigation.goBack}>
      <Notice icon={Lightbulb} title={topic.tip} />
      {topic.body.split('\n\n').map((paragraph) => (
        <Text key={paragraph}>{paragraph}</Text>
      ))}
      <Button label="All topics" variant="secondary" onPress={() => navigation.popTo('Learn')} />
    </Screen>
  );
}
