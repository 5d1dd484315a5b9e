import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

import { Icon } from './icon';
import { Fill, Row } from './layout';
import { Caption, Text } from './text';

type Tone = 'accent' | 'success' | 'warning';

interface NoticeProps {
  icon: LucideIcon;
  title: string;
  detail?: string;
  tone?: Tone;
  children?: ReactNode;
}

/** A tinted statement, such as the sleep verdict. */
export function Notice({ icon, title, detail, tone = 'accent', children }: NoticeProps): ReactNode {
  return (
    <View style={styles.notice(tone)}>
      <Row>
        <Icon glyph={icon} color={tone} size={22} />
        <Fill>
          <Text preset="label" color={tone}>
            {title}
          </Text>
          {detail !== undefined && <Caption color="text">{detail}</Caption>}
        </Fill>
      </Row>
      {children}
    </View>
  );
}

const styles = StyleSheet.create((theme) => ({
  notice: (tone: Tone) => ({
    backgroundColor: theme.colors[`${tone}Tint`],
    borderRadius: theme.radius.control,
    gap: theme.space.xs,
    paddingHorizontal: theme.space.lg,
    paddingVertical: theme.space.md,
  }),
}));
