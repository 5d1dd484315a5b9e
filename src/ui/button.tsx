import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native-unistyles';

import { Icon } from './icon';
import { Text } from './text';
import type { ColorName } from './theme';
import { Touchable, type TouchableProps } from './touchable';

const VARIANTS = {
  primary: { background: 'accent', foreground: 'onAccent' },
  secondary: { background: 'accentTint', foreground: 'accent' },
  danger: { background: 'warningTint', foreground: 'warning' },
  plain: { background: null, foreground: 'accent' },
  quiet: { background: null, foreground: 'muted' },
} satisfies Record<string, { background: ColorName | null; foreground: ColorName }>;

export interface ButtonProps extends Omit<TouchableProps, 'children' | 'style'> {
  label: string;
  icon?: LucideIcon;
  variant?: keyof typeof VARIANTS;
}

export function Button({ label, icon, variant = 'primary', ...props }: ButtonProps): ReactNode {
  const { background, foreground } = VARIANTS[variant];
  return (
    <Touchable style={styles.button(background)} {...props}>
      {icon && <Icon glyph={icon} color={foreground} />}
      <Text preset="label" color={foreground} align="center">
        {label}
      </Text>
    </Touchable>
  );
}

interface IconButtonProps extends ButtonProps {
  icon: LucideIcon;
  isFilled?: boolean;
}

/** A round button whose `label` is spoken but not shown. */
export function IconButton({
  label,
  icon,
  isFilled,
  variant = 'plain',
  ...props
}: IconButtonProps): ReactNode {
  const { background, foreground } = VARIANTS[variant];
  return (
    <Touchable aria-label={label} style={styles.iconButton(background)} {...props}>
      <Icon glyph={icon} color={foreground} size={24} isFilled={isFilled} />
    </Touchable>
  );
}

const styles = StyleSheet.create((theme) => ({
  button: (background: ColorName | null) => ({
    alignItems: 'center',
    backgroundColor: background ? theme.colors[background] : 'transparent',
    borderRadius: theme.touchTarget / 2,
    flexDirection: 'row',
    gap: theme.space.sm,
    justifyContent: 'center',
    maxWidth: '100%',
    minHeight: theme.touchTarget,
    paddingHorizontal: theme.space.lg,
    paddingVertical: theme.space.sm,
  }),
  iconButton: (background: ColorName | null) => ({
    alignItems: 'center',
    backgroundColor: background ? theme.colors[background] : 'transparent',
    borderRadius: theme.radius.pill,
    height: theme.touchTarget,
    justifyContent: 'center',
    width: theme.touchTarget,
  }),
}));
