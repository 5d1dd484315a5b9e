import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useUnistyles } from 'react-native-unistyles';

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
