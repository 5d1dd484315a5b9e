import type { ReactNode } from 'react';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

import { Column } from './layout';
import { Heading } from './text';
import { Touchable, type TouchableProps } from './touchable';

export function Card({ children }: { children: ReactNode }): ReactNode {
  return <View style={styles.card}>{children}</View>;
}

export function TouchableCard(props: Omit<TouchableProps, 'style'>): ReactNode {
  return <Touchable style={styles.card} {...props} />;
}

/** A card under a heading. */
export function Section({ title, children }: { title: string; children: ReactNode }): ReactNode {
  return (
    <Column gap="sm">
      <Heading>{title}</Heading>
      <Card>{children}</Card>
    </Column>
  );
}

const styles = StyleSheet.create((theme) => ({
  card: {
    backgroundColor: theme.colors.card,
    borderColor: theme.colors.divider,
    borderRadius: theme.radius.card,
    borderWidth: 1,
    gap: theme.space.md,
    padding: theme.space.lg,
  },
}));
