import { useNavigation } from '@react-navigation/native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Lightbulb from 'lucide-react-native/icons/lightbulb';
import type { ReactNode } from 'react';

import { findTopic } from '../../content/topics';
import type { Navigation } from '../../routes';
import { TouchableCard } from '../../ui/card';
import { Icon } from '../../ui/icon';
import { Fill, Row } from '../../ui/layout';
import { Caption, Text } from '../../ui/text';

export function TipCard({ topicId }: { topicId: string | undefined }): ReactNode {
  const navigation = useNavigation<Navigation>();
  const topic = topicId === undefined ? undefined : findTopic(topicId);
  if (!topic) return null;
  return (
    <TouchableCard onPress={() => navigation.navigate('Article', { topicId: topic.id })}>
      <Row>
        <Icon glyph={Lightbulb} size={22} />
        <Fill>
          <Text preset="captionBold">{topic.title}</Text>
          <Caption>{topic.tip}</Caption>
        </Fill>
        <Icon glyph={ChevronRight} color="muted" />
      </Row>
    </TouchableCard>
  );
}
