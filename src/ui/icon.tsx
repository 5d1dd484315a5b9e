import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { StyleSheet, useUnistyles } from 'react-native-unistyles';

import type { ColorName } from './theme';

interface IconProps {
  glyph: LucideIcon;
  color?: ColorName;
  size?: number;
  isFilled?: boolean;
}

export function Icon({
  glyph: Glyph,
  color = 'accent',
  size = 20,
  isFilled,
}: IconProps): ReactNode {
  const stroke = useUnistyles().theme.colors[color];
  return (
    <View aria-hidden>
      <Glyph color={stroke} fill={isFilled ? stroke : 'none'} size={size} strokeWidth={1.8} />
    </View>
  );
}

/** A large icon on a tinted disc. */
export function IconBadge({ glyph }: Pick<IconProps, 'glyph'>): ReactNode {
  return (
    <View style={styles.badge}>
      <Icon glyph={glyph} size={36} />
    </View>
  );
}

const styles = StyleSheet.create((theme) => ({
  badge: { backgroundColor: theme.colors.accentTint, borderRadius: theme.radius.pill, padding: 20 },
}));
