import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

import { IconBadge } from './icon';
import { Heading, Text } from './text';

interface EmptyStateProps {
  icon: LucideIcon;
  title: string;
  prompt: string;
  /** The action that fills the list. */
  children?: ReactNode;
}

export function EmptyState({ icon, title, prompt, children }: EmptyStateProps): ReactNode {
  return (
    <View style={styles.container}>
      <IconBadge glyph={icon} />
      <Heading align="center">{title}</Heading>
      <Text color="muted" align="center">
        {prompt}
      </Text>
      {children}
    </View>
  );
}

const styles = StyleSheet.create((theme) => ({
  container: {
    alignItems: 'center',
    gap: theme.space.md,
    paddingHorizontal: theme.space.lg,
    paddingVertical: 56,
  },
}));
